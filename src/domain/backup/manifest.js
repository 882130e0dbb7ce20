import {SCHEMA_VERSION, TABLES} from '../../data/tables';
import {dayOf, timeOf} from '../dates';
import {Refusal} from '../refusal';

const FORMAT = 'host-backup';

/** Why a file is not a valid backup. */
export class InvalidBackup extends Refusal {
  constructor(cause, values) {
    super(`backup.cause.${cause}`, values);
  }
}

export const countsOf = data =>
  Object.fromEntries(TABLES.map(table => [table, data[table].length]));

export const backupName = now =>
  `mc-events-${dayOf(now)}-${timeOf(now).replace(':', '')}.zip`;

export const manifestFor = (data, now) => ({
  format: FORMAT,
  schemaVersion: SCHEMA_VERSION,
  exportedAt: new Date(now).toISOString(),
  counts: countsOf(data),
});

export function checkManifest(manifest) {
  if (manifest?.format !== FORMAT) throw new InvalidBackup('format');
  const version = manifest.schemaVersion;
  if (!Number.isInteger(version) || version < 1)
    throw new InvalidBackup('format');
  if (version > SCHEMA_VERSION) throw new InvalidBackup('newer');
}
