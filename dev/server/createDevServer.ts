import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { createServer } from '../../server/src/createServer';
import { ApiError, parseInput } from '../../server/src/http/errors';
import { createInboxPushGateway } from '../../server/src/notifications/inbox';
import { createDirectoryPhotoStorage } from '../../server/src/photos/photoStorage';
import { deleteExpiredData } from '../../server/src/retention/retention';
import { codeRequestSchema } from '../../src/api/auth/auth.types';
import { getDatabaseAddress } from './databases';
import { FakeMailer } from './fakeMailer';
import { createFakePushGateway, type PushLog } from './fakePushGateway';

interface DevServerOptions {
  databaseName: string;
  photoDirectory: string;
  logLevel: string;
  log(line: string): void;
}

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real server with stand-ins, CORS for the browser preview, and control routes under /dev. */
export async function createDevServer(options: DevServerOptions): Promise<FastifyInstance> {
  const { databaseName, photoDirectory, logLevel, log } = options;
  const mailer = new FakeMailer(log);
  const pushLog: PushLog = { messages: [], failureCount: 0 };
  let clockOffsetMs = 0;
  const { app, context } = await createServer({
    database: getDatabaseAddress(databaseName),
    clock: { now: () => Date.now() + clockOffsetMs },
    mailer,
    photoStorage: await createDirectoryPhotoStorage(photoDirectory),
    createPushGateway: (pool) => createFakePushGateway(createInboxPushGateway(pool), pushLog, log),
    logLevel,
  });
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });

  app.get('/dev/sign-in-code', async (request) => {
    const { email } = parseInput(codeRequestSchema, request.query);
    const code = mailer.codesByEmail.get(email);
    if (!code) throw new ApiError('not_found', `No sign-in code was sent to ${email}.`);
    return { code };
  });
  app.get('/dev/push-messages', async () => pushLog.messages);
  app.post('/dev/push-failures', async (request) => {
    pushLog.failureCount = parseInput(z.object({ count: z.int().min(0) }), request.body).count;
    return {};
  });
  app.post('/dev/clock', async (request) => {
    clockOffsetMs += parseInput(z.object({ advanceMs: z.int() }), request.body).advanceMs;
    return {};
  });
  app.post('/dev/retention', async () => {
    await deleteExpiredData(context);
    return {};
  });
  return app;
}
