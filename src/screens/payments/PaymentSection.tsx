import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { BalanceRow } from '../../components/BalanceRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { PricingRows } from '../../components/PricingRows';
import { Section } from '../../components/Section';
import { computeUnpaidDeposit } from '../../domain/invoice';
import type { OrderDetail } from '../../domain/orderDetail';
import { computeRefundableAmount, findLastPaymentMethod } from '../../domain/payment';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordPaymentMutation, useRecordRefundMutation } from '../../store/payments';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet, type PaymentSheetRequest } from './PaymentSheet';

export function PaymentSection({ detail }: { detail: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [recordPayment] = useRecordPaymentMutation();
  const [recordRefund] = useRecordRefundMutation();
  const [sheetRequest, setSheetRequest] = useState<PaymentSheetRequest | null>(null);

  const { order, payments, paidAmount, dueAmount } = detail;
  const isCancelled = detail.status === 'cancelled';
  const refundableAmount = computeRefundableAmount(detail);
  const unpaidDeposit = Math.min(computeUnpaidDeposit({ ...order, paidAmount }), dueAmount);
  const defaultMethod = findLastPaymentMethod(payments);

  function openPaymentSheet(): void {
    setSheetRequest({
      kind: 'payment',
      expectedAmount: Math.max(0, dueAmount),
      defaultMethod,
      saveEntry: (entry) => recordPayment({ ...entry, orderId: order.id }).unwrap(),
    });
  }

  function openRefundSheet(): void {
    setSheetRequest({
      kind: 'refund',
      expectedAmount: refundableAmount,
      defaultMethod,
      saveEntry: (entry) => recordRefund({ ...entry, orderId: order.id }).unwrap(),
    });
  }

  return (
    <Section
      title={t('payments.section')}
      action={isCancelled ? undefined : { label: t('payments.record'), onPress: openPaymentSheet }}
    >
      <Card className="gap-2">
        <PricingRows pricing={order.pricing} />
        <Divider />
        <AmountRow label={t('payments.total')} amount={detail.total} />
        {payments.length > 0 && (
          <View>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} paidAmount={paidAmount} />
            ))}
          </View>
        )}
        {unpaidDeposit > 0 && (
          <AmountRow label={t('payments.depositRequested')} amount={unpaidDeposit} color="due" />
        )}
        <Divider />
        {isCancelled && paidAmount > 0 ? (
          <AmountRow label={t('payments.kept')} amount={paidAmount} color="paid" isEmphasized />
        ) : (
          <BalanceRow dueAmount={dueAmount} />
        )}
        {order.isCollectedOnDelivery && dueAmount > 0 && (
          <Text className="text-right text-xs font-medium text-muted">
            {t('payments.collectOnDelivery')}
          </Text>
        )}
        {refundableAmount > 0 && (
          <Button
            label={t('payments.refund', { amount: formatMoney(refundableAmount) })}
            icon="arrow-undo-outline"
            variant="tinted"
            size="medium"
            onPress={openRefundSheet}
          />
        )}
      </Card>
      {sheetRequest && <PaymentSheet {...sheetRequest} onHidden={() => setSheetRequest(null)} />}
    </Section>
  );
}
