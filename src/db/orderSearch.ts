import type { OrderSummary } from '../domain/order';
import { parseOrderQuery, type OrderSearch } from '../domain/orderSearch';
import type { SqlValue } from '../services/sqlDriver';
import type { Reader } from './database';
import { queryOrderSummaries } from './orderSummaries';
import { IS_UNPAID_ORDER, type Page } from './sql';

/**
 * Returns a page of matches: the closest first, then by latest due time. It scans one covering
 * index. `instr` has no wildcards, so `%` and `_` are ordinary text.
 */
export function searchOrders(reader: Reader, search: OrderSearch & Page): Promise<OrderSummary[]> {
  const { substrings, orderNumber, phrase } = parseOrderQuery(search);
  const conditions = ['deleted_at IS NULL', ...substrings.map(() => 'instr(search_text, ?) > 0')];
  const parameters: SqlValue[] = [...substrings];

  if (search.isUnpaidOnly) conditions.push(IS_UNPAID_ORDER);
  if (search.status) {
    conditions.push("iif(cancelled_at IS NULL, status, 'cancelled') = ?");
    parameters.push(search.status);
  }
  const ranking = createRanking(orderNumber, phrase);
  const ordering = `ORDER BY ${ranking.terms} due_at DESC, number DESC`;
  return queryOrderSummaries(
    reader,
    `WHERE rowid IN (
       SELECT rowid FROM orders INDEXED BY orders_for_search WHERE ${conditions.join(' AND ')}
       ${ordering} LIMIT ? OFFSET ?
     ) ${ordering}`,
    [...parameters, ...ranking.parameters, search.limit, search.offset, ...ranking.parameters],
  );
}

/** Without a ranking, the scan follows the index and stops when the page is full. */
function createRanking(
  orderNumber: number | null,
  phrase: string | null,
): { terms: string; parameters: SqlValue[] } {
  if (orderNumber !== null) return { terms: 'number = ? DESC,', parameters: [orderNumber] };
  if (phrase !== null) return { terms: 'instr(search_text, ?) > 0 DESC,', parameters: [phrase] };
  return { terms: '', parameters: [] };
}
