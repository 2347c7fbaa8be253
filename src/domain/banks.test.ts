import { findBank, searchBanks } from './banks';

test('findBank returns the bank with a BIN', () => {
  expect(findBank('970436').shortName).toBe('Vietcombank');
});

test('findBank returns null for an unknown BIN', () => {
  expect(findBank('000000')).toBeNull();
});

test.each([
  ['', 'Vietcombank'],
  ['vcb', 'Vietcombank'],
  ['Viet com', 'Vietcombank'],
  ['mb', 'MB Bank'],
  ['quân đội', 'MB Bank'],
  ['dong a', 'Vikki Bank'],
  ['970416', 'ACB'],
])('searchBanks("%s") lists %s first', (query, expected) => {
  expect(searchBanks(query)[0].shortName).toBe(expected);
});

test('searchBanks finds nothing for punctuation', () => {
  expect(searchBanks('%%')).toEqual([]);
});
