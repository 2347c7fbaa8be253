import {
  addJobPhoto,
  joinShop,
  openDevice,
  openTeam,
  ORDER_ID,
  readJob,
  readOrderDetail,
  syncDevices,
  verifyEmail,
} from '../../../test/helpers/staffShop';
import { cancelOrder } from '../../db/orderLifecycle';
import { closeAccount, signOut, startOwnerSession, startStaffSession } from './account';
import { queryOutboxSummary } from './jobBoard';
import { removeMember } from './roster';
import { readSession, runWithLink, SESSION_TOKEN_KEY } from './staffLink';

test('a removed member’s phone clears its jobs, queue and photos', async () => {
  const { owner, staff, memberId } = await openTeam();
  await addJobPhoto(staff);
  await runWithLink(owner, (link) => removeMember(link, { memberId, successor: null }));

  await expect(syncDevices(staff)).rejects.toMatchObject({ code: 'staff_removed' });

  expect(await readJob(staff)).toBeUndefined();
  expect((await staff.database.read(queryOutboxSummary)).pendingCount).toBe(0);
  expect(await staff.services.photoStorage.listPhotoIds()).toEqual([]);
});

test('a removed member’s open job goes to the successor', async () => {
  const { owner, memberId } = await openTeam();
  const colleague = await openDevice();
  const successor = { id: await joinShop(owner, colleague), displayName: 'Minh' };

  await runWithLink(owner, (link) => removeMember(link, { memberId, successor }));
  await syncDevices(owner, colleague);

  expect((await readJob(colleague))?.id).toBe(ORDER_ID);
});

test('a member who signs out offline leaves no job or token on the phone', async () => {
  const { staff } = await openTeam();
  staff.services.networkMonitor.setOnline(false);

  await signOut(staff);

  expect(await readJob(staff)).toBeUndefined();
  expect(await staff.services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
});

test('a member gets their jobs on a new phone without an invite', async () => {
  const { staff } = await openTeam();
  const newPhone = await openDevice();

  await verifyEmail(newPhone, (await readSession(staff))?.email);
  await startStaffSession(newPhone, null);
  await syncDevices(newPhone);

  expect((await readJob(newPhone))?.id).toBe(ORDER_ID);
});

test('a cancellation made while the owner was signed out is sent at the next sign-in', async () => {
  const { owner, staff } = await openTeam();
  await signOut(owner);
  await owner.database.write((transaction) => cancelOrder(transaction, ORDER_ID));

  await verifyEmail(owner, (await readSession(owner))?.email);
  await startOwnerSession(owner);
  await syncDevices(owner, staff);

  expect((await readJob(staff))?.isCancelled).toBe(true);
});

test('a database that was moved without its token asks for a sign-in', async () => {
  const { owner } = await openTeam();
  await owner.services.secureStorage.deleteItem(SESSION_TOKEN_KEY);

  await expect(syncDevices(owner)).rejects.toMatchObject({ code: 'unauthorized' });

  expect((await readSession(owner))?.status).toBe('expired');
});

test('deleting the owner’s account keeps the photos', async () => {
  const { owner, staff } = await openTeam();
  const photoId = await addJobPhoto(staff);
  await syncDevices(staff, owner);

  await closeAccount(owner);

  expect(await owner.services.photoStorage.listPhotoIds()).toEqual([photoId]);
});

test('deleting the owner’s account keeps the order and ends the staff’s access', async () => {
  const { owner, staff } = await openTeam();

  await closeAccount(owner);

  expect((await readOrderDetail(owner)).order.assigneeId).toBeNull();
  await expect(syncDevices(staff)).rejects.toMatchObject({ code: 'staff_removed' });
});
