import { DAY_MS } from '../domain/dates';
import { DELETED_ORDER_RETENTION_DAYS } from '../domain/tombstone';
import type { PhotoStorage } from '../services/photoStorage';
import { queueCloudPhotoDeletions } from './cloudPhotoDeletions';
import type { Transaction } from './database';
import { queryEntities, queryRecords } from './records';
import { JSON_LIST } from './sql';
import { replaceWithTombstones } from './tombstones';

/** Replaces the orders whose retention has ended with tombstones. Returns their number. */
export async function purgeDeletedOrders(
  transaction: Transaction,
  photoStorage: Pick<PhotoStorage, 'deletePhoto'>,
): Promise<number> {
  const orders = await queryRecords(transaction, 'order', 'WHERE deleted_at <= ?', [
    transaction.now - DELETED_ORDER_RETENTION_DAYS * DAY_MS,
  ]);
  if (orders.length === 0) return 0;

  const photos = await queryEntities(transaction, 'photo', `WHERE order_id IN ${JSON_LIST}`, [
    JSON.stringify(orders.map((order) => order.id)),
  ]);
  const photoIds = photos.map((photo) => photo.id);
  await replaceWithTombstones(transaction, orders);
  await queueCloudPhotoDeletions(transaction, photoIds);
  // The files go before the commit, so an interruption leaves no file without its record.
  for (const photoId of photoIds) await photoStorage.deletePhoto(photoId);
  return orders.length;
}
