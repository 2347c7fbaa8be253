import type { ReactElement, ReactNode } from 'react';

import { groupByDueDay } from '../domain/calendar';
import type { OrderSummary } from '../domain/order';
import { useFormatters } from '../hooks/useFormatters';
import { useTodayStart } from '../store/hooks';
import { OrderList } from './OrderList';

interface OrdersByDayListProps {
  orders: readonly OrderSummary[];
  /** The list returns to its top when this changes. */
  queryKey?: string;
  emptyState: ReactElement;
  onEndReached: () => void;
}

export function OrdersByDayList({
  orders,
  emptyState,
  ...listProps
}: OrdersByDayListProps): ReactNode {
  const { formatRelativeDay } = useFormatters();
  const todayStart = useTodayStart();
  if (orders.length === 0) return emptyState;
  const sections = groupByDueDay(orders).map(({ dayStart, rows }, index) => ({
    key: String(index),
    title: formatRelativeDay(dayStart, todayStart),
    orders: rows,
  }));
  return <OrderList sections={sections} {...listProps} />;
}
