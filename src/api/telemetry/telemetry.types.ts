import { z } from 'zod';

export const TELEMETRY_EVENTS = [
  'app_opened',
  'today_viewed',
  'calendar_viewed',
  'shopping_list_viewed',
  'customers_viewed',
  'stats_viewed',
  'order_form_viewed',
  'order_viewed',
  'invoice_viewed',
  'plans_viewed',
  'order_saved',
  'status_changed',
  'payment_recorded',
  'report_exported',
] as const;

/** Any other `Error.name` is reported as `Error`, since a name can be set to arbitrary text. */
export const ERROR_TYPES = [
  'Error',
  'AggregateError',
  'AxiosError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'ZodError',
] as const;

export const MAX_EVENT_COUNT = 100_000;
export const MAX_CRASH_COUNT = 10;
export const MAX_FRAME_COUNT = 30;
export const MAX_FRAME_POSITION = 99_999_999;

const framePositionSchema = z.int().min(0).max(MAX_FRAME_POSITION);

const crashReportSchema = z.strictObject({
  errorType: z.enum(ERROR_TYPES),
  /** Positions in the app's bundle, innermost first. The release's source map names them. */
  frames: z
    .array(z.strictObject({ line: framePositionSchema, column: framePositionSchema }))
    .max(MAX_FRAME_COUNT),
});

/** The body of `POST /telemetry`. It has no identifier and no field that holds free text. */
export const telemetryBatchSchema = z.strictObject({
  appVersion: z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/),
  platform: z.enum(['ios', 'android']),
  counts: z.partialRecord(z.enum(TELEMETRY_EVENTS), z.int().min(1).max(MAX_EVENT_COUNT)),
  crashes: z.array(crashReportSchema).max(MAX_CRASH_COUNT),
});

export type TelemetryEvent = (typeof TELEMETRY_EVENTS)[number];
export type CrashReport = z.infer<typeof crashReportSchema>;
export type TelemetryBatch = z.infer<typeof telemetryBatchSchema>;
