/** A decimal number kept as digit strings, so scaling it involves no floating-point rounding. */
interface DecimalDigits {
  whole: string;
  fraction: string;
}

const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
const UNGROUPED_NUMBER = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;

/** Reads "1.200.000", "1 200" or "1,200.50": one group separator, and the other for decimals. */
export function parseGroupedNumber(text: string): DecimalDigits | null {
  const match = GROUPED_NUMBER.exec(text);
  return match && { whole: (match[1] ?? '').replace(/\D/g, ''), fraction: match[3] ?? '' };
}

/** Reads "1200", "1.5" or "1,200", taking either separator as the decimal separator. */
export function parseUngroupedNumber(text: string): DecimalDigits | null {
  const match = UNGROUPED_NUMBER.exec(text);
  return match && { whole: match[1] ?? '', fraction: match[2] ?? '' };
}

/** Multiplies by 10 ** `exponent`. Returns null if `digits` is null or the product has a fraction. */
export function scaleToInteger(digits: DecimalDigits | null, exponent: number): number | null {
  if (digits === null || /[1-9]/.test(digits.fraction.slice(exponent))) return null;
  return Number(digits.whole + digits.fraction.slice(0, exponent).padEnd(exponent, '0'));
}
