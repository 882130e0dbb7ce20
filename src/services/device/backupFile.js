import {
  CachesDirectoryPath,
  getFSInfo,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {Refusal} from '../../domain/refusal';

const FOLDER = `${CachesDirectoryPath}/backups`;
const SPARE_BYTES = 1024 * 1024;

const discard = path => unlink(path).catch(() => {});

// The library has no error code for a full disk.
async function needRoomFor(bytes) {
  const {freeSpace} = await getFSInfo();
  if (freeSpace < bytes.length + SPARE_BYTES)
    throw new Refusal('backup.noSpace');
}

/** Offers a backup to the share sheet; false if the host is known to have cancelled. */
export async function shareBackup(name, bytes) {
  // The last file is removed only now: its target may read it long after the sheet closes.
  await discard(FOLDER);
  await needRoomFor(bytes);
  const path = `${FOLDER}/${name}`;
  try {
    await mkdir(FOLDER);
    await writeFile(path, fromByteArray(bytes), 'base64');
  } catch (error) {
    await needRoomFor(bytes).finally(() => discard(path));
    throw error;
  }
  const {success} = await Share.open({
    url: `file://${path}`,
    type: 'application/zip',
    failOnCancel: false,
  });
  // Android reports most finished shares as cancelled (react-native-share#1664).
  return success || Platform.OS === 'android';
}

/** The picked file as `{size, read}`, or null if the host cancelled. */
export async function pickBackup() {
  let picked;
  try {
    // Any type is offered: messengers rename files and relabel them.
    [picked] = await pick();
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
  async function read() {
    const [copy] = await keepLocalCopy({
      files: [{uri: picked.uri, fileName: 'restore.zip'}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      // Android refuses to copy an empty file.
      if (picked.size === 0) return new Uint8Array();
      throw new Error(copy.copyError);
    }
    const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
    try {
      return toByteArray(await readFile(path, 'base64'));
    } finally {
      await discard(path);
    }
  }
  return {size: picked.size ?? 0, read};
}
