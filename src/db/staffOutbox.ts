import type { JobCommand, RejectionReason } from '../api/jobs/jobs.types';
import type { PhotoKind } from '../domain/photo';
import type { Reader, Transaction } from './database';

export interface PhotoChange {
  action: 'photo_added';
  photoId: string;
  kind: PhotoKind;
  occurredAt: number;
}

export type OutboxChange = JobCommand | PhotoChange;

export type OutboxRejection =
  RejectionReason | 'job_not_found' | 'photo_refused' | 'request_refused';

export interface OutboxEntry {
  sequence: number;
  jobId: string;
  /** Kept here, since a rejected change's job may have left the list. */
  displayNumber: string;
  change: OutboxChange;
  /** Null while the change waits to be sent. */
  rejection: OutboxRejection | null;
}

/** Oldest first. */
export async function queryOutbox(reader: Reader): Promise<OutboxEntry[]> {
  const rows = await reader.query<Omit<OutboxEntry, 'change'> & { change: string }>(
    `SELECT sequence, job_id AS jobId, display_number AS displayNumber, change, rejection
     FROM staff_outbox ORDER BY sequence`,
  );
  return rows.map((row) => ({ ...row, change: JSON.parse(row.change) }));
}

export async function insertOutboxEntry(
  transaction: Transaction,
  { jobId, displayNumber, change }: Pick<OutboxEntry, 'jobId' | 'displayNumber' | 'change'>,
): Promise<void> {
  await transaction.run(
    'INSERT INTO staff_outbox (job_id, display_number, change) VALUES (?, ?, ?)',
    [jobId, displayNumber, JSON.stringify(change)],
  );
  transaction.markChanged('staff');
}

export async function rejectOutboxEntry(
  transaction: Transaction,
  sequence: number,
  rejection: OutboxRejection,
): Promise<void> {
  await transaction.run('UPDATE staff_outbox SET rejection = ? WHERE sequence = ?', [
    rejection,
    sequence,
  ]);
  transaction.markChanged('staff');
}

export async function deleteOutboxEntry(transaction: Transaction, sequence: number): Promise<void> {
  await transaction.run('DELETE FROM staff_outbox WHERE sequence = ?', [sequence]);
  transaction.markChanged('staff');
}
