import http from 'node:http';

import type { EventPage, JobCommand } from '../../src/api/jobs/jobs.types';
import type { StaffServer } from '../../test/helpers/staffServer';
import { callApi } from './apiClient';
import {
  createPublication,
  createStatusCommand,
  seedMember,
  seedOwner,
  type TestMember,
  type TestOwner,
} from './fixtures';
import { pool, sendRequest, server, setUpServer, waitUntil } from './harness';

setUpServer();

const MEMBER_COUNT = 8;
const COMMANDS_PER_MEMBER = 125;
const COMMAND_COUNT = MEMBER_COUNT * COMMANDS_PER_MEMBER;
const KILL_AT_COMMAND_COUNTS = [200, 700];
const MAX_ATTEMPT_COUNT = 20;

let replica: StaffServer;
let restart = Promise.resolve();
let confirmedCount = 0;
let attemptCount = 0;
let failedAttemptCount = 0;
const commandsByJob = new Map<string, JobCommand[]>();
let fetchedEvents: EventPage['events'];
let owner: TestOwner;

function chooseUrl(): string {
  attemptCount += 1;
  return attemptCount % 2 === 0 ? server.url : replica.url;
}

/** Kills the replica while the other members' requests are in flight, and starts a new one. */
async function restartReplica(): Promise<void> {
  await replica.kill();
  replica = await server.startReplica();
}

/** Closes the connection when the reply starts, or as soon as the request is written. */
function sendAndDropReply(
  token: string,
  path: string,
  command: JobCommand,
  dropAt: 'finish' | 'response',
) {
  return new Promise((resolve) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const request = http.request(`${chooseUrl()}${path}`, {
      method: 'POST',
      headers,
      agent: false,
    });
    request
      .on(dropAt, () => request.destroy())
      .on('error', resolve)
      .on('close', resolve);
    request.end(JSON.stringify(command));
  });
}

async function sendUntilAnswered(token: string, path: string, command: JobCommand) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const url = attempt === 0 ? chooseUrl() : server.url;
    const reply = await callApi(url, token, `POST ${path}`, command).catch(() => null);
    if (reply && reply.status < 500) return reply.body;
    failedAttemptCount += 1;
  }
  throw new Error(`Command ${command.eventId} failed ${MAX_ATTEMPT_COUNT} times.`);
}

/** Steps forward and back, so a late repeat finds its expectedStatus again and would apply twice. */
async function runOutbox({ token, memberId: jobId }: TestMember): Promise<void> {
  const path = `/jobs/${jobId}/events`;
  const commands: JobCommand[] = [];
  commandsByJob.set(jobId, commands);
  for (let index = 0; index < COMMANDS_PER_MEMBER; index += 1) {
    const command =
      index % 2 === 0
        ? createStatusCommand('new', 'in_progress')
        : createStatusCommand('in_progress', 'new');
    if (index % 5 === 1) await sendAndDropReply(token, path, command, 'response');
    if (index % 7 === 1) await sendAndDropReply(token, path, command, 'finish');
    if (index % 9 === 2) await sendUntilAnswered(token, path, commands[index - 2]);
    const copies = index % 4 === 1 ? [command, command] : [command];
    await Promise.all(copies.map((copy) => sendUntilAnswered(token, path, copy)));
    commands.push(command);
    confirmedCount += 1;
    if (KILL_AT_COMMAND_COUNTS.includes(confirmedCount)) restart = restart.then(restartReplica);
  }
}

/** Follows the cursor while the writers run, where a cursor out of commit order would skip rows. */
async function followEvents(): Promise<EventPage['events']> {
  const events: EventPage['events'] = [];
  let cursor = 0;
  await waitUntil(async () => {
    const areWritersDone = confirmedCount === COMMAND_COUNT;
    const { body } = await sendRequest<EventPage>(owner, `GET /events?after=${cursor}`);
    events.push(...body.events);
    cursor = body.cursor;
    return areWritersDone && !body.hasMore;
  });
  return events;
}

beforeAll(async () => {
  replica = await server.startReplica();
  owner = await seedOwner(pool);
  const members: TestMember[] = [];
  for (let index = 0; index < MEMBER_COUNT; index += 1) {
    const member = await seedMember(pool, owner.shopId);
    await sendRequest(owner, `PUT /jobs/${member.memberId}`, createPublication(member.memberId));
    members.push(member);
  }
  try {
    [fetchedEvents] = await Promise.all([followEvents(), ...members.map(runOutbox)]);
  } finally {
    await restart;
    await replica.stop();
  }
}, 240_000);

describe('1,000 commands with dropped replies, repeats and a killed replica', () => {
  it('meets the killed replica', () => {
    expect(failedAttemptCount).toBeGreaterThan(0);
  });

  it('gives the owner every command once, in the order sent', () => {
    expect(fetchedEvents).toHaveLength(COMMAND_COUNT);
    for (const [jobId, commands] of commandsByJob) {
      const fetchedIds = fetchedEvents
        .filter(({ orderId }) => orderId === jobId)
        .map(({ id }) => id);
      expect(fetchedIds).toEqual(commands.map(({ eventId }) => eventId));
    }
  });

  it('notifies the owner of every command once', async () => {
    await waitUntil(async () => {
      const { rowCount } = await pool.query(
        "SELECT FROM pgboss.job WHERE name = 'notifications' AND state <> 'completed'",
      );
      return rowCount === 0;
    });
    const { rowCount } = await pool.query('SELECT FROM inbox_notifications WHERE user_id = $1', [
      owner.userId,
    ]);
    expect(rowCount).toBe(COMMAND_COUNT);
  });
});
