import {daysBetween, shiftDay} from '../../src/domain/dates';

test.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-30', 2, '2027-11-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['1900-01-01', 59, '1900-03-01'],
  ['2027-03-20', 0, '2027-03-20'],
])('%s and %i days is %s', (from, days, to) => {
  expect(shiftDay(from, days)).toBe(to);
  expect(daysBetween(from, to)).toBe(days);
});
