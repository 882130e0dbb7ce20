/** Remembers a function's result for as long as its argument is alive. */
export function cachedByIdentity(compute) {
  const results = new WeakMap();
  return source => {
    if (!results.has(source)) results.set(source, compute(source));
    return results.get(source);
  };
}

const indexById = cachedByIdentity(
  records => new Map(records.map(record => [record.id, record])),
);

export const findById = (records, id) => indexById(records).get(id);

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sumOf = (items, valueOf) =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const sameItems = (a, b) =>
  a === b || (a?.length === b?.length && a.every((item, at) => item === b[at]));

/** Sets fields, keeping the record's identity when nothing differs. */
export const withFields = (record, fields) =>
  Object.keys(fields).every(name => record[name] === fields[name])
    ? record
    : {...record, ...fields};

export const updateById = (records, id, fields) =>
  records.map(record =>
    record.id === id ? withFields(record, fields) : record,
  );

export const withoutId = (records, id) =>
  records.filter(record => record.id !== id);

/** A list cut into pieces of at most `size`. */
export const inPieces = (items, size) =>
  Array.from({length: Math.ceil(items.length / size)}, (_, piece) =>
    items.slice(piece * size, (piece + 1) * size),
  );
