import type { Customer } from '../domain/customer';
import { mergeProfiles, type CustomerDetail, type CustomerProfile } from '../domain/customerDetail';
import { pickChangedFields } from '../domain/merge';
import type { OrderSummary } from '../domain/order';
import type { LocalChange } from '../domain/records';
import { applyChanges } from './applyChanges';
import type { Reader, Transaction } from './database';
import { queryOrderSummaries } from './orderSummaries';
import { getEntity, queryEntities } from './records';
import { IS_ACTIVE_CUSTOMER, queryOneRow } from './sql';

const HISTORY_ORDERS = 'INDEXED BY orders_by_customer WHERE customer_id = ? AND deleted_at IS NULL';

export async function countCustomers(reader: Reader): Promise<number> {
  const { customerCount } = await queryOneRow<{ customerCount: number }>(
    reader,
    `SELECT count(*) AS customerCount FROM customers WHERE ${IS_ACTIVE_CUSTOMER}`,
  );
  return customerCount;
}

/** Returns null when the customer is missing, deleted or merged. */
export async function queryCustomerDetail(
  reader: Reader,
  customerId: string,
): Promise<CustomerDetail | null> {
  const customer = await findActiveCustomer(reader, customerId);
  if (!customer) return null;
  const totals = await queryOneRow<Omit<CustomerDetail, 'customer'>>(
    reader,
    `SELECT count(*) AS historyCount, count(*) FILTER (WHERE cancelled_at IS NULL) AS orderCount,
       coalesce(sum(total) FILTER (WHERE cancelled_at IS NULL), 0) AS lifetimeSpend,
       coalesce(sum(max(total - paid_amount, 0)) FILTER (WHERE cancelled_at IS NULL), 0)
         AS outstandingAmount
     FROM orders ${HISTORY_ORDERS}`,
    [customerId],
  );
  return { customer, ...totals };
}

interface CustomerOrdersQuery {
  customerId: string;
  limit: number;
  offset: number;
}

/** Returns a page of the customer's orders, latest due time first. */
export function queryCustomerOrders(
  reader: Reader,
  { customerId, limit, offset }: CustomerOrdersQuery,
): Promise<OrderSummary[]> {
  // The page is chosen from the index alone, so only its rows are read.
  return queryOrderSummaries(
    reader,
    `WHERE rowid IN (
       SELECT rowid FROM orders ${HISTORY_ORDERS} ORDER BY due_at DESC, rowid DESC LIMIT ? OFFSET ?
     ) ORDER BY due_at DESC, rowid DESC`,
    [customerId, limit, offset],
  );
}

interface CustomerEdit {
  customerId: string;
  fields: Partial<CustomerProfile>;
}

export async function updateCustomer(
  transaction: Transaction,
  { customerId, fields }: CustomerEdit,
): Promise<void> {
  await applyChanges(transaction, [{ type: 'customer', id: customerId, fields }]);
}

/** Returns false, and writes nothing, while the customer has an order that is not deleted. */
export async function deleteCustomer(
  transaction: Transaction,
  customerId: string,
): Promise<boolean> {
  const detail = await queryCustomerDetail(transaction, customerId);
  if (!detail) return true;
  if (detail.historyCount > 0) return false;
  await applyChanges(transaction, [
    { type: 'customer', id: customerId, fields: { deletedAt: transaction.now } },
  ]);
  return true;
}

interface CustomerMerge {
  sourceId: string;
  targetId: string;
}

/**
 * Moves every order of the source, deleted ones included, to the target and retires the source.
 * For a source that is already merged it only moves the orders that have arrived since.
 * Throws unless the target is another customer that is neither deleted nor merged.
 */
export async function mergeCustomers(
  transaction: Transaction,
  { sourceId, targetId }: CustomerMerge,
): Promise<void> {
  const source = await getEntity(transaction, 'customer', sourceId);
  const target = await findActiveCustomer(transaction, targetId);
  if (!target || targetId === sourceId) {
    throw new Error(`targetId ${targetId} is not an active customer other than ${sourceId}.`);
  }
  const orders = await transaction.query<{ id: string }>(
    'SELECT id FROM orders WHERE customer_id = ?',
    [sourceId],
  );
  const changes = orders.map(({ id }): LocalChange => ({
    type: 'order',
    id,
    fields: { customerId: targetId },
  }));
  if (source.mergedIntoId === null) {
    const fields = pickChangedFields<CustomerProfile>(target, mergeProfiles(source, target));
    changes.push(
      { type: 'customer', id: targetId, fields },
      { type: 'customer', id: sourceId, fields: { mergedIntoId: targetId } },
    );
  }
  await applyChanges(transaction, changes);
}

async function findActiveCustomer(reader: Reader, customerId: string): Promise<Customer | null> {
  const clause = `WHERE id = ? AND ${IS_ACTIVE_CUSTOMER}`;
  const [customer] = await queryEntities(reader, 'customer', clause, [customerId]);
  return customer ?? null;
}
