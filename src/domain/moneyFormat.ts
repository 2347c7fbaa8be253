import { getCurrencySymbol, getMinorDigits } from './currency';
import type { Language } from './language';

/** A bare VND amount below this may have been typed without its thousands. */
export const MIN_UNAMBIGUOUS_VND_AMOUNT = 10_000;

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';
const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  vi: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};
/** One suffix for each power of 1,000. */
const COMPACT_SUFFIXES: Record<Language, readonly string[]> = {
  vi: ['', 'k', 'tr', `${NO_BREAK_SPACE}tỷ`],
  en: ['', 'k', 'M', 'B'],
};

/** Formats `value`, rounded to an integer, with the group separator of `language`. */
export function formatCount(value: number, language: Language): string {
  const integer = Math.round(value);
  return formatSign(integer) + formatMagnitude(integer, 0, language);
}

/** Formats an amount in full: "300,000 ₫" and "$45.50", or "300.000 ₫" and "45,50 $". */
export function formatMoney(minorUnits: number, currency: string, language: Language): string {
  const integer = Math.round(minorUnits);
  const magnitude = formatMagnitude(integer, getMinorDigits(currency), language);
  return formatSign(integer) + attachSymbol(magnitude, currency, language);
}

/** Formats a rounded amount for a chip or chart: "500k", "1,2tr", "$1.2k". VND has no symbol. */
export function formatCompactMoney(
  minorUnits: number,
  currency: string,
  language: Language,
): string {
  const suffixes = COMPACT_SUFFIXES[language];
  let value = Math.abs(minorUnits) / 10 ** getMinorDigits(currency);
  let suffixIndex = 0;
  while (Math.round(value * 10) >= 10_000 && suffixIndex < suffixes.length - 1) {
    value /= 1000;
    suffixIndex += 1;
  }
  const fractionLength = suffixIndex === 0 ? getMinorDigits(currency) : 1;
  const scaledValue = Math.round(value * 10 ** fractionLength);
  const digits = formatMagnitude(scaledValue, fractionLength, language).replace(/[.,]00?$/, '');
  const magnitude = digits + suffixes[suffixIndex];
  const text = currency === 'VND' ? magnitude : attachSymbol(magnitude, currency, language);
  return formatSign(minorUnits) + text;
}

/** Formats an amount for an input field, as text that `parseMoney` reads as `minorUnits`. */
export function formatMoneyInput(minorUnits: number, currency: string, language: Language): string {
  const needsSymbol =
    currency === 'VND' && minorUnits > 0 && minorUnits < MIN_UNAMBIGUOUS_VND_AMOUNT;
  if (needsSymbol) return formatMoney(minorUnits, currency, language);
  return formatSign(minorUnits) + formatMagnitude(minorUnits, getMinorDigits(currency), language);
}

function formatSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

/** Formats the absolute value of `integer`, with its last `fractionLength` digits as decimals. */
function formatMagnitude(integer: number, fractionLength: number, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const digits = String(Math.abs(integer)).padStart(fractionLength + 1, '0');
  const wholeLength = digits.length - fractionLength;
  const whole = digits.slice(0, wholeLength).replace(/\B(?=(\d{3})+$)/g, group);
  return fractionLength === 0 ? whole : whole + decimal + digits.slice(wholeLength);
}

function attachSymbol(magnitude: string, currency: string, language: Language): string {
  const symbol = getCurrencySymbol(currency);
  const isPrefix = language === 'en' && currency !== 'VND' && symbol !== currency;
  return isPrefix ? symbol + magnitude : magnitude + NO_BREAK_SPACE + symbol;
}
