import { runner } from 'node-pg-migrate';
import path from 'node:path';

import type { DatabaseAddress } from './pool';

/** Replicas that start together take turns through an advisory lock. */
export async function migrateDatabase(
  address: DatabaseAddress,
  log: (message: string) => void,
): Promise<void> {
  await runner({
    databaseUrl: address,
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log,
  });
}
