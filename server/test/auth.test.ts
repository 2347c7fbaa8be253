import { sessionSchema, type Session } from '../../src/api/auth/auth.types';
import { DAY_MS, MINUTE_MS } from '../src/time';
import { createEmail, seedUser } from './fixtures';
import {
  countPhotoFiles,
  createShop,
  pool,
  sendRequest,
  server,
  setUpServer,
  uploadPhoto,
  waitForNotifications,
} from './harness';

setUpServer();

async function requestCode(email = createEmail()) {
  await sendRequest(null, 'POST /auth/code', { email });
  const code = await server.readSignInCode(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { email, code, wrongCode };
}

function verifyCode(email: string, code: string) {
  return sendRequest<Session & { code?: string }>(null, 'POST /auth/verify', { email, code });
}

describe('sign-in codes', () => {
  it('signs a new address in, without a shop', async () => {
    const { email, code } = await requestCode();
    const { token } = sessionSchema.parse((await verifyCode(email, code)).body);
    const { body } = await sendRequest({ token }, 'GET /account');
    expect(body).toMatchObject({ email, membership: null });
  });

  it('ignores the case of the address and surrounding spaces', async () => {
    const user = await seedUser(pool);
    const { code } = await requestCode(user.email);
    const { body } = await verifyCode(` ${user.email.toUpperCase()} `, code);
    expect(body.account.userId).toBe(user.userId);
  });

  it('accepts a code once, even in parallel requests', async () => {
    const { email, code } = await requestCode();
    const replies = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);
    expect(replies.map(({ body }) => body.code ?? 'ok').sort()).toEqual(['code_used', 'ok']);
  });

  it.each([
    [9, undefined],
    [10, 'code_expired'],
  ])('after %i minutes answers with error %s', async (minutes, expectedError) => {
    const { email, code } = await requestCode();
    await server.advanceClock(minutes * MINUTE_MS);
    expect((await verifyCode(email, code)).body.code).toBe(expectedError);
  });

  it.each([
    [4, undefined],
    [5, 'code_attempts_exceeded'],
  ])('after %i wrong attempts answers with error %s', async (attemptCount, expectedError) => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
    expect((await verifyCode(email, code)).body.code).toBe(expectedError);
  });

  it('answers alike for an address with and without an account', async () => {
    const emails = [(await seedUser(pool)).email, createEmail()];
    const [known, unknown] = await Promise.all(
      emails.map(async (email) => {
        const beforeRequest = await verifyCode(email, '123456');
        const request = await sendRequest(null, 'POST /auth/code', { email });
        const wrongAttempt = await verifyCode(email, (await requestCode(email)).wrongCode);
        return [beforeRequest, request, wrongAttempt].map(({ status, body }) => [status, body]);
      }),
    );
    expect(known).toEqual(unknown);
  });

  it('sends codes again once the rate limit window has passed', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count += 1) await requestCode(email);
    const refusal = await sendRequest(null, 'POST /auth/code', { email });
    await server.advanceClock(Number(refusal.headers.get('retry-after')) * 1000);
    const retry = await sendRequest(null, 'POST /auth/code', { email });
    expect([refusal.status, retry.status]).toEqual([429, 204]);
  });

  it('stores neither the code nor the token', async () => {
    const { email, code } = await requestCode();
    const { token } = (await verifyCode(email, code)).body;
    const { rows } = await pool.query(
      'SELECT code_hash, token_hash FROM sign_in_codes JOIN users USING (email) JOIN sessions ON user_id = id WHERE email = $1',
      [email],
    );
    const storedText = `${rows[0].code_hash}${rows[0].token_hash}`;
    expect([code, token].filter((secret) => storedText.includes(secret))).toEqual([]);
  });
});

describe('account deletion', () => {
  it("removes an owner's photo files", async () => {
    const { owner, member } = await createShop();
    const fileCountBefore = await countPhotoFiles();
    await uploadPhoto(member);
    await sendRequest(owner, 'DELETE /account');
    expect(await countPhotoFiles()).toBe(fileCountBefore);
  });

  it("tells a deleted shop's staff that they are removed", async () => {
    const { owner, member } = await createShop();
    await sendRequest(owner, 'DELETE /account');
    expect((await sendRequest(member, 'GET /jobs')).body.code).toBe('staff_removed');
  });

  it('tells the owner when a member deletes their account', async () => {
    const { owner, member } = await createShop();
    await sendRequest(member, 'DELETE /account');
    expect(await waitForNotifications(owner, 1)).toEqual(['Lan left your shop']);
  });
});

describe('sessions', () => {
  it('refuses a token after sign-out', async () => {
    const user = await seedUser(pool);
    await sendRequest(user, 'POST /auth/sign-out');
    expect((await sendRequest(user, 'GET /account')).status).toBe(401);
  });

  it('refuses a token after 180 days', async () => {
    const user = await seedUser(pool);
    await server.advanceClock(180 * DAY_MS);
    const { status } = await sendRequest(user, 'GET /account');
    await server.advanceClock(-180 * DAY_MS);
    expect(status).toBe(401);
  });
});
