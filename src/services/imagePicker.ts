export type ImageSource = 'camera' | 'library';

export type PickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** Asks for access when needed. `uri` is a cache file that may be HEIC or hold GPS data. */
  pickImage(source: ImageSource): Promise<PickResult>;
  /** Returns the image that was picked while Android had ended the app, at most once. */
  getPendingImageUri(): Promise<string | null>;
  /** Deletes the cache file of a picked image. The original in the library stays. */
  discardImage(uri: string): void;
}
