import {LANGUAGES} from '../../src/data/languages';
import {instantAt} from '../../src/domain/dates';
import {createFormat} from '../../src/services/format';

const english = createFormat('en');

test.each([
  ['en', 50000, 'USD', '$500.00'],
  ['en', 500, 'JPY', '¥500'],
  ['en', 1500, 'KWD', 'KWD 1.500'],
  ['id', 150000050, 'IDR', 'Rp 1.500.000,50'],
  ['fr', 123456, 'EUR', '1 234,56 €'],
])('in %s, %i minor units of %s read %s', (language, minor, code, text) => {
  expect(createFormat(language).money(minor, code).replace(/\s/g, ' ')).toBe(
    text,
  );
});

test('a bare amount has decimals only when it needs them', () => {
  expect(english.bareAmount(50000, 'USD')).toBe('500');
  expect(english.bareAmount(12050, 'USD')).toBe('120.50');
});

test.each(Object.keys(LANGUAGES))('%s writes 18:00 on its own clock', code => {
  expect(createFormat(code).time('18:00')).toMatch(
    LANGUAGES[code].twelveHour ? /\b6:00/ : /^18[:.]00$/,
  );
});

test('a time after midnight is marked as the next day', () => {
  const show = (day, time) =>
    english.showTime(instantAt(day, time), '2027-03-20');
  expect(show('2027-03-20', '18:00')).toBe('18:00');
  expect(show('2027-03-21', '00:30')).toBe('00:30 +1');
});

test('a day names its year only outside the current one', () => {
  expect(english.day('2027-03-20', '2027-01-01')).toMatch(/^Sat,? 20 Mar$/);
  expect(english.day('2027-03-20', '2026-12-31')).toMatch(/20 Mar 2027$/);
});

test("a chart's month is as short as its language allows", () => {
  expect(
    ['en', 'ja', 'ko'].map(code => createFormat(code).monthInitial(11)),
  ).toEqual(['D', '12', '12']);
});
