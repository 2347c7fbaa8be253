import { createHash } from 'node:crypto';

import type { ServerContext } from '../context';
import { queryRow } from '../database/pool';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { ApiError } from './errors';

/** The limits per IP address are loose, since a mobile carrier puts many phones behind one. */
const RATE_LIMITS = {
  codesPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerEmail: { maxCount: 20, windowMs: DAY_MS },
  codesPerIp: { maxCount: 100, windowMs: HOUR_MS },
  verificationsPerIp: { maxCount: 300, windowMs: HOUR_MS },
  redemptionsPerUser: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  redemptionsPerIp: { maxCount: 100, windowMs: HOUR_MS },
  invitesPerShop: { maxCount: 30, windowMs: HOUR_MS },
  uploadsPerUser: { maxCount: 600, windowMs: HOUR_MS },
  telemetryBatchesPerIp: { maxCount: 120, windowMs: HOUR_MS },
};

/** Counts one request of `subject` in a fixed window that all replicas share. */
export async function enforceRateLimit(
  { pool, clock }: ServerContext,
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const now = clock.now();
  const { requestCount, resetsAt } = await queryRow<{ requestCount: number; resetsAt: number }>(
    pool,
    `INSERT INTO rate_limits AS stored (key_hash, request_count, resets_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       request_count = CASE WHEN stored.resets_at <= $2 THEN 1 ELSE stored.request_count + 1 END,
       resets_at = CASE WHEN stored.resets_at <= $2 THEN $3 ELSE stored.resets_at END
     RETURNING request_count AS "requestCount", resets_at AS "resetsAt"`,
    [createHash('sha256').update(`${limitName}:${subject}`).digest(), now, now + windowMs],
  );
  if (requestCount > maxCount) {
    throw new ApiError('rate_limited', `The limit ${limitName} of ${maxCount} is exceeded.`, {
      retryAfterSeconds: Math.ceil((resetsAt - now) / 1000),
    });
  }
}
