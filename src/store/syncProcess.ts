import { ENTITLEMENT_TOPIC } from '../db/entitlement';
import type { Topic } from '../db/database';
import { RECORD_TYPES } from '../db/tables';
import type { Unsubscribe } from '../services/device';
import { downloadPhoto } from '../sync/icloud/cloudPhotos';
import { readIsSyncActive, runSync } from '../sync/icloud/runSync';
import type { SyncContext } from '../sync/syncContext';
import type { AppContext } from './appContext';

/** Collects a burst of edits into one file. */
export const CHANGE_DELAY_MS = 3000;
/** How often a transfer that iCloud has not finished is checked. */
export const TRANSFER_RETRY_MS = 10_000;

const CHANGE_TOPICS: readonly Topic[] = [...RECORD_TYPES, ENTITLEMENT_TOPIC];

/** Syncs at launch, after changes, on foreground and, to see other devices, every minute. */
export function startCloudSync(context: AppContext): Unsubscribe {
  const { database, services } = context;
  if (!services.cloudStorage.isSupported) return () => undefined;

  const photos = createPhotoDownloader(context);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(startRun, delayMs);
  }

  async function startRun(): Promise<void> {
    isRerunRequested = isRunning;
    if (isRunning) return;
    isRunning = true;
    // `runSync` has stored a failure for the screens, and the next minute tries again.
    const outcome = await runSync(context).catch(() => 'failed');
    isRunning = false;
    if (outcome !== null) photos.retryDownloads();
    if (isRerunRequested) scheduleRun(CHANGE_DELAY_MS);
    else if (outcome === 'downloading' || outcome === 'uploading') scheduleRun(TRANSFER_RETRY_MS);
  }

  const stopFunctions = [
    database.subscribe((topics) => {
      if (topics.has('sync')) scheduleRun(0);
      else if (CHANGE_TOPICS.some((topic) => topics.has(topic))) scheduleRun(CHANGE_DELAY_MS);
    }),
    // Leaving the app also syncs, since the delay after the last edit may not elapse.
    services.appStateMonitor.subscribe((state) => {
      if (state !== 'inactive') void startRun();
    }),
    services.clock.subscribe(() => void startRun()),
    services.photoStorage.subscribe(({ type, photoId }) => {
      if (type === 'requested') photos.requestDownload(photoId);
    }),
  ];
  void startRun();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopFunctions.forEach((stopListening) => stopListening());
  };
}

interface PhotoDownloader {
  requestDownload(photoId: string): void;
  retryDownloads(): void;
}

/** Screens that are long closed do not need their photos retried. */
const MAX_RETRIED_PHOTO_COUNT = 20;

/** A photo's record can arrive before its file, so a failed download waits for the next run. */
function createPhotoDownloader(context: SyncContext): PhotoDownloader {
  const activeIds = new Set<string>();
  let failedIds: string[] = [];

  async function attemptDownload(photoId: string): Promise<boolean> {
    if (context.services.photoStorage.getUri(photoId, 'full')) return true;
    return (await readIsSyncActive(context)) && downloadPhoto(context, photoId);
  }

  async function requestDownload(photoId: string): Promise<void> {
    if (activeIds.has(photoId)) return;
    activeIds.add(photoId);
    const isStored = await attemptDownload(photoId).catch(() => false);
    activeIds.delete(photoId);
    if (!isStored) failedIds = [...failedIds, photoId].slice(-MAX_RETRIED_PHOTO_COUNT);
  }

  return {
    requestDownload,
    retryDownloads: () => failedIds.splice(0).forEach(requestDownload),
  };
}
