import type { TimeRange } from '../domain/dates';
import type { ReportRows, ReportLine, ReportOrder, ReportPayment } from '../domain/report';
import type { Reader } from './database';
import { IS_ACTIVE_ORDER } from './sql';

const DISPLAY_NUMBER = 'orders.number || orders.number_suffix';
const CUSTOMER_JOIN = 'LEFT JOIN customers ON customers.id = orders.customer_id';

/** Selects the orders and payments that `queryPeriodTotals` sums for `range`. */
export async function queryReportRows(
  reader: Reader,
  { start, end }: TimeRange,
): Promise<ReportRows> {
  const orders = await reader.query<ReportOrder>(
    `SELECT ${DISPLAY_NUMBER} AS displayNumber, due_at AS dueAt, status, fulfilment,
       customer_id AS customerId, customers.name AS customerName, customers.phone AS customerPhone,
       recipient_name AS recipientName, recipient_phone AS recipientPhone, address, description,
       pricing ->> 'deliveryFee' AS deliveryFee, pricing ->> 'adjustmentAmount' AS adjustmentAmount,
       total, paid_amount AS paidAmount, orders.note
     FROM orders INDEXED BY orders_by_due_time ${CUSTOMER_JOIN}
     WHERE ${IS_ACTIVE_ORDER} AND due_at >= ? AND due_at < ?
     ORDER BY due_at, number, number_suffix`,
    [start, end],
  );
  const lines = await reader.query<Omit<ReportLine, 'flowers'> & { flowers: string }>(
    `SELECT ${DISPLAY_NUMBER} AS displayNumber, order_lines.due_at AS dueAt,
       order_lines.description, qty, unit_price AS unitPrice, flowers
     FROM order_lines JOIN orders ON orders.id = order_id
     WHERE order_lines.due_at >= ? AND order_lines.due_at < ?
     ORDER BY order_lines.due_at, number, number_suffix, line_index`,
    [start, end],
  );
  // Sync can deliver a payment before its order, and Stats counts it from then on.
  const payments = await reader.query<ReportPayment>(
    `SELECT paid_at AS paidAt, ${DISPLAY_NUMBER} AS displayNumber, customers.name AS customerName,
       kind, method, amount
     FROM payments INDEXED BY payments_by_time
     LEFT JOIN orders ON orders.id = order_id ${CUSTOMER_JOIN}
     WHERE voided_at IS NULL AND paid_at >= ? AND paid_at < ? AND orders.deleted_at IS NULL
     ORDER BY paid_at, payments.id`,
    [start, end],
  );
  return {
    orders,
    lines: lines.map((line) => ({ ...line, flowers: JSON.parse(line.flowers) })),
    payments,
  };
}
