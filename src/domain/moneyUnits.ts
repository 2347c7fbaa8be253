import { getMinorDigits } from './currency';
import { parseGroupedNumber, parseUngroupedNumber, scaleToInteger } from './moneyDigits';

/** The power of ten of each folded unit word. */
const UNIT_EXPONENTS = new Map([
  ['k', 3],
  ['ng', 3],
  ['ngan', 3],
  ['nghin', 3],
  ['m', 6],
  ['tr', 6],
  ['trieu', 6],
  ['cu', 6],
  ['ty', 9],
  ['ti', 9],
]);
const INTERNATIONAL_UNITS = ['k', 'm'];
const AMOUNT_WITH_UNIT = /^([\d., ']*\d) ?([a-z]+) ?(.*)$/;
/** One digit after "tram" counts tens. Before a unit it could count ones, so it is not captured. */
const SPOKEN_HUNDREDS =
  /(^|[a-z] ?)([1-9]) ?tram(?: ?(ruoi|\d\d|[1-9](?! ?[kn])))?(?: ?(?:k|ngan|nghin))?\b/;

export function isUnit(word: string): boolean {
  return UNIT_EXPONENTS.has(word);
}

export function hasVietnameseUnit(text: string): boolean {
  const words = text.match(/[a-z]+/g) ?? [];
  return words.some((word) => isUnit(word) && !INTERNATIONAL_UNITS.includes(word));
}

/** Rewrites spoken dong in folded `text`: "2 tram 5" as "250k", "1 trieu ruoi" as "1 trieu 5". */
export function expandSpokenAmount(text: string): string {
  return text
    .replace(SPOKEN_HUNDREDS, (_match, prefix, hundreds, remainder = '') => {
      const digits = remainder === 'ruoi' ? '5' : remainder;
      return `${prefix}${hundreds}${digits.padEnd(2, '0')}k`;
    })
    .replace(/(k|ngan|nghin|tr|trieu|cu|ty|ti) ?ruoi\b/, '$1 5')
    .replace(/(tr|trieu) ?(\d{2,3})[.,]000(?![.,]?\d)/, '$1 $2k');
}

/**
 * Returns every reading, in minor units, of folded `text` such as "500k", "1,5tr" or "1tr250k".
 * The most likely reading is first, and null stands for one that is not a valid amount.
 */
export function listUnitReadings(text: string, currency: string): (number | null)[] {
  const [, numberText = '', unit = '', remainder = ''] = AMOUNT_WITH_UNIT.exec(text) ?? [];
  const unitExponent = UNIT_EXPONENTS.get(unit);
  if (unitExponent === undefined) return [];

  const exponent = unitExponent + getMinorDigits(currency);
  const grouped = scaleToInteger(parseGroupedNumber(numberText), exponent);
  const ungrouped = scaleToInteger(parseUngroupedNumber(numberText), exponent);
  if (remainder === '') {
    // Nobody prices in single dong, so "1,200k" has a group separator.
    const isThousandsOfDong = currency === 'VND' && unitExponent === 3;
    return isThousandsOfDong ? [grouped ?? ungrouped] : [ungrouped, grouped];
  }

  if (ungrouped === null || !/^\d+$/.test(numberText)) return [];
  if (/^\d+$/.test(remainder)) {
    // Speech uses "1tr50" for both 1.50 and 1.050 million.
    const fractions = /^\d0$/.test(remainder) ? [remainder, `0${remainder}`] : [remainder];
    return fractions.map((fraction) => scaleToInteger({ whole: numberText, fraction }, exponent));
  }
  return listUnitReadings(remainder, currency).map((reading) =>
    reading !== null && reading < 10 ** exponent ? ungrouped + reading : null,
  );
}
