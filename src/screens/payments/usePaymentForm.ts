import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { formatMoneyInput, parseMoney } from '../../domain/money';
import type { PaymentEntry, PaymentMethod } from '../../domain/payment';
import { createPaymentSchema, type PaymentFormValues } from '../../domain/paymentForm';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputContext } from '../../hooks/useInputContext';
import { useServices } from '../../services/useServices';

export interface PaymentFormOptions {
  kind: 'payment' | 'refund';
  /** The amount due or refundable. It fills the field, and exceeding it needs a second look. */
  expectedAmount: number;
  defaultMethod: PaymentMethod;
  saveEntry: (entry: PaymentEntry) => Promise<unknown>;
}

interface PaymentForm {
  control: Control<PaymentFormValues, unknown, PaymentFormValues<number>>;
  /** Above zero while the form asks whether to record an overpayment. */
  excessAmount: number;
  hasSaveFailed: boolean;
  submitForm(): void;
}

export function usePaymentForm(
  { kind, expectedAmount, defaultMethod, saveEntry }: PaymentFormOptions,
  onSaved: (amount: number) => void,
): PaymentForm {
  const { clock, idGenerator } = useServices();
  const { language } = useFormatters();
  const context = useInputContext();
  const checkDoubleTap = useDoubleTapGuard();
  const [entryId] = useState(() => idGenerator.createId());
  const [questionedAmount, setQuestionedAmount] = useState<number | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const form = useForm({
    defaultValues: {
      amount:
        expectedAmount > 0 ? formatMoneyInput(expectedAmount, context.currency, language) : '',
      method: defaultMethod,
      paidAt: clock.getTime(),
    },
    resolver: zodResolver(
      createPaymentSchema(context, kind === 'refund' ? expectedAmount : undefined),
    ),
  });
  const typedAmount = parseMoney(
    useWatch({ control: form.control, name: 'amount' }),
    context.currency,
  );
  const isAsking = 'minorUnits' in typedAmount && typedAmount.minorUnits === questionedAmount;

  async function saveValues(values: PaymentFormValues<number>): Promise<void> {
    if (checkDoubleTap()) return;
    if (values.amount > expectedAmount && !isAsking) return setQuestionedAmount(values.amount);
    try {
      await saveEntry({ id: entryId, ...values });
      onSaved(values.amount);
    } catch {
      setHasSaveFailed(true);
    }
  }

  return {
    control: form.control,
    excessAmount: isAsking ? typedAmount.minorUnits - expectedAmount : 0,
    hasSaveFailed,
    submitForm: form.handleSubmit(saveValues),
  };
}
