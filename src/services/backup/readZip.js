import CRC32 from 'crc-32';
import JSZip from 'jszip';
import {LIMITS} from '../../data/limits';
import {TABLES} from '../../data/tables';
import {checkBackup} from '../../domain/backup/checkBackup';
import {checkManifest, InvalidBackup} from '../../domain/backup/manifest';
import {sumOf} from '../../domain/lists';
import {drain} from './drain';

export const tooLarge = () =>
  new InvalidBackup('tooLarge', {max: LIMITS.backupBytes / 2 ** 20});

// jszip's own CRC check would inflate stray files too, with no limit, so the
// entry's header is read from where jszip keeps it.
const headerOf = entry => entry._data;
const declaredSize = entry => headerOf(entry).uncompressedSize ?? 0;

// A backup may have been unpacked and zipped again inside a folder.
function backupFolder(zip) {
  const depth = folder => folder.split(/[/\\]/).length;
  const folders = Object.keys(zip.files)
    .filter(
      path =>
        /(^|[/\\])manifest\.json$/.test(path) && !path.includes('__MACOSX'),
    )
    .map(path => path.slice(0, -'manifest.json'.length))
    .sort((a, b) => depth(a) - depth(b));
  if (folders.length === 0)
    throw new InvalidBackup('missing', {file: 'manifest.json'});
  const withTables = folders.filter(folder => zip.file(`${folder}events.json`));
  if (withTables.length > 1 && depth(withTables[0]) === depth(withTables[1])) {
    throw new InvalidBackup('several');
  }
  return withTables[0] ?? folders[0];
}

async function inflate(entry, file, room, onProgress) {
  const damaged = () => new InvalidBackup('damaged', {file});
  const bytes = await drain(
    entry.internalStream('uint8array'),
    onProgress,
    room,
  ).catch(() => {
    throw damaged();
  });
  if (!bytes) throw tooLarge();
  if (CRC32.buf(bytes) !== (headerOf(entry).crc32 ?? 0)) throw damaged();
  return bytes;
}

function parse(bytes, file) {
  try {
    return JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch {
    throw new InvalidBackup('json', {file});
  }
}

/** A backup's checked tables and settings, or an InvalidBackup naming the cause. */
export async function readZip(zipBytes, onProgress) {
  const zip = await JSZip.loadAsync(zipBytes).catch(() => {
    throw new InvalidBackup('notZip');
  });
  const folder = backupFolder(zip);
  const entries = ['manifest', ...TABLES, 'settings'].map(name => ({
    name,
    entry: zip.file(`${folder}${name}.json`),
  }));
  const declared = sumOf(entries, ({entry}) =>
    entry ? declaredSize(entry) : 0,
  );
  if (declared > LIMITS.backupBytes) throw tooLarge();

  const files = {};
  // A declared size can lie, so the bytes are counted as they come.
  let unpacked = 0;
  for (const {name, entry} of entries) {
    const file = `${name}.json`;
    if (!entry && name === 'settings') continue;
    if (!entry) throw new InvalidBackup('missing', {file});
    const before = unpacked;
    const bytes = await inflate(
      entry,
      file,
      LIMITS.backupBytes - unpacked,
      part => onProgress((before + part * declaredSize(entry)) / declared),
    );
    unpacked += bytes.length;
    files[name] = parse(bytes, file);
    if (name === 'manifest') checkManifest(files.manifest);
  }
  return checkBackup(files);
}
