import { useCallback, useState } from 'react';

import type { OrderSummary } from '../domain/order';
import { isOpenStatus } from '../domain/status';
import { useAndroidBack } from './useAndroidBack';

export interface OrderSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectableOrders: OrderSummary[];
  selectedOrders: OrderSummary[];
  /** Enters selection mode if needed. The function is stable. */
  toggleOrder(orderId: string): void;
  /** Enters selection mode with exactly these orders. */
  selectOrders(orders: readonly OrderSummary[]): void;
  endSelection(): void;
}

/** Selects among the open ones of `orders`. Android's back button ends the selection. */
export function useOrderSelection(orders: readonly OrderSummary[]): OrderSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useAndroidBack(selectedIds ? endSelection : null);

  const toggleOrder = useCallback((orderId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(orderId)) ids.add(orderId);
      return ids;
    });
  }, []);

  const selectableOrders = orders.filter((order) => isOpenStatus(order.status));
  return {
    selectedIds,
    selectableOrders,
    selectedOrders: selectableOrders.filter((order) => selectedIds?.has(order.id)),
    toggleOrder,
    selectOrders: (chosenOrders) => setSelectedIds(new Set(chosenOrders.map((order) => order.id))),
    endSelection,
  };
}
