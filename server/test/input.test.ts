import { MAX_BODY_BYTES } from '../../src/api/common/common.types';
import { createPublication, createStatusCommand, SHOP } from './fixtures';
import { createShop, JOB_ID, pool, sendRequest, server, setUpServer } from './harness';

setUpServer();

const BATCH = { appVersion: '1.0.0', platform: 'ios', counts: { order_saved: 2 }, crashes: [] };
const COMMAND = createStatusCommand('new', 'in_progress');
const BAD_LINES = [{ description: 'Bó hồng', qty: 1.5, flowers: [] }];

it.each([
  ['POST /auth/code', 'email', { email: 'lan' }],
  ['POST /auth/code', 'email', undefined],
  ['POST /auth/code', 'body', ['lan@posybook.test']],
  ['POST /auth/verify', 'code', { email: 'lan@posybook.test', code: '12345' }],
  ['PUT /shop', 'name', { ...SHOP, name: ' \0 ' }],
  ['PUT /shop', 'planExpiresAt', { ...SHOP, planExpiresAt: 1e30 }],
  ['POST /invites', 'canSendInvoice', { canSendInvoice: 'yes' }],
  ['POST /invites/redeem', 'displayName', { code: 'ABCDEF', displayName: 'a'.repeat(121) }],
  ['PATCH /staff/%00', 'id', {}],
  [
    `PUT /jobs/${JOB_ID}`,
    'details.lines.0.qty',
    createPublication('member-1', { details: { lines: BAD_LINES } }),
  ],
  [`POST /jobs/${JOB_ID}/events`, 'toStatus', { ...COMMAND, toStatus: 'cancelled' }],
  [`POST /jobs/${JOB_ID}/events`, 'action', { ...COMMAND, action: 'deleted' }],
  ['GET /events?after=-1', 'after', undefined],
  ['GET /events?waitSeconds=26', 'waitSeconds', undefined],
  ['GET /photos/..%2Fpackage.json', 'key', undefined],
  ['PUT /notifications/registration', 'language', { language: 'fr' }],
  ['POST /telemetry', 'deviceId', { ...BATCH, deviceId: 'phone-1' }],
])('%s names the bad field %s', async (route, field, body) => {
  const { owner } = await createShop();
  expect(await sendRequest(owner, route, body)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', field },
  });
});

it('refuses a body beyond the size limit', async () => {
  const email = 'a'.repeat(MAX_BODY_BYTES);
  expect((await sendRequest(null, 'POST /auth/code', { email })).body.code).toBe('body_too_large');
});

it.each([
  ['/auth/code', 'application/json', '{"email":', 400],
  ['/photos', 'multipart/form-data; boundary=x', '--x\r\ntruncated', 400],
  ['/photos', 'application/json', '{}', 415],
  ['/auth/sign-out', 'application/x-www-form-urlencoded', '', 204],
])('POST %s as %s with the body %j answers %i', async (path, contentType, body, status) => {
  const { owner } = await createShop();
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': contentType };
  const response = await fetch(`${server.url}${path}`, { method: 'POST', headers, body });
  expect(response.status).toBe(status);
});

it('adds telemetry counts up by day', async () => {
  await sendRequest(null, 'POST /telemetry', BATCH);
  await sendRequest(null, 'POST /telemetry', BATCH);
  const { rows } = await pool.query('SELECT sum(event_count)::int AS total FROM telemetry_counts');
  expect(rows).toEqual([{ total: 4 }]);
});

it('stores a crash report', async () => {
  const report = { errorType: 'TypeError', frames: [{ line: 1, column: 2 }] };
  await sendRequest(null, 'POST /telemetry', { ...BATCH, counts: {}, crashes: [report] });
  expect((await pool.query('SELECT report FROM crash_reports')).rows).toEqual([{ report }]);
});
