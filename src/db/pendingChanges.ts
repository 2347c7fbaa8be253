import type { RecordType } from '../domain/records';
import type { SqlValue } from '../services/sqlDriver';
import type { Reader, Transaction } from './database';
import { JSON_LIST, queryOneRow } from './sql';
import { RECORD_TYPES, TABLES } from './tables';

type Transport = 'icloud' | 'staff';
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

export async function isTransportEnabled(reader: Reader, transport: Transport): Promise<boolean> {
  const rows = await reader.query('SELECT 1 FROM enabled_transports WHERE transport = ?', [
    transport,
  ]);
  return rows.length > 0;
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

/** Marks the stored records that `clause` selects. The transport must be enabled. */
export async function markRowsPending(
  transaction: Transaction,
  transport: Transport,
  type: RecordType,
  clause: string,
  parameters: readonly SqlValue[] = [],
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO pending_changes (transport, record_type, record_id)
     SELECT ?, ?, id FROM ${TABLES[type].name} ${clause}`,
    [transport, type, ...parameters],
  );
}

/** Marks every record and tombstone. The transport must be enabled. */
export async function markAllPending(
  transaction: Transaction,
  transport: Transport,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    await markRowsPending(transaction, transport, type, 'ORDER BY rowid');
  }
  await transaction.run(
    `INSERT OR REPLACE INTO pending_changes (transport, record_type, record_id)
     SELECT ?, 'order', id FROM order_tombstones`,
    [transport],
  );
}

export async function countPendingChanges(reader: Reader, transport: Transport): Promise<number> {
  const { pendingCount } = await queryOneRow<{ pendingCount: number }>(
    reader,
    'SELECT count(*) AS pendingCount FROM pending_changes WHERE transport = ?',
    [transport],
  );
  return pendingCount;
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
