import type { Account } from '../../../src/api/auth/auth.types';
import type { Language } from '../../../src/domain/language';
import type { ServerContext } from '../context';
import { queryOptionalRow, queryRow, runTransaction, type Queryable } from '../database/pool';
import { enqueueNotification } from '../notifications/notificationQueue';
import { deleteOrphanedPhotoFiles } from '../photos/orphanedFiles';
import { deactivateMember, requireActiveMember } from '../staff/members';
import { lockShop, readShop } from '../staff/shops';
import { createStaffRemovedError, type Caller } from './access';

/** Returns the id of the user with `email`, who is created on first sign-in. */
export async function ensureUser(
  database: Queryable,
  email: string,
  language: Language,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO users (email, language) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET language = $2 RETURNING id`,
    [email, language],
  );
  return id;
}

/** Serialises a user's membership changes, so that nobody ends up in two shops. */
export async function lockAccount(transaction: Queryable, userId: string): Promise<Account> {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  return readAccount(transaction, userId);
}

export async function readAccount(database: Queryable, userId: string): Promise<Account> {
  const row = await queryOptionalRow<Pick<Caller, 'shopId' | 'memberId'> & { email: string }>(
    database,
    `SELECT email, coalesce(shops.id, members.shop_id) AS "shopId", members.id AS "memberId"
     FROM users
     LEFT JOIN shops ON shops.owner_id = users.id
     LEFT JOIN staff_members members ON members.user_id = users.id AND members.is_active
     WHERE users.id = $1`,
    [userId],
  );
  if (!row) throw createStaffRemovedError();
  const { email, shopId, memberId } = row;
  if (shopId === null) return { userId, email, membership: null };
  const shop = await readShop(database, shopId);
  if (memberId === null) return { userId, email, membership: { role: 'owner', shop } };
  const member = await requireActiveMember(database, shopId, memberId);
  return { userId, email, membership: { role: 'staff', shop, member } };
}

/** Deleting an owner also deletes the shop with its members, jobs and photos. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await runTransaction(context.pool, async (transaction) => {
    const { email, membership } = await lockAccount(transaction, userId);
    const shop = membership && (await lockShop(transaction, membership.shop.id));
    if (shop && membership.role === 'staff') {
      await deactivateMember(transaction, shop.id, membership.member.id);
      await enqueueNotification(context, transaction, shop.ownerId, 'staff_left', {
        actor: membership.member.displayName,
      });
    }
    await transaction.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
    await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
  });
  await deleteOrphanedPhotoFiles(context);
}
