import type { ApiClient } from '../client';
import { telemetryBatchSchema, type TelemetryBatch } from './telemetry.types';

/** `client` must carry no session token. The schema is checked here too, before anything leaves. */
export async function postTelemetry(client: ApiClient, batch: TelemetryBatch): Promise<void> {
  await client.post('/telemetry', telemetryBatchSchema.parse(batch));
}
