import type { Transaction } from '../database';
import { JSON_LIST } from '../sql';
import { listChangedEntities, type RecordUpdate } from './recordUpdate';

export async function refreshPaidAmounts(
  transaction: Transaction,
  updates: readonly RecordUpdate[],
): Promise<void> {
  // A new order is included because sync can deliver its payments first.
  const newOrders = listChangedEntities(updates, 'order', []);
  const payments = listChangedEntities(updates, 'payment', ['amount', 'voidedAt']);
  const orderIds = [
    ...newOrders.map((order) => order.id),
    ...payments.map((payment) => payment.orderId),
  ];
  if (orderIds.length === 0) return;

  await transaction.run(
    `UPDATE orders SET paid_amount = (
       SELECT coalesce(sum(amount), 0) FROM payments INDEXED BY payments_by_order
       WHERE order_id = orders.id AND voided_at IS NULL
     ) WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(orderIds)],
  );
  transaction.markChanged('order');
}
