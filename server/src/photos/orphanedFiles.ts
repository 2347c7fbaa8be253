import type { ServerContext } from '../context';
import { queryRows } from '../database/pool';

export async function deleteOrphanedPhotoFiles(context: ServerContext): Promise<void> {
  const files = await queryRows<{ key: string }>(
    context.pool,
    'SELECT key FROM orphaned_photo_files WHERE delete_after <= $1',
    [context.clock.now()],
  );
  for (const { key } of files) await deleteFileIfOrphaned(context, key);
}

export async function deleteFileIfOrphaned(
  { pool, photoStorage }: ServerContext,
  key: string,
): Promise<void> {
  const { rowCount } = await pool.query('SELECT FROM orphaned_photo_files WHERE key = $1', [key]);
  if (rowCount === 0) return;
  await photoStorage.delete(key);
  await pool.query('DELETE FROM orphaned_photo_files WHERE key = $1', [key]);
}
