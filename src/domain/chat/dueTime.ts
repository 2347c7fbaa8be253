import moment from 'moment';

import { getDayStart, HOUR_MS, MINUTE_MS, setClockTime } from '../dates';
import {
  compilePrefix,
  compileSuffix,
  compileTerms,
  getClauseBefore,
  getLineAfter,
  getLineAround,
  MASK,
  maskSpans,
  type ChatText,
  type Mention,
  type Span,
} from './chatText';
import { findDayParts, type ClockTime, type DayPart } from './clockTimes';
import { findDays, type DayReference } from './days';
import { findLunarDays } from './lunarDays';
import type { OrderDetails } from './orderDetails';
import { CORRECTION_TERMS, DELIVERY_TERMS } from './vocabulary';

const DELIVERY = compileTerms(`${DELIVERY_TERMS}, ${CORRECTION_TERMS}, chốt, qua, tới`);
const CORRECTION = compileTerms(CORRECTION_TERMS);
/** The time of one of these is never the handover's. */
const ERRAND =
  compileTerms(`ck, chuyển khoản, chuyển tiền, cọc, thanh toán, trả tiền, gửi (?:hình|ảnh),
  chụp (?:hình|ảnh), báo (?:lại|giờ|sau), hoa về, hàng về, mới về, pay, transfer`);
/** The time of one of these stands in only when the chat has no other. */
const EVENT =
  compileTerms(`bắt đầu, khai mạc, làm lễ, lễ (?:viếng|cưới), tiệc, đi làm, đi vắng, mở cửa,
  (?:đi|bận) họp, tan (?:làm|ca), sinh nhật, sn, đám (?:cưới|giỗ), động quan, di quan, starts?, begins?,
  leaves?, birthday`);
const HANDOVER = compileTerms('giao, ship, lấy, ghé, deliver');
const NEGATION =
  compileSuffix(`(?:không|ko|k|chứ không) phải, thay vì, đừng (?:giao|tới)(?: trước| sau| lúc)?, đổi từ,
  not, instead of, (?:không|ko) (?:kịp|giao)`);
const REFUSAL = compilePrefix(
  '(?:thì )?(?:em |shop |bên em )?(?:không|ko|k) (?:kịp|được|đc), (?:shop |em )?(?:kín|full)',
);
const UNRESOLVED_DAY = compileTerms(
  'tuần (?:sau|tới), cuối tuần, tháng (?:sau|tới), tết, hôm (?:đó|qua), next, weekend',
);
const DELAY_PATTERNS = [
  /\b(\d\d?) ?(tieng|gio|h|phut|p) nua\b/,
  /\b(?:in|within|trong(?: vong)?) (\d\d?) ?(tieng|hour|phut|min)/,
];
const EVENT_PENALTY = -4;
const BARE_CLOCK = /^[\d:]+ ?(?:am|pm|sa|ch)?$/;
/** An hour below this without a day part is in the afternoon: no shop delivers at 3 at night. */
const FIRST_MORNING_HOUR = 6;

interface DueTimeInput {
  /** The chat with `times` and the address masked. */
  chat: ChatText;
  times: Mention<ClockTime>[];
  timestamps: Mention<string>[];
  now: number;
}

export function chooseDueTime({
  chat,
  times,
  timestamps,
  now,
}: DueTimeInput): Pick<OrderDetails, 'dueAt' | 'dueDate'> {
  const lunarDays = findLunarDays(chat);
  const days = [...lunarDays, ...findDays(maskSpans(chat, lunarDays))].sort(
    (first, second) => first.start - second.start,
  );
  const time = chooseMention(chat, times, () => 0);
  const dayMention = chooseDay(chat, days, time);
  const today = getDayStart(now);

  if (!dayMention && !time) return findDelay(chat, now);
  if (!dayMention && time && !isToday(chat, times)) return {};
  const day = dayMention
    ? dayMention.value.resolveDay(findSentDay(timestamps, dayMention, today))
    : today;
  if (day === null || day < today) return {};
  if (!time) return { dueDate: moment(day).format('YYYY-MM-DD') };

  const dayPart = time.value.dayPart ?? findImpliedDayPart(chat, times, time, dayMention);
  const hour = convertHour(time.value.hour, dayPart);
  let dueAt = setClockTime(day, hour, 0) + time.value.minute * MINUTE_MS;
  // At 14:00, "7h" today is in the evening.
  if (dueAt < now && dayPart === null && hour < 10) dueAt += 12 * HOUR_MS;
  return dayMention || dueAt > now ? { dueAt: moment(dueAt).format() } : {};
}

/** Returns the last of the most relevant mentions, since a later message corrects an earlier one. */
function chooseMention<Value>(
  { key }: ChatText,
  mentions: Mention<Value>[],
  getBonus: (mention: Mention<Value>) => number,
): Mention<Value> | undefined {
  let best: { mention: Mention<Value>; score: number } | undefined;
  for (const mention of mentions) {
    const before = getClauseBefore(key, mention.start);
    const [after = ''] = getLineAfter(key, mention.end).split(/[,;.] /, 1);
    if (NEGATION.test(before) || REFUSAL.test(after)) continue;
    const clause = `${before} ${after}`;
    const isHandover = HANDOVER.test(clause);
    if (!isHandover && ERRAND.test(clause)) continue;
    const score = getBonus(mention) + (!isHandover && EVENT.test(clause) ? EVENT_PENALTY : 0);
    if (!best || score >= best.score) best = { mention, score };
  }
  return best?.mention;
}

function chooseDay(
  chat: ChatText,
  days: Mention<DayReference>[],
  time: Span | undefined,
): Mention<DayReference> | undefined {
  const day = chooseMention(chat, days, (mention) => {
    if (mention.value.precision === 'occasion') return -2;
    const line = getLineAround(chat.key, mention);
    if (CORRECTION.test(line) || (time && isSameLine(chat, mention, time))) return 2;
    return DELIVERY.test(line) || line.includes(MASK) ? 1 : 0;
  });
  if (!day || CORRECTION.test(getLineAround(chat.key, day))) return day;
  // In "8/3 (thứ hai)" the date decides.
  const isNearbyDate = (other: Mention<DayReference>): boolean =>
    other.value.precision === 'date' &&
    other.end <= day.start &&
    /^[ ,(]*(?:la |tuc )?$/.test(chat.key.slice(other.end, Math.min(day.start, other.end + 12)));
  return day.value.precision === 'date' ? day : (days.find(isNearbyDate) ?? day);
}

/** A time without a day is today's only where its line is about the handover. */
function isToday({ key }: ChatText, times: Span[]): boolean {
  return times.some((time) => DELIVERY.test(getLineAround(key, time))) && !UNRESOLVED_DAY.test(key);
}

function isSameLine({ key }: ChatText, first: Span, second: Span): boolean {
  const distance = Math.abs(first.start - second.start);
  return getLineAfter(key, Math.min(first.start, second.start)).length >= distance;
}

/** "Mai" counts from the day of the time stamp above the message. */
function findSentDay(timestamps: Mention<string>[], { start }: Span, today: number): number {
  const stamp =
    timestamps.filter((item) => item.start <= start && !BARE_CLOCK.test(item.value)).at(-1)
      ?.value ?? '';
  if (/hom qua|yesterday/.test(stamp)) return getDayStart(today, -1);
  const date = moment(/\d+\/\d+\/\d{4}/.exec(stamp)?.[0] ?? '', 'D/M/YYYY');
  return date.isValid() ? Math.min(today, date.valueOf()) : today;
}

/** "Chiều mai" on another line, or the "3h chiều" that "4h" corrects, gives the half of the day. */
function findImpliedDayPart(
  chat: ChatText,
  times: Mention<ClockTime>[],
  time: Mention<ClockTime>,
  day: Span | undefined,
): DayPart | null {
  const similarTime = times.find(
    ({ value }) => value.dayPart !== null && Math.abs((value.hour % 12) - time.value.hour) <= 2,
  );
  const partOfDay =
    day && findDayParts(chat).find((part) => Math.abs(part.start - day.start) <= 10);
  return partOfDay?.value ?? similarTime?.value.dayPart ?? null;
}

function convertHour(hour: number, dayPart: DayPart | null): number {
  if (hour >= 12 || dayPart === 'morning') return hour;
  if (dayPart === null || dayPart === 'noon')
    return hour > 0 && hour < FIRST_MORNING_HOUR ? hour + 12 : hour;
  return hour === 0 ? 0 : hour + 12;
}

function findDelay({ key }: ChatText, now: number): Pick<OrderDetails, 'dueAt'> {
  const [, count, unit = ''] =
    DELAY_PATTERNS.map((pattern) => pattern.exec(key)).find(Boolean) ?? [];
  if (count === undefined) return {};
  const delayMs = Number(count) * (/^(?:p|min)/.test(unit) ? MINUTE_MS : HOUR_MS);
  return {
    dueAt: moment(now + delayMs)
      .startOf('minute')
      .format(),
  };
}
