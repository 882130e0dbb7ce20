import {keepRestorable} from '../../src/domain/backup/keepRestorable';
import {saveEvent} from '../../src/domain/changes/events';
import {setTaskDone} from '../../src/domain/changes/tasks';
import {readZip} from '../../src/services/backup/readZip';
import {writeZip} from '../../src/services/backup/writeZip';
import {createRepository} from '../../src/services/storage/repository';
import {createStore} from '../../src/services/storage/store';
import {createPhoneStorage} from '../support/phoneStorage';
import {allData, anEvent, aSegment, aTask, times} from '../support/records';
import {storedTables, storedValues} from '../support/storedValues';

const [a, b] = [aTask(), aTask()];
const segments = times(30, () => aSegment({script: 'x'.repeat(20000)}));
const saved = () =>
  storedValues({events: [anEvent()], tasks: [a, b], segments});
const ticks = store => store.get('tasks/event').map(task => task.done);

async function start(values) {
  const storage = createPhoneStorage(values);
  const store = createStore(createRepository(storage), {});
  await store.open();
  await store.load(['tasks/event']);
  return {storage, store};
}

test('a failed change is taken back and a later one is kept', async () => {
  const {storage, store} = await start(await saved());
  let calls = 0;
  storage.intercept = (name, perform) =>
    name === 'setMany' && ++calls === 1
      ? Promise.reject(new Error('full'))
      : perform();
  const [first, second] = [a, b].map(task =>
    store.commit(setTaskDone(task, true)),
  );
  expect(ticks(store)).toEqual([true, true]);
  await expect(first).rejects.toThrow('full');
  await second;
  expect(ticks(store)).toEqual([false, true]);
  expect(ticks((await start(storage.values)).store)).toEqual([false, true]);
});

test('two ticks and a rename on slow storage survive a restart', async () => {
  const {storage, store} = await start(await saved());
  let delay = 30;
  storage.intercept = (name, perform) =>
    new Promise(resolve => setTimeout(resolve, (delay /= 3))).then(perform);
  await Promise.all(
    [
      setTaskDone(a, true),
      setTaskDone(b, true),
      saveEvent({id: 'event', title: 'Gala'}, 2),
    ].map(store.commit),
  );
  const restarted = (await start(storage.values)).store;
  expect(ticks(restarted)).toEqual([true, true]);
  expect(restarted.get('events')[0].title).toBe('Gala');
});

test.each([
  ['a corrupt page', 'unreadable', values => values.set('segments/1', '[{')],
  ['a missing page', 'unreadable', values => values.delete('segments/1')],
  [
    'a newer schema',
    'newer',
    values => values.set('settings', '{"schemaVersion":2}'),
  ],
])('%s makes the store %s and blocks writes', async (_, status, spoil) => {
  const values = await saved();
  spoil(values);
  const before = new Map(values);
  const {store} = await start(values);
  expect(await store.load(['segments/event'])).toBe(false);
  expect(store.getState().status).toBe(status);
  await expect(store.commit(setTaskDone(a, true))).rejects.toThrow(
    'error.save',
  );
  expect(values).toEqual(before);
});

test('what is readable of damaged data makes a valid backup', async () => {
  const {store} = await start((await saved()).set('events', '[{'));
  const {data, missing} = keepRestorable(await store.readEverything(), {
    standInTitle: 'Recovered',
    now: 1,
  });
  expect(missing).toEqual(['events']);
  const restored = await readZip(await writeZip(data, 1, jest.fn()), jest.fn());
  expect(restored).toMatchObject({
    events: [{title: 'Recovered'}],
    tasks: [a, b],
    segments,
  });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a kill after %i calls of a restore leaves all old or all new data',
  async calls => {
    const {storage, store} = await start(await saved());
    const old = await storedTables(storage.values);
    const next = allData({
      events: [anEvent({id: 'gala'})],
      settings: {schemaVersion: 1},
    });
    let left = calls;
    await new Promise(killed => {
      storage.intercept = (name, perform) =>
        left-- > 0 ? perform() : new Promise(() => killed());
      store.replaceAll(next);
    });
    expect(await storedTables(storage.values)).toEqual(calls ? next : old);
  },
);
