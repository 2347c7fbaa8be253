import type { Reader, Transaction } from '../../db/database';
import { readSetting } from '../../db/deviceSettings';
import { getShopRecord } from '../../db/incomingShop';
import {
  clearPending,
  countPendingChanges,
  markAllPending,
  queryPendingChanges,
  type PendingChange,
} from '../../db/pendingChanges';
import { queryRecordsByKey } from '../../db/recordPages';
import { queryRestoredOrders } from '../../db/restoredOrders';
import { deleteSyncPathsByPrefix, insertSyncPath } from '../../db/syncFiles';
import { assertSyncEnabled, getMembership, updateMembership } from '../../db/syncStatus';
import { ORDER_NUMBER_SUFFIX_SETTING } from '../../domain/deviceSetting';
import type { VersionedRecord } from '../../domain/records';
import type { AdvanceProgress } from '../progress';
import { encodeFile, MAX_RECORDS_PER_FILE } from '../recordFile';
import type { SyncContext } from '../syncContext';
import { queueDeletedPhotos, uploadPhotos } from './cloudPhotos';
import { getDevicePrefix, getSyncFilePath, type SyncFile } from './syncFormat';

interface Batch {
  path: string;
  changes: PendingChange[];
  file: SyncFile;
}

export async function countPendingFiles(reader: Reader): Promise<number> {
  return Math.ceil((await countPendingChanges(reader, 'icloud')) / MAX_RECORDS_PER_FILE);
}

/**
 * Marks everything pending and forgets this device's files. That makes them obsolete, and
 * `deleteObsoleteFiles` removes them once iCloud has confirmed the new ones.
 */
export async function startFullExport(transaction: Transaction): Promise<void> {
  const { deviceId } = await getMembership(transaction);
  await deleteSyncPathsByPrefix(transaction, getDevicePrefix(deviceId));
  await markAllPending(transaction, 'icloud');
  await updateMembership(transaction, {
    fullExportFileCount: await countPendingFiles(transaction),
  });
}

/** Writes files until nothing is pending, and returns their number. */
export async function exportChanges(
  context: SyncContext,
  advanceProgress: AdvanceProgress,
): Promise<number> {
  const { database, services } = context;
  for (let fileCount = 0; ; fileCount += 1) {
    const batch = await database.read((reader) =>
      readBatch(reader, services.idGenerator.createId()),
    );
    if (!batch) return fileCount;
    const { path, changes, file } = batch;

    // Photos go first, so a device that has a photo's record can find its file.
    await uploadPhotos(context, file.records);
    await services.cloudStorage.writeFile(path, encodeFile(file));
    await database.write(async (transaction) => {
      await insertSyncPath(transaction, path);
      await clearPending(transaction, changes);
      await queueDeletedPhotos(transaction, file.records);
      await updateMembership(transaction, { announcedSuffix: file.numberSuffix });
    });
    await advanceProgress(1);
  }
}

/** Returns null when there is neither a pending change nor a new suffix to announce. */
async function readBatch(reader: Reader, fileId: string): Promise<Batch | null> {
  await assertSyncEnabled(reader);
  const { deviceId, announcedSuffix } = await getMembership(reader);
  const numberSuffix = await readSetting(reader, ORDER_NUMBER_SUFFIX_SETTING);
  let changes = await queryPendingChanges(reader, 'icloud', MAX_RECORDS_PER_FILE);
  if (changes.length === 0 && numberSuffix === announcedSuffix) return null;

  let records = await readRecords(reader, changes);
  if (records.length > MAX_RECORDS_PER_FILE) {
    // Each change adds at most one order to the file.
    changes = changes.slice(0, MAX_RECORDS_PER_FILE / 2);
    records = await readRecords(reader, changes);
  }
  const file = { shop: await getShopRecord(reader), numberSuffix, records };
  return { path: getSyncFilePath(deviceId, fileId), changes, file };
}

/** A restored order goes in every file with its child records, which a tombstone would discard. */
async function readRecords(
  reader: Reader,
  changes: readonly PendingChange[],
): Promise<VersionedRecord[]> {
  const records = await queryRecordsByKey(reader, changes);
  const orderIds = new Set(records.filter(({ type }) => type === 'order').map(({ id }) => id));
  const restoredOrders = await queryRestoredOrders(reader, records);
  return [...restoredOrders.filter(({ id }) => !orderIds.has(id)), ...records];
}
