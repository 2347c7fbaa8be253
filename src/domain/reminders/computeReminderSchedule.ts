import { DAY_MS, getDayStart, HOUR_MS, MINUTE_MS, setClockTime } from '../dates';
import {
  LATE_DELAY_MS,
  UNPAID_REMINDER_HOUR,
  type DeliveredOrder,
  type OpenOrders,
  type OrderReminder,
  type Reminder,
  type ReminderType,
} from './reminder';

/** iOS keeps 64 pending notifications and drops the rest without an error. */
const MAX_SCHEDULED_REMINDERS = 60;

/** Merging gets coarser until the schedule reaches this far ahead. */
const COVERAGE_MS = 2 * DAY_MS;
const MERGE_WINDOWS_MS = [5, 15, 30, 60, 120].map((minutes) => minutes * MINUTE_MS);
/** Splits `COVERAGE_MS` into at most 13 windows for each type, which always fit. */
const WIDEST_MERGE_WINDOW_MS = 4 * HOUR_MS;

/** An order that was due up to this long ago can still be part of a pending late reminder. */
export const REMINDER_LOOKBACK_MS = LATE_DELAY_MS + WIDEST_MERGE_WINDOW_MS;

export interface ReminderInput {
  openOrders: OpenOrders;
  /** Delivered orders with an amount due. */
  unpaidOrders: readonly DeliveredOrder[];
  leadMinutes: number;
  mutedTypes: readonly ReminderType[];
  now: number;
}

/** Returns the reminders to hand to the system, earliest first. None has a time that has passed. */
export function computeReminderSchedule(input: ReminderInput): Reminder[] {
  const reminders = fitReminders(listExactReminders(input), input.now);
  const refillAt = findRefillTime(reminders, input);
  if (refillAt === null) return reminders;
  const keptReminders = reminders
    .slice(0, MAX_SCHEDULED_REMINDERS - 1)
    .filter(({ fireAt }) => fireAt <= refillAt);
  return [...keptReminders, { type: 'refill', fireAt: refillAt }];
}

function listExactReminders(input: ReminderInput): OrderReminder[] {
  const reminders: OrderReminder[] = [];
  for (const order of input.openOrders.orders) {
    const leadTime = order.dueAt - input.leadMinutes * MINUTE_MS;
    reminders.push({ type: 'before_delivery', fireAt: leadTime, orders: [order] });
    reminders.push({ type: 'late', fireAt: order.dueAt + LATE_DELAY_MS, orders: [order] });
  }
  for (const order of input.unpaidOrders) {
    const fireAt = setClockTime(getDayStart(order.deliveredAt, 1), UNPAID_REMINDER_HOUR, 0);
    reminders.push({ type: 'unpaid', fireAt, orders: [order] });
  }
  return reminders.filter(({ type }) => !input.mutedTypes.includes(type)).sort(compareFireTimes);
}

/** Keeps exact times when they fit, and otherwise merges as little as `COVERAGE_MS` allows. */
function fitReminders(exactReminders: readonly OrderReminder[], now: number): OrderReminder[] {
  const pendingReminders = exactReminders.filter(({ fireAt }) => fireAt > now);
  if (pendingReminders.length <= MAX_SCHEDULED_REMINDERS) return pendingReminders;

  for (const windowMs of MERGE_WINDOWS_MS) {
    const reminders = mergeReminders(exactReminders, windowMs, now);
    if (getOverflowTime(reminders) > now + COVERAGE_MS) return reminders;
  }
  return mergeReminders(exactReminders, WIDEST_MERGE_WINDOW_MS, now);
}

/**
 * Joins the reminders of one type within each window. Windows are fixed on the clock, so that a new
 * order changes only its own. A merged before-delivery reminder fires with its first order, and so
 * never after a lead time. A merged late reminder waits for its last order, so that all are late.
 */
function mergeReminders(
  exactReminders: readonly OrderReminder[],
  windowMs: number,
  now: number,
): OrderReminder[] {
  const remindersByWindow = new Map<string, OrderReminder>();
  for (const { type, fireAt, orders } of exactReminders) {
    if (fireAt <= now && type !== 'late') continue;
    const windowKey = `${type}:${Math.floor(fireAt / windowMs)}`;
    const mergedReminder = remindersByWindow.get(windowKey);
    if (mergedReminder) {
      mergedReminder.orders.push(orders[0]);
      if (type === 'late') mergedReminder.fireAt = fireAt;
    } else {
      remindersByWindow.set(windowKey, { type, fireAt, orders: [orders[0]] });
    }
  }
  return [...remindersByWindow.values()]
    .filter(({ fireAt }) => fireAt > now)
    .sort(compareFireTimes);
}

/** Returns the time of the first reminder that does not fit beside the refill reminder. */
function getOverflowTime(reminders: readonly OrderReminder[]): number {
  if (reminders.length <= MAX_SCHEDULED_REMINDERS) return Infinity;
  return reminders[MAX_SCHEDULED_REMINDERS - 1]?.fireAt ?? Infinity;
}

/** Returns the first time at which a reminder is missing, for lack of room or of its order. */
function findRefillTime(reminders: readonly OrderReminder[], input: ReminderInput): number | null {
  const firstUnreadTime = input.openOrders.completeUntil - input.leadMinutes * MINUTE_MS;
  const refillAt = Math.min(
    getOverflowTime(reminders),
    firstUnreadTime > input.now ? firstUnreadTime : Infinity,
  );
  return reminders.length > 0 && refillAt < Infinity ? refillAt : null;
}

function compareFireTimes(first: OrderReminder, second: OrderReminder): number {
  return first.fireAt - second.fireAt;
}
