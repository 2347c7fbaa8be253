import { AxiosError, type AxiosAdapter } from 'axios';

import type { ServerConnection, UploadFile } from '../../src/services/serverConnection';
import type { FakeNetworkMonitor } from './device';

export interface FakeServerConnection extends ServerConnection {
  /** Carries the requests while the network monitor is online. */
  transport: AxiosAdapter;
  /** Every attempted request, as "POST /auth/code". */
  requests: string[];
}

/** Wraps `connection`, so that requests are recorded and fail while `networkMonitor` is offline. */
export function createFakeServerConnection(
  networkMonitor: FakeNetworkMonitor,
  connection: ServerConnection,
): FakeServerConnection {
  const fake: FakeServerConnection = {
    ...connection,
    transport: connection.adapter,
    requests: [],
    async adapter(config) {
      fake.requests.push(`${config.method?.toUpperCase()} ${config.url}`);
      const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (!networkMonitor.isOnline) throw networkError;
      const response = await fake.transport(config);
      if (!networkMonitor.isOnline) throw networkError;
      return response;
    },
  };
  return fake;
}

/** Browsers and Node upload bytes, not file URIs. */
export async function createBlobPart(file: UploadFile): Promise<Blob> {
  const bytes = Uint8Array.from((await file.readBytes()) ?? []);
  return new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
}
