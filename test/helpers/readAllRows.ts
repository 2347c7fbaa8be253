import type { Database } from '../../src/db/database';

/** Returns the rows of every table, to show that a write changed nothing. */
export function readAllRows(database: Database): Promise<unknown[]> {
  return database.read(async (reader) => {
    const tables = await reader.query<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    return Promise.all(tables.map(({ name }) => reader.query(`SELECT * FROM ${name}`)));
  });
}
