import type { DayCounts } from '../domain/calendar';
import { DAY_MS, getDayStart, type TimeRange } from '../domain/dates';
import type { OrderSummary } from '../domain/order';
import { splitByUtcOffset } from '../domain/utcOffsets';
import type { Reader } from './database';
import { queryOrderSummaries } from './orderSummaries';
import { IS_ACTIVE_ORDER, IS_OPEN_ORDER, type Page } from './sql';

/** Counts the orders that are not cancelled. */
export async function queryDayCounts(reader: Reader, range: TimeRange): Promise<DayCounts> {
  const counts: DayCounts = {};
  for (const { start, end, utcOffsetMs } of splitByUtcOffset(range)) {
    const rows = await reader.query<{ dayNumber: number; orderCount: number }>(
      `SELECT (due_at + CAST(? AS INTEGER)) / ${DAY_MS} AS dayNumber, count(*) AS orderCount
       FROM orders WHERE ${IS_ACTIVE_ORDER} AND due_at >= ? AND due_at < ? GROUP BY dayNumber`,
      [utcOffsetMs, start, end],
    );
    // The day of a daylight-saving change spans two parts.
    for (const { dayNumber, orderCount } of rows)
      counts[dayNumber] = (counts[dayNumber] ?? 0) + orderCount;
  }
  return counts;
}

export function queryDayOrders(
  reader: Reader,
  { dayStart, limit }: { dayStart: number; limit: number },
): Promise<OrderSummary[]> {
  return queryOrderSummaries(
    reader,
    `WHERE ${IS_ACTIVE_ORDER} AND due_at >= ? AND due_at < ? ORDER BY due_at, number LIMIT ?`,
    [dayStart, getDayStart(dayStart, 1), limit],
  );
}

/** Returns a page of the open orders that are due from `start` on. */
export function queryUpcomingOrders(
  reader: Reader,
  { start, limit, offset }: { start: number } & Page,
): Promise<OrderSummary[]> {
  return queryOrderSummaries(
    reader,
    `INDEXED BY open_orders WHERE ${IS_OPEN_ORDER} AND due_at >= ?
     ORDER BY due_at, number, id LIMIT ? OFFSET ?`,
    [start, limit, offset],
  );
}
