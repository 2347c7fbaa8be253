import type { Payment } from '../domain/payment';
import type { LocalChange } from '../domain/records';
import { createActivityChange } from './activity';
import { applyChanges } from './applyChanges';
import type { Transaction } from './database';
import { findEntity } from './records';

export type NewPayment = Omit<Payment, 'voidedAt'>;

/** Returns the payment record and its activity event. */
export function createPaymentChanges(
  transaction: Transaction,
  { id, ...fields }: NewPayment,
): LocalChange[] {
  return [
    { type: 'payment', id, fields: { ...fields, voidedAt: null } },
    createActivityChange(transaction, fields.orderId, {
      action: fields.kind === 'refund' ? 'refund_recorded' : 'payment_recorded',
      amount: Math.abs(fields.amount),
      method: fields.method,
    }),
  ];
}

/** The form chooses `payment.id` when it opens, so a repeated submission writes once. */
export async function recordPayment(transaction: Transaction, payment: NewPayment): Promise<void> {
  if (await findEntity(transaction, 'payment', payment.id)) return;
  await applyChanges(transaction, createPaymentChanges(transaction, payment));
}
