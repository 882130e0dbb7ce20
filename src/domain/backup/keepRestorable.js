import {LIMITS} from '../../data/limits';
import {EVENT_TABLES, TABLES} from '../../data/tables';
import {dayOf} from '../dates';
import {badField, REFERENCES, SETTING_FIELDS, toRecord} from '../records';

function soundRecords(table, sources) {
  const ids = new Set();
  const perEvent = new Map();
  const limited = EVENT_TABLES.includes(table);
  return sources
    .map(source => toRecord(table, source))
    .filter(record => {
      const count = limited ? (perEvent.get(record.eventId) ?? 0) + 1 : 0;
      if (
        badField(table, record) ||
        ids.has(record.id) ||
        count > LIMITS.perEvent
      )
        return false;
      ids.add(record.id);
      perEvent.set(record.eventId, count);
      return true;
    });
}

const standInEvent = (id, title, currency, now) => ({
  id,
  title,
  type: 'other',
  date: dayOf(now),
  startTime: '00:00',
  endTime: null,
  venue: '',
  clientId: null,
  currency,
  feeMinor: 0,
  status: 'upcoming',
  notes: '',
  createdAt: now,
  updatedAt: now,
});

/**
 * All of the stored data that a restore would accept, and the tables that lost
 * something. Segments and tasks of a lost event are kept under a stand-in.
 */
export function keepRestorable({data: stored, damaged}, {standInTitle, now}) {
  const settings = Object.fromEntries(
    Object.entries(SETTING_FIELDS)
      .filter(([name, rule]) => !rule(stored.settings[name]))
      .map(([name]) => [name, stored.settings[name]]),
  );
  const data = Object.fromEntries(
    TABLES.map(table => [table, soundRecords(table, stored[table])]),
  );
  const short = new Set(damaged);
  TABLES.filter(table => data[table].length < stored[table].length).forEach(
    table => short.add(table),
  );

  for (const [table, field, target] of REFERENCES) {
    const ids = new Set([null, ...data[target].map(record => record.id)]);
    for (const record of data[table]) {
      if (ids.has(record[field])) continue;
      short.add(target);
      if (EVENT_TABLES.includes(table)) {
        ids.add(record.eventId);
        data.events.push(
          standInEvent(
            record.eventId,
            standInTitle,
            settings.currency ?? 'USD',
            now,
          ),
        );
      } else {
        record[field] = null;
      }
    }
  }
  return {
    data: {...data, settings},
    missing: [...TABLES, 'settings'].filter(name => short.has(name)),
  };
}
