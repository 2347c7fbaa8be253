import { listCustomerTerms } from '../../domain/customerSearch';
import type { Transaction } from '../database';
import { insertRows, JSON_LIST } from '../sql';
import { listChangedEntities, type RecordUpdate } from './recordUpdate';

export async function refreshCustomerTerms(
  transaction: Transaction,
  updates: readonly RecordUpdate[],
): Promise<void> {
  const customers = listChangedEntities(updates, 'customer', [
    'name',
    'phone',
    'deletedAt',
    'mergedIntoId',
  ]);
  if (customers.length === 0) return;

  await transaction.run(`DELETE FROM customer_terms WHERE customer_id IN ${JSON_LIST}`, [
    JSON.stringify(customers.map((customer) => customer.id)),
  ]);
  const rows = customers
    .filter((customer) => customer.deletedAt === null && customer.mergedIntoId === null)
    .flatMap((customer) => listCustomerTerms(customer).map((term) => [term, customer.id]));
  await insertRows(
    transaction,
    'customer_terms',
    ['term', 'customer_id'],
    rows,
    'ON CONFLICT DO NOTHING',
  );
}
