import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME, sqlDriver } from '../src/services/native/sqlDriver';
import type { SqlConnection, SqlDriver } from '../src/services/sqlDriver';

export interface DevSqlDriver extends SqlDriver {
  isOpenFailing: boolean;
  isReadFailing: boolean;
  isWriteFailing: boolean;
  /** Holds reads back, to show loading states. */
  isReadPaused: boolean;
  /** Ends the app's use of its connection. Later statements never settle, as after a kill. */
  closeConnection(): Promise<void>;
  deleteDatabase(): Promise<void>;
}

const PAUSE_POLL_INTERVAL_MS = 100;

/** The app's real SQLite driver, with switches for its failures. */
export function createDevSqlDriver(): DevSqlDriver {
  let openConnection: SqlConnection | null = null;

  function addSwitches(connection: SqlConnection): SqlConnection {
    async function checkStatement(isFailing: boolean): Promise<void> {
      if (openConnection !== connection) await new Promise(() => undefined);
      if (isFailing) throw new Error('SQLite failure requested by the dev panel.');
    }
    return {
      async execute(script) {
        await checkStatement(false);
        await connection.execute(script);
      },
      async run(statement, parameters) {
        await checkStatement(driver.isWriteFailing);
        await connection.run(statement, parameters);
      },
      async query(statement, parameters) {
        while (driver.isReadPaused) {
          await new Promise((resolve) => setTimeout(resolve, PAUSE_POLL_INTERVAL_MS));
        }
        await checkStatement(driver.isReadFailing);
        return connection.query(statement, parameters);
      },
      close: driver.closeConnection,
    };
  }

  const driver: DevSqlDriver = {
    isOpenFailing: false,
    isReadFailing: false,
    isWriteFailing: false,
    isReadPaused: false,
    async open() {
      if (driver.isOpenFailing) throw new Error('SQLite failure requested by the dev panel.');
      openConnection = await sqlDriver.open();
      return addSwitches(openConnection);
    },
    async closeConnection() {
      const connection = openConnection;
      openConnection = null;
      await connection?.close();
    },
    deleteDatabase: () => deleteDatabaseAsync(DATABASE_FILE_NAME),
  };
  return driver;
}
