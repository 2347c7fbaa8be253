import type { CloudFile, CloudStorage } from '../../src/services/cloudStorage';

export interface FakeCloudStorage extends CloudStorage {
  /** The container's content by path. Devices that are given the same map share an account. */
  files: Map<string, Uint8Array>;
  accountId: string | null;
  /** The state that every listed file reports. */
  uploadState: CloudFile['uploadState'];
  /** Files that are listed but have not been downloaded. */
  remotePaths: Set<string>;
}

export function createFakeCloudStorage(): FakeCloudStorage {
  function listPaths(directory: string): string[] {
    return [...storage.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
  const storage: FakeCloudStorage = {
    isSupported: true,
    files: new Map(),
    accountId: 'account-1',
    uploadState: 'uploaded',
    remotePaths: new Set(),
    getAccountId: async () => storage.accountId,
    listFiles: async (directory) =>
      listPaths(directory).map((path) => ({ path, uploadState: storage.uploadState })),
    hasFile: async (path) => storage.files.has(path),
    readFile: async (path) =>
      storage.remotePaths.has(path) ? null : (storage.files.get(path) ?? null),
    writeFile: async (path, content) => void storage.files.set(path, content),
    async deletePath(path) {
      for (const deletedPath of [path, ...listPaths(path)]) storage.files.delete(deletedPath);
    },
  };
  return storage;
}
