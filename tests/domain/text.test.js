import {
  countCharacters,
  foldText,
  readWholeNumber,
} from '../../src/domain/text';

test.each([
  ['Phạm', 'pham'],
  ['Đà  Nẵng ', 'da nang'],
  ['Cœur d’Été', "coeur d'ete"],
  ['ＨＡＬＬ １', 'hall 1'],
  ['ガーデン', 'ガーデン'],
  ['서울', '서울'],
])('%s is searched as %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('a character is a code point after NFC', () => {
  expect(countCharacters('e\u0301🎤')).toBe(2);
});

test.each([
  [' 15 ', 15],
  ['１５', 15],
  ['१५', 15],
  ['1.5', NaN],
  ['1e2', NaN],
  ['', NaN],
])('the whole number in %j is %d', (text, number) => {
  expect(readWholeNumber(text)).toBe(number);
});
