import fc from 'fast-check';

import cases from '../../test/fixtures/typed-input-cases.json';
import { CURRENCY_CODES } from './currency';
import { LANGUAGES } from './language';
import {
  formatCompactMoney,
  formatCount,
  formatMoney,
  formatMoneyInput,
  MAX_AMOUNT,
  parseMoney,
} from './money';

const OPTIONS = { seed: 1, numRuns: 1000 };
const amounts = fc.oneof(
  fc.nat(20_000),
  fc.nat(2_000_000),
  fc.integer({ min: 0, max: MAX_AMOUNT }),
);
const currencies = fc.constantFrom(...CURRENCY_CODES);
const languages = fc.constantFrom(...LANGUAGES);

describe('parseMoney', () => {
  test.each(cases.money.filter((entry) => !entry.isOptional))(
    'reads $input in $currency as $expected',
    ({ input, currency, expected }) => {
      expect(parseMoney(input, currency)).toEqual(expected);
    },
  );

  test.each(cases.money.filter((entry) => entry.isOptional))(
    'never reads the slang $input as another amount',
    ({ input, currency, expected }) => {
      expect([expected.minorUnits, undefined]).toContain(parseMoney(input, currency).minorUnits);
    },
  );

  test.each([
    ['1 triệu rưỡi', 'VND', 1_500_000],
    ['1 triệu 2 trăm', 'VND', 1_200_000],
    ['2 trăm nghìn đồng', 'VND', 200_000],
    ['2 trăm 5', 'VND', 250_000],
    ['2 trăm 50', 'VND', 250_000],
    ['2 trăm 05 nghìn', 'VND', 205_000],
    ['2 trăm rưỡi', 'VND', 250_000],
    ['1 triệu 2 trăm 5', 'VND', 1_250_000],
    ['1 triệu 200.000đ', 'VND', 1_200_000],
    ['500.000đ.', 'VND', 500_000],
    ['1tr2,', 'VND', 1_200_000],
    ['+500,000 VND', 'VND', 500_000],
    ['“500k” 🌹', 'VND', 500_000],
    ['1tr50k', 'VND', 1_050_000],
    ['2tr25', 'VND', 2_250_000],
    ['1 tỷ 2', 'VND', 1_200_000_000],
    ['1.2M', 'VND', 1_200_000],
    ['500kđ', 'VND', 500_000],
    ['500đ', 'VND', 500],
    ['30.000', 'VND', 30_000],
    ['500000.00', 'VND', 500_000],
    ['５００ｋ', 'VND', 500_000],
    ['.5', 'USD', 50],
    ['$1,234', 'USD', 123_400],
    ['¥1,200', 'JPY', 1200],
  ])('reads %s in %s as %d', (input, currency, minorUnits) => {
    expect(parseMoney(input, currency)).toEqual({ minorUnits });
  });

  test.each([
    ['1tr1200k', 'VND', 'invalid_format'],
    ['1.5tr2', 'VND', 'invalid_format'],
    ['1.20.000', 'VND', 'invalid_format'],
    ['500k 700k', 'VND', 'invalid_format'],
    ['1,2345k', 'VND', 'invalid_format'],
    ['2 trăm 5 nghìn', 'VND', 'invalid_format'],
    ['2 trăm đô', 'USD', 'invalid_format'],
    ['-', 'VND', 'invalid_format'],
    ['−500.000 ₫', 'VND', 'negative'],
    ['100 tỷ', 'VND', 'too_large'],
    ['$20', 'VND', 'currency_mismatch'],
    ['19.999', 'USD', 'ambiguous'],
    ['$-5', 'USD', 'negative'],
  ])('rejects %s in %s as %s', (input, currency, error) => {
    expect(parseMoney(input, currency)).toMatchObject({ error });
  });

  test('rejects over-long input', () => {
    expect(parseMoney('9'.repeat(1_000_000), 'VND')).toEqual({ error: 'too_large' });
  });

  test('returns only integers from zero to MAX_AMOUNT', () => {
    const unit = fc.constantFrom(...'0159., -', 'k', 'tr', 'ty', 'đ', '$');
    const property = fc.property(fc.string({ unit }), currencies, (input, currency) => {
      const { minorUnits = 0, candidates = [] } = parseMoney(input, currency);
      return [minorUnits, ...candidates].every(
        (amount) => Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT,
      );
    });
    fc.assert(property, OPTIONS);
  });

  test.each([
    ['formatMoneyInput', formatMoneyInput],
    ['formatMoney', formatMoney],
  ])('reads back every result of %s', (_name, format) => {
    const property = fc.property(amounts, currencies, languages, (amount, currency, language) => {
      const text = format(amount, currency, language);
      expect(parseMoney(text, currency)).toEqual({ minorUnits: amount });
    });
    fc.assert(property, OPTIONS);
  });
});

test.each([
  [300_000, 'VND', 'en', '300,000\u00a0₫'],
  [300_000, 'VND', 'vi', '300.000\u00a0₫'],
  [-200_000, 'VND', 'en', '−200,000\u00a0₫'],
  [120_050, 'USD', 'en', '$1,200.50'],
  [5, 'EUR', 'vi', '0,05\u00a0€'],
])('formatMoney writes %d %s in %s as %s', (amount, currency, language, expected) => {
  expect(formatMoney(amount, currency, language)).toBe(expected);
});

test.each([
  [500_000, 'VND', 'vi', '500k'],
  [1_200_000, 'VND', 'vi', '1,2tr'],
  [1_200_000, 'VND', 'en', '1.2M'],
  [999_990, 'VND', 'en', '1M'],
  [0, 'VND', 'en', '0'],
  [120_000, 'USD', 'en', '$1.2k'],
  [4550, 'USD', 'en', '$45.50'],
  [4500, 'USD', 'en', '$45'],
])('formatCompactMoney writes %d %s in %s as %s', (amount, currency, language, expected) => {
  expect(formatCompactMoney(amount, currency, language)).toBe(expected);
});

test('formatCount groups thousands', () => {
  expect(formatCount(1_234_567, 'vi')).toBe('1.234.567');
});
