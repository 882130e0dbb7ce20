import currencyCodes from 'currency-codes';
import fc from 'fast-check';
import {
  amountText,
  maxMinor,
  minorDigits,
  totalsByCurrency,
  totalsByMonth,
} from '../../src/domain/money';
import {readAmount} from '../../src/domain/readAmount';
import {aTransaction} from '../support/records';

test.each([
  ['1,234.50', 'USD', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1 234,50', 'EUR', 123450],
  ['1\u202f234,50', 'EUR', 123450],
  ['12,34,567.50', 'INR', 123456750],
  ['5.000.000', 'VND', 5000000],
  ['Rp 5.000.000,-', 'IDR', 500000000],
  ['RM500', 'MYR', 50000],
  ['５００', 'JPY', 500],
  ['１２，０００', 'JPY', 12000],
  ['५००', 'INR', 50000],
  ['500.00', 'VND', 500],
  ['5.000', 'VND', 5000],
  ['0,500', 'KWD', 500],
  ['19.99', 'USD', 1999],
  ['999,999,999.99', 'USD', 99999999999],
])('%s in %s is %i in any language', (text, currency, minor) => {
  expect(readAmount(text, currency, ',')).toEqual({minor});
  expect(readAmount(text, currency, '.')).toEqual({minor});
});

test('one separator before three digits follows the language', () => {
  expect(readAmount('19.999', 'USD', '.')).toEqual({minor: 1999900});
  expect(readAmount('19.999', 'KWD', ',')).toEqual({minor: 19999});
});

test.each([
  ['19.999', 'USD', 'decimals'],
  ['500.5', 'VND', 'noDecimals'],
  ['0,500', 'JPY', 'noDecimals'],
  ['1,23,4', 'USD', 'grouping'],
  ['12,34.50', 'USD', 'grouping'],
  ['500k', 'USD', 'multiplier'],
  ['5万', 'JPY', 'multiplier'],
  ['-5', 'USD', 'positive'],
  ['about 5', 'USD', 'amount'],
  ['', 'USD', 'amount'],
  ['1,000,000,000', 'USD', 'tooLarge'],
])('"%s" in %s is refused: %s', (text, currency, error) => {
  expect(readAmount(text, currency, ',')).toEqual({error});
});

test('an amount shown for editing reads back the same', () => {
  const amount = fc
    .constantFrom('USD', 'JPY', 'KWD', 'CLF')
    .chain(currency =>
      fc.tuple(
        fc.constant(currency),
        fc.integer({min: 1, max: maxMinor(currency)}),
      ),
    );
  fc.assert(
    fc.property(
      amount,
      fc.constantFrom('.,', ',.', ', '),
      ([currency, minor], [decimal, group]) => {
        expect(
          readAmount(amountText(minor, currency, decimal), currency, group),
        ).toEqual({minor});
      },
    ),
    {seed: 1, numRuns: 200},
  );
});

test('minor digits agree with ISO 4217', () => {
  // Metals and accounting units have no minor unit, which the package lists as 0.
  const noMinorUnit = /^X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX)$/;
  const currencies = currencyCodes.data.filter(
    ({code}) => !noMinorUnit.test(code),
  );
  expect(currencies.length).toBeGreaterThan(150);
  expect(
    currencies.filter(({code, digits}) => minorDigits(code) !== digits),
  ).toEqual([]);
});

describe('totals', () => {
  const entries = [
    aTransaction({amountMinor: 500}),
    aTransaction({amountMinor: 700, kind: 'expense'}),
    aTransaction({amountMinor: 90, currency: 'EUR'}),
  ];

  test('give each currency a line, led by the settings currency', () => {
    expect(totalsByCurrency(entries, 'JPY')).toEqual([
      {currency: 'JPY', income: 0, expense: 0, net: 0},
      {currency: 'EUR', income: 90, expense: 0, net: 90},
      {currency: 'USD', income: 500, expense: 700, net: -200},
    ]);
  });

  test('by month hold one currency', () => {
    expect(totalsByMonth(entries, 'USD').map(month => month.net)).toEqual([
      0, 0, -200, 0, 0, 0, 0, 0, 0, 0, 0, 0,
    ]);
  });
});
