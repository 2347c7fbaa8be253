import fc from 'fast-check';

import cases from '../../test/fixtures/flower-match-cases.json';
import { FLOWER_COLOR_IDS, FLOWER_COLORS, FLOWERS } from './flowerCatalog';
import {
  formatFlowerName,
  getFlowerColorId,
  getFlowerKey,
  matchFlowerName,
  suggestFlowerNames,
} from './flowers';
import { LANGUAGES } from './language';
import { foldText } from './text';

describe('matchFlowerName', () => {
  test.each(cases.matchCases)('reads $input as $expected', ({ input, expected }) => {
    expect(matchFlowerName(input)).toEqual(expected);
  });

  test.each([
    ['HONG DO', 'rose', 'red'],
    ['hồng hồng', 'rose', 'pink'],
    ['hồng sen', 'rose', 'hot_pink'],
    ['hoa hồng nhạt', 'rose', 'light_pink'],
    ['môn hồng', 'anthurium', 'pink'],
    ['hoa hồng môn', 'anthurium', null],
    ['cẩm chướng cam', 'carnation', 'orange'],
    ['lá dương xỉ', 'fern', null],
    ['White Baby’s Breath', 'babys_breath', 'white'],
    ['light pink calla lilies', 'calla_lily', 'light_pink'],
    ['Hồng đỏ Ecuador', 'ecuador_rose', 'red'],
    ['hoa hồng màu trắng Đà Lạt', 'rose', 'white'],
    ['cúc vàng ping pong', 'ping_pong_chrysanthemum', 'yellow'],
    ['• hồng – đỏ ❤️', 'rose', 'red'],
    ['"tulip: vàng"', 'tulip', 'yellow'],
    ['rose (red)', 'rose', 'red'],
  ])('reads %s as %s in %s', (input, flowerId, colorId) => {
    expect(matchFlowerName(input)).toEqual({ flowerId, colorId });
  });

  test.each([
    '',
    'đỏ',
    'hỏng',
    'huong',
    'đơn',
    'sen da',
    'lá sen',
    'lưu ly',
    'hồng xanh',
    'Hương 🌹',
    'cúc + hồng',
  ])('does not match "%s"', (input) => {
    expect(matchFlowerName(input)).toEqual({ flowerId: null, colorId: null });
  });

  test('matches every catalogue name, with and without diacritics', () => {
    for (const { id, en, vi, aliases } of FLOWERS) {
      const names = [en, vi, ...aliases].flatMap((name) => [name, foldText(name)]);
      for (const name of names.filter((name) => name !== 'huong' && name !== 'don')) {
        expect([name, matchFlowerName(name).flowerId]).toEqual([name, id]);
      }
    }
  });
});

describe('getFlowerKey', () => {
  test('is shared by the names of one flower and colour', () => {
    expect(getFlowerKey('hồng đỏ')).toBe(getFlowerKey('Red Roses'));
  });

  test('ignores the case, spacing and Unicode form of an unknown name', () => {
    expect(getFlowerKey(' Sen  Đá'.normalize('NFD'))).toBe(getFlowerKey('sen đá'));
  });

  test('keeps the diacritics of an unknown name', () => {
    expect(getFlowerKey('lá dứa')).not.toBe(getFlowerKey('lá dừa'));
  });
});

describe('formatFlowerName', () => {
  test.each([
    ['hồng đỏ', 'en', 'red rose'],
    ['Red Roses', 'vi', 'hồng đỏ'],
    ['light pink rose', 'vi', 'hồng phấn'],
    ['rose', 'vi', 'hoa hồng'],
    [' Sen đá ', 'en', 'Sen đá'],
  ])('writes %s in %s as %s', (name, language, expected) => {
    expect(formatFlowerName(name, language)).toBe(expected);
  });

  test.each(LANGUAGES)('preserves every flower and colour in %s', (language) => {
    for (const flower of FLOWERS) {
      for (const color of FLOWER_COLORS) {
        const name = formatFlowerName(`${color.en} ${flower.en}`, language);
        expect([name, getFlowerKey(name)]).toEqual([name, `flower/${flower.id}/${color.id}`]);
      }
    }
  });
});

describe('suggestFlowerNames', () => {
  test.each([
    ['', 'en', 'rose'],
    ['sunf', 'vi', 'hướng dương'],
    ['huong d', 'vi', 'hướng dương'],
    ['hong tr', 'vi', 'hồng trắng'],
    ['red r', 'en', 'red rose'],
  ])('completes "%s" in %s to %s', (query, language, expected) => {
    expect(suggestFlowerNames(query, language, 1)).toEqual([expected]);
  });

  test('offers colours for a complete flower name', () => {
    expect(suggestFlowerNames('tulip', 'en', 3)).toEqual(['tulip', 'red tulip', 'pink tulip']);
  });

  const queries = fc.stringMatching(/^[a-z ]{0,6}$/);

  test('returns at most the limit', () => {
    const property = fc.property(
      queries,
      (query) => suggestFlowerNames(query, 'vi', 5).length <= 5,
    );
    fc.assert(property, { seed: 1 });
  });

  test('returns only catalogue names', () => {
    const property = fc.property(queries, (query) =>
      suggestFlowerNames(query, 'vi', 5).every((name) => matchFlowerName(name).flowerId !== null),
    );
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['hồng trắng', 'white'],
  ['sunflower', 'yellow'],
  ['sen đá', 'mixed'],
])('getFlowerColorId maps %s to %s', (name, expected) => {
  expect(getFlowerColorId(name)).toBe(expected);
});

test('FLOWER_COLOR_IDS lists the catalogue colours', () => {
  expect(FLOWER_COLOR_IDS).toEqual(FLOWER_COLORS.map((color) => color.id));
});
