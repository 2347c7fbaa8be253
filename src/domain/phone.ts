import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';

import { normalizeText } from './text';

export type PhoneErrorCode =
  'empty' | 'invalid_format' | 'too_short' | 'too_long' | 'multiple_numbers';

type NormalizePhoneResult =
  { phone: string; warning?: 'invalid_number' } | { error: PhoneErrorCode };

const DEFAULT_REGION = 'VN';
const MAX_INPUT_LENGTH = 100;
const NATIONAL_DIGIT_RANGE = { min: 9, max: 11 };
/** Includes the calling code. The maximum is that of E.164. */
const INTERNATIONAL_DIGIT_RANGE = { min: 8, max: 15 };
/** Calling codes whose national numbers have no leading trunk zero. */
const CALLING_CODES_WITHOUT_TRUNK_ZERO = '1 30 34 39 45 47 48 52 65 351 420 852'.split(' ');

/** Vietnam's 11-digit mobile prefixes, and the ones that replaced them in 2018. */
const LEGACY_MOBILE_PREFIXES: Record<string, string> = {
  '0120': '070',
  '0121': '079',
  '0122': '077',
  '0123': '083',
  '0124': '084',
  '0125': '085',
  '0126': '076',
  '0127': '081',
  '0128': '078',
  '0129': '082',
  '0162': '032',
  '0163': '033',
  '0164': '034',
  '0165': '035',
  '0166': '036',
  '0167': '037',
  '0168': '038',
  '0169': '039',
  '0186': '056',
  '0188': '058',
  '0199': '059',
};

/** A label or a remark that can hold a digit of its own: "SĐT 2:" and "(Lan Q7)". */
const LABEL_OR_REMARK = /^\p{L}[^\d:]*\d{0,2} ?:|\(\p{L}[^\d()]*\d{0,2}\p{L}?\)/gu;
/**
 * Captures one number, ignoring the text around it. A letter or an asterisk that touches the number
 * may stand for a digit, so it is refused unless it ends a usual label.
 */
const LABELLED_NUMBER =
  /^(?:[^\d+]*(?:[^\d+*\p{L}]|[dđ]t|zalo))?(\+?[\s(]*\d(?:[\d\s().,/_·•\u2010-\u2015\u2212-]*\d)?)(?:[^\d*\p{L}]\D*)?$/iu;
/** The marks that turn a digit into a keycap emoji. */
const KEYCAP_MARKS = /\ufe0f|\u20e3/g;
/** Matches two runs of nine or more digits with a separator between them. */
const TWO_NUMBERS = /(?:\d\D*){8}\d\D+(?:\d\D*){9}/;

/** Returns the region whose numbers count as domestic. */
export function getPhoneRegion(currency: string, deviceRegion: string | null): string {
  return currency === 'VND' ? DEFAULT_REGION : toCountryCode(deviceRegion ?? DEFAULT_REGION);
}

/**
 * Returns a number of `region` as national digits, and any other as E.164. A number that has an
 * acceptable length but is in no numbering plan comes with a warning.
 */
export function normalizePhone(input: string, region: string): NormalizePhoneResult {
  const trimmedInput = input.trim();
  if (trimmedInput.length > MAX_INPUT_LENGTH) return { error: 'too_long' };
  // NFKC maps full-width and bold digits to ASCII.
  const plainInput = trimmedInput.normalize('NFKC').replace(KEYCAP_MARKS, '');
  const text = replaceLetterO(normalizeText(plainInput));
  if (text === '') return { error: 'empty' };
  if (TWO_NUMBERS.test(text)) return { error: 'multiple_numbers' };

  const numberText = LABELLED_NUMBER.exec(text.replace(LABEL_OR_REMARK, ' '))?.[1];
  if (numberText === undefined) return { error: 'invalid_format' };

  const country = toCountryCode(region);
  // No calling code starts with a zero, so a plus sign before one is dropped.
  const dialledNumber = numberText.replace(/[^\d+]/g, '').replace(/^\+0/, '0');
  const number = removeCallingCode(dialledNumber, country);
  if (number.startsWith('+')) return normalizeForeignNumber(number);
  if (number.startsWith('00')) {
    const result = normalizeForeignNumber(`+${number.slice(2)}`);
    if ('phone' in result && !result.warning) return result;
  }
  return normalizeDomesticNumber(number, country);
}

/**
 * Rewrites a whole or partial `number` that starts with the calling code of `region` ("+8490",
 * "008490") as national digits ("090"). Returns any other `number` unchanged.
 */
export function removeCallingCode(number: string, region: string): string {
  const callingCode = getCountryCallingCode(toCountryCode(region));
  const prefix = [`+${callingCode}`, `00${callingCode}`].find((code) => number.startsWith(code));
  if (prefix === undefined) return number;

  const digits = number.slice(prefix.length);
  if (CALLING_CODES_WITHOUT_TRUNK_ZERO.includes(callingCode)) return digits;
  return digits.startsWith('0') ? digits : `0${digits}`;
}

/** Groups the digits of a stored number for display: "090 123 4567", "028 3847 2916". */
export function formatPhone(phone: string): string {
  if (phone.startsWith('+')) {
    return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  }
  if (/^02[48]\d{8}$/.test(phone)) return phone.replace(/^(\d{3})(\d{4})/, '$1 $2 ');
  return phone.replace(/^(\d{2,4})(\d{3})(\d{4})$/, '$1 $2 $3');
}

function toCountryCode(region: string): CountryCode {
  const code = region.toUpperCase();
  return isSupportedCountry(code) ? code : DEFAULT_REGION;
}

/** Text recognition, and people who evade chat filters, write the letter O for zero. */
function replaceLetterO(text: string): string {
  return text.replace(/[\p{L}\d]+/gu, (word) =>
    /^[\do]+$/i.test(word) && /\d/.test(word) ? word.replace(/o/gi, '0') : word,
  );
}

function normalizeForeignNumber(number: string): NormalizePhoneResult {
  const parsedNumber = parsePhoneNumberFromString(number);
  if (parsedNumber?.isValid()) return { phone: parsedNumber.number };
  const error = findLengthError(number.slice(1), INTERNATIONAL_DIGIT_RANGE);
  return error ? { error } : { phone: number, warning: 'invalid_number' };
}

function normalizeDomesticNumber(typedDigits: string, country: CountryCode): NormalizePhoneResult {
  const digits = country === 'VN' ? modernizeVietnameseNumber(typedDigits) : typedDigits;
  const parsedNumber = parsePhoneNumberFromString(digits, country);
  const isDomestic = parsedNumber?.countryCallingCode === getCountryCallingCode(country);
  const validPhone =
    isDomestic && parsedNumber.isValid() ? parsedNumber.formatNational().replace(/\D/g, '') : null;
  // Some other numbering plans, such as Singapore's, have fewer than nine digits.
  if (validPhone !== null && country !== 'VN') return { phone: validPhone };

  const error = findLengthError(validPhone ?? digits, NATIONAL_DIGIT_RANGE);
  if (error) return { error };
  return validPhone === null ? { phone: digits, warning: 'invalid_number' } : { phone: validPhone };
}

/** Removes a calling code typed without its plus sign, and replaces a pre-2018 mobile prefix. */
function modernizeVietnameseNumber(typedDigits: string): string {
  // In a number of nine digits, 84 is a mobile prefix that lost its zero.
  const digits = typedDigits.replace(/^0?840?(?=[1-9]\d{8,9}$)/, '0');
  const [, legacyPrefix, subscriberNumber] = /^0?(1\d\d)(\d{7})$/.exec(digits) ?? [];
  const prefix = LEGACY_MOBILE_PREFIXES[`0${legacyPrefix}`];
  return prefix === undefined ? digits : prefix + subscriberNumber;
}

function findLengthError(
  digits: string,
  range: { min: number; max: number },
): PhoneErrorCode | null {
  if (digits.length < range.min) return 'too_short';
  return digits.length > range.max ? 'too_long' : null;
}
