import { z } from 'zod';

import { recordFileSchema } from '../recordFile';
import { shopRecordSchema } from '../recordSchema';

export const RECORDS_DIRECTORY = 'records';
export const PHOTOS_DIRECTORY = 'photos';

const SYNC_PATH_PATTERN = new RegExp(`^${RECORDS_DIRECTORY}/([\\w-]+)/[\\w-]+\\.json$`);

/** Any one file tells a reader whose shop it holds and which suffix its writer uses. */
export const syncFileSchema = recordFileSchema.extend({
  shop: shopRecordSchema,
  numberSuffix: z.string().regex(/^[A-Z]*$/),
});

export type SyncFile = z.infer<typeof syncFileSchema>;

export function getDevicePrefix(deviceId: string): string {
  return `${RECORDS_DIRECTORY}/${deviceId}/`;
}

export function getSyncFilePath(deviceId: string, fileId: string): string {
  return `${getDevicePrefix(deviceId)}${fileId}.json`;
}

/** Returns undefined for a path that is not a sync file's, such as a conflict copy. */
export function parseDeviceId(path: string): string | undefined {
  return SYNC_PATH_PATTERN.exec(path)?.[1];
}

export function getCloudPhotoPath(photoId: string): string {
  return `${PHOTOS_DIRECTORY}/${photoId}.jpg`;
}
