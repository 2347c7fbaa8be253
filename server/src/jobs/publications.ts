import { isDeepStrictEqual } from 'node:util';

import type { JobPublication, PublicationResult } from '../../../src/api/jobs/jobs.types';
import type { StaffMember } from '../../../src/api/staff/staff.types';
import type { NotificationTemplate } from '../../../src/domain/staffNotifications';
import { canShareCustomerPhone } from '../../../src/domain/staffPermissions';
import type { ProgressStatus } from '../../../src/domain/status';
import type { ServerContext } from '../context';
import { queryRows, runTransaction, type Queryable } from '../database/pool';
import { createStaffNotFoundError, findActiveMember } from '../staff/members';
import { lockShop, type LockedShop } from '../staff/shops';
import { enqueueJobNotification } from './jobNotifications';
import { findJob, withdrawJobRow, type JobRow } from './jobRows';

export function publishJob(
  context: ServerContext,
  shopId: string,
  jobId: string,
  input: JobPublication,
): Promise<PublicationResult> {
  return runTransaction(context.pool, async (transaction) => {
    const shop = await lockShop(transaction, shopId);
    const assignee = await findActiveMember(transaction, shopId, input.assigneeId);
    if (!assignee) throw createStaffNotFoundError(input.assigneeId);
    const previous = await findJob(transaction, shopId, jobId);
    const status = chooseStatus(shop, previous, input);
    const publication = { ...removePrivateFields(input, assignee), status };
    await saveJob(transaction, shopId, jobId, publication);

    if (previous && previous.assigneeId !== assignee.id) {
      await enqueueUnassignment(context, transaction, shop, previous);
    }
    const template = chooseTemplate(previous, publication);
    if (template) {
      const job = {
        id: jobId,
        displayNumber: input.details.displayNumber,
        assigneeId: assignee.id,
      };
      await enqueueJobNotification(context, transaction, { shop, job, actor: null, template });
    }

    await transaction.query(
      'DELETE FROM photos WHERE shop_id = $1 AND job_id = $2 AND id = ANY($3)',
      [shopId, jobId, input.deletedPhotoIds],
    );
    const photos = await queryRows<{ id: string }>(
      transaction,
      'SELECT id FROM photos WHERE shop_id = $1 AND job_id = $2',
      [shopId, jobId],
    );
    return { status, photoIds: photos.map((photo) => photo.id) };
  });
}

export function withdrawJob(context: ServerContext, shopId: string, jobId: string): Promise<void> {
  return runTransaction(context.pool, async (transaction) => {
    const shop = await lockShop(transaction, shopId);
    const job = await findJob(transaction, shopId, jobId);
    if (!job) return;
    await withdrawJobRow(transaction, shopId, jobId);
    await enqueueUnassignment(context, transaction, shop, job);
  });
}

/** A publication never overwrites a status that the owner may not have seen. */
function chooseStatus(
  shop: LockedShop,
  previous: JobRow | undefined,
  publication: JobPublication,
): ProgressStatus {
  if (!previous) return publication.status;
  const isWithdrawn = previous.assigneeId === null;
  const hasUnfetchedEvents = previous.lastEventCursor > shop.acknowledgedCursor;
  return isWithdrawn && !hasUnfetchedEvents ? publication.status : previous.status;
}

function removePrivateFields(publication: JobPublication, assignee: StaffMember): JobPublication {
  const { details, invoice } = publication;
  return {
    ...publication,
    details: canShareCustomerPhone(details) ? details : { ...details, customerPhone: null },
    invoice: assignee.canSendInvoice ? invoice : null,
  };
}

function chooseTemplate(
  previous: JobRow | undefined,
  { assigneeId, status, isCancelled, details }: JobPublication,
): NotificationTemplate | null {
  const isClosed = isCancelled || status === 'delivered';
  if (previous?.assigneeId !== assigneeId) return isClosed ? null : 'job_assigned';
  if (previous.isCancelled !== isCancelled) return isCancelled ? 'job_cancelled' : 'job_reopened';
  if (isClosed) return null;
  if (previous.details?.amountToCollect !== details.amountToCollect) return 'amount_changed';
  return isDeepStrictEqual(previous.details, details) ? null : 'job_updated';
}

function enqueueUnassignment(
  context: ServerContext,
  transaction: Queryable,
  shop: LockedShop,
  job: JobRow,
): Promise<void> {
  const template = 'job_unassigned';
  return enqueueJobNotification(context, transaction, { shop, job, actor: null, template });
}

async function saveJob(
  transaction: Queryable,
  shopId: string,
  jobId: string,
  { assigneeId, status, isCancelled, details, invoice }: JobPublication,
): Promise<void> {
  await transaction.query(
    `INSERT INTO jobs (shop_id, id, display_number, assignee_id, assignee_history, status,
       is_cancelled, details, invoice)
     VALUES ($1, $2, $3, $4, ARRAY[$4], $5, $6, $7, $8)
     ON CONFLICT (shop_id, id) DO UPDATE SET
       display_number = $3, assignee_id = $4, status = $5, is_cancelled = $6, details = $7,
       invoice = $8, assignee_history = array_append(array_remove(jobs.assignee_history, $4), $4),
       undo_member_id = CASE WHEN jobs.assignee_id = $4 THEN jobs.undo_member_id END,
       retention_started_at = CASE WHEN jobs.assignee_id = $4 AND jobs.is_cancelled = $6
         THEN jobs.retention_started_at END`,
    [shopId, jobId, details.displayNumber, assigneeId, status, isCancelled, details, invoice],
  );
}
