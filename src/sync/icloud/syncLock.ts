import { createMutexLookup } from '../../db/createMutexLookup';
import type { Database } from '../../db/database';

const getSyncMutex = createMutexLookup();

/** The screens and the background task share a process, so their sync operations take turns. */
export function runWithSyncLock<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  return getSyncMutex(database).runExclusive(operation);
}
