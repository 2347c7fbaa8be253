import { MAX_NOTE_LENGTH } from '../limits';
import {
  compilePrefix,
  compileTerms,
  findMentions,
  getLineAfter,
  getLineBefore,
  type ChatText,
  type Mention,
  type Span,
} from './chatText';
import { DELIVERY_TERMS } from './vocabulary';

const LABEL = compileTerms(
  `thiệp, banner, bảng, biển, băng rôn, ruy băng, dải băng, băng tang, decal, tag, lời chúc,
  lời nhắn, nội dung, nd, ghi, viết, in chữ, đề(?= chữ|:), card, ribbon, message, msg, write, note saying`,
  'g',
);
const OTHER_SUBJECT = compileTerms(
  `ghi chú, ghi (?:nhầm|lại|nhận|đơn), ck, chuyển khoản, bảng giá, biển số, hóa đơn, địa chỉ, sđt, credit, number,
  danh thiếp, contact card, transfer`,
);
/** What lies between a label and its message: a few words, then a colon or an opening quote. */
const INTRODUCTION = /^[^:"“\n|\d]{0,32}?(?::[ \n]?["“']?|[ \n]["“])/;
const BARE_INTRODUCTION =
  /^(?: (?:ghi|viet|de|thiep|bang|banner|chu|la|(?:giup|gium|dum|ho|cho)(?: (?:minh|em|e|chi|c|anh|a))?|says?|should say|noi dung))*[ \n]/;
const GREETING = compilePrefix(`chúc, mừng, happy, hpbd, kính, thành kính, vô cùng, cảm ơn, yêu,
  congrat[a-z]*, with, thank you, i love, xin lỗi, anh yêu, con yêu`);
const TRAILING_PARTICLES = /(?:,? (?:nha|nhé|nhe|nhá) (?:shop|em|e|chị|bạn)| ạ)$/;
const NEXT_FIELD = /[,;.|] (?:sdt|dia chi|dc|giao (?:luc|toi|den|truoc)|tong|gia)\b| 0\d{9}/;
const ORDER_WORDS = compileTerms(
  String.raw`${DELIVERY_TERMS}, dạ, vâng, ok[a-z]*, shop, sđt, tổng, ck, \d+ ?(?:k|h|tr), \d{3}`,
);
const NO_CARD = /^(?:không|khong|ko|khỏi|no|none)(?: cần| can| có| need)?\.?$/i;
const MAX_WRAPPED_LINES = 4;
/** A shorter line did not fill its bubble, so the next line is another message. */
const MIN_WRAPPED_LENGTH = 28;

/** Finds the text for the card, banner or ribbon. The last mention is the valid one. */
export function findCardMessages(chat: ChatText): Mention<string>[] {
  let previousEnd = 0;
  return findMentions(chat.key, LABEL, (_match, label) => {
    const start = label.start < previousEnd ? null : findMessageStart(chat, label);
    if (start === null) return null;
    previousEnd = findMessageEnd(chat, start);
    return { start, end: previousEnd };
  })
    .map(({ value: span }) => ({
      ...span,
      value: chat.text.slice(span.start, span.end).replace(/\s+/g, ' ').trim(),
    }))
    .filter(({ value }) => /\p{L}{2}/u.test(value) && !NO_CARD.test(value));
}

function findMessageStart({ text, key }: ChatText, label: Span): number | null {
  const following = key.slice(label.end, label.end + 60);
  const introduction = INTRODUCTION.exec(following)?.[0];
  const labelText = key.slice(Math.max(0, label.start - 8), label.end) + (introduction ?? '');
  if (OTHER_SUBJECT.test(labelText)) return null;
  if (introduction !== undefined) return label.end + introduction.length;

  const bareIntroduction = BARE_INTRODUCTION.exec(following)?.[0];
  if (bareIntroduction === undefined) return null;
  const start = label.end + bareIntroduction.length;
  const isInstruction =
    /thiep.* (?:ghi|viet)|ghi.* (?:thiep|bang|chu)|(?:bang|banner) ghi| says? /.test(
      key.slice(label.start, start),
    );
  const isCapitalized = /^\p{Lu}/u.test(text.charAt(start)) && !bareIntroduction.endsWith('\n');
  return GREETING.test(getLineAfter(key, start)) ||
    (isInstruction && (isCapitalized || bareIntroduction.endsWith(' la ')))
    ? start
    : null;
}

function findMessageEnd({ text, key }: ChatText, start: number): number {
  if (/["“']/.test(text.charAt(start - 1))) {
    const closingQuote = text.charAt(start - 1) === "'" ? /'(?![a-z])/ : /["”]/;
    const length = text.slice(start, start + 300).search(closingQuote);
    if (length >= 0) return start + length;
  }
  let end = start + getLineAfter(key, start, MAX_NOTE_LENGTH).length;
  for (let count = 0; count < MAX_WRAPPED_LINES && isWrapped({ text, key }, end); count += 1) {
    end += 1 + getLineAfter(key, end + 1).length;
  }
  const nextFieldOffset = key.slice(start, end).search(NEXT_FIELD);
  if (nextFieldOffset >= 0) end = start + nextFieldOffset;
  return start + text.slice(start, end).replace(TRAILING_PARTICLES, '').length;
}

function isWrapped({ text, key }: ChatText, lineEnd: number): boolean {
  const line = getLineBefore(text, lineEnd);
  const nextKey = getLineAfter(key, lineEnd + 1);
  if (nextKey === '' || nextKey.includes(':') || ORDER_WORDS.test(nextKey)) return false;
  if (/[,-]$/.test(line) || /^(?:thanh )?kinh (?:vieng|chuc|mung|tang)/.test(nextKey)) return true;
  return line.length >= MIN_WRAPPED_LENGTH && /^[\p{Ll}-]/u.test(text.charAt(lineEnd + 1));
}
