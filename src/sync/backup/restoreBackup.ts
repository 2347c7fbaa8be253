import { repairCustomerReferences } from '../../db/customerRepair';
import type { Reader, Transaction } from '../../db/database';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { adoptShop, applyIncomingRecords, queryShopRelation } from '../../db/incomingShop';
import { markPending } from '../../db/pendingChanges';
import { findEntity } from '../../db/records';
import {
  LAST_BACKUP_SETTING,
  type BackupPreview,
  type ProgressListener,
} from '../../domain/backup';
import type { ShopRelation } from '../../domain/incomingShop';
import { PhotoError, type PhotoStorage } from '../../services/photoStorage';
import type { SyncContext } from '../syncContext';
import { openBackupArchive, visitBackupArchive } from './backupArchive';
import type { Manifest } from './backupFormat';

interface InspectOptions {
  uri: string;
  onProgress?: ProgressListener;
}

interface RestoreOptions extends InspectOptions {
  /** The owner has agreed to combine another shop's backup with this device's shop. */
  isCombiningConfirmed?: boolean;
}

/** Validates every entry and writes nothing. Rejects with a `BackupError` that names the cause. */
export async function inspectBackup(
  { database, services }: SyncContext,
  { uri, onProgress }: InspectOptions,
): Promise<BackupPreview> {
  const archive = await openBackupArchive(await services.documentStorage.openDocument(uri));
  await visitBackupArchive(archive, { onProgress });
  const { shop, createdAt, counts } = archive.manifest;
  return {
    ...counts,
    createdAt,
    shopName: String(shop.fields.name),
    currency: String(shop.fields.currency),
    shopRelation: await database.read((reader) => queryBackupRelation(reader, archive.manifest)),
  };
}

/**
 * Merges a backup in one transaction, so a failure or an interruption changes no record.
 * Returns the number of records and photo files that it added or updated.
 */
export async function restoreBackup(
  { database, services }: SyncContext,
  { uri, onProgress, isCombiningConfirmed = false }: RestoreOptions,
): Promise<number> {
  const { documentStorage, photoStorage } = services;
  const archive = await openBackupArchive(await documentStorage.openDocument(uri));
  const { shop, createdAt } = archive.manifest;
  const addedPhotoIds: string[] = [];

  async function mergeArchive(transaction: Transaction): Promise<number> {
    const relation = await queryBackupRelation(transaction, archive.manifest);
    if (relation === 'other_currency') {
      throw new Error(`The currency of shop ${shop.id} differs from that of stored orders.`);
    }
    if (relation === 'other_shop' && !isCombiningConfirmed) {
      throw new Error(`Shop ${shop.id} is another shop, and isCombiningConfirmed is false.`);
    }
    if (relation !== 'same_shop') await adoptShop(transaction, shop, 'backup');

    let changedCount = 0;
    await visitBackupArchive(archive, {
      onProgress,
      async visitRecords(records) {
        changedCount += await applyIncomingRecords(transaction, shop, records, 'backup');
      },
      async visitPhoto(photoId, bytes) {
        const isAdded = await restorePhoto(transaction, photoStorage, photoId, bytes);
        if (isAdded) addedPhotoIds.push(photoId);
      },
    });
    await repairCustomerReferences(transaction);
    await recordBackupTime(transaction, createdAt);
    return changedCount + addedPhotoIds.length;
  }

  try {
    return await database.write(mergeArchive);
  } catch (error) {
    for (const photoId of addedPhotoIds) await photoStorage.deletePhoto(photoId);
    throw error;
  }
}

function queryBackupRelation(reader: Reader, { shop, counts }: Manifest): Promise<ShopRelation> {
  const hasIncomingAmounts = counts.orderCount + counts.paymentCount > 0;
  return queryShopRelation(reader, shop, { hasIncomingAmounts });
}

/** Returns false for a photo that is stored already, deleted, purged or not an image. */
async function restorePhoto(
  transaction: Transaction,
  photoStorage: PhotoStorage,
  photoId: string,
  bytes: Uint8Array,
): Promise<boolean> {
  const photo = await findEntity(transaction, 'photo', photoId);
  if (photo?.deletedAt !== null || photoStorage.getUri(photoId, 'full')) return false;
  try {
    await photoStorage.writeBytes(photoId, bytes);
  } catch (error) {
    // The checksum matched, so the image was already unreadable when it was backed up.
    if (error instanceof PhotoError && error.code === 'unreadable_image') return false;
    throw error;
  }
  // iCloud may have the record without its file.
  await markPending(transaction, 'photo', [photo], 'backup');
  return true;
}

async function recordBackupTime(transaction: Transaction, createdAt: number): Promise<void> {
  const lastBackupAt = await readSetting(transaction, LAST_BACKUP_SETTING);
  if (lastBackupAt === null) await writeSetting(transaction, LAST_BACKUP_SETTING, createdAt);
}
