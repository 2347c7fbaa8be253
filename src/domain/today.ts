import type { OrderSummary } from './order';
import { isLate, isOpenStatus, OPEN_STATUSES, type ProgressStatus } from './status';

export interface UnpaidTotals {
  orderCount: number;
  amount: number;
}

export interface TodayData {
  /** Today's orders and the open orders of earlier days, by status. */
  statusCounts: Record<ProgressStatus, number>;
  /** A page of the open orders of earlier days: the most recent ones, in time order. */
  overdueOrders: OrderSummary[];
  overdueCount: number;
  /** A page of today's orders that are not cancelled: open ones first, each part in time order. */
  dayOrders: OrderSummary[];
  dayCount: number;
  /** Delivered orders first, then balances on open orders. */
  unpaidOrders: OrderSummary[];
  unpaidTotals: UnpaidTotals;
  upcomingOrders: OrderSummary[];
  hasOrders: boolean;
}

export interface TodayFilter {
  overdueLimit: number;
  dayLimit: number;
  /** Limits the late and today's orders to one status. */
  status: ProgressStatus | null;
}

export interface TodayQuery extends TodayFilter {
  dayStart: number;
}

export const OVERDUE_PAGE_SIZE = 20;
/** One page holds a whole peak day. */
export const DAY_PAGE_SIZE = 200;
export const UNPAID_PREVIEW_SIZE = 5;
export const UPCOMING_PREVIEW_SIZE = 3;

export const DEFAULT_TODAY_FILTER: TodayFilter = {
  overdueLimit: OVERDUE_PAGE_SIZE,
  dayLimit: DAY_PAGE_SIZE,
  status: null,
};

interface TodayGroups {
  lateOrders: OrderSummary[];
  /** Includes overdue orders beyond the loaded page. */
  lateCount: number;
  pendingOrders: OrderSummary[];
  deliveredOrders: OrderSummary[];
}

/** Splits the loaded orders at `now`, so a due time can pass without another query. */
export function groupTodayOrders(today: TodayData, now: number): TodayGroups {
  const lateToday = today.dayOrders.filter((order) => isLate(order, now));
  return {
    lateOrders: [...today.overdueOrders, ...lateToday],
    lateCount: today.overdueCount + lateToday.length,
    pendingOrders: today.dayOrders.filter(
      (order) => isOpenStatus(order.status) && !isLate(order, now),
    ),
    deliveredOrders: today.dayOrders.filter((order) => order.status === 'delivered'),
  };
}

export function countOpenOrders(statusCounts: TodayData['statusCounts']): number {
  return OPEN_STATUSES.reduce((sum, status) => sum + statusCounts[status], 0);
}
