import { foldText } from '../text';
import { readAddressLine } from './addressEnd';
import {
  ADDRESS_REQUEST,
  AREA,
  BUILDING,
  DELIVERY_CUE,
  DESTINATION,
  HOUSE_NUMBER,
  LABEL,
  LEAD_IN,
  NAMED_BUILDING,
  NAMED_PLACE,
  NOT_A_HOUSE_NUMBER,
  NOT_A_STREET,
  NUMBERED_PLACE,
  PERSON,
  PLACE_NAME_LIST,
  PLACE_START,
  QUANTITY_WORD,
  STREET_START,
} from './addressPatterns';
import {
  compileSuffix,
  findMentions,
  getLineAfter,
  getLineBefore,
  isCapitalizedAt,
  isInsideProperName,
  MASK,
  type ChatText,
  type Span,
} from './chatText';
import { HONORIFIC_TERMS } from './vocabulary';

const HONORIFIC = compileSuffix(HONORIFIC_TERMS);
const FIRST_PART = /^(.*?)(?:, | - )/;
const DAY_AND_MONTH = /^(?:[12]?\d|3[01])[/-](?:0?\d|1[0-2])\b/;

/** Returns each offset at which an address may start, in ascending order. */
export function findAddressStarts(chat: ChatText): number[] {
  const placeStarts = findPlaceStarts(chat).map((start) => extendStart(chat, start));
  return [...placeStarts, ...findCuedStarts(chat)].sort((first, second) => first - second);
}

/** Returns whether `offset` starts a house number and its street. */
export function isHouseNumberAt(chat: ChatText, offset: number): boolean {
  const [match] = findMentions(getLineAfter(chat.key, offset), HOUSE_NUMBER, () => true);
  return match?.start === 0 && isStreet(chat, { start: offset, end: offset + match.end });
}

/** Returns whether the address text from `offset` on has a proper name or an area. */
export function hasName(chat: ChatText, offset: number): boolean {
  const { text, key } = readAddressLine(chat, offset);
  return /[ ,]\p{Lu}/u.test(text) || AREA.test(key);
}

/** Finds the text that a label, a delivery verb or the shop's question announces as the address. */
function findCuedStarts(chat: ChatText): number[] {
  const { key } = chat;
  const skipSeparator = (offset: number): number =>
    offset + key.slice(offset, offset + 4).search(/[^ :\n-]|$/);

  const labelled = findMentions(key, LABEL, (_match, { end }) => {
    // The label may go on, as in "Địa chỉ mới của chị:".
    const labelEnd = end + (/^[a-z ]{0,20}(?=:)/.exec(getLineAfter(key, end))?.[0].length ?? 0);
    const start = skipSeparator(labelEnd);
    const { text } = readAddressLine(chat, start);
    return /\d/.test(text) || PLACE_START.test(text) || hasName(chat, start) ? start : null;
  });
  const announced = [DESTINATION, ADDRESS_REQUEST].flatMap((cue) =>
    findMentions(key, cue, (_match, { end }) => {
      const start = skipSeparator(end);
      return isNamedDestination(chat, start) ? start : null;
    }),
  );
  return [...labelled, ...announced].map(({ value }) => value);
}

/** Two capitalised words alone are a town or a person, which is too little to deliver to. */
function isNamedDestination(chat: ChatText, start: number): boolean {
  const { text, key } = readAddressLine(chat, start);
  if (/^\d/.test(key) || PERSON.test(key) || /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+[ ,.]*$/u.test(text))
    return false;
  const [leadIn] = findMentions(text, LEAD_IN, (_match, span) =>
    isNameWord(text, span.start) ? null : span,
  );
  const nameOffset = text.search(/\p{Lu}/u);
  return hasName(chat, start) && (!leadIn || (nameOffset >= 0 && leadIn.start > nameOffset));
}

/** Finds the text that is an address by its own words. */
function findPlaceStarts(chat: ChatText): number[] {
  const { text, key } = chat;
  return [
    ...findMentions(key, HOUSE_NUMBER, (_match, span) => isStreet(chat, span)),
    ...findMentions(key, BUILDING, () => true),
    ...findMentions(text, NAMED_BUILDING, () => true),
    ...findMentions(text, PLACE_NAME_LIST, () => true),
    ...findMentions(
      text,
      NUMBERED_PLACE,
      (_match, { start }) =>
        !isInsideProperName(text, start) &&
        (hasName(chat, start) || followsDeliveryCue(chat, start)),
    ),
    ...findMentions(text, NAMED_PLACE, ({ groups }, span) =>
      isNamedPlace(chat, span, groups?.venue !== undefined),
    ),
  ]
    .filter(({ start, value }) => value && key[start] !== MASK)
    .map(({ start }) => start);
}

/**
 * Moves `start` back to the end of the sentence that leads up to it. The words between name a
 * building, as in "giao tới The Manor, 91 …", unless they are a person or a remark.
 */
function extendStart({ text, key }: ChatText, start: number): number {
  const keyBefore = getLineBefore(key, start);
  if (DELIVERY_CUE.test(keyBefore) && / \p{Ll}+ $/u.test(getLineBefore(text, start))) return start;
  const before = text.slice(start - keyBefore.length + keyBefore.lastIndexOf(MASK) + 1, start);
  const leadIn = findMentions(before, LEAD_IN, ({ groups = {} }, span) =>
    isNameWord(before, span.start) ? null : groups,
  ).at(-1);
  const words = before.slice(leadIn?.end ?? 0);
  let prefix = words.replace(/^[^\p{L}\d]+/u, '');

  const [separatedPart = '', firstPart = prefix.trim()] = FIRST_PART.exec(prefix) ?? [];
  const isAnnounced = !leadIn || leadIn.value.cue !== undefined || before[leadIn.start] === ':';
  const isRemark = !/\p{Lu}/u.test(firstPart) && (!isAnnounced || separatedPart !== '');
  const followsHonorific = leadIn?.value.person !== undefined && /^ \p{Lu}/u.test(words);
  if (!PLACE_START.test(prefix) && (isRemark || followsHonorific || isPersonName(firstPart))) {
    prefix = separatedPart === '' ? '' : prefix.slice(separatedPart.length);
  }
  const offset = start - prefix.length;
  return readAddressLine({ text, key }, offset).text.length > prefix.length ? offset : start;
}

/** A capital letter within a sentence marks a name, such as "Anh" in "Kim Anh". */
function isNameWord(text: string, offset: number): boolean {
  return /^[\p{L}\d] \p{Lu}\p{Ll}/u.test(text.slice(Math.max(0, offset - 2), offset + 2));
}

/** Returns whether `text` is a short Vietnamese name, or a longer one that has a family name. */
function isPersonName(text: string): boolean {
  const words = text.split(' ');
  if (!words.every((word) => /^\p{Lu}\p{Ll}{1,6}$/u.test(word))) return false;
  return (
    words.length === 1 ||
    (words.length === 2 && /[à-ỹ]/.test(text)) ||
    STREET_START.test(foldText(text))
  );
}

/** A place term needs a name right after it, or has to open a clause that holds one. */
function isNamedPlace(chat: ChatText, { start, end }: Span, isVenue: boolean): boolean {
  const { text, key } = chat;
  const before = getLineBefore(key, start);
  if (followsDeliveryCue(chat, start)) return true;
  if (isInsideProperName(text, start)) return false;
  if (isCapitalizedAt(text, start) && HONORIFIC.test(before)) return false;
  const precedesName = /^ \p{Lu}.*\p{Ll}/u.test(getLineAfter(text, end));
  return (precedesName && !isVenue) || (!/[a-z] $/.test(before) && hasName(chat, start));
}

function followsDeliveryCue({ key }: ChatText, offset: number): boolean {
  return DELIVERY_CUE.test(getLineBefore(key, offset));
}

/** Returns whether a street's name follows the `number`. */
function isStreet(chat: ChatText, number: Span): boolean {
  const { text, key } = chat;
  const before = getLineBefore(key, number.start);
  const name = getLineAfter(key, number.end);
  if (NOT_A_HOUSE_NUMBER.test(before)) return false;
  if (key[number.end - 1] === '\n' && !/(?:dia chi|dc|so|den|toi|tai|[:,-]) $/.test(before))
    return false;
  if (STREET_START.test(name)) return true;
  if (NOT_A_STREET.test(name)) return false;
  if (/^\p{Lu}\p{Ll}/u.test(text.slice(number.end, number.end + 2))) return true;

  const words = readAddressLine(chat, number.end).key.trim().split(' ');
  if (AREA.test(words.slice(1, 6).join(' ')))
    return !/\b(?:giao|ship|ve|qua)\b/.test(words.join(' '));
  const digits = key.slice(number.start, number.end);
  const isQuantityOrDate =
    /^\d $/.test(digits) || DAY_AND_MONTH.test(digits) || QUANTITY_WORD.test(words.join(' '));
  return (
    words.length >= 2 && !isQuantityOrDate && /^$|\b(?:giao|ship|toi|den|ve|qua|o) $/.test(before)
  );
}
