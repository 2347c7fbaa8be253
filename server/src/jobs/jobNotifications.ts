import type { StaffMember } from '../../../src/api/staff/staff.types';
import type {
  NotificationParams,
  NotificationTemplate,
} from '../../../src/domain/staffNotifications';
import type { Queryable } from '../database/pool';
import { enqueueNotification, type QueueContext } from '../notifications/notificationQueue';
import { findActiveMember } from '../staff/members';
import type { LockedShop } from '../staff/shops';
import type { JobRow } from './jobRows';

interface JobNotification {
  shop: LockedShop;
  job: Pick<JobRow, 'id' | 'displayNumber' | 'assigneeId'>;
  /** The acting staff member, or null for the owner. */
  actor: StaffMember | null;
  template: NotificationTemplate;
  status?: NotificationParams['status'];
}

/** Tells the owner what a member did, or the job's assignee what the owner did. */
export async function enqueueJobNotification(
  context: QueueContext,
  transaction: Queryable,
  { shop, job, actor, template, status }: JobNotification,
): Promise<void> {
  const receiverId = actor
    ? shop.ownerId
    : (await findActiveMember(transaction, shop.id, job.assigneeId))?.userId;
  if (!receiverId) return;
  await enqueueNotification(context, transaction, receiverId, template, {
    actor: actor?.displayName ?? shop.name,
    orderId: job.id,
    number: job.displayNumber,
    status,
  });
}
