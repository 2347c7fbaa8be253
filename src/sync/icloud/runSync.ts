import { readSetting } from '../../db/deviceSettings';
import { readHasPro } from '../../db/entitlement';
import { isTransportEnabled } from '../../db/pendingChanges';
import { deleteSyncPaths, querySyncPaths } from '../../db/syncFiles';
import { getMembership, updateSyncReport } from '../../db/syncStatus';
import {
  isPausedByPlan,
  SYNC_REPORT_SETTING,
  type SyncOutcome,
  type SyncReport,
} from '../../domain/cloudSync';
import type { CloudFile } from '../../services/cloudStorage';
import { createProgressCounter, type AdvanceProgress } from '../progress';
import type { SyncContext } from '../syncContext';
import { listSyncFiles, type ListedFile } from './cloudFiles';
import { deleteExpiredPhotos } from './cloudPhotos';
import { countPendingFiles, exportChanges, startFullExport } from './exportChanges';
import { importFiles, type ImportResult } from './importFiles';
import { joinAccount, loadMembership } from './membership';
import { classifyOwnFiles, deleteObsoleteFiles, getUploadState, isFullExportDue } from './ownFiles';
import { runWithSyncLock } from './syncLock';

/** A transfer of fewer files is over before a progress bar could be read. */
const MIN_PROGRESS_FILE_COUNT = 4;

type RunResult = Partial<SyncReport> & { outcome: SyncOutcome };

/** False when sync is off or paused by a lapsed plan. */
export function readIsSyncActive({ database, services }: SyncContext): Promise<boolean> {
  return database.read(async (reader) => {
    if (!services.cloudStorage.isSupported || !(await isTransportEnabled(reader, 'icloud'))) {
      return false;
    }
    const hasPro = await readHasPro(reader, services.clock.getTime());
    return !isPausedByPlan({ hasPro, report: await readSetting(reader, SYNC_REPORT_SETTING) });
  });
}

/**
 * Imports other devices' new files, exports pending changes and stores how it ended, which it also
 * returns. Returns null when sync is not active. A run may stop at any point without losing data.
 */
export function runSync(context: SyncContext): Promise<SyncOutcome | null> {
  return runWithSyncLock(context.database, async () => {
    if (!(await readIsSyncActive(context))) return null;
    try {
      const result = await syncAccount(context);
      await saveReport(context, result);
      return result.outcome;
    } catch (error) {
      if (!(await readIsSyncActive(context))) return null;
      await saveReport(context, { outcome: 'failed', progress: null });
      throw error;
    }
  });
}

async function syncAccount(context: SyncContext): Promise<RunResult> {
  const { database, services } = context;
  const accountId = await services.cloudStorage.getAccountId();
  const stored = await database.read(getMembership);
  if (accountId === null) return { outcome: 'signed_out', progress: null };
  if (accountId !== stored.accountId) return { outcome: 'account_changed', progress: null };

  const membership = await loadMembership(context, accountId);
  const { deviceId } = membership;
  if (deviceId !== stored.deviceId) {
    await database.write((transaction) => joinAccount(transaction, membership));
  }

  const files = await listSyncFiles(services.cloudStorage);
  let ownFiles = await classifyOwnFiles(context, deviceId, files);
  if (isFullExportDue(ownFiles, membership)) await database.write(startFullExport);

  const newFiles = await selectNewFiles(context, deviceId, files);
  const advanceProgress = await trackProgress(context, files.length, newFiles.length);
  const importResult = await importFiles(context, newFiles, advanceProgress);
  if ((await exportChanges(context, advanceProgress)) > 0) {
    ownFiles = await classifyOwnFiles(
      context,
      deviceId,
      await listSyncFiles(services.cloudStorage),
    );
  }
  await deleteObsoleteFiles(context, ownFiles);
  await deleteExpiredPhotos(context);

  const outcome = getOutcome(importResult, getUploadState(ownFiles));
  return {
    outcome,
    otherShop: importResult.otherShop,
    // The bar stays where it is while the rest of the files download.
    ...(outcome !== 'downloading' && { progress: null }),
    ...(outcome === 'synced' && { lastSyncedAt: services.clock.getTime() }),
  };
}

/** Also forgets imported files that are gone. One that reappears is imported again, harmlessly. */
async function selectNewFiles(
  { database }: SyncContext,
  deviceId: string,
  files: readonly ListedFile[],
): Promise<ListedFile[]> {
  const knownPaths = new Set(await database.read(querySyncPaths));
  const listedPaths = new Set(files.map((file) => file.path));
  const missingPaths = [...knownPaths].filter((path) => !listedPaths.has(path));
  if (missingPaths.length > 0) {
    await database.write((transaction) => deleteSyncPaths(transaction, missingPaths));
  }
  return files.filter((file) => file.deviceId !== deviceId && !knownPaths.has(file.path));
}

async function trackProgress(
  context: SyncContext,
  listedFileCount: number,
  newFileCount: number,
): Promise<AdvanceProgress> {
  const { database } = context;
  const pendingFileCount = await database.read(countPendingFiles);
  const { lastSyncedAt } = await database.read((reader) =>
    readSetting(reader, SYNC_REPORT_SETTING),
  );
  const remainingCount = newFileCount + pendingFileCount;
  if (remainingCount < MIN_PROGRESS_FILE_COUNT) return createProgressCounter(remainingCount);

  // A first sync takes several runs, and its bar continues from the files of the earlier ones.
  const completedCount = lastSyncedAt === null ? listedFileCount - newFileCount : 0;
  const advanceProgress = createProgressCounter(completedCount + remainingCount, (progress) =>
    saveReport(context, { progress }),
  );
  await advanceProgress(completedCount);
  return advanceProgress;
}

/** Returns the condition that most needs the owner's attention. */
function getOutcome(
  { failures, otherShop }: ImportResult,
  uploadState: CloudFile['uploadState'],
): SyncOutcome {
  if (uploadState === 'storage_full') return 'storage_full';
  if (otherShop) return 'other_shop';
  if (failures.has('newer_format')) return 'newer_format';
  if (failures.has('downloading')) return 'downloading';
  if (failures.has('unreadable_file')) return 'unreadable_file';
  return uploadState === 'waiting' ? 'uploading' : 'synced';
}

function saveReport({ database }: SyncContext, update: Partial<SyncReport>): Promise<void> {
  return database.write((transaction) => updateSyncReport(transaction, update));
}
