import {TABLES} from '../../src/data/tables';
import {
  saveClient,
  unlinkAndDeleteClient,
} from '../../src/domain/changes/clients';
import {deleteEvent, saveEvent} from '../../src/domain/changes/events';
import {saveSegment, tickSegment} from '../../src/domain/changes/segments';
import {addTasks} from '../../src/domain/changes/tasks';
import {saveTransaction} from '../../src/domain/changes/transactions';
import {REFERENCES} from '../../src/domain/records';
import {createRepository} from '../../src/services/storage/repository';
import {createStore} from '../../src/services/storage/store';
import {createPhoneStorage} from '../support/phoneStorage';
import {
  aClient,
  anEvent,
  aSegment,
  aTask,
  aTransaction,
} from '../support/records';
import {seededRandom} from '../support/sampleData';
import {storedTables} from '../support/storedValues';

const random = seededRandom(7);
const sorted = records => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
const tableOf = (model, table) =>
  Object.keys(model)
    .filter(key => key.startsWith(table))
    .flatMap(key => model[key]);

function randomChange(now) {
  const eventId = `e${random(4)}`;
  const clientId = `c${random(3)}`;
  const id = `${eventId}-${random(12)}`;
  const changes = [
    () => saveClient(aClient({id: clientId}), now),
    () => unlinkAndDeleteClient(clientId, now),
    () => saveEvent(anEvent({id: eventId, clientId}), now),
    () =>
      saveSegment(
        eventId,
        aSegment({id, eventId, script: 'x'.repeat(random(5) ? 9 : 20000)}),
      ),
    () => tickSegment({id, eventId}, now),
    () => addTasks(eventId, [aTask()], now),
    () => saveTransaction(aTransaction({id, eventId}), now),
  ];
  return random(150) ? changes[random(changes.length)]() : deleteEvent(eventId);
}

async function start(values) {
  const storage = createPhoneStorage(values);
  const store = createStore(createRepository(storage), {});
  await store.open();
  return {storage, store};
}

function applied(model, change) {
  try {
    return {...model, ...change.apply(key => model[key] ?? [])};
  } catch {
    return null;
  }
}

test('10,000 changes with failures and kills lose nothing acknowledged', async () => {
  const values = new Map();
  let app = await start(values);
  let model = {};
  for (let now = 1; now <= 10000; now++) {
    const change = randomChange(now);
    const next = applied(model, change);
    const fault = ['fail', 'slow', 'killBefore', 'killAfter'][random(60)];
    const {storage, store} = app;
    const outcome = await new Promise(resolve => {
      storage.intercept = async (name, perform) => {
        if (name !== 'setMany' || !fault) return perform();
        if (fault === 'fail') throw new Error('full');
        if (fault === 'slow') return new Promise(setImmediate).then(perform);
        if (fault === 'killAfter') perform();
        return new Promise(() => resolve(fault));
      };
      store.commit(change).then(
        () => resolve('saved'),
        () => resolve('refused'),
      );
    });
    if (fault !== 'fail') expect(outcome === 'refused').toBe(next === null);
    if (outcome === 'saved' || outcome === 'killAfter') model = next;
    if (!outcome.startsWith('kill') && now < 10000) continue;
    app = await start(values);
    const data = await storedTables(values);
    for (const table of TABLES)
      expect(sorted(data[table])).toEqual(sorted(tableOf(model, table)));
    for (const [table, field, target] of REFERENCES) {
      const ids = [null, ...data[target].map(record => record.id)];
      expect(
        data[table].filter(record => !ids.includes(record[field])),
      ).toEqual([]);
    }
  }
});
