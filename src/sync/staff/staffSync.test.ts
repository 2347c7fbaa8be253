import { enableAppLock } from '../../../test/helpers/pro';
import {
  listNotificationTexts,
  listShopRecords,
  moveJob,
  moveOrder,
  openDevice,
  openTeam,
  readJob,
  readOrderDetail,
  syncDevices,
  waitUntil,
  type Device,
} from '../../../test/helpers/staffShop';
import { writeSetting } from '../../db/deviceSettings';
import { NOTIFICATION_CURSOR_SETTING } from '../../db/staffState';
import type { Unsubscribe } from '../../services/device';
import { startStaffSync } from './staffSync';

const MOVED_TEXT = 'Linh moved order #1 to In progress';

const stopFunctions: Unsubscribe[] = [];

function startSync(...devices: Device[]): void {
  stopFunctions.push(...devices.map(startStaffSync));
}

afterEach(() => stopFunctions.splice(0).forEach((stopSync) => stopSync()));

test('no request is made before a sign-in', async () => {
  const owner = await openDevice(listShopRecords());
  startSync(owner);

  await moveOrder(owner, 'new', 'in_progress');
  await syncDevices(owner);

  expect(owner.services.serverConnection.requests).toEqual([]);
});

test('two open apps follow each other’s steps', async () => {
  const { owner, staff } = await openTeam();
  startSync(owner, staff);

  await moveJob(staff, 'new', 'in_progress');
  await waitUntil(async () => expect((await readOrderDetail(owner)).status).toBe('in_progress'));
  await moveOrder(owner, 'in_progress', 'awaiting_approval');

  await waitUntil(async () => expect((await readJob(staff))?.status).toBe('awaiting_approval'));
});

test('a tap on the owner’s notification opens its order', async () => {
  const { owner, staff } = await openTeam();
  startSync(owner, staff);

  await moveJob(staff, 'new', 'in_progress');

  await waitUntil(() =>
    expect(owner.services.notificationScheduler.presented).toContainEqual(
      expect.objectContaining({ body: MOVED_TEXT, target: { type: 'order', orderId: 'order-1' } }),
    ),
  );
});

test('a notification that is fetched twice is shown once', async () => {
  const { owner, staff } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');
  await waitUntil(async () => {
    await syncDevices(staff, owner);
    expect(listNotificationTexts(owner)).toContain(MOVED_TEXT);
  });

  await owner.database.write((transaction) =>
    writeSetting(transaction, NOTIFICATION_CURSOR_SETTING, 0),
  );
  await syncDevices(owner);

  expect(listNotificationTexts(owner).filter((text) => text === MOVED_TEXT)).toHaveLength(1);
});

test('with app lock on, a notification names nobody', async () => {
  const { owner, staff } = await openTeam();
  await enableAppLock(owner);
  owner.services.notificationScheduler.presented.length = 0;
  startSync(owner, staff);

  await moveJob(staff, 'new', 'in_progress');

  await waitUntil(() =>
    expect(listNotificationTexts(owner)[0]).toBe('There is an update from your staff.'),
  );
});

test('notifications follow a change of language', async () => {
  const { owner, staff } = await openTeam();
  await owner.i18n.changeLanguage('vi');
  await syncDevices(owner);
  startSync(owner, staff);

  await moveJob(staff, 'new', 'in_progress');

  await waitUntil(() =>
    expect(listNotificationTexts(owner)).toContain('Linh đã chuyển đơn #1 sang Đang làm'),
  );
});

test('an app in the background sends its queue and holds no poll', async () => {
  const { staff } = await openTeam();
  const { appStateMonitor, serverConnection } = staff.services;
  appStateMonitor.setState('background');
  serverConnection.requests.length = 0;
  startSync(staff);

  await moveJob(staff, 'new', 'in_progress');
  await waitUntil(async () => expect((await readJob(staff))?.hasPendingChanges).toBe(false));

  expect(serverConnection.requests).toEqual(['POST /jobs/order-1/events']);
});
