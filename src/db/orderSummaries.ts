import { computeDueAmount, formatOrderNumber, type OrderSummary } from '../domain/order';
import { getOrderStatus, type ProgressStatus } from '../domain/status';
import type { SqlValue } from '../services/sqlDriver';
import type { Reader } from './database';

interface SummaryRow extends Omit<OrderSummary, 'displayNumber' | 'status' | 'dueAmount'> {
  number: number;
  numberSuffix: string;
  status: ProgressStatus;
  cancelledAt: number | null;
  paidAmount: number;
}

/** The card shows the finished bouquet, or else the sample. */
const SELECT_CARD_PHOTO = `
  SELECT id FROM photos
  WHERE order_id = orders.id AND deleted_at IS NULL AND kind <> 'delivery'
  ORDER BY kind = 'finished' DESC, created_at DESC LIMIT 1`;

/** Reads list rows. `clause` is the SQL after `FROM orders` and must bound the row count. */
export async function queryOrderSummaries(
  reader: Reader,
  clause: string,
  parameters: readonly SqlValue[],
): Promise<OrderSummary[]> {
  const rows = await reader.query<SummaryRow>(
    `SELECT orders.id, number, number_suffix AS numberSuffix, orders.customer_id AS customerId,
       coalesce((SELECT name FROM customers WHERE id = orders.customer_id), '') AS customerName,
       status, cancelled_at AS cancelledAt, fulfilment, orders.due_at AS dueAt, address,
       orders.description, first_flower_name AS firstFlowerName, total, paid_amount AS paidAmount,
       (${SELECT_CARD_PHOTO}) AS photoId
     FROM orders ${clause}`,
    parameters,
  );
  return rows.map(convertSummaryRow);
}

function convertSummaryRow(row: SummaryRow): OrderSummary {
  const status = getOrderStatus(row);
  return {
    id: row.id,
    displayNumber: formatOrderNumber(row),
    customerId: row.customerId,
    customerName: row.customerName,
    status,
    fulfilment: row.fulfilment,
    dueAt: row.dueAt,
    address: row.address,
    description: row.description,
    firstFlowerName: row.firstFlowerName,
    photoId: row.photoId,
    total: row.total,
    dueAmount: computeDueAmount(status, row.total, row.paidAmount),
  };
}
