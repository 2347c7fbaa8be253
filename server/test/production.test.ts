import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { getDatabaseAddress } from '../../dev/server/databases';
import { callApi } from './apiClient';
import { createEmail, seedOwner } from './fixtures';
import { pool, server, setUpServer, waitUntil } from './harness';

// The harness's server provides the throwaway database.
setUpServer();

const REFUSED_EMAIL = 'refused@posybook.test';

function spawnEntry(entryPath: string, environment: Record<string, string | undefined>) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: path.join(__dirname, '../..'),
    env: environment as NodeJS.ProcessEnv,
  });
  const entry = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (entry.output += chunk));
  }
  return entry;
}

it('refuses to start and names every missing setting', async () => {
  const entry = spawnEntry('server/src/main.ts', {});
  expect(await entry.exitCode).toBe(1);
  expect(entry.output).toMatch(/DATABASE_URL.*SMTP_URL is missing; PHOTO_DIRECTORY is missing/);
});

it('lets the dev entry print one line and succeed without PostgreSQL', async () => {
  const entry = spawnEntry('dev/server/main.ts', {
    PGHOST: server.photoDirectory,
    PGUSER: 'nobody',
  });
  expect(await entry.exitCode).toBe(0);
  expect(entry.output).toMatch(/^The app runs without its staff server\. PostgreSQL .*\n$/);
});

describe('the production entry', () => {
  const messagesByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REFUSED_EMAIL ? new Error(`No mailbox for ${address}`) : undefined),
    async onData(stream, { envelope }, callback) {
      messagesByRecipient.set(envelope.rcptTo[0].address, await text(stream));
      callback();
    },
  });
  let entry: ReturnType<typeof spawnEntry>;
  let url = '';

  async function startEntry() {
    const { connectionString, database } = getDatabaseAddress(server.databaseName);
    const startedEntry = spawnEntry('server/src/main.ts', {
      ...process.env,
      DATABASE_URL: connectionString,
      PGDATABASE: database,
      SMTP_URL: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
      PHOTO_DIRECTORY: server.photoDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    });
    const findUrl = () => /listening at (http:[^"]+)/.exec(startedEntry.output)?.[1] ?? '';
    await waitUntil(() => findUrl() !== '');
    return { entry: startedEntry, url: findUrl() };
  }

  beforeAll(async () => {
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    ({ entry, url } = await startEntry());
  });
  afterAll(async () => {
    entry.child.kill();
    await entry.exitCode;
    await new Promise<void>((resolve) => smtpServer.close(resolve));
  });

  it('signs in with a code that arrives through SMTP', async () => {
    const email = createEmail();
    await callApi(url, null, 'POST /auth/code', { email, language: 'en' });
    const code = /sign-in code is (\d{6})/.exec(messagesByRecipient.get(email) ?? '')?.[1];
    expect((await callApi(url, null, 'POST /auth/verify', { email, code })).status).toBe(200);
  });

  it('reports an email that the SMTP server refuses', async () => {
    const { body } = await callApi(url, null, 'POST /auth/code', { email: REFUSED_EMAIL });
    expect(body.code).toBe('mail_unavailable');
  });

  it('logs no address, code or token', async () => {
    const { token } = await seedOwner(pool);
    await callApi(url, null, 'POST /auth/code', { email: REFUSED_EMAIL });
    await callApi(url, token, 'DELETE /invites/SECRET');
    await waitUntil(() => entry.output.includes('/invites/:code'));
    const secrets = ['@posybook.test', 'SECRET', token];
    expect(secrets.filter((secret) => entry.output.includes(secret))).toEqual([]);
  });

  it('has no dev route', async () => {
    expect((await callApi(url, null, 'GET /dev/push-messages')).status).toBe(404);
  });

  it('allows no other origin', async () => {
    const { headers } = await fetch(`${url}/health`, {
      headers: { origin: 'http://localhost:8081' },
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });

  it('answers a waiting poll and exits cleanly on SIGTERM', async () => {
    const stopping = await startEntry();
    const { token } = await seedOwner(pool);
    const poll = callApi(stopping.url, token, 'GET /events?waitSeconds=25');
    await waitUntil(() => stopping.entry.output.includes('/events'));
    stopping.entry.child.kill('SIGTERM');
    expect([(await poll).status, await stopping.entry.exitCode]).toEqual([200, 0]);
  });
});
