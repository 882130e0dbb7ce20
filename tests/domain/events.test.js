import {isOverdue, listEvents} from '../../src/domain/events';
import {anEvent} from '../support/records';

const events = [
  anEvent({id: 'evening', title: 'Fête des Lumières', venue: 'Old Mill'}),
  anEvent({id: 'past', date: '2026-05-01', status: 'completed'}),
  anEvent({id: 'june', date: '2027-06-05'}),
  anEvent({id: 'morning', startTime: '09:00'}),
];
const ids = (status, query) =>
  listEvents(events, status, query).map(event => event.id);

test('upcoming events are soonest first, and all events newest first', () => {
  expect(ids('upcoming', '')).toEqual(['morning', 'evening', 'june']);
  expect(ids('all', '')).toEqual(['june', 'evening', 'morning', 'past']);
});

test.each([
  ['all', 'FETE', ['evening']],
  ['all', ' mill  lumieres ', ['evening']],
  ['all', 'mill wedding', []],
  ['all', '.*', []],
  ['completed', 'wedding', ['past']],
])('searching %s events for "%s" finds %j', (status, query, found) => {
  expect(ids(status, query)).toEqual(found);
});

test('only an upcoming event whose day has passed is overdue', () => {
  expect(isOverdue(anEvent(), '2027-03-20')).toBe(false);
  expect(isOverdue(anEvent(), '2027-03-21')).toBe(true);
  expect(isOverdue(anEvent({status: 'completed'}), '2027-03-21')).toBe(false);
});
