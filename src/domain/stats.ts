import { getDayStart, type TimeRange } from './dates';
import type { PaymentMethod } from './payment';
import { getPeriod, type Period } from './period';
import { getLocalDayNumber } from './utcOffsets';

export const BEST_SELLER_COUNT = 5;

/** Orders count by `dueAt`, without cancelled or deleted ones. Payments count by `paidAt`. */
export interface PeriodTotals {
  revenue: number;
  orderCount: number;
  /** Net of refunds, without voided payments or those of deleted orders. */
  collected: number;
  collectedByMethod: Record<PaymentMethod, number>;
  /** The sum of positive balances, so an overpayment never hides a debt. */
  outstanding: number;
}

interface RevenueBucket {
  start: number;
  revenue: number;
}

export interface BestSeller {
  description: string;
  quantity: number;
}

export interface CustomerCounts {
  customerCount: number;
  /** The period's customers who have two or more orders at any time. */
  returningCount: number;
}

export interface Stats extends CustomerCounts {
  period: Period;
  totals: PeriodTotals;
  previousTotals: PeriodTotals;
  revenueBuckets: RevenueBucket[];
  bestSellers: BestSeller[];
  /** Order counts from Monday to Sunday. */
  weekdayCounts: number[];
  /** Order counts for the local hours 0 to 23. */
  hourCounts: number[];
}

export interface DayTotals {
  /** As `getLocalDayNumber` returns it. */
  dayNumber: number;
  orderCount: number;
  revenue: number;
}

/** Day number 0, 1 January 1970, was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;
const USUAL_OPENING_HOUR = 7;
const USUAL_CLOSING_HOUR = 19;

/** Returns what one bar of the revenue chart spans. */
export function getBucketUnit({ unit }: Period): 'day' | 'week' | 'month' {
  if (unit === 'year') return 'month';
  return unit === 'quarter' ? 'week' : 'day';
}

export function sumRevenueByBucket(period: Period, days: readonly DayTotals[]): RevenueBucket[] {
  return listBucketRanges(period).map(({ start, end }) => {
    const startDay = getLocalDayNumber(start);
    const endDay = getLocalDayNumber(end);
    let revenue = 0;
    for (const day of days) {
      if (day.dayNumber >= startDay && day.dayNumber < endDay) revenue += day.revenue;
    }
    return { start, revenue };
  });
}

/** The first and last week of a quarter are cut off at its bounds. */
function listBucketRanges(period: Period): TimeRange[] {
  const unit = getBucketUnit(period);
  const ranges: TimeRange[] = [];
  let start = period.start;
  while (start < period.end) {
    const end = unit === 'day' ? getDayStart(start, 1) : getPeriod(unit, start).end;
    ranges.push({ start, end: Math.min(end, period.end) });
    start = end;
  }
  return ranges;
}

export function countOrdersByWeekday(days: readonly DayTotals[]): number[] {
  const counts = [0, 0, 0, 0, 0, 0, 0];
  for (const { dayNumber, orderCount } of days) {
    const weekdayIndex = (dayNumber + EPOCH_WEEKDAY_INDEX) % 7;
    counts[weekdayIndex] = (counts[weekdayIndex] ?? 0) + orderCount;
  }
  return counts;
}

/** Returns the usual opening hours, extended to every hour that has an order. */
export function listChartHours(hourCounts: readonly number[]): number[] {
  const busyHours = hourCounts.flatMap((orderCount, hour) => (orderCount > 0 ? [hour] : []));
  const firstHour = Math.min(USUAL_OPENING_HOUR, ...busyHours);
  const lastHour = Math.max(USUAL_CLOSING_HOUR, ...busyHours);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
}

/** Returns the rounded change in percent, or null when `previous` is no base for one. */
export function computePercentChange(current: number, previous: number): number | null {
  return previous > 0 ? Math.round(((current - previous) / previous) * 100) : null;
}

/** Returns null for a period without customers. */
export function computeReturningPercent(counts: CustomerCounts): number | null {
  const { customerCount, returningCount } = counts;
  return customerCount > 0 ? Math.round((returningCount / customerCount) * 100) : null;
}

export function hasPayments({ collectedByMethod }: PeriodTotals): boolean {
  return Object.values(collectedByMethod).some((amount) => amount !== 0);
}
