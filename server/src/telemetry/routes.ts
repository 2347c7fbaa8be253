import type { FastifyInstance } from 'fastify';

import { telemetryBatchSchema } from '../../../src/api/telemetry/telemetry.types';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { enforceRateLimit } from '../http/rateLimits';

export function registerTelemetryRoutes(app: FastifyInstance, context: ServerContext): void {
  // Reads no session and stores only the UTC day, so a batch cannot be traced to a shop.
  app.post('/telemetry', async (request, reply) => {
    const { appVersion, platform, counts, crashes } = parseInput(
      telemetryBatchSchema,
      request.body,
    );
    await enforceRateLimit(context, 'telemetryBatchesPerIp', request.ip);
    const day = new Date(context.clock.now()).toISOString().slice(0, 10);
    await context.pool.query(
      `WITH inserted_crashes AS (
         INSERT INTO crash_reports (day, app_version, platform, report)
         SELECT $1, $2, $3, value FROM jsonb_array_elements($5)
       )
       INSERT INTO telemetry_counts AS stored (day, app_version, platform, event, event_count)
       SELECT $1, $2, $3, key, value::bigint FROM jsonb_each_text($4)
       ON CONFLICT (day, app_version, platform, event)
         DO UPDATE SET event_count = stored.event_count + excluded.event_count`,
      [day, appVersion, platform, counts, JSON.stringify(crashes)],
    );
    return reply.code(204).send();
  });
}
