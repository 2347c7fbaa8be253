import type { RecordType } from '../domain/records';
import type { Reader, Transaction } from './database';
import { JSON_LIST } from './sql';

export type Transport = 'icloud' | 'staff';
export type ChangeSource = 'local' | 'backup' | Transport;

export interface PendingChange {
  sequence: number;
  type: RecordType;
  id: string;
}

/** From now on, changed records are marked for `transport`. Earlier ones are not. */
export async function enableTransport(
  transaction: Transaction,
  transport: Transport,
): Promise<void> {
  await transaction.run('INSERT OR IGNORE INTO enabled_transports VALUES (?)', [transport]);
}

/** Also discards the transport's pending marks. */
export async function disableTransport(
  transaction: Transaction,
  transport: Transport,
): Promise<void> {
  await transaction.run('DELETE FROM enabled_transports WHERE transport = ?', [transport]);
}

/** A record that is already pending gets a new sequence number, so `clearPending` keeps it. */
export async function markPending(
  transaction: Transaction,
  type: RecordType,
  records: readonly { id: string }[],
  source: ChangeSource,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO pending_changes (transport, record_type, record_id)
     SELECT transport, ?, value FROM enabled_transports CROSS JOIN json_each(?)
     WHERE transport <> ?`,
    [type, JSON.stringify(records.map((record) => record.id)), source],
  );
}

export function queryPendingChanges(
  reader: Reader,
  transport: Transport,
  limit: number,
): Promise<PendingChange[]> {
  return reader.query<PendingChange>(
    `SELECT sequence, record_type AS type, record_id AS id FROM pending_changes NOT INDEXED
     WHERE transport = ? ORDER BY sequence LIMIT ?`,
    [transport, limit],
  );
}

/** Clears marks that have been sent. A record that changed again since then stays pending. */
export async function clearPending(
  transaction: Transaction,
  sentChanges: readonly PendingChange[],
): Promise<void> {
  await transaction.run(`DELETE FROM pending_changes WHERE sequence IN ${JSON_LIST}`, [
    JSON.stringify(sentChanges.map((change) => change.sequence)),
  ]);
}
