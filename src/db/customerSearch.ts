import type { CustomerSummary } from '../domain/customer';
import { queryCustomerSummaries } from './customerSummaries';
import type { Reader } from './database';
import { getPrefixBounds, IS_ACTIVE_CUSTOMER } from './sql';

interface CustomerSearch {
  /** From `parseCustomerQuery`. An empty list matches every customer. */
  prefixes: string[];
  limit: number;
  offset: number;
}

/** Selects the `customer_id`s that match every prefix. Bind `getPrefixBounds` of each in turn. */
export function createPrefixMatchQuery(prefixes: readonly string[]): string {
  return prefixes
    .map(() => 'SELECT customer_id FROM customer_terms WHERE term >= ? AND term < ?')
    .join(' INTERSECT ');
}

/** Returns a page of the customers that have a term for every prefix, in name order. */
export function searchCustomers(
  reader: Reader,
  { prefixes, limit, offset }: CustomerSearch,
): Promise<CustomerSummary[]> {
  const condition =
    prefixes.length === 0 ? IS_ACTIVE_CUSTOMER : `id IN (${createPrefixMatchQuery(prefixes)})`;
  // The page is chosen first, so order totals are computed for its rows only.
  return queryCustomerSummaries(
    reader,
    `WHERE id IN (
       SELECT id FROM customers WHERE ${condition} ORDER BY search_key, id LIMIT ? OFFSET ?
     ) ORDER BY search_key, id`,
    [...prefixes.flatMap(getPrefixBounds), limit, offset],
  );
}
