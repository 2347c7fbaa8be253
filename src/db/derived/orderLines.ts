import { foldText } from '../../domain/text';
import type { Transaction } from '../database';
import { insertRows, JSON_LIST } from '../sql';
import { listChangedEntities, type RecordUpdate } from './recordUpdate';

const COLUMNS = [
  'due_at',
  'order_id',
  'line_index',
  'description',
  'description_key',
  'qty',
  'unit_price',
  'flowers',
];

export async function refreshOrderLines(
  transaction: Transaction,
  updates: readonly RecordUpdate[],
): Promise<void> {
  const orders = listChangedEntities(updates, 'order', [
    'pricing',
    'dueAt',
    'cancelledAt',
    'deletedAt',
  ]);
  if (orders.length === 0) return;

  await transaction.run(`DELETE FROM order_lines WHERE order_id IN ${JSON_LIST}`, [
    JSON.stringify(orders.map((order) => order.id)),
  ]);
  const rows = orders
    .filter((order) => order.cancelledAt === null && order.deletedAt === null)
    .flatMap((order) =>
      order.pricing.lines.map((line, lineIndex) => [
        order.dueAt,
        order.id,
        lineIndex,
        line.description,
        foldText(line.description),
        line.qty,
        line.unitPrice,
        line.flowers,
      ]),
    );
  await insertRows(transaction, 'order_lines', COLUMNS, rows);
}
