import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Exports the browser preview and serves it on loopback, unless `PREVIEW_URL` names a running one. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };

  const outputDirectory = await mkdtemp(join(tmpdir(), 'posybook-preview-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: resolve(__dirname, '..'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
    },
  );
  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
