import {
  cancelObsoleteCloudPhotoDeletions,
  clearCloudPhotoDeletions,
  queryCloudPhotoDeletions,
  queueCloudPhotoDeletions,
} from '../../db/cloudPhotoDeletions';
import type { Transaction } from '../../db/database';
import { DAY_MS } from '../../domain/dates';
import type { VersionedRecord } from '../../domain/records';
import type { SyncContext } from '../syncContext';
import { getCloudPhotoPath } from './syncFormat';

/** A device that is offline may still restore the order, and may never have had the file. */
export const CLOUD_PHOTO_RETENTION_MS = 90 * DAY_MS;
const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Uploads the files of the photos among `records` that this device has and iCloud lacks. */
export async function uploadPhotos(
  { services: { cloudStorage, photoStorage } }: SyncContext,
  records: readonly VersionedRecord[],
): Promise<void> {
  for (const { type, id, fields } of records) {
    if (type !== 'photo' || fields.deletedAt !== null) continue;
    const path = getCloudPhotoPath(id);
    if (!photoStorage.getUri(id, 'full') || (await cloudStorage.hasFile(path))) continue;
    const bytes = await photoStorage.readBytes(id);
    if (bytes) await cloudStorage.writeFile(path, bytes);
  }
}

/** Returns false when iCloud does not deliver the file in time. */
export async function downloadPhoto({ services }: SyncContext, photoId: string): Promise<boolean> {
  const path = getCloudPhotoPath(photoId);
  const bytes = await services.cloudStorage.readFile(path, DOWNLOAD_TIMEOUT_MS);
  if (bytes) await services.photoStorage.writeBytes(photoId, bytes);
  return bytes !== null;
}

export function queueDeletedPhotos(
  transaction: Transaction,
  records: readonly VersionedRecord[],
): Promise<void> {
  const photos = records.filter(
    ({ type, fields }) => type === 'photo' && fields.deletedAt !== null,
  );
  return queueCloudPhotoDeletions(
    transaction,
    photos.map((photo) => photo.id),
  );
}

export async function deleteExpiredPhotos({ database, services }: SyncContext): Promise<void> {
  const photoIds = await database.write(async (transaction) => {
    await cancelObsoleteCloudPhotoDeletions(transaction);
    return queryCloudPhotoDeletions(transaction, transaction.now - CLOUD_PHOTO_RETENTION_MS);
  });
  if (photoIds.length === 0) return;
  for (const photoId of photoIds)
    await services.cloudStorage.deletePath(getCloudPhotoPath(photoId));
  await database.write((transaction) => clearCloudPhotoDeletions(transaction, photoIds));
}
