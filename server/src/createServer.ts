import multipart from '@fastify/multipart';
import createFastify, { type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';

import { MAX_BODY_BYTES } from '../../src/api/common/common.types';
import { registerAuthRoutes } from './auth/routes';
import type { ServerContext } from './context';
import { ChangeListener } from './database/changeListener';
import { migrateDatabase } from './database/migrate';
import { createPool, type DatabaseAddress } from './database/pool';
import { ApiError, sendError } from './http/errors';
import { createLoggerOptions } from './http/logger';
import { registerJobRoutes } from './jobs/routes';
import { startNotificationWorker } from './notifications/notificationQueue';
import type { PushGateway } from './notifications/pushGateway';
import { registerNotificationRoutes } from './notifications/routes';
import { MULTIPART_LIMITS } from './photos/readUpload';
import { registerPhotoRoutes } from './photos/routes';
import { startRetentionWorker } from './retention/retention';
import { registerStaffRoutes } from './staff/routes';
import { registerTelemetryRoutes } from './telemetry/routes';
import { MINUTE_MS } from './time';

interface ServerOptions extends Pick<ServerContext, 'clock' | 'mailer' | 'photoStorage'> {
  database: DatabaseAddress;
  createPushGateway(pool: Pool): PushGateway;
  logLevel: string;
  /** The addresses or CIDR ranges of proxies whose X-Forwarded-For header is believed. */
  trustedProxies?: string;
}

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

const TASK_QUEUE_OPTIONS = {
  max: 2,
  // Requeues the tasks of a killed replica.
  maintenanceIntervalSeconds: 30,
  archiveCompletedAfterSeconds: 3600,
  deleteAfterHours: 1,
};

/** Migrates the database and starts the workers. `app.close()` shuts everything down. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { database, clock, mailer, photoStorage } = options;
  const app = createFastify({
    logger: createLoggerOptions(options.logLevel),
    trustProxy: options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 5 * MINUTE_MS,
  });
  const logError = (message: string) => (error: unknown) => app.log.error({ err: error }, message);

  await migrateDatabase(database, (message) => app.log.debug(message));
  const pool = createPool(database, logError('database connection failed'));
  const changeListener = new ChangeListener(database, logError('change listener failed'));
  const taskQueue = new PgBoss({ ...database, ...TASK_QUEUE_OPTIONS });
  taskQueue.on('error', logError('task queue failed'));
  const pushGateway = options.createPushGateway(pool);
  const context = { pool, changeListener, taskQueue, clock, mailer, photoStorage, pushGateway };

  await changeListener.start();
  await taskQueue.start();
  await startNotificationWorker(context, logError('notification send failed'));
  await startRetentionWorker(context);
  // Answers the waiting long polls, which would otherwise delay the shutdown.
  app.addHook('preClose', () => changeListener.stop());
  app.addHook('onClose', async () => {
    await taskQueue.stop();
    await pool.end();
  });

  await registerRoutes(app, context);
  return { app, context };
}

async function registerRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(multipart, { limits: MULTIPART_LIMITS });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route has this method and path.');
  });
  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.header('cache-control', 'no-store');
    // Some HTTP clients declare a content type for an empty body, which Fastify would refuse.
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) delete headers['content-type'];
  });
  app.addHook('onSend', async (_request, reply) => {
    // A keep-alive connection that becomes idle during the shutdown would delay it.
    if (context.changeListener.isStopped) reply.header('connection', 'close');
  });

  app.get('/health', async () => {
    await context.pool.query('SELECT 1');
    return { status: 'ok' };
  });
  registerAuthRoutes(app, context);
  registerStaffRoutes(app, context);
  registerJobRoutes(app, context);
  registerPhotoRoutes(app, context);
  registerNotificationRoutes(app, context);
  registerTelemetryRoutes(app, context);
}
