import { parseMoney } from '../money';
import {
  compilePrefix,
  compileSuffix,
  findMentions,
  getLineAfter,
  getLineBefore,
  isSpelledAs,
  joinTerms,
  type ChatText,
  type Mention,
  type Span,
} from './chatText';
import { PRODUCT_TERMS } from './vocabulary';

/** No order costs less, and a smaller "5k" or "4k" is rarely money. */
const MIN_DONG_AMOUNT = 10_000;
const NUMBER_WORDS = 'mot hai ba bon nam sau bay tam chin'.split(' ');
const NUMBER_WORD = `(?:${NUMBER_WORDS.join('|')})`;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d{3}){1,3}(?:[.,]\d\d)?|\d{1,3}(?: \d00| 000){1,2}(?= ?(?:d|vnd))|\d{1,9}(?:[.,]\d{1,2})?`;
const MILLIONS_REMAINDER = String.raw`(?:\d{1,3}k?| ?ruoi| \d{3}(?: ?(?:k|nghin|ngan))?(?![\d/ ]{2}\d)| (?:\d|${NUMBER_WORD})(?: tram)?(?=$|[\n,.]| (?!${joinTerms(`${PRODUCT_TERMS}, giờ, h, rưỡi, tầng, ngày, tháng`)}\b)[a-z]))`;
const UNIT = String.raw`(?:trieu|tr|cu|m)${MILLIONS_REMAINDER}?|million|mil|k|nghin|ngan|ng|tram(?: ruoi)?(?: (?:nghin|ngan))?|xi|lit`;
const CURRENCY = String.raw`vnd|dong|d|₫|usd|dollars?|do|\$|€|eur|£|aud|sgd|yen|won|baht`;
const PRICE = new RegExp(
  String.raw`(?<![a-z\d/#]|\d[.,:])(vnd ?|usd ?|[$€£¥₩฿] ?)?(${NUMBER}|(?:nua|${NUMBER_WORD})(?= (?:trieu|tram)))(?: ?(${UNIT}))?(?: ?(${CURRENCY}))?(?![a-z\d]|[.,:/]\d{1,2}(?![\d ]))`,
  'g',
);
const PRICE_LABEL = compileSuffix(
  `giá, tổng, tầm, khoảng, chốt, hết, cọc, ship, là, còn, dạ, này, mẫu, loại, total, price, budget, ${PRODUCT_TERMS}`,
);
const SENTENCE_END = compilePrefix(
  `$, [,.+], nha, nhé, nhe, ạ, thôi, đi, được, đc, em, e, chị, c, anh, shop, nè, luôn, giao, ship`,
);
const COUNTED_NOUN = new RegExp(`^ ?${joinTerms('bông, cành, người, khách, followers?, điểm')}\\b`);

/** Finds the amounts in `currency`, in minor units. */
export function findPrices(chat: ChatText, currency: string): Mention<number>[] {
  return findMentions(chat.key, PRICE, (match, span) => {
    const [, prefix = '', number = '', unit = '', suffix = ''] = match;
    if (!isMoneyUnit(chat, span, unit, suffix)) return null;
    const hasMarker = prefix + unit + suffix !== '';
    const isGrouped = /[.,]\d{3}$/.test(number) && number.endsWith('00');
    if (!hasMarker && !isGrouped && !isBarePrice(chat.key, span, number)) return null;

    const result = parseMoney(prefix + spellAmount(number, unit) + suffix, currency);
    const amount = 'minorUnits' in result ? result.minorUnits : result.candidates?.[0];
    if (amount === undefined || (currency === 'VND' && amount < MIN_DONG_AMOUNT)) return null;
    return amount;
  });
}

/** Tells units from the words that fold to the same letters, as in "12 Củ Chi" or "5 Bà Triệu". */
function isMoneyUnit({ text, key }: ChatText, span: Span, unit: string, suffix: string): boolean {
  const writtenText = text.slice(span.start, span.end);
  if (
    / \p{Lu}\p{Ll}+$/u.test(writtenText) &&
    /^ \p{Lu}/u.test(text.slice(span.end, span.end + 2))
  ) {
    return false;
  }
  const isStreetName = /^\p{L}/u.test(writtenText) && /\d $/.test(getLineBefore(key, span.start));
  if (isStreetName || /^bà/i.test(writtenText)) return false;
  if (COUNTED_NOUN.test(getLineAfter(key, span.end)) && /^tram/.test(unit)) return false;
  if (unit === 'ng') return Number.parseInt(writtenText, 10) >= 100;
  if (/^m(?!il)/.test(unit))
    return (
      /^\d(?:M|[.,]\d+[Mm]|m\d)/.test(writtenText) &&
      !/\b(?:cao|dai|rong|ke|tall|high)\b/.test(getLineBefore(key, span.start))
    );
  return suffix !== 'do' || isSpelledAs(writtenText.slice(-2), 'đô');
}

/** Shops leave the unit out, as in "bó này 450 nha". */
function isBarePrice(key: string, { start, end }: Span, number: string): boolean {
  const before = getLineBefore(key, start);
  if (/^[1-9]\d{2,4}000$/.test(number)) return !/\b(?:ma|otp|code|so)\b\D*$/.test(before);
  return (
    /^[1-9]\d{1,2}0$/.test(number) &&
    (PRICE_LABEL.test(before) || (before === '' && getLineAfter(key, end) !== '')) &&
    SENTENCE_END.test(getLineAfter(key, end))
  );
}

/** Rewrites spoken amounts and slang in a form that `parseMoney` reads. */
function spellAmount(number: string, unit: string): string {
  const toDigits = (text: string): string =>
    text.replace(new RegExp(`\\b${NUMBER_WORD}\\b`), (word) =>
      String(NUMBER_WORDS.indexOf(word) + 1),
    );
  const digits = number === 'nua' ? '0.5' : toDigits(number);
  if (unit === 'xi' || unit === 'lit') return `${digits}00k`;
  if (unit.startsWith('tram ruoi')) return `${digits}50k`;
  return `${digits} ${toDigits(unit).replace(/^mil(?:lion)?/, 'm')}`.trim();
}
