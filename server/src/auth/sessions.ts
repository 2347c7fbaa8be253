import { createHash, randomBytes } from 'node:crypto';

import type { Queryable } from '../database/pool';
import { DAY_MS } from '../time';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [hashToken(token), userId, now + SESSION_LIFETIME_MS],
  );
  return token;
}

export async function deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
