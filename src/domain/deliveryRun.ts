import { computeAmountToCollect, describeLines, formatOrderNumber, hasRecipient } from './order';
import type { OrderDetail } from './orderDetail';

/** What a hired driver may know about one delivery. */
export interface DeliveryStop {
  displayNumber: string;
  dueAt: number;
  description: string;
  recipientName: string | null;
  recipientPhone: string | null;
  address: string | null;
  /** 0 unless the order is collected on delivery. */
  amountToCollect: number;
}

/** Leaves out pickups, and names the buyer only where the order has no other recipient. */
export function listDeliveryStops(details: readonly OrderDetail[]): DeliveryStop[] {
  return details
    .filter(({ order, status }) => order.fulfilment === 'delivery' && status !== 'cancelled')
    .sort((first, second) => first.order.dueAt - second.order.dueAt)
    .map(({ order, customer, dueAmount }) => {
      const buyer = hasRecipient(order) ? null : customer;
      return {
        displayNumber: formatOrderNumber(order),
        dueAt: order.dueAt,
        description: describeLines(order.pricing.lines),
        recipientName: buyer?.name ?? order.recipientName,
        recipientPhone: buyer?.phone ?? order.recipientPhone,
        address: order.address,
        amountToCollect: computeAmountToCollect(order, dueAmount),
      };
    });
}
