import {activateKeepAwake} from '@sayem314/react-native-keep-awake';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import {createPhoneStorage} from '../support/phoneStorage';
import {storedTables, storedValues} from '../support/storedValues';
import {weddingData} from '../support/wedding';

let mockStorage;
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockStorage,
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'en'}],
  getCurrencies: () => ['USD'],
  getTimeZone: () => 'Europe/Paris',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
require('react-native-gesture-handler/jestSetup');

const PATIENT = {timeout: 30000};
const press = async id =>
  fireEvent.press((await screen.findAllByTestId(id, {}, PATIENT))[0]);

test('a task and a segment are ticked and stored through the screens', async () => {
  mockStorage = createPhoneStorage(await storedValues(weddingData()));
  await render(<App />);
  await press('event-card');
  await press('subtab-checklist');
  await press('task-check');
  expect(screen.getByTestId('checklist-percent')).toHaveTextContent('14%');

  await press('subtab-rundown');
  await press('run-open');
  await press('confirm-yes');
  await waitFor(
    () => expect(screen.getByTestId('run-done')).toBeEnabled(),
    PATIENT,
  );
  await press('run-done');
  expect(screen.getByTestId('run-current')).toHaveTextContent('Opening words');
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  await waitFor(
    async () =>
      expect((await storedTables(mockStorage.values)).segments[0].done).toBe(
        true,
      ),
    PATIENT,
  );
});
