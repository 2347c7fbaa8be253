import { randomInt } from 'node:crypto';

import type { Account } from '../../../src/api/auth/auth.types';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_HOURS,
  type Invite,
  type PermissionsUpdate,
  type RedeemRequest,
} from '../../../src/api/staff/staff.types';
import { lockAccount, readAccount } from '../auth/accounts';
import type { ServerContext } from '../context';
import { queryOptionalRow, queryRows, runTransaction, type Queryable } from '../database/pool';
import { ApiError } from '../http/errors';
import { enqueueNotification } from '../notifications/notificationQueue';
import { HOUR_MS } from '../time';
import { assertPlanActive, lockShop, readShop } from './shops';

interface StoredInvite {
  shopId: string;
  expiresAt: number;
  usedBy: string | null;
}

export async function createInvite(
  { pool, clock }: ServerContext,
  shopId: string,
  { canStartDelivery = false, canSendInvoice = false }: PermissionsUpdate,
): Promise<Invite> {
  assertPlanActive(await readShop(pool, shopId), clock.now());
  const expiresAt = clock.now() + INVITE_LIFETIME_HOURS * HOUR_MS;
  let invite: Invite | undefined;
  while (!invite) {
    invite = await queryOptionalRow<Invite>(
      pool,
      `INSERT INTO invites (code, shop_id, can_start_delivery, can_send_invoice, expires_at)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT (code) DO NOTHING
       RETURNING code, expires_at AS "expiresAt"`,
      [generateInviteCode(), shopId, canStartDelivery, canSendInvoice, expiresAt],
    );
  }
  return invite;
}

export function listOpenInvites({ pool, clock }: ServerContext, shopId: string): Promise<Invite[]> {
  return queryRows(
    pool,
    `SELECT code, expires_at AS "expiresAt" FROM invites
     WHERE shop_id = $1 AND used_by IS NULL AND expires_at > $2 ORDER BY expires_at DESC`,
    [shopId, clock.now()],
  );
}

export async function revokeInvite(
  database: Queryable,
  shopId: string,
  code: string,
): Promise<void> {
  await database.query('DELETE FROM invites WHERE shop_id = $1 AND code = $2 AND used_by IS NULL', [
    shopId,
    code,
  ]);
}

export function redeemInvite(
  context: ServerContext,
  userId: string,
  { code, displayName }: RedeemRequest,
): Promise<Account> {
  return runTransaction(context.pool, async (transaction) => {
    const account = await lockAccount(transaction, userId);
    const invite = await queryOptionalRow<StoredInvite>(
      transaction,
      `SELECT shop_id AS "shopId", expires_at AS "expiresAt", used_by AS "usedBy"
       FROM invites WHERE code = $1 FOR UPDATE`,
      [code],
    );
    const details = { field: 'code' };
    if (!invite) throw new ApiError('invite_invalid', 'No invite has this code.', details);

    const isRepeat = invite.usedBy === userId && account.membership?.shop.id === invite.shopId;
    if (isRepeat) return account;
    if (invite.usedBy) throw new ApiError('invite_used', 'The invite was already used.', details);
    if (invite.expiresAt <= context.clock.now()) {
      throw new ApiError('invite_expired', 'The invite has expired.', details);
    }
    if (account.membership) throw createAlreadyInShopError();
    const shop = await lockShop(transaction, invite.shopId);
    assertPlanActive(shop, context.clock.now());

    await transaction.query('UPDATE invites SET used_by = $2 WHERE code = $1', [code, userId]);
    await transaction.query(
      `INSERT INTO staff_members (shop_id, user_id, display_name, can_start_delivery, can_send_invoice)
       SELECT shop_id, used_by, $2, can_start_delivery, can_send_invoice FROM invites WHERE code = $1
       ON CONFLICT (shop_id, user_id) DO UPDATE SET is_active = true, display_name = $2,
         can_start_delivery = excluded.can_start_delivery,
         can_send_invoice = excluded.can_send_invoice`,
      [code, displayName],
    );
    await enqueueNotification(context, transaction, shop.ownerId, 'staff_joined', {
      actor: displayName,
    });
    return readAccount(transaction, userId);
  });
}

export function createAlreadyInShopError(): ApiError {
  return new ApiError('already_in_shop', 'The account already belongs to a shop.');
}

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}
