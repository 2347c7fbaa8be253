import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import {
  createPhotoStorage,
  fitDimensions,
  JPEG_QUALITY,
  PhotoError,
  type PhotoSize,
} from '../photoStorage';

const DIRECTORY_NAMES: Record<PhotoSize, string> = { full: 'photos', thumbnail: 'thumbnails' };
const EXTENSION = '.jpg';

/** The libraries have no error code for a full disk, so the free space after a failure decides. */
const MIN_FREE_BYTES = 20 * 1024 * 1024;

function getDirectory(size: PhotoSize): Directory {
  return new Directory(Paths.document, DIRECTORY_NAMES[size]);
}

function getFile(photoId: string, size: PhotoSize): File {
  return new File(getDirectory(size), photoId + EXTENSION);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** A move is atomic, so a stored file is always complete. */
async function moveIntoStorage(source: File, photoId: string, size: PhotoSize): Promise<void> {
  getDirectory(size).create({ idempotent: true });
  await source.move(getFile(photoId, size), { overwrite: true });
}

async function renderImage(source: string | ImageRef, size?: PhotoSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size && typeof source !== 'string') context.resize(fitDimensions(source, size));
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The encoder writes pixels only, which drops the EXIF data and its location. */
async function encodeJpeg(image: ImageRef, size: PhotoSize): Promise<File> {
  const resizedImage = await renderImage(image, size);
  try {
    const result = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return new File(result.uri);
  } finally {
    resizedImage.release();
  }
}

async function storeJpegs(photoId: string, sourceUri: string, sizes: PhotoSize[]): Promise<void> {
  const image = await renderImage(sourceUri).catch((cause: unknown) => {
    throw new PhotoError('unreadable_image', { cause });
  });
  try {
    for (const size of sizes) await moveIntoStorage(await encodeJpeg(image, size), photoId, size);
  } finally {
    // A decoded camera image holds about 50 MB.
    image.release();
  }
}

/** `write` stores the full image last, so its existence means that the photo is complete. */
async function runWrite(photoId: string, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (!getFile(photoId, 'full').exists) deleteFile(getFile(photoId, 'thumbnail'));
    if (Paths.availableDiskSpace >= MIN_FREE_BYTES) throw error;
    throw new PhotoError('storage_full', { cause: error });
  }
}

function writeBytes(photoId: string, bytes: Uint8Array): Promise<void> {
  const temporaryPath = `incoming-${photoId}${EXTENSION}`;
  return runWrite(photoId, async () => {
    try {
      const temporaryFile = new File(Paths.cache, temporaryPath);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      await storeJpegs(photoId, temporaryFile.uri, ['thumbnail']);
      await moveIntoStorage(temporaryFile, photoId, 'full');
    } finally {
      // `move` changes the URI of its `File`, so the cache path is opened anew.
      deleteFile(new File(Paths.cache, temporaryPath));
    }
  });
}

export const photoStorage = createPhotoStorage({
  importImage: (photoId, sourceUri) =>
    runWrite(photoId, () => storeJpegs(photoId, sourceUri, ['thumbnail', 'full'])),
  writeBytes,

  getUri(photoId, size) {
    const file = getFile(photoId, size);
    return file.exists ? file.uri : null;
  },

  async readBytes(photoId) {
    const file = getFile(photoId, 'full');
    return file.exists ? file.bytes() : null;
  },

  async deletePhoto(photoId) {
    deleteFile(getFile(photoId, 'thumbnail'));
    deleteFile(getFile(photoId, 'full'));
  },

  async listPhotoIds() {
    const directory = getDirectory('full');
    if (!directory.exists) return [];
    return directory
      .list()
      .filter(({ name }) => name.endsWith(EXTENSION))
      .map(({ name }) => name.slice(0, -EXTENSION.length));
  },
});
