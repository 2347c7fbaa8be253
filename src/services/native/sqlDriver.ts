import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '../sqlDriver';

export const DATABASE_FILE_NAME = 'posybook.db';

export const sqlDriver: SqlDriver = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
    return {
      execute: (script) => database.execAsync(script),
      async run(statement, parameters = []) {
        await database.runAsync(statement, [...parameters]);
      },
      query: (statement, parameters = []) => database.getAllAsync(statement, [...parameters]),
      close: () => database.closeAsync(),
    };
  },
};
