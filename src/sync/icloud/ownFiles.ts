import { querySyncPaths } from '../../db/syncFiles';
import type { SyncMembership } from '../../domain/cloudSync';
import type { CloudFile } from '../../services/cloudStorage';
import type { SyncContext } from '../syncContext';
import type { ListedFile } from './cloudFiles';
import { getDevicePrefix } from './syncFormat';

/** Compaction uploads the whole book, so it waits until the small files outweigh that. */
export const MIN_COMPACTION_FILE_COUNT = 1000;
const COMPACTION_FACTOR = 4;

export interface OwnFiles {
  /** The files written since the latest full export began, with their upload states. */
  current: ListedFile[];
  /** Earlier files, and any whose writer was interrupted before it recorded them. */
  obsolete: ListedFile[];
  /** Current files that iCloud no longer lists. */
  missingCount: number;
}

export async function classifyOwnFiles(
  { database }: SyncContext,
  deviceId: string,
  files: readonly ListedFile[],
): Promise<OwnFiles> {
  const prefix = getDevicePrefix(deviceId);
  const paths = await database.read(querySyncPaths);
  const currentPaths = new Set(paths.filter((path) => path.startsWith(prefix)));
  const listedFiles = files.filter((file) => file.deviceId === deviceId);
  const current = listedFiles.filter((file) => currentPaths.has(file.path));
  return {
    current,
    obsolete: listedFiles.filter((file) => !currentPaths.has(file.path)),
    missingCount: currentPaths.size - current.length,
  };
}

export function isFullExportDue(ownFiles: OwnFiles, membership: SyncMembership): boolean {
  const maxFileCount = Math.max(
    MIN_COMPACTION_FILE_COUNT,
    COMPACTION_FACTOR * membership.fullExportFileCount,
  );
  return ownFiles.missingCount > 0 || ownFiles.current.length > maxFileCount;
}

export function getUploadState({ current, missingCount }: OwnFiles): CloudFile['uploadState'] {
  if (current.some((file) => file.uploadState === 'storage_full')) return 'storage_full';
  const isUploaded = missingCount === 0 && current.every((file) => file.uploadState === 'uploaded');
  return isUploaded ? 'uploaded' : 'waiting';
}

/** Call it only after a complete export. It deletes nothing until iCloud has every current file. */
export async function deleteObsoleteFiles(
  { services }: SyncContext,
  ownFiles: OwnFiles,
): Promise<void> {
  if (getUploadState(ownFiles) !== 'uploaded') return;
  for (const file of ownFiles.obsolete) await services.cloudStorage.deletePath(file.path);
}
