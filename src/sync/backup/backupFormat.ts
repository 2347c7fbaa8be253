import { z } from 'zod';

import { shopRecordSchema } from '../recordSchema';

export const MANIFEST_PATH = 'manifest.json';
export const BACKUP_KIND = 'posybook-backup';

const count = z.int().min(0);

export const backupKindSchema = z.object({ kind: z.literal(BACKUP_KIND) });

export const manifestSchema = backupKindSchema.extend({
  createdAt: z.int(),
  shop: shopRecordSchema,
  recordFileCount: count,
  /** `photoCount` is the number of image files in the archive. */
  counts: z.object({
    orderCount: count,
    customerCount: count,
    paymentCount: count,
    photoCount: count,
  }),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function getRecordFilePath(fileIndex: number): string {
  return `records/${String(fileIndex).padStart(5, '0')}.json`;
}

export function getPhotoEntryPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Returns undefined for any other kind of entry. */
export function parsePhotoEntryPath(path: string): string | undefined {
  return /^photos\/([\w-]+)\.jpg$/.exec(path)?.[1];
}
