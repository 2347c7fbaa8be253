import { MAX_ADDRESS_LENGTH } from '../limits';
import { ADDRESS_END, AREA, NAME_BEFORE_WORD, PLACE_START, REPLY } from './addressPatterns';
import { findMentions, getLineAfter, MASK, type ChatText } from './chatText';

/** Returns the part of the line from `start` to where an address that starts there would stop. */
export function readAddressLine(chat: ChatText, start: number): ChatText {
  const [key = ''] = getLineAfter(chat.key, start, MAX_ADDRESS_LENGTH).split(MASK, 1);
  const text = chat.text.slice(start, start + key.length);
  const endWordOffset = removeSentenceCase({ text, key }).search(ADDRESS_END);
  const line = truncateText({ text, key }, endWordOffset < 0 ? key.length : endWordOffset);
  return truncateText(line, findRemarkOffset(line));
}

function truncateText({ text, key }: ChatText, length: number): ChatText {
  return { text: text.slice(0, length), key: key.slice(0, length) };
}

/** Lowers the capitals that mark no name, as in "Mai giao" or a line in upper case. */
function removeSentenceCase({ text, key }: ChatText): string {
  if (!/\p{Ll}/u.test(text)) return key;
  return text.replace(/(?<=^|[,–-] )\p{Lu}(?=\p{Ll}+(?: [\p{Ll}\d]|:| $))/gu, (letter) =>
    letter.toLowerCase(),
  );
}

/** A writer who capitalises names has left the address at the first ordinary word after a name. */
function findRemarkOffset({ text, key }: ChatText): number {
  const [remark] = findMentions(text, NAME_BEFORE_WORD, ([name], { end }) => {
    const remainder = key.slice(end);
    const isShortLastPart = /^, \S+(?: \S+ ?)?$/.test(remainder) && !REPLY.test(remainder);
    const isAddressPart =
      PLACE_START.test(text.slice(end).replace(/^[ ,-]+/, '')) ||
      AREA.test(remainder) ||
      /^,? so(?: \d|$)/.test(remainder);
    // "Sở Tài chính" capitalises only the first word of its name.
    return isShortLastPart || isAddressPart || PLACE_START.test(name) ? null : end;
  });
  return remark?.value ?? text.length;
}
