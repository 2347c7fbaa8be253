import { writeChanges } from '../../../test/helpers/database';
import {
  addJobPhoto,
  assignOrder,
  moveJob,
  moveOrder,
  openTeam,
  readOrderDetail,
  syncDevices,
  type Device,
} from '../../../test/helpers/staffShop';
import { writeSetting } from '../../db/deviceSettings';
import { queryRecords } from '../../db/records';
import { EVENT_CURSOR_SETTING } from '../../db/staffState';
import { HOUR_MS } from '../../domain/dates';
import { fetchEvents } from './fetchEvents';
import { publishJobs } from './publishJobs';
import { runWithLink } from './staffLink';

function fetchEventsOnce(owner: Device): Promise<void> {
  return runWithLink(owner, (link) => fetchEvents(link, { waitSeconds: 0 }));
}

test('a staff step is logged under the member’s name, at the time it was made', async () => {
  const { owner, staff, memberId } = await openTeam({ status: 'delivering' });
  staff.services.clock.advanceTime(HOUR_MS);
  await moveJob(staff, 'delivering', 'delivered');
  const deliveredAt = staff.services.clock.getTime();

  await syncDevices(staff, owner);

  const { order, events } = await readOrderDetail(owner);
  expect(order).toMatchObject({ status: 'delivered', deliveredAt });
  expect(events[0]).toMatchObject({ actorId: memberId, actorName: 'Linh', at: deliveredAt });
});

test('a staff photo joins the order as taken by that member', async () => {
  const { owner, staff, memberId } = await openTeam();
  const photoId = await addJobPhoto(staff, 'delivery');

  await syncDevices(staff, owner);

  expect((await readOrderDetail(owner)).photos).toMatchObject([
    { id: photoId, kind: 'delivery', takenBy: memberId },
  ]);
});

test('a photo download that failed is repeated', async () => {
  const { owner, staff } = await openTeam();
  const photoId = await addJobPhoto(staff);
  owner.services.photoStorage.failure = 'storage_full';
  await expect(syncDevices(staff, owner)).rejects.toMatchObject({ code: 'storage_full' });

  owner.services.photoStorage.failure = null;
  await syncDevices(owner);

  expect(await owner.services.photoStorage.listPhotoIds()).toEqual([photoId]);
});

test('an event for an order that has not arrived yet is applied once it has', async () => {
  const { owner, staff } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');
  await syncDevices(staff);
  const records = await owner.database.read((reader) => queryRecords(reader, 'order', ''));
  await owner.database.write((transaction) => transaction.run('DELETE FROM orders'));
  await fetchEventsOnce(owner);

  await writeChanges(owner.database, records);
  await fetchEventsOnce(owner);

  expect(await readOrderDetail(owner)).toMatchObject({
    status: 'in_progress',
    events: expect.arrayContaining([expect.objectContaining({ actorName: 'Linh' })]),
  });
});

test('fetching the whole feed again keeps steps taken while the order was unassigned', async () => {
  const { owner, staff, memberId } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');
  await syncDevices(staff, owner);
  await assignOrder(owner, null);
  await syncDevices(owner);
  await moveOrder(owner, 'in_progress', 'awaiting_approval');
  await assignOrder(owner, memberId);
  await syncDevices(owner);

  await owner.database.write((transaction) => writeSetting(transaction, EVENT_CURSOR_SETTING, 0));
  await fetchEventsOnce(owner);

  expect((await readOrderDetail(owner)).status).toBe('awaiting_approval');
});

test('fetching the whole feed again changes nothing', async () => {
  const { owner, staff } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');
  await addJobPhoto(staff);
  await syncDevices(staff, owner);
  await moveOrder(owner, 'in_progress', 'new');
  await syncDevices(owner);
  const detail = await readOrderDetail(owner);

  await owner.database.write((transaction) => writeSetting(transaction, EVENT_CURSOR_SETTING, 0));
  await fetchEventsOnce(owner);

  expect(await readOrderDetail(owner)).toEqual(detail);
});

test('the owner’s Undo survives the echo of the step that it undid', async () => {
  const { owner } = await openTeam();
  await moveOrder(owner, 'new', 'in_progress');
  await runWithLink(owner, publishJobs);
  await moveOrder(owner, 'in_progress', 'new');

  await fetchEventsOnce(owner);

  expect((await readOrderDetail(owner)).status).toBe('new');
});

test('an earlier staff step does not replace the owner’s unsent Delivered', async () => {
  const { owner, staff } = await openTeam();
  await moveJob(staff, 'new', 'in_progress');
  await syncDevices(staff);
  await moveOrder(owner, 'new', 'delivered');

  await fetchEventsOnce(owner);

  expect((await readOrderDetail(owner)).status).toBe('delivered');
});
