import type { SqlValue } from '../services/sqlDriver';
import type { Reader, Transaction } from './database';

export interface Page {
  limit: number;
  offset: number;
}

/** For `id IN ${JSON_LIST}`: the list is bound as one JSON parameter, whatever its length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

// Conditions on `orders`. SQLite uses a partial index only when the query repeats its condition.
export const IS_ACTIVE_ORDER = 'orders.deleted_at IS NULL AND orders.cancelled_at IS NULL';
export const IS_OPEN_ORDER = `${IS_ACTIVE_ORDER} AND orders.status <> 'delivered'`;
export const IS_UNPAID_ORDER = `${IS_ACTIVE_ORDER} AND orders.total > orders.paid_amount`;

export const IS_ACTIVE_CUSTOMER =
  'customers.deleted_at IS NULL AND customers.merged_into_id IS NULL';

/** Runs a statement that yields exactly one row, such as an aggregate. */
export async function queryOneRow<Row>(
  reader: Reader,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row> {
  const [row] = await reader.query<Row>(statement, parameters);
  if (row === undefined) throw new Error(`Statement returned no row: ${statement}`);
  return row;
}

/**
 * Inserts any number of rows with one statement, since each statement is a call to native code.
 * Objects and arrays are stored as JSON text, and booleans as 0 or 1.
 */
export async function insertRows(
  transaction: Transaction,
  table: string,
  columns: readonly string[],
  rows: readonly (readonly unknown[])[],
  conflictClause = '',
): Promise<void> {
  if (rows.length === 0) return;
  const values = columns.map((_column, index) => `value ->> ${index}`).join(', ');
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await transaction.run(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${values} FROM json_each(?) WHERE true ${conflictClause}`,
    [JSON.stringify(rows)],
  );
}

/** Returns the bounds of `column >= ? AND column < ?` for every text that starts with `prefix`. */
export function getPrefixBounds(prefix: string): [string, string] {
  return [prefix, `${prefix}\u{10FFFF}`];
}
