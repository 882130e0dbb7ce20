// Translates between the store's slices and the repository's tables.
import {SCHEMA_VERSION, TABLES} from '../../data/tables';
import {migrate} from '../../domain/backup/migrations';
import {groupBy} from '../../domain/lists';
import {parseSlice, sliceOf} from '../../domain/slices';

export async function readSlices(repository, keys) {
  const slices = [];
  for (const [table, parts] of groupBy(
    keys.map(parseSlice),
    part => part.table,
  )) {
    if (parts[0].eventId === undefined) {
      slices.push([table, await repository.get(table)]);
    } else {
      const byEvent = await repository.getByEvent(
        table,
        parts.map(part => part.eventId),
      );
      byEvent.forEach((records, id) =>
        slices.push([sliceOf(table, id), records]),
      );
    }
  }
  return slices;
}

export function writeSlices(repository, slices) {
  const changes = {};
  for (const [key, value] of Object.entries(slices)) {
    const {table, eventId} = parseSlice(key);
    changes[table] =
      eventId === undefined
        ? value
        : (changes[table] ?? new Map()).set(eventId, value);
  }
  return repository.multiSet(changes);
}

export const writeEverything = (repository, data) =>
  repository.multiSet(
    {...data, settings: {...data.settings, schemaVersion: SCHEMA_VERSION}},
    {replace: true},
  );

/** The stored settings, after bringing older data up to date in one write. */
export async function readCurrentSettings(repository) {
  const settings = await repository.get('settings');
  if (!settings || settings.schemaVersion >= SCHEMA_VERSION) return settings;
  const old = {
    ...Object.fromEntries(await readSlices(repository, TABLES)),
    settings,
  };
  await writeEverything(repository, migrate(old, settings.schemaVersion));
  return repository.get('settings');
}
