import type { VersionedRecord } from '../domain/records';
import { createTombstoneRecord, type Tombstone } from '../domain/tombstone';
import type { SqlValue } from '../services/sqlDriver';
import type { Reader, Transaction } from './database';
import { insertRows, JSON_LIST } from './sql';
import { ORDER_CHILD_TYPES, TABLES } from './tables';

/** `clause` is the SQL after the table name. */
export async function queryTombstones(
  reader: Reader,
  clause: string,
  parameters: readonly SqlValue[] = [],
): Promise<VersionedRecord[]> {
  const tombstones = await reader.query<Tombstone>(
    `SELECT id, number, deleted_at AS deletedAt, deleted_at_version AS deletedAtVersion
     FROM order_tombstones ${clause}`,
    parameters,
  );
  return tombstones.map(createTombstoneRecord);
}

/** Stores a tombstone for each deleted order, and deletes its row and its child records. */
export async function replaceWithTombstones(
  transaction: Transaction,
  orders: readonly VersionedRecord[],
): Promise<void> {
  if (orders.length === 0) return;
  await insertRows(
    transaction,
    'order_tombstones',
    ['id', 'number', 'deleted_at', 'deleted_at_version'],
    orders.map(({ id, fields, versions }) => [
      id,
      fields.number,
      fields.deletedAt,
      versions.deletedAt,
    ]),
    `ON CONFLICT (id) DO UPDATE
     SET deleted_at = excluded.deleted_at, deleted_at_version = excluded.deleted_at_version`,
  );
  const ids = JSON.stringify(orders.map((order) => order.id));
  for (const type of ORDER_CHILD_TYPES) {
    await transaction.run(`DELETE FROM ${TABLES[type].name} WHERE order_id IN ${JSON_LIST}`, [ids]);
    transaction.markChanged(type);
  }
  await transaction.run(`DELETE FROM orders WHERE id IN ${JSON_LIST}`, [ids]);
  transaction.markChanged('order');
}

export async function deleteTombstones(
  transaction: Transaction,
  orderIds: readonly string[],
): Promise<void> {
  if (orderIds.length === 0) return;
  await transaction.run(`DELETE FROM order_tombstones WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(orderIds),
  ]);
}
