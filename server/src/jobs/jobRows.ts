import type { JobDetails, JobInvoice } from '../../../src/api/jobs/jobs.types';
import type { ProgressStatus } from '../../../src/domain/status';
import type { ShopCaller } from '../auth/access';
import { queryOptionalRow, type Queryable } from '../database/pool';
import { ApiError } from '../http/errors';

export interface JobRow {
  id: string;
  displayNumber: string;
  /** Null for a withdrawn job, as are `details` and `invoice`. */
  assigneeId: string | null;
  assigneeHistory: string[];
  status: ProgressStatus;
  isCancelled: boolean;
  undoMemberId: string | null;
  details: JobDetails | null;
  invoice: JobInvoice | null;
  lastEventCursor: number;
}

/** The row stays, since its events and photos may not have reached the owner yet. */
const WITHDRAW_JOBS = `UPDATE jobs
  SET assignee_id = NULL, undo_member_id = NULL, details = NULL, invoice = NULL`;

export function findJob(
  database: Queryable,
  shopId: string,
  jobId: string,
): Promise<JobRow | undefined> {
  return queryOptionalRow(
    database,
    `SELECT id, display_number AS "displayNumber", assignee_id AS "assigneeId",
       assignee_history AS "assigneeHistory", status, is_cancelled AS "isCancelled",
       undo_member_id AS "undoMemberId", details, invoice, last_event_cursor AS "lastEventCursor"
     FROM jobs WHERE shop_id = $1 AND id = $2`,
    [shopId, jobId],
  );
}

/** To a member who has never held a job, it is the same as a job that does not exist. */
export async function requireKnownJob(
  database: Queryable,
  { shopId, memberId }: ShopCaller,
  jobId: string,
): Promise<JobRow> {
  const job = await findJob(database, shopId, jobId);
  if (!job || (memberId !== null && !job.assigneeHistory.includes(memberId))) {
    throw new ApiError('job_not_found', `The caller has no job with id ${jobId}.`);
  }
  return job;
}

export async function withdrawJobRow(
  transaction: Queryable,
  shopId: string,
  jobId: string,
): Promise<void> {
  await transaction.query(`${WITHDRAW_JOBS} WHERE shop_id = $1 AND id = $2`, [shopId, jobId]);
}

export async function withdrawMemberJobs(
  transaction: Queryable,
  shopId: string,
  memberId: string,
): Promise<void> {
  await transaction.query(`${WITHDRAW_JOBS} WHERE shop_id = $1 AND assignee_id = $2`, [
    shopId,
    memberId,
  ]);
}
