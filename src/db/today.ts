import { getDayStart } from '../domain/dates';
import type { OrderSummary } from '../domain/order';
import type { ProgressStatus } from '../domain/status';
import {
  UNPAID_PREVIEW_SIZE,
  UPCOMING_PREVIEW_SIZE,
  type TodayData,
  type TodayQuery,
  type UnpaidTotals,
} from '../domain/today';
import { queryUpcomingOrders } from './calendar';
import type { Reader } from './database';
import { queryOrderSummaries } from './orderSummaries';
import { IS_ACTIVE_ORDER, IS_OPEN_ORDER, IS_UNPAID_ORDER, queryOneRow } from './sql';

interface StatusCount {
  status: ProgressStatus;
  orderCount: number;
}

const OVERDUE_ORDERS = `INDEXED BY open_orders WHERE ${IS_OPEN_ORDER} AND due_at < ?`;
const DAY_ORDERS = `WHERE ${IS_ACTIVE_ORDER} AND due_at >= ? AND due_at < ?`;
const UNPAID_ORDERS = `INDEXED BY unpaid_orders WHERE ${IS_UNPAID_ORDER}`;
const MATCHES_STATUS = 'status = coalesce(?, status)';

export async function queryToday(reader: Reader, query: TodayQuery): Promise<TodayData> {
  const { dayStart, status } = query;
  const dayEnd = getDayStart(dayStart, 1);

  const overdueCounts = await countByStatus(reader, OVERDUE_ORDERS, [dayStart]);
  const dayCounts = await countByStatus(reader, DAY_ORDERS, [dayStart, dayEnd]);
  const newestOverdueOrders = await queryOrderSummaries(
    reader,
    `${OVERDUE_ORDERS} AND ${MATCHES_STATUS} ORDER BY due_at DESC, number DESC LIMIT ?`,
    [dayStart, status, query.overdueLimit],
  );
  const dayOrders = await queryOrderSummaries(
    reader,
    `${DAY_ORDERS} AND ${MATCHES_STATUS} ORDER BY status = 'delivered', due_at, number LIMIT ?`,
    [dayStart, dayEnd, status, query.dayLimit],
  );
  const upcomingOrders = await queryUpcomingOrders(reader, {
    start: dayEnd,
    limit: UPCOMING_PREVIEW_SIZE,
    offset: 0,
  });
  const { hasOrders } = await queryOneRow<{ hasOrders: number }>(
    reader,
    'SELECT EXISTS (SELECT 1 FROM orders WHERE deleted_at IS NULL) AS hasOrders',
  );

  const statusCounts = {
    new: 0,
    in_progress: 0,
    awaiting_approval: 0,
    delivering: 0,
    delivered: 0,
  };
  for (const count of [...overdueCounts, ...dayCounts]) {
    statusCounts[count.status] += count.orderCount;
  }
  return {
    statusCounts,
    overdueOrders: newestOverdueOrders.reverse(),
    overdueCount: sumCounts(overdueCounts, status),
    dayOrders,
    dayCount: sumCounts(dayCounts, status),
    unpaidOrders: await queryUnpaidPreview(reader),
    unpaidTotals: await queryUnpaidTotals(reader),
    upcomingOrders,
    hasOrders: hasOrders === 1,
  };
}

export function queryUnpaidTotals(reader: Reader): Promise<UnpaidTotals> {
  return queryOneRow<UnpaidTotals>(
    reader,
    `SELECT count(*) AS orderCount, coalesce(sum(total - paid_amount), 0) AS amount
     FROM orders ${UNPAID_ORDERS}`,
  );
}

async function queryUnpaidPreview(reader: Reader): Promise<OrderSummary[]> {
  const deliveredOrders = await queryOrderSummaries(
    reader,
    `${UNPAID_ORDERS} AND status = 'delivered' ORDER BY due_at DESC, number DESC LIMIT ?`,
    [UNPAID_PREVIEW_SIZE],
  );
  const openOrders = await queryOrderSummaries(
    reader,
    `${UNPAID_ORDERS} AND status <> 'delivered' ORDER BY due_at, number LIMIT ?`,
    [UNPAID_PREVIEW_SIZE - deliveredOrders.length],
  );
  return [...deliveredOrders, ...openOrders];
}

function countByStatus(reader: Reader, clause: string, bounds: number[]): Promise<StatusCount[]> {
  return reader.query<StatusCount>(
    `SELECT status, count(*) AS orderCount FROM orders ${clause} GROUP BY status`,
    bounds,
  );
}

function sumCounts(counts: readonly StatusCount[], status: ProgressStatus | null): number {
  return counts
    .filter((count) => status === null || count.status === status)
    .reduce((sum, count) => sum + count.orderCount, 0);
}
