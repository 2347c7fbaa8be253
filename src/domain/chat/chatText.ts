import { foldText } from '../text';

/**
 * Text and its search key, which have equal lengths, so an offset in one is valid in the other.
 * The key is folded, has OCR look-alikes replaced by digits, and has claimed spans masked.
 */
export interface ChatText {
  text: string;
  key: string;
}

export interface Span {
  start: number;
  end: number;
}

export interface Mention<Value> extends Span {
  value: Value;
}

export const MASK = '|';

/** Rules read at most this far from a match, which keeps their total time linear. */
const CONTEXT_LENGTH = 90;

const DIGIT_LOOKALIKES: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', b: '8' };
const MISREAD_DIGITS = new RegExp(
  [
    // After a digit: "25Ok", "1Oh3O".
    String.raw`(?<=\d)[OoIl]{1,6}(?=[kKđdhg]?(?!\p{L})|h[\dOo])`,
    // Before a digit: "O903", "sdtO903".
    String.raw`(?<!\p{L})[OoIl]{1,3}(?=\d)|(?<=\p{Ll})O(?=\d\d)`,
    // A whole hour: "lOh".
    String.raw`(?<!\p{L})[Il][OIl](?=h(?!\p{Ll}))`,
    // A whole group: "200.OOO".
    String.raw`(?<=[\dOo][.,])[Oo]{3}`,
    // S and B only among other digits, since "B12" is a block.
    String.raw`(?<=\d)[SB](?=\d)|(?<=\d\d)S(?!\p{L})|(?<=\d{3}[ .])[SB](?=\d\d)`,
  ].join('|'),
  'gu',
);

export function createChatText(text: string): ChatText {
  const key = text
    .replace(MISREAD_DIGITS, (letters) =>
      Array.from(letters.toLowerCase(), (letter) => DIGIT_LOOKALIKES[letter]).join(''),
    )
    .replace(/[^\0-\x7f]/g, foldCharacter)
    .toLowerCase();
  return { text, key };
}

function foldCharacter(character: string): string {
  if (/[\u2010-\u2015\u2212]/.test(character)) return '-';
  const foldedCharacter = foldText(character);
  return foldedCharacter.length === 1 ? foldedCharacter : ' ';
}

/**
 * Returns a regex group for `terms`, which a comma and a space separate. Each is a regex source.
 * Folding lowers its case, so it cannot use escapes such as `\D`.
 */
export function joinTerms(terms: string): string {
  return `(?:${foldText(terms).split(', ').join('|')})`;
}

/** Returns a pattern that finds any of `terms` as whole words in a key. */
export function compileTerms(terms: string, flags = ''): RegExp {
  return new RegExp(`(?<![a-z])${joinTerms(terms)}(?![a-z])`, flags);
}

/** Like `compileTerms`, for a term that ends the text apart from punctuation. */
export function compileSuffix(terms: string): RegExp {
  return new RegExp(`(?<![a-z])${joinTerms(terms)}[ :.,(~=-]{0,4}$`);
}

/** Like `compileTerms`, for a term that starts the text apart from spaces. */
export function compilePrefix(terms: string): RegExp {
  return new RegExp(`^ ?${joinTerms(terms)}(?![a-z])`);
}

/** Calls `parseMatch` for each match of the global `pattern`, and drops the null results. */
export function findMentions<Value>(
  source: string,
  pattern: RegExp,
  parseMatch: (match: RegExpExecArray, span: Span) => Value | null,
): Mention<Value>[] {
  return Array.from(source.matchAll(pattern)).flatMap((match) => {
    const span = { start: match.index, end: match.index + match[0].length };
    const value = parseMatch(match, span);
    return value === null ? [] : [{ ...span, value }];
  });
}

/** Returns the offset of the last match of the global `pattern`, or -1. */
export function findLastOffset(source: string, pattern: RegExp): number {
  return Array.from(source.matchAll(pattern)).at(-1)?.index ?? -1;
}

/** Returns the part of the line before `offset`. */
export function getLineBefore(source: string, offset: number): string {
  const context = source.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
  return context.slice(context.lastIndexOf('\n') + 1);
}

/** Returns the part of the line from `offset` on. */
export function getLineAfter(source: string, offset: number, length = CONTEXT_LENGTH): string {
  return source.slice(offset, offset + length).split('\n', 1)[0] ?? '';
}

export function getLineAround(source: string, { start, end }: Span): string {
  return getLineBefore(source, start) + source.slice(start, end) + getLineAfter(source, end);
}

/** Returns the line above the one that holds `offset`. It is empty after a time stamp. */
export function getPreviousLine(source: string, offset: number): string {
  const lineStart = offset - getLineBefore(source, offset).length;
  return lineStart === 0 ? '' : getLineBefore(source, lineStart - 1);
}

/** Returns the part of the line before `offset` that follows the last punctuation mark. */
export function getClauseBefore(source: string, offset: number): string {
  return (
    getLineBefore(source, offset)
      .split(/[,;.!?] /)
      .at(-1) ?? ''
  );
}

/** Returns whether the word at `offset` and the one before it are both capitalised. */
export function isInsideProperName(text: string, offset: number): boolean {
  return isCapitalizedAt(text, offset) && /\p{Lu}\p{Ll}+ $/u.test(getLineBefore(text, offset));
}

export function isCapitalizedAt(text: string, offset: number): boolean {
  return /\p{Lu}/u.test(text.charAt(offset));
}

/** Hides `spans` from the rules that run later. Line breaks stay. */
export function maskSpans({ text, key }: ChatText, spans: readonly Span[]): ChatText {
  const characters = key.split('');
  for (const { start, end } of spans) {
    for (let index = start; index < end; index += 1) {
      if (characters[index] !== '\n') characters[index] = MASK;
    }
  }
  return { text, key: characters.join('') };
}

/** Returns whether `word` is written as `spelling` or without any diacritics. */
export function isSpelledAs(word: string, spelling: string): boolean {
  return word.toLowerCase() === spelling || word.toLowerCase() === foldText(spelling);
}
