import type {
  PushGateway,
  PushParams,
  PushToken,
} from '../../server/src/notifications/pushGateway';
import { renderNotification, type NotificationTemplate } from '../../src/domain/staffNotifications';

export interface PushMessage {
  userId: string;
  template: NotificationTemplate;
  params: PushParams;
}

export interface PushLog {
  messages: PushMessage[];
  /** The number of upcoming sends that fail. */
  failureCount: number;
}

/** Logs and records each message, then passes it to `inbox`, so that the app still receives it. */
export function createFakePushGateway(
  inbox: PushGateway,
  pushLog: PushLog,
  log: (line: string) => void,
): PushGateway {
  return {
    register: (token: PushToken) => inbox.register(token),
    async send(userId, template, params) {
      if (pushLog.failureCount > 0) {
        pushLog.failureCount -= 1;
        throw new Error('The fake PushGateway was told to fail this send.');
      }
      pushLog.messages.push({ userId, template, params });
      log(`Push to ${userId}: ${renderNotification(template, params, 'en')}`);
      await inbox.send(userId, template, params);
    },
  };
}
