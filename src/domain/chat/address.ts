import { MAX_ADDRESS_LENGTH } from '../limits';
import {
  ADDRESS_END,
  AREA,
  AREA_START,
  BUILDING,
  DESTINATION,
  HOUSE_NUMBER,
  LABEL,
  NAMED_BUILDING,
  NAMED_PLACE,
  NOT_A_HOUSE_NUMBER,
  NOT_A_STREET,
  NUMBERED_PLACE,
  OPEN_ENDING,
  PERSON,
  PLACE_LOOKALIKE,
  PLACE_START,
  STREET_START,
} from './addressPatterns';
import {
  compileTerms,
  findMentions,
  getLineAfter,
  getLineBefore,
  getPreviousLine,
  isCapitalizedAt,
  isInsideProperName,
  MASK,
  type ChatText,
  type Mention,
} from './chatText';
import { CORRECTION_TERMS } from './vocabulary';

const CORRECTION = compileTerms(`${CORRECTION_TERMS}, mới`);
const QUESTION = compileTerms('bao nhiêu, bn, nhiêu, không, ko, how much');
const REPLY = compileTerms(
  'ok[a-z]*, dạ, vâng, shop, ơi, địa chỉ, đc, nhà (?:em|mình|chị|anh), yes, hi, thanks, we, i',
);
const MAX_LINE_COUNT = 3;

/** Finds the delivery address. `chat` has its phones, prices and clock times masked. */
export function findAddress(chat: ChatText): Mention<string> | undefined {
  let best: Mention<string> | undefined;
  let previousEnd = 0;
  for (const start of findStarts(chat)) {
    if (start < previousEnd) continue;
    const address = readAddress(chat, includeBuildingName(chat, start));
    if (QUESTION.test(getLineAfter(chat.key, address.end)) && !/\d/.test(address.value)) continue;
    if (!/\p{L}{2}/u.test(address.value) || !address.value.includes(' ')) continue;
    previousEnd = address.end;
    const context = `${getPreviousLine(chat.key, start)} ${getLineBefore(chat.key, start)}`;
    if (!best || CORRECTION.test(context) || rateAddress(address) > rateAddress(best))
      best = address;
  }
  return best;
}

/** Moves `start` to the line's start in "The Manor, 91 …", but not past a person's name. */
function includeBuildingName({ text, key }: ChatText, start: number): number {
  const prefix = getLineBefore(text, start);
  const prefixKey = getLineBefore(key, start);
  const isName =
    isCapitalizedAt(prefix, 0) &&
    / \S+ $/.test(prefix) &&
    !/[|:\d]/.test(prefixKey) &&
    !ADDRESS_END.test(prefix.toLowerCase());
  const isSeparate =
    prefix.endsWith(', ') || /^(?:\p{Lu}\p{L}+ )+\p{Ll}$/u.test(prefix + text.charAt(start));
  const isPerson = PERSON.test(prefixKey) || STREET_START.test(prefixKey) || REPLY.test(prefixKey);
  return isName && isSeparate && !isPerson ? start - prefix.length : start;
}

function rateAddress({ value }: Mention<string>): number {
  return Number(/\d/.test(value)) * 2 + Number(value.includes(','));
}

/** Returns each offset at which an address may start, in ascending order. */
function findStarts(chat: ChatText): number[] {
  const { text, key } = chat;
  const readLine = (offset: number): string => text.slice(offset, findLineEnd(chat, offset));
  const hasProperName = (offset: number): boolean => / \p{Lu}/u.test(readLine(offset));
  const hasArea = (offset: number): boolean => AREA.test(getLineAfter(key, offset));
  const isPlaceTerm = (offset: number): boolean =>
    !PLACE_LOOKALIKE.test(text.slice(offset, offset + 8)) && !isInsideProperName(text, offset);

  return [
    ...findMentions(key, LABEL, (_match, { end }) => {
      const start = end + key.slice(end, end + 4).search(/[^ :\n-]|$/);
      return /\d/.test(readLine(start)) || hasProperName(start) || hasArea(start) ? start : null;
    }),
    ...findMentions(key, DESTINATION, (_match, { end }) => {
      const isNamed = key[end] === ' ' && /^\D/.test(readLine(end + 1)) && hasProperName(end + 1);
      return isNamed && !PERSON.test(getLineAfter(key, end)) ? end + 1 : null;
    }),
    ...findMentions(key, HOUSE_NUMBER, (_match, { start, end }) =>
      isStreet(chat, start, end) ? start : null,
    ),
    ...findMentions(text, NAMED_BUILDING, (_match, { start }) =>
      key[start] === MASK ? null : start,
    ),
    ...findMentions(key, NUMBERED_PLACE, (_match, { start }) =>
      isPlaceTerm(start) && (hasProperName(start) || hasArea(start)) ? start : null,
    ),
    ...findMentions(key, NAMED_PLACE, ([term], { start, end }) =>
      isPlaceTerm(start) && (BUILDING.test(term) || isCapitalizedAt(text, end + 1)) ? start : null,
    ),
  ]
    .map(({ value }) => value)
    .sort((first, second) => first - second);
}

function isStreet({ text, key }: ChatText, numberStart: number, nameStart: number): boolean {
  const name = getLineAfter(key, nameStart);
  if (NOT_A_HOUSE_NUMBER.test(getLineBefore(key, numberStart))) return false;
  if (STREET_START.test(name)) return true;
  if (NOT_A_STREET.test(name)) return false;
  if (/^\p{Lu}\p{Ll}/u.test(text.slice(nameStart, nameStart + 2))) return true;
  return AREA.test(name.split(' ').slice(1, 6).join(' ')) && !/\b(?:giao|ship|ve|qua)\b/.test(name);
}

function readAddress(chat: ChatText, start: number): Mention<string> {
  let end = findLineEnd(chat, start);
  for (let count = 1; count < MAX_LINE_COUNT && isContinued(chat, end); count += 1) {
    end = findLineEnd(chat, end + 1);
  }
  const value = chat.text
    .slice(start, end)
    .replace(/\n/g, ' ')
    .replace(/[ ,.:–-]+$/, '');
  return { start, end, value };
}

/** Returns where the address stops within the line that holds `start`. */
function findLineEnd({ text, key }: ChatText, start: number): number {
  const [lineKey = ''] = getLineAfter(key, start, MAX_ADDRESS_LENGTH).split(MASK, 1);
  const line = text.slice(start, start + lineKey.length);
  const endWordOffset = (/\p{Ll}/u.test(line) ? line : lineKey).search(ADDRESS_END);
  return start + (endWordOffset < 0 ? lineKey.length : endWordOffset);
}

/** Returns whether the address wraps from the line that ends at `end` to the next one. */
function isContinued(chat: ChatText, end: number): boolean {
  if (chat.key[end] !== '\n') return false;
  const nextEnd = findLineEnd(chat, end + 1);
  const nextText = chat.text.slice(end + 1, nextEnd).trim();
  const nextKey = chat.key.slice(end + 1, nextEnd);
  if (nextText === '' || nextText.includes(':') || NOT_A_STREET.test(nextKey)) return false;
  const line = getLineBefore(chat.key, end);
  if (line.endsWith(',') || OPEN_ENDING.test(line) || AREA_START.test(nextKey)) return true;
  if (chat.key[nextEnd] === MASK) return false;
  const houseNumber = /^(?:so )?\d+[a-z]?(?:\/\d+)* /.exec(nextKey)?.[0];
  if (houseNumber !== undefined) return isStreet(chat, end + 1, end + 1 + houseNumber.length);
  if (PLACE_START.test(nextKey) && !PLACE_LOOKALIKE.test(nextText)) return true;
  return AREA.test(nextKey) || (nextText.includes(',') && !/(?:^| )\p{Ll}/u.test(nextText));
}
