import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider';
import { formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useToast } from '../../hooks/useToast';
import {
  useDeleteOrderMutation,
  useReopenOrderMutation,
  useRestoreOrderMutation,
} from '../../store/orders';
import { useCancelOrder } from '../payments/useCancelOrder';

export interface OrderActions {
  advanceOrder(): void;
  stepOrderBack(): void;
  editOrder(): void;
  repeatOrder(): void;
  openInvoice(): void;
  openTicket(): void;
  cancelOrder(): void;
  reopenOrder(): void;
  deleteOrder(): void;
}

export function useOrderActions(detail: OrderDetail): OrderActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const statusActions = useStatusActions();
  const cancelOrder = useCancelOrder(detail);
  const [reopenOrder] = useReopenOrderMutation();
  const [deleteOrder] = useDeleteOrderMutation();
  const [restoreOrder] = useRestoreOrderMutation();

  const { id: orderId, fulfilment } = detail.order;
  const number = formatOrderNumber(detail.order);
  const movableOrder = { id: orderId, displayNumber: number, status: detail.status, fulfilment };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('orderDetail.deleteTitle', { number }),
      message: t('orderDetail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await toast.runOrShowError(() => deleteOrder(orderId).unwrap()))) return;
    navigation.goBack();
    toast.showUndo(t('orderDetail.deleted', { number }), () =>
      toast.runOrShowError(() => restoreOrder(orderId).unwrap()),
    );
  }

  return {
    advanceOrder: () => statusActions.advanceOrder(movableOrder),
    stepOrderBack: () => statusActions.stepOrderBack(movableOrder),
    editOrder: () => navigation.navigate('OrderWizard', { editOrderId: orderId }),
    repeatOrder: () => navigation.navigate('OrderWizard', { repeatOrderId: orderId }),
    openInvoice: () => navigation.navigate('Invoice', { orderId }),
    openTicket: () => navigation.navigate('Ticket', { orderId }),
    cancelOrder,
    reopenOrder: () => toast.runOrShowError(() => reopenOrder(orderId).unwrap()),
    deleteOrder: confirmDeletion,
  };
}
