import type { Language } from '../../../src/domain/language';
import type {
  NotificationParams,
  NotificationTemplate,
} from '../../../src/domain/staffNotifications';

/** The inbox has no vendor, so a receiver is addressed by user id. */
export interface PushToken {
  userId: string;
  language: Language;
}

export interface PushParams extends NotificationParams {
  /** The same on every attempt, so that a gateway can drop a repeated send. */
  notificationId: string;
  createdAt: number;
}

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  /** Renders `template` in the receiver's language. A rejected send is retried. */
  send(userId: string, template: NotificationTemplate, params: PushParams): Promise<void>;
}
