import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { useDialog } from '../../components/DialogProvider';
import { Icon } from '../../components/Icon';
import { canVoidPayment, type Payment } from '../../domain/payment';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { useTodayStart } from '../../store/hooks';
import { useVoidPaymentMutation } from '../../store/payments';

/** One entry of the payment history. A tap offers to void it. */
export function PaymentRow({
  payment,
  paidAmount,
}: {
  payment: Payment;
  paidAmount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const todayStart = useTodayStart();
  const dialog = useDialog();
  const toast = useToast();
  const [voidPayment] = useVoidPaymentMutation();
  const isVoided = payment.voidedAt !== null;
  const isRefund = payment.amount < 0;

  async function confirmVoiding(): Promise<void> {
    if (!canVoidPayment(payment, paidAmount)) return toast.showMessage(t('payments.voidBlocked'));
    const isConfirmed = await dialog.askConfirmation({
      title: t('payments.voidTitle', { amount: formatMoney(Math.abs(payment.amount)) }),
      message: t('payments.voidMessage'),
      confirmLabel: t('payments.voidPayment'),
      isDestructive: true,
    });
    if (isConfirmed) await toast.runOrShowError(() => voidPayment(payment.id).unwrap());
  }

  const activeClassName = isRefund ? 'text-due' : 'text-paid';
  return (
    <Pressable
      role="button"
      disabled={isVoided}
      onPress={confirmVoiding}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text maxFontSizeMultiplier={1.4} className="text-sm text-ink-soft">
          {t(`payments.kind.${payment.kind}`)}
          {isVoided ? ` · ${t('payments.voided')}` : ''}
        </Text>
        <Text maxFontSizeMultiplier={1.4} className="text-xs text-muted">
          {t(`payments.method.${payment.method}`)} · {formatRelativeDay(payment.paidAt, todayStart)}
        </Text>
      </View>
      {!isVoided && <Icon name="close-circle-outline" size={16} color="muted" />}
      <Text
        maxFontSizeMultiplier={1.4}
        className={`text-sm font-semibold ${isVoided ? 'text-muted line-through' : activeClassName}`}
      >
        {isRefund ? '+' : ''}
        {formatMoney(-payment.amount)}
      </Text>
    </Pressable>
  );
}
