import type { EventPage, JobActivity, JobEvent } from '../../../src/api/jobs/jobs.types';
import type { StaffMember } from '../../../src/api/staff/staff.types';
import type { NotificationParams } from '../../../src/domain/staffNotifications';
import type { ShopCaller } from '../auth/access';
import { queryRows, type Queryable } from '../database/pool';
import type { QueueContext } from '../notifications/notificationQueue';
import { requireActiveMember } from '../staff/members';
import { readShopCursor, type LockedShop } from '../staff/shops';
import { enqueueJobNotification } from './jobNotifications';
import type { JobRow } from './jobRows';

const PAGE_SIZE = 200;

export interface JobChange {
  shop: LockedShop;
  job: JobRow;
  /** The acting staff member, or null for the owner. */
  actor: StaffMember | null;
}

/** Call it after `lockShop`, so that a concurrent removal or permission change is seen. */
export async function readActor(
  transaction: Queryable,
  { shopId, memberId }: ShopCaller,
): Promise<StaffMember | null> {
  return memberId === null ? null : requireActiveMember(transaction, shopId, memberId);
}

/** Writes the event and its pending notification in the caller's transaction. */
export async function recordActivity(
  context: QueueContext,
  transaction: Queryable,
  change: JobChange,
  { id, activity, occurredAt }: Pick<JobEvent, 'id' | 'activity' | 'occurredAt'>,
): Promise<void> {
  const { shop, job, actor } = change;
  await transaction.query(
    `WITH updated_job AS (
       UPDATE jobs SET last_event_cursor = $2, retention_started_at = NULL
       WHERE shop_id = $1 AND id = $3
     )
     INSERT INTO job_events (shop_id, cursor, job_id, id, actor_id, actor_name, activity, occurred_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [shop.id, shop.cursor, job.id, id, actor?.id, actor?.displayName, activity, occurredAt],
  );
  await enqueueJobNotification(context, transaction, {
    ...change,
    template:
      activity.action === 'photo_added' ? `${activity.photo.kind}_photo_added` : activity.action,
    status: getStatusLabel(job, activity),
  });
}

/**
 * Records that the owner has every event up to `cursor`, and returns the cursor to read from. A
 * cursor beyond the shop's counter belongs to a deleted shop or a lost database, so it restarts.
 */
export async function acknowledgeEvents(
  database: Queryable,
  shopId: string,
  cursor: number,
): Promise<number> {
  if (cursor > (await readShopCursor(database, shopId))) return 0;
  await database.query(
    'UPDATE shops SET acknowledged_cursor = $2 WHERE id = $1 AND acknowledged_cursor < $2',
    [shopId, cursor],
  );
  return cursor;
}

export async function readEventPage(
  database: Queryable,
  shopId: string,
  after: number,
): Promise<EventPage> {
  const rows = await queryRows<JobEvent & { cursor: number }>(
    database,
    `SELECT cursor, id, job_id AS "orderId", actor_id AS "actorId", actor_name AS "actorName",
       activity, occurred_at AS "occurredAt"
     FROM job_events WHERE shop_id = $1 AND cursor > $2 ORDER BY cursor LIMIT $3`,
    [shopId, after, PAGE_SIZE],
  );
  return {
    events: rows.map(({ cursor, ...event }) => event),
    cursor: rows.at(-1)?.cursor ?? after,
    hasMore: rows.length === PAGE_SIZE,
  };
}

function getStatusLabel(job: JobRow, activity: JobActivity): NotificationParams['status'] {
  if (activity.action !== 'status_changed') return undefined;
  const isPickup = job.details?.fulfilment === 'pickup';
  return isPickup && activity.toStatus === 'delivering' ? 'ready_for_pickup' : activity.toStatus;
}
