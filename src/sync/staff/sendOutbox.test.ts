import { AxiosError } from 'axios';
import { join } from 'node:path';

import { createTemporaryDirectory, openTestDatabase } from '../../../test/helpers/database';
import { revokePro } from '../../../test/helpers/pro';
import {
  addJobPhoto,
  assignOrder,
  giveJob,
  moveJob,
  moveOrder,
  openDevice,
  openOwner,
  openTeam,
  ORDER_ID,
  readJob,
  readOrderDetail,
  server,
  syncDevices,
  verifyEmail,
  type Device,
} from '../../../test/helpers/staffShop';
import { postSignOut } from '../../api/auth/auth.api';
import { cancelOrder } from '../../db/orderLifecycle';
import { loadAppContext } from '../../store/appContext';
import { startStaffSession } from './account';
import { queryOutboxSummary } from './jobBoard';
import { sendOutbox } from './sendOutbox';
import { readSession, runWithLink } from './staffLink';

function sendQueue(staff: Device): Promise<void> {
  return runWithLink(staff, sendOutbox);
}

async function readOutbox(staff: Device) {
  const { pendingCount, rejectedEntries } = await staff.database.read(queryOutboxSummary);
  return { pendingCount, rejections: rejectedEntries.map((entry) => entry.rejection) };
}

async function listStaffActions(owner: Device): Promise<string[]> {
  const { events } = await readOrderDetail(owner);
  return events.filter((event) => event.actorName === 'Linh').map((event) => event.activity.action);
}

/** The server handles the next request, and its reply is lost. */
function dropNextReply({ services: { serverConnection } }: Device): void {
  const { transport } = serverConnection;
  serverConnection.transport = async (config) => {
    serverConnection.transport = transport;
    await transport(config);
    throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
  };
}

test('an offline change stays queued and already shows on the job', async () => {
  const { staff } = await openTeam();
  staff.services.networkMonitor.setOnline(false);
  await moveJob(staff, 'new', 'in_progress');

  await expect(sendQueue(staff)).rejects.toMatchObject({ code: 'unreachable' });

  expect(await readOutbox(staff)).toEqual({ pendingCount: 1, rejections: [] });
  expect(await readJob(staff)).toMatchObject({ status: 'in_progress', hasPendingChanges: true });
});

test('queued changes reach the owner in the order made', async () => {
  const { owner, staff } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');
  await addJobPhoto(staff);
  await moveJob(staff, 'in_progress', 'awaiting_approval');

  await syncDevices(staff, owner);

  expect(await listStaffActions(owner)).toEqual([
    'status_changed',
    'photo_added',
    'status_changed',
  ]);
  expect((await readOrderDetail(owner)).status).toBe('awaiting_approval');
});

test('a sent change keeps showing before the next job list arrives', async () => {
  const { staff } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');

  await sendQueue(staff);

  expect(await readJob(staff)).toMatchObject({ status: 'in_progress', hasPendingChanges: false });
});

test('the queue and its photo survive a killed app', async () => {
  const owner = await openOwner();
  const databasePath = join(createTemporaryDirectory(), 'staff.db');
  const staff = await openTestDatabase([], { serverUrl: server.url, databasePath });
  await giveJob(owner, staff);
  const photoId = await addJobPhoto(staff);
  await staff.database.close();

  const services = { ...staff.services };
  await syncDevices({ ...(await loadAppContext(services)), services }, owner);

  expect(await owner.services.photoStorage.readBytes(photoId)).toEqual(
    await services.photoStorage.readBytes(photoId),
  );
});

test.each([
  ['status_changed', (staff: Device) => moveJob(staff, 'new', 'in_progress')],
  ['photo_added', (staff: Device) => addJobPhoto(staff)],
])('%s is applied once when its reply is lost', async (action, queueChange) => {
  const { owner, staff } = await openTeam();
  await queueChange(staff);
  dropNextReply(staff);
  await expect(sendQueue(staff)).rejects.toMatchObject({ code: 'unreachable' });

  await syncDevices(staff, owner);

  expect(await readOutbox(staff)).toEqual({ pendingCount: 0, rejections: [] });
  expect(await listStaffActions(owner)).toEqual([action]);
});

test.each([404, 429, 503])(
  'a proxy reply with status %i leaves the change queued',
  async (status) => {
    const { staff } = await openTeam();
    await moveJob(staff, 'new', 'in_progress');
    staff.services.serverConnection.transport = async (config) => {
      const response = { status, statusText: '', headers: {}, config, data: '<html></html>' };
      throw new AxiosError('refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    };

    await expect(sendQueue(staff)).rejects.toMatchObject({ status });

    expect(await readOutbox(staff)).toEqual({ pendingCount: 1, rejections: [] });
  },
);

test('a 401 keeps the queue, and the next sign-in sends it', async () => {
  const { owner, staff } = await openTeam();
  await runWithLink(staff, (link) => postSignOut(link.client));
  await moveJob(staff, 'new', 'in_progress');
  await expect(sendQueue(staff)).rejects.toMatchObject({ code: 'unauthorized' });
  const session = await readSession(staff);
  expect(session?.status).toBe('expired');

  await verifyEmail(staff, session?.email);
  await startStaffSession(staff, null);
  await syncDevices(staff, owner);

  expect((await readOrderDetail(owner)).status).toBe('in_progress');
});

test.each([
  [
    'job_cancelled',
    (owner: Device) => owner.database.write((transaction) => cancelOrder(transaction, ORDER_ID)),
  ],
  ['job_reassigned', (owner: Device) => assignOrder(owner, null)],
  ['status_conflict', (owner: Device) => moveOrder(owner, 'new', 'delivering')],
])(
  'after %s the status change is rejected and the photo behind it still arrives',
  async (reason, changeOrder) => {
    const { owner, staff } = await openTeam();
    await moveJob(staff, 'new', 'in_progress');
    await addJobPhoto(staff);
    await changeOrder(owner);

    await syncDevices(owner, staff, owner);

    expect(await readOutbox(staff)).toEqual({ pendingCount: 0, rejections: [reason] });
    expect(await listStaffActions(owner)).toEqual(['photo_added']);
  },
);

test('a file that is not an image is rejected and the queue goes on', async () => {
  const { owner, staff } = await openTeam();
  await addJobPhoto(staff, 'finished', new Uint8Array(64));
  await moveJob(staff, 'new', 'in_progress');

  await syncDevices(staff, owner);

  expect(await readOutbox(staff)).toEqual({ pendingCount: 0, rejections: ['photo_refused'] });
  expect((await readOrderDetail(owner)).status).toBe('in_progress');
});

test('a step without the permission is not queued', async () => {
  const { staff } = await openTeam({ status: 'awaiting_approval' });

  expect(await moveJob(staff, 'awaiting_approval', 'delivering')).toBe(false);
});

test('a member can undo their last step and no earlier one', async () => {
  const { owner, staff } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');
  await moveJob(staff, 'in_progress', 'awaiting_approval');
  await moveJob(staff, 'awaiting_approval', 'in_progress');

  expect(await moveJob(staff, 'in_progress', 'new')).toBe(false);
  await syncDevices(staff, owner);
  expect((await readOrderDetail(owner)).status).toBe('in_progress');
});

test('a queued change is still delivered after Pro has lapsed', async () => {
  const { owner, staff } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');
  await revokePro(owner);
  await syncDevices(owner);

  await expect(syncDevices(staff)).rejects.toMatchObject({ code: 'plan_expired' });
  await syncDevices(owner);

  expect((await readSession(staff))?.status).toBe('paused');
  expect((await readOrderDetail(owner)).status).toBe('in_progress');
});

test('a token left by an earlier install sends nothing', async () => {
  const staff = await openDevice();
  await verifyEmail(staff);
  staff.services.serverConnection.requests.length = 0;

  await syncDevices(staff);

  expect(staff.services.serverConnection.requests).toEqual([]);
});
