export const SCHEMA_VERSION = 1;

export const TABLES = [
  'events',
  'segments',
  'tasks',
  'clients',
  'transactions',
];

// These are read and written one event at a time.
export const EVENT_TABLES = ['segments', 'tasks'];
