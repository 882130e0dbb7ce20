import {tidyLine} from '../text';

// A shared task is "<box> <dot> <title> · 📅 <date>". Each line carries its
// own dot, so it means the same when it is copied without its heading.
export const BOXES = {done: '✅', open: '⬜'};
export const DOTS = {high: '🔴', medium: '🟡', low: '🔵'};
export const CALENDAR = '📅';
export const DATE_MARK = ` · ${CALENDAR}`;
export const FRAME = '━━';

const STYLE = '[\\ufe0e\\ufe0f]*';
const OPENING = new RegExp(
  `^[\\s>]*(${Object.values(BOXES).join('|')})${STYLE}\\s+` +
    `(${Object.values(DOTS).join('|')})${STYLE}\\s`,
);

export const isSharedHeading = line =>
  line.trimEnd().endsWith(` ${FRAME}`) && line.includes(`${FRAME} `);

export const isSharedLine = line => OPENING.test(line);

/** The task on a shared line. Its title is taken as it stands. */
export function readSharedLine(line) {
  const [opening, box, dot] = OPENING.exec(line);
  const rest = tidyLine(line.slice(opening.length));
  const dateAt = rest.lastIndexOf(DATE_MARK);
  return {
    title: dateAt < 0 ? rest : rest.slice(0, dateAt),
    done: box === BOXES.done,
    priority: Object.keys(DOTS).find(level => DOTS[level] === dot),
  };
}
