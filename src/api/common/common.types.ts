import { z } from 'zod';

import { LANGUAGES } from '../../domain/language';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { countCharacters, normalizeText } from '../../domain/text';

export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_WAIT_SECONDS = 25;

/** Every error code, with the HTTP status that it is sent with. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  code_invalid: 400,
  code_expired: 400,
  code_used: 400,
  code_attempts_exceeded: 400,
  invite_invalid: 400,
  invite_expired: 400,
  invite_used: 400,
  unauthorized: 401,
  forbidden: 403,
  staff_removed: 403,
  plan_expired: 403,
  not_found: 404,
  job_not_found: 404,
  staff_not_found: 404,
  photo_not_found: 404,
  already_in_shop: 409,
  photo_limit_reached: 409,
  body_too_large: 413,
  photo_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  /** Technical English for logs. The app shows its own text for `code`. */
  message: z.string(),
  /** The dotted path of the rejected input, such as "details.lines.0.qty". */
  field: z.string().optional(),
});

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const languageSchema = z.enum(LANGUAGES);

/** Epoch milliseconds, up to the largest value of a `Date`. */
export const timeSchema = z.int().min(0).max(8.64e15);

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => countCharacters(text) <= maxLength, {
    error: `Too big: expected at most ${maxLength} characters`,
  });
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).overwrite(normalizeText).min(1);

export const phoneSchema = z.string().regex(/^\+?\d{1,20}$/);

/** With `waitSeconds`, the server holds the request until something follows the cursor `after`. */
export const pollQuerySchema = z.object({
  after: z.coerce.number().int().min(0).default(0),
  waitSeconds: z.coerce.number().min(0).max(MAX_WAIT_SECONDS).default(0),
});

export type PollQuery = z.infer<typeof pollQuerySchema>;
