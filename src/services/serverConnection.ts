import type { AxiosAdapter } from 'axios';

/** How this device reaches Posybook's own backend. */
export interface ServerConnection {
  /** The base address, or null when the build has none. */
  url: string | null;
  adapter: AxiosAdapter;
}
