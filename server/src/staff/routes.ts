import type { FastifyInstance } from 'fastify';

import type { Account } from '../../../src/api/auth/auth.types';
import {
  inviteRequestSchema,
  permissionsUpdateSchema,
  redeemRequestSchema,
  shopRegistrationSchema,
  type StaffList,
  type StaffMember,
} from '../../../src/api/staff/staff.types';
import { requireOwner, requireUser } from '../auth/access';
import { lockAccount, readAccount } from '../auth/accounts';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/pool';
import { parseInput } from '../http/errors';
import { parseIdParam } from '../http/params';
import { enforceRateLimit } from '../http/rateLimits';
import {
  createAlreadyInShopError,
  createInvite,
  listOpenInvites,
  redeemInvite,
  revokeInvite,
} from './invites';
import { deactivateMember, listMembers, updatePermissions } from './members';
import { lockShop, saveShop } from './shops';

const inviteParamsSchema = redeemRequestSchema.pick({ code: true });

export function registerStaffRoutes(app: FastifyInstance, context: ServerContext): void {
  const { pool } = context;

  app.put('/shop', async (request): Promise<Account> => {
    const { userId } = await requireUser(context, request);
    const registration = parseInput(shopRegistrationSchema, request.body);
    return runTransaction(pool, async (transaction) => {
      const { membership } = await lockAccount(transaction, userId);
      if (membership?.role === 'staff') throw createAlreadyInShopError();
      await saveShop(transaction, userId, registration);
      return readAccount(transaction, userId);
    });
  });

  app.post('/invites', async (request, reply) => {
    const { shopId } = await requireOwner(context, request);
    const permissions = parseInput(inviteRequestSchema, request.body);
    await enforceRateLimit(context, 'invitesPerShop', shopId);
    const invite = await createInvite(context, shopId, permissions);
    return reply.code(201).send(invite);
  });

  app.delete('/invites/:code', async (request, reply) => {
    const { shopId } = await requireOwner(context, request);
    await revokeInvite(pool, shopId, parseInput(inviteParamsSchema, request.params).code);
    return reply.code(204).send();
  });

  app.post('/invites/redeem', async (request): Promise<Account> => {
    const { userId } = await requireUser(context, request);
    const redemption = parseInput(redeemRequestSchema, request.body);
    await enforceRateLimit(context, 'redemptionsPerUser', userId);
    await enforceRateLimit(context, 'redemptionsPerIp', request.ip);
    return redeemInvite(context, userId, redemption);
  });

  app.get('/staff', async (request): Promise<StaffList> => {
    const { shopId } = await requireOwner(context, request);
    return {
      members: await listMembers(pool, shopId),
      invites: await listOpenInvites(context, shopId),
    };
  });

  app.patch('/staff/:id', async (request): Promise<StaffMember> => {
    const { shopId } = await requireOwner(context, request);
    const memberId = parseIdParam(request);
    const permissions = parseInput(permissionsUpdateSchema, request.body);
    return runTransaction(pool, async (transaction) => {
      await lockShop(transaction, shopId);
      return updatePermissions(transaction, shopId, memberId, permissions);
    });
  });

  app.delete('/staff/:id', async (request, reply) => {
    const { shopId } = await requireOwner(context, request);
    const memberId = parseIdParam(request);
    await runTransaction(pool, async (transaction) => {
      await lockShop(transaction, shopId);
      await deactivateMember(transaction, shopId, memberId);
    });
    return reply.code(204).send();
  });
}
