import type { VersionedRecord } from '../domain/records';
import type { Reader, Transaction } from './database';
import { isTransportEnabled, markRowsPending } from './pendingChanges';
import { queryRecords } from './records';
import { JSON_LIST } from './sql';
import { ORDER_CHILD_TYPES } from './tables';

// `number` is written once, so a higher version of `deletedAt` means a deletion was undone.
const IS_RESTORED = `deleted_at IS NULL AND versions ->> 'deletedAt' > versions ->> 'number'`;

/** Returns the orders that are among `records` or own one of them, and were once deleted. */
export function queryRestoredOrders(
  reader: Reader,
  records: readonly VersionedRecord[],
): Promise<VersionedRecord[]> {
  const orderIds = records.map(({ type, id, fields }) => (type === 'order' ? id : fields.orderId));
  return queryRecords(reader, 'order', `WHERE id IN ${JSON_LIST} AND ${IS_RESTORED}`, [
    JSON.stringify([...new Set(orderIds)]),
  ]);
}

/**
 * Another device may have purged a restored order, or discarded its records while it held a
 * tombstone. So each change to one exports the whole order again, even a change from iCloud.
 */
export async function markRestoredOrdersPending(
  transaction: Transaction,
  changedRecords: readonly VersionedRecord[],
): Promise<void> {
  if (changedRecords.length === 0 || !(await isTransportEnabled(transaction, 'icloud'))) return;
  const orders = await queryRestoredOrders(transaction, changedRecords);
  if (orders.length === 0) return;

  const ids = JSON.stringify(orders.map((order) => order.id));
  await markRowsPending(transaction, 'icloud', 'order', `WHERE id IN ${JSON_LIST}`, [ids]);
  for (const type of ORDER_CHILD_TYPES) {
    await markRowsPending(transaction, 'icloud', type, `WHERE order_id IN ${JSON_LIST}`, [ids]);
  }
}
