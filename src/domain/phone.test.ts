import fc from 'fast-check';

import cases from '../../test/fixtures/typed-input-cases.json';
import { formatPhone, getPhoneRegion, normalizePhone } from './phone';

describe('normalizePhone', () => {
  test.each(cases.phones)('reads $input as $expected', ({ input, expected }) => {
    expect(normalizePhone(input, 'VN')).toEqual(expected);
  });

  test.each(Object.entries(cases.legacyMobilePrefixes))(
    'replaces the prefix %s with %s',
    (legacyPrefix, prefix) => {
      expect(normalizePhone(`${legacyPrefix}4729305`, 'VN').phone).toBe(`${prefix}4729305`);
    },
  );

  test.each([
    ['SĐT: 0903 518 274 (Lan)', 'VN', { phone: '0903518274' }],
    ['📞0903518274👈', 'VN', { phone: '0903518274' }],
    ["'0903518274", 'VN', { phone: '0903518274' }],
    ['sđt0903518274!', 'VN', { phone: '0903518274' }],
    ['https://zalo.me/0903518274', 'VN', { phone: '0903518274' }],
    ['SĐT 2: 0903518274 (Lan Q7)', 'VN', { phone: '0903518274' }],
    ['0903•518•274', 'VN', { phone: '0903518274' }],
    ['0️⃣9️⃣0️⃣3️⃣518274', 'VN', { phone: '0903518274' }],
    ['𝟎𝟗𝟎𝟑𝟓𝟏𝟖𝟐𝟕𝟒', 'VN', { phone: '0903518274' }],
    ['+0903518274', 'VN', { phone: '0903518274' }],
    ['+084 903 518 274', 'VN', { phone: '0903518274' }],
    ['090351827x', 'VN', { error: 'invalid_format' }],
    ['090351827*', 'VN', { error: 'invalid_format' }],
    ['(+84) 903.518.274', 'VN', { phone: '0903518274' }],
    ['+84 (0) 28 3847 2916', 'VN', { phone: '02838472916' }],
    ['001 714 555 0142', 'VN', { phone: '+17145550142' }],
    ['090351827', 'VN', { phone: '090351827', warning: 'invalid_number' }],
    ['0903 518 274 0386 051 774', 'VN', { error: 'multiple_numbers' }],
    ['0903518274 hoặc 0386051774', 'VN', { error: 'multiple_numbers' }],
    ['090351827412', 'VN', { error: 'too_long' }],
    ['0903x18274', 'VN', { error: 'invalid_format' }],
    ['+1 714', 'VN', { error: 'too_short' }],
    ['+1 (714) 555-0142', 'US', { phone: '7145550142' }],
    ['+84 90 351 8274', 'US', { phone: '+84903518274' }],
    ['+44 7400 123456', 'GB', { phone: '07400123456' }],
    ['8123 4567', 'SG', { phone: '81234567' }],
  ])('reads %s in region %s as %j', (input, region, expected) => {
    expect(normalizePhone(input, region)).toEqual(expected);
  });

  test('rejects over-long input', () => {
    expect(normalizePhone('0'.repeat(1_000_000), 'VN')).toEqual({ error: 'too_long' });
  });

  test('reads a formatted number back unchanged', () => {
    const property = fc.property(fc.stringMatching(/^(0|84|\+84|\+)?\d{8,11}$/), (input) => {
      const { phone } = normalizePhone(input, 'VN');
      fc.pre(phone !== undefined);
      expect(normalizePhone(formatPhone(phone), 'VN').phone).toBe(phone);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  ['0901234567', '090 123 4567'],
  ['02838472916', '028 3847 2916'],
  ['02363749182', '0236 374 9182'],
  ['+17145550142', '+1 714 555 0142'],
])('formatPhone writes %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  ['VND', 'US', 'VN'],
  ['USD', 'US', 'US'],
  ['USD', null, 'VN'],
  ['EUR', '150', 'VN'],
])('getPhoneRegion maps a %s shop in %s to %s', (currency, deviceRegion, expected) => {
  expect(getPhoneRegion(currency, deviceRegion)).toBe(expected);
});
