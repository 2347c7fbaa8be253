import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { FormField } from '../../components/FormField';
import { MoneyField } from '../../components/MoneyField';
import { getDayStart } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { useTodayStart } from '../../store/hooks';
import { PaymentMethodControl } from './PaymentMethodControl';
import { usePaymentForm, type PaymentFormOptions } from './usePaymentForm';

export interface PaymentSheetRequest extends PaymentFormOptions {
  hint?: string;
}

/** Opens when it mounts. The parent unmounts it in `onHidden`. */
export function PaymentSheet({
  hint,
  onHidden,
  ...options
}: PaymentSheetRequest & { onHidden: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const toast = useToast();
  const todayEnd = getDayStart(useTodayStart(), 1) - 1;
  const [isVisible, setIsVisible] = useState(true);
  const isRefund = options.kind === 'refund';

  const { control, excessAmount, hasSaveFailed, submitForm } = usePaymentForm(options, (amount) => {
    setIsVisible(false);
    toast.showMessage(
      t(isRefund ? 'payments.refunded' : 'payments.recorded', { amount: formatMoney(amount) }),
    );
  });
  const saveLabel = t(isRefund ? 'payments.saveRefund' : 'payments.save');

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(isRefund ? 'payments.refundTitle' : 'payments.record')}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      footer={
        <Button
          label={excessAmount > 0 ? t('payments.saveOverpayment') : saveLabel}
          className="flex-1"
          onPress={submitForm}
        />
      }
    >
      {hasSaveFailed && (
        <Banner tone="danger" icon="alert-circle" message={t('common.saveFailed')} />
      )}
      {excessAmount > 0 && (
        <Banner
          icon="warning-outline"
          message={t('payments.overpayWarning', { amount: formatMoney(excessAmount) })}
        />
      )}
      <FormField
        control={control}
        name="amount"
        component={MoneyField}
        label={t('payments.amount')}
        hint={hint}
      />
      <Controller
        control={control}
        name="method"
        render={({ field }) => (
          <Field label={t('payments.methodLabel')}>
            <PaymentMethodControl value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="paidAt"
        render={({ field }) => (
          <DateTimeField
            label={t('payments.date')}
            mode="date"
            value={field.value}
            maximumValue={todayEnd}
            onChange={field.onChange}
          />
        )}
      />
    </BottomSheet>
  );
}
