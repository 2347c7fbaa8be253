import { countDaysBetween, getDayStart, type TimeRange } from './dates';
import { findLunarDate, type LunarDate } from './lunar';
import type { OrderSummary } from './order';
import { findPeakDay, type PeakDay } from './peakDays';
import { getLocalDayNumber } from './utcOffsets';

/** Order counts by local day number. */
export type DayCounts = Record<number, number>;

export interface CalendarDay {
  dayStart: number;
  dayNumber: number;
  lunarDate: LunarDate | null;
  peakDay: PeakDay | null;
}

interface DayGroup<Row> {
  dayStart: number;
  rows: Row[];
}

/** Lunar dates and peak days are Vietnam's, so they are shown only for a VND shop. */
export function createCalendarDay(dayStart: number, currency: string): CalendarDay {
  const dayNumber = getLocalDayNumber(dayStart);
  const isVietnamese = currency === 'VND';
  return {
    dayStart,
    dayNumber,
    lunarDate: isVietnamese ? findLunarDate(dayNumber) : null,
    peakDay: isVietnamese ? findPeakDay(dayNumber) : null,
  };
}

/** Returns the month's weeks from Monday to Sunday, with null for days of other months. */
export function listMonthWeeks(month: TimeRange, currency: string): (CalendarDay | null)[][] {
  const dayCount = countDaysBetween(month.start, month.end);
  const leadingCount = (new Date(month.start).getDay() + 6) % 7;
  const weekCount = Math.ceil((leadingCount + dayCount) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, weekdayIndex) => {
      const dayIndex = weekIndex * 7 + weekdayIndex - leadingCount;
      const isInMonth = dayIndex >= 0 && dayIndex < dayCount;
      return isInMonth ? createCalendarDay(getDayStart(month.start, dayIndex), currency) : null;
    }),
  );
}

/** Groups consecutive rows that are due on the same day. */
export function groupByDueDay<Row extends Pick<OrderSummary, 'dueAt'>>(
  rows: readonly Row[],
): DayGroup<Row>[] {
  const groups: DayGroup<Row>[] = [];
  for (const row of rows) {
    const lastGroup = groups.at(-1);
    if (lastGroup && getLocalDayNumber(lastGroup.dayStart) === getLocalDayNumber(row.dueAt)) {
      lastGroup.rows.push(row);
    } else {
      groups.push({ dayStart: getDayStart(row.dueAt), rows: [row] });
    }
  }
  return groups;
}
