import type { NotificationContent, NotificationContentInput } from 'expo-notifications';
import { z } from 'zod';

import {
  navigationTargetSchema,
  NOTIFICATION_CHANNELS,
  type LocalNotification,
} from '../../domain/notification';

// iOS lists a date trigger as a time interval and has no channels, so the payload repeats both.
const payloadSchema = z.object({
  channel: z.enum(NOTIFICATION_CHANNELS),
  target: navigationTargetSchema,
  fireAt: z.number().optional(),
});

type Payload = z.infer<typeof payloadSchema>;

export function createNotificationContent(
  notification: LocalNotification & { fireAt?: number },
): NotificationContentInput {
  const { id, title, body, ...payload } = notification;
  return { title, body, data: payload, sound: true };
}

/** Returns null for a payload that this release cannot read. */
export function parseNotificationPayload(content: NotificationContent): Payload | null {
  return payloadSchema.safeParse(content.data).data ?? null;
}
