import { normalizePhone } from '../phone';
import {
  compilePrefix,
  compileSuffix,
  compileTerms,
  findLastOffset,
  findMentions,
  getLineAfter,
  getLineBefore,
  getPreviousLine,
  joinTerms,
  type ChatText,
  type Mention,
  type Span,
} from './chatText';
import { BANK_TERMS } from './vocabulary';

const REGIONS_BY_CURRENCY: Record<string, string> = {
  USD: 'US',
  GBP: 'GB',
  AUD: 'AU',
  CAD: 'CA',
  SGD: 'SG',
  JPY: 'JP',
  KRW: 'KR',
  THB: 'TH',
};
const MIN_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 15;
/** A cheap filter before the numbering plan, which is slow to consult. */
const PREFIXED_NUMBER = /^(?:(?:00)?840?|0)(?:[35789]\d{8}|[12]\d{9})$/;
const GROUP_SEPARATOR = /^[ .()_*-]{0,3}\n?\(?$/;

const PHONE_TERMS = `
  sđt, đt, số đt, điện thoại, di động, dđ, liên hệ, liên lạc, lh, gọi, alo, zalo(?! ?pay), zl, phone,
  tel, mobile, cell, call, contact, whatsapp, sim, (?:my|her|his) number, máy bàn, số bàn,
  số (?:của )?(?:mình|em|e|anh|a|chị|c|tôi|tui|cô|chú|bác|mới|này|mẹ|vợ|bạn), người (?:nhận|đặt|gửi)`;
const OTHER_NUMBER_TERMS = `
  stk, tk, tài khoản, số thẻ, ngân hàng, bank, account, acct?, a/c, ${BANK_TERMS}, ck (?:vào|qua),
  chuyển (?:khoản|tiền)(?= vào| qua|:), hoàn (?:cọc|tiền), mst, mã số, thuế(?=:), tax, (?<!bến )vận đơn, mvđ, tracking,
  (?<!số |gọi |sđt |cho |của )mã(?= ?[:#\\d]| đơn| gd| giao| hàng| kh| đặt| xác| giảm| vạch| sp| cửa| cổng), code, otp, ref, id,
  cccd, cmnd, căn cước, hộ chiếu, passport, pass, password, mật khẩu, mk wifi, wifi, hđ, hóa đơn,
  hợp đồng, invoice, order (?:no|number), đơn (?:hàng )?số, số đơn, seri, serial, fax,
  (?:stk|tk|momo) (?:cũng )?là (?:sđt|số điện thoại), hotline (?:shop|tiệm), tổng đài, tài xế, (?:số|sđt) (?:của )?(?:shop|tiệm|shipper|ship|tài xế)`;
const PHONE_LABEL = compileTerms(PHONE_TERMS, 'g');
const OTHER_LABEL = compileTerms(OTHER_NUMBER_TERMS, 'g');
const OTHER_SUFFIX = compilePrefix(
  `[(,-]? ?(?:là |ngân hàng |nh )?${joinTerms(`${BANK_TERMS}, stk, số tài khoản, mst`)}, vnđ`,
);
const SHORT_PHONE_LABEL = compileSuffix(`${PHONE_TERMS}, số, là, nha, nhé`);
/** A line that is only an answer, whose label is in the line above. */
const FILLER = /^(?:(?:da|vang|day|ne|la|so|it's|it is)\b|[^a-z])*$/;
/** A label that has its own number, or that reports a finished payment, describes no other number. */
const CLOSED_LABEL = /\d{5}|\d{3}[ .]\d{3}|\b(?:roi|xong|r)\b/;
const MISTAKE = compileTerms('nhầm, lộn, sai, typo, wrong');

/** Finds phone numbers in reading order. A number that the chat repeats appears each time. */
export function findPhones(chat: ChatText, currency: string): Mention<string>[] {
  const region = REGIONS_BY_CURRENCY[currency] ?? 'VN';
  const groups = findMentions(chat.key, /\+? ?\d+/g, ([digits]) => digits.replace(' ', '')).map(
    (group) => (chat.key[group.start] === ' ' ? { ...group, start: group.start + 1 } : group),
  );
  const phones: Mention<string>[] = [];
  let claimedEnd = -1;
  for (const [index, group] of groups.entries()) {
    if (group.start < claimedEnd || !canStartNumber(chat, group, claimedEnd)) continue;
    const phone = readNumber(chat, groups.slice(index, index + MAX_DIGIT_COUNT), region);
    if (!phone) continue;
    claimedEnd = phone.end;
    const isForeign = region === 'VN' && phone.value.startsWith('+');
    if (!isForeign && !isOtherNumber(chat.key, phone)) phones.push(phone);
  }
  return phones;
}

/** Returns the distinct numbers, without one that the next number corrects. */
export function listCurrentPhones({ key }: ChatText, phones: Mention<string>[]): string[] {
  const mistypedPhones = new Set(
    phones.flatMap((phone, index) => {
      const next = phones[index + 1];
      const isSimilar =
        next?.value !== phone.value && next?.value.startsWith(phone.value.slice(0, 5));
      return next && isSimilar && MISTAKE.test(key.slice(phone.end, next.start)) ? phone.value : [];
    }),
  );
  return [...new Set(phones.map(({ value }) => value))].filter(
    (phone) => !mistypedPhones.has(phone),
  );
}

/** Rejects the middle of a longer number, and a code such as DH0912345678. */
function canStartNumber({ text, key }: ChatText, { start }: Span, claimedEnd: number): boolean {
  const before = getLineBefore(key, start);
  if (start - claimedEnd <= 3 && claimedEnd >= 0) return true;
  if (/\d[.,]$|(?<![\d/])\d{4} $|#$/.test(before) && !/[a-z]\d+[.,]$/.test(before)) return false;
  return !/[A-Z]{2}$/.test(getLineBefore(text, start)) || SHORT_PHONE_LABEL.test(before);
}

/** Joins the leading `groups` until they form a valid number. */
function readNumber(
  chat: ChatText,
  groups: Mention<string>[],
  region: string,
): Mention<string> | null {
  const start = groups[0]?.start ?? 0;
  let digits = '';
  let end = start;
  for (const group of groups) {
    const separator = chat.key.slice(end, Math.min(group.start, end + 6));
    if (!GROUP_SEPARATOR.test(separator) || (digits !== '' && group.value.startsWith('+'))) break;
    digits += group.value;
    end = group.end;
    if (digits.length > MAX_DIGIT_COUNT) break;
    if (digits.length < MIN_DIGIT_COUNT || !canEndNumber(chat, end, separator)) continue;
    if (region === 'VN' && !hasVietnameseShape(digits, getLineBefore(chat.key, start))) continue;
    const result = normalizePhone(digits, region);
    if ('phone' in result && !result.warning) return { start, end, value: result.phone };
  }
  return null;
}

function canEndNumber({ text, key }: ChatText, end: number, lastSeparator: string): boolean {
  const after = key.slice(end, end + 4);
  if (/^(?:[.,]\d{3}|:\d|[hkd](?![a-z]))/.test(after) && !/^[.,]0[1-9]/.test(after)) return false;
  // Digits at the start of the next line may be a house number instead.
  return !lastSeparator.includes('\n') || !/^ \p{Lu}|^\//u.test(text.slice(end, end + 2));
}

/** Nine digits without the leading zero count only after a label. */
function hasVietnameseShape(digits: string, lineBefore: string): boolean {
  if (digits.startsWith('+') || PREFIXED_NUMBER.test(digits)) return true;
  return /^[35789]\d{8}$/.test(digits) && !digits.endsWith('000') && isLabelled(lineBefore);
}

function isLabelled(lineBefore: string): boolean {
  return findLastOffset(lineBefore.slice(-25), PHONE_LABEL) >= 0 || /\bso:? ?$/.test(lineBefore);
}

/** The label nearest to the number decides. */
function isOtherNumber(key: string, { start, end }: Span): boolean {
  const before = getLineBefore(key, start);
  const after = getLineAfter(key, end);
  const previousLine = getPreviousLine(key, start);
  // People group the digits of a phone, but paste an account number or a code in one piece.
  const isUngrouped = /^\d+$/.test(key.slice(start, end));
  const isAnswer = FILLER.test(before) && (isUngrouped || previousLine.endsWith(':'));
  const context = isAnswer ? `${previousLine} ${before}` : before;
  const phoneOffset = findLastOffset(context, PHONE_LABEL);
  const otherLabel = findMentions(context, OTHER_LABEL, () => true).at(-1);
  if (
    otherLabel &&
    otherLabel.end > phoneOffset &&
    !CLOSED_LABEL.test(context.slice(otherLabel.end))
  ) {
    return true;
  }
  const suffix = after === '' && isAnswer ? getLineAfter(key, end + 1) : after;
  return phoneOffset < 0 && OTHER_SUFFIX.test(suffix) && !CLOSED_LABEL.test(suffix);
}
