import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import type { PushMessage } from '../../dev/server/fakePushGateway';
import type { ThrowawayServerInfo } from '../../dev/server/throwawayMain';

export interface StaffServer extends ThrowawayServerInfo {
  /** The last code that this process mailed to `email`. */
  readSignInCode(email: string): Promise<string>;
  listPushMessages(): Promise<PushMessage[]>;
  failNextPushSends(count: number): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
  /** Runs the hourly retention pass now. */
  runRetention(): Promise<void>;
  /** Starts another process on the same database and photo directory. Stop it first. */
  startReplica(): Promise<StaffServer>;
  /** Ends the process with SIGKILL. It is meant for replicas, since nothing is cleaned up. */
  kill(): Promise<void>;
  stop(): Promise<void>;
}

const REPOSITORY_ROOT = path.join(__dirname, '../..');

/**
 * Starts the real server on a loopback port, with a throwaway database and photo directory. It runs
 * in a child process, so it works under every Jest preset. Set LOG_LEVEL to see its log.
 */
export function startStaffServer(): Promise<StaffServer> {
  return startProcess([]);
}

async function startProcess(args: string[]): Promise<StaffServer> {
  const child = fork(path.join(REPOSITORY_ROOT, 'dev/server/throwawayMain.ts'), args, {
    cwd: REPOSITORY_ROOT,
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'pipe', 'ipc'],
  });
  const exit = once(child, 'exit');
  const info = await waitUntilListening(child);
  const callRoute = <Reply>(route: string, body?: object): Promise<Reply> =>
    requestJson(`${info.url}/dev/${route}`, body);

  return {
    ...info,
    async readSignInCode(email) {
      const route = `sign-in-code?email=${encodeURIComponent(email)}`;
      return (await callRoute<{ code: string }>(route)).code;
    },
    listPushMessages: () => callRoute('push-messages'),
    failNextPushSends: (count) => callRoute('push-failures', { count }),
    advanceClock: (advanceMs) => callRoute('clock', { advanceMs }),
    runRetention: () => callRoute('retention', {}),
    startReplica: () => startProcess([info.databaseName]),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exit;
    },
  };
}

function waitUntilListening(child: ChildProcess): Promise<ThrowawayServerInfo> {
  return new Promise((resolve, reject) => {
    let errorOutput = '';
    const collectOutput = (chunk: Buffer): void => void (errorOutput += chunk);
    child.stderr?.on('data', collectOutput);
    child.once('close', () => reject(new Error(`The staff server did not start: ${errorOutput}`)));
    child.once('message', (info) => {
      child.stderr?.off('data', collectOutput).pipe(process.stderr);
      resolve(info as ThrowawayServerInfo);
    });
  });
}

/** Uses node:http, since the React Native presets replace `fetch`. */
async function requestJson<Reply>(url: string, body?: object): Promise<Reply> {
  const request = http.request(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json' },
    agent: false,
  });
  const [response] = (await once(request.end(JSON.stringify(body)), 'response')) as [
    http.IncomingMessage,
  ];
  const reply = await json(response);
  if (response.statusCode !== 200) throw new Error(`${url} failed: ${JSON.stringify(reply)}`);
  return reply as Reply;
}
