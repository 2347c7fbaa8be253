import { z } from 'zod';

import {
  createIntegerSchema,
  createMoneySchema,
  createOptionalPhoneSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  type InputContext,
} from '../inputSchemas';
import {
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_STEMS,
} from '../limits';
import { MAX_AMOUNT } from '../money';
import { WIZARD_STEPS, type OrderDraft, type WizardStep } from './draft';
import { computeDraftTotals, isDepositTooLarge } from './totals';

export interface ValidationContext extends InputContext {
  depositExceedsTotalMessage: string;
}

export interface DraftError {
  step: WizardStep;
  /** The field's position in the draft, such as `address` or `lines.0.qty`. */
  path: string;
  message: string;
}

/** Returns the errors of `draft`, earliest step first. */
export function validateDraft(draft: OrderDraft, context: ValidationContext): DraftError[] {
  const schemas = createStepSchemas(context);
  const values = {
    ...draft,
    enteredTotal: draft.enteredTotal ?? '',
    // A pickup hides these fields, and the draft keeps them in case the user switches back.
    ...(draft.fulfilment === 'pickup' && { address: '', deliveryFee: '' }),
  };
  const fieldErrors = WIZARD_STEPS.flatMap((step) => {
    const issues = schemas[step].safeParse(values).error?.issues ?? [];
    return issues.map(({ path, message }) => ({ step, path: path.join('.'), message }));
  });
  return [...fieldErrors, ...validateTotals(draft, context)];
}

function createStepSchemas(context: InputContext): Record<WizardStep, z.ZodType> {
  const money = createMoneySchema(context);
  const phone = createOptionalPhoneSchema(context);
  const longText = createOptionalTextSchema(context, MAX_NOTE_LENGTH, { isMultiline: true });
  const line = z.object({
    description: createRequiredTextSchema(context, MAX_DESCRIPTION_LENGTH),
    qty: createIntegerSchema(context, 1, MAX_QUANTITY),
    unitPrice: money,
    flowers: z.array(z.object({ stems: createIntegerSchema(context, 1, MAX_STEMS) })),
  });
  return {
    customer: z.object({
      customerPhone: phone,
      customerName: createRequiredTextSchema(context, MAX_NAME_LENGTH),
    }),
    product: z.object({ lines: z.array(line) }),
    delivery: z.object({
      recipientName: createOptionalTextSchema(context, MAX_NAME_LENGTH),
      recipientPhone: phone,
      address: createOptionalTextSchema(context, MAX_ADDRESS_LENGTH),
      cardMessage: longText,
    }),
    payment: z.object({ deliveryFee: money, enteredTotal: money, deposit: money, note: longText }),
  };
}

function validateTotals(draft: OrderDraft, context: ValidationContext): DraftError[] {
  const { subtotal, total } = computeDraftTotals(draft, context.currency);
  if (Math.max(subtotal, total) > MAX_AMOUNT) {
    const message = context.describeError({ kind: 'money', code: 'too_large' });
    return [{ step: 'payment', path: 'enteredTotal', message }];
  }
  if (isDepositTooLarge(draft, context.currency)) {
    return [{ step: 'payment', path: 'deposit', message: context.depositExceedsTotalMessage }];
  }
  return [];
}
