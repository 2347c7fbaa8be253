import { formatFlowerName, matchFlowerName } from '../flowers';
import type { Language } from '../language';
import { MAX_STEMS } from '../limits';
import { foldText } from '../text';
import type { DraftFlower } from './draft';

const MAX_NAME_WORD_COUNT = 5;
/** Florists write "mix" for "with": "hồng đỏ mix baby". */
const PHRASE_SEPARATOR = /[,;+&/().]|\bmix\b/i;
/** Words between a count and a flower: "20 bông hồng". */
const UNIT_WORDS = ['bong', 'canh', 'nhanh', 'doa', 'cay', 'hoa', 'stems', 'of', 'x'];
/** After these, "hồng" is the colour pink and not a rose. */
const COLOR_WORDS = ['mau', 'tone', 'tong'];

/** Finds the catalogue flowers in a product description, such as 20 red roses in "Bó 20 hồng đỏ". */
export function findDescribedFlowers(description: string, language: Language): DraftFlower[] {
  return description
    .split(PHRASE_SEPARATOR)
    .flatMap((phrase) => findPhraseFlowers(phrase, language));
}

function findPhraseFlowers(phrase: string, language: Language): DraftFlower[] {
  const words = phrase.split(/\s+/).filter(Boolean);
  const foldedWords = words.map(foldText);
  const flowers: DraftFlower[] = [];

  let index = 0;
  while (index < words.length) {
    const isColor = COLOR_WORDS.includes(foldedWords[index - 1] ?? '');
    const nameWords = isColor ? [] : findLeadingName(words.slice(index));
    if (nameWords.length > 0) {
      flowers.push({
        name: formatFlowerName(nameWords.join(' '), language),
        stems: String(findTrailingCount(foldedWords.slice(0, index))),
      });
    }
    index += Math.max(1, nameWords.length);
  }
  return flowers;
}

/** Returns the longest start of `words` that is a catalogue name, or no words. */
function findLeadingName(words: string[]): string[] {
  for (let length = Math.min(words.length, MAX_NAME_WORD_COUNT); length > 0; length -= 1) {
    const nameWords = words.slice(0, length);
    if (matchFlowerName(nameWords.join(' ')).flowerId !== null) return nameWords;
  }
  return [];
}

/** Returns the stem count at the end of `foldedWords`, or 1 if there is none. */
function findTrailingCount(foldedWords: string[]): number {
  const count = Number(foldedWords.filter((word) => !UNIT_WORDS.includes(word)).at(-1));
  return Number.isInteger(count) && count >= 1 && count <= MAX_STEMS ? count : 1;
}
