import { randomUUID } from 'node:crypto';

import {
  MAX_PHOTOS_PER_JOB,
  type JobPhoto,
  type PhotoFields,
} from '../../../src/api/photos/photos.types';
import type { ShopCaller } from '../auth/access';
import type { ServerContext } from '../context';
import { queryOptionalRow, queryRows, runTransaction } from '../database/pool';
import { ApiError } from '../http/errors';
import { readActor, recordActivity } from '../jobs/events';
import { enqueueJobNotification } from '../jobs/jobNotifications';
import { requireKnownJob } from '../jobs/jobRows';
import { assertPlanActive, lockShop, readShop } from '../staff/shops';
import { HOUR_MS } from '../time';
import { deleteFileIfOrphaned } from './orphanedFiles';
import type { Image } from './readUpload';

/**
 * Returns the photo's key. A cancelled or reassigned job still takes its former assignee's photo.
 * The file counts as orphaned until its row is committed, so a crash in between leaks nothing.
 */
export async function addPhoto(
  context: ServerContext,
  caller: ShopCaller,
  { orderId, kind, photoId, occurredAt }: PhotoFields,
  image: Image,
): Promise<string> {
  const { pool, clock, photoStorage } = context;
  if (caller.memberId !== null && kind === 'sample') {
    throw new ApiError('forbidden', 'kind: only the owner adds a sample', { field: 'kind' });
  }
  await requireKnownJob(pool, caller, orderId);

  const remoteKey = randomUUID();
  await pool.query('INSERT INTO orphaned_photo_files (key, delete_after) VALUES ($1, $2)', [
    remoteKey,
    clock.now() + HOUR_MS,
  ]);
  const photo: JobPhoto = {
    id: photoId ?? remoteKey,
    kind,
    remoteKey,
    takenBy: caller.memberId,
    createdAt: occurredAt ?? clock.now(),
  };
  try {
    await photoStorage.save(remoteKey, image.bytes);
    const storedKey = await insertPhoto(context, caller, orderId, photo, image.contentType);
    if (storedKey !== remoteKey) await deleteFileIfOrphaned(context, remoteKey);
    return storedKey;
  } catch (error) {
    // After any other error the commit may still be in progress, so retention decides later.
    if (error instanceof ApiError) await deleteFileIfOrphaned(context, remoteKey);
    throw error;
  }
}

export async function readPhoto(
  { pool, clock, photoStorage }: ServerContext,
  { shopId, memberId }: ShopCaller,
  key: string,
): Promise<Image> {
  if (memberId !== null) assertPlanActive(await readShop(pool, shopId), clock.now());
  const photo = await queryOptionalRow<{ contentType: string }>(
    pool,
    `SELECT content_type AS "contentType"
     FROM photos JOIN jobs ON jobs.shop_id = photos.shop_id AND jobs.id = photos.job_id
     WHERE key = $1 AND photos.shop_id = $2 AND ($3::text IS NULL OR assignee_id = $3)`,
    [key, shopId, memberId],
  );
  const bytes = photo && (await photoStorage.read(key));
  if (!photo || !bytes) throw new ApiError('photo_not_found', `The caller has no photo ${key}.`);
  if (memberId === null) {
    await pool.query('UPDATE photos SET is_fetched_by_owner = true WHERE key = $1', [key]);
  }
  return { bytes, contentType: photo.contentType };
}

/** Returns the key that the photo's id is stored under, which is older for a repeated upload. */
function insertPhoto(
  context: ServerContext,
  caller: ShopCaller,
  jobId: string,
  photo: JobPhoto,
  contentType: string,
): Promise<string> {
  const { id, kind, remoteKey, takenBy, createdAt } = photo;
  return runTransaction(context.pool, async (transaction) => {
    const shop = await lockShop(transaction, caller.shopId);
    const actor = await readActor(transaction, caller);
    const job = await requireKnownJob(transaction, caller, jobId);
    const storedPhotos = await queryRows<{ id: string; key: string }>(
      transaction,
      'SELECT id, key FROM photos WHERE shop_id = $1 AND job_id = $2',
      [shop.id, jobId],
    );
    const duplicate = storedPhotos.find((stored) => stored.id === id);
    if (duplicate) return duplicate.key;
    if (storedPhotos.length >= MAX_PHOTOS_PER_JOB) {
      throw new ApiError(
        'photo_limit_reached',
        `A job holds ${MAX_PHOTOS_PER_JOB} photos at most.`,
      );
    }

    await transaction.query(
      `INSERT INTO photos (key, shop_id, job_id, id, kind, content_type, taken_by, created_at,
         is_fetched_by_owner)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [remoteKey, shop.id, jobId, id, kind, contentType, takenBy, createdAt, actor === null],
    );
    await transaction.query('DELETE FROM orphaned_photo_files WHERE key = $1', [remoteKey]);
    const change = { shop, job, actor };
    if (actor) {
      const activity = { action: 'photo_added', photo } as const;
      await recordActivity(context, transaction, change, { id, activity, occurredAt: createdAt });
    } else {
      const template = `${kind}_photo_added` as const;
      await enqueueJobNotification(context, transaction, { ...change, template });
    }
    return remoteKey;
  });
}
