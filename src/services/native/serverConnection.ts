import { getAdapter } from 'axios';

import type { ServerConnection } from '../serverConnection';

export function createServerConnection(url: string | undefined): ServerConnection {
  // Expo's `fetch` rejects the `{ uri, name, type }` parts of an upload, so requests use XHR.
  return { url: url || null, adapter: getAdapter('xhr') };
}
