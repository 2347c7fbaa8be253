export const CURRENCY_CODES = [
  'VND',
  'USD',
  'EUR',
  'GBP',
  'AUD',
  'CAD',
  'SGD',
  'JPY',
  'KRW',
  'THB',
] as const;

type CurrencyCode = (typeof CURRENCY_CODES)[number];

interface Currency {
  symbol: string;
  /** The ISO 4217 exponent. */
  minorDigits: number;
  /** Folded text that names the currency beside an amount, in addition to its code and symbol. */
  aliases: readonly string[];
}

const DOLLAR_ALIASES = ['$', 'dollar', 'dollars', 'do', 'do la'];

const CURRENCIES: Record<CurrencyCode, Currency> = {
  VND: { symbol: '₫', minorDigits: 0, aliases: ['d', 'dong'] },
  USD: { symbol: '$', minorDigits: 2, aliases: ['us$', ...DOLLAR_ALIASES] },
  EUR: { symbol: '€', minorDigits: 2, aliases: ['euro', 'euros'] },
  GBP: { symbol: '£', minorDigits: 2, aliases: ['pound', 'pounds'] },
  AUD: { symbol: 'A$', minorDigits: 2, aliases: ['au$', ...DOLLAR_ALIASES] },
  CAD: { symbol: 'CA$', minorDigits: 2, aliases: ['c$', ...DOLLAR_ALIASES] },
  SGD: { symbol: 'S$', minorDigits: 2, aliases: DOLLAR_ALIASES },
  JPY: { symbol: '¥', minorDigits: 0, aliases: ['yen', '円'] },
  KRW: { symbol: '₩', minorDigits: 0, aliases: ['won', '원'] },
  THB: { symbol: '฿', minorDigits: 2, aliases: ['baht'] },
};

/** A code outside `CURRENCY_CODES`, as a later release may sync, gets two digits and no symbol. */
function getCurrency(currency: string): Currency {
  const code = CURRENCY_CODES.find((candidate) => candidate === currency);
  return code ? CURRENCIES[code] : { symbol: currency, minorDigits: 2, aliases: [] };
}

export function getMinorDigits(currency: string): number {
  return getCurrency(currency).minorDigits;
}

export function getCurrencySymbol(currency: string): string {
  return getCurrency(currency).symbol;
}

/** Returns whether the folded text `marker`, such as "vnd" or "$", can name `currency`. */
export function isCurrencyMarker(marker: string, currency: string): boolean {
  const { symbol, aliases } = getCurrency(currency);
  return [currency.toLowerCase(), symbol.toLowerCase(), ...aliases].includes(marker);
}
