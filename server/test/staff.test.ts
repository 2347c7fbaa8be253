import { accountSchema } from '../../src/api/auth/auth.types';
import { staffListSchema } from '../../src/api/staff/staff.types';
import { HOUR_MS } from '../src/time';
import { INVOICE, seedOwner, seedUser, SHOP, type TestUser } from './fixtures';
import {
  changeStatus,
  createShop,
  fetchJobs,
  pool,
  sendRequest,
  server,
  setUpServer,
  uploadPhoto,
  waitForNotifications,
} from './harness';

setUpServer();

async function createInvite(permissions = {}) {
  const owner = await seedOwner(pool);
  const code = String((await sendRequest(owner, 'POST /invites', permissions)).body.code);
  return { owner, code, user: await seedUser(pool) };
}

async function redeemInvite(user: TestUser, code: string) {
  return (await sendRequest(user, 'POST /invites/redeem', { code, displayName: 'Mai' })).body;
}

describe('invites', () => {
  it('has six unambiguous characters', async () => {
    expect((await createInvite()).code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  });

  it("makes the user a member with the invite's permissions", async () => {
    const { owner, code, user } = await createInvite({ canStartDelivery: true });
    expect(accountSchema.parse(await redeemInvite(user, code)).membership).toMatchObject({
      role: 'staff',
      shop: { id: owner.shopId, name: SHOP.name },
      member: { displayName: 'Mai', canStartDelivery: true, canSendInvoice: false },
    });
  });

  it('tells the owner who joined', async () => {
    const { owner, code, user } = await createInvite();
    await redeemInvite(user, code);
    expect(await waitForNotifications(owner, 1)).toEqual(['Mai joined your shop']);
  });

  it('ignores case and spaces', async () => {
    const { code, user } = await createInvite();
    const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase();
    expect(await redeemInvite(user, typedCode)).toHaveProperty('membership.role', 'staff');
  });

  it('admits one of two users who redeem it at once', async () => {
    const { code, user } = await createInvite();
    const users = [user, await seedUser(pool)];
    const replies = await Promise.all(users.map((candidate) => redeemInvite(candidate, code)));
    expect(replies.map((reply) => reply.code ?? 'ok').sort()).toEqual(['invite_used', 'ok']);
  });

  it('answers a repeated redemption like the first', async () => {
    const { code, user } = await createInvite();
    const firstReply = await redeemInvite(user, code);
    expect(await redeemInvite(user, code)).toEqual(firstReply);
  });

  it('does not let a removed member rejoin with their old code', async () => {
    const { owner, code, user } = await createInvite();
    await redeemInvite(user, code);
    const { members } = staffListSchema.parse((await sendRequest(owner, 'GET /staff')).body);
    await sendRequest(owner, `DELETE /staff/${members[0].id}`);
    expect((await redeemInvite(user, code)).code).toBe('invite_used');
  });

  it.each([
    [47, undefined],
    [48, 'invite_expired'],
  ])('after %i hours answers with error %s', async (hours, expectedError) => {
    const { code, user } = await createInvite();
    await server.advanceClock(hours * HOUR_MS);
    expect((await redeemInvite(user, code)).code).toBe(expectedError);
  });

  it('refuses a revoked code', async () => {
    const { owner, code, user } = await createInvite();
    await sendRequest(owner, `DELETE /invites/${code}`);
    expect((await redeemInvite(user, code)).code).toBe('invite_invalid');
  });

  it('refuses even the right code after ten wrong ones', async () => {
    const { code, user } = await createInvite();
    for (let count = 0; count < 10; count += 1) await redeemInvite(user, 'OOOOOO');
    expect((await redeemInvite(user, code)).code).toBe('rate_limited');
  });
});

describe('members', () => {
  it("ends a removed member's waiting poll with staff_removed", async () => {
    const { owner, member } = await createShop();
    const { cursor } = (await sendRequest(member, 'GET /jobs')).body;
    const poll = sendRequest(member, `GET /jobs?after=${cursor}&waitSeconds=25`);
    await sendRequest(owner, `DELETE /staff/${member.memberId}`);
    expect((await poll).body.code).toBe('staff_removed');
  });

  it('gives a member who rejoins none of their old jobs', async () => {
    const { owner, member } = await createShop();
    await sendRequest(owner, `DELETE /staff/${member.memberId}`);
    await redeemInvite(member, String((await sendRequest(owner, 'POST /invites')).body.code));
    expect(await fetchJobs(member)).toEqual([]);
  });

  it('deletes the invoice part when canSendInvoice is revoked', async () => {
    const { owner, member, publishJob } = await createShop('new', { canSendInvoice: true });
    await publishJob({ invoice: INVOICE });
    await sendRequest(owner, `PATCH /staff/${member.memberId}`, { canSendInvoice: false });
    expect((await fetchJobs(member))[0].invoice).toBeNull();
  });
});

describe('a lapsed plan', () => {
  async function createLapsedShop() {
    const shop = await createShop();
    await sendRequest(shop.owner, 'PUT /shop', { ...SHOP, planExpiresAt: 1 });
    return shop;
  }

  it('pauses the job list', async () => {
    const { member } = await createLapsedShop();
    expect((await sendRequest(member, 'GET /jobs')).body.code).toBe('plan_expired');
  });

  it('refuses new invites', async () => {
    const { owner } = await createLapsedShop();
    expect((await sendRequest(owner, 'POST /invites')).body.code).toBe('plan_expired');
  });

  it('still takes a queued status change', async () => {
    const { member } = await createLapsedShop();
    expect((await changeStatus(member, 'new', 'in_progress')).result).toBe('applied');
  });

  it('still takes a queued photo', async () => {
    const { member } = await createLapsedShop();
    expect((await uploadPhoto(member)).status).toBe(201);
  });

  it('restores the jobs on renewal', async () => {
    const { owner, member } = await createLapsedShop();
    await sendRequest(owner, 'PUT /shop', SHOP);
    expect(await fetchJobs(member)).toHaveLength(1);
  });
});
