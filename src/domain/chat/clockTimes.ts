import {
  compilePrefix,
  compileSuffix,
  compileTerms,
  findMentions,
  getLineAfter,
  getLineBefore,
  joinTerms,
  type ChatText,
  type Mention,
  type Span,
} from './chatText';
import { DELIVERY_TERMS, MONTH_TERMS } from './vocabulary';

export type DayPart = 'morning' | 'noon' | 'afternoon' | 'evening';

export interface ClockTime {
  hour: number;
  minute: number;
  /** Null when the words beside the time leave the half of the day open. */
  dayPart: DayPart | null;
}

const HOUR_WORDS = [
  'mot',
  'hai',
  'ba',
  'bon',
  'nam',
  'sau',
  'bay',
  'tam',
  'chin',
  'muoi',
  'muoi mot',
  'muoi hai',
];
const HOUR_UNIT = String.raw`(?:gio|h|g)`;
const RANGE_END = String.raw`(?: ?(?:-|~|den|toi|to|and) ?\d\d?(?: ?${HOUR_UNIT}(?:\d\d)?|:\d\d)?)`;
const CLOCK_TIME = new RegExp(
  String.raw`(?<![a-z\d/]|\d[.,:]|\b(?:thu|thang|mung) )(?<hour>\d\d?|(?:${HOUR_WORDS.join('|')})(?= gio| ruoi))` +
    String.raw`(?:(?<unit> ?${HOUR_UNIT})(?:(?<minute>\d\d?| [0-5][05](?![\d/]| ?(?!giao|ship|sang|trua|chieu|ngay)[a-z]{4}))(?: ?(?:phut|ph|p|'))?)?|[:.](?<colonMinute>\d\d))?` +
    String.raw`(?<half> ?ruoi|r\b)?(?: kem(?: (?<minutesTo>\d\d?))?)?(?<range>${RANGE_END})?` +
    String.raw`(?: ?(?<meridiem>[ap])\.?m\b\.?| (?<oclock>o'?clock))?(?![a-z\d/])`,
  'g',
);
const DAY_PART = compileTerms(
  'sáng, ság, trưa, chiều, chìu, tối, đêm, morning, noon, afternoon, evening, tonight',
  'g',
);
const DAY_PARTS_BY_KEY: Record<string, DayPart> = {
  sang: 'morning',
  sag: 'morning',
  morning: 'morning',
  trua: 'noon',
  noon: 'noon',
  chieu: 'afternoon',
  chiu: 'afternoon',
  afternoon: 'afternoon',
};
const SCHEDULE_CUE =
  compileTerms(`${DELIVERY_TERMS}, lúc, trước, khoảng, tầm, giờ, mai, nay, ngày, thứ,
  chủ nhật, sáng, chiều, tối, at, by, before, around, today, tomorrow, [a-z]{3,6}day, \\d/\\d+, ${MONTH_TERMS}`);
const TIME_PREPOSITION = compileSuffix('lúc, trước, tầm, khoảng, at, by, before, around');
const DAY_SUFFIX = compilePrefix('sáng, trưa, chiều, tối, in the, this, today, tonight, tomorrow');
const DAY_OR_TIME = compilePrefix(
  '$, nay, mai, mốt, hôm, ngày, thứ, t[2-7], cn, chủ nhật, lúc, tầm, khoảng, [|]+',
);
const DURATION_PREFIX = compileSuffix('trong, trong vòng, mất, within, in, hoa tươi, giữ được');
const DURATION_SUFFIX = new RegExp(
  `^ ${joinTerms('nữa, đồng hồ, ago, hoa, trái cây, lan, quà')}\\b`,
);

/** Finds clock times such as "9h30", "2 rưỡi", "7h kém 15" and "3 pm". A range yields its start. */
export function findClockTimes(chat: ChatText): Mention<ClockTime>[] {
  const noons = findMentions(chat.key, /\b(?:at|by|before|around) (?:noon|midday)\b/g, () => ({
    hour: 12,
    minute: 0,
    dayPart: 'noon' as const,
  }));
  const times = findMentions(chat.key, CLOCK_TIME, ({ groups = {} }, span) => {
    if (!isClockTime(chat, span, groups)) return null;
    const hour = HOUR_WORDS.indexOf(groups.hour ?? '') + 1 || Number(groups.hour);
    const minute = groups.half ? 30 : Number(groups.minute ?? groups.colonMinute ?? 0);
    if (hour > 24 || minute > 59) return null;
    const dayPart = groups.meridiem
      ? readMeridiem(groups.meridiem, hour, groups.range)
      : findAdjacentDayPart(chat, span);
    return { hour, minute: minute - Number(groups.minutesTo ?? 0), dayPart };
  });
  return [...noons, ...times].sort((first, second) => first.start - second.start);
}

export function findDayParts({ text, key }: ChatText): Mention<DayPart>[] {
  return findMentions(key, DAY_PART, ([word], { start, end }) => {
    const writtenWord = text.slice(start, end);
    if (word === 'toi' || word === 'dem') {
      // Without diacritics these also mean "I", "to" and "bring".
      const isBesideDayOrTime =
        /(?:^|mai|nay) $/.test(getLineBefore(key, start)) ||
        DAY_OR_TIME.test(getLineAfter(key, end));
      const isNight =
        writtenWord.toLowerCase() === word ? isBesideDayOrTime : /^(?:tối|đêm)$/i.test(writtenWord);
      if (!isNight) return null;
    }
    if (
      word === 'sang' &&
      /(?:doi|chuyen|giao|gui|mang) $/.test(getLineBefore(key, start)) &&
      writtenWord === 'sang'
    )
      return null;
    return DAY_PARTS_BY_KEY[word] ?? 'evening';
  });
}

function isClockTime(
  { text, key }: ChatText,
  span: Span,
  groups: Record<string, string | undefined>,
): boolean {
  const before = getLineBefore(key, span.start);
  const after = getLineAfter(key, span.end);
  if (groups.meridiem && groups.colonMinute === undefined) return true;
  if (DURATION_PREFIX.test(before) || DURATION_SUFFIX.test(after)) return false;
  // "giỏ" is a basket.
  if (/gi[ỏòó]/i.test(text.slice(span.start, span.end))) return false;
  if (groups.unit === ' gio' && /(?:dat|lay|mua|can) $/.test(before) && Number(groups.hour) < 4) {
    return /giờ/i.test(text.slice(span.start, span.end));
  }
  if (groups.unit ?? groups.half ?? groups.oclock) return true;
  if (groups.colonMinute === undefined) {
    return (
      /[hg:]/.test(groups.range ?? '') ||
      (/\b(?:luc|at) $/.test(before) && /^(?:$|[,.]| on\b)/.test(after)) ||
      (TIME_PREPOSITION.test(before) && DAY_SUFFIX.test(after))
    );
  }
  if (key.slice(span.start, span.end).includes('.') && !groups.meridiem)
    return /\b(?:luc|at) $/.test(before);
  // A time at the end of a line is otherwise the message's own time stamp.
  return (
    after !== '' || (SCHEDULE_CUE.test(before.slice(-16)) && !/\b(?:a|nhe|nha) $/.test(before))
  );
}

/** In "11-1pm" the suffix belongs to the end of the range only. */
function readMeridiem(meridiem: string, hour: number, range: string | undefined): DayPart {
  const endHour = Number(/\d+/.exec(range ?? '')?.[0] ?? hour);
  return meridiem === 'a' || (hour < 12 && hour > endHour % 12) ? 'morning' : 'afternoon';
}

function findAdjacentDayPart({ text, key }: ChatText, { start, end }: Span): DayPart | null {
  const findIn = (from: number, to: number): Mention<DayPart>[] =>
    findDayParts({ text: text.slice(from, to), key: key.slice(from, to) });
  const [following] = findIn(end, end + getLineAfter(key, end, 24).length);
  if (following && following.start <= 8) return following.value;
  const preceding = findIn(start - getLineBefore(key, start).length, start).at(-1);
  return (preceding ?? following)?.value ?? null;
}
