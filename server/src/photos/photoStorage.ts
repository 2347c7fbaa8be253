import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Keys are UUIDs that the server generates. */
export interface PhotoStorage {
  save(key: string, bytes: Buffer): Promise<void>;
  /** Returns null when no file has `key`. */
  read(key: string): Promise<Buffer | null>;
  delete(key: string): Promise<void>;
}

export async function createDirectoryPhotoStorage(directory: string): Promise<PhotoStorage> {
  await mkdir(directory, { recursive: true });
  return {
    // Flushed, since the phone drops its queued upload once the server has answered.
    save: (key, bytes) => writeFile(path.join(directory, key), bytes, { flush: true }),
    async read(key) {
      try {
        return await readFile(path.join(directory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    delete: (key) => rm(path.join(directory, key), { force: true }),
  };
}
