import { z } from 'zod';

/** The screen that a tap opens. The system stores it, so it can outlive the release that wrote it. */
export const navigationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('home') }),
  z.object({ type: z.literal('debts') }),
  z.object({ type: z.literal('order'), orderId: z.string() }),
  z.object({ type: z.literal('job'), jobId: z.string() }),
]);

export type NavigationTarget = z.infer<typeof navigationTargetSchema>;

/** Android lets the user mute each channel. iOS ignores them. */
export const NOTIFICATION_CHANNELS = ['orders', 'payments', 'staff', 'delivering'] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NavigationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. */
  fireAt: number;
}
