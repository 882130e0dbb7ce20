import {EVENT_TYPES, PRIORITIES} from '../../src/data/options';
import {shiftDay} from '../../src/domain/dates';
import {
  aClient,
  allData,
  anEvent,
  aSegment,
  aTask,
  aTransaction,
  times,
} from './records';

const WORDS = (
  'welcome toast dinner dance awards band cake speech garden harbour spring gala hall river ' +
  'evening guests family music stage lights Đà Nẵng été 祝辞 진행 स्वागत please thank everyone tonight'
).split(' ');

/** A repeatable stream of whole numbers below a bound. */
export function seededRandom(seed) {
  let state = seed;
  return below => {
    state = (state * 48271) % 2147483647;
    return state % below;
  };
}

/**
 * A busy host's data, 100 events a year, each with 25 scripted segments, 20
 * tasks and 5 transactions. The last 30 events lie after `today`.
 */
export function sampleYears(years, today, seed = 1) {
  const random = seededRandom(seed * 7919);
  const words = count =>
    times(count, () => WORDS[random(WORDS.length)]).join(' ');
  const id = () => times(14, () => random(36).toString(36)).join('');
  const clients = times(50 * years, () =>
    aClient({
      id: id(),
      name: words(2),
      organisation: words(2),
      phone: '+1 202 555 0100',
    }),
  );
  const events = times(100 * years, index => {
    const date = shiftDay(
      today,
      Math.round((index - 100 * years + 30.5) * 3.65),
    );
    return anEvent({
      id: id(),
      title: words(3),
      type: EVENT_TYPES[random(EVENT_TYPES.length)],
      date,
      venue: words(2),
      clientId: clients[random(clients.length)].id,
      feeMinor: 100 * (300 + random(2000)),
      status: date < today ? 'completed' : 'upcoming',
    });
  });
  const each = (count, make) =>
    events.flatMap(event =>
      times(count, index => ({
        ...make(event, index),
        id: id(),
        eventId: event.id,
      })),
    );
  return allData({
    events,
    clients,
    segments: each(25, (event, position) =>
      aSegment({
        position,
        title: words(3),
        durationMin: 5 + random(20),
        person: words(1),
        script: words(40 + random(80)),
      }),
    ),
    tasks: each(20, event =>
      aTask({
        title: words(5),
        priority: PRIORITIES[random(3)],
        done: event.date < today || random(3) === 0,
        dueDate: shiftDay(event.date, -random(30)),
      }),
    ),
    transactions: each(5, (event, index) =>
      aTransaction({
        kind: index < 2 ? 'income' : 'expense',
        amountMinor: 100 * (20 + random(900)),
        date: event.date,
        category: words(1),
      }),
    ),
  });
}
