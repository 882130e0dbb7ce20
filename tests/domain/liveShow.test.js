import fc from 'fast-check';
import {
  clearTicks,
  lastTicked,
  startSegment,
  tickSegment,
  untickSegment,
} from '../../src/domain/changes/segments';
import {HOUR, instantAt, MINUTE} from '../../src/domain/dates';
import {
  countdownText,
  currentIndex,
  hasRehearsalMarks,
  isRehearsal,
  showSummary,
  showTiming,
} from '../../src/domain/liveShow';
import {planRundown} from '../../src/domain/schedule';
import {segmentsOf} from '../../src/domain/slices';
import {anEvent, programme} from '../support/records';

const at = time =>
  instantAt(
    time.endsWith('+1') ? '2027-03-21' : '2027-03-20',
    time.slice(0, 5),
  );
const planOf = (segments, fields) => planRundown(anEvent(fields), segments);
const apply = (segments, change) =>
  change.apply(key => (key === 'events' ? [anEvent()] : segments))[
    segmentsOf('event')
  ];
const ticked = (segments, instants) =>
  instants.reduce(
    (list, instant, index) => apply(list, tickSegment(list[index], instant)),
    segments,
  );

// Expected: remaining, own time left and behind, in minutes, then the finish.
test.each([
  ['on time', '18:00', [15, 30], [], '18:05', [10, 10, 0, '18:45']],
  ['in overtime', '18:00', [30], [], '18:34', [-4, -4, 4, '18:34']],
  [
    'after a late tick',
    '18:00',
    [30, 20],
    ['18:35'],
    '18:36',
    [14, 19, 5, '18:55'],
  ],
  [
    'after an early tick',
    '20:00',
    [30, 30, 30, 30],
    ['20:20'],
    '20:20',
    [40, 30, -10, '21:50'],
  ],
  [
    'late before a gap',
    '17:00',
    [30, 20, [15, '18:00']],
    ['17:35'],
    '17:35',
    [15, 20, 5, '18:15'],
  ],
  [
    'too late for a fixed time',
    '17:00',
    [30, 20, [15, '18:00']],
    ['17:45'],
    '17:45',
    [5, 20, 15, '18:20'],
  ],
  ['across midnight', '23:30', [60], [], '00:10+1', [20, 20, 0, '00:30+1']],
  [
    'waiting for a fixed time',
    '22:00',
    [60, [15, '00:30']],
    ['23:00'],
    '23:50',
    [55, 55, 0, '00:45+1'],
  ],
])(
  'the timing of a show %s',
  (
    _,
    startTime,
    parts,
    ticks,
    now,
    [remaining, ownLeft, behindMin, finish],
  ) => {
    const plan = planOf(ticked(programme(parts), ticks.map(at)), {startTime});
    expect(currentIndex(plan)).toBe(ticks.length);
    expect(showTiming(plan, at(now), at(now))).toMatchObject({
      rehearsal: false,
      remaining: remaining * 60,
      ownLeft: ownLeft * 60,
      behindMin,
      finish: at(finish),
    });
  },
);

test('"Starts now" gives a late segment its whole length', () => {
  const segments = programme([60]);
  const now = at('20:15');
  const plan = planOf(apply(segments, startSegment(segments[0], now)), {
    startTime: '20:00',
  });
  expect(showTiming(plan, now, now)).toMatchObject({
    remaining: 45 * 60,
    ownLeft: 3600,
    behindMin: 15,
    finish: at('21:15'),
  });
});

test('a fixed time is missed only once the gap before it is used up', () => {
  const timing = tick =>
    showTiming(
      planOf(ticked(programme([30, 20, [15, '19:00']]), [at(tick)]), {
        endTime: '19:15',
      }),
      at(tick),
      at(tick),
    );
  expect(timing('18:40')).toMatchObject({missed: null, finishesLate: false});
  expect(timing('18:45')).toMatchObject({
    missed: {shortMin: 5, row: {start: at('19:00')}},
    finishesLate: true,
  });
});

test('undo erases "Starts now" on the segment it leaves', () => {
  const segments = programme([10, 10]);
  const started = apply(
    ticked(segments, [at('18:10')]),
    startSegment(segments[1], at('18:12')),
  );
  expect(apply(started, untickSegment(segments[0]))).toEqual(segments);
  expect(apply(started, clearTicks('event'))).toEqual(segments);
});

describe('a rehearsal', () => {
  const opened = at('18:00') - 48 * HOUR;

  test('is more than 12 hours from the plan', () => {
    const plan = planOf(programme([60]));
    const [from, to] = [at('06:00'), at('07:00+1')];
    expect(
      [from - 1, from, to, to + 1].map(now => isRehearsal(plan, now)),
    ).toEqual([true, false, false, true]);
  });

  test('begins when Run mode opens and has no behind or finish', () => {
    expect(
      showTiming(planOf(programme([30])), opened + 10 * MINUTE, opened),
    ).toEqual({
      rehearsal: true,
      ownLeft: 20 * 60,
      remaining: 48 * 3600 + 20 * 60,
    });
  });

  test('does not wait for fixed times, and its ticks are noticed', () => {
    const plan = planOf(ticked(programme([30, [15, '20:00']]), [opened]));
    expect(showTiming(plan, opened, opened).ownLeft).toBe(15 * 60);
    expect(hasRehearsalMarks(plan)).toBe(true);
  });

  test('is summed up without the gaps', () => {
    const ticks = [25, 42].map(minutes => opened + minutes * MINUTE);
    const plan = planOf(ticked(programme([30, [15, '20:00']]), ticks));
    expect(showSummary(plan, opened)).toEqual({
      plannedMin: 45,
      actualMin: 42,
      estimated: false,
    });
  });
});

test('a finished show compares planned and actual length', () => {
  const plan = planOf(
    ticked(programme([30, [15, '19:00']]), ['18:35', '19:22'].map(at)),
  );
  expect(showTiming(plan, at('19:23'), at('17:50'))).toBeNull();
  expect(showSummary(plan, at('17:50'))).toEqual({
    plannedMin: 75,
    actualMin: 82,
    estimated: false,
  });
});

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [-1, '-0:01'],
  [3599, '59:59'],
  [-3661, '-1:01:01'],
])('%i seconds read as %s', (seconds, text) => {
  expect(countdownText(seconds)).toBe(text);
});

describe('any show', () => {
  const part = fc.tuple(
    fc.integer({min: 1, max: 60}),
    fc.constantFrom(null, null, '18:30', '19:15', '21:00'),
  );
  const segments = fc.array(part, {minLength: 2, maxLength: 8}).map(programme);
  const instant = fc.nat(240).map(minutes => at('17:30') + minutes * MINUTE);
  const always = check =>
    fc.assert(fc.property(segments, instant, instant, check), {
      seed: 1,
      numRuns: 100,
    });

  test('never finishes earlier for a later tick', () => {
    always((list, a, b) => {
      const finish = tick =>
        showTiming(planOf(ticked(list, [tick])), tick, tick).finish;
      expect(finish(Math.max(a, b))).toBeGreaterThanOrEqual(
        finish(Math.min(a, b)),
      );
    });
  });

  test('is as it was after a tick and an undo', () => {
    always((list, a, b) => {
      const before = ticked(list, [Math.min(a, b)]);
      const after = apply(before, tickSegment(list[1], Math.max(a, b)));
      expect(apply(after, untickSegment(lastTicked(after)))).toEqual(before);
    });
  });

  test('keeps its plan while it runs', () => {
    const spans = list => planOf(list).rows.map(({start, end}) => [start, end]);
    always((list, a, b) => {
      expect(spans(apply(ticked(list, [a]), startSegment(list[1], b)))).toEqual(
        spans(list),
      );
    });
  });
});
