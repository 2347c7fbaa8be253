import type { RecordType } from '../domain/records';
import type { ProgressStatus } from '../domain/status';
import { IS_OPEN_JOB, queryOpenJobs } from './assignments';
import type { Reader, Transaction } from './database';
import type { PendingChange } from './pendingChanges';
import { JSON_LIST } from './sql';

/** Returns null when the order has not been published from this device. */
export async function queryServerStatus(
  reader: Reader,
  orderId: string,
): Promise<ProgressStatus | null> {
  const [row] = await reader.query<{ status: ProgressStatus }>(
    'SELECT server_status AS status FROM published_jobs WHERE order_id = ?',
    [orderId],
  );
  return row?.status ?? null;
}

export async function saveServerStatus(
  transaction: Transaction,
  orderId: string,
  status: ProgressStatus,
): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO published_jobs VALUES (?, ?)', [orderId, status]);
  transaction.markChanged('staff');
}

export async function deletePublishedJob(transaction: Transaction, orderId: string): Promise<void> {
  await transaction.run('DELETE FROM published_jobs WHERE order_id = ?', [orderId]);
  transaction.markChanged('staff');
}

/** Has the open jobs of `memberId`, or of all members, published again. */
export async function markOpenJobsPending(
  transaction: Transaction,
  memberId?: string,
): Promise<void> {
  const jobs = await queryOpenJobs(transaction, memberId);
  await transaction.run(
    `INSERT OR REPLACE INTO pending_changes (transport, record_type, record_id)
     SELECT 'staff', 'order', value FROM json_each(?)`,
    [JSON.stringify(jobs.map((job) => job.id))],
  );
  transaction.markChanged('staff');
}

/** Returns the published or assigned orders whose job depends on a record in `changes`. */
export async function queryAffectedOrderIds(
  reader: Reader,
  changes: readonly PendingChange[],
): Promise<string[]> {
  function listIds(type: RecordType): string {
    return JSON.stringify(
      changes.filter((change) => change.type === type).map((change) => change.id),
    );
  }
  const hasShopChanged = changes.some((change) => change.type === 'shop');
  const rows = await reader.query<{ id: string }>(
    `WITH changed (id) AS (
       SELECT value FROM json_each(?)
       UNION SELECT order_id FROM payments WHERE id IN ${JSON_LIST}
       UNION SELECT order_id FROM photos WHERE id IN ${JSON_LIST}
       UNION SELECT id FROM orders WHERE ${IS_OPEN_JOB} AND (? OR customer_id IN ${JSON_LIST})
     )
     SELECT id FROM changed
     WHERE EXISTS (SELECT 1 FROM published_jobs WHERE order_id = changed.id)
        OR EXISTS (SELECT 1 FROM orders WHERE orders.id = changed.id AND ${IS_OPEN_JOB})`,
    [
      listIds('order'),
      listIds('payment'),
      listIds('photo'),
      Number(hasShopChanged),
      listIds('customer'),
    ],
  );
  return rows.map((row) => row.id);
}
