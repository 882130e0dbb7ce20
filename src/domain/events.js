import {compareText} from './dates';
import {cachedByIdentity} from './lists';
import {searchBy} from './search';

const STATUS_ACTIONS = {
  upcoming: ['start', 'cancel'],
  ongoing: ['complete', 'cancel'],
  completed: ['reopen'],
  cancelled: ['reopen'],
};

export const STATUS_AFTER = {
  start: 'ongoing',
  complete: 'completed',
  cancel: 'cancelled',
  reopen: 'upcoming',
};

/** The usual next step comes first. */
export const statusActions = event => STATUS_ACTIONS[event.status];

export const isActive = event =>
  event.status === 'upcoming' || event.status === 'ongoing';

export const isOverdue = (event, today) =>
  event.status === 'upcoming' && event.date < today;

export const newestFirst = cachedByIdentity(events =>
  [...events].sort(
    (a, b) =>
      compareText(b.date, a.date) || compareText(b.startTime, a.startTime),
  ),
);

const search = searchBy(event => `${event.title} ${event.venue}`);

export function listEvents(events, status, query) {
  const sorted = newestFirst(events);
  if (status === 'all') return search(sorted, query);
  const matching = sorted.filter(event => event.status === status);
  return search(status === 'upcoming' ? matching.reverse() : matching, query);
}
