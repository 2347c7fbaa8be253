import type { AxiosAdapter } from 'axios';

/** A stored JPEG. */
export interface UploadFile {
  uri: string;
  readBytes(): Promise<Uint8Array | null>;
}

/** How this device reaches Posybook's own backend. */
export interface ServerConnection {
  /** The base address, or null when the build has none. */
  url: string | null;
  adapter: AxiosAdapter;
  /** Returns `file` as a `FormData` value that `adapter` can send. */
  createFilePart(file: UploadFile): Promise<Blob>;
}
