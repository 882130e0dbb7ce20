import * as fs from '@dr.pogodin/react-native-fs';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking, Platform, Share as TextShare} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import Share from 'react-native-share';
import {mailLink} from '../../src/domain/clients';
import {instantAt} from '../../src/domain/dates';
import {pickBackup, shareBackup} from '../../src/services/device/backupFile';
import {DateTimeInput} from '../../src/services/device/DateTimeInput';
import {allowSleep, keepAwake} from '../../src/services/device/keepAwake';
import {openLink} from '../../src/services/device/links';
import {shareText} from '../../src/services/device/shareText';
import {followTimeZone} from '../../src/services/device/timeZone';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  getFSInfo: jest.fn(async () => ({freeSpace: 1e9})),
  mkdir: async () => {},
  unlink: async () => {},
  writeFile: jest.fn(async () => {}),
  readFile: jest.fn(async () => 'AQI='),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(() => 'Europe/Paris'),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: props =>
    require('react').createElement('Wheel', {...props, testID: 'wheel'}),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const BYTES = Uint8Array.of(1, 2);

test.each([true, false])(
  'sharing a backup reports success: %s',
  async success => {
    Share.open.mockResolvedValue({success});
    expect(await shareBackup('a.zip', BYTES)).toBe(success);
    expect(fs.writeFile).toHaveBeenLastCalledWith(
      '/cache/backups/a.zip',
      'AQI=',
      'base64',
    );
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/backups/a.zip',
      type: 'application/zip',
      failOnCancel: false,
    });
  },
);

test('a full disk is named, and another failure is passed on', async () => {
  fs.getFSInfo.mockResolvedValueOnce({freeSpace: 0});
  await expect(shareBackup('a.zip', BYTES)).rejects.toMatchObject({
    key: 'backup.noSpace',
  });
  fs.writeFile.mockRejectedValueOnce(new Error('EIO'));
  await expect(shareBackup('a.zip', BYTES)).rejects.toThrow('EIO');
});

test('the picker gives bytes, nothing on cancel, and an error on a failed copy', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await pickBackup()).toBeNull();
  pick.mockResolvedValue([{uri: 'content://1', size: 2}]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: 'file:///cache/a%20b/restore.zip'},
  ]);
  expect([...(await (await pickBackup()).read())]).toEqual([1, 2]);
  expect(fs.readFile).toHaveBeenLastCalledWith(
    '/cache/a b/restore.zip',
    'base64',
  );
  keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'gone'}]);
  await expect((await pickBackup()).read()).rejects.toThrow('gone');
});

test('a link is encoded, and says whether an app took it', async () => {
  const open = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No app'));
  expect(await openLink(mailLink('a?bcc=b@example.org'))).toBe(true);
  expect(open).toHaveBeenLastCalledWith('mailto:a%3Fbcc%3Db@example.org');
  expect(await openLink('tel:1')).toBe(false);
});

test('text goes to the share sheet, and the screen can be held on', async () => {
  const share = jest
    .spyOn(TextShare, 'share')
    .mockResolvedValue({action: 'dismissedAction'});
  await shareText('List');
  expect(share).toHaveBeenCalledWith({message: 'List'});
  keepAwake();
  allowSleep();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the time picker opens on the value, and reports only a choice', async () => {
  const onChange = jest.fn();
  await render(
    <DateTimeInput
      mode="time"
      value="18:00"
      label="Start"
      shown="18:00"
      language={{}}
      onChange={onChange}
    />,
  );
  await fireEvent.press(screen.getByRole('button'));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.getByTestId('wheel').props;
  expect(picker.value).toEqual(new Date(2025, 0, 15, 18));
  expect(onChange.mock.calls.flat().filter(time => time !== '18:00')).toEqual(
    [],
  );
  picker.onValueChange({}, new Date(2025, 0, 15, 0, 30));
  expect(onChange).toHaveBeenLastCalledWith('00:30');
});

test('18:00 follows the phone to another zone and back', () => {
  for (const [zone, utc] of [
    ['Asia/Tokyo', '09:00'],
    ['Europe/Paris', '17:00'],
  ]) {
    getTimeZone.mockReturnValue(zone);
    followTimeZone();
    expect(instantAt('2027-03-20', '18:00')).toBe(
      Date.parse(`2027-03-20T${utc}Z`),
    );
  }
});
