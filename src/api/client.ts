import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay, isNetworkError } from 'axios-retry';

import type { ServerConnection } from '../services/serverConnection';
import { apiErrorSchema, type ApiErrorCode, type PollQuery } from './common/common.types';

const REQUEST_TIMEOUT_MS = 15_000;
const READ_RETRY_COUNT = 1;

/** For replies without a JSON body: a failed download, or a proxy's own size limit. */
const CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthorized',
  413: 'body_too_large',
};

export type ApiClient = AxiosInstance;

/** `unexpected_reply`: the reply did not come from the API, but from a proxy or a captive portal. */
type RequestErrorCode = ApiErrorCode | 'server_not_configured' | 'unreachable' | 'unexpected_reply';

export interface PollRequest extends PollQuery {
  signal?: AbortSignal;
}

/** A request that failed. `status` is null when no reply arrived. */
export class ApiError extends Error {
  readonly code: RequestErrorCode;
  readonly status: number | null;

  constructor(code: RequestErrorCode, status: number | null) {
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

/** The timeout starts after the time for which the server may hold the request. */
export function createPollConfig({ signal, ...params }: PollRequest): AxiosRequestConfig {
  return { params, signal, timeout: params.waitSeconds * 1000 + REQUEST_TIMEOUT_MS };
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

function convertError(error: unknown): unknown {
  if (!axios.isAxiosError(error)) return error;
  if (!error.response) return new ApiError('unreachable', null);
  const { status, data } = error.response;
  const code = apiErrorSchema.safeParse(data).data?.code ?? CODES_BY_STATUS[status];
  return new ApiError(code ?? 'unexpected_reply', status);
}
