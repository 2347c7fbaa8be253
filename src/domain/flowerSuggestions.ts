import { FLOWER_COLORS, FLOWERS, splitWords, type Flower, type FlowerColor } from './flowerCatalog';
import { findFlowerMatch, MAX_FLOWER_NAME_LENGTH, type FlowerMatch } from './flowerMatch';

/** A catalogue entry with its folded names. */
interface Candidate<Entry> {
  entry: Entry;
  names: string[];
}

/** Suggested before the other entries, in this order. */
const COMMON_FLOWER_IDS = [
  'rose',
  'sunflower',
  'lily',
  'babys_breath',
  'carnation',
  'hydrangea',
  'chrysanthemum',
  'tulip',
];
const COMMON_COLOR_IDS = ['red', 'pink', 'white', 'yellow'];

let candidates: { flowers: Candidate<Flower>[]; colors: Candidate<FlowerColor>[] } | undefined;

/** Returns the completions of `query`, best first. The list may hold duplicates. */
export function listFlowerSuggestions(query: string): FlowerMatch[] {
  if (query.length > MAX_FLOWER_NAME_LENGTH) return [];
  candidates ??= {
    flowers: buildCandidates(FLOWERS, COMMON_FLOWER_IDS, (flower) => flower.aliases),
    colors: buildCandidates(FLOWER_COLORS, COMMON_COLOR_IDS, () => []),
  };
  const { flowers, colors } = candidates;
  const words = foldWords(query);
  const suggestions: FlowerMatch[] = [];
  const addCombinations = (flowerList: Flower[], colorList: (FlowerColor | null)[]): void => {
    for (const flower of flowerList) {
      suggestions.push(...colorList.map((color) => ({ flower, color })));
    }
  };

  const exactMatch = findFlowerMatch(query);
  if (exactMatch) suggestions.push(exactMatch);
  if (exactMatch?.color === null && exactMatch.flower.category !== 'foliage') {
    addCombinations(
      [exactMatch.flower],
      listCompletions(colors, []).slice(0, COMMON_COLOR_IDS.length),
    );
  }
  addCombinations(listCompletions(flowers, words), [null]);

  // One part is typed in full, and the rest of the query starts the other: "hong d", "red r".
  for (let length = words.length; length > 0; length -= 1) {
    const typedName = words.slice(0, length).join(' ');
    const remainingWords = words.slice(length).filter((word) => word !== 'mau');
    const typedFlower = findFlowerMatch(typedName);
    if (typedFlower?.color === null && length < words.length) {
      addCombinations([typedFlower.flower], listCompletions(colors, remainingWords));
    }
    const typedColor = FLOWER_COLORS.find((color) => color.en === typedName);
    if (typedColor) addCombinations(listCompletions(flowers, remainingWords), [typedColor]);
  }
  return suggestions;
}

/** Returns the entries with a name that starts with `words`, then those with a later such word. */
function listCompletions<Entry>(
  list: readonly Candidate<Entry>[],
  words: readonly string[],
): Entry[] {
  const prefix = words.join(' ');
  const leadingMatches = list.filter(({ names }) => names.some((name) => name.startsWith(prefix)));
  const innerMatches = list.filter(({ names }) =>
    names.some((name) => name.includes(` ${prefix}`)),
  );
  return [...new Set([...leadingMatches, ...innerMatches])].map(({ entry }) => entry);
}

function buildCandidates<Entry extends Flower | FlowerColor>(
  entries: readonly Entry[],
  commonIds: readonly string[],
  listAliases: (entry: Entry) => string[],
): Candidate<Entry>[] {
  const commonEntries = commonIds.flatMap((id) => entries.filter((entry) => entry.id === id));
  return [...new Set([...commonEntries, ...entries])].map((entry) => ({
    entry,
    names: [entry.en, entry.vi, ...listAliases(entry)].map((name) => foldWords(name).join(' ')),
  }));
}

function foldWords(name: string): string[] {
  return splitWords(name).map((word) => word.folded);
}
