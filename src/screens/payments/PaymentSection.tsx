import type { ReactNode } from 'react';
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
import { computeAmountToCollect } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import { computeRefundableAmount } from '../../domain/payment';
import { useFormatters } from '../../hooks/useFormatters';
import { PaymentRow } from './PaymentRow';

interface PaymentSectionProps {
  detail: OrderDetail;
  onRecordPayment: () => void;
  onRefund: () => void;
}

export function PaymentSection({
  detail,
  onRecordPayment,
  onRefund,
}: PaymentSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  const { order, payments, paidAmount, dueAmount } = detail;
  const isCancelled = detail.status === 'cancelled';
  const refundableAmount = computeRefundableAmount(detail);
  const unpaidDeposit = Math.min(computeUnpaidDeposit({ ...order, paidAmount }), dueAmount);

  return (
    <Section
      title={t('payments.section')}
      action={isCancelled ? undefined : { label: t('payments.record'), onPress: onRecordPayment }}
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
        {computeAmountToCollect(order, dueAmount) > 0 && (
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
            onPress={onRefund}
          />
        )}
      </Card>
    </Section>
  );
}
