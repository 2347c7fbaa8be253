// The child process behind `startStaffServer`. It runs until its parent disconnects or exits.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDevServer } from './createDevServer';
import { dropDatabase, ensureDatabase } from './databases';

export interface ThrowawayServerInfo {
  url: string;
  databaseName: string;
  photoDirectory: string;
}

/** With `sharedDatabaseName`, it runs as a replica and leaves the cleanup to the first server. */
async function runThrowawayServer(sharedDatabaseName: string | undefined): Promise<void> {
  const disconnection = once(process, 'disconnect');
  const databaseName = sharedDatabaseName ?? `posybook_test_${randomBytes(6).toString('hex')}`;
  const photoDirectory = path.join(tmpdir(), databaseName);
  await ensureDatabase(databaseName);
  try {
    const app = await createDevServer({
      databaseName,
      photoDirectory,
      logLevel: process.env.LOG_LEVEL ?? 'silent',
      log: () => {},
    });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const info: ThrowawayServerInfo = { url, databaseName, photoDirectory };
    if (process.connected) process.send?.(info);
    await disconnection;
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
  } finally {
    if (!sharedDatabaseName) {
      await dropDatabase(databaseName);
      await rm(photoDirectory, { recursive: true, force: true });
    }
  }
}

runThrowawayServer(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
