import type { OrderSummary } from '../domain/order';
import { parseOrderQuery, type OrderSearch } from '../domain/orderSearch';
import type { SqlValue } from '../services/sqlDriver';
import type { Reader } from './database';
import { queryOrderSummaries } from './orderSummaries';
import { IS_UNPAID_ORDER, type Page } from './sql';

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

interface Rank extends Condition {
  indexName: string;
}

const LATEST_FIRST = 'due_at DESC, number DESC';

/** Returns a page of matches: the closest first, then by latest due time. */
export function searchOrders(reader: Reader, search: OrderSearch & Page): Promise<OrderSummary[]> {
  const { substrings, orderNumber, phrase } = parseOrderQuery(search);
  const filter = createFilter(substrings, search);
  const ranks = createRanks(orderNumber, phrase);
  const { limit, offset } = search;

  // A scan for each rank stops when the page is full. Sorting by rank would read the whole index.
  const scans = ranks.map(
    (rank) => `SELECT * FROM (
      SELECT rowid FROM orders INDEXED BY ${rank.indexName} WHERE ${filter.sql} AND ${rank.sql}
      ORDER BY ${LATEST_FIRST} LIMIT ?
    )`,
  );
  const [firstRank] = ranks;
  return queryOrderSummaries(
    reader,
    `WHERE rowid IN (${scans.join(' UNION ALL ')} LIMIT ? OFFSET ?)
     ORDER BY ${firstRank.sql} DESC, ${LATEST_FIRST}`,
    [
      ...ranks.flatMap((rank) => [...filter.parameters, ...rank.parameters, offset + limit]),
      limit,
      offset,
      ...firstRank.parameters,
    ],
  );
}

function createFilter(substrings: string[], { isUnpaidOnly, status }: OrderSearch): Condition {
  const conditions = ['deleted_at IS NULL', ...substrings.map(() => 'search_text GLOB ?')];
  const parameters: SqlValue[] = substrings.map(createGlobPattern);
  if (isUnpaidOnly) conditions.push(IS_UNPAID_ORDER);
  if (status) {
    conditions.push("iif(cancelled_at IS NULL, status, 'cancelled') = ?");
    parameters.push(status);
  }
  return { sql: conditions.join(' AND '), parameters };
}

/** Matches `substring` literally and anywhere. GLOB scans about a third faster than `instr`. */
function createGlobPattern(substring: string): string {
  return `*${substring.replace(/[*?[]/g, '[$&]')}*`;
}

/** Splits the matches into groups, the closest first. */
function createRanks(orderNumber: number | null, phrase: string | null): [Rank, ...Rank[]] {
  const indexName = 'orders_for_search';
  if (orderNumber !== null) {
    return [
      { indexName: 'orders_by_number', sql: 'number = ?', parameters: [orderNumber] },
      { indexName, sql: 'number <> ?', parameters: [orderNumber] },
    ];
  }
  if (phrase !== null) {
    return [
      { indexName, sql: 'instr(search_text, ?) > 0', parameters: [phrase] },
      { indexName, sql: 'instr(search_text, ?) = 0', parameters: [phrase] },
    ];
  }
  return [{ indexName, sql: 'true', parameters: [] }];
}
