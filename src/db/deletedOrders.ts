import type { DeletedOrder } from '../domain/order';
import type { Reader } from './database';
import { queryOrderSummaries } from './orderSummaries';
import type { Page } from './sql';

/** Returns a page of the orders that await the purge, most recently deleted first. */
export async function queryDeletedOrders(
  reader: Reader,
  { limit, offset }: Page,
): Promise<DeletedOrder[]> {
  const clause =
    'WHERE deleted_at IS NOT NULL ORDER BY deleted_at DESC, rowid DESC LIMIT ? OFFSET ?';
  const orders = await queryOrderSummaries(reader, clause, [limit, offset]);
  const times = await reader.query<{ deletedAt: number }>(
    `SELECT deleted_at AS deletedAt FROM orders ${clause}`,
    [limit, offset],
  );
  return orders.map((order, index) => ({ order, deletedAt: times[index]?.deletedAt ?? 0 }));
}
