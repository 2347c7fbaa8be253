import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../domain/order';
import { getNextStatus, getPreviousStatus, type ProgressStatus } from '../domain/status';
import { useServices } from '../services/useServices';
import { useChangeStatusesMutation } from '../store/orders';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useFormatters } from './useFormatters';
import { useToast } from './useToast';

export type MovableOrder = Pick<OrderSummary, 'id' | 'displayNumber' | 'status' | 'fulfilment'>;

export interface StatusActions {
  advanceOrder(order: MovableOrder): void;
  stepOrderBack(order: MovableOrder): void;
}

/** Each action gives a haptic tick and offers Undo. The returned functions are stable. */
export function useStatusActions(): StatusActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const formatters = useFormatters();
  const toast = useToast();
  const checkDoubleTap = useDoubleTapGuard();
  const [changeStatuses] = useChangeStatusesMutation({ selectFromResult: () => ({}) });

  return useMemo(() => {
    async function moveOrder(order: MovableOrder, toStatus: ProgressStatus | null): Promise<void> {
      const { id: orderId, status: fromStatus } = order;
      if (toStatus === null || fromStatus === 'cancelled' || checkDoubleTap()) return;

      const appliedChanges = await changeStatuses([{ orderId, fromStatus, toStatus }]).unwrap();
      if (appliedChanges.length === 0) return toast.showMessage(t('status.changedElsewhere'));

      haptics.playTick();
      const status = formatters.formatStatus(toStatus, order.fulfilment);
      toast.showUndo(t('status.changed', { number: order.displayNumber, status }), () =>
        toast.runOrShowError(() =>
          changeStatuses([{ orderId, fromStatus: toStatus, toStatus: fromStatus }]).unwrap(),
        ),
      );
    }
    return {
      advanceOrder: (order) =>
        toast.runOrShowError(() => moveOrder(order, getNextStatus(order.status))),
      stepOrderBack: (order) =>
        toast.runOrShowError(() => moveOrder(order, getPreviousStatus(order.status))),
    };
  }, [changeStatuses, checkDoubleTap, formatters, haptics, t, toast]);
}
