import { Mutex } from 'async-mutex';

import type { Database } from '../../db/database';

const mutexes = new WeakMap<Database, Mutex>();

/** The screens and the background task share a process, so their sync operations take turns. */
export function runWithSyncLock<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexes.get(database) ?? new Mutex();
  mutexes.set(database, mutex);
  return mutex.runExclusive(operation);
}
