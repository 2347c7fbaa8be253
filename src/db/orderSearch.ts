import type { OrderSummary } from '../domain/order';
import { parseOrderQuery, type OrderSearch, type ParsedOrderQuery } from '../domain/orderSearch';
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
  const query = parseOrderQuery(search);
  const filter = createFilter(query.substrings, search);
  const ranks = createRanks(query);
  const { limit, offset } = search;

  // A scan for each rank stops when the page is full. Sorting by rank would read the whole index.
  const scans = ranks.map(
    (rank) => `SELECT * FROM (
      SELECT rowid FROM orders INDEXED BY ${rank.indexName} WHERE ${rank.sql} AND ${filter.sql}
      ORDER BY ${LATEST_FIRST} LIMIT ?
    )`,
  );
  const [firstRank] = ranks;
  return queryOrderSummaries(
    reader,
    `WHERE rowid IN (${scans.join(' UNION ALL ')} LIMIT ? OFFSET ?)
     ORDER BY ${firstRank.sql} DESC, ${LATEST_FIRST}`,
    [
      ...ranks.flatMap((rank) => [...rank.parameters, ...filter.parameters, offset + limit]),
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
function createRanks({
  orderNumber,
  isOrderNumberOnly,
  phrase,
}: ParsedOrderQuery): [Rank, ...Rank[]] {
  const indexName = 'orders_for_search';
  if (orderNumber !== null) {
    const parameters = [orderNumber];
    const exactRank = { indexName: 'orders_by_number', sql: 'number = ?', parameters };
    return isOrderNumberOnly
      ? [exactRank]
      : [exactRank, { indexName, sql: 'number <> ?', parameters }];
  }
  if (phrase !== null) {
    const parameters = [createGlobPattern(phrase)];
    return [
      { indexName, sql: 'search_text GLOB ?', parameters },
      { indexName, sql: 'search_text NOT GLOB ?', parameters },
    ];
  }
  return [{ indexName, sql: 'true', parameters: [] }];
}
