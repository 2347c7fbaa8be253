import { ORDER_DRAFT_SETTING } from '../domain/orderDraft/draft';
import {
  DRAFT_PHOTO_IDS_SETTING,
  RECOVERED_PHOTO_SETTING,
  type CapturedPhoto,
} from '../domain/photoCapture';
import type { LocalChange } from '../domain/records';
import { createActivityChange } from './activity';
import { applyChanges } from './applyChanges';
import type { Reader, Transaction } from './database';
import { readSetting, writeSetting } from './deviceSettings';
import { findEntity } from './records';

interface OrderPhoto extends CapturedPhoto {
  orderId: string;
}

/** Returns the record of a photo that the owner took, and its activity event. */
export function createPhotoChanges(
  transaction: Transaction,
  { orderId, photoId, kind }: OrderPhoto,
): LocalChange[] {
  const fields = {
    orderId,
    kind,
    remoteKey: null,
    takenBy: null,
    createdAt: transaction.now,
    deletedAt: null,
  };
  return [
    { type: 'photo', id: photoId, fields },
    createActivityChange(transaction, orderId, { action: 'photo_added', photoKind: kind }),
  ];
}

export async function addPhoto(transaction: Transaction, photo: OrderPhoto): Promise<void> {
  await applyChanges(transaction, createPhotoChanges(transaction, photo));
}

export async function markPhotoDeleted(transaction: Transaction, photoId: string): Promise<void> {
  await applyChanges(transaction, [
    { type: 'photo', id: photoId, fields: { deletedAt: transaction.now } },
  ]);
}

export async function queryDeletedPhotoIds(reader: Reader, sinceTime: number): Promise<string[]> {
  const rows = await reader.query<{ id: string }>('SELECT id FROM photos WHERE deleted_at >= ?', [
    sinceTime,
  ]);
  return rows.map((row) => row.id);
}

/** Returns the recovered photo of `ownerKey` to the first caller only. */
export async function claimRecoveredPhoto(
  transaction: Transaction,
  ownerKey: string,
): Promise<CapturedPhoto | null> {
  const photo = await readSetting(transaction, RECOVERED_PHOTO_SETTING);
  if (photo?.ownerKey !== ownerKey) return null;
  await writeSetting(transaction, RECOVERED_PHOTO_SETTING, null);
  return { photoId: photo.photoId, kind: photo.kind };
}

export async function trackDraftPhoto(transaction: Transaction, photoId: string): Promise<void> {
  const photoIds = await readSetting(transaction, DRAFT_PHOTO_IDS_SETTING);
  await writeSetting(transaction, DRAFT_PHOTO_IDS_SETTING, [...photoIds, photoId]);
}

export async function untrackDraftPhotos(
  transaction: Transaction,
  releasedIds: readonly string[],
): Promise<void> {
  const photoIds = await readSetting(transaction, DRAFT_PHOTO_IDS_SETTING);
  const remainingIds = photoIds.filter((photoId) => !releasedIds.includes(photoId));
  await writeSetting(transaction, DRAFT_PHOTO_IDS_SETTING, remainingIds);
}

/** Returns the tracked photos that no draft holds any more, and whether an order took each. */
export async function queryReleasedDraftPhotos(
  reader: Reader,
): Promise<{ photoId: string; hasRecord: boolean }[]> {
  const heldIds = [
    (await readSetting(reader, ORDER_DRAFT_SETTING))?.samplePhotoId,
    (await readSetting(reader, RECOVERED_PHOTO_SETTING))?.photoId,
  ];
  const photos = [];
  for (const photoId of await readSetting(reader, DRAFT_PHOTO_IDS_SETTING)) {
    if (heldIds.includes(photoId)) continue;
    photos.push({ photoId, hasRecord: (await findEntity(reader, 'photo', photoId)) !== null });
  }
  return photos;
}
