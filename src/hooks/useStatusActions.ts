import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../domain/order';
import {
  getNextStatus,
  getPreviousStatus,
  planStatusChanges,
  reverseStatusChange,
  type StatusChange,
} from '../domain/status';
import { useServices } from '../services/useServices';
import { useChangeStatusesMutation } from '../store/orders';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useFormatters } from './useFormatters';
import { useToast } from './useToast';

export type MovableOrder = Pick<OrderSummary, 'id' | 'displayNumber' | 'status' | 'fulfilment'>;

/** Each action resolves to whether it was saved. */
export interface StatusActions {
  advanceOrder(order: MovableOrder): Promise<boolean>;
  advanceOrders(orders: readonly MovableOrder[]): Promise<boolean>;
  stepOrderBack(order: MovableOrder): Promise<boolean>;
}

/** Each action is one transaction, with a haptic tick and one Undo. The functions are stable. */
export function useStatusActions(): StatusActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const formatters = useFormatters();
  const toast = useToast();
  const checkDoubleTap = useDoubleTapGuard();
  const [changeStatuses] = useChangeStatusesMutation({ selectFromResult: () => ({}) });

  return useMemo(() => {
    function describeChanges(orders: readonly MovableOrder[], changes: StatusChange[]): string {
      const [[order], [change]] = [orders, changes];
      if (orders.length > 1 || !order || !change)
        return t('peakDay.advanced', { count: changes.length });
      const status = formatters.formatStatus(change.toStatus, order.fulfilment);
      return t('status.changed', { number: order.displayNumber, status });
    }

    function moveOrders(
      orders: readonly MovableOrder[],
      getTargetStatus: typeof getNextStatus,
    ): Promise<boolean> {
      return toast.runOrShowError(async () => {
        const plannedChanges = planStatusChanges(orders, getTargetStatus);
        if (plannedChanges.length === 0 || checkDoubleTap()) return;

        const changes = await changeStatuses(plannedChanges).unwrap();
        if (changes.length === 0) return toast.showMessage(t('status.changedElsewhere'));
        haptics.playTick();
        toast.showUndo(describeChanges(orders, changes), () =>
          toast.runOrShowError(() => changeStatuses(changes.map(reverseStatusChange)).unwrap()),
        );
      });
    }

    return {
      advanceOrder: (order) => moveOrders([order], getNextStatus),
      advanceOrders: (orders) => moveOrders(orders, getNextStatus),
      stepOrderBack: (order) => moveOrders([order], getPreviousStatus),
    };
  }, [changeStatuses, checkDoubleTap, formatters, haptics, t, toast]);
}
