import { getAdapter } from 'axios';

import type { ServerConnection } from '../serverConnection';

export function createServerConnection(url: string | undefined): ServerConnection {
  return {
    url: url || null,
    // XHR streams a `{ uri, name, type }` part from disk. Expo's `fetch` rejects such a part.
    adapter: getAdapter('xhr'),
    createFilePart: async ({ uri }) =>
      ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  };
}
