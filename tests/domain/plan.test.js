import fc from 'fast-check';
import {
  lastTicked,
  tickSegment,
  untickSegment,
} from '../../src/domain/changes/segments';
import {HOUR, MINUTE, timeOf} from '../../src/domain/dates';
import {showTiming} from '../../src/domain/liveShow';
import {dayOffset, planRundown} from '../../src/domain/schedule';
import {anEvent, programme} from '../support/records';

const startOf = ({start, overlapMin}) =>
  timeOf(start) +
  (dayOffset('2027-03-20', start) ? '+1' : '') +
  (overlapMin ? `/${overlapMin}` : '');

test.each([
  [
    '18:00',
    [5, [120, '18:00'], 5, [5, '20:00'], [5, '20:00'], [60, '20:00']],
    '18:00 18:00/5 20:00 20:00/5 20:00/5 20:00/5',
  ],
  [
    '16:30',
    [60, 30, 60, 30, 30, 90, 30, 60, 30],
    '16:30 17:30 18:00 19:00 19:30 20:00 21:30 22:00 23:00',
  ],
  [
    '19:00',
    [90, 10, 25, 40, 45, 45, 45, [45, '00:00'], 45],
    '19:00 20:30 20:40 21:05 21:45 22:30 23:15 00:00+1 00:45+1',
  ],
  [
    '05:00',
    [120, 30, 30, 60, 60, 60, 30],
    '05:00 07:00 07:30 08:00 09:00 10:00 11:00',
  ],
  [
    '09:45',
    [15, 60, 40, 120, [60, '18:00'], 60, 30],
    '09:45 10:00 11:00 11:40 18:00 19:00 20:00',
  ],
  ['19:00', [[30, '06:30']], '06:30'],
  ['23:30', [[30, '00:00']], '00:00+1'],
])(
  'a programme from %s has its starts and overlaps',
  (startTime, parts, starts) => {
    expect(
      planRundown(anEvent({startTime}), programme(parts))
        .rows.map(startOf)
        .join(' '),
    ).toBe(starts);
  },
);

test('an end time before the start is on the next day', () => {
  expect(
    planRundown(anEvent({endTime: '01:00'}), programme([450])).pastEndMin,
  ).toBe(30);
});

const pad = number => String(number).padStart(2, '0');
const anyTime = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(parts => parts.map(pad).join(':'));
const anyProgramme = (longest, most) =>
  fc
    .array(
      fc.tuple(
        fc.integer({min: 1, max: longest}),
        fc.option(anyTime, {freq: 2}),
      ),
      {minLength: 2, maxLength: most},
    )
    .map(programme);
const holds = (...args) =>
  fc.assert(fc.property(...args), {seed: 20270320, numRuns: 200});
const apply = (change, segments) =>
  change.apply(key => (key === 'events' ? [anEvent()] : segments))[
    'segments/event'
  ];

test('a segment follows on, or starts at its time less than 12 hours back', () => {
  holds(anyProgramme(600, 8), segments => {
    const {rows} = planRundown(anEvent({date: '2027-06-05'}), segments);
    rows.slice(1).forEach(({segment, start, end}, before) => {
      expect(end - start).toBe(segment.durationMin * MINUTE);
      expect(start).toBeGreaterThan(rows[before].end - 12 * HOUR);
      expect(timeOf(start)).toBe(segment.fixedTime ?? timeOf(rows[before].end));
    });
  });
});

test('a later tick never finishes earlier, leaves the plan, and can be undone', () => {
  holds(
    anyProgramme(90, 5),
    fc.nat(60),
    fc.nat(60),
    (segments, first, more) => {
      const plan = planRundown(anEvent(), segments);
      const [early, late] = [first, first + more].map(minutes => {
        const now = plan.start + minutes * MINUTE;
        const ticked = apply(tickSegment(segments[0], now), segments);
        const running = planRundown(anEvent(), ticked);
        expect(running.rows.map(startOf)).toEqual(plan.rows.map(startOf));
        expect(apply(untickSegment(lastTicked(ticked)), ticked)).toEqual(
          segments,
        );
        return showTiming(running, now, now).finish;
      });
      expect(late).toBeGreaterThanOrEqual(early);
    },
  );
});
