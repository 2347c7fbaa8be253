import catalog from './data/flowers.json';
import { foldText, normalizeText } from './text';

export const FLOWER_COLOR_IDS = [
  'red',
  'burgundy',
  'pink',
  'light_pink',
  'hot_pink',
  'white',
  'cream',
  'peach',
  'yellow',
  'orange',
  'purple',
  'lilac',
  'blue',
  'green',
  'brown',
  'black',
  'mixed',
] as const;

export type FlowerColorId = (typeof FLOWER_COLOR_IDS)[number];
export type Flower = (typeof catalog.flowers)[number];
export type FlowerColor = (typeof catalog.colors)[number];

export const FLOWERS: readonly Flower[] = catalog.flowers;
export const FLOWER_COLORS: readonly FlowerColor[] = catalog.colors;

/** A word's letters, apart from its diacritics, whose order and position vary between keyboards. */
export interface Word {
  /** As typed, in lower case. */
  text: string;
  folded: string;
  diacritics: string[];
}

/** Maps a folded name to the entries that have it. */
type NameIndex<Entry> = Map<string, { words: Word[]; entry: Entry }[]>;

interface CatalogIndexes {
  flowers: NameIndex<Flower>;
  englishColors: NameIndex<FlowerColor>;
  vietnameseColors: NameIndex<FlowerColor>;
}

/** Spaces, punctuation and emoji. "/", "+" and "&" join two flowers, so they prevent a match. */
const WORD_SEPARATOR = /[^\p{L}\p{N}\u0300-\u036f/+&]+/u;

let indexes: CatalogIndexes | undefined;

/** Builds the indexes on first use, which keeps the work out of app launch. */
export function getCatalogIndexes(): CatalogIndexes {
  indexes ??= {
    flowers: buildIndex(FLOWERS, ({ en, vi, aliases }) => [en, `${en}s`, vi, ...aliases]),
    englishColors: buildIndex(FLOWER_COLORS, (color) => [color.en, ...color.enAliases]),
    vietnameseColors: buildIndex(FLOWER_COLORS, (color) => [color.vi, ...color.viAliases]),
  };
  return indexes;
}

export function splitWords(name: string): Word[] {
  return normalizeText(name)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/ð/g, 'đ')
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '')
    .map((word) => ({
      text: word,
      folded: foldText(word),
      diacritics: word.normalize('NFD').match(/[\u0300-\u036f]|đ/g) ?? [],
    }));
}

export function joinFoldedWords(words: readonly Word[]): string {
  return words.map((word) => word.folded).join(' ');
}

/** Typed `words` may omit diacritics but not contradict them: "hong" finds "hồng", "hỏng" not. */
export function findEntry<Entry>(index: NameIndex<Entry>, words: readonly Word[]): Entry | null {
  const match = index
    .get(joinFoldedWords(words))
    ?.find((name) =>
      words.every((word, wordIndex) =>
        word.diacritics.every((mark) => name.words[wordIndex]?.diacritics.includes(mark)),
      ),
    );
  return match?.entry ?? null;
}

function buildIndex<Entry>(
  entries: readonly Entry[],
  listNames: (entry: Entry) => string[],
): NameIndex<Entry> {
  const index: NameIndex<Entry> = new Map();
  for (const entry of entries) {
    for (const words of listNames(entry).map(splitWords)) {
      const key = joinFoldedWords(words);
      index.set(key, [...(index.get(key) ?? []), { words, entry }]);
    }
  }
  return index;
}
