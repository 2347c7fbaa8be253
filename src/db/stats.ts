import { DAY_MS, HOUR_MS, type TimeRange } from '../domain/dates';
import { PAYMENT_METHODS } from '../domain/payment';
import { shiftPeriod, type Period } from '../domain/period';
import {
  BEST_SELLER_COUNT,
  countOrdersByWeekday,
  sumRevenueByBucket,
  type BestSeller,
  type CustomerCounts,
  type DayTotals,
  type PeriodTotals,
  type Stats,
} from '../domain/stats';
import { splitByUtcOffset, type OffsetRange } from '../domain/utcOffsets';
import type { Reader } from './database';
import { IS_ACTIVE_ORDER, queryOneRow } from './sql';

const PERIOD_ORDERS = `orders INDEXED BY orders_by_due_time
  WHERE ${IS_ACTIVE_ORDER} AND due_at >= ? AND due_at < ?`;
/** Some drivers bind every number as REAL, and the divisions below must be integer ones. */
const LOCAL_DUE_TIME = '(due_at + CAST(? AS INTEGER))';

export async function queryStats(reader: Reader, period: Period): Promise<Stats> {
  const offsetRanges = splitByUtcOffset(period);
  const days = await queryDayTotals(reader, offsetRanges);
  return {
    period,
    totals: await queryPeriodTotals(reader, period),
    previousTotals: await queryPeriodTotals(reader, shiftPeriod(period, -1)),
    revenueBuckets: sumRevenueByBucket(period, days),
    bestSellers: await queryBestSellers(reader, period),
    weekdayCounts: countOrdersByWeekday(days),
    hourCounts: await queryHourCounts(reader, offsetRanges),
    ...(await queryCustomerCounts(reader, period)),
  };
}

export async function queryPeriodTotals(reader: Reader, range: TimeRange): Promise<PeriodTotals> {
  const orderTotals = await queryOneRow<Omit<PeriodTotals, 'collected' | 'collectedByMethod'>>(
    reader,
    `SELECT coalesce(sum(total), 0) AS revenue, count(*) AS orderCount,
       coalesce(sum(max(total - paid_amount, 0)), 0) AS outstanding
     FROM ${PERIOD_ORDERS}`,
    [range.start, range.end],
  );
  const methodSums = PAYMENT_METHODS.map(
    (method) => `coalesce(sum(amount) FILTER (WHERE method = '${method}'), 0) AS ${method}`,
  );
  // Excluding the few deleted orders is much faster than a join to each payment's order.
  const collectedByMethod = await queryOneRow<PeriodTotals['collectedByMethod']>(
    reader,
    `SELECT ${methodSums.join(', ')} FROM payments INDEXED BY payments_by_time
     WHERE voided_at IS NULL AND paid_at >= ? AND paid_at < ? AND order_id NOT IN (
       SELECT id FROM orders WHERE deleted_at IS NOT NULL
     )`,
    [range.start, range.end],
  );
  const collected = PAYMENT_METHODS.reduce((sum, method) => sum + collectedByMethod[method], 0);
  return { ...orderTotals, collected, collectedByMethod };
}

/** A day on which the UTC offset changes has two rows. */
async function queryDayTotals(reader: Reader, ranges: OffsetRange[]): Promise<DayTotals[]> {
  const days: DayTotals[] = [];
  for (const { start, end, utcOffsetMs } of ranges) {
    const rows = await reader.query<DayTotals>(
      `SELECT ${LOCAL_DUE_TIME} / ${DAY_MS} AS dayNumber, count(*) AS orderCount,
         sum(total) AS revenue
       FROM ${PERIOD_ORDERS} GROUP BY dayNumber`,
      [utcOffsetMs, start, end],
    );
    days.push(...rows);
  }
  return days;
}

async function queryHourCounts(reader: Reader, ranges: OffsetRange[]): Promise<number[]> {
  const counts = new Array<number>(24).fill(0);
  for (const { start, end, utcOffsetMs } of ranges) {
    const rows = await reader.query<{ hour: number; orderCount: number }>(
      `SELECT ${LOCAL_DUE_TIME} / ${HOUR_MS} % 24 AS hour, count(*) AS orderCount
       FROM ${PERIOD_ORDERS} GROUP BY hour`,
      [utcOffsetMs, start, end],
    );
    for (const { hour, orderCount } of rows) counts[hour] = (counts[hour] ?? 0) + orderCount;
  }
  return counts;
}

/** Descriptions that differ only in case or diacritics count as one, under the latest spelling. */
function queryBestSellers(reader: Reader, { start, end }: TimeRange): Promise<BestSeller[]> {
  return reader.query<BestSeller>(
    `SELECT quantity, (
       SELECT description FROM order_lines
       WHERE description_key = ranking.description_key AND due_at < ?
       ORDER BY due_at DESC, order_id DESC, line_index DESC LIMIT 1
     ) AS description
     FROM (
       SELECT description_key, sum(qty) AS quantity FROM order_lines
       WHERE due_at >= ? AND due_at < ? AND description_key <> ''
       GROUP BY description_key ORDER BY quantity DESC, description_key LIMIT ?
     ) AS ranking
     ORDER BY quantity DESC, description_key`,
    [end, start, end, BEST_SELLER_COUNT],
  );
}

function queryCustomerCounts(reader: Reader, { start, end }: TimeRange): Promise<CustomerCounts> {
  return queryOneRow<CustomerCounts>(
    reader,
    `SELECT count(*) AS customerCount, count(*) FILTER (WHERE orderCount > 1 OR (
       SELECT 1 FROM orders INDEXED BY orders_by_customer
       WHERE customer_id = customerId AND ${IS_ACTIVE_ORDER} LIMIT 1 OFFSET 1
     )) AS returningCount
     FROM (
       SELECT customer_id AS customerId, count(*) AS orderCount
       FROM ${PERIOD_ORDERS} GROUP BY customer_id
     )`,
    [start, end],
  );
}
