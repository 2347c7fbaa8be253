import type { Customer } from '../domain/customer';
import type { LocalChange } from '../domain/records';
import { applyChanges } from './applyChanges';
import { mergeCustomers } from './customers';
import type { Transaction } from './database';
import { queryEntities } from './records';
import { IS_ACTIVE_CUSTOMER } from './sql';

type MergeTargets = Map<string, string>;

/**
 * Repairs what a merge of concurrent edits can leave: customers merged into each other, orders of
 * a merged customer, and orders of a deleted one. Each device makes the same choices.
 */
export async function repairCustomerReferences(transaction: Transaction): Promise<void> {
  const mergedCustomers = await queryEntities(
    transaction,
    'customer',
    'WHERE merged_into_id IS NOT NULL ORDER BY id',
  );
  const targets = await breakMergeCycles(transaction, mergedCustomers);
  await moveOrdersToMergeTargets(transaction, targets);
  await restoreCustomersWithOrders(transaction);
}

/** Merges customers whose phone and folded name both match into the one with the smallest id. */
export async function mergeDuplicateCustomers(transaction: Transaction): Promise<void> {
  const merges = await transaction.query<{ sourceId: string; targetId: string }>(
    `SELECT sourceId, targetId FROM (
       SELECT id AS sourceId, min(id) OVER (PARTITION BY phone, search_key) AS targetId
       FROM customers WHERE ${IS_ACTIVE_CUSTOMER} AND phone IS NOT NULL
     ) WHERE sourceId <> targetId ORDER BY sourceId`,
  );
  for (const merge of merges) await mergeCustomers(transaction, merge);
}

/** `customers` is sorted by id, so the smallest id of each cycle becomes active again. */
async function breakMergeCycles(
  transaction: Transaction,
  customers: readonly Customer[],
): Promise<MergeTargets> {
  const targets: MergeTargets = new Map(
    customers.map((customer) => [customer.id, customer.mergedIntoId ?? customer.id]),
  );
  const changes: LocalChange[] = [];
  for (const { id } of customers) {
    if (followMerges(targets, id) !== id) continue;
    targets.delete(id);
    changes.push({ type: 'customer', id, fields: { mergedIntoId: null } });
  }
  await applyChanges(transaction, changes);
  return targets;
}

/** Returns the end of the chain from `customerId`, or the first id that the chain repeats. */
function followMerges(targets: MergeTargets, customerId: string): string {
  const visitedIds = new Set<string>();
  let currentId = customerId;
  while (!visitedIds.has(currentId)) {
    visitedIds.add(currentId);
    currentId = targets.get(currentId) ?? currentId;
  }
  return currentId;
}

async function moveOrdersToMergeTargets(
  transaction: Transaction,
  targets: MergeTargets,
): Promise<void> {
  const orders = await transaction.query<{ id: string; customerId: string }>(
    `SELECT id, customer_id AS customerId FROM orders
     WHERE customer_id IN (SELECT id FROM customers WHERE merged_into_id IS NOT NULL)`,
  );
  await applyChanges(
    transaction,
    orders.map(({ id, customerId }) => ({
      type: 'order',
      id,
      fields: { customerId: followMerges(targets, customerId) },
    })),
  );
}

async function restoreCustomersWithOrders(transaction: Transaction): Promise<void> {
  const customers = await transaction.query<{ id: string }>(
    `SELECT id FROM customers WHERE deleted_at IS NOT NULL AND EXISTS (
       SELECT 1 FROM orders WHERE customer_id = customers.id AND orders.deleted_at IS NULL
     )`,
  );
  await applyChanges(
    transaction,
    customers.map(({ id }) => ({ type: 'customer', id, fields: { deletedAt: null } })),
  );
}
