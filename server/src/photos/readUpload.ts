import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import {
  MAX_PHOTO_BYTES,
  photoFieldsSchema,
  type PhotoFields,
} from '../../../src/api/photos/photos.types';
import { ApiError, parseInput } from '../http/errors';

export interface Image {
  bytes: Buffer;
  contentType: string;
}

export const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 256 };

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const SIGNATURE_BYTE_COUNT = 12;

/** Patterns over the file's first bytes in hexadecimal. The declared type is not trusted. */
const IMAGE_SIGNATURES = [
  { contentType: 'image/jpeg', pattern: /^ffd8ff/ },
  { contentType: 'image/png', pattern: /^89504e470d0a1a0a/ },
  { contentType: 'image/webp', pattern: /^52494646.{8}57454250/ },
];

/** Reads the upload into memory, so that a refused one never leaves a file. */
export async function readUpload(
  request: FastifyRequest,
): Promise<{ fields: PhotoFields; image: Image }> {
  if (!request.isMultipart()) {
    const message = 'The content type must be multipart/form-data.';
    throw new ApiError('unsupported_media_type', message, { field: 'body' });
  }
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }
  const fields = new Map<string, unknown>();
  let image: Image | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') image = await readImage(part);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    // Discards the rest of the body. A client that is still sending would miss the reply.
    request.raw.unpipe().resume();
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', `body: ${String(error)}`, { field: 'body' });
  }
  if (!image) throw new ApiError('invalid_request', 'file: part is missing', { field: 'file' });
  return { fields: parseInput(photoFieldsSchema, Object.fromEntries(fields)), image };
}

async function readImage({ file }: MultipartFile): Promise<Image> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  let contentType: string | undefined;
  for await (const chunk of file) {
    if (file.truncated) throw createTooLargeError();
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= SIGNATURE_BYTE_COUNT) contentType ??= detectImageType(Buffer.concat(chunks));
  }
  if (file.truncated) throw createTooLargeError();
  if (!contentType) throw createNotImageError();
  return { bytes: Buffer.concat(chunks), contentType };
}

function detectImageType(bytes: Buffer): string {
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  const match = IMAGE_SIGNATURES.find(({ pattern }) => pattern.test(signature));
  if (!match) throw createNotImageError();
  return match.contentType;
}

function createNotImageError(): ApiError {
  const message = 'file: expected a JPEG, PNG or WebP image';
  return new ApiError('unsupported_media_type', message, { field: 'file' });
}

function createTooLargeError(): ApiError {
  const message = `file: expected at most ${MAX_PHOTO_BYTES} bytes`;
  return new ApiError('photo_too_large', message, { field: 'file' });
}
