import { foldText } from '../text';
import {
  compilePrefix,
  compileTerms,
  findMentions,
  getLineAfter,
  getLineBefore,
  joinTerms,
  MASK,
  type ChatText,
  type Mention,
} from './chatText';
import { BANK_TERMS, CARRIER_TERMS, HONORIFIC_TERMS } from './vocabulary';

const TITLE_PREFIX = new RegExp(
  `^${joinTerms(`kh, khách hàng, khách quen, khách sỉ, khách, ${HONORIFIC_TERMS}, [ace]`)}(?:[.:] ?| - | )`,
);
/** Given names that start like an honorific once their diacritics are folded. */
const HONORIFIC_LOOKALIKE = /^(?:Anh (?:Thư|Thơ|Đào|Thy)|Chi|Chí|Chu|Di|Bá|Ba|Bắc|Bạc|Bế|Cầu|Mơ|Thẩm|Thắm)(?= |$)/;
const ORGANIZATION = new RegExp(
  `^${joinTerms(`${BANK_TERMS}, ${CARRIER_TERMS}, [a-z]+ ?bank, grab, shopee, lazada, tiki, ghn, ghtk,
    ahamove, evn[a-z]*, google, facebook, apple, người dùng .*, (?:facebook|instagram) user`)}$`,
);
const CUSTOMER_LABEL = compileTerms(
  `(?:tên )?(?:người|ng) (?:đặt|gửi)(?: hoa| hàng)?(?: là)?, khách(?: hàng)?(?=:), họ (?:và )?tên, sender,
  (?:mình|tôi|tui|em|e|anh|chị|cô|chú) (?:tên(?: là)?|là), tên (?:mình|tôi|em|anh|chị)(?: là)?,
  tên(?=:), my name is, (?<!(?:her|his) )name(?=:), this is, i'm, i am, it's, from(?=:)`,
  'g',
);
const OTHER_LABEL = compileTerms(
  `(?:tên )?(?:người|ng) nhận(?: hoa| hàng)?(?: là| tên)?, nn, recipient, receiver, name is, tên(?: là)?,
  to(?=:), gọi(?: cho)?, (?:giao|gửi) cho, tặng, gặp, liên hệ, lh, call, contact, danh thiếp\\n,
  ${HONORIFIC_TERMS}`,
  'g',
);
const CAPITALIZED_WORDS = /^\p{Lu}[\p{L}'-]*(?: \p{Lu}[\p{L}'-]*){0,4}(?![\p{L}\d])/u;
const PLAIN_WORDS = /^\p{L}+(?: \p{L}+){0,3}(?= ?(?:$|[,.(\d-]))/u;
const NON_NAME = compilePrefix(`shop, sđt, đt, đc, stk, ok, zalo, ơi, số, phone, tel, đặt(?= \\d), nhé,
  cần, muốn, the, i, valentine, tết, noel, ${BANK_TERMS}`);
const MAX_NAME_COUNT = 4;

/** Returns the person in a chat's title, without honorific, phone number, remark or emoji. */
export function parseTitleName(title: string): string | null {
  const words = title
    .replace(/\+?\d[\d .]{7,}/g, ' ')
    .replace(/[^\p{L}\p{M}\d .'_()|,&/:–-]/gu, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}]+/u, '');
  const [name = ''] = removeHonorifics(words).split(/ [-–|/] |[(,|]/);
  const trimmedName = name.replace(/[ .:–-]+$/, '');
  return /\p{L}{2}/u.test(trimmedName) && !ORGANIZATION.test(foldText(trimmedName))
    ? trimmedName
    : null;
}

/** Finds the names with which the customer introduces themselves. */
export function findCustomerNames(chat: ChatText): Mention<string>[] {
  return findLabelledNames(chat, CUSTOMER_LABEL);
}

/** Finds names after an honorific or another label, and names that precede a phone number. */
export function findOtherNames(chat: ChatText, phones: readonly Mention<string>[]): Mention<string>[] {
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
  let name = text;
  for (let count = 0; count < 2 && !HONORIFIC_LOOKALIKE.test(name); count += 1) {
    const remainder = name.slice(TITLE_PREFIX.exec(foldText(name))?.[0].length ?? 0);
    if (/\p{L}/u.test(remainder)) name = remainder;
    // In "Chị Anh Thư" only the first word is an honorific.
    if (!/^kh/i.test(text)) break;
  }
  return name;
}

function findLabelledNames(chat: ChatText, label: RegExp): Mention<string>[] {
  let previousEnd = 0;
  return findMentions(chat.key, label, (_match, { start, end }) => {
    const separator = /^[.:]? ?/.exec(chat.key.slice(end, end + 2))?.[0] ?? '';
    const isInsideName = start < previousEnd || /\p{Lu}\p{Ll}+ $/u.test(getLineBefore(chat.text, start)) && /^\p{Lu}/u.test(chat.text.charAt(start));
    if (isInsideName) return null;
    const isExplicit = separator.startsWith(':') || /\bten(?: la)?$/.test(chat.key.slice(start, end));
    const name = readName(chat, end + separator.length, isExplicit && /ten|nguoi|name/.test(chat.key.slice(start, end)));
    previousEnd = name?.end ?? previousEnd;
    return name;
  }).map(({ value }) => value);
}

/** After an explicit label, a name may also be in lower case. */
function readName({ text, key }: ChatText, offset: number, isExplicit: boolean): Mention<string> | null {
  const [lineKey = ''] = getLineAfter(key, offset).split(MASK, 1);
  const line = text.slice(offset, offset + lineKey.length);
  const remainder = removeHonorifics(line);
  const words = CAPITALIZED_WORDS.exec(remainder) ?? (isExplicit ? PLAIN_WORDS.exec(remainder) : null);
  const value = words?.[0].replace(/ (?:S[ĐD]T|S[đd]t|nha|nhé|ạ)(?: .*)?$/, '') ?? '';
  if (value.length < 2 || NON_NAME.test(foldText(value))) return null;
  const start = offset + line.length - remainder.length;
  return { start, end: start + value.length, value };
}
