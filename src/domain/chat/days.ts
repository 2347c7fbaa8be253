import { getDayStart } from '../dates';
import {
  compileTerms,
  findMentions,
  getLineAfter,
  getLineBefore,
  isSpelledAs,
  joinTerms,
  type ChatText,
  type Mention,
  type Span,
} from './chatText';
import { HONORIFIC_TERMS, MONTH_TERMS } from './vocabulary';

export interface DayReference {
  /** Returns local midnight of the day that is meant in a message sent on `sentDay`. */
  resolveDay(sentDay: number): number | null;
  /** A date is more exact than a weekday, and an occasion is only a hint. */
  precision: 'date' | 'relative' | 'occasion';
}

const DAYS_PER_WEEK = 7;
const MAX_DAYS_AHEAD = 300;
const MONTH_KEYS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** Monday first. */
const WEEKDAY_PATTERNS = [
  'thứ ?(?:2|hai), t2, monday, mon(?=,? \\d)',
  'thứ ?(?:3|ba), t3, tuesday, tues',
  'thứ ?(?:4|tư), t4, wednesday, wed',
  'thứ ?(?:5|năm), t5, thursday, thurs?',
  'thứ ?(?:6|sáu), t6, friday, fri',
  'thứ ?(?:7|bảy), t7, saturday, (?<=(?:this|next|on) )sat, sat(?=,? [|\\d])',
  'chủ nhật, chúa nhật, cn, sunday, (?<=(?:this|next|on) )sun',
].map((terms) => compileTerms(`${joinTerms(terms)}(?!\\d)`, 'g'));
const RELATIVE_DAYS: [RegExp, number][] = [
  [
    compileTerms(
      '(?:hôm|bữa|sáng|trưa|chiều|chìu|tối|đêm) nay, h ?nay, trong ngày, today, tonight, this (?:morning|afternoon|evening), (?<=^|\\n|[|] )nay',
      'g',
    ),
    0,
  ],
  [compileTerms('mai, (?<!after )tomorrow, tmrw?', 'g'), 1],
  [compileTerms('mốt, ngày kia, (?:sáng|trưa|chiều|tối) kia, day after tomorrow', 'g'), 2],
];
const OCCASIONS: [RegExp, number, number][] = [
  [compileTerms("valentine(?:'?s)?, lễ tình nhân", 'g'), 14, 2],
  [compileTerms('ngày nhà giáo', 'g'), 20, 11],
  [compileTerms('christmas eve, đêm (?:noel|giáng sinh)', 'g'), 24, 12],
];
const MONTH = joinTerms(MONTH_TERMS);
const DAY = String.raw`(?<day>\d\d?)`;
const MONTH_NUMBER = String.raw`(?<month>\d\d?)`;
const DATE_PATTERNS = [
  String.raw`(?<![\d/a-z.-])${DAY} ?/ ?${MONTH_NUMBER}(?:/(?<year>\d{4}|\d\d))?(?![\d/a-z])`,
  // Without a year, "26.11" and "26-11" are dates only after a cue.
  String.raw`(?<=(?:ngay|giao|ship|lay|sang|trua|chieu|toi|date|\|):? )${DAY}[.-]${MONTH_NUMBER}(?![\d.-]| ?(?:bong|bo|canh)\b)`,
  String.raw`(?<![\d.-])${DAY}[.-]${MONTH_NUMBER}[.-](?<year>20\d\d)(?!\d)`,
  String.raw`(?<!\d)(?<year>20\d\d)-${MONTH_NUMBER}-${DAY}(?!\d)`,
  String.raw`(?<!\d)${DAY} (?:thang|thg) ${MONTH_NUMBER}(?!\d)`,
  String.raw`(?<!\d)${DAY}(?:st|nd|rd|th)?(?: of)? (?<month>${MONTH})\b`,
  String.raw`\b(?<month>${MONTH})\.? ${DAY}(?:st|nd|rd|th)?\b`,
].map((source) => new RegExp(source, 'g'));
const DAY_OF_MONTH =
  /\b(?:ngay (\d\d?)(?![\d/.-]| ?\/| (?:thang|thg) \d)|the (\d\d?)(?:st|nd|rd|th)\b(?! floor)|(\d\d?) (?:tay|thang (?:nay|sau|toi))\b)/g;
const NEXT_WEEK = /^.{0,12}\b(?:tuan (?:sau|toi)|next week)\b/;
const PAST = /^ (?:tuan (?:truoc|roi)|vua roi|truoc|nam ngoai)\b(?! \|)/;
/** "Mẫu thứ 2" is the second sample. */
const ORDINAL_PREFIX = /\b(?:last|mau|hinh|cai|lan|tang) $/;
const NAME_PREFIX = new RegExp(`\\b${joinTerms(`${HONORIFIC_TERMS}, tên, là, bạn, cho`)}\\.? $`);
const FLOWER_PREFIX = /\b(?:hoa|canh|cay|chau|tuyet|khuyen|bong) $/;

/** Finds the solar dates, weekdays and words such as "mai", in reading order. */
export function findDays(chat: ChatText): Mention<DayReference>[] {
  return [
    ...findDates(chat),
    ...findWeekdays(chat),
    ...findRelativeDays(chat),
    ...findOccasions(chat),
  ].sort((first, second) => first.start - second.start);
}

/** Returns the next such date. Null when it does not exist, or has only just passed. */
function resolveDate(sentDay: number, day: number, month: number, year?: number): number | null {
  const sentYear = new Date(sentDay).getFullYear();
  const date = (year === undefined ? [sentYear, sentYear + 1] : [year < 100 ? 2000 + year : year])
    .map((candidate) => new Date(candidate, month - 1, day))
    .find((candidate) => candidate.getTime() >= sentDay);
  if (date?.getDate() !== day || date.getMonth() !== month - 1) return null;
  return year !== undefined || date.getTime() < getDayStart(sentDay, MAX_DAYS_AHEAD)
    ? date.getTime()
    : null;
}

function findDates({ key }: ChatText): Mention<DayReference>[] {
  const dates = DATE_PATTERNS.flatMap((pattern) =>
    findMentions<DayReference>(key, pattern, ({ groups = {} }, { start }) => {
      const month = MONTH_KEYS.indexOf(groups.month?.slice(0, 3) ?? '') + 1 || Number(groups.month);
      const day = Number(groups.day);
      const year = groups.year === undefined ? undefined : Number(groups.year);
      const isOccasion = /\b(?:hoa|lang|bo|gio|mau|dip|le|qua tang|mung) $/.test(
        getLineBefore(key, start),
      );
      return {
        precision: isOccasion ? 'occasion' : 'date',
        // A month above 12 can only be the American order.
        resolveDay: (sentDay) =>
          month > 12
            ? resolveDate(sentDay, month, day, year)
            : resolveDate(sentDay, day, month, year),
      };
    }),
  );
  const daysOfMonth = findMentions<DayReference>(key, DAY_OF_MONTH, (match, { start }) => ({
    precision: 'date',
    resolveDay(sentDay) {
      const day = Number(match[1] ?? match[2] ?? match[3]);
      const sentDate = new Date(sentDay);
      const isNextMonth =
        day < sentDate.getDate() || /thang (?:sau|toi)/.test(getLineAfter(key, start, 20));
      return resolveDate(sentDay, day, ((sentDate.getMonth() + (isNextMonth ? 1 : 0)) % 12) + 1);
    },
  }));
  return [...dates, ...daysOfMonth];
}

function findWeekdays({ key }: ChatText): Mention<DayReference>[] {
  return WEEKDAY_PATTERNS.flatMap((pattern, weekday) =>
    findMentions<DayReference>(key, pattern, (_match, { start, end }) => {
      const before = getLineBefore(key, start);
      const after = getLineAfter(key, end);
      if (PAST.test(after) || ORDINAL_PREFIX.test(before)) return null;
      const isNextWeek = NEXT_WEEK.test(after) || /\b(?:next|tuan (?:sau|toi),?) $/.test(before);
      return {
        precision: 'relative',
        resolveDay(sentDay) {
          const offset = weekday - ((new Date(sentDay).getDay() + 6) % DAYS_PER_WEEK);
          return getDayStart(sentDay, isNextWeek || offset < 0 ? offset + DAYS_PER_WEEK : offset);
        },
      };
    }),
  );
}

function findRelativeDays(chat: ChatText): Mention<DayReference>[] {
  const createReference = (offset: number): DayReference => ({
    precision: 'relative',
    resolveDay: (sentDay) => getDayStart(sentDay, offset),
  });
  const words = RELATIVE_DAYS.flatMap(([pattern, offset]) =>
    findMentions(chat.key, pattern, ([word], span) =>
      isDayWord(chat, word, span) ? createReference(offset) : null,
    ),
  );
  const counts = findMentions(
    chat.key,
    /\b(?:(\d) (?:ngay|hom|bua) nua|in (\d) days)\b/g,
    (match) => createReference(Number(match[1] ?? match[2])),
  );
  return [...words, ...counts];
}

/** "Mai" is also a name and a flower, "một" is a number, and "này" means "this". */
function isDayWord({ text, key }: ChatText, word: string, { start, end }: Span): boolean {
  const writtenWord = text.slice(start, end);
  const before = getLineBefore(key, start);
  if (word === 'nay') return writtenWord.toLowerCase() === 'nay';
  if (word === 'mot') {
    return (
      writtenWord.toLowerCase() === 'mốt' ||
      (isSpelledAs(writtenWord, 'mốt') && /\b(?:ngay|sang|trua|chieu|toi) $/.test(before))
    );
  }
  if (word !== 'mai') return true;
  if (/m[ãạáà]i/i.test(writtenWord) || /^ vang\b/.test(getLineAfter(key, end))) return false;
  if (writtenWord !== 'Mai')
    return !FLOWER_PREFIX.test(before) || /\b(?:giao|lay|ship) hoa $/.test(before);
  return (
    !NAME_PREFIX.test(before) &&
    /(?:^|[.,:!?] |(?:ngay|sang|trua|chieu|toi) )$/.test(before) &&
    !/^ \p{Lu}/u.test(text.slice(end, end + 2))
  );
}

function findOccasions({ key }: ChatText): Mention<DayReference>[] {
  return OCCASIONS.flatMap(([pattern, day, month]) =>
    findMentions<DayReference>(key, pattern, () => ({
      precision: 'occasion',
      resolveDay: (sentDay) => resolveDate(sentDay, day, month),
    })),
  );
}
