import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider';
import { formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import { useToast } from '../../hooks/useToast';
import { useCancelOrderMutation } from '../../store/payments';

export function useCancelOrder({ order }: OrderDetail): () => Promise<void> {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const [cancelOrder] = useCancelOrderMutation();

  return async () => {
    const isConfirmed = await dialog.askConfirmation({
      title: t('payments.cancelTitle', { number: formatOrderNumber(order) }),
      message: t('payments.cancelMessage'),
      confirmLabel: t('payments.cancelOrder'),
      cancelLabel: t('payments.keepOrder'),
      isDestructive: true,
    });
    if (isConfirmed) await toast.runOrShowError(() => cancelOrder(order.id).unwrap());
  };
}
