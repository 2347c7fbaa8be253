import { foldText } from '../text';
import { readAddressLine } from './addressEnd';
import {
  AREA,
  AREA_START,
  NOT_A_STREET,
  OPEN_ENDING,
  PERSON,
  PLACE_ONLY,
  PLACE_START,
  REPLY,
} from './addressPatterns';
import { findAddressStarts, hasName, isHouseNumberAt } from './addressStart';
import {
  compileSuffix,
  compileTerms,
  getLineAfter,
  getLineBefore,
  getPreviousLine,
  isInsideProperName,
  MASK,
  type ChatText,
  type Mention,
} from './chatText';
import { CORRECTION_TERMS } from './vocabulary';

const CORRECTION = compileTerms(`${CORRECTION_TERMS}, mới`);
const REJECTION = compileSuffix(
  'giao nhầm(?: [a-z]+)?, (?:không|ko) phải, đừng giao(?: [a-z]+)?, thay vì, instead of, not',
);
const QUESTION = compileTerms('bao nhiêu, bn, nhiêu, không, ko, how much');
/** After a place, these show that it is an earlier order's or the shop's own name. */
const UNRELATED = compileTerms(
  'cảm ơn bạn, xin chào, hôm (?:bữa|trước|qua), (?:lần|tuần|bữa) trước, last (?:week|time)',
);
const INVOICE = compileTerms('hóa đơn, xuất hđ, mst, mã số thuế, invoice, tax code');
const DELIVERY = compileTerms('giao, ship, nhận, deliver[a-z]*');
const MAX_AREA_WORD_COUNT = 3;
const MAX_LINE_COUNT = 3;
const INVOICE_CONTEXT_LENGTH = 60;
/** A chat bubble wraps no line that is shorter. */
const MIN_WRAPPED_LINE_LENGTH = 30;

/** Finds the delivery address. `chat` has its phones, prices and clock times masked. */
export function findAddress(chat: ChatText): Mention<string> | undefined {
  let best: Mention<string> | undefined;
  let previousEnd = 0;
  for (const start of findAddressStarts(chat)) {
    if (start < previousEnd) continue;
    const address = readAddress(chat, start);
    if (!isComplete(address.value)) continue;
    previousEnd = address.end;
    if (!isDestination(chat, address)) continue;
    const context = `${getPreviousLine(chat.key, start)} ${getLineBefore(chat.key, start)}`;
    const margin = best ? rateAddress(address) - rateAddress(best) : 1;
    if (margin > 0 || (CORRECTION.test(context) && margin > -2)) best = address;
  }
  return best;
}

/** Rejects a single word, a district alone, and a kind of place without its name. */
function isComplete(address: string): boolean {
  const [firstPart = ''] = address.split(',', 1);
  const wordCount = address.split(' ').length;
  if (wordCount <= MAX_AREA_WORD_COUNT && AREA_START.test(foldText(address))) return false;
  return /\p{L}{2}/u.test(address) && wordCount > 1 && !PLACE_ONLY.test(firstPart);
}

/** Rejects an area in a question, an unrelated place, a ruled-out address and a billing one. */
function isDestination({ key }: ChatText, { start, end, value }: Mention<string>): boolean {
  const after = getLineAfter(key, end);
  if (QUESTION.test(after) && !/[\d,]/.test(value) && !PLACE_START.test(value)) return false;
  if (UNRELATED.test(after) && !/\d/.test(value)) return false;
  if (REJECTION.test(getLineBefore(key, start))) return false;
  const context = key.slice(Math.max(0, start - INVOICE_CONTEXT_LENGTH), end);
  const invoiceOffset = context.search(INVOICE);
  return invoiceOffset < 0 || DELIVERY.test(context.slice(invoiceOffset));
}

function rateAddress({ value }: Mention<string>): number {
  const hasNumberAndName = /\d\S* \S|\S \S+ \S*\d/.test(value);
  return Number(hasNumberAndName) * 2 + Number(value.includes(','));
}

function readAddress(chat: ChatText, start: number): Mention<string> {
  let end = start + readAddressLine(chat, start).text.length;
  for (let count = 1; count < MAX_LINE_COUNT && isContinued(chat, end); count += 1) {
    end += 1 + readAddressLine(chat, end + 1).text.length;
  }
  const value = chat.text
    .slice(start, end)
    .replace(/\n/g, ' ')
    .replace(/[ ,.:/–-]+$/, '');
  return { start, end, value };
}

/** Returns whether the address runs on from the line that ends at `end` to the next one. */
function isContinued(chat: ChatText, end: number): boolean {
  if (chat.key[end] !== '\n' || NOT_A_STREET.test(getLineAfter(chat.key, end + 1))) return false;
  const line = getLineBefore(chat.text, end);
  const next = readAddressLine(chat, end + 1);
  const nextText = next.text.trim();
  const nextTerminator = chat.key.charAt(end + 1 + next.text.length);
  if (!/^[\p{L}\d][^:]*$/u.test(nextText)) return false;
  if (isUnfinished(line, nextText) || AREA_START.test(next.key)) return true;
  if (nextTerminator === MASK && !nextText.includes(',')) return false;
  if (isHouseNumberAt(chat, end + 1) || AREA.test(next.key)) return true;
  if (PLACE_START.test(nextText) && hasName(chat, end + 1)) return true;

  // The rest of a name follows a full line. Two or more words alone are rather a person.
  const isName =
    !/^\d|(?:^| )\p{Ll}/u.test(nextText) && !PERSON.test(next.key) && !REPLY.test(next.key);
  const isFragment = !nextText.includes(' ') || nextTerminator !== '\n';
  const isWrapped = isFragment && line.length >= MIN_WRAPPED_LINE_LENGTH;
  return isName && (isWrapped || /, \p{L}/u.test(nextText));
}

/** Returns whether `line` ends in or within a place term. "Hải Phòng" ends in a name instead. */
function isUnfinished(line: string, nextLine: string): boolean {
  const endingOffset = line.search(OPEN_ENDING);
  if (endingOffset >= 0) return !isInsideProperName(line, endingOffset);
  return PLACE_START.test(`${line.slice(line.lastIndexOf(' ') + 1)} ${nextLine}`);
}
