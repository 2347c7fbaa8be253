import type { CustomerSummary } from './customer';
import type { OrderSummary } from './order';

export interface Debt {
  customerId: string;
  customerName: string;
  amount: number;
  orderCount: number;
  oldestDueAt: number;
}

/** A longer statement sums its later orders in one row, so that the image stays readable. */
export const MAX_STATEMENT_ROW_COUNT = 30;

export interface Statement {
  customer: CustomerSummary;
  /** The oldest unpaid orders, up to `MAX_STATEMENT_ROW_COUNT`. */
  orders: OrderSummary[];
  /** All unpaid orders. Their sum is `customer.outstandingAmount`. */
  orderCount: number;
}

interface Allocation {
  orderId: string;
  amount: number;
}

/** Pays `unpaidOrders` in the given order. The last one takes any excess, as an overpayment. */
export function allocatePayment(
  unpaidOrders: readonly Pick<OrderSummary, 'id' | 'dueAmount'>[],
  amount: number,
): Allocation[] {
  const allocations: Allocation[] = [];
  let remainingAmount = amount;
  for (const [index, order] of unpaidOrders.entries()) {
    if (remainingAmount === 0) break;
    const isLast = index === unpaidOrders.length - 1;
    const allocatedAmount = isLast ? remainingAmount : Math.min(remainingAmount, order.dueAmount);
    allocations.push({ orderId: order.id, amount: allocatedAmount });
    remainingAmount -= allocatedAmount;
  }
  return allocations;
}
