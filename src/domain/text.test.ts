import fc from 'fast-check';

import cases from '../../test/fixtures/typed-input-cases.json';
import {
  countCharacters,
  foldText,
  getInitials,
  normalizeMultilineText,
  normalizeText,
  splitSearchTerms,
} from './text';

describe('normalizeText', () => {
  test.each(cases.names)('stores $input as $expected.stored', ({ input, expected }) => {
    expect(normalizeText(input)).toBe(expected.stored);
  });

  test('removes directional marks', () => {
    expect(normalizeText('\u202aLan\u202c \u200e Anh')).toBe('Lan Anh');
  });

  test('keeps emoji sequences', () => {
    expect(normalizeText('Mẹ 👩‍👧 ❤️')).toBe('Mẹ 👩‍👧 ❤️');
  });

  test('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (input) => {
      expect(normalizeText(normalizeText(input))).toBe(normalizeText(input));
    });
    fc.assert(property, { seed: 1 });
  });
});

test('normalizeMultilineText keeps inner line breaks', () => {
  expect(normalizeMultilineText('\n Chúc  mừng \r\n\r\n Con ')).toBe('Chúc mừng\n\nCon');
});

test.each(cases.names)('foldText folds $input to $expected.searchKey', ({ input, expected }) => {
  expect(foldText(input)).toBe(expected.searchKey);
});

test('splitSearchTerms returns distinct words without punctuation', () => {
  expect(splitSearchTerms('Chị Lan (Q7), lan')).toEqual(['chi', 'lan', 'q7']);
});

test('countCharacters counts a decomposed letter once', () => {
  expect(countCharacters('Đặng'.normalize('NFD'))).toBe(4);
});

test.each([
  ['Nguyễn Thu Hà', 'TH'],
  ['đức', 'Đ'],
  ['Chị Lan (Q7)', 'CL'],
  ['Bé Na 🌸', 'BN'],
  ['🌸', '🌸'],
  ['', ''],
])('getInitials abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
