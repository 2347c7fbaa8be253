import { CURRENCY_CODES, getMinorDigits, isCurrencyMarker } from './currency';
import { parseGroupedNumber, parseUngroupedNumber, scaleToInteger } from './moneyDigits';
import { MIN_UNAMBIGUOUS_VND_AMOUNT } from './moneyFormat';
import { expandSpokenAmount, hasVietnameseUnit, isUnit, listUnitReadings } from './moneyUnits';
import { convertFullWidthCharacters, foldText } from './text';

export { formatCompactMoney, formatCount, formatMoney, formatMoneyInput } from './moneyFormat';

/** The largest amount, in minor units. */
export const MAX_AMOUNT = 99_999_999_999;

export type MoneyErrorCode =
  'empty' | 'invalid_format' | 'negative' | 'too_large' | 'ambiguous' | 'currency_mismatch';

/** An `ambiguous` error has `candidates`, in minor units and most likely first. */
type ParseMoneyResult = { minorUnits: number } | { error: MoneyErrorCode; candidates?: number[] };

const MAX_INPUT_LENGTH = 64;
/** What is copied along with an amount: quotes, emoji, a credit's plus sign and end punctuation. */
const PASTED_PREFIX = /^[ "“+\p{So}\ufe0f]+/u;
const PASTED_SUFFIX = /[.,!]?[ "”\p{So}\ufe0f]*$/u;
const LEADING_MINUS_SIGN = /^(\D*?)[-\u2010-\u2015\u2212] ?/;
/** Captures the text before the first digit, the digits and what lies between, and the rest. */
const AMOUNT_PARTS = /^([^\d.,]*)([.,]?\d(?:.*\d)?[.,]?)(\D*)$/;

/**
 * Parses an amount as people type it: "500k", "1tr2", "1.200.000đ" or "$45.50". Text that has
 * more than one plausible reading is an `ambiguous` error and is never resolved silently.
 */
export function parseMoney(input: string, currency: string): ParseMoneyResult {
  const trimmedInput = input.trim();
  if (trimmedInput.length > MAX_INPUT_LENGTH) {
    const isNumeric = /^[\d., ]+$/.test(trimmedInput.slice(0, MAX_INPUT_LENGTH));
    return { error: isNumeric ? 'too_large' : 'invalid_format' };
  }
  const text = foldText(convertFullWidthCharacters(trimmedInput));
  if (text === '') return { error: 'empty' };

  const signedText = text.replace(PASTED_PREFIX, '').replace(PASTED_SUFFIX, '');
  const unsignedText = signedText.replace(LEADING_MINUS_SIGN, '$1');
  const expandedText = currency === 'VND' ? expandSpokenAmount(unsignedText) : unsignedText;
  const result = parseUnsignedAmount(expandedText, currency);
  const isMalformed = 'error' in result && result.error === 'invalid_format';
  return unsignedText === signedText || isMalformed ? result : { error: 'negative' };
}

function parseUnsignedAmount(text: string, currency: string): ParseMoneyResult {
  const [, prefix = '', digits = '', suffix = ''] = AMOUNT_PARTS.exec(text) ?? [];
  const { unit, marker } = splitSuffix(suffix.trim());
  const amountText = digits + unit;
  const markers = [prefix.trim(), marker].filter((candidate) => candidate !== '');

  const unexpectedMarker = markers.find((candidate) => !isCurrencyMarker(candidate, currency));
  if (unexpectedMarker !== undefined) {
    const isCurrency = CURRENCY_CODES.some((code) => isCurrencyMarker(unexpectedMarker, code));
    return { error: isCurrency ? 'currency_mismatch' : 'invalid_format' };
  }
  if (currency !== 'VND' && hasVietnameseUnit(amountText)) return { error: 'currency_mismatch' };

  if (/[a-z]/.test(amountText)) return resolveReadings(listUnitReadings(amountText, currency));
  if (currency === 'VND' && markers.length === 0) {
    return resolveReadings(listBareDongReadings(amountText));
  }
  if (getMinorDigits(currency) === 0) return resolveReadings([parseWholeAmount(amountText)]);
  return parseDecimalAmount(amountText, currency);
}

/** Splits the text after the last digit, such as "nghin dong" or "kd", into unit and currency. */
function splitSuffix(suffix: string): { unit: string; marker: string } {
  for (let length = suffix.length; length > 0; length -= 1) {
    const unit = suffix.slice(0, length);
    if (isUnit(unit)) return { unit, marker: suffix.slice(length).trim() };
  }
  return { unit: '', marker: suffix };
}

/** Parses an amount in a currency that has no minor unit. */
function parseWholeAmount(text: string): number | null {
  const grouped = parseGroupedNumber(text);
  if (grouped) return scaleToInteger(grouped, 0);

  const ungrouped = parseUngroupedNumber(text);
  if (!ungrouped) return null;
  // A bank statement writes "500000.00", whereas "500.00" more likely lacks a zero.
  const maxFractionLength = ungrouped.whole.length > 3 ? 2 : 0;
  return ungrouped.fraction.length <= maxFractionLength ? scaleToInteger(ungrouped, 0) : null;
}

/** Shops omit the unit: "500" may mean 500k, and "1,5" may mean 1.5 million or 1.5k. */
function listBareDongReadings(text: string): (number | null)[] {
  const amount = parseWholeAmount(text);
  if (amount !== null) {
    return amount < MIN_UNAMBIGUOUS_VND_AMOUNT ? [amount * 1000, amount] : [amount];
  }
  if (!/^\d{1,2}[.,](0?[1-9]|[1-9]\d)$/.test(text)) return [];
  const digits = parseUngroupedNumber(text);
  return [scaleToInteger(digits, 6), scaleToInteger(digits, 3)];
}

/** Parses an amount in a currency that has a minor unit. */
function parseDecimalAmount(text: string, currency: string): ParseMoneyResult {
  const minorDigits = getMinorDigits(currency);
  const grouped = scaleToInteger(parseGroupedNumber(text), minorDigits);
  const ungroupedDigits = parseUngroupedNumber(text);
  const ungrouped = scaleToInteger(ungroupedDigits, minorDigits);
  if (ungroupedDigits === null || ungroupedDigits.fraction.length <= minorDigits) {
    return resolveReadings([grouped ?? ungrouped]);
  }
  if (grouped === null) return { error: 'invalid_format' };
  if (ungrouped !== null) return resolveReadings([grouped, ungrouped]);

  // "$1,234" is clear, but "$19.999" may be a typing error for 19.99 and needs confirmation.
  const usualDecimalSeparator = currency === 'EUR' ? ',' : '.';
  return text.includes(usualDecimalSeparator)
    ? { error: 'ambiguous', candidates: [grouped] }
    : { minorUnits: grouped };
}

function resolveReadings(readings: readonly (number | null)[]): ParseMoneyResult {
  const amounts = [...new Set(readings)].filter((reading) => reading !== null);
  if (amounts.length === 0) return { error: 'invalid_format' };

  const candidates = amounts.filter((amount) => amount <= MAX_AMOUNT);
  const [minorUnits] = candidates;
  if (minorUnits === undefined) return { error: 'too_large' };
  return amounts.length === 1 ? { minorUnits } : { error: 'ambiguous', candidates };
}
