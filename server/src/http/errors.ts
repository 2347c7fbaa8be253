import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import {
  API_ERROR_STATUSES,
  type ApiErrorBody,
  type ApiErrorCode,
} from '../../../src/api/common/common.types';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const unknownKeys = issue?.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  const field = [...(issue?.path ?? []), ...unknownKeys].join('.') || 'body';
  throw new ApiError('invalid_request', `${field}: ${issue?.message}`, { field });
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = convertToApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const body: ApiErrorBody = { code, message, field: details.field };
  reply.code(API_ERROR_STATUSES[code]).send(body);
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  const details = { field: 'body' };
  if (statusCode === 413) return new ApiError('body_too_large', message, details);
  if (statusCode === 415) return new ApiError('unsupported_media_type', message, details);
  if (statusCode < 500) return new ApiError('invalid_request', message, details);
  return new ApiError('internal_error', 'The server failed to handle the request.');
}
