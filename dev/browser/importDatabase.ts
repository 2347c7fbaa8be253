import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from '../../src/services/native/sqlDriver';
import { devSession } from '../devSession';

/** Restarts the app on a copy of a SQLite file. The browser cannot read a file in WAL mode. */
export function importDatabase(file: Blob): Promise<void> {
  return devSession.restartApp(async () => {
    const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
    const destDatabase = await openDatabaseAsync(DATABASE_FILE_NAME);
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  });
}
