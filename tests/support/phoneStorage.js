const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_KEYS = 999;

/**
 * AsyncStorage 3 in memory, with Android's limits. `intercept(name, perform,
 * argument)` wraps every call, so that a test can delay, fail or watch it.
 */
export function createPhoneStorage(values = new Map()) {
  function batch(keys) {
    if (keys.length > MAX_KEYS) throw new Error('too many SQL variables');
    return keys;
  }
  function read(key) {
    const value = values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_VALUE_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }
  const calls = {
    getItem: read,
    getMany: keys =>
      Object.fromEntries(batch(keys).map(key => [key, read(key)])),
    setMany: entries =>
      batch(Object.keys(entries)).forEach(key => values.set(key, entries[key])),
    removeMany: keys => batch(keys).forEach(key => values.delete(key)),
    getAllKeys: () => [...values.keys()],
    clear: () => values.clear(),
  };
  const storage = {values, intercept: (name, perform) => perform()};
  for (const [name, call] of Object.entries(calls)) {
    storage[name] = async argument =>
      storage.intercept(name, () => call(argument), argument);
  }
  return storage;
}

/** Collects the entries of each setMany from now on. */
export function recordWrites(storage) {
  const writes = [];
  storage.intercept = (name, perform, entries) => {
    if (name === 'setMany') writes.push(entries);
    return perform();
  };
  return writes;
}

export function failWrites(storage) {
  storage.intercept = (name, perform) => {
    if (name === 'setMany') throw new Error('database or disk is full');
    return perform();
  };
}
