import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { request, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { ServerConnection } from '../../src/services/serverConnection';
import { createBlobPart } from './serverConnection';

/** React Native's Jest presets have no XHR and load the axios build that lacks a Node adapter. */
export function createNodeServerConnection(url: string | null = null): ServerConnection {
  return { url, adapter: sendRequest, createFilePart: createBlobPart };
}

async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { status, body } = await exchangeMessages(config).catch((error: Error) => {
    throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
  });
  const data = config.responseType === 'arraybuffer' ? Uint8Array.from(body).buffer : String(body);
  const response = { status, statusText: '', headers: {}, config, data };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError(
    `HTTP status ${status}`,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    null,
    response,
  );
}

async function exchangeMessages(
  config: InternalAxiosRequestConfig,
): Promise<{ status: number; body: Buffer }> {
  const parameters = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
  const query = parameters.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  const url = `${config.baseURL}${config.url}${query.length > 0 ? '?' : ''}${query.join('&')}`;
  const requestBody = await encodeBody(config);

  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const outgoing = request(url, { method: config.method, headers, agent: false }, resolve);
    outgoing.setTimeout(config.timeout ?? 0, () => outgoing.destroy(new Error('Timed out.')));
    config.signal?.addEventListener?.('abort', () => outgoing.destroy(new Error('Aborted.')));
    outgoing.on('error', reject).end(requestBody);
  });
  return { status: response.statusCode ?? 0, body: await buffer(response) };
}

/** Also sets the content type, as XHR does. */
async function encodeBody({
  data,
  headers,
}: InternalAxiosRequestConfig): Promise<Buffer | string | undefined> {
  if (data === undefined) headers.setContentType(false);
  if (!(data instanceof FormData)) return data;
  const multipart = new Response(data);
  headers.setContentType(multipart.headers.get('content-type'));
  return Buffer.from(await multipart.arrayBuffer());
}
