import { z } from 'zod';

import { createMoneySchema, type InputContext } from './inputSchemas';
import { PAYMENT_METHODS, type PaymentMethod } from './payment';

export interface PaymentFormValues<Amount = string> {
  amount: Amount;
  method: PaymentMethod;
  paidAt: number;
}

/** `maximumAmount` limits a refund. A payment may exceed what is due. */
export function createPaymentSchema(
  context: InputContext,
  maximumAmount = Infinity,
): z.ZodType<PaymentFormValues<number>, PaymentFormValues> {
  return z.object({
    amount: createMoneySchema(context, { isRequired: true }).pipe(
      z
        .number()
        .positive(context.describeError({ kind: 'zero_amount' }))
        .max(maximumAmount, {
          error: () => context.describeError({ kind: 'refund_too_large', maximumAmount }),
        }),
    ),
    method: z.enum(PAYMENT_METHODS),
    paidAt: z.number(),
  });
}
