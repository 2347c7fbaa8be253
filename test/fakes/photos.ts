import type { ImageLabel } from '../../src/domain/flowerLabels';
import type { FlowerRecognizer } from '../../src/services/flowerRecognizer';
import type { ImagePicker, PickResult } from '../../src/services/imagePicker';
import {
  createPhotoStorage,
  PhotoError,
  type PhotoErrorCode,
  type PhotoStorage,
} from '../../src/services/photoStorage';
import {
  createTextRecognizer,
  type MlKitText,
  type TextRecognizer,
} from '../../src/services/textRecognizer';

export const PICKED_IMAGE_URI = 'file:///cache/picked.heic';

export interface FakeImagePicker extends ImagePicker {
  /** What every pick returns. An `Error` is thrown. */
  result: PickResult | Error;
  pendingImageUri: string | null;
  discardedUris: string[];
}

export function createFakeImagePicker(): FakeImagePicker {
  const picker: FakeImagePicker = {
    result: { status: 'picked', uri: PICKED_IMAGE_URI },
    pendingImageUri: null,
    discardedUris: [],
    async pickImage() {
      if (picker.result instanceof Error) throw picker.result;
      return picker.result;
    },
    async getPendingImageUri() {
      const uri = picker.pendingImageUri;
      picker.pendingImageUri = null;
      return uri;
    },
    discardImage: (uri) => void picker.discardedUris.push(uri),
  };
  return picker;
}

export interface FakePhotoStorage extends PhotoStorage {
  /** Makes every write fail with this code. */
  failure: PhotoErrorCode | null;
}

const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_END = [0xff, 0xd9];

/** Returns bytes with JPEG markers that differ for each `seed`. They do not decode. */
export function createJpegBytes(seed: string): Uint8Array {
  const body = Array.from(seed, (character) => character.charCodeAt(0));
  return Uint8Array.from([...JPEG_START, ...body, ...JPEG_END]);
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const bytesById = new Map<string, Uint8Array>();
  async function writeBytes(photoId: string, bytes: Uint8Array): Promise<void> {
    if (storage.failure) throw new PhotoError(storage.failure);
    bytesById.set(photoId, bytes);
  }
  const storage: FakePhotoStorage = {
    failure: null,
    ...createPhotoStorage({
      importImage: (photoId) => writeBytes(photoId, createJpegBytes(photoId)),
      writeBytes,
      getUri: (photoId, size) => (bytesById.has(photoId) ? `file:///${size}/${photoId}.jpg` : null),
      readBytes: async (photoId) => bytesById.get(photoId) ?? null,
      deletePhoto: async (photoId) => void bytesById.delete(photoId),
      listPhotoIds: async () => [...bytesById.keys()],
    }),
  };
  return storage;
}

const LINE_HEIGHT = 40;

/** Returns ML Kit's result for a screenshot that shows `lines` from top to bottom. */
export function buildMlKitText(lines: string[]): MlKitText {
  return {
    blocks: lines.map((text, index) => {
      const frame = { top: index * LINE_HEIGHT, left: 0, width: 600, height: LINE_HEIGHT };
      return { frame, lines: [{ text, frame }] };
    }),
  };
}

export interface FakeTextRecognizer extends TextRecognizer {
  /** What ML Kit returns for every image. An `Error` is thrown. */
  result: MlKitText | Error;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  const recognizer: FakeTextRecognizer = {
    result: { blocks: [] },
    ...createTextRecognizer(async () => {
      if (recognizer.result instanceof Error) throw recognizer.result;
      return recognizer.result;
    }),
  };
  return recognizer;
}

export interface FakeFlowerRecognizer extends FlowerRecognizer {
  /** The labels of every image. An `Error` is thrown. */
  result: ImageLabel[] | Error;
}

export function createFakeFlowerRecognizer(): FakeFlowerRecognizer {
  const recognizer: FakeFlowerRecognizer = {
    result: [],
    async recognizeLabels() {
      if (recognizer.result instanceof Error) throw recognizer.result;
      return recognizer.result;
    },
  };
  return recognizer;
}
