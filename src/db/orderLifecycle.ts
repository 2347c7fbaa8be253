import type { Order } from '../domain/order';
import type { LocalChange } from '../domain/records';
import {
  getOrderStatus,
  isOpenStatus,
  type ProgressStatus,
  type StatusChange,
} from '../domain/status';
import { createActivityChange } from './activity';
import { applyChanges } from './applyChanges';
import type { Transaction } from './database';
import { getEntity, queryEntities } from './records';
import { JSON_LIST } from './sql';

/** `status` and `deliveredAt` are always written together, so they merge as a pair. */
export function createStatusChange(
  orderId: string,
  status: ProgressStatus,
  changedAt: number,
): LocalChange {
  const deliveredAt = status === 'delivered' ? changedAt : null;
  return { type: 'order', id: orderId, fields: { status, deliveredAt } };
}

/** Applies each change whose order is still in its `fromStatus`, and returns those applied. */
export async function changeStatuses(
  transaction: Transaction,
  statusChanges: readonly StatusChange[],
): Promise<StatusChange[]> {
  const orders = await queryEntities(
    transaction,
    'order',
    `WHERE id IN ${JSON_LIST} AND deleted_at IS NULL`,
    [JSON.stringify(statusChanges.map((change) => change.orderId))],
  );
  const statusById = new Map(orders.map((order) => [order.id, getOrderStatus(order)]));
  const applicableChanges = statusChanges.filter(
    (change) => statusById.get(change.orderId) === change.fromStatus,
  );
  await applyChanges(
    transaction,
    applicableChanges.flatMap(({ orderId, fromStatus, toStatus }) => [
      createStatusChange(orderId, toStatus, transaction.now),
      createActivityChange(transaction, orderId, {
        action: 'status_changed',
        fromStatus,
        toStatus,
      }),
    ]),
  );
  return applicableChanges;
}

/** Returns false, and writes nothing, when the order is already delivered or cancelled. */
export async function cancelOrder(transaction: Transaction, orderId: string): Promise<boolean> {
  const fromStatus = getOrderStatus(await getEntity(transaction, 'order', orderId));
  if (!isOpenStatus(fromStatus)) return false;
  await applyChanges(transaction, [
    { type: 'order', id: orderId, fields: { cancelledAt: transaction.now } },
    createActivityChange(transaction, orderId, {
      action: 'status_changed',
      fromStatus,
      toStatus: 'cancelled',
    }),
  ]);
  return true;
}

export async function reopenOrder(transaction: Transaction, orderId: string): Promise<void> {
  const order = await getEntity(transaction, 'order', orderId);
  if (order.cancelledAt === null) return;
  await applyChanges(transaction, [
    { type: 'order', id: orderId, fields: { cancelledAt: null } },
    createActivityChange(transaction, orderId, {
      action: 'status_changed',
      fromStatus: 'cancelled',
      toStatus: order.status,
    }),
  ]);
}

export async function deleteOrder(transaction: Transaction, orderId: string): Promise<void> {
  const order = await getEntity(transaction, 'order', orderId);
  if (order.deletedAt !== null) return;
  await applyChanges(transaction, [
    { type: 'order', id: orderId, fields: { deletedAt: transaction.now } },
    createActivityChange(transaction, orderId, { action: 'deleted' }),
  ]);
}

/** Also restores the order's customer, who may have been deleted after the order. */
export async function restoreOrder(transaction: Transaction, orderId: string): Promise<void> {
  const order = await getEntity(transaction, 'order', orderId);
  if (order.deletedAt === null) return;
  const deletedCustomers = await queryEntities(
    transaction,
    'customer',
    'WHERE id = ? AND deleted_at IS NOT NULL',
    [order.customerId],
  );
  await applyChanges(transaction, [
    { type: 'order', id: orderId, fields: { deletedAt: null } },
    ...deletedCustomers.map(({ id }): LocalChange => ({
      type: 'customer',
      id,
      fields: { deletedAt: null },
    })),
    createActivityChange(transaction, orderId, { action: 'restored' }),
  ]);
}

interface FeedbackEdit {
  orderId: string;
  fields: Partial<Pick<Order, 'rating' | 'feedback'>>;
}

export async function saveFeedback(
  transaction: Transaction,
  { orderId, fields }: FeedbackEdit,
): Promise<void> {
  await applyChanges(transaction, [{ type: 'order', id: orderId, fields }]);
}
