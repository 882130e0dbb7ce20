import {MINOR_DIGITS} from '../data/currencies';
import {LIMITS} from '../data/limits';
import {compareText} from './dates';
import {groupBy, sumOf} from './lists';

export const minorDigits = currency => MINOR_DIGITS[currency] ?? 2;

/** 999,999,999.99, as far as the currency has digits for it. */
export function maxMinor(currency) {
  const digits = minorDigits(currency);
  return Number(
    `${LIMITS.amountWhole}${'99'.padEnd(digits, '0').slice(0, digits)}`,
  );
}

/** An amount as a field shows it for editing: no grouping, no sign. */
export function amountText(minor, currency, decimalMark) {
  const digits = minorDigits(currency);
  if (digits === 0) return String(minor);
  const text = String(minor).padStart(digits + 1, '0');
  return `${text.slice(0, -digits)}${decimalMark}${text.slice(-digits)}`;
}

function totalOf(transactions, currency) {
  const sum = kind =>
    sumOf(transactions, entry => (entry.kind === kind ? entry.amountMinor : 0));
  const income = sum('income');
  const expense = sum('expense');
  return {currency, income, expense, net: income - expense};
}

/** One total per currency, since two are never added. The given one leads. */
export function totalsByCurrency(transactions, leading) {
  const groups = groupBy(transactions, entry => entry.currency);
  const others = [...groups.keys()]
    .filter(currency => currency !== leading)
    .sort();
  return [leading, ...others].map(currency =>
    totalOf(groups.get(currency) ?? [], currency),
  );
}

export const monthOf = transaction => Number(transaction.date.slice(5, 7)) - 1;

export const inYear = (transactions, year) =>
  transactions.filter(entry => entry.date.startsWith(`${year}-`));

export function totalsByMonth(transactions, currency) {
  const months = groupBy(
    transactions.filter(entry => entry.currency === currency),
    monthOf,
  );
  return Array.from({length: 12}, (_, month) =>
    totalOf(months.get(month) ?? [], currency),
  );
}

export const latestFirst = transactions =>
  [...transactions].sort(
    (a, b) => compareText(b.date, a.date) || b.createdAt - a.createdAt,
  );
