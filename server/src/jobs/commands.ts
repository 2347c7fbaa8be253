import type {
  CommandOutcome,
  JobActivity,
  JobCommand,
  RejectionReason,
} from '../../../src/api/jobs/jobs.types';
import type { StaffMember } from '../../../src/api/staff/staff.types';
import { findStaffDenial } from '../../../src/domain/staffPermissions';
import { getNextStatus } from '../../../src/domain/status';
import type { ShopCaller } from '../auth/access';
import type { ServerContext } from '../context';
import { queryOptionalRow, runTransaction, type Queryable } from '../database/pool';
import type { QueueContext } from '../notifications/notificationQueue';
import { lockShop } from '../staff/shops';
import { readActor, recordActivity, type JobChange } from './events';
import { requireKnownJob, type JobRow } from './jobRows';

/** Applies or rejects a command exactly once. A repeated `eventId` returns the stored outcome. */
export function executeCommand(
  context: QueueContext & Pick<ServerContext, 'pool'>,
  caller: ShopCaller,
  jobId: string,
  command: JobCommand,
): Promise<CommandOutcome> {
  return runTransaction(context.pool, async (transaction) => {
    const shop = await lockShop(transaction, caller.shopId);
    const outcomeKey = [shop.id, jobId, caller.userId, command.eventId];
    const stored = await queryOptionalRow<{ outcome: CommandOutcome }>(
      transaction,
      `SELECT outcome FROM command_outcomes
       WHERE shop_id = $1 AND job_id = $2 AND user_id = $3 AND event_id = $4`,
      outcomeKey,
    );
    if (stored) return stored.outcome;

    const actor = await readActor(transaction, caller);
    const job = await requireKnownJob(transaction, caller, jobId);
    const reason = findRejectionReason(actor, job, command);
    const outcome: CommandOutcome = reason
      ? { result: 'rejected', status: job.status, reason }
      : await applyCommand(context, transaction, { shop, job, actor }, command);
    await transaction.query(
      `INSERT INTO command_outcomes (shop_id, job_id, user_id, event_id, outcome)
       VALUES ($1, $2, $3, $4, $5)`,
      [...outcomeKey, outcome],
    );
    return outcome;
  });
}

function findRejectionReason(
  member: StaffMember | null,
  job: JobRow,
  command: JobCommand,
): RejectionReason | null {
  if (member && job.assigneeId !== member.id) return 'job_reassigned';
  if (member && job.isCancelled) return 'job_cancelled';
  if (command.action === 'status_changed') {
    if (command.expectedStatus !== job.status) return 'status_conflict';
    if (command.toStatus === job.status) return 'invalid_transition';
  }
  if (!member) return null;
  return findStaffDenial(member, { ...job, canUndo: job.undoMemberId === member.id }, command);
}

async function applyCommand(
  context: QueueContext,
  transaction: Queryable,
  change: JobChange,
  command: JobCommand,
): Promise<CommandOutcome> {
  const { shop, job, actor } = change;
  let { status } = job;
  let activity: JobActivity = { action: 'invoice_sent' };
  if (command.action === 'status_changed') {
    status = command.toStatus;
    activity = { action: 'status_changed', fromStatus: job.status, toStatus: status };
    const isForwardStep = status === getNextStatus(job.status);
    await transaction.query(
      'UPDATE jobs SET status = $3, undo_member_id = $4 WHERE shop_id = $1 AND id = $2',
      [shop.id, job.id, status, isForwardStep ? actor?.id : null],
    );
  }
  const { eventId: id, occurredAt } = command;
  await recordActivity(context, transaction, change, { id, activity, occurredAt });
  return { result: 'applied', status };
}
