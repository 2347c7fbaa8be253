import type { CustomerSummary } from '../domain/customer';
import type { SqlValue } from '../services/sqlDriver';
import type { Reader } from './database';
import { IS_ACTIVE_ORDER } from './sql';

const CUSTOMER_ORDERS = `orders INDEXED BY orders_by_customer
  WHERE orders.customer_id = customers.id AND ${IS_ACTIVE_ORDER}`;

/** Reads list rows. `clause` is the SQL after `FROM customers` and must bound the row count. */
export function queryCustomerSummaries(
  reader: Reader,
  clause: string,
  parameters: readonly SqlValue[],
): Promise<CustomerSummary[]> {
  return reader.query<CustomerSummary>(
    `SELECT customers.id, name, phone,
       (SELECT count(*) FROM ${CUSTOMER_ORDERS}) AS orderCount,
       (SELECT coalesce(sum(max(total - paid_amount, 0)), 0) FROM ${CUSTOMER_ORDERS})
         AS outstandingAmount
     FROM customers ${clause}`,
    parameters,
  );
}
