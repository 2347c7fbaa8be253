import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createEmail,
  createPhotoForm,
  createPublication,
  createStatusCommand,
  seedMember,
  seedOwner,
  SHOP,
} from './fixtures';
import {
  createShop,
  fetchEvents,
  fetchJobs,
  JOB_ID,
  pool,
  sendRequest,
  setUpServer,
  uploadPhoto,
} from './harness';

setUpServer();

const ROLES = [
  'anonymous',
  'other shop',
  'unassigned staff',
  'removed staff',
  'staff',
  'owner',
] as const;

/** The expected HTTP status for each of ROLES, in that order. */
const EXPECTED_STATUSES: Record<string, number[]> = {
  'GET /health': [200, 200, 200, 200, 200, 200],
  'POST /telemetry': [204, 204, 204, 204, 204, 204],
  'POST /auth/code': [204, 204, 204, 204, 204, 204],
  'POST /auth/verify': [400, 400, 400, 400, 400, 400],
  'POST /auth/sign-out': [401, 204, 204, 204, 204, 204],
  'GET /account': [401, 200, 200, 200, 200, 200],
  'DELETE /account': [401, 204, 204, 204, 204, 204],
  'PUT /shop': [401, 200, 409, 200, 409, 200],
  'POST /invites': [401, 201, 403, 403, 403, 201],
  'DELETE /invites/:code': [401, 204, 403, 403, 403, 204],
  'POST /invites/redeem': [401, 409, 409, 200, 409, 409],
  'GET /staff': [401, 200, 403, 403, 403, 200],
  'PATCH /staff/:id': [401, 404, 403, 403, 403, 200],
  'DELETE /staff/:id': [401, 404, 403, 403, 403, 204],
  'GET /jobs': [401, 403, 200, 403, 200, 403],
  'PUT /jobs/:id': [401, 404, 403, 403, 403, 200],
  'DELETE /jobs/:id': [401, 204, 403, 403, 403, 204],
  'POST /jobs/:id/events': [401, 404, 404, 403, 200, 200],
  'GET /events': [401, 200, 403, 403, 403, 200],
  'POST /photos': [401, 404, 404, 403, 201, 201],
  'GET /photos/:key': [401, 404, 404, 403, 200, 200],
  'PUT /notifications/registration': [401, 204, 204, 204, 204, 204],
  'GET /notifications': [401, 200, 200, 200, 200, 200],
};

type Role = (typeof ROLES)[number];

/** A shop with a job, a photo and an invite. The removed member held that job before. */
async function createScenario() {
  const { owner, member, publishJob } = await createShop();
  const removedMember = await seedMember(pool, owner.shopId);
  await publishJob({ assigneeId: removedMember.memberId });
  await publishJob();
  await sendRequest(owner, `DELETE /staff/${removedMember.memberId}`);
  const { remoteKey } = (await uploadPhoto(member)).body;
  const { code } = (await sendRequest(owner, 'POST /invites')).body;
  const users = {
    anonymous: null,
    'other shop': await seedOwner(pool),
    'unassigned staff': await seedMember(pool, owner.shopId),
    'removed staff': removedMember,
    staff: member,
    owner,
  };
  const bodies: Record<string, unknown> = {
    'POST /telemetry': { appVersion: '1.0.0', platform: 'ios', counts: {}, crashes: [] },
    'POST /auth/code': { email: createEmail() },
    'POST /auth/verify': { email: owner.email, code: '123456' },
    'PUT /shop': { ...SHOP, name: 'Renamed' },
    'POST /invites/redeem': { code, displayName: 'Mai' },
    'PATCH /staff/:id': { canSendInvoice: true },
    'PUT /jobs/:id': createPublication(member.memberId, { isCancelled: true }),
    'POST /jobs/:id/events': createStatusCommand('new', 'in_progress'),
    'POST /photos': createPhotoForm({ orderId: JOB_ID, kind: 'finished' }),
    'PUT /notifications/registration': { language: 'vi' },
  };
  return {
    identifiers: [JOB_ID, member.memberId, remoteKey, code],
    callRoute(role: Role, route: string) {
      const filledRoute = route
        .replace('/staff/:id', `/staff/${member.memberId}`)
        .replace(':id', JOB_ID)
        .replace(':key', String(remoteKey))
        .replace(':code', String(code));
      return sendRequest(users[role], filledRoute, bodies[route]);
    },
    readShopState: async () => ({
      account: (await sendRequest(owner, 'GET /account')).body,
      staff: (await sendRequest(owner, 'GET /staff')).body,
      jobs: await fetchJobs(member),
      events: await fetchEvents(owner),
    }),
  };
}

describe.each(Object.entries(EXPECTED_STATUSES))('%s', (route, statuses) => {
  it.each(ROLES.map((role, index) => [statuses[index], role] as const))(
    'answers %i to %s',
    async (expectedStatus, role) => {
      const { callRoute } = await createScenario();
      expect((await callRoute(role, route)).status).toBe(expectedStatus);
    },
  );

  it("leaves the shop's data unchanged when another shop calls it", async () => {
    const { callRoute, readShopState } = await createScenario();
    const stateBefore = await readShopState();
    await callRoute('other shop', route);
    expect(await readShopState()).toEqual(stateBefore);
  });
});

it.each([
  ['other shop', 'GET /staff'],
  ['other shop', 'GET /events'],
  ['other shop', 'GET /notifications'],
  ['unassigned staff', 'GET /jobs'],
  ['unassigned staff', 'GET /notifications'],
] as const)("shows %s none of the job's data in %s", async (role, route) => {
  const { callRoute, identifiers } = await createScenario();
  const reply = JSON.stringify((await callRoute(role, route)).body);
  expect(identifiers.filter((identifier) => reply.includes(String(identifier)))).toEqual([]);
});

it('has a table row for every route in the source', () => {
  const sourceDirectory = path.join(__dirname, '../src');
  const routes = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(/app\.(get|post|put|patch|delete)\('([^']+)'/g)])
    .map(([, method, routePath]) => `${method.toUpperCase()} ${routePath}`);
  expect(routes.sort()).toEqual(Object.keys(EXPECTED_STATUSES).sort());
});
