import { foldText } from '../text';
import {
  compilePrefix,
  compileTerms,
  findMentions,
  getLineAfter,
  getLineBefore,
  isInsideProperName,
  joinTerms,
  MASK,
  type ChatText,
  type Mention,
} from './chatText';
import { BANK_TERMS, CARRIER_TERMS, HONORIFIC_TERMS } from './vocabulary';

const TITLE_PREFIX = new RegExp(
  `^${joinTerms(`kh, khách hàng, khách quen, khách sỉ, khách(?! sạn), ${HONORIFIC_TERMS}, [ace]`)}(?:[.:] ?| - | )`,
);
const HONORIFICS = new Set(`kh, khách, a, c, e, mr, mrs, ${HONORIFIC_TERMS}`.split(/,? +|,\s+/));
const HONORIFIC = compilePrefix(HONORIFIC_TERMS);
/** Given names that start with the honorific "anh". */
const HONORIFIC_LOOKALIKE = /^Anh (?:Thư|Thơ|Đào|Thy)(?= |$)/;
const ORGANIZATION = new RegExp(
  `^${joinTerms(`${BANK_TERMS}, ${CARRIER_TERMS}, [a-z]+ ?bank, grab, shopee, lazada, tiki, ghn, ghtk,
    ahamove, giao hàng .*, evn[a-z]*, google, facebook, apple`)}$`,
);
const CUSTOMER_LABEL = compileTerms(
  `(?:tên )?(?:người|ng) (?:đặt|gửi)(?: hoa| hàng)?(?: là)?, khách(?: hàng)?(?=:), họ (?:và )?tên, sender,
  (?:mình|tôi|tui|em|e|anh|chị|cô|chú) (?:tên(?: là)?|là), tên (?:mình|tôi|em|anh|chị)(?: là)?,
  (?:mình|tôi|tui)(?= [a-z]+ (?:đây|nè)),
  tên(?=:), my name is, (?<!(?:her|his|'s) )name is, (?<!(?:her|his) )name(?=:), this is, i'm, i am, it's, from(?=:)`,
  'g',
);
const OTHER_LABEL = compileTerms(
  `(?:tên )?(?:người|ng) nhận(?: hoa| hàng)?(?: là| tên)?, nn, recipient, receiver, name is, tên(?: là)?,
  to(?=:), gọi(?: cho)?, (?:giao|gửi) cho, (?<=cho )bạn, tặng, gặp, liên hệ, lh, call, contact, danh thiếp,
  ${HONORIFIC_TERMS}`,
  'g',
);
const CAPITALIZED_WORDS = /^\p{Lu}[\p{L}'-]*(?: \p{Lu}[\p{L}'-]*){0,4}(?![\p{L}\d])/u;
const PLAIN_WORDS = /^\p{L}+(?: \p{L}+){0,3}/u;
const WORDS_AFTER_NAME =
  / (?:S[ĐđDd][Tt]|s[đd]t|nh[aée]|ạ|đây|day|mu[ốo]n|đặt|dat|c[ầa]n|s[ốo]|ở)(?: .*)?$/;
const NON_NAME =
  compilePrefix(`shop, sđt, đt, đc, stk, ok, zalo, ơi, số, phone, tel, hotline, contact, call, đặt(?= \\d), nhé,
  cần, muốn, the, i, valentine, tết, noel, ${BANK_TERMS}`);
/** What separates a label from its name, where that is not a colon or a space. */
const SEPARATORS: [RegExp, RegExp][] = [
  [/^(?:mrs?|ms|dr|bs|ts|ths)$/, /^\.? ?/],
  [/^danh thiep$/, /^\n/],
  [/nguoi|ten/, /^:?[ \n]|^:/],
];
const BARE_HONORIFIC =
  /^(?:Anh|Chị|Em|Cô|Chú|Bác|Mình|Mẹ|Dạ|Đây|Gọi|Hoặc|Perfect|Great|Thanks|Sure|Yes|Vâng)$/;
const MAX_NAME_COUNT = 4;

/** Returns whether `title` names a bank, a carrier or another sender of automatic messages. */
export function isAutomaticSender(title: string): boolean {
  return ORGANIZATION.test(foldText(title));
}

/** Returns the names in a chat's title, without honorific, phone number, remark or emoji. */
export function parseTitleNames(title: string): string[] {
  const [firstPart = '', ...remarks] = title
    .replace(/\+?\d[\d .]{7,}/g, ' ')
    .replace(/[^\p{L}\p{M}\d .'_()|,&/:–-]/gu, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}]+/u, '')
    .replace(/^(KH|Khách) - /i, '$1 ')
    .split(/ [-–|/] |[(),|]/)
    .map((part) => part.replace(/[ .:–-]+$/, '').trim());
  // In "Cty Minh Phát - Ms Hạnh" the remark is a person too.
  const people = remarks.filter(
    (remark) => /^\p{Lu}/u.test(remark) && removeHonorifics(remark) !== remark,
  );
  return [firstPart, ...people].map(removeHonorifics).filter((name) => /\p{L}{2}/u.test(name));
}

/** Finds the names with which the customer introduces themselves. */
export function findCustomerNames(chat: ChatText): Mention<string>[] {
  return findLabelledNames(chat, CUSTOMER_LABEL);
}

/** Finds names after an honorific or another label, and names that precede a phone number. */
export function findOtherNames(
  chat: ChatText,
  phones: readonly Mention<string>[],
): Mention<string>[] {
  const namesBeforePhones = phones.flatMap(({ start }) => {
    const line = getLineBefore(chat.text, start);
    const name = readName(chat, start - line.length, false);
    return name && /^[ ,:(-]*$/.test(chat.text.slice(name.end, start)) ? name : [];
  });
  return [...findLabelledNames(chat, OTHER_LABEL), ...namesBeforePhones].sort(
    (first, second) => first.start - second.start,
  );
}

/** Drops each name that repeats an earlier one or its last words. */
export function listDistinctNames(names: readonly string[]): string[] {
  const distinctNames: string[] = [];
  for (const name of names) {
    const key = ` ${foldText(name)} `;
    const isRepeated = distinctNames.some((earlier) => ` ${foldText(earlier)} `.includes(key));
    if (!isRepeated && distinctNames.push(name) === MAX_NAME_COUNT) break;
  }
  return distinctNames;
}

function removeHonorifics(text: string): string {
  // "KH chị Lan" has two prefixes, whereas in "Chị Anh Thư" only the first word is one.
  const name = removePrefix(text);
  return /^kh/i.test(text) ? removePrefix(name) : name;
}

function removePrefix(text: string): string {
  const [firstWord = ''] = text.toLowerCase().split(/[ .:]/, 1);
  // Where the text has diacritics, they tell "Chị" and "Anh" from the names "Chi" and "Ánh".
  const isOtherWord = !HONORIFICS.has(firstWord) && foldText(text) !== text.toLowerCase().trim();
  if (isOtherWord || HONORIFIC_LOOKALIKE.test(text)) return text;
  const remainder = text.slice(TITLE_PREFIX.exec(foldText(text))?.[0].length ?? 0);
  return /\p{L}/u.test(remainder) ? remainder : text;
}

function findLabelledNames(chat: ChatText, label: RegExp): Mention<string>[] {
  let previousEnd = 0;
  return findMentions(chat.key, label, ([term], { start, end }) => {
    if (start < previousEnd || isInsideProperName(chat.text, start)) return null;
    // "đi Vũng Tàu" and "Cầu Giấy" only fold to the honorifics "dì" and "cậu".
    const writtenTerm = chat.text.slice(start, end).toLowerCase();
    if (
      !term.includes(' ') &&
      HONORIFIC.test(term) &&
      writtenTerm !== term &&
      !HONORIFICS.has(writtenTerm)
    )
      return null;
    const following = chat.key.slice(end, end + 3);
    const separator = (SEPARATORS.find(([terms]) => terms.test(term))?.[1] ?? /^:? /).exec(
      following,
    );
    if (!separator) return null;
    const isExplicit = /\bten\b/.test(term) || (following.startsWith(':') && /ng|name/.test(term));
    const name = readName(chat, end + separator[0].length, isExplicit);
    previousEnd = name?.end ?? previousEnd;
    return name;
  }).map(({ value }) => value);
}

/** After an explicit label, a name may also be in lower case. */
function readName(
  { text, key }: ChatText,
  offset: number,
  isExplicit: boolean,
): Mention<string> | null {
  const [lineKey = ''] = getLineAfter(key, offset).split(MASK, 1);
  const line = text.slice(offset, offset + lineKey.length);
  const remainder = removeHonorifics(line);
  const words =
    CAPITALIZED_WORDS.exec(remainder) ?? (isExplicit ? PLAIN_WORDS.exec(remainder) : null);
  const value = words?.[0].replace(WORDS_AFTER_NAME, '') ?? '';
  if (value.length < 2 || BARE_HONORIFIC.test(value) || NON_NAME.test(foldText(value))) return null;
  const start = offset + line.length - remainder.length;
  return { start, end: start + value.length, value };
}
