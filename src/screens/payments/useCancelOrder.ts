import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider';
import { formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { useCancelAndRefundOrderMutation, useCancelOrderMutation } from '../../store/payments';

/** Returns the function that asks, also about any money paid, and then cancels the order. */
export function useCancelOrder({ order, paidAmount }: OrderDetail): () => Promise<void> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const dialog = useDialog();
  const toast = useToast();
  const [cancelOrder] = useCancelOrderMutation();
  const [cancelAndRefundOrder] = useCancelAndRefundOrderMutation();
  const number = formatOrderNumber(order);
  const title = t('payments.cancelTitle', { number });

  async function askAboutUnpaidOrder(): Promise<'keep' | undefined> {
    const isConfirmed = await dialog.askConfirmation({
      title,
      message: t('payments.cancelMessage'),
      confirmLabel: t('payments.cancelOrder'),
      cancelLabel: t('payments.keepOrder'),
      isDestructive: true,
    });
    return isConfirmed ? 'keep' : undefined;
  }

  function askAboutPaidOrder(): Promise<'refund' | 'keep' | undefined> {
    const amount = formatMoney(paidAmount);
    return dialog.askChoice({
      title,
      message: t('payments.cancelPaidMessage', { amount }),
      options: [
        {
          value: 'refund',
          title: t('payments.cancelAndRefund', { amount }),
          icon: 'arrow-undo-outline',
          tone: 'due',
        },
        { value: 'keep', title: t('payments.cancelAndKeep'), icon: 'wallet-outline', tone: 'paid' },
      ],
    });
  }

  return async () => {
    const answer = await (paidAmount > 0 ? askAboutPaidOrder() : askAboutUnpaidOrder());
    if (!answer) return;
    const saveCancellation = answer === 'refund' ? cancelAndRefundOrder : cancelOrder;
    if (await toast.runOrShowError(() => saveCancellation(order.id).unwrap())) {
      toast.showMessage(t('payments.cancelled', { number }));
    }
  };
}
