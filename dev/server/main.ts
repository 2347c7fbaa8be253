import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDevServer } from './createDevServer';
import { ensureDatabase, PostgresUnavailableError } from './databases';

const DATABASE_NAME = 'posybook_dev';
const PORT = 8787;
const TEST_LOGINS = ['owner@posybook.test', 'staff@posybook.test'];

async function startDevServer(): Promise<void> {
  await ensureDatabase(DATABASE_NAME);
  const app = await createDevServer({
    databaseName: DATABASE_NAME,
    photoDirectory: path.join(tmpdir(), 'posybook-dev-photos'),
    logLevel: 'warn',
    log: console.log,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  // The control routes sign anyone in, so other machines get access only on request.
  const url = await app.listen({ host: process.env.DEV_SERVER_HOST ?? '127.0.0.1', port: PORT });
  console.log(`Staff server: ${url}`);
  console.log(`Test logins: ${TEST_LOGINS.join(', ')}. Their sign-in codes are printed here.`);
}

startDevServer().catch((error: unknown) => {
  if (error instanceof PostgresUnavailableError) {
    console.log(`The app runs without its staff server. ${error.message}`);
    return;
  }
  console.error(error);
  process.exit(1);
});
