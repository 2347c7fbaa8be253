import { Client, escapeIdentifier } from 'pg';

import type { DatabaseAddress } from '../../server/src/database/pool';

export class PostgresUnavailableError extends Error {}

/** The database `name` on the server that DATABASE_URL or the PG* variables point to. */
export function getDatabaseAddress(name: string): DatabaseAddress {
  if (!process.env.DATABASE_URL) return { database: name };
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = name;
  return { connectionString: url.href };
}

export function ensureDatabase(name: string): Promise<void> {
  return runAsAdministrator(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(name: string): Promise<void> {
  return runAsAdministrator(async (client) => {
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
  });
}

async function runAsAdministrator(run: (client: Client) => Promise<void>): Promise<void> {
  const client = new Client({
    connectionString: process.env.DATABASE_URL,
    database: process.env.PGDATABASE ?? 'postgres',
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await run(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new PostgresUnavailableError(
      `PostgreSQL is not available at ${client.host}:${client.port} (${message || code}). ` +
        'Start it, and set DATABASE_URL or the PG* variables to a role that can create databases.',
    );
  } finally {
    await client.end();
  }
}
