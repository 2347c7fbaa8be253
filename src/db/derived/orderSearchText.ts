import { createSearchText } from '../../domain/orderSearch';
import type { Transaction } from '../database';
import { JSON_LIST } from '../sql';
import { listChangedEntities, type RecordUpdate } from './recordUpdate';

type SearchRow = { id: string } & Record<string, string | null>;

export async function refreshOrderSearchText(
  transaction: Transaction,
  updates: readonly RecordUpdate[],
): Promise<void> {
  const orders = listChangedEntities(updates, 'order', [
    'customerId',
    'recipientName',
    'recipientPhone',
    'address',
    'pricing',
  ]);
  const customers = listChangedEntities(updates, 'customer', ['name', 'phone']);
  if (orders.length + customers.length === 0) return;

  const rows = await transaction.query<SearchRow>(
    `SELECT orders.id, number || number_suffix AS displayNumber, name, phone, recipient_name,
       recipient_phone, description, address
     FROM orders LEFT JOIN customers ON customers.id = customer_id
     WHERE orders.id IN ${JSON_LIST} OR customer_id IN ${JSON_LIST}`,
    [orders, customers].map((entities) => JSON.stringify(entities.map((entity) => entity.id))),
  );
  const texts = rows.map(({ id, ...values }) => [id, createSearchText(Object.values(values))]);
  await transaction.run(
    'UPDATE orders SET search_text = value ->> 1 FROM json_each(?) WHERE orders.id = value ->> 0',
    [JSON.stringify(texts)],
  );
}
