import {
  dayOf,
  daysBetween,
  HOUR,
  instantAt,
  MINUTE,
  shiftDay,
  toMinutes,
} from './dates';
import {cachedByIdentity, sumOf} from './lists';

const HALF_DAY = 12 * HOUR;

export const inOrder = cachedByIdentity(segments =>
  [...segments].sort((a, b) => a.position - b.position),
);

const minuteOfDay = time =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

// 00:00 opening a 23:30 event is tonight; 06:30 before a 19:00 one is this morning.
function firstFixedStart(event, time) {
  const afterMidnight =
    time < '05:00' &&
    minuteOfDay(event.startTime) - minuteOfDay(time) >= 12 * 60;
  return instantAt(shiftDay(event.date, afterMidnight ? 1 : 0), time);
}

function laterFixedStart(event, time, previousEnd) {
  const earliest = previousEnd - HALF_DAY;
  const earliestDay = dayOf(earliest);
  const day = earliestDay > event.date ? earliestDay : event.date;
  const start = instantAt(day, time);
  return start > earliest ? start : instantAt(shiftDay(day, 1), time);
}

function plannedStart(event, segment, previous) {
  if (segment.startMode === 'follow') {
    return previous ? previous.end : instantAt(event.date, event.startTime);
  }
  return previous
    ? laterFixedStart(event, segment.fixedTime, previous.end)
    : firstFixedStart(event, segment.fixedTime);
}

function eventEnd({date, startTime, endTime}) {
  if (endTime === null) return null;
  return instantAt(shiftDay(date, endTime <= startTime ? 1 : 0), endTime);
}

/** The planned instants of an event's segments, in the device's time zone. */
export function planRundown(event, segments) {
  const rows = [];
  for (const segment of inOrder(segments)) {
    const previous = rows[rows.length - 1];
    const start = plannedStart(event, segment, previous);
    rows.push({
      segment,
      start,
      end: start + segment.durationMin * MINUTE,
      overlapMin: previous ? Math.max(0, toMinutes(previous.end - start)) : 0,
    });
  }
  const start = rows[0]?.start ?? instantAt(event.date, event.startTime);
  // With an overlap, the last segment need not be the last to end.
  const end = Math.max(start, ...rows.map(row => row.end));
  const mustEnd = eventEnd(event);
  return {
    rows,
    start,
    end,
    mustEnd,
    totalMin: sumOf(segments, segment => segment.durationMin),
    pastEndMin: mustEnd === null ? 0 : Math.max(0, toMinutes(end - mustEnd)),
  };
}

/** How many days after the event's date an instant falls: the "+1". */
export const dayOffset = (eventDate, instant) =>
  daysBetween(eventDate, dayOf(instant));
