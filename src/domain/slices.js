// The store holds data in slices: a whole table, the settings, or one event's
// segments or tasks.
export const sliceOf = (table, eventId) => `${table}/${eventId}`;
export const segmentsOf = eventId => sliceOf('segments', eventId);
export const tasksOf = eventId => sliceOf('tasks', eventId);

export function parseSlice(key) {
  const at = key.indexOf('/');
  return at < 0
    ? {table: key}
    : {table: key.slice(0, at), eventId: key.slice(at + 1)};
}
