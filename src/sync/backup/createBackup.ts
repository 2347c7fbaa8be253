import moment from 'moment';

import { queryBookCounts, queryPhotoIds } from '../../db/bookCounts';
import type { Reader } from '../../db/database';
import { getShopRecord } from '../../db/incomingShop';
import { countRecords, visitRecordPages } from '../../db/recordPages';
import type { ProgressListener } from '../../domain/backup';
import type { PhotoStorage } from '../../services/photoStorage';
import { createProgressCounter, type AdvanceProgress } from '../progress';
import { encodeFile, MAX_RECORDS_PER_FILE } from '../recordFile';
import type { SyncContext } from '../syncContext';
import {
  BACKUP_KIND,
  getPhotoEntryPath,
  getRecordFilePath,
  MANIFEST_PATH,
  type Manifest,
} from './backupFormat';
import { createZipWriter, type ZipWriter } from './zipWriter';

/** For the progress bar: one photo counts as this many records. */
const PHOTO_WEIGHT = 100;

export interface BackupOptions {
  hasPhotos: boolean;
  onProgress?: ProgressListener;
}

interface BackupFile {
  uri: string;
  name: string;
}

/** Streams every record, and optionally the photos on this device, to a temporary zip file. */
export async function createBackup(
  { database, services }: SyncContext,
  { hasPhotos, onProgress }: BackupOptions,
): Promise<BackupFile> {
  const createdAt = services.clock.getTime();
  const name = `Posybook-${moment(createdAt).format('YYYY-MM-DD-HHmm')}.zip`;

  const uri = await services.documentStorage.writeTemporaryFile(name, async (writeChunk) => {
    const zip = createZipWriter(writeChunk);
    // One read keeps writes out, so the records are a consistent snapshot.
    const { photoIds, advanceProgress, ...snapshot } = await database.read(async (reader) => {
      const photoIds = hasPhotos ? await queryPhotoIds(reader) : [];
      const total = (await countRecords(reader)) + photoIds.length * PHOTO_WEIGHT;
      const advanceProgress = createProgressCounter(total, onProgress);
      return {
        photoIds,
        advanceProgress,
        shop: await getShopRecord(reader),
        counts: await queryBookCounts(reader),
        recordFileCount: await writeRecords(zip, reader, advanceProgress),
      };
    });
    const photoCount = await writePhotos(zip, services.photoStorage, photoIds, advanceProgress);
    const counts = { ...snapshot.counts, photoCount };
    const manifest: Manifest = { kind: BACKUP_KIND, createdAt, ...snapshot, counts };
    zip.addEntry(MANIFEST_PATH, encodeFile(manifest), { isCompressed: true });
    zip.finishArchive();
  });
  return { uri, name };
}

/** Returns the number of files written. */
async function writeRecords(
  zip: ZipWriter,
  reader: Reader,
  advanceProgress: AdvanceProgress,
): Promise<number> {
  let fileCount = 0;
  await visitRecordPages(reader, MAX_RECORDS_PER_FILE, async (records) => {
    zip.addEntry(getRecordFilePath(fileCount), encodeFile({ records }), { isCompressed: true });
    fileCount += 1;
    await advanceProgress(records.length);
  });
  return fileCount;
}

/** Returns the number of photos written. One that this device has not downloaded is left out. */
async function writePhotos(
  zip: ZipWriter,
  photoStorage: PhotoStorage,
  photoIds: readonly string[],
  advanceProgress: AdvanceProgress,
): Promise<number> {
  let photoCount = 0;
  for (const photoId of photoIds) {
    const bytes = await photoStorage.readBytes(photoId);
    if (bytes) {
      zip.addEntry(getPhotoEntryPath(photoId), bytes, { isCompressed: false });
      photoCount += 1;
    }
    await advanceProgress(PHOTO_WEIGHT);
  }
  return photoCount;
}
