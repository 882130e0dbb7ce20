import JSZip from 'jszip';
import {LIMITS} from '../../data/limits';
import {SCHEMA_VERSION} from '../../data/tables';
import {manifestFor} from '../../domain/backup/manifest';
import {Refusal} from '../../domain/refusal';
import {drain} from './drain';

/** All tables and settings as the bytes of a backup. */
export async function writeZip(
  data,
  now,
  onProgress,
  maxBytes = LIMITS.backupBytes,
) {
  const files = {
    manifest: manifestFor(data, now),
    ...data,
    settings: {...data.settings, schemaVersion: SCHEMA_VERSION},
  };
  const zip = new JSZip();
  let size = 0;
  for (const [name, content] of Object.entries(files)) {
    // Bytes, because jszip can split a string in the middle of an emoji.
    const bytes = new TextEncoder().encode(JSON.stringify(content));
    size += bytes.length;
    if (size > maxBytes)
      throw new Refusal('backup.tooLarge', {max: maxBytes / 2 ** 20});
    zip.file(`${name}.json`, bytes);
  }
  // The fastest level, since phones compress without a JIT.
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: {level: 1},
    // Without this jszip holds each file back, and the stream cannot pause in it.
    streamFiles: true,
  });
  return drain(stream, onProgress);
}
