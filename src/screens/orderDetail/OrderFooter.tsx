import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { NextStatusButton } from '../../components/NextStatusButton';
import type { OrderDetail } from '../../domain/orderDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { OrderActions } from './useOrderActions';

interface OrderFooterProps {
  detail: OrderDetail;
  actions: OrderActions;
  onRecordPayment: () => void;
}

/** The main button is the order's next task: advance it, collect what is due, then repeat it. */
export function OrderFooter({ detail, actions, onRecordPayment }: OrderFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isCompact = useIsCompact();
  const { order, status, dueAmount } = detail;

  if (status === 'cancelled') {
    return (
      <Button label={t('orderDetail.reopen')} className="flex-1" onPress={actions.reopenOrder} />
    );
  }

  const deliveredAction =
    dueAmount > 0
      ? {
          label: t('payments.collect', { amount: formatMoney(dueAmount) }),
          onPress: onRecordPayment,
        }
      : { label: t('orderDetail.orderAgain'), onPress: actions.repeatOrder };

  return (
    <>
      <Button
        label={t('orderDetail.invoice')}
        icon={isCompact ? undefined : 'qr-code-outline'}
        variant="secondary"
        onPress={actions.openInvoice}
      />
      {status === 'delivered' ? (
        <Button {...deliveredAction} className="flex-1" />
      ) : (
        <NextStatusButton
          status={status}
          fulfilment={order.fulfilment}
          onPress={actions.advanceOrder}
        />
      )}
    </>
  );
}
