import {
  createPhotoStorage,
  fitDimensions,
  JPEG_QUALITY,
  PhotoError,
  type PhotoSize,
  type PhotoStorage,
} from '../../src/services/photoStorage';

export interface BrowserPhotoStorage extends PhotoStorage {
  isDiskFull: boolean;
  /** Returns the URI that a photo of this session was imported from, given its stored URI. */
  getSourceUri(storedUri: string): string | undefined;
}

const CACHE_NAME = 'posybook-photos';
const SIZES: PhotoSize[] = ['thumbnail', 'full'];

function getPath(photoId: string, size: PhotoSize): string {
  return `/${size}/${photoId}`;
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function encodeJpeg(source: Blob, size: PhotoSize): Promise<Blob> {
  const image = await createImageBitmap(source).catch((cause: unknown) => {
    throw new PhotoError('unreadable_image', { cause });
  });
  const { width, height } = fitDimensions(image, size);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Keeps the files in Cache Storage, so they survive a reload, and shows them by object URL. */
export function createBrowserPhotoStorage(): BrowserPhotoStorage {
  const urlsByPath = new Map<string, string>();
  const sourceUrisByUrl = new Map<string | undefined, string>();

  async function loadCache(): Promise<Cache> {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request))?.blob();
      if (blob) urlsByPath.set(new URL(request.url).pathname, URL.createObjectURL(blob));
    }
    return cache;
  }
  // The dev entry point also imports this file on a phone, which has no Cache Storage.
  const loadedCache = 'caches' in globalThis ? loadCache() : new Promise<Cache>(() => undefined);

  async function storeJpeg(photoId: string, jpeg: Blob): Promise<void> {
    if (storage.isDiskFull) throw new PhotoError('storage_full');
    const blobs = { full: jpeg, thumbnail: await encodeJpeg(jpeg, 'thumbnail') };
    for (const size of SIZES) {
      await (await loadedCache).put(getPath(photoId, size), new Response(blobs[size]));
      urlsByPath.set(getPath(photoId, size), URL.createObjectURL(blobs[size]));
    }
  }

  const storage: BrowserPhotoStorage = {
    isDiskFull: false,
    getSourceUri: (storedUri) => sourceUrisByUrl.get(storedUri),
    ...createPhotoStorage({
      async importImage(photoId, sourceUri) {
        await storeJpeg(photoId, await encodeJpeg(await fetchBlob(sourceUri), 'full'));
        sourceUrisByUrl.set(urlsByPath.get(getPath(photoId, 'full')), sourceUri);
      },
      writeBytes: (photoId, bytes) =>
        storeJpeg(photoId, new Blob([Uint8Array.from(bytes)], { type: 'image/jpeg' })),
      getUri: (photoId, size) => urlsByPath.get(getPath(photoId, size)) ?? null,
      async readBytes(photoId) {
        const response = await (await loadedCache).match(getPath(photoId, 'full'));
        return response ? new Uint8Array(await response.arrayBuffer()) : null;
      },
      async deletePhoto(photoId) {
        for (const size of SIZES) {
          await (await loadedCache).delete(getPath(photoId, size));
          urlsByPath.delete(getPath(photoId, size));
        }
      },
      async listPhotoIds() {
        await loadedCache;
        const prefix = getPath('', 'full');
        return [...urlsByPath.keys()]
          .filter((path) => path.startsWith(prefix))
          .map((path) => path.slice(prefix.length));
      },
    }),
  };
  return storage;
}
