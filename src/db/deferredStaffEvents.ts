import type { JobEvent } from '../api/jobs/jobs.types';
import type { Reader, Transaction } from './database';
import { queryOneRow } from './sql';

const HAS_ORDER = 'order_id IN (SELECT id FROM orders)';

/** Keeps an event until its order arrives, as on a new phone that signs in before its restore. */
export async function deferEvent(transaction: Transaction, event: JobEvent): Promise<void> {
  await transaction.run(
    `INSERT INTO deferred_staff_events (order_id, event)
     SELECT ?, ? WHERE NOT EXISTS (SELECT 1 FROM order_tombstones WHERE id = ?)`,
    [event.orderId, JSON.stringify(event), event.orderId],
  );
}

export async function queryHasReadyEvents(reader: Reader): Promise<boolean> {
  const { eventCount } = await queryOneRow<{ eventCount: number }>(
    reader,
    `SELECT count(*) AS eventCount FROM deferred_staff_events WHERE ${HAS_ORDER}`,
  );
  return eventCount > 0;
}

/** Removes and returns the deferred events whose orders have arrived, oldest first. */
export async function takeReadyEvents(transaction: Transaction): Promise<JobEvent[]> {
  const rows = await transaction.query<{ event: string }>(
    `SELECT event FROM deferred_staff_events WHERE ${HAS_ORDER} ORDER BY sequence`,
  );
  await transaction.run(`DELETE FROM deferred_staff_events WHERE ${HAS_ORDER}`);
  return rows.map((row) => JSON.parse(row.event));
}
