import { getDayStart } from '../dates';
import type { OpenOrders, ReminderOrder } from './reminder';

const TIMELINE_DAY_COUNT = 7;
/** WidgetKit renders every entry ahead of time, within a small memory limit. */
export const MAX_TIMELINE_ENTRIES = 200;

interface WidgetSummary {
  /** Open orders that are due on the entry's day, late ones included. */
  todayCount: number;
  /** Open orders whose time has passed, on any day. */
  lateCount: number;
  nextOrder: ReminderOrder | null;
}

export interface WidgetEntry {
  startsAt: number;
  /** Null once the published data has run out, so that the widget never shows a wrong count. */
  summary: WidgetSummary | null;
}

/**
 * Returns what the widgets show from `now` on, with an entry at each due time and each midnight.
 * `openOrders` must begin no later than the start of today.
 */
export function computeWidgetTimeline(openOrders: OpenOrders, now: number): WidgetEntry[] {
  const { orders, earlierCount, completeUntil } = openOrders;
  const entries: WidgetEntry[] = [];
  let startsAt = now;

  for (let dayOffset = 0; dayOffset < TIMELINE_DAY_COUNT; dayOffset++) {
    const dayStart = getDayStart(now, dayOffset);
    const dayEnd = getDayStart(now, dayOffset + 1);
    if (dayEnd > completeUntil) break;
    const todayCount = countDueBefore(orders, dayEnd) - countDueBefore(orders, dayStart);

    while (startsAt < dayEnd && entries.length < MAX_TIMELINE_ENTRIES - 1) {
      const passedCount = countDueBefore(orders, startsAt + 1);
      const nextOrder = orders[passedCount] ?? null;
      const summary = { todayCount, lateCount: earlierCount + passedCount, nextOrder };
      entries.push({ startsAt, summary });
      // With nothing ahead, this entry stays right for ever.
      if (todayCount === 0 && !nextOrder) return entries;
      startsAt = Math.min(nextOrder?.dueAt ?? dayEnd, dayEnd);
    }
  }
  return [...entries, { startsAt, summary: null }];
}

/** A binary search: `orders` is in due order. */
function countDueBefore(orders: readonly ReminderOrder[], time: number): number {
  let lowerBound = 0;
  let upperBound = orders.length;
  while (lowerBound < upperBound) {
    const index = Math.floor((lowerBound + upperBound) / 2);
    if ((orders[index]?.dueAt ?? Infinity) < time) lowerBound = index + 1;
    else upperBound = index;
  }
  return lowerBound;
}
