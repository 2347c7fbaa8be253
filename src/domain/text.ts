/** Control and directional characters. U+200D stays, since it joins emoji sequences. */
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
export const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const LETTER = /\p{L}/u;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e\uffe0-\uffe6]/g;

/** Returns `input` as one trimmed NFC line with single spaces and no invisible characters. */
export function normalizeText(input: string): string {
  return input.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Applies `normalizeText` to each line, and drops blank lines at both ends. */
export function normalizeMultilineText(input: string): string {
  return input.split(LINE_BREAK).map(normalizeText).join('\n').trim();
}

/** Returns the search key of `input`: normalized, in lower case and without diacritics. */
export function foldText(input: string): string {
  return removeDiacritics(normalizeText(input).toLowerCase()).replace(/[\u2018\u2019]/g, "'");
}

export function removeDiacritics(text: string): string {
  return (
    text
      .normalize('NFD')
      .replace(COMBINING_MARKS, '')
      // NFD does not decompose đ (U+0111), its look-alike ð (U+00F0) or their capitals.
      .replace(/[\u0111\u00f0]/g, 'd')
      .replace(/[\u0110\u00d0]/g, 'D')
      .normalize('NFC')
  );
}

/** Maps the full-width digits, letters and signs of East Asian keyboards to their usual forms. */
export function convertFullWidthCharacters(input: string): string {
  return input.replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'));
}

/** Returns the distinct folded words of `input`. Punctuation and symbols separate words. */
export function splitSearchTerms(input: string): string[] {
  return [...new Set(foldText(input).match(WORD))];
}

/** Counts NFC code points, so a Vietnamese letter counts once however it was typed. */
export function countCharacters(input: string): number {
  return Array.from(input.normalize('NFC')).length;
}

/** Returns the initials of the last two words, since a Vietnamese given name comes last. */
export function getInitials(name: string): string {
  const text = normalizeText(name);
  const textWithoutRemarks = text.replace(/\([^()]*\)/g, ' ').trim() || text;
  const initials = textWithoutRemarks.split(' ').flatMap((word) => word.match(LETTER) ?? []);
  return (initials.slice(-2).join('') || (Array.from(text)[0] ?? '')).toUpperCase();
}
