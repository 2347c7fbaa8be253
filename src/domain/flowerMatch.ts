import {
  findEntry,
  getCatalogIndexes,
  joinFoldedWords,
  splitWords,
  type Flower,
  type FlowerColor,
  type Word,
} from './flowerCatalog';

export interface FlowerMatch {
  flower: Flower;
  color: FlowerColor | null;
}

export const MAX_FLOWER_NAME_LENGTH = 200;
const MAX_CACHE_SIZE = 500;
/** Folded hoa, bông, cành, cây and lá, which precede a plant's name. */
const CLASSIFIERS = ['hoa', 'bong', 'canh', 'cay', 'la'];
/** Names that would match, but more likely mean a person, an order and a succulent (sen đá). */
const EXCLUDED_NAME = /^(h[uư][oơ]ng|don|(hoa |c[aâ]y )?sen da)$/;

/** Every list row and shopping-list line looks up one of a few dozen distinct names. */
const matchCache = new Map<string, FlowerMatch | null>();

/** Returns the catalogue flower and colour that account for every word of `name`, or null. */
export function findFlowerMatch(name: string): FlowerMatch | null {
  if (name.length > MAX_FLOWER_NAME_LENGTH) return null;
  const cachedMatch = matchCache.get(name);
  if (cachedMatch !== undefined) return cachedMatch;

  const words = splitWords(name);
  const isExcluded = EXCLUDED_NAME.test(words.map((word) => word.text).join(' '));
  const match = isExcluded ? null : matchWords(words);
  if (matchCache.size >= MAX_CACHE_SIZE) matchCache.clear();
  matchCache.set(name, match);
  return match;
}

/** Tries the longest flower name first, so "hồng môn đỏ" is a red anthurium and not a rose. */
function matchWords(words: readonly Word[]): FlowerMatch | null {
  for (let length = words.length; length > 0; length -= 1) {
    const flower = findFlower(words.slice(0, length));
    if (!flower) continue;
    if (length === words.length) return { flower, color: null };

    // In "hồng sen" and "hồng nhạt", hồng is both the rose and the first word of the colour.
    const color =
      findColor(words.slice(length)) ??
      (flower.id === 'rose' ? findColor(words.slice(length - 1)) : null);
    if (color) return { flower, color };
  }
  return matchColorFirst(words) ?? matchColorInside(words);
}

/** Only an English colour precedes its flower. */
function matchColorFirst(words: readonly Word[]): FlowerMatch | null {
  for (let length = 1; length < words.length; length += 1) {
    const color = findEntry(getCatalogIndexes().englishColors, words.slice(0, length));
    const flower = color && findFlower(words.slice(length));
    if (flower) return { flower, color };
  }
  return null;
}

/** A colour can precede the variety: "hồng đỏ Ecuador" is a red "hồng Ecuador". */
function matchColorInside(words: readonly Word[]): FlowerMatch | null {
  for (let start = 1; start < words.length; start += 1) {
    if (!findFlower(words.slice(0, start))) continue;
    for (let end = start + 1; end < words.length; end += 1) {
      const color = findColor(words.slice(start, end));
      const flower = color && findFlower([...words.slice(0, start), ...words.slice(end)]);
      if (flower) return { flower, color };
    }
  }
  return null;
}

function findFlower(words: readonly Word[]): Flower | null {
  const exactFlower = findEntry(getCatalogIndexes().flowers, words);
  const firstWord = joinFoldedWords(words.slice(0, 1));
  if (exactFlower || !CLASSIFIERS.includes(firstWord)) return exactFlower;

  const flower = findFlower(words.slice(1));
  // A flower's leaves, such as "lá sen", are bought separately from the flower.
  return firstWord === 'la' && flower?.category === 'flower' ? null : flower;
}

function findColor(words: readonly Word[]): FlowerColor | null {
  const { englishColors, vietnameseColors } = getCatalogIndexes();
  const colorWords = words[0]?.folded === 'mau' ? words.slice(1) : words;
  return findEntry(vietnameseColors, colorWords) ?? findEntry(englishColors, colorWords);
}
