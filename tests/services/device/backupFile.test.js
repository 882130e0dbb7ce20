import * as fs from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {Refusal} from '../../../src/domain/refusal';
import {pickBackup, shareBackup} from '../../../src/services/device/backupFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const BYTES = new Uint8Array([80, 75, 3, 4]);
const BASE64 = 'UEsDBA==';
const PATH = '/cache/backups/b.zip';

beforeEach(() => {
  jest.clearAllMocks();
  fs.getFSInfo.mockResolvedValue({freeSpace: 1e9});
  fs.unlink.mockResolvedValue();
});

describe('sharing a backup', () => {
  test('offers the file, and leaves it for the target to read', async () => {
    fs.unlink.mockRejectedValueOnce(new Error('ENOENT'));
    Share.open.mockResolvedValueOnce({success: true});
    expect(await shareBackup('b.zip', BYTES)).toBe(true);
    expect(fs.writeFile).toHaveBeenCalledWith(PATH, BASE64, 'base64');
    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${PATH}`,
      type: 'application/zip',
      failOnCancel: false,
    });
    expect(fs.unlink.mock.calls).toEqual([['/cache/backups']]);
  });

  // Android gives the same answer after a share to Gmail, Telegram and others.
  test('a dismissal is no error, and is believed only on iOS', async () => {
    Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});
    expect(await shareBackup('b.zip', BYTES)).toBe(Platform.OS === 'android');
  });

  test('a sheet that fails is an error', async () => {
    Share.open.mockRejectedValueOnce(new Error('not_available'));
    await expect(shareBackup('b.zip', BYTES)).rejects.toThrow('not_available');
  });

  test('a full disk is refused before writing', async () => {
    fs.getFSInfo.mockResolvedValue({freeSpace: 10});
    const sharing = shareBackup('b.zip', BYTES);
    await expect(sharing).rejects.toThrow(Refusal);
    await expect(sharing).rejects.toMatchObject({key: 'backup.noSpace'});
    expect(fs.writeFile).not.toHaveBeenCalled();
  });

  test.each([
    ['with room left', 1e9, 'EIO'],
    ['that fills the disk', 0, Refusal],
  ])(
    'a failed write %s is removed and not shared',
    async (_, freeSpace, error) => {
      fs.writeFile.mockImplementationOnce(async () => {
        fs.getFSInfo.mockResolvedValue({freeSpace});
        throw new Error('EIO');
      });
      await expect(shareBackup('b.zip', BYTES)).rejects.toThrow(error);
      expect(fs.unlink).toHaveBeenLastCalledWith(PATH);
      expect(Share.open).not.toHaveBeenCalled();
    },
  );
});

describe('picking a backup', () => {
  test('reads a local copy, then removes it', async () => {
    pick.mockResolvedValueOnce([{uri: 'content://files/1', size: 4}]);
    keepLocalCopy.mockResolvedValueOnce([
      {status: 'success', localUri: 'file:///cache/a%20b/restore.zip'},
    ]);
    fs.readFile.mockResolvedValueOnce(BASE64);
    const file = await pickBackup();
    expect(file.size).toBe(4);
    expect(await file.read()).toEqual(BYTES);
    expect(fs.readFile).toHaveBeenCalledWith(
      '/cache/a b/restore.zip',
      'base64',
    );
    expect(fs.unlink).toHaveBeenCalledWith('/cache/a b/restore.zip');
  });

  test('cancelling gives nothing, and other errors are passed on', async () => {
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
    expect(await pickBackup()).toBeNull();
    pick.mockRejectedValueOnce({code: 'NULL_PRESENTER'});
    await expect(pickBackup()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });

  test('a failed copy is an error', async () => {
    pick.mockResolvedValueOnce([{uri: 'content://files/1', size: null}]);
    keepLocalCopy.mockResolvedValueOnce([
      {status: 'error', copyError: 'offline'},
    ]);
    const file = await pickBackup();
    expect(file.size).toBe(0);
    await expect(file.read()).rejects.toThrow('offline');
  });

  test('an empty file, which Android will not copy, is read as empty', async () => {
    pick.mockResolvedValueOnce([{uri: 'content://files/1', size: 0}]);
    keepLocalCopy.mockResolvedValueOnce([
      {
        status: 'error',
        copyError: 'No data was copied to the destination file',
      },
    ]);
    expect(await (await pickBackup()).read()).toEqual(new Uint8Array());
  });

  test('a copy that cannot be read is an error, and is removed', async () => {
    pick.mockResolvedValueOnce([{uri: 'content://files/1', size: 4}]);
    keepLocalCopy.mockResolvedValueOnce([
      {status: 'success', localUri: 'file:///cache/a/restore.zip'},
    ]);
    fs.readFile.mockRejectedValueOnce(new Error('EIO'));
    await expect((await pickBackup()).read()).rejects.toThrow('EIO');
    expect(fs.unlink).toHaveBeenCalledWith('/cache/a/restore.zip');
  });
});
