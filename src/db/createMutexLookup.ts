import { Mutex } from 'async-mutex';

import type { Database } from './database';

/**
 * Returns a function that gives each database its own mutex. The screens and a background task can
 * share a process, and with it one `Database`, so the mutex serialises the work of both.
 */
export function createMutexLookup(): (database: Database) => Mutex {
  const mutexes = new WeakMap<Database, Mutex>();
  return (database) => {
    const mutex = mutexes.get(database) ?? new Mutex();
    mutexes.set(database, mutex);
    return mutex;
  };
}
