import type { CloudFile } from '../../src/services/cloudStorage';
import { createFakeCloudStorage, type FakeCloudStorage } from '../../test/fakes/cloudStorage';

const SERVER_URL_KEY = 'posybook.driveServerUrl';

export interface BrowserCloudStorage extends FakeCloudStorage {
  getServerUrl(): string | null;
  /** Shares the container through dev/icloud's server. With null it stays in this page's memory. */
  setServerUrl(url: string | null): void;
}

export function createBrowserCloudStorage(): BrowserCloudStorage {
  const storage = createFakeCloudStorage();
  const memory = { ...storage };
  const getServerUrl = (): string | null => localStorage.getItem(SERVER_URL_KEY);

  async function sendRequest(path: string, options?: RequestInit): Promise<Response> {
    const response = await fetch(`${getServerUrl()}/${path}`, options);
    if (!response.ok) throw new Error(`The request for ${path} returned ${response.status}.`);
    return response;
  }

  async function readFile(path: string): Promise<Uint8Array | null> {
    if (!getServerUrl()) return memory.readFile(path, 0);
    const response = await sendRequest(path);
    return response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
  }

  return Object.assign(storage, {
    getServerUrl,
    setServerUrl(url: string | null): void {
      if (url) localStorage.setItem(SERVER_URL_KEY, url);
      else localStorage.removeItem(SERVER_URL_KEY);
    },
    readFile,
    hasFile: async (path: string) => (await readFile(path)) !== null,
    async listFiles(directory: string): Promise<CloudFile[]> {
      if (!getServerUrl()) return memory.listFiles(directory);
      const files: CloudFile[] = await (await sendRequest(`${directory}/`)).json();
      return files.map(({ path }) => ({ path, uploadState: storage.uploadState }));
    },
    async writeFile(path: string, content: Uint8Array): Promise<void> {
      if (!getServerUrl()) return memory.writeFile(path, content);
      await sendRequest(path, { method: 'PUT', body: content.slice() });
    },
    async deletePath(path: string): Promise<void> {
      if (!getServerUrl()) return memory.deletePath(path);
      await sendRequest(path, { method: 'DELETE' });
    },
  });
}
