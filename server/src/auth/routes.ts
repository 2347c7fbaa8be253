import type { FastifyInstance } from 'fastify';

import {
  codeRequestSchema,
  verifyRequestSchema,
  type Account,
  type Session,
} from '../../../src/api/auth/auth.types';
import type { ServerContext } from '../context';
import { ApiError, parseInput } from '../http/errors';
import { enforceRateLimit } from '../http/rateLimits';
import { requireUser } from './access';
import { deleteAccount, ensureUser, readAccount } from './accounts';
import { createSession, deleteSession } from './sessions';
import { consumeSignInCode, issueSignInCode } from './signInCodes';
import { createSignInEmail } from './signInEmail';

export function registerAuthRoutes(app: FastifyInstance, context: ServerContext): void {
  const { pool, clock, mailer } = context;

  // Never reads the users table, so neither the reply nor its timing reveals an account.
  app.post('/auth/code', async (request, reply) => {
    const { email, language } = parseInput(codeRequestSchema, request.body);
    await enforceRateLimit(context, 'codesPerIp', request.ip);
    await enforceRateLimit(context, 'codesPerEmail', email);
    await enforceRateLimit(context, 'dailyCodesPerEmail', email);
    const code = await issueSignInCode(context, email);
    try {
      await mailer.send(createSignInEmail(email, code, language));
    } catch (error) {
      request.log.error({ err: error }, 'sign-in email failed');
      throw new ApiError('mail_unavailable', 'The mail server did not accept the message.');
    }
    return reply.code(204).send();
  });

  app.post('/auth/verify', async (request): Promise<Session> => {
    const { email, code, language } = parseInput(verifyRequestSchema, request.body);
    await enforceRateLimit(context, 'verificationsPerIp', request.ip);
    await consumeSignInCode(context, email, code);
    const userId = await ensureUser(pool, email, language);
    const token = await createSession(pool, userId, clock.now());
    return { token, account: await readAccount(pool, userId) };
  });

  app.post('/auth/sign-out', async (request, reply) => {
    const { tokenHash } = await requireUser(context, request);
    await deleteSession(pool, tokenHash);
    return reply.code(204).send();
  });

  app.get('/account', async (request): Promise<Account> => {
    const { userId } = await requireUser(context, request);
    return readAccount(pool, userId);
  });

  app.delete('/account', async (request, reply) => {
    const { userId } = await requireUser(context, request);
    await deleteAccount(context, userId);
    return reply.code(204).send();
  });
}
