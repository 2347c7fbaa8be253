import { z } from 'zod';

import { PHOTO_KINDS } from '../../domain/photo';
import { idSchema, timeSchema } from '../common/common.types';

export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
export const MAX_PHOTOS_PER_JOB = 60;

/** The text fields of `POST /photos`. They precede the file part: a JPEG, PNG or WebP image. */
export const photoFieldsSchema = z.object({
  orderId: idSchema,
  kind: z.enum(PHOTO_KINDS),
  /** The app's id of the photo. Repeating an upload with the same id stores nothing new. */
  photoId: idSchema.optional(),
  occurredAt: z.coerce.number().pipe(timeSchema).optional(),
});

export const photoUploadSchema = z.object({ remoteKey: idSchema });

export const jobPhotoSchema = z.object({
  id: idSchema,
  kind: z.enum(PHOTO_KINDS),
  /** The `:key` of `GET /photos/:key`. */
  remoteKey: idSchema,
  /** The staff member's id, or null for the owner. */
  takenBy: idSchema.nullable(),
  createdAt: timeSchema,
});

export type PhotoFields = z.infer<typeof photoFieldsSchema>;
export type PhotoUpload = z.infer<typeof photoUploadSchema>;
export type JobPhoto = z.infer<typeof jobPhotoSchema>;
