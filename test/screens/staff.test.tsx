import { screen } from '@testing-library/react-native';

import { queryJobBoard } from '../../src/sync/staff/jobBoard';
import { setSwitch, tapControl, typeText } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import { launchOwnerApp } from '../helpers/launchStaffApp';
import { openScreen } from '../helpers/navigation';
import { grantPro } from '../helpers/pro';
import {
  createEmail,
  giveJob,
  joinShop,
  listShopRecords,
  openDevice,
  ORDER_ID,
  readJob,
  server,
  syncDevices,
  waitUntil,
  type Device,
} from '../helpers/staffShop';

function waitForJob(staff: Device): Promise<void> {
  return waitUntil(async () => {
    await syncDevices(staff);
    expect((await readJob(staff))?.id).toBe(ORDER_ID);
  });
}

test('without Pro, Staff is locked', async () => {
  await launchApp({ serverUrl: server.url, changes: listShopRecords() });
  await tapControl('Settings');

  await tapControl('Staff');

  expect(await screen.findByText('Staff is part of Pro')).toBeOnTheScreen();
});

test('an owner reads what the server holds before any request, and signs in', async () => {
  const email = createEmail();
  const app = await launchApp({
    serverUrl: server.url,
    changes: listShopRecords(),
    prepare: grantPro,
  });
  await openScreen('Staff');
  await screen.findByText('What the server will hold');
  expect(app.services.serverConnection.requests).toEqual([]);

  await tapControl('Sign in with email');
  await typeText('Email', email);
  await tapControl('Send code');
  await screen.findByText('Check your email');
  await typeText('Sign-in code', await server.readSignInCode(email));

  expect(await screen.findByText('No staff yet')).toBeOnTheScreen();
});

test('the shared invite holds the code that the screen shows', async () => {
  const { owner } = await launchOwnerApp();
  await openScreen('Staff');
  await tapControl('Invite staff');

  await tapControl('Share code');

  const code = screen.getByText(/^[A-Z2-9]{6}$/).props.children;
  expect(owner.services.fileSharer.sharedTexts).toEqual([expect.stringContaining(code)]);
});

test('a permission switch reaches the member', async () => {
  const { staff } = await launchOwnerApp(joinShop);
  await openScreen('Staff');

  await setSwitch('Can start deliveries', true);

  await waitUntil(async () => {
    await syncDevices(staff);
    expect((await staff.database.read(queryJobBoard))?.member.canStartDelivery).toBe(true);
  });
});

test('a permission change made offline is reported and the switch returns', async () => {
  const { owner } = await launchOwnerApp(joinShop);
  await openScreen('Staff');
  owner.services.networkMonitor.setOnline(false);

  await setSwitch('Can send invoices', true);

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Can send invoices' })).not.toBeChecked();
});

test('an order that is assigned offline is sent after reconnecting', async () => {
  const { owner, staff } = await launchOwnerApp(joinShop);
  owner.services.networkMonitor.setOnline(false);
  await openScreen('OrderDetail', { orderId: ORDER_ID });
  await tapControl('Assign to staff');
  await tapControl('Linh');
  await screen.findByText('Waiting to send');

  owner.services.networkMonitor.setOnline(true);

  expect(await screen.findByText('Sent to their jobs')).toBeOnTheScreen();
  await waitForJob(staff);
});

test('removing a member asks who takes their open job', async () => {
  const colleague = await openDevice();
  await launchOwnerApp(async (owner, staff) => {
    await giveJob(owner, staff);
    await joinShop(owner, colleague, { displayName: 'Minh' });
  });
  await openScreen('Staff');

  await tapControl('Remove Linh');
  await tapControl('Remove');
  await screen.findByText('Who takes the open job?');
  await tapControl('Minh');

  await waitForJob(colleague);
});
