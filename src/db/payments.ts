import { computeUnpaidDeposit } from '../domain/invoice';
import type { OrderDetail } from '../domain/orderDetail';
import {
  canVoidPayment,
  computeRefundableAmount,
  findLastPaymentMethod,
  type Payment,
  type PaymentEntry,
} from '../domain/payment';
import type { LocalChange } from '../domain/records';
import { createActivityChange } from './activity';
import { applyChanges } from './applyChanges';
import type { Reader, Transaction } from './database';
import { queryOrderDetail } from './orderDetail';
import { cancelOrder } from './orderLifecycle';
import { findEntity, getEntity } from './records';

type NewPayment = Omit<Payment, 'voidedAt'>;

interface OrderPayment extends PaymentEntry {
  orderId: string;
}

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

export async function recordPayment(
  transaction: Transaction,
  payment: OrderPayment,
): Promise<void> {
  if (await findEntity(transaction, 'payment', payment.id)) return;
  const { order, paidAmount } = await getOrderDetail(transaction, payment.orderId);
  const isDeposit = payment.amount <= computeUnpaidDeposit({ ...order, paidAmount });
  await applyChanges(
    transaction,
    createPaymentChanges(transaction, { ...payment, kind: isDeposit ? 'deposit' : 'balance' }),
  );
}

export async function recordRefund(transaction: Transaction, refund: OrderPayment): Promise<void> {
  if (await findEntity(transaction, 'payment', refund.id)) return;
  const refundableAmount = computeRefundableAmount(
    await getOrderDetail(transaction, refund.orderId),
  );
  if (refund.amount > refundableAmount) {
    throw new Error(`Refund amount ${refund.amount} exceeds the refundable ${refundableAmount}.`);
  }
  await applyChanges(
    transaction,
    createPaymentChanges(transaction, { ...refund, amount: -refund.amount, kind: 'refund' }),
  );
}

export async function voidPayment(transaction: Transaction, paymentId: string): Promise<void> {
  const payment = await getEntity(transaction, 'payment', paymentId);
  if (payment.voidedAt !== null) return;
  const { paidAmount } = await getOrderDetail(transaction, payment.orderId);
  if (!canVoidPayment(payment, paidAmount)) {
    throw new Error(
      `Payment amount ${payment.amount} exceeds the order's paid amount ${paidAmount}.`,
    );
  }
  await applyChanges(transaction, [
    { type: 'payment', id: paymentId, fields: { voidedAt: transaction.now } },
    createActivityChange(transaction, payment.orderId, {
      action: 'payment_voided',
      amount: payment.amount,
      method: payment.method,
    }),
  ]);
}

/** Cancels an order and refunds all that was paid for it, by the method last used. */
export async function cancelAndRefundOrder(
  transaction: Transaction,
  orderId: string,
): Promise<void> {
  if (!(await cancelOrder(transaction, orderId))) return;
  const { paidAmount, payments } = await getOrderDetail(transaction, orderId);
  if (paidAmount <= 0) return;
  await recordRefund(transaction, {
    id: transaction.createId(),
    orderId,
    amount: paidAmount,
    method: findLastPaymentMethod(payments),
    paidAt: transaction.now,
  });
}

export async function logInvoicesSent(
  transaction: Transaction,
  orderIds: readonly string[],
): Promise<void> {
  await applyChanges(
    transaction,
    orderIds.map((orderId) =>
      createActivityChange(transaction, orderId, { action: 'invoice_sent' }),
    ),
  );
}

async function getOrderDetail(reader: Reader, orderId: string): Promise<OrderDetail> {
  const detail = await queryOrderDetail(reader, orderId);
  if (!detail) throw new Error(`Order ${orderId} is missing or deleted.`);
  return detail;
}
