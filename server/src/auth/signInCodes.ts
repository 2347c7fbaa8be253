import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../src/api/auth/auth.types';
import type { ServerContext } from '../context';
import { queryOptionalRow } from '../database/pool';
import { ApiError } from '../http/errors';
import { MINUTE_MS } from '../time';

const MAX_ATTEMPT_COUNT = 5;

interface StoredCode {
  salt: Buffer;
  codeHash: Buffer;
  expiresAt: number;
  attemptCount: number;
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueSignInCode(
  { pool, clock }: ServerContext,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16);
  const expiresAt = clock.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await pool.query(
    `INSERT INTO sign_in_codes (email, salt, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE
       SET salt = $2, code_hash = $3, expires_at = $4, attempt_count = 0, is_used = false`,
    [email, salt, await hashCode(code, salt), expiresAt],
  );
  return code;
}

/** Only the holder of the right code learns that it is expired or used. */
export async function consumeSignInCode(
  { pool, clock }: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
  const stored = await queryOptionalRow<StoredCode>(
    pool,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1
     RETURNING salt, code_hash AS "codeHash", expires_at AS "expiresAt",
       attempt_count AS "attemptCount"`,
    [email],
  );
  const details = { field: 'code' };
  if (stored && stored.attemptCount > MAX_ATTEMPT_COUNT) {
    const message = `The code allows ${MAX_ATTEMPT_COUNT} attempts.`;
    throw new ApiError('code_attempts_exceeded', message, details);
  }
  if (!stored || !timingSafeEqual(stored.codeHash, await hashCode(code, stored.salt))) {
    throw new ApiError('code_invalid', 'The code does not match.', details);
  }
  if (stored.expiresAt <= clock.now()) {
    throw new ApiError('code_expired', 'The code has expired.', details);
  }
  const { rowCount } = await pool.query(
    'UPDATE sign_in_codes SET is_used = true WHERE email = $1 AND code_hash = $2 AND NOT is_used',
    [email, stored.codeHash],
  );
  if (rowCount === 0) throw new ApiError('code_used', 'The code was already used.', details);
}

/** A slow hash, since a fast one of six digits is reversed within a second. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);
}
