import {CURRENCY_WORDS, MULTIPLIER_WORDS} from '../data/currencies';
import {maxMinor, minorDigits} from './money';
import {plainDigits, withoutInvisibles} from './text';

const WORDS = /[^\d\s.,'+\-−()]+/g;
const SIGN = /^[a-z]{0,3}[$¢£¤¥฿₠-₿]$/;
const HAN_OR_HANGUL_MULTIPLIER = /[十百千万萬億亿십백천만억]/;
const GROUPED = /^[1-9]\d{0,2}(?:([., '])\d{3})(?:\1\d{3})*$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?([., '])(?:\d\d\1)+\d{3}$/;

const isMultiplier = word =>
  HAN_OR_HANGUL_MULTIPLIER.test(word) ||
  MULTIPLIER_WORDS.includes(word.replace(/[$€£¥₫₹đ]$/, ''));

// Three letters in capitals are taken for a currency code.
const isCurrency = (word, currency) =>
  /^[A-Z]{3}$/.test(word) ||
  SIGN.test(word.toLowerCase()) ||
  [currency.toLowerCase(), ...CURRENCY_WORDS].includes(word.toLowerCase());

function decimalIndex(number, groupMark, digits) {
  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (at < 0 || number.indexOf(number[at]) !== at) return -1;
  const couldGroup = /^[1-9]\d*[.,]\d{3}$/.test(number);
  return couldGroup && (number[at] === groupMark || digits === 0) ? -1 : at;
}

/**
 * Reads typed money from its digits, never through a float. Gives `{minor}`,
 * or `{error}` naming the cause: nothing is rounded or guessed.
 */
export function readAmount(text, currency, groupMark) {
  const typed = withoutInvisibles(plainDigits(text))
    .replace(/。/g, '.')
    .replace(/’/g, "'");
  const words = typed.match(WORDS) ?? [];
  if (words.some(word => isMultiplier(word.toLowerCase())))
    return {error: 'multiplier'};
  // "Rp 5.000.000,-" and "Rs. 500/-" end in a dash that means "no cents".
  const bare = typed
    .replace(/[.,/][-–—]+(?=\D*$)/, '')
    .replace(/^(\s*(?:rp|rs|fr|रु))\./i, '$1');
  if (!(bare.match(WORDS) ?? []).every(word => isCurrency(word, currency))) {
    return {error: 'amount'};
  }
  const number = bare.replace(WORDS, '#').replace(/^[\s#+]+|[\s#]+$/g, '');
  if (/^[-−(]/.test(number)) return {error: 'positive'};
  if (!/^[\d.,' ]+$/.test(number) || !/\d/.test(number))
    return {error: 'amount'};

  const digits = minorDigits(currency);
  const at = decimalIndex(number, groupMark, digits);
  const whole = at < 0 ? number : number.slice(0, at);
  const fraction = at < 0 ? '' : number.slice(at + 1);
  const wellGrouped =
    /^\d*$/.test(whole) || GROUPED.test(whole) || GROUPED_IN_LAKHS.test(whole);
  if (!wellGrouped || /\D/.test(fraction)) return {error: 'grouping'};
  if (/[1-9]/.test(fraction.slice(digits)))
    return {error: digits === 0 ? 'noDecimals' : 'decimals'};

  const minor = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'),
  );
  return minor > maxMinor(currency) ? {error: 'tooLarge'} : {minor};
}
