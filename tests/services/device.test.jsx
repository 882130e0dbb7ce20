import * as fs from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import NativeKeepAwake from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Linking, Platform, Share as TextShare} from 'react-native';
import {getCurrencies, getLocales, getTimeZone} from 'react-native-localize';
import Share from 'react-native-share';
import {LANGUAGES} from '../../src/data/languages';
import {instantAt, timeOf} from '../../src/domain/dates';
import {Refusal} from '../../src/domain/refusal';
import {pickBackup, shareBackup} from '../../src/services/device/backupFile';
import {openDatabase} from '../../src/services/device/database';
import {DateTimeInput} from '../../src/services/device/DateTimeInput';
import {allowSleep, keepAwake} from '../../src/services/device/keepAwake';
import {openLink} from '../../src/services/device/links';
import {
  deviceCurrency,
  deviceLanguages,
} from '../../src/services/device/locale';
import {shareText} from '../../src/services/device/shareText';
import {followTimeZone} from '../../src/services/device/timeZone';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(name => ({name})),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Wheel',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getCurrencies: jest.fn(),
  getLocales: jest.fn(),
  getTimeZone: jest.fn(() => 'Europe/Paris'),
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

  test('a dismissed sheet is not a backup', async () => {
    Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});
    expect(await shareBackup('b.zip', BYTES)).toBe(false);
  });

  test('a full disk is refused before writing', async () => {
    fs.getFSInfo.mockResolvedValue({freeSpace: 10});
    await expect(shareBackup('b.zip', BYTES)).rejects.toThrow(Refusal);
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
});

describe.each([
  ['date', '2027-03-20', '2027-03-28'],
  ['time', '18:00', '02:30'],
])('the %s picker', (mode, suggested, picked) => {
  const dateOf = value =>
    new Date(mode === 'date' ? `${value}T12:00` : `2025-01-15T${value}`);
  const tap = () => fireEvent.press(screen.getByRole('button'));
  function Field() {
    const [value, onChange] = useState('');
    return (
      <DateTimeInput
        {...{mode, value, suggested, onChange}}
        label="When"
        shown={value || 'None'}
        language={LANGUAGES.en}
      />
    );
  }

  if (Platform.OS === 'android') {
    test('opens a dialog, and changes only when that is confirmed', async () => {
      await render(<Field />);
      await tap();
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog).toMatchObject({
        mode,
        value: dateOf(suggested),
        is24Hour: true,
      });
      // The library reports a dismissal to whichever of these is given.
      await act(() =>
        (dialog.onDismiss ?? dialog.onChange)?.({}, dialog.value),
      );
      expect(screen.getByText('None')).toBeOnTheScreen();
      await act(() => dialog.onValueChange({}, dateOf(picked)));
      expect(screen.getByText(picked)).toBeOnTheScreen();
    });
  } else {
    test('takes what the wheel shows, and closes on a second tap', async () => {
      const wheels = () =>
        screen.container.queryAll(node => node.type === 'Wheel');
      await render(<Field />);
      await tap();
      expect(screen.getByText(suggested)).toBeOnTheScreen();
      expect(wheels()[0].props.value).toEqual(dateOf(suggested));
      await fireEvent(wheels()[0], 'valueChange', {}, dateOf(picked));
      await tap();
      expect(wheels()).toHaveLength(0);
      expect(screen.getByText(picked)).toBeOnTheScreen();
    });
  }
});

test('a link says whether an app took it', async () => {
  Linking.openURL
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('No app'));
  expect(await openLink('tel:123')).toBe(true);
  expect(await openLink('tel:123')).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:123');
});

test('text goes to the share sheet', async () => {
  const share = jest
    .spyOn(TextShare, 'share')
    .mockResolvedValueOnce({action: 'sharedAction'});
  expect(await shareText('Sound check')).toBe('shared');
  expect(share).toHaveBeenCalledWith({message: 'Sound check'});
});

test('keeping awake reaches the native module', () => {
  keepAwake();
  expect(NativeKeepAwake.activate).toHaveBeenCalledTimes(1);
  expect(NativeKeepAwake.deactivate).not.toHaveBeenCalled();
  allowSleep();
  expect(NativeKeepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('the old code for Indonesian is understood', () => {
  getLocales.mockReturnValueOnce([{languageCode: 'in'}, {languageCode: 'fr'}]);
  expect(deviceLanguages()).toEqual(['id', 'fr']);
});

test("the currency is the phone's first, or else USD", () => {
  getCurrencies.mockReturnValueOnce(['VND', 'EUR']).mockReturnValueOnce([]);
  expect([deviceCurrency(), deviceCurrency()]).toEqual(['VND', 'USD']);
});

test('the database keeps the name that installed apps use', () => {
  expect(openDatabase()).toEqual({name: 'mc-events'});
  expect(createAsyncStorage).toHaveBeenCalledTimes(1);
});

test.each([
  ['Asia/Kathmandu', '22:45'],
  ['Asia/Bangkok', '00:00'],
  ['America/New_York', '13:00'],
  ['Europe/Paris', '18:00'],
])('times follow the phone to %s', (zone, time) => {
  const instant = Date.parse('2027-03-20T17:00Z');
  getTimeZone.mockReturnValue(zone);
  followTimeZone();
  expect(timeOf(instant)).toBe(time);
  expect(instantAt(time === '00:00' ? '2027-03-21' : '2027-03-20', time)).toBe(
    instant,
  );
});
