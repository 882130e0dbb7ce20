import {readAmount} from '../../src/domain/readAmount';

test.each([
  ['1,234.50', 'USD', {minor: 123450}],
  ['1.234,50', 'USD', {minor: 123450}],
  ['1 234,50', 'EUR', {minor: 123450}],
  ['12,34,567.50', 'INR', {minor: 123456750}],
  ['5.000.000', 'VND', {minor: 5000000}],
  ['Rp 5.000.000,-', 'IDR', {minor: 500000000}],
  ['RM500', 'MYR', {minor: 50000}],
  ['５００', 'JPY', {minor: 500}],
  ['५००', 'INR', {minor: 50000}],
  ['500.00', 'VND', {minor: 500}],
  ['0,500', 'KWD', {minor: 500}],
  ['19.999', 'USD', {error: 'decimals'}],
  ['1,23,4', 'USD', {error: 'grouping'}],
  ['500k', 'USD', {error: 'multiplier'}],
  ['5万', 'JPY', {error: 'multiplier'}],
  ['-5', 'USD', {error: 'positive'}],
  ['1,000,000,000', 'USD', {error: 'tooLarge'}],
])('%s in %s reads as %j in English', (text, currency, result) => {
  expect(readAmount(text, currency, ',')).toEqual(result);
});
