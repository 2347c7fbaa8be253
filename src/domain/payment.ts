import type { OrderStatus } from './status';

export const PAYMENT_METHODS = ['transfer', 'cash', 'card'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentKind = 'deposit' | 'balance' | 'other' | 'refund';

export interface Payment {
  id: string;
  orderId: string;
  /** Minor units. Negative for a refund. */
  amount: number;
  kind: PaymentKind;
  method: PaymentMethod;
  paidAt: number;
  voidedAt: number | null;
}

/** What the payment form collects. The form chooses `id` when it opens, so a repeat writes once. */
export interface PaymentEntry extends Pick<Payment, 'id' | 'method' | 'paidAt'> {
  /** Minor units, above zero for a refund too. */
  amount: number;
}

/** An overpayment, or all that was paid for a cancelled order. A refund never creates a debt. */
export function computeRefundableAmount(order: {
  status: OrderStatus;
  total: number;
  paidAmount: number;
}): number {
  return Math.max(
    0,
    order.status === 'cancelled' ? order.paidAmount : order.paidAmount - order.total,
  );
}

/** False when the payment has been refunded, since voiding it would leave less than nothing paid. */
export function canVoidPayment(payment: Payment, paidAmount: number): boolean {
  return payment.voidedAt === null && (payment.amount < 0 || payment.amount <= paidAmount);
}

export function findLastPaymentMethod(payments: readonly Payment[]): PaymentMethod {
  return payments.filter((payment) => payment.voidedAt === null).at(-1)?.method ?? 'transfer';
}
