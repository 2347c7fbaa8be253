import { z } from 'zod';

import { idSchema, languageSchema, timeSchema } from '../common/common.types';

/** `PUT /notifications/registration`, answered with 204. Sets the language of the texts. */
export const notificationRegistrationSchema = z.object({ language: languageSchema });

const inboxNotificationSchema = z.object({
  id: idSchema,
  /** A `NotificationTemplate`. Typed as a string, so an older app accepts a later template. */
  template: z.string(),
  /** Rendered in the receiver's registered language. */
  text: z.string(),
  orderId: idSchema.nullable(),
  createdAt: timeSchema,
});

/** `GET /notifications`: oldest first. `cursor` is the next request's `after`. */
export const notificationPageSchema = z.object({
  notifications: z.array(inboxNotificationSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});

export type InboxNotification = z.infer<typeof inboxNotificationSchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
