import { CLOSED_JOB_RETENTION_DAYS } from '../../../src/api/jobs/jobs.types';
import type { ServerContext } from '../context';
import { deleteOrphanedPhotoFiles } from '../photos/orphanedFiles';
import { DAY_MS } from '../time';

const QUEUE_NAME = 'retention';
const HOURLY_CRON = '0 * * * *';

const CLOSED_JOB_RETENTION_MS = CLOSED_JOB_RETENTION_DAYS * DAY_MS;

/** Codes and invites outlive their expiry, so that they are reported as expired, not unknown. */
const EXPIRING_TABLES = [
  { table: 'rate_limits', timeColumn: 'resets_at', retentionMs: 0 },
  { table: 'sessions', timeColumn: 'expires_at', retentionMs: 0 },
  { table: 'sign_in_codes', timeColumn: 'expires_at', retentionMs: DAY_MS },
  { table: 'invites', timeColumn: 'expires_at', retentionMs: 30 * DAY_MS },
  { table: 'inbox_notifications', timeColumn: 'created_at', retentionMs: 30 * DAY_MS },
];

const CRASH_REPORT_RETENTION_MS = 90 * DAY_MS;

/** The schedule lives in PostgreSQL, so one replica runs each pass. */
export async function startRetentionWorker(context: ServerContext): Promise<void> {
  const { taskQueue } = context;
  await taskQueue.createQueue(QUEUE_NAME);
  await taskQueue.schedule(QUEUE_NAME, HOURLY_CRON);
  await taskQueue.work(QUEUE_NAME, { pollingIntervalSeconds: 60 }, () =>
    deleteExpiredData(context),
  );
}

export async function deleteExpiredData(context: ServerContext): Promise<void> {
  const { pool } = context;
  const now = context.clock.now();
  await startClosedJobRetention(context, now);
  await pool.query('DELETE FROM jobs WHERE retention_started_at <= $1', [
    now - CLOSED_JOB_RETENTION_MS,
  ]);
  for (const { table, timeColumn, retentionMs } of EXPIRING_TABLES) {
    await pool.query(`DELETE FROM ${table} WHERE ${timeColumn} <= $1`, [now - retentionMs]);
  }
  await pool.query('DELETE FROM crash_reports WHERE day < $1', [
    new Date(now - CRASH_REPORT_RETENTION_MS),
  ]);
  await deleteOrphanedPhotoFiles(context);
}

/**
 * A later event, reopening or reassignment clears the start time again. A withdrawn job does not
 * wait for photo downloads, since its order may have been deleted from the owner's phone.
 */
async function startClosedJobRetention({ pool }: ServerContext, now: number): Promise<void> {
  await pool.query(
    `UPDATE jobs SET retention_started_at = $1 FROM shops
     WHERE shops.id = jobs.shop_id AND retention_started_at IS NULL
       AND last_event_cursor <= acknowledged_cursor
       AND (assignee_id IS NULL OR (
         (status = 'delivered' OR is_cancelled) AND NOT EXISTS (
           SELECT FROM photos
           WHERE photos.shop_id = jobs.shop_id AND job_id = jobs.id AND NOT is_fetched_by_owner
         )
       ))`,
    [now],
  );
}
