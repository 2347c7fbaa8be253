import { PHOTO_ID_PATTERN } from '../domain/photo';
import type { Unsubscribe } from './device';

export type PhotoSize = 'full' | 'thumbnail';

/** The longer side of each stored JPEG, in pixels. */
const MAX_PHOTO_SIDES: Record<PhotoSize, number> = { full: 1600, thumbnail: 360 };
export const JPEG_QUALITY = 0.8;

export type PhotoErrorCode = 'unreadable_image' | 'storage_full';

export class PhotoError extends Error {
  constructor(
    readonly code: PhotoErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The photo could not be stored: ${code}.`, options);
    this.name = 'PhotoError';
  }
}

/** A JPEG and a thumbnail per photo id. A failed write rejects and leaves neither file. */
interface PhotoFiles {
  /** Re-encodes any image to a JPEG within `MAX_PHOTO_SIDES`, without its metadata. */
  importImage(photoId: string, sourceUri: string): Promise<void>;
  /** Stores a JPEG from a backup or another device unchanged, and derives its thumbnail. */
  writeBytes(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Returns a URI to show, share or upload, or null while the file is missing. Never store it. */
  getUri(photoId: string, size: PhotoSize): string | null;
  readBytes(photoId: string): Promise<Uint8Array | null>;
  /** Does nothing for a missing photo. */
  deletePhoto(photoId: string): Promise<void>;
  listPhotoIds(): Promise<string[]>;
}

/** `changed`: the files were written or deleted. `requested`: a screen needs a missing photo. */
interface PhotoEvent {
  type: 'changed' | 'requested';
  photoId: string;
}

export interface PhotoStorage extends PhotoFiles {
  /** Tells subscribers that can download the photo to do so. */
  requestPhoto(photoId: string): void;
  subscribe(listener: (event: PhotoEvent) => void): Unsubscribe;
}

/** Adds id validation and change events to `files`. */
export function createPhotoStorage(files: PhotoFiles): PhotoStorage {
  const listeners = new Set<(event: PhotoEvent) => void>();
  const emitEvent = (event: PhotoEvent): void => listeners.forEach((listener) => listener(event));
  const isValidId = (photoId: string): boolean => PHOTO_ID_PATTERN.test(photoId);

  async function changeFiles(photoId: string, change: () => Promise<void>): Promise<void> {
    if (!isValidId(photoId)) throw new Error(`photoId must match ${PHOTO_ID_PATTERN}.`);
    await change();
    emitEvent({ type: 'changed', photoId });
  }

  return {
    importImage: (photoId, uri) => changeFiles(photoId, () => files.importImage(photoId, uri)),
    writeBytes: (photoId, bytes) => changeFiles(photoId, () => files.writeBytes(photoId, bytes)),
    async deletePhoto(photoId) {
      if (isValidId(photoId)) await changeFiles(photoId, () => files.deletePhoto(photoId));
    },
    getUri: (photoId, size) => (isValidId(photoId) ? files.getUri(photoId, size) : null),
    readBytes: async (photoId) => (isValidId(photoId) ? files.readBytes(photoId) : null),
    listPhotoIds: () => files.listPhotoIds(),
    requestPhoto: (photoId) => emitEvent({ type: 'requested', photoId }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

interface Dimensions {
  width: number;
  height: number;
}

/** Scales down to the limit of `size` and keeps the aspect ratio. It never scales up. */
export function fitDimensions({ width, height }: Dimensions, size: PhotoSize): Dimensions {
  const scale = Math.min(1, MAX_PHOTO_SIDES[size] / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
