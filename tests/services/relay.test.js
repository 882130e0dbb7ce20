import {changeSettings} from '../../src/domain/changes/settings';
import {createRelay} from '../../src/services/storage/relay';
import {createStore} from '../../src/services/storage/store';
import {createMemoryRepository} from '../support/memoryRepository';

async function listen() {
  const store = createStore(createMemoryRepository(), {theme: 'light'});
  await store.open();
  const relay = createRelay(store);
  const heard = [];
  relay.store.subscribe(() => heard.push(relay.store.get('settings').theme));
  const darken = () => store.commit(changeSettings({theme: 'dark'}));
  return {follow: relay.follow, heard, darken};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the screen in front hears of a change at once', async () => {
  const {follow, heard, darken} = await listen();
  follow(true);
  darken();
  expect(heard).toEqual(['dark']);
});

test('a covered screen hears of it a moment later', async () => {
  const {follow, heard, darken} = await listen();
  follow(false);
  await darken();
  expect(heard).toEqual([]);
  jest.runAllTimers();
  expect(heard).toEqual(['dark']);
});

test('a screen that is uncovered catches up at once, and once', async () => {
  const {follow, heard, darken} = await listen();
  const stop = follow(false);
  await darken();
  stop();
  follow(true);
  expect(heard).toEqual(['dark']);
  jest.runAllTimers();
  expect(heard).toEqual(['dark']);
});
