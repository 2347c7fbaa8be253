import { useState } from 'react';

import type { OrderDetail } from '../../domain/orderDetail';
import { computeRefundableAmount, findLastPaymentMethod } from '../../domain/payment';
import { useRecordPaymentMutation, useRecordRefundMutation } from '../../store/payments';
import type { PaymentSheetRequest } from './PaymentSheet';

export interface OrderPayments {
  /** The props of `PaymentSheet`, or null while it is closed. */
  sheetProps: (PaymentSheetRequest & { onHidden: () => void }) | null;
  openPaymentSheet(): void;
  openRefundSheet(): void;
}

export function useOrderPayments(detail: OrderDetail): OrderPayments {
  const [recordPayment] = useRecordPaymentMutation();
  const [recordRefund] = useRecordRefundMutation();
  const [request, setRequest] = useState<PaymentSheetRequest | null>(null);
  const orderId = detail.order.id;
  const defaultMethod = findLastPaymentMethod(detail.payments);

  return {
    sheetProps: request && { ...request, onHidden: () => setRequest(null) },
    openPaymentSheet: () =>
      setRequest({
        kind: 'payment',
        expectedAmount: Math.max(0, detail.dueAmount),
        defaultMethod,
        saveEntry: (entry) => recordPayment({ ...entry, orderId }).unwrap(),
      }),
    openRefundSheet: () =>
      setRequest({
        kind: 'refund',
        expectedAmount: computeRefundableAmount(detail),
        defaultMethod,
        saveEntry: (entry) => recordRefund({ ...entry, orderId }).unwrap(),
      }),
  };
}
