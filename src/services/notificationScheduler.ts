import type {
  LocalNotification,
  NavigationTarget,
  NotificationChannel,
  ScheduledNotification,
} from '../domain/notification';
import type { Unsubscribe } from './device';

/** `requestable`: the system can still show its prompt. `denied`: only its Settings app can grant. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates the Android channels, or renames them. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** `notification.fireAt` must be in the future. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Shows `notification` now, also while the app is open. */
  present(notification: LocalNotification): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (target: NavigationTarget) => void): Unsubscribe;
  /** Resolves when the user returns. Null where exact timing needs no permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
