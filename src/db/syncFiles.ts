import type { Reader, Transaction } from './database';
import { getPrefixBounds, JSON_LIST } from './sql';

export async function querySyncPaths(reader: Reader): Promise<string[]> {
  const rows = await reader.query<{ path: string }>('SELECT path FROM sync_files');
  return rows.map((row) => row.path);
}

export async function insertSyncPath(transaction: Transaction, path: string): Promise<void> {
  await transaction.run('INSERT OR IGNORE INTO sync_files (path) VALUES (?)', [path]);
}

export async function deleteSyncPaths(
  transaction: Transaction,
  paths: readonly string[],
): Promise<void> {
  await transaction.run(`DELETE FROM sync_files WHERE path IN ${JSON_LIST}`, [
    JSON.stringify(paths),
  ]);
}

/** An empty `prefix` deletes every path. */
export async function deleteSyncPathsByPrefix(
  transaction: Transaction,
  prefix: string,
): Promise<void> {
  await transaction.run(
    'DELETE FROM sync_files WHERE path >= ? AND path < ?',
    getPrefixBounds(prefix),
  );
}
