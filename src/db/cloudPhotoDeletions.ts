import type { Reader, Transaction } from './database';
import { JSON_LIST } from './sql';

/** Does nothing on a device that has no file in iCloud. A queued photo keeps its first time. */
export async function queueCloudPhotoDeletions(
  transaction: Transaction,
  photoIds: readonly string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await transaction.run(
    `INSERT OR IGNORE INTO cloud_photo_deletions (photo_id, queued_at)
     SELECT value, ? FROM json_each(?) WHERE EXISTS (SELECT 1 FROM sync_files)`,
    [transaction.now, JSON.stringify(photoIds)],
  );
}

/** Takes the photos that have come back off the queue. */
export async function cancelObsoleteCloudPhotoDeletions(transaction: Transaction): Promise<void> {
  await transaction.run(
    `DELETE FROM cloud_photo_deletions
     WHERE EXISTS (SELECT 1 FROM photos WHERE id = photo_id AND deleted_at IS NULL)`,
  );
}

export async function queryCloudPhotoDeletions(
  reader: Reader,
  queuedBefore: number,
): Promise<string[]> {
  const rows = await reader.query<{ photoId: string }>(
    'SELECT photo_id AS photoId FROM cloud_photo_deletions WHERE queued_at < ?',
    [queuedBefore],
  );
  return rows.map((row) => row.photoId);
}

export async function clearCloudPhotoDeletions(
  transaction: Transaction,
  photoIds: readonly string[],
): Promise<void> {
  await transaction.run(`DELETE FROM cloud_photo_deletions WHERE photo_id IN ${JSON_LIST}`, [
    JSON.stringify(photoIds),
  ]);
}
