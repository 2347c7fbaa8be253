import { DAY_MS, getDayStart } from '../dates';
import { findLunarDate, type LunarDate } from '../lunar';
import { findMentions, isSpelledAs, type ChatText, type Mention } from './chatText';
import type { DayReference } from './days';

const MONTH_WORDS = 'gieng hai ba tu nam sau bay tam chin muoi _ chap'.split(' ');
const LUNAR_DAY = new RegExp(
  String.raw`\b(?:(?<fullMoon>ram)|(?<firstDays>mung|mong) (?<firstDay>\d\d?|mot)|(?:ngay )?(?<day>\d\d?))` +
    String.raw`(?:(?:/| thang )(?<month>\d\d?|${MONTH_WORDS.join('|')}))?` +
    String.raw`(?: \(?(?<marker>tet|am lich|al|am|chap))?\b`,
  'g',
);
const MAX_DAYS_AHEAD = 120;
/** "Mùng 2 Tết" is in the first month, and "28 Tết" is in the last. */
const LAST_DAY_AFTER_TET = 15;

/** Finds lunar days such as "rằm", "mùng 1", "23 tháng Chạp", "28 Tết" and "10/3 âm lịch". */
export function findLunarDays({ text, key }: ChatText): Mention<DayReference>[] {
  return findMentions<DayReference>(key, LUNAR_DAY, ({ groups = {} }, { start }) => {
    const { fullMoon, firstDays, firstDay, marker } = groups;
    const firstWord = text.slice(start, start + (fullMoon ?? firstDays ?? '').length);
    if (!['', 'rằm', 'mùng', 'mồng'].some((word) => isSpelledAs(firstWord, word))) return null;
    const hasLunarMonth = groups.month === 'gieng' || groups.month === 'chap';
    // "Mùng 8/3" and "mùng 8 tháng 3" are solar dates.
    const isLunar = fullMoon ?? marker ?? (hasLunarMonth || (firstDays && !groups.month));
    if (!isLunar) return null;

    const day = fullMoon ? 15 : Number(firstDay?.replace('mot', '1') ?? groups.day);
    const month = parseMonth(groups.month, marker, day);
    const isMatch = (date: LunarDate): boolean =>
      date.day === day && (month === null || date.month === month);
    return { precision: 'date', resolveDay: (sentDay) => findNextDay(sentDay, isMatch) };
  });
}

function parseMonth(
  month: string | undefined,
  marker: string | undefined,
  day: number,
): number | null {
  if (month !== undefined) return MONTH_WORDS.indexOf(month) + 1 || Number(month);
  if (marker === 'tet') return day <= LAST_DAY_AFTER_TET ? 1 : 12;
  return marker === 'chap' ? 12 : null;
}

function findNextDay(firstDay: number, isMatch: (date: LunarDate) => boolean): number | null {
  const date = new Date(firstDay);
  const firstDayNumber = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
  for (let offset = 0; offset <= MAX_DAYS_AHEAD; offset += 1) {
    const lunarDate = findLunarDate(firstDayNumber + offset);
    if (lunarDate && isMatch(lunarDate)) return getDayStart(firstDay, offset);
  }
  return null;
}
