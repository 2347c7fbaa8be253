import {
  allocatePayment,
  MAX_STATEMENT_ROW_COUNT,
  type Debt,
  type Statement,
} from '../domain/debts';
import type { PaymentEntry } from '../domain/payment';
import { applyChanges } from './applyChanges';
import { queryCustomerSummaries } from './customerSummaries';
import type { Reader, Transaction } from './database';
import { queryOrderSummaries } from './orderSummaries';
import { createPaymentChanges } from './payments';
import { findEntity } from './records';
import { IS_UNPAID_ORDER, queryOneRow, type Page } from './sql';

const CUSTOMER_UNPAID_ORDERS = `INDEXED BY orders_by_customer
  WHERE orders.customer_id = ? AND ${IS_UNPAID_ORDER}`;
const OLDEST_FIRST = 'ORDER BY due_at, number';

/** Returns a page of the customers who owe money, oldest debt first. */
export function queryDebts(reader: Reader, { limit, offset }: Page): Promise<Debt[]> {
  return reader.query<Debt>(
    `SELECT debts.*, coalesce(customers.name, '') AS customerName FROM (
       SELECT customer_id AS customerId, sum(total - paid_amount) AS amount,
         count(*) AS orderCount, min(due_at) AS oldestDueAt
       FROM orders INDEXED BY unpaid_orders WHERE ${IS_UNPAID_ORDER}
       GROUP BY customer_id ORDER BY oldestDueAt, customerId LIMIT ? OFFSET ?
     ) AS debts LEFT JOIN customers ON customers.id = customerId
     ORDER BY oldestDueAt, customerId`,
    [limit, offset],
  );
}

export async function queryStatement(
  reader: Reader,
  customerId: string,
): Promise<Statement | null> {
  const [customer] = await queryCustomerSummaries(reader, 'WHERE id = ?', [customerId]);
  if (!customer) return null;
  const { orderCount } = await queryOneRow<{ orderCount: number }>(
    reader,
    `SELECT count(*) AS orderCount FROM orders ${CUSTOMER_UNPAID_ORDERS}`,
    [customerId],
  );
  const orders = await queryOrderSummaries(
    reader,
    `${CUSTOMER_UNPAID_ORDERS} ${OLDEST_FIRST} LIMIT ?`,
    [customerId, MAX_STATEMENT_ROW_COUNT],
  );
  return { customer, orders, orderCount };
}

/** Spreads one payment over a customer's unpaid orders, oldest first. */
export async function settleDebts(
  transaction: Transaction,
  { customerId, ...entry }: PaymentEntry & { customerId: string },
): Promise<void> {
  // The first payment takes the entry's id, which is how a repeated submission is recognised.
  if (await findEntity(transaction, 'payment', entry.id)) return;
  const unpaidOrders = await transaction.query<{ id: string; dueAmount: number }>(
    `SELECT id, total - paid_amount AS dueAmount FROM orders ${CUSTOMER_UNPAID_ORDERS} ${OLDEST_FIRST}`,
    [customerId],
  );
  if (unpaidOrders.length === 0) throw new Error(`Customer ${customerId} has no unpaid order.`);

  const changes = allocatePayment(unpaidOrders, entry.amount).flatMap((allocation, index) =>
    createPaymentChanges(transaction, {
      ...entry,
      ...allocation,
      id: index === 0 ? entry.id : transaction.createId(),
      kind: 'balance',
    }),
  );
  await applyChanges(transaction, changes);
}
