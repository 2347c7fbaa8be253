import type { CustomerSummary } from '../domain/customer';
import type { TimeRange } from '../domain/dates';
import type { CustomerContact } from '../domain/orderDraft/customer';
import {
  pickSuggestedCustomers,
  SUGGESTION_CANDIDATE_COUNT,
} from '../domain/orderDraft/customerRanking';
import type { PastProduct } from '../domain/orderDraft/pastProducts';
import type { Recipient } from '../domain/orderDraft/recipient';
import { createPrefixMatchQuery } from './customerSearch';
import { queryCustomerSummaries } from './customerSummaries';
import type { Reader } from './database';
import {
  getPrefixBounds,
  IS_ACTIVE_CUSTOMER,
  IS_ACTIVE_ORDER,
  JSON_LIST,
  queryOneRow,
} from './sql';

const RECIPIENT_SUGGESTION_COUNT = 6;
// Suggestions read only the latest rows, so their cost does not grow with the order book.
const RECENT_ORDER_COUNT = 200;
const RECENT_LINE_COUNT = 1000;
const RECENT_CUSTOMER_ORDER_COUNT = 30;

const HAS_PREFIX = `EXISTS (
  SELECT 1 FROM customer_terms
  WHERE customer_terms.customer_id = recent_orders.customer_id AND term >= ? AND term < ?
)`;
const SELECT_CUSTOMER_ORDER_IDS = `SELECT id FROM orders INDEXED BY orders_by_customer
  WHERE customer_id = ? AND ${IS_ACTIVE_ORDER}
  ORDER BY due_at DESC LIMIT ${RECENT_CUSTOMER_ORDER_COUNT}`;

/** Returns frequent and recent buyers among the customers that have a term for every prefix. */
export async function suggestCustomers(
  reader: Reader,
  prefixes: readonly string[],
): Promise<CustomerSummary[]> {
  if (prefixes.length === 0) return [];
  const bounds = prefixes.flatMap(getPrefixBounds);
  // A short prefix such as "09" matches most of the book, and the latest orders already answer it.
  let rows = await reader.query<{ id: string }>(
    `SELECT customer_id AS id
     FROM (
       SELECT customer_id, due_at FROM orders INDEXED BY orders_by_due_time
       WHERE ${IS_ACTIVE_ORDER} ORDER BY due_at DESC LIMIT ${RECENT_ORDER_COUNT}
     ) AS recent_orders
     WHERE ${prefixes.map(() => HAS_PREFIX).join(' AND ')}
     GROUP BY customer_id ORDER BY max(due_at) DESC, id LIMIT ${SUGGESTION_CANDIDATE_COUNT}`,
    bounds,
  );
  if (rows.length < SUGGESTION_CANDIDATE_COUNT) {
    rows = await reader.query<{ id: string }>(
      `SELECT DISTINCT matches.customer_id AS id
       FROM (${createPrefixMatchQuery(prefixes)}) AS matches
       ORDER BY (
         SELECT max(due_at) FROM orders INDEXED BY orders_by_customer
         WHERE orders.customer_id = matches.customer_id AND ${IS_ACTIVE_ORDER}
       ) DESC, matches.customer_id LIMIT ${SUGGESTION_CANDIDATE_COUNT}`,
      bounds,
    );
  }
  const ids = rows.map((row) => row.id);
  const customers = await queryCustomerSummaries(reader, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  customers.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  return pickSuggestedCustomers(customers);
}

export async function findCustomerSummary(
  reader: Reader,
  customerId: string,
): Promise<CustomerSummary | null> {
  const [customer] = await queryCustomerSummaries(
    reader,
    `WHERE id = ? AND ${IS_ACTIVE_CUSTOMER}`,
    [customerId],
  );
  return customer ?? null;
}

export function queryPhoneOwners(reader: Reader, phone: string): Promise<CustomerContact[]> {
  return reader.query<CustomerContact>(
    `SELECT id, name, phone FROM customers WHERE phone = ? AND ${IS_ACTIVE_CUSTOMER}
     ORDER BY created_at, id`,
    [phone],
  );
}

interface ProductRow {
  descriptionKey: string;
  description: string;
  unitPrice: number;
  flowers: string;
  saleCount: number;
}

// With max(), SQLite reads the other columns from the row that has the maximum: the latest sale.
const PRODUCT_COLUMNS = `description_key AS descriptionKey, description, unit_price AS unitPrice,
  flowers, count(*) AS saleCount, max(due_at) AS lastDueAt`;

/** Returns the customer's products, latest first, and then the shop's, best seller first. */
export async function queryPastProducts(
  reader: Reader,
  customerId: string | null,
): Promise<PastProduct[]> {
  const customerRows = await reader.query<ProductRow>(
    `SELECT ${PRODUCT_COLUMNS} FROM order_lines WHERE order_id IN (${SELECT_CUSTOMER_ORDER_IDS})
     GROUP BY description_key ORDER BY lastDueAt DESC`,
    [customerId],
  );
  const shopRows = await reader.query<ProductRow>(
    `SELECT ${PRODUCT_COLUMNS}
     FROM (SELECT * FROM order_lines ORDER BY due_at DESC LIMIT ${RECENT_LINE_COUNT})
     GROUP BY description_key ORDER BY saleCount DESC, lastDueAt DESC`,
  );
  const customerKeys = new Set(customerRows.map((row) => row.descriptionKey));
  const shopSaleCounts = new Map(shopRows.map((row) => [row.descriptionKey, row.saleCount]));
  return [...customerRows, ...shopRows.filter((row) => !customerKeys.has(row.descriptionKey))].map(
    (row) => ({
      description: row.description,
      unitPrice: row.unitPrice,
      flowers: JSON.parse(row.flowers),
      saleCount: shopSaleCounts.get(row.descriptionKey) ?? row.saleCount,
      isFromCustomer: customerKeys.has(row.descriptionKey),
    }),
  );
}

/** Returns where the customer has sent flowers before, latest first. */
export function queryPastRecipients(reader: Reader, customerId: string): Promise<Recipient[]> {
  return reader.query<Recipient>(
    `SELECT recipient_name AS recipientName, recipient_phone AS recipientPhone, address
     FROM orders
     WHERE id IN (${SELECT_CUSTOMER_ORDER_IDS}) AND coalesce(recipient_name, address) IS NOT NULL
     GROUP BY recipient_name, recipient_phone, address
     ORDER BY max(due_at) DESC LIMIT ${RECIPIENT_SUGGESTION_COUNT}`,
    [customerId],
  );
}

/** Counts the orders due in `range`, apart from the one in the form. */
export async function countOtherOrdersDue(
  reader: Reader,
  { range, orderId }: { range: TimeRange; orderId: string },
): Promise<number> {
  const { orderCount } = await queryOneRow<{ orderCount: number }>(
    reader,
    `SELECT count(*) AS orderCount FROM orders
     WHERE due_at >= ? AND due_at < ? AND ${IS_ACTIVE_ORDER} AND id <> ?`,
    [range.start, range.end, orderId],
  );
  return orderCount;
}
