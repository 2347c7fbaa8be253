import { computeDueAmount } from '../domain/order';
import type { OrderDetail } from '../domain/orderDetail';
import { getOrderStatus } from '../domain/status';
import { queryCustomerSummaries } from './customerSummaries';
import type { Reader } from './database';
import { findEntity, queryEntities } from './records';
import { queryOneRow } from './sql';

/** Returns null when the order is missing or deleted. */
export async function queryOrderDetail(
  reader: Reader,
  orderId: string,
): Promise<OrderDetail | null> {
  const order = await findEntity(reader, 'order', orderId);
  if (!order || order.deletedAt !== null) return null;

  const { total, paidAmount } = await queryOneRow<{ total: number; paidAmount: number }>(
    reader,
    'SELECT total, paid_amount AS paidAmount FROM orders WHERE id = ?',
    [orderId],
  );
  const [customer] = await queryCustomerSummaries(reader, 'WHERE id = ?', [order.customerId]);
  const status = getOrderStatus(order);
  return {
    order,
    customer: customer ?? null,
    status,
    total,
    paidAmount,
    dueAmount: computeDueAmount(status, total, paidAmount),
    payments: await queryEntities(reader, 'payment', 'WHERE order_id = ? ORDER BY paid_at, rowid', [
      orderId,
    ]),
    photos: await queryEntities(
      reader,
      'photo',
      'WHERE order_id = ? AND deleted_at IS NULL ORDER BY created_at, rowid',
      [orderId],
    ),
    events: await queryEntities(
      reader,
      'activityEvent',
      'WHERE order_id = ? ORDER BY at DESC, rowid DESC',
      [orderId],
    ),
  };
}
