import { MAX_ADDRESS_LENGTH } from '../limits';
import {
  compilePrefix,
  compileSuffix,
  compileTerms,
  findMentions,
  getLineAfter,
  getLineBefore,
  getPreviousLine,
  joinTerms,
  MASK,
  type ChatText,
  type Mention,
} from './chatText';
import { CORRECTION_TERMS, MONTH_TERMS, WEEKDAY_TERMS } from './vocabulary';

const NUMBERED_PLACE_TERMS = `
  tầng, lầu, phòng, căn hộ, căn, block, lô, kiệt, hẻm, ngõ, ngách, số nhà, sn, ấp, thôn, xóm, tổ, khu phố,
  kp, khu, đội, tháp, tòa, sảnh, km, room, floor, level, apt, apartment, unit, villa, tower`;
const NAMED_PLACE_TERMS = `
  chung cư, cc, tòa nhà, tòa, khu đô thị, kđt, kdc, kcn, cư xá, ấp, thôn, xóm, bản, xã, khoa, bệnh viện, bv,
  trường(?: thpt| thcs| tiểu học| mầm non| đh| đại học)?, khách sạn, ks, nhà hàng, nhà tang lễ, nhà thờ, chùa,
  trung tâm(?: tiệc cưới| hội nghị)?, sảnh, quán, sân bay, ký túc xá, ktx, đường, hotel`;
const BRAND_TERMS = 'vinhomes?, vincom, landmark, masteri, times city, royal city, ecopark, bitexco, keangnam';
const AREA_TERMS = String.raw`q\.? ?\d\d?, p\.? ?\d\d?, [qp]\.(?= ?[a-z]), quận, phường, huyện, xã, thị (?:trấn|xã), tp, tphcm,
  hcm, hn, hà nội, sài gòn, đà nẵng, thủ đức, gò vấp, bình thạnh, tân bình, phú nhuận, cầu giấy, đống đa,
  district, ward, d\d, street, st, road`;
const AREA = compileTerms(AREA_TERMS);
const AREA_START = compilePrefix(AREA_TERMS);
/** First words of common street names, for addresses without capital letters. */
const STREET_START = compilePrefix(`đường, phố, ngõ, hẻm, quốc lộ, tỉnh lộ, đại lộ, ql, nguyễn, lê, trần, phạm, phan,
  võ, huỳnh, hoàng, lý, ngô, đinh, bùi, tôn, trương, điện biên, hai bà, bà triệu, cách mạng, cmt8, quang trung,
  hùng vương, pasteur, cộng hòa, bạch đằng, lạc long, âu cơ, nam kỳ, xô viết, kim mã, láng hạ`);
const NOT_A_STREET = compilePrefix(`${MONTH_TERMS}, ${WEEKDAY_TERMS}(?![a-z]| [a-z]), tết, chị, anh, em, shop, giao, ship, sđt,
  đc, dạ(?! [a-z]{3}), ok, bông, bó, red, white, pink, roses?, tulips?, vnd, usd, al, âl, người, hồng (?:đỏ|ecuador|ohara)`);
const NOT_A_HOUSE_NUMBER = compileSuffix('ngày, thứ, tháng, mùng, mẫu, size, lúc, đặt, lấy, mua, order, iphone, đơn');

const LABEL = compileTerms(
  String.raw`(?:địa chỉ|đ/c|đ\.c|đchi)(?: (?:giao|nhận|hàng|hoa|người|mới|nhà|mình|em|chị|anh|của))*(?: là)?, (?:đc|dc)(?=:| \d),
  (?:nơi|địa điểm)(?: giao| nhận)?(?=:), (?:address|addr?|location|venue)(?: is|(?=:))`,
  'g',
);
const DESTINATION = compileTerms(
  '(?:giao|ship|gửi|mang|đem|chở)(?: [a-z]+){0,3}? (?:tới|đến|về|qua|tại|ở|vào|lên|ra), (?:deliver(?:ed)?|send)(?: it)? to, (?:are|am|staying|stay|live) at',
  'g',
);
const HOUSE_NUMBER = /(?<![a-z\d/.:#-])(?:so |no\.? ?)?[a-z]?\d{1,4}(?:[a-z]|bis)?(?:[/-]\d{1,4}[a-z]?){0,4},? (?=[a-z])/g;
const NUMBERED_PLACE = compileTerms(String.raw`${joinTerms(NUMBERED_PLACE_TERMS)}(?= ?[a-z]{0,2}-?\d| [a-z]\b), \d+(?:st|nd|rd|th) floor, p\.?\d{3,4}`, 'g');
const NAMED_PLACE = compileTerms(`${joinTerms(NAMED_PLACE_TERMS)}(?= ), ${BRAND_TERMS}`, 'g');
const BRAND = compilePrefix(BRAND_TERMS);
const OPEN_ENDING = compileSuffix(`${NUMBERED_PLACE_TERMS}, ${NAMED_PLACE_TERMS}, quận, phường, huyện, tp, nguyễn, trần, lê, phạm`);

/** Matched on the text, since "Nhà Bè" and "Nha Trang" fold to the particle "nha". */
const END_WORD = new RegExp(
  String.raw`(?<!\p{L})(?:(?<!(?:toa|so) )nha(?! (?:be|trang|hang|tho|tang))|nh[éeá]|nhen|nghen|nè|ạ|a$|ấy|giúp|giup|giùm|gium|dùm|được|nhận|cho (?!ray|lon)|l[úu]c|v[àa]o|tr[ưu][ớo]c|khoảng|tầm|ngày|ngay|hôm|hom nay|(?:sáng|sang|trưa|trua|chiều|chieu|tối) (?:mai|nay|mốt|th|ch|cn|t\d|\d)|mai(?! ch| th)|thứ|thu \d|chủ nhật|gọi|goi|giao|ship|liên hệ|lh|số (?:mình|em|chị|anh|điện)|người|tên|tới nơi|ko|không|at|by|on|before|around|for|please|pls|tomorrow|today|thanks|call|[Ss][ĐđDd][Tt]|[ĐđD][Tt]|[Pp]hone|[Tt]el)(?!\p{L})|[.!?] \p{Lu}\p{Ll}+ \p{Ll}|[!?;(]|\p{Extended_Pictographic}| [-–] (?:[Cc]hị|[Aa]nh|[Cc]ô) `,
  'u',
);
const CAPITALIZED_LINE = /^(?!.*(?:^| )\p{Ll})/u;
const CORRECTION = compileTerms(`${CORRECTION_TERMS}, mới`);
const MAX_LINE_COUNT = 3;

/** Finds the delivery address. `chat` has its phones, prices and clock times masked. */
export function findAddress(chat: ChatText): Mention<string> | undefined {
  let best: Mention<string> | undefined;
  let previousEnd = 0;
  for (const start of findStarts(chat)) {
    if (start < previousEnd) continue;
    const address = readAddress(chat, start);
    if (!/\p{L}{2}/u.test(address.value) || !address.value.includes(' ')) continue;
    previousEnd = address.end;
    const context = `${getPreviousLine(chat.key, start)} ${getLineBefore(chat.key, start)}`;
    if (!best || CORRECTION.test(context) || rateAddress(address) > rateAddress(best)) best = address;
  }
  return best;
}

function rateAddress({ value }: Mention<string>): number {
  return Number(/\d/.test(value)) * 2 + Number(value.includes(','));
}

function findStarts(chat: ChatText): number[] {
  const { text, key } = chat;
  const isCapitalizedAt = (offset: number): boolean => /^\p{Lu}/u.test(text.charAt(offset));
  const skipSeparator = (offset: number): number => offset + (/^[ :\n-]*/.exec(key.slice(offset, offset + 4))?.[0].length ?? 0);
  const getRest = (offset: number): string => readAddress(chat, offset).value;

  const starts = [
    ...findMentions(key, LABEL, (_match, { end }) => {
      const start = skipSeparator(end);
      return /\d|\p{L} \p{Lu}/u.test(getRest(start)) || AREA.test(getLineAfter(key, start)) ? start : null;
    }),
    ...findMentions(key, DESTINATION, (_match, { end }) => {
      const rest = getRest(end + 1);
      const isPerson = /^(?:nhà )?(?:chị|anh|em|cô|bạn|mẹ|my|Ms|Mrs?)\b/iu.test(rest) || key[end] !== ' ';
      return !isPerson && /^\D.* \p{Lu}|^\p{Lu}\p{L}+ \d/u.test(rest) ? end + 1 : null;
    }),
    ...findMentions(key, HOUSE_NUMBER, (_match, { start, end }) => (isStreet(chat, start, end) ? start : null)),
    ...findMentions(key, NUMBERED_PLACE, (_match, { start }) => {
      const line = getLineAfter(key, start);
      const isWord = /^(?:cần|tặng|tổng|lo|đổi|tới)\b/iu.test(text.slice(start, start + 5));
      return !isWord && (/ \p{Lu}/u.test(getRest(start)) || AREA.test(line)) ? start : null;
    }),
    ...findMentions(key, NAMED_PLACE, ([term], { start, end }) => {
      if (/^(?:bạn|bán|bàn|tỏa|chưa|chúa|quận|dương|khóa|Khoa|Trương|Trường \p{Lu}\p{Ll}+$)/iu.test(text.slice(start, end)) && term !== 'khoa') return null;
      const isInsideName = /\p{Lu}\p{Ll}+ $/u.test(getLineBefore(text, start)) && isCapitalizedAt(start);
      return !isInsideName && (BRAND.test(term) || isCapitalizedAt(end + 1)) ? start : null;
    }),
  ];
  return starts.map(({ value }) => value).sort((first, second) => first - second);
}

function isStreet({ text, key }: ChatText, numberStart: number, nameStart: number): boolean {
  const name = getLineAfter(key, nameStart);
  if (NOT_A_HOUSE_NUMBER.test(getLineBefore(key, numberStart))) return false;
  if (STREET_START.test(name)) return !/^(?:ly|le|hoang)\b(?! [a-z]{3})|^ly (?:trang|vang|hong)|^hoang anh/.test(name);
  if (NOT_A_STREET.test(name)) return false;
  if (/^\p{Lu}\p{Ll}/u.test(text.slice(nameStart, nameStart + 2))) return true;
  return AREA.test(name.split(' ').slice(1, 6).join(' ')) && !/\b(?:giao|ship|ve|qua)\b/.test(name);
}

function readAddress(chat: ChatText, start: number): Mention<string> {
  let end = findLineEnd(chat, start);
  for (let count = 1; count < MAX_LINE_COUNT && isContinued(chat, end); count += 1) {
    end = findLineEnd(chat, end + 1);
  }
  const value = chat.text.slice(start, end).replace(/\n/g, ' ').replace(/[ ,.:–-]+$/, '');
  return { start, end, value };
}

/** Returns where the address stops within the line that holds `start`. */
function findLineEnd({ text, key }: ChatText, start: number): number {
  const [lineKey = ''] = getLineAfter(key, start, MAX_ADDRESS_LENGTH).split(MASK, 1);
  const endWordOffset = text.slice(start, start + lineKey.length).search(END_WORD);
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
  return AREA.test(nextKey) || (CAPITALIZED_LINE.test(nextText.slice(0, 60)) && nextText.includes(','));
}
