import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePicker, ImageSource } from '../imagePicker';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

/** The system photo picker runs outside the app, so only the camera needs a permission. */
async function launchPicker(source: ImageSource): Promise<ImagePickerResult | 'denied'> {
  if (source === 'library') return launchImageLibraryAsync(OPTIONS);
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync(OPTIONS) : 'denied';
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    try {
      const result = await launchPicker(source);
      if (result === 'denied') return { status: 'denied' };
      const uri = result.assets?.[0]?.uri;
      return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
    } catch (error) {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },

  async getPendingImageUri() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },

  discardImage(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The system empties the cache directory itself, so a file left there is harmless.
    }
  },
};
