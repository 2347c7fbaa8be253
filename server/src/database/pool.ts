import { Pool, TypeOverrides, types, type PoolClient } from 'pg';

/** `pg` reads the standard `PG*` variables for whatever this leaves out. */
export interface DatabaseAddress {
  connectionString?: string;
  database?: string;
}

export type Queryable = Pick<PoolClient, 'query'>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(address: DatabaseAddress, onError: (error: Error) => void): Pool {
  // Times and counters are bigint columns whose values stay below 2^53.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    ...address,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeOverrides,
  });
  pool.on('error', onError);
  // A checked-out client emits its own connection errors, which would end the process.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  run: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

export async function queryRows<Row extends object>(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<Row[]> {
  return (await database.query<Row>(sql, values)).rows;
}

export async function queryOptionalRow<Row extends object>(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<Row | undefined> {
  return (await queryRows<Row>(database, sql, values))[0];
}

export async function queryRow<Row extends object>(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Expected a row from: ${sql}`);
  return row;
}
