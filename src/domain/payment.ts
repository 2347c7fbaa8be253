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
