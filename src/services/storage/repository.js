import {TABLES} from '../../data/tables';
import {groupBy, inPieces, sumOf} from '../../domain/lists';
import {createPagedTable} from './pagedTable';
import {BATCH_KEYS} from './pages';

/**
 * The tables and settings on an AsyncStorage 3 store. Calls must not overlap:
 * the store's queue sees to that.
 */
export function createRepository(storage) {
  const tables = Object.fromEntries(
    TABLES.map(name => [name, createPagedTable(storage, name)]),
  );

  async function readSettings() {
    const text = await storage.getItem('settings');
    if (text === null) return null;
    const settings = JSON.parse(text);
    if (
      !(Number.isInteger(settings?.schemaVersion) && settings.schemaVersion > 0)
    ) {
      throw new Error('The stored settings have no schema version');
    }
    return settings;
  }

  const get = name =>
    name === 'settings' ? readSettings() : tables[name].read();

  /** A Map of each event's records. */
  async function getByEvent(name, eventIds) {
    const groups = groupBy(
      await tables[name].read(new Set(eventIds)),
      record => record.eventId,
    );
    return new Map(eventIds.map(id => [id, groups.get(id) ?? []]));
  }

  async function planWrites(changes) {
    const plans = [];
    for (const [name, value] of Object.entries(changes)) {
      const part =
        value instanceof Map
          ? [[...value.values()].flat(), new Set(value.keys())]
          : [value];
      plans.push({name, ...(await tables[name].planWrite(...part))});
    }
    return plans;
  }

  function planReplacements(changes) {
    const planned = ({large}) =>
      Object.entries(changes).map(([name, records]) => ({
        name,
        ...tables[name].planReplacement(records, large),
      }));
    const plans = planned({large: false});
    // One more key holds the settings.
    return sumOf(plans, plan => Object.keys(plan.entries).length) < BATCH_KEYS
      ? plans
      : planned({large: true});
  }

  async function removeUnlisted(name, keys) {
    const stale = (await tables[name].storedPageKeys()).filter(
      key => !keys.includes(key),
    );
    for (const batch of inPieces(stale, BATCH_KEYS))
      await storage.removeMany(batch);
  }

  /**
   * Writes all or nothing. A value is a table's whole array, or a Map of some
   * events' records. With `replace`, what is stored is not read first.
   */
  async function multiSet({settings, ...changes}, {replace = false} = {}) {
    const entries = settings ? {settings: JSON.stringify(settings)} : {};
    const plans = replace
      ? planReplacements(changes)
      : await planWrites(changes);
    Object.assign(entries, ...plans.map(plan => plan.entries));
    if (Object.keys(entries).length > 0) await storage.setMany(entries);
    plans.forEach(({adopt}) => adopt());
    for (const {name, keys, leavesPages} of plans) {
      // The write has succeeded; a page left behind is unlisted and goes next time.
      if (leavesPages) await removeUnlisted(name, keys).catch(() => {});
    }
  }

  /** Drops what was read, so that the next read goes to storage. */
  const forget = () => Object.values(tables).forEach(table => table.forget());

  async function clear() {
    await storage.clear();
    forget();
  }

  /** All that can be read, and the names of the tables that are damaged. */
  async function salvage() {
    const damaged = [];
    const data = {};
    for (const name of TABLES) {
      const found = await tables[name].salvage();
      data[name] = found.records;
      if (found.damaged) damaged.push(name);
    }
    try {
      data.settings = (await readSettings()) ?? {};
    } catch {
      data.settings = {};
      damaged.push('settings');
    }
    return {data, damaged};
  }

  const set = (name, value) => multiSet({[name]: value});

  return {get, getByEvent, set, multiSet, clear, salvage, forget};
}
