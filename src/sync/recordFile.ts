import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { recordSchema } from './recordSchema';

/** Raise it for a new record type or enum value. A new field needs no new version. */
export const FORMAT_VERSION = 1;
export const MAX_RECORDS_PER_FILE = 500;

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/** The file that backup and sync share. A sync file adds a header to it. */
export const recordFileSchema = z.object({
  records: z.array(recordSchema).max(MAX_RECORDS_PER_FILE),
});

type DecodeResult<Content> = { content: Content } | { error: 'corrupt' | 'newer_format' };

export function encodeFile(content: object): Uint8Array {
  return strToU8(JSON.stringify({ formatVersion: FORMAT_VERSION, ...content }));
}

export function decodeFile<Content>(
  bytes: Uint8Array,
  schema: z.ZodType<Content>,
): DecodeResult<Content> {
  const json = parseJson(bytes);
  const version = versionSchema.safeParse(json);
  if (!version.success) return { error: 'corrupt' };
  if (version.data.formatVersion > FORMAT_VERSION) return { error: 'newer_format' };
  const result = schema.safeParse(json);
  return result.success ? { content: result.data } : { error: 'corrupt' };
}

/** Returns undefined unless `bytes` is JSON in UTF-8. */
export function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}
