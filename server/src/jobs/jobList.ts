import type { Job, JobList } from '../../../src/api/jobs/jobs.types';
import type { ServerContext } from '../context';
import { queryRows } from '../database/pool';
import { requireActiveMember } from '../staff/members';
import { assertPlanActive, readShop, readShopCursor } from '../staff/shops';

export async function readJobList(
  { pool, clock }: ServerContext,
  shopId: string,
  memberId: string,
): Promise<JobList> {
  // Read first, so that a change committed during the other reads triggers the next poll.
  const cursor = await readShopCursor(pool, shopId);
  const member = await requireActiveMember(pool, shopId, memberId);
  const shop = await readShop(pool, shopId);
  assertPlanActive(shop, clock.now());
  const jobs = await queryRows<Job>(
    pool,
    `SELECT id, status, is_cancelled AS "isCancelled",
       undo_member_id IS NOT DISTINCT FROM $2 AS "canUndo", details, invoice,
       ARRAY(
         SELECT json_build_object('id', photos.id, 'kind', kind, 'remoteKey', key,
           'takenBy', taken_by, 'createdAt', created_at)
         FROM photos WHERE photos.shop_id = jobs.shop_id AND job_id = jobs.id
         ORDER BY created_at, photos.id
       ) AS photos
     FROM jobs WHERE shop_id = $1 AND assignee_id = $2 ORDER BY id`,
    [shopId, memberId],
  );
  jobs.sort((first, second) => first.details.dueAt - second.details.dueAt);
  return { shop, member, jobs, cursor };
}
