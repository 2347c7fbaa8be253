import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import { queryOptionalRow } from '../database/pool';
import { ApiError } from '../http/errors';
import { hashToken } from './sessions';

export interface Caller {
  userId: string;
  tokenHash: Buffer;
  /** The shop that the user owns or works for. */
  shopId: string | null;
  /** Null unless the user is an active staff member. */
  memberId: string | null;
}

/** The owner when `memberId` is null, otherwise a staff member. */
export interface ShopCaller {
  userId: string;
  shopId: string;
  memberId: string | null;
}

/** Reads the membership on every request, so that a removal takes effect at once. */
export async function requireUser(
  { pool, clock }: ServerContext,
  request: FastifyRequest,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The authorization header has no bearer token.');
  const caller = await queryOptionalRow<Caller>(
    pool,
    `SELECT sessions.user_id AS "userId", token_hash AS "tokenHash",
       coalesce(shops.id, members.shop_id) AS "shopId", members.id AS "memberId"
     FROM sessions
     LEFT JOIN shops ON shops.owner_id = sessions.user_id
     LEFT JOIN staff_members members ON members.user_id = sessions.user_id AND members.is_active
     WHERE token_hash = $1 AND expires_at > $2`,
    [hashToken(token), clock.now()],
  );
  if (!caller) throw new ApiError('unauthorized', 'The session is unknown or has expired.');
  return caller;
}

export async function requireOwner(
  context: ServerContext,
  request: FastifyRequest,
): Promise<ShopCaller> {
  const { userId, shopId, memberId } = await requireUser(context, request);
  if (shopId === null || memberId !== null) {
    throw new ApiError('forbidden', 'This route requires the role owner.');
  }
  return { userId, shopId, memberId };
}

export async function requireOwnerOrStaff(
  context: ServerContext,
  request: FastifyRequest,
): Promise<ShopCaller> {
  const { userId, shopId, memberId } = await requireUser(context, request);
  if (shopId === null) throw createStaffRemovedError();
  return { userId, shopId, memberId };
}

export async function requireStaff(
  context: ServerContext,
  request: FastifyRequest,
): Promise<ShopCaller & { memberId: string }> {
  const { userId, shopId, memberId } = await requireOwnerOrStaff(context, request);
  if (memberId === null) throw new ApiError('forbidden', 'This route requires the role staff.');
  return { userId, shopId, memberId };
}

export function createStaffRemovedError(): ApiError {
  return new ApiError('staff_removed', 'The account is not an active member of a shop.');
}
