import type { FastifyInstance } from 'fastify';

import { pollQuerySchema } from '../../../src/api/common/common.types';
import {
  notificationRegistrationSchema,
  type NotificationPage,
} from '../../../src/api/notifications/notifications.types';
import { requireUser } from '../auth/access';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { runLongPoll } from '../http/longPoll';
import { readNotificationPage } from './inbox';

export function registerNotificationRoutes(app: FastifyInstance, context: ServerContext): void {
  app.put('/notifications/registration', async (request, reply) => {
    const { userId } = await requireUser(context, request);
    const { language } = parseInput(notificationRegistrationSchema, request.body);
    await context.pushGateway.register({ userId, language });
    return reply.code(204).send();
  });

  app.get('/notifications', async (request, reply): Promise<NotificationPage> => {
    const { userId } = await requireUser(context, request);
    const { after, waitSeconds } = parseInput(pollQuerySchema, request.query);
    return runLongPoll(context.changeListener, reply, {
      topicId: userId,
      waitSeconds,
      read: () => readNotificationPage(context.pool, userId, after),
      hasChanges: (page) => page.notifications.length > 0,
    });
  });
}
