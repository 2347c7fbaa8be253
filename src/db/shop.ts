import type { FieldsOf } from '../domain/records';
import { DEFAULT_REMINDER_LEAD_MINUTES, type Shop } from '../domain/shop';
import { applyChanges } from './applyChanges';
import type { Reader, Transaction } from './database';
import { queryEntities } from './records';
import { queryOneRow } from './sql';

type NewShop = Pick<Shop, 'name' | 'phone' | 'currency' | 'bankAccount'>;

/** Returns null until onboarding is complete. */
export async function queryShop(reader: Reader): Promise<Shop | null> {
  const [shop] = await queryEntities(reader, 'shop', 'ORDER BY created_at, id LIMIT 1');
  return shop ?? null;
}

/** Counts deleted orders too, since they can be restored. */
export async function queryHasOrders(reader: Reader): Promise<boolean> {
  const { hasOrders } = await queryOneRow<{ hasOrders: number }>(
    reader,
    'SELECT EXISTS (SELECT 1 FROM orders) AS hasOrders',
  );
  return hasOrders === 1;
}

/** Does nothing when a shop exists, so a double tap creates one. */
export async function createShop(transaction: Transaction, shop: NewShop): Promise<void> {
  if (await queryShop(transaction)) return;
  const fields: FieldsOf<'shop'> = {
    ...shop,
    reminderLeadMin: DEFAULT_REMINDER_LEAD_MINUTES,
    createdAt: transaction.now,
  };
  await applyChanges(transaction, [{ type: 'shop', id: transaction.createId(), fields }]);
}

export async function updateShop(
  transaction: Transaction,
  fields: Partial<FieldsOf<'shop'>>,
): Promise<void> {
  const shop = await queryShop(transaction);
  if (!shop) throw new Error('updateShop was called before a shop was created.');
  const isCurrencyChange = fields.currency !== undefined && fields.currency !== shop.currency;
  if (isCurrencyChange && (await queryHasOrders(transaction))) {
    throw new Error(`currency cannot change from ${shop.currency} once an order exists.`);
  }
  await applyChanges(transaction, [{ type: 'shop', id: shop.id, fields }]);
}
