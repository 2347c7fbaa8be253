import type { CloudFile, CloudStorage } from '../../services/cloudStorage';
import { decodeFile } from '../recordFile';
import { parseDeviceId, RECORDS_DIRECTORY, syncFileSchema, type SyncFile } from './syncFormat';

export interface ListedFile extends CloudFile {
  deviceId: string;
}

export type ReadFailure = 'downloading' | 'unreadable_file' | 'newer_format';

export async function listSyncFiles(cloudStorage: CloudStorage): Promise<ListedFile[]> {
  const files = await cloudStorage.listFiles(RECORDS_DIRECTORY);
  return files.flatMap((file) => {
    const deviceId = parseDeviceId(file.path);
    return deviceId ? [{ ...file, deviceId }] : [];
  });
}

/** A failure affects only this file, and the next run reads it again. */
export async function readSyncFile(
  cloudStorage: CloudStorage,
  path: string,
  timeoutMs = 0,
): Promise<SyncFile | ReadFailure> {
  const bytes = await cloudStorage.readFile(path, timeoutMs).catch(() => undefined);
  if (bytes === undefined) return 'unreadable_file';
  if (bytes === null) return 'downloading';
  const result = decodeFile(bytes, syncFileSchema);
  if ('content' in result) return result.content;
  return result.error === 'newer_format' ? 'newer_format' : 'unreadable_file';
}

/** Moves one file of each device to the front, so every suffix in use is known early. */
export function sortForImport(files: readonly ListedFile[]): ListedFile[] {
  const leadingFiles = new Set(new Map(files.map((file) => [file.deviceId, file])).values());
  return [...leadingFiles, ...files.filter((file) => !leadingFiles.has(file))];
}
