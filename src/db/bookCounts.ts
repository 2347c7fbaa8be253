import type { BookCounts } from '../domain/backup';
import type { Reader } from './database';
import { IS_ACTIVE_CUSTOMER, queryOneRow } from './sql';

export function queryBookCounts(reader: Reader): Promise<BookCounts> {
  return queryOneRow<BookCounts>(
    reader,
    `SELECT (SELECT count(*) FROM orders WHERE deleted_at IS NULL) AS orderCount,
       (SELECT count(*) FROM customers WHERE ${IS_ACTIVE_CUSTOMER}) AS customerCount,
       (SELECT count(*) FROM payments WHERE voided_at IS NULL) AS paymentCount,
       (SELECT count(*) FROM photos WHERE deleted_at IS NULL) AS photoCount`,
  );
}

/** Stops counting at `limit`, so the cost does not grow with the shop. */
export async function countOrdersUpTo(reader: Reader, limit: number): Promise<number> {
  const { orderCount } = await queryOneRow<{ orderCount: number }>(
    reader,
    'SELECT count(*) AS orderCount FROM (SELECT 1 FROM orders WHERE deleted_at IS NULL LIMIT ?)',
    [limit],
  );
  return orderCount;
}

export async function queryPhotoIds(reader: Reader): Promise<string[]> {
  const rows = await reader.query<{ id: string }>('SELECT id FROM photos WHERE deleted_at IS NULL');
  return rows.map((row) => row.id);
}
