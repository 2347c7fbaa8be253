import { getDayStart } from '../domain/dates';
import { REMINDER_LOOKBACK_MS } from '../domain/reminders/computeReminderSchedule';
import type { DeliveredOrder, OpenOrders, ReminderOrder } from '../domain/reminders/reminder';
import type { Reader } from './database';
import { IS_OPEN_ORDER, IS_UNPAID_ORDER, queryOneRow } from './sql';

/** Four peak days. */
const MAX_REMINDER_ORDERS = 600;
/** iOS allows an app about five live activities. */
const MAX_DELIVERIES_IN_PROGRESS = 5;

const COLUMNS = `id, number, number_suffix AS numberSuffix, status, fulfilment, due_at AS dueAt,
  coalesce((SELECT name FROM customers WHERE id = orders.customer_id), '') AS customerName,
  recipient_name AS recipientName, address, description, total - paid_amount AS dueAmount`;

const OPEN_ORDERS = `orders INDEXED BY open_orders WHERE ${IS_OPEN_ORDER}`;

/** Reads the open orders that reminders and widgets can still need at `now`. */
export async function queryOpenOrders(reader: Reader, now: number): Promise<OpenOrders> {
  const start = Math.min(getDayStart(now), now - REMINDER_LOOKBACK_MS);
  const orders = await reader.query<ReminderOrder>(
    `SELECT ${COLUMNS} FROM ${OPEN_ORDERS} AND due_at >= ? ORDER BY due_at, number, id LIMIT ?`,
    [start, MAX_REMINDER_ORDERS + 1],
  );
  const { earlierCount } = await queryOneRow<{ earlierCount: number }>(
    reader,
    `SELECT count(*) AS earlierCount FROM ${OPEN_ORDERS} AND due_at < ?`,
    [start],
  );
  return {
    orders: orders.slice(0, MAX_REMINDER_ORDERS),
    earlierCount,
    completeUntil: orders[MAX_REMINDER_ORDERS]?.dueAt ?? Infinity,
  };
}

/** Reads the unpaid orders that were delivered since yesterday. Earlier ones had their reminder. */
export function queryUnpaidDeliveries(reader: Reader, now: number): Promise<DeliveredOrder[]> {
  return reader.query<DeliveredOrder>(
    `SELECT ${COLUMNS}, delivered_at AS deliveredAt FROM orders
     WHERE ${IS_UNPAID_ORDER} AND status = 'delivered' AND delivered_at >= ?
     ORDER BY delivered_at, number, id LIMIT ?`,
    [getDayStart(now, -1), MAX_REMINDER_ORDERS],
  );
}

/** Reads the soonest deliveries that are on their way. A pickup is never on its way. */
export function queryDeliveriesInProgress(reader: Reader): Promise<ReminderOrder[]> {
  return reader.query<ReminderOrder>(
    `SELECT ${COLUMNS} FROM ${OPEN_ORDERS} AND status = 'delivering' AND fulfilment = 'delivery'
     ORDER BY due_at, number, id LIMIT ?`,
    [MAX_DELIVERIES_IN_PROGRESS],
  );
}
