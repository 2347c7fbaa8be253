import { setTimeout as delay } from 'node:timers/promises';

import type { EventPage } from '../../src/api/jobs/jobs.types';
import type { StaffServer } from '../../test/helpers/staffServer';
import { CHANGE_CHANNEL } from '../src/database/changeListener';
import { callApi } from './apiClient';
import { createEmail } from './fixtures';
import {
  changeStatus,
  createShop,
  pool,
  sendRequest,
  server,
  setUpServer,
  uploadPhoto,
} from './harness';

setUpServer();

describe('with two replicas', () => {
  let replica: StaffServer;
  beforeAll(async () => {
    replica = await server.startReplica();
  });
  afterAll(() => replica.stop());

  async function sendAlternately(count: number, route: string, body: object) {
    const errorCodes = [];
    for (let index = 0; index < count; index += 1) {
      const { url } = index % 2 === 0 ? server : replica;
      errorCodes.push((await callApi(url, null, route, body)).body.code);
    }
    return errorCodes;
  }

  /** Resolves once the poll has had time to reach the replica and start waiting. */
  async function startPoll(token: string) {
    const reply = callApi<EventPage>(replica.url, token, 'GET /events?waitSeconds=25');
    await delay(500);
    return { reply };
  }

  it('shares the rate limit of code requests', async () => {
    const errorCodes = await sendAlternately(6, 'POST /auth/code', { email: createEmail() });
    expect(errorCodes.indexOf('rate_limited')).toBe(5);
  });

  it("shares a code's attempt limit", async () => {
    const email = createEmail();
    await sendRequest(null, 'POST /auth/code', { email });
    const code = (await server.readSignInCode(email)) === '000000' ? '000001' : '000000';
    const errorCodes = await sendAlternately(6, 'POST /auth/verify', { email, code });
    expect(errorCodes.indexOf('code_attempts_exceeded')).toBe(5);
  });

  it('serves a photo that the other replica stored', async () => {
    const { owner, member } = await createShop();
    const { remoteKey } = (await uploadPhoto(member)).body;
    expect((await callApi(replica.url, owner.token, `GET /photos/${remoteKey}`)).status).toBe(200);
  });

  it('wakes a poll for a change on the other replica', async () => {
    const { owner, member } = await createShop();
    const { reply } = await startPoll(owner.token);
    await changeStatus(member, 'new', 'in_progress');
    expect((await reply).body.events).toHaveLength(1);
  });

  it('serves requests while more polls wait than the pool has connections', async () => {
    const { owner, member } = await createShop();
    const polls = await Promise.all(Array.from({ length: 100 }, () => startPoll(owner.token)));
    expect((await callApi(replica.url, null, 'GET /health')).status).toBe(200);
    await changeStatus(member, 'new', 'in_progress');
    const replies = await Promise.all(polls.map((poll) => poll.reply));
    expect(replies.filter(({ body }) => body.events.length === 1)).toHaveLength(100);
  });

  it('wakes a poll for a change made while the LISTEN connection was down', async () => {
    const { owner, member } = await createShop();
    const { reply } = await startPoll(owner.token);
    await pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query = $1`,
      [`LISTEN ${CHANGE_CHANNEL}`],
    );
    await changeStatus(member, 'new', 'in_progress');
    expect((await reply).body.events).toHaveLength(1);
  });
});
