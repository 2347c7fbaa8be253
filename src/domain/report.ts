import type { Order, OrderLine } from './order';
import type { Payment } from './payment';
import { hasPayments, type PeriodTotals } from './stats';

export interface ReportOrder extends Pick<
  Order,
  | 'customerId'
  | 'dueAt'
  | 'status'
  | 'fulfilment'
  | 'recipientName'
  | 'recipientPhone'
  | 'address'
  | 'note'
> {
  displayNumber: string;
  customerName: string | null;
  customerPhone: string | null;
  description: string;
  deliveryFee: number;
  adjustmentAmount: number;
  total: number;
  paidAmount: number;
}

export interface ReportLine extends OrderLine {
  displayNumber: string;
  dueAt: number;
}

export interface ReportPayment extends Pick<Payment, 'paidAt' | 'kind' | 'method' | 'amount'> {
  displayNumber: string | null;
  customerName: string | null;
}

export interface ReportRows {
  orders: ReportOrder[];
  lines: ReportLine[];
  payments: ReportPayment[];
}

/** One customer's totals within the report's period. */
interface ReportCustomer {
  name: string | null;
  phone: string | null;
  orderCount: number;
  revenue: number;
  outstanding: number;
  lastDueAt: number;
}

export function isReportEmpty(totals: PeriodTotals): boolean {
  return totals.orderCount === 0 && !hasPayments(totals);
}

/** Zero for an overpaid order, so the column's sum equals Outstanding in Stats. */
export function computeOutstanding(order: ReportOrder): number {
  return Math.max(order.total - order.paidAmount, 0);
}

/** Returns the customers of `orders`, highest revenue first. */
export function summarizeCustomers(orders: readonly ReportOrder[]): ReportCustomer[] {
  const customersById = new Map<string, ReportCustomer>();
  for (const order of orders) {
    const previous = customersById.get(order.customerId);
    customersById.set(order.customerId, {
      name: order.customerName,
      phone: order.customerPhone,
      orderCount: (previous?.orderCount ?? 0) + 1,
      revenue: (previous?.revenue ?? 0) + order.total,
      outstanding: (previous?.outstanding ?? 0) + computeOutstanding(order),
      lastDueAt: Math.max(previous?.lastDueAt ?? order.dueAt, order.dueAt),
    });
  }
  return [...customersById.values()].sort((first, second) => second.revenue - first.revenue);
}
