import { screen } from '@testing-library/react-native';

import { postSignOut } from '../../src/api/auth/auth.api';
import { cancelOrder } from '../../src/db/orderLifecycle';
import { removeMember } from '../../src/sync/staff/roster';
import { readSession, runWithLink } from '../../src/sync/staff/staffLink';
import { tapControl, typeText } from '../helpers/gestures';
import { launchStaffApp } from '../helpers/launchStaffApp';
import { revokePro } from '../helpers/pro';
import {
  ORDER_ID,
  readOrderDetail,
  server,
  syncDevices,
  waitUntil,
  type Device,
} from '../helpers/staffShop';

const ADVANCE_BUTTON = 'Move order #1 to In progress';

function waitForOwnerLog(owner: Device, action: string): Promise<void> {
  return waitUntil(async () => {
    await syncDevices(owner);
    expect((await readOrderDetail(owner)).events[0]).toMatchObject({
      actorName: 'Linh',
      activity: { action },
    });
  });
}

test('a job shows what to collect, and no invoice without the permission', async () => {
  await launchStaffApp({ isCollectedOnDelivery: true });

  await tapControl('Nguyễn Thu Hà');

  expect(await screen.findByLabelText(/^Collect from the customer 500,000/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invoice' })).not.toBeOnTheScreen();
});

test('an invoice that a member shares is logged on the owner’s phone', async () => {
  const { owner } = await launchStaffApp({}, { canSendInvoice: true });
  await tapControl('Nguyễn Thu Hà');
  await tapControl('Invoice');

  await tapControl(/^Share/);

  await waitForOwnerLog(owner, 'invoice_sent');
});

test('an offline step that the owner’s cancellation overtook is explained', async () => {
  const { owner, staff } = await launchStaffApp();
  staff.services.networkMonitor.setOnline(false);
  await tapControl(ADVANCE_BUTTON);
  await screen.findByText('1 change waiting');
  await owner.database.write((transaction) => cancelOrder(transaction, ORDER_ID));
  await syncDevices(owner);

  staff.services.networkMonitor.setOnline(true);

  expect(await screen.findByText('The owner cancelled the order.')).toBeOnTheScreen();
});

test('a 401 asks for a sign-in, after which the waiting change is sent', async () => {
  const { owner, staff } = await launchStaffApp();
  await runWithLink(staff, (link) => postSignOut(link.client));
  await tapControl(ADVANCE_BUTTON);

  await tapControl('Sign in');
  await tapControl('Send code');
  await screen.findByText('Check your email');
  await typeText(
    'Sign-in code',
    await server.readSignInCode(String((await readSession(staff))?.email)),
  );

  await waitForOwnerLog(owner, 'status_changed');
  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('a removed member’s open app drops the jobs and says why', async () => {
  const { owner, memberId } = await launchStaffApp();
  await screen.findByText('Nguyễn Thu Hà');

  await runWithLink(owner, (link) => removeMember(link, { memberId, successor: null }));

  expect(await screen.findByText('You’re no longer with Tiệm Hoa Mộc Lan')).toBeOnTheScreen();
  expect(screen.queryByText('Nguyễn Thu Hà')).not.toBeOnTheScreen();
});

test('jobs pause when the owner’s Pro lapses', async () => {
  const { owner } = await launchStaffApp();

  await revokePro(owner);
  await syncDevices(owner);

  expect(await screen.findByText('Jobs are paused')).toBeOnTheScreen();
});

test('signing out warns of unsent changes', async () => {
  const { staff } = await launchStaffApp();
  staff.services.networkMonitor.setOnline(false);
  await tapControl(ADVANCE_BUTTON);
  await screen.findByText('1 change waiting');
  await tapControl('Settings');

  await tapControl('Sign out');

  expect(await screen.findByText(/^1 change has not been sent and will be lost/)).toBeOnTheScreen();
});

test('deleting the account returns to the welcome screen', async () => {
  await launchStaffApp();
  await tapControl('Settings');

  await tapControl('Delete account');
  await tapControl('Delete');

  expect(await screen.findByText('I work for a shop')).toBeOnTheScreen();
});
