import { hasDraftContent, ORDER_DRAFT_SETTING, type OrderDraft } from '../domain/orderDraft/draft';
import type { OrderInput } from '../domain/orderDraft/orderInput';
import type { Transaction } from './database';
import { writeSetting } from './deviceSettings';
import { createOrder } from './orderWrites';
import { findEntity } from './records';

/** Ignores a draft whose order is saved, so a late keystroke cannot bring the draft back. */
export async function storeDraft(transaction: Transaction, draft: OrderDraft): Promise<void> {
  if (await findEntity(transaction, 'order', draft.orderId)) return;
  await writeSetting(transaction, ORDER_DRAFT_SETTING, hasDraftContent(draft) ? draft : null);
}

export function clearDraft(transaction: Transaction): Promise<void> {
  return writeSetting(transaction, ORDER_DRAFT_SETTING, null);
}

/** Creates the order and clears the draft together. Returns the order's display number. */
export async function saveDraftAsOrder(
  transaction: Transaction,
  input: OrderInput,
): Promise<string> {
  const displayNumber = await createOrder(transaction, input);
  await clearDraft(transaction);
  return displayNumber;
}
