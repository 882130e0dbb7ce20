import {withoutId} from '../lists';
import {stamped, upsert} from './common';

export const saveClient = (fields, now) => ({
  reads: [],
  apply: get => ({
    clients: upsert(
      get('clients'),
      stamped('clients', get('clients'), fields, now),
    ),
  }),
});

export const unlinkAndDeleteClient = (id, now) => ({
  reads: [],
  apply: get => ({
    clients: withoutId(get('clients'), id),
    events: get('events').map(event =>
      event.clientId === id
        ? {...event, clientId: null, updatedAt: now}
        : event,
    ),
  }),
});
