import axios, { type AxiosInstance } from 'axios';
import axiosRetry, { exponentialDelay, isNetworkError } from 'axios-retry';

import type { ServerConnection } from '../services/serverConnection';

export const REQUEST_TIMEOUT_MS = 15_000;
const READ_RETRY_COUNT = 1;

export type ApiClient = AxiosInstance;

/** A request that failed. `status` is null when no reply arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;

  constructor(code: string, status: number | null) {
    super(`Request failed with code ${code} and HTTP status ${status}.`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** Every request of the returned client rejects with an `ApiError`. */
export function createApiClient(connection: ServerConnection, sessionToken?: string): ApiClient {
  const client = axios.create({
    baseURL: connection.url ?? undefined,
    timeout: REQUEST_TIMEOUT_MS,
    headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
    adapter: (config) =>
      connection.url === null
        ? Promise.reject(new ApiError('server_not_configured', null))
        : connection.adapter(config),
  });
  // A read is repeated once, for a kept-alive socket that closed. Writes are the outbox's to retry.
  axiosRetry(client, {
    retries: READ_RETRY_COUNT,
    retryDelay: exponentialDelay,
    retryCondition: (error) => error.config?.method === 'get' && isNetworkError(error),
  });
  client.interceptors.response.use(undefined, (error: unknown) =>
    Promise.reject(convertError(error)),
  );
  return client;
}

function convertError(error: unknown): unknown {
  if (!axios.isAxiosError(error)) return error;
  if (!error.response) return new ApiError('unreachable', null);
  return new ApiError('unexpected_reply', error.response.status);
}
