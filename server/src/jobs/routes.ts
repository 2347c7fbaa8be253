import type { FastifyInstance } from 'fastify';

import { pollQuerySchema } from '../../../src/api/common/common.types';
import {
  jobCommandSchema,
  jobPublicationSchema,
  type CommandOutcome,
  type EventPage,
  type JobList,
  type PublicationResult,
} from '../../../src/api/jobs/jobs.types';
import { requireOwner, requireOwnerOrStaff, requireStaff } from '../auth/access';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { runLongPoll } from '../http/longPoll';
import { parseIdParam } from '../http/params';
import { executeCommand } from './commands';
import { acknowledgeEvents, readEventPage } from './events';
import { readJobList } from './jobList';
import { publishJob, withdrawJob } from './publications';

export function registerJobRoutes(app: FastifyInstance, context: ServerContext): void {
  const { pool, changeListener } = context;

  app.get('/jobs', async (request, reply): Promise<JobList> => {
    const { shopId, memberId } = await requireStaff(context, request);
    const { after, waitSeconds } = parseInput(pollQuerySchema, request.query);
    return runLongPoll(changeListener, reply, {
      topicId: shopId,
      waitSeconds,
      read: () => readJobList(context, shopId, memberId),
      hasChanges: (jobList) => jobList.cursor !== after,
    });
  });

  app.put('/jobs/:id', async (request): Promise<PublicationResult> => {
    const { shopId } = await requireOwner(context, request);
    const publication = parseInput(jobPublicationSchema, request.body);
    return publishJob(context, shopId, parseIdParam(request), publication);
  });

  app.delete('/jobs/:id', async (request, reply) => {
    const { shopId } = await requireOwner(context, request);
    await withdrawJob(context, shopId, parseIdParam(request));
    return reply.code(204).send();
  });

  // Has no plan check, so that changes queued before a lapse are still delivered.
  app.post('/jobs/:id/events', async (request): Promise<CommandOutcome> => {
    const caller = await requireOwnerOrStaff(context, request);
    const command = parseInput(jobCommandSchema, request.body);
    return executeCommand(context, caller, parseIdParam(request), command);
  });

  app.get('/events', async (request, reply): Promise<EventPage> => {
    const { shopId } = await requireOwner(context, request);
    const { after, waitSeconds } = parseInput(pollQuerySchema, request.query);
    const cursor = await acknowledgeEvents(pool, shopId, after);
    return runLongPoll(changeListener, reply, {
      topicId: shopId,
      waitSeconds,
      read: () => readEventPage(pool, shopId, cursor),
      hasChanges: (page) => page.events.length > 0,
    });
  });
}
