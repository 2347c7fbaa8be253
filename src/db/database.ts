import { Mutex } from 'async-mutex';

import type { RecordType } from '../domain/records';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';
import type { SqlConnection } from '../services/sqlDriver';
import { migrateDatabase } from './migrateDatabase';
import { runInTransaction } from './runInTransaction';

/** A kind of stored data. Subscribers use topics to decide what to read again after a commit. */
export type Topic = RecordType | 'staff' | 'sync' | `setting:${string}`;

export type Reader = Pick<SqlConnection, 'query'>;

export interface Transaction extends Pick<SqlConnection, 'query' | 'run'> {
  /** The transaction's start time, in epoch milliseconds. */
  now: number;
  createId(): string;
  markChanged(topic: Topic): void;
}

/** Calls are serialised on one connection, so `read` and `write` must not be nested. */
export interface Database {
  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed something. */
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): Unsubscribe;
  close(): Promise<void>;
}

export type DatabaseServices = Pick<Services, 'sqlDriver' | 'clock' | 'idGenerator'>;

/** Opens and migrates the database. A failure closes the file and leaves its contents as they are. */
export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const connection = await services.sqlDriver.open();
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection, services);
}

function createDatabase(connection: SqlConnection, services: DatabaseServices): Database {
  const mutex = new Mutex();
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();

  async function runWrite<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTopics = new Set<Topic>();
    const result = await mutex.runExclusive(() =>
      runInTransaction(connection, () =>
        operation({
          query: connection.query,
          run: connection.run,
          now: services.clock.getTime(),
          createId: () => services.idGenerator.createId(),
          markChanged: (topic) => changedTopics.add(topic),
        }),
      ),
    );
    if (changedTopics.size > 0) listeners.forEach((listener) => listener(changedTopics));
    return result;
  }

  return {
    read: (operation) => mutex.runExclusive(() => operation(connection)),
    write: runWrite,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
