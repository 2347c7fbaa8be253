import {
  compilePrefix,
  compileSuffix,
  compileTerms,
  getClauseBefore,
  getLineAfter,
  getLineBefore,
  getPreviousLine,
  joinTerms,
  type ChatText,
  type Mention,
} from './chatText';
import { CORRECTION_TERMS, PRODUCT_TERMS } from './vocabulary';

type Role = 'total' | 'price' | 'unit_price' | 'surcharge' | 'discount' | 'payment' | 'balance';

interface Price extends Mention<number> {
  role: Role;
  /** The words since the previous amount or punctuation mark. */
  label: string;
}

const PRODUCT = joinTerms(PRODUCT_TERMS);
const FILLER = '(?: (?:là|cho|em|e|chị|c|anh|a|mình|bạn|shop|trước|thêm|giúp|of|is|rồi|tiền))*';
const ROLE_LABELS: [Role, RegExp][] = [
  [
    'total',
    compileTerms('(?:cả|gồm|luôn|free|miễn phí) (?:phí )?ship, tổng(?! cọc), total, tất cả'),
  ],
  ['balance', compileTerms('còn lại, balance, remaining')],
  [
    'payment',
    compileTerms(`cọc, deposit, ck, chuyển(?! sang), gửi trước, đưa trước, ứng, còn thiếu, còn nợ,
      thu hộ, cod, hoàn (?:lại|tiền|cho|chị|anh|bạn), đã (?:nhận|trả|thanh toán), paid, transferred, refund,
      tip, (?<!như )(?:lần|đợt|hôm|năm|tuần) trước, last time, đơn (?:từ|trên), gd`),
  ],
  [
    'surcharge',
    compileSuffix(
      `(?:ship|phí[a-z ]{0,16}|phụ thu|thêm[a-z ]{0,12}|thiệp|delivery(?: fee)?|shipping)(?: [a-z]+ ?\\d\\d?)?${FILLER}, \\+`,
    ),
  ],
  ['discount', compileSuffix(`(?:giảm|bớt|voucher|discount|trừ)${FILLER}`)],
  // The result of a sum in "180k ship 20k là 200k".
  ['total', /^ (?:nua )?(?:la|con) $/],
  ['unit_price', compileTerms(`mỗi ${PRODUCT}, each`)],
  [
    'total',
    compileTerms('chốt, trọn gói, hết, thành, tính, tròn, (?:giảm|bớt).* còn, comes to, final, ='),
  ],
];
const ROLE_SUFFIXES: [Role, RegExp][] = [
  ['total', compilePrefix('(?:in )?total(?! is|:| \\d), tất cả(?! là| \\d), altogether')],
  ['unit_price', compilePrefix(`(?:/ ?1? ?|một |mỗi |1 |per |a )${PRODUCT}, each`)],
  ['payment', compilePrefix('(?:tiền )?cọc(?! \\d| trước \\d), deposit(?! \\d)')],
  ['balance', compilePrefix('còn lại(?! \\d)')],
  [
    'surcharge',
    compilePrefix('(?:tiền |phí )?ship(?= ?$| nha| nhé| ạ| nữa|,), (?:for )?delivery$'),
  ],
];
const ANSWER_ROLES: [Role, RegExp][] = [
  ['surcharge', /^(?!.*\b(?:tong|ca|het)\b).*\b(?:ship|phi)\b.*\b(?:nhieu|bn|nhiu|sao)\b/],
  ['payment', /\bcoc\b.*\b(?:nhieu|bn|nhiu)\b|\b(?:chuyen \w+|giao dich) thanh cong/],
];
const BARE_LABEL = /^(?:da )?[+-]?$/;
const QUANTITY = new RegExp(`(?<![\\d/.])([2-9]|[1-9]\\d) ${PRODUCT}(?![a-z])`, 'g');
const ORDER_SIGNAL = compileTerms(
  `đặt, lấy, chốt, giao, ship, gửi, cần, mua, làm, đơn, ok[a-z]*, vâng, ừ, được, order, deliver[a-z]*,
  send, need[a-z]*, take, want, yes, sure, perfect, great, total, tổng, price, \\|+`,
);
const HESITATION = compileTerms(
  `để (?:mình|em|e|chị|c|anh|a|tôi|t) (?:hỏi|xem|coi|suy nghĩ|nghĩ|tính|tham khảo|cân nhắc), mắc quá,
  đắt quá, cao quá, think about, get back to you, too expensive, let me (?:check|ask|think)`,
);
const CHOICE = compileTerms('lấy, chốt, chọn, đặt, cho (?:mình|em|chị|anh), take, go with');
const CORRECTION = compileTerms(CORRECTION_TERMS);
const LIST_ITEM = /^(mau|size|loai|option) \w{1,2}:? $/;
const ADDITION = compileTerms('và, với, and, plus, \\+');
const MAX_OPTION_COUNT = 10;

/** Returns the agreed total, and nothing for a deposit, a balance or an undecided quote. */
export function chooseAmount(chat: ChatText, mentions: Mention<number>[]): number | undefined {
  const prices = mentions.map((mention, index) =>
    classifyPrice(chat, mention, mentions[index - 1]),
  );
  const candidates = prices.filter(({ role }) => role === 'total' || role.endsWith('price'));
  const last = candidates.at(-1);
  if (!last) return addDepositAndBalance(prices);
  if (!ORDER_SIGNAL.test(chat.key)) return undefined;
  const ending = chat.key.slice(last.end);
  if (HESITATION.test(ending) && !CHOICE.test(ending)) return undefined;

  const total = candidates.filter(({ role }) => role === 'total').at(-1);
  if (total && (total === last || !CORRECTION.test(chat.key.slice(total.end, last.start)))) {
    return total.value;
  }
  const base =
    last.role === 'unit_price'
      ? multiplyUnitPrice(chat, last)
      : choosePrice(chat, candidates, last);
  if (base === undefined) return undefined;
  const amount = base + sumRole(prices, 'surcharge', last) - sumRole(prices, 'discount', last);
  return amount > 0 ? amount : undefined;
}

function classifyPrice(
  { key }: ChatText,
  mention: Mention<number>,
  previous?: Mention<number>,
): Price {
  const clause = getClauseBefore(key, mention.start);
  const label = clause.slice(Math.max(0, clause.length - (mention.start - (previous?.end ?? 0))));
  const suffix = getLineAfter(key, mention.end);
  // A bare amount answers the line above it, such as "Ship bao nhiêu?" or a transfer receipt.
  const previousLine = BARE_LABEL.test(getLineBefore(key, mention.start))
    ? getPreviousLine(key, mention.start)
    : '';
  const role =
    ANSWER_ROLES.find(([, pattern]) => pattern.test(previousLine))?.[0] ??
    ROLE_SUFFIXES.find(([, pattern]) => pattern.test(suffix))?.[0] ??
    ROLE_LABELS.find(([, pattern]) => pattern.test(label))?.[0];
  return { ...mention, label, role: role ?? 'price' };
}

function addDepositAndBalance(prices: Price[]): number | undefined {
  const deposit = prices.find(({ label }) => /\b(?:coc|deposit)\b/.test(label));
  const balance = prices.find(({ role }) => role === 'balance');
  return deposit && balance && deposit !== balance ? deposit.value + balance.value : undefined;
}

/** A fee or discount counts once, however often it is repeated, and only after the price. */
function sumRole(prices: Price[], role: Role, basePrice: Price): number {
  const values = prices.filter((price) => price.role === role && price.start > basePrice.start);
  return [...new Set(values.map(({ value }) => value))].reduce((sum, value) => sum + value, 0);
}

function multiplyUnitPrice({ key }: ChatText, price: Price): number | undefined {
  const unit = new RegExp(`\\b${PRODUCT}\\b`).exec(
    `${getLineAfter(key, price.end, 12)} ${price.label.split('moi').at(-1)}`,
  )?.[0];
  const quantity = Array.from(key.matchAll(QUANTITY))
    .filter(([phrase]) => unit === undefined || phrase.endsWith(unit))
    .at(-1)?.[1];
  return quantity === undefined ? undefined : Number(quantity) * price.value;
}

/** Several prices in one line or list are items to add, or options of which the customer names one. */
function choosePrice({ key }: ChatText, candidates: Price[], last: Price): number | undefined {
  const lineStart = last.start - getLineBefore(key, last.start).length;
  const listLabel = LIST_ITEM.exec(last.label)?.[1];
  const options = candidates
    .slice(-MAX_OPTION_COUNT)
    .filter(
      ({ start, label }) =>
        start >= lineStart || (listLabel !== undefined && label.startsWith(listLabel)),
    );
  if (options.length === 1 || CORRECTION.test(last.label)) return last.value;
  if (ADDITION.test(last.label)) return options.reduce((sum, { value }) => sum + value, 0);

  const reply = key.slice(last.end);
  const choiceOffset = reply.search(CHOICE);
  if (choiceOffset < 0) return undefined;
  const chosenWords = getLineAfter(reply, choiceOffset).split(/\W+/);
  const wordLists = options.map(({ label }) => label.split(/\W+/));
  const chosenOptions = options.filter((_option, index) =>
    wordLists[index]?.some(
      (word) =>
        chosenWords.includes(word) &&
        wordLists.filter((words) => words.includes(word)).length === 1 &&
        word !== '',
    ),
  );
  return chosenOptions.length === 1 ? chosenOptions[0]?.value : undefined;
}
