import { randomUUID } from 'node:crypto';

import type {
  NotificationParams,
  NotificationTemplate,
} from '../../../src/domain/staffNotifications';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import type { PushParams } from './pushGateway';

export type QueueContext = Pick<ServerContext, 'taskQueue' | 'clock'>;

interface PendingNotification {
  userId: string;
  template: NotificationTemplate;
  params: PushParams;
}

const QUEUE_NAME = 'notifications';

/** The delay doubles from 1 s, so 18 retries span two to four days. */
const QUEUE_OPTIONS = { retryLimit: 18, retryDelay: 1, retryBackoff: true, expireInSeconds: 30 };
const WORKER_OPTIONS = { batchSize: 200, pollingIntervalSeconds: 0.5 };

/** The notification is sent if and only if `transaction` commits. */
export async function enqueueNotification(
  { taskQueue, clock }: QueueContext,
  transaction: Queryable,
  userId: string,
  template: NotificationTemplate,
  params: NotificationParams,
): Promise<void> {
  const notification: PendingNotification = {
    userId,
    template,
    params: { ...params, notificationId: randomUUID(), createdAt: clock.now() },
  };
  await taskQueue.send(QUEUE_NAME, notification, {
    db: { executeSql: (sql, values) => transaction.query(sql, values) },
  });
}

export async function startNotificationWorker(
  { taskQueue, pushGateway }: ServerContext,
  onError: (error: unknown) => void,
): Promise<void> {
  await taskQueue.createQueue(QUEUE_NAME, { name: QUEUE_NAME, ...QUEUE_OPTIONS });
  await taskQueue.work<PendingNotification>(QUEUE_NAME, WORKER_OPTIONS, async (tasks) => {
    tasks.sort((first, second) => first.data.params.createdAt - second.data.params.createdAt);
    for (const { id, data } of tasks) {
      try {
        await pushGateway.send(data.userId, data.template, data.params);
      } catch (error) {
        // Throwing would retry the whole batch.
        onError(error);
        await taskQueue.fail(QUEUE_NAME, id);
      }
    }
  });
}
