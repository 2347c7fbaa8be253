import type { SqlConnection } from '../services/sqlDriver';
import { ORDER_BOOK_SCHEMA } from './migrations/001_orderBook';
import { STAFF_SCHEMA } from './migrations/002_staff';
import { SYNC_SCHEMA } from './migrations/003_sync';
import { runInTransaction } from './runInTransaction';

/** Additive scripts. `user_version` counts those applied, so a released one is never edited. */
const MIGRATIONS = [ORDER_BOOK_SCHEMA, STAFF_SCHEMA, SYNC_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database schema version ${storedVersion} is above the supported ${SCHEMA_VERSION}.`);
    this.name = 'NewerDatabaseError';
  }
}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  // This check precedes the pragmas, since journal_mode writes to the file.
  if (storedVersion > SCHEMA_VERSION) throw new NewerDatabaseError(storedVersion);

  await connection.execute(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
  );
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () =>
      connection.execute(`${script}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
