export interface CloudFile {
  /** Relative to the app's iCloud container, with `/` separators. */
  path: string;
  /** `storage_full`: iCloud refused the upload because the account's quota is used up. */
  uploadState: 'uploaded' | 'waiting' | 'storage_full';
}

/** The app's private iCloud Drive container. Writes are local, and the system uploads them. */
export interface CloudStorage {
  /** False on Android, where no other member may be used. */
  isSupported: boolean;
  /** Identifies the account on this device only. Null when signed out or iCloud Drive is off. */
  getAccountId(): Promise<string | null>;
  /** Lists recursively, and includes other devices' files that have not been downloaded. */
  listFiles(directory: string): Promise<CloudFile[]>;
  hasFile(path: string): Promise<boolean>;
  /** Starts a download if needed. Returns null when the file is not here after `timeoutMs`. */
  readFile(path: string, timeoutMs: number): Promise<Uint8Array | null>;
  writeFile(path: string, content: Uint8Array): Promise<void>;
  /** Deletes a file or a whole directory on every device. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
