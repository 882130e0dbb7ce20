import {SCHEMA_VERSION} from '../../data/tables';

// MIGRATIONS[n] turns all tables and settings of version n into version n + 1.
// Backups and the data on the device both pass through it.
const MIGRATIONS = {};

export function migrate(data, from, steps = MIGRATIONS, to = SCHEMA_VERSION) {
  return from === to ? data : migrate(steps[from](data), from + 1, steps, to);
}
