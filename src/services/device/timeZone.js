// Hermes keeps the zone it started in (facebook/hermes#1751), so once the phone
// has moved to another, its offsets are read through Intl.
import {getTimeZone} from 'react-native-localize';
import {MINUTE, setZoneOffsets} from '../../domain/dates';

// No zone changes its offset between quarter hours.
const STEP = 15 * MINUTE;

const launchZone = getTimeZone();
let zone = launchZone;

function offsetsIn(timeZone) {
  const fields = ['year', 'month', 'day', 'hour', 'minute'];
  const formatter = new Intl.DateTimeFormat('en-GB', {
    ...Object.fromEntries(fields.map(field => [field, 'numeric'])),
    hour12: false,
    timeZone,
  });
  const known = new Map();
  return instant => {
    const at = Math.floor(instant / STEP) * STEP;
    if (!known.has(at)) {
      const [day, month, year, hour, minute] = formatter
        .format(at)
        .match(/\d+/g);
      known.set(at, Date.UTC(year, month - 1, day, hour % 24, minute) - at);
    }
    return known.get(at);
  };
}

export function followTimeZone() {
  if (getTimeZone() === zone) return;
  zone = getTimeZone();
  setZoneOffsets(zone === launchZone ? undefined : offsetsIn(zone));
}
