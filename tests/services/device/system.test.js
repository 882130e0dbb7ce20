import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NativeKeepAwake from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import {Share} from 'react-native';
import {getCurrencies, getLocales, getTimeZone} from 'react-native-localize';
import {instantAt, timeOf} from '../../../src/domain/dates';
import {openDatabase} from '../../../src/services/device/database';
import {allowSleep, keepAwake} from '../../../src/services/device/keepAwake';
import {
  deviceCurrency,
  deviceLanguages,
} from '../../../src/services/device/locale';
import {shareText} from '../../../src/services/device/shareText';
import {followTimeZone} from '../../../src/services/device/timeZone';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(name => ({name})),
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

test.each(['sharedAction', 'dismissedAction'])(
  'text goes to the share sheet, and %s is no error',
  async action => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({action});
    expect(await shareText('Sound check')).toBe('shared');
    expect(share).toHaveBeenLastCalledWith({message: 'Sound check'});
  },
);

test('a share sheet that fails is an error', async () => {
  jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No activity'));
  await expect(shareText('Sound check')).rejects.toThrow('No activity');
});

test('keeping awake reaches the native module', () => {
  keepAwake();
  expect(NativeKeepAwake.activate).toHaveBeenCalledTimes(1);
  expect(NativeKeepAwake.deactivate).not.toHaveBeenCalled();
  allowSleep();
  expect(NativeKeepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test("languages come in the phone's order", () => {
  getLocales.mockReturnValueOnce([{languageCode: 'id'}, {languageCode: 'fr'}]);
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
  ['Asia/Tokyo', '02:00'],
  ['America/New_York', '13:00'],
  ['Europe/Paris', '18:00'],
])('times follow the phone to %s', (zone, time) => {
  const instant = Date.parse('2027-03-20T17:00Z');
  getTimeZone.mockReturnValue(zone);
  followTimeZone();
  expect(timeOf(instant)).toBe(time);
  expect(instantAt(time < '12:00' ? '2027-03-21' : '2027-03-20', time)).toBe(
    instant,
  );
});
