import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import type { Order } from '../../src/domain/order';
import type { ProgressStatus } from '../../src/domain/status';
import type { Random } from './random';

export interface CustomerProfile {
  name: string;
  phone: string | null;
  note: string | null;
}

/** What happens to one order. The generator fills in whatever a plan leaves open. */
export interface OrderPlan {
  createdAt: number;
  dueAt: number;
  status: ProgressStatus;
  /** With `deposit`, the balance is paid on delivery. With `depositOnly` it stays due. */
  payment: 'prepaid' | 'deposit' | 'depositOnly' | 'onDelivery' | 'unpaid';
  /** `refunded` is a cancellation that returns what was paid. */
  ending?: 'cancelled' | 'refunded' | 'deleted';
  customer?: CustomerProfile;
  fields?: Partial<Order>;
}

export const OPENING_HOUR = 7;
export const CLOSING_HOUR = 20;
export const SLOT_MS = 30 * MINUTE_MS;

/** An hour that is listed several times is busier. */
const DUE_HOURS = [7, 8, 8, 9, 9, 9, 10, 10, 10, 11, 13, 14, 14, 15, 16, 16, 17, 17, 18, 18, 19];
const PAYMENT_PLANS = ['prepaid', 'prepaid', 'deposit', 'deposit', 'onDelivery'] as const;
/** Relative order volume from Sunday to Saturday. */
const WEEKDAY_WEIGHTS = [1.1, 0.7, 0.7, 0.8, 0.9, 1.2, 1.6];
/** Relative order volume on Valentine's Day, both Women's Days and Teachers' Day, by month/day. */
const PEAK_DAY_WEIGHTS: Record<string, number> = { '2/14': 9, '3/8': 11, '10/20': 12, '11/20': 8 };

/** Returns local midnight `dayOffset` days after `time`. Unlike moment, it is fast without a JIT. */
export function getMidnight(time: number, dayOffset: number): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

export function pickDueTime(random: Random, midnight: number): number {
  return midnight + random.pickItem(DUE_HOURS) * HOUR_MS + random.nextInteger(0, 1) * SLOT_MS;
}

/** Plans an order that is on schedule at `now`, and paid in full if it is delivered. */
export function planOrder(random: Random, dueAt: number, now: number): OrderPlan {
  const orderDay = getMidnight(Math.min(dueAt, now), -random.nextInteger(1, 3));
  return {
    createdAt: orderDay + random.nextInteger(OPENING_HOUR * 60, CLOSING_HOUR * 60) * MINUTE_MS,
    dueAt,
    status: getScheduledStatus(dueAt, now),
    payment: random.pickItem(PAYMENT_PLANS),
  };
}

/** Spreads exactly `orderCount` plans over the days from `firstDayOffset` to `lastDayOffset`. */
export function planPeriod(
  random: Random,
  period: { orderCount: number; firstDayOffset: number; lastDayOffset: number; now: number },
): OrderPlan[] {
  const { orderCount, firstDayOffset, lastDayOffset, now } = period;
  const dayCount = lastDayOffset - firstDayOffset + 1;
  let totalWeight = 0;
  const days = Array.from({ length: dayCount }, (_, dayIndex) => {
    const midnight = getMidnight(now, firstDayOffset + dayIndex);
    const growth = 1 + dayIndex / dayCount;
    totalWeight += getDayWeight(midnight) * growth * (0.7 + 0.6 * random.nextFraction());
    return { midnight, cumulativeWeight: totalWeight };
  });

  const plans: OrderPlan[] = [];
  for (const { midnight, cumulativeWeight } of days) {
    const cumulativeCount = Math.round((orderCount * cumulativeWeight) / totalWeight);
    while (plans.length < cumulativeCount) {
      plans.push(planOrder(random, pickDueTime(random, midnight), now));
    }
  }
  return plans;
}

function getDayWeight(midnight: number): number {
  const date = new Date(midnight);
  const peakWeight = PEAK_DAY_WEIGHTS[`${date.getMonth() + 1}/${date.getDate()}`];
  return peakWeight ?? WEEKDAY_WEIGHTS[date.getDay()] ?? 1;
}

function getScheduledStatus(dueAt: number, now: number): ProgressStatus {
  const remainingHours = (dueAt - now) / HOUR_MS;
  if (remainingHours <= 0) return 'delivered';
  if (remainingHours <= 1) return 'delivering';
  if (remainingHours <= 2) return 'awaiting_approval';
  return remainingHours <= 5 ? 'in_progress' : 'new';
}
