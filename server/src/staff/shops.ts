import type { ServerShop, ShopRegistration } from '../../../src/api/staff/staff.types';
import { createStaffRemovedError } from '../auth/access';
import { CHANGE_CHANNEL } from '../database/changeListener';
import { queryOptionalRow, queryRow, type Queryable } from '../database/pool';
import { ApiError } from '../http/errors';

export interface LockedShop {
  id: string;
  ownerId: string;
  name: string;
  planExpiresAt: number | null;
  /** The cursor of this transaction's change. */
  cursor: number;
  acknowledgedCursor: number;
}

/**
 * Starts every write to a shop. The counter's row lock serialises the shop's transactions, so
 * cursors follow commit order, which a sequence does not guarantee. The commit wakes long polls.
 */
export async function lockShop(transaction: Queryable, shopId: string): Promise<LockedShop> {
  const shop = await queryOptionalRow<LockedShop>(
    transaction,
    `UPDATE shops SET change_counter = change_counter + 1 WHERE id = $1
     RETURNING id, owner_id AS "ownerId", name, plan_expires_at AS "planExpiresAt",
       change_counter AS cursor, acknowledged_cursor AS "acknowledgedCursor",
       pg_notify($2, id::text)`,
    [shopId, CHANGE_CHANNEL],
  );
  if (!shop) throw createStaffRemovedError();
  return shop;
}

export async function readShop(database: Queryable, shopId: string): Promise<ServerShop> {
  const shop = await queryOptionalRow<ServerShop>(
    database,
    `SELECT id, name, phone, currency, plan_expires_at AS "planExpiresAt" FROM shops WHERE id = $1`,
    [shopId],
  );
  if (!shop) throw createStaffRemovedError();
  return shop;
}

export async function readShopCursor(database: Queryable, shopId: string): Promise<number> {
  const shop = await queryOptionalRow<{ cursor: number }>(
    database,
    'SELECT change_counter AS cursor FROM shops WHERE id = $1',
    [shopId],
  );
  if (!shop) throw createStaffRemovedError();
  return shop.cursor;
}

export async function saveShop(
  transaction: Queryable,
  ownerId: string,
  { name, phone, currency, planExpiresAt }: ShopRegistration,
): Promise<LockedShop> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO shops (owner_id, name, phone, currency, plan_expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (owner_id) DO UPDATE SET name = $2, phone = $3, currency = $4, plan_expires_at = $5
     RETURNING id`,
    [ownerId, name, phone, currency, planExpiresAt],
  );
  return lockShop(transaction, id);
}

export function assertPlanActive(shop: Pick<ServerShop, 'planExpiresAt'>, now: number): void {
  if (shop.planExpiresAt !== null && shop.planExpiresAt <= now) {
    throw new ApiError('plan_expired', "The shop's plan has expired, so staff access is paused.");
  }
}
