import { createJpegBytes } from '../../../test/fakes/photos';
import { writeChanges } from '../../../test/helpers/database';
import { grantPro, revokePro } from '../../../test/helpers/pro';
import { BANK_ACCOUNT, buildOrder, buildPayment, CUSTOMER_ID } from '../../../test/helpers/records';
import {
  assignOrder,
  joinShop,
  moveJob,
  moveOrder,
  openDevice,
  openTeam,
  ORDER_ID,
  readJob,
  readOrderDetail,
  syncDevices,
  type Device,
} from '../../../test/helpers/staffShop';
import { cancelOrder, deleteOrder } from '../../db/orderLifecycle';
import { DAY_MS } from '../../domain/dates';
import type { FieldsOf } from '../../domain/records';
import { updatePermissions } from './roster';
import { runWithLink } from './staffLink';

async function editOrder(owner: Device, fields: Partial<FieldsOf<'order'>>): Promise<void> {
  await writeChanges(owner.database, [{ type: 'order', id: ORDER_ID, fields }]);
}

async function addSamplePhoto(owner: Device): Promise<void> {
  await owner.services.photoStorage.writeBytes('sample-1', createJpegBytes('sample'));
  const fields = {
    orderId: ORDER_ID,
    kind: 'sample',
    remoteKey: null,
    takenBy: null,
    createdAt: 1,
    deletedAt: null,
  } as const;
  await writeChanges(owner.database, [{ type: 'photo', id: 'sample-1', fields }]);
}

describe('what leaves the phone', () => {
  test('an unassigned order is never sent', async () => {
    const { owner } = await openTeam();
    await writeChanges(owner.database, [
      buildOrder({ number: 2 }),
      buildPayment({ orderId: 'order-2' }),
    ]);

    await syncDevices(owner);

    expect(owner.services.serverConnection.requests.join()).not.toContain('order-2');
  });

  test('a gift carries no price, bank account or customer phone', async () => {
    const { owner } = await openTeam({ recipientName: 'Cô Lan', recipientPhone: '0987654321' });
    const { serverConnection } = owner.services;
    const transport = jest.spyOn(serverConnection, 'transport');
    await editOrder(owner, { note: 'Ring twice' });

    await syncDevices(owner);

    const bodies = transport.mock.calls.map(([config]) => config.data).join();
    expect(bodies).toContain('Ring twice');
    expect(bodies).not.toMatch(new RegExp(`500000|0901234567|${BANK_ACCOUNT.accountNo}`));
  });

  test('granting canSendInvoice brings the prices of a job that is already published', async () => {
    const { owner, staff, memberId } = await openTeam();

    await runWithLink(owner, (link) =>
      updatePermissions(link, { memberId, update: { canSendInvoice: true } }),
    );
    await syncDevices(owner, staff);

    expect((await readJob(staff))?.invoice).toMatchObject({
      unitPrices: [500_000],
      bankAccount: BANK_ACCOUNT,
    });
  });
});

describe('what reaches the staff member', () => {
  test('an edit', async () => {
    const { owner, staff } = await openTeam();
    await editOrder(owner, { address: '18 Pasteur' });

    await syncDevices(owner, staff);

    expect((await readJob(staff))?.details.address).toBe('18 Pasteur');
  });

  test('a renamed customer', async () => {
    const { owner, staff } = await openTeam();
    await writeChanges(owner.database, [
      { type: 'customer', id: CUSTOMER_ID, fields: { name: 'Chị Hà' } },
    ]);

    await syncDevices(owner, staff);

    expect((await readJob(staff))?.details.customerName).toBe('Chị Hà');
  });

  test('the amount to collect after a payment', async () => {
    const { owner, staff } = await openTeam({ isCollectedOnDelivery: true });
    await writeChanges(owner.database, [buildPayment({ amount: 200_000 })]);

    await syncDevices(owner, staff);

    expect((await readJob(staff))?.details.amountToCollect).toBe(300_000);
  });

  test('the sample photo', async () => {
    const { owner, staff } = await openTeam();
    await addSamplePhoto(owner);

    await syncDevices(owner, staff);

    expect(await staff.services.photoStorage.readBytes('sample-1')).toEqual(
      createJpegBytes('sample'),
    );
  });

  test('the deletion of a photo', async () => {
    const { owner, staff } = await openTeam();
    await addSamplePhoto(owner);
    await syncDevices(owner, staff);
    await writeChanges(owner.database, [
      { type: 'photo', id: 'sample-1', fields: { deletedAt: 2 } },
    ]);

    await syncDevices(owner, staff);

    expect(await staff.services.photoStorage.listPhotoIds()).toEqual([]);
  });

  test('a cancellation', async () => {
    const { owner, staff } = await openTeam();
    await owner.database.write((transaction) => cancelOrder(transaction, ORDER_ID));

    await syncDevices(owner, staff);

    expect((await readJob(staff))?.isCancelled).toBe(true);
  });

  test('the deletion of the order', async () => {
    const { owner, staff } = await openTeam();
    await owner.database.write((transaction) => deleteOrder(transaction, ORDER_ID));

    await syncDevices(owner, staff);

    expect(await readJob(staff)).toBeUndefined();
  });

  test('a reassignment', async () => {
    const { owner, staff } = await openTeam();
    const colleague = await openDevice();
    await assignOrder(owner, await joinShop(owner, colleague, { displayName: 'Minh' }));

    await syncDevices(owner, staff, colleague);

    expect([(await readJob(staff))?.id, (await readJob(colleague))?.id]).toEqual([
      undefined,
      ORDER_ID,
    ]);
  });

  test('an edit made without Pro, once Pro is back', async () => {
    const { owner, staff } = await openTeam();
    await revokePro(owner);
    await editOrder(owner, { address: '18 Pasteur' });
    await syncDevices(owner);

    await grantPro(owner);
    await syncDevices(owner, staff);

    expect((await readJob(staff))?.details.address).toBe('18 Pasteur');
  });

  test('nothing of an order that closed over a week ago', async () => {
    const { owner, staff } = await openTeam();
    await moveOrder(owner, 'new', 'delivered');
    await syncDevices(owner);
    owner.services.clock.advanceTime(8 * DAY_MS);
    await writeChanges(owner.database, [buildPayment()]);

    await syncDevices(owner, staff);

    expect(await readJob(staff)).toBeUndefined();
  });
});

describe('status', () => {
  async function readStatuses(owner: Device, staff: Device) {
    await syncDevices(owner, staff, owner);
    return [(await readOrderDetail(owner)).status, (await readJob(staff))?.status];
  }

  test('the owner’s step back reaches the job', async () => {
    const { owner, staff } = await openTeam();
    await moveJob(staff, 'new', 'in_progress');
    await syncDevices(staff, owner);

    await moveOrder(owner, 'in_progress', 'new');

    expect(await readStatuses(owner, staff)).toEqual(['new', 'new']);
  });

  test('a stale edit cannot undo Delivered', async () => {
    const { owner, staff } = await openTeam({ status: 'delivering' });
    await moveJob(staff, 'delivering', 'delivered');
    await syncDevices(staff);

    await editOrder(owner, { note: 'Ring twice' });

    expect(await readStatuses(owner, staff)).toEqual(['delivered', 'delivered']);
  });

  test('the owner’s offline step yields to a later stage that staff reached', async () => {
    const { owner, staff } = await openTeam();
    await moveJob(staff, 'new', 'in_progress');
    await moveJob(staff, 'in_progress', 'awaiting_approval');
    await syncDevices(staff);

    await moveOrder(owner, 'new', 'in_progress');

    expect(await readStatuses(owner, staff)).toEqual(['awaiting_approval', 'awaiting_approval']);
  });

  test('the owner’s offline Delivered wins over an earlier stage that staff reached', async () => {
    const { owner, staff } = await openTeam();
    await moveJob(staff, 'new', 'in_progress');
    await syncDevices(staff);

    await moveOrder(owner, 'new', 'delivered');

    expect(await readStatuses(owner, staff)).toEqual(['delivered', 'delivered']);
  });

  test('a late staff step cannot undo a cancellation', async () => {
    const { owner, staff } = await openTeam();
    await moveJob(staff, 'new', 'in_progress');
    await syncDevices(staff);
    await owner.database.write((transaction) => cancelOrder(transaction, ORDER_ID));

    await syncDevices(owner);

    expect((await readOrderDetail(owner)).status).toBe('cancelled');
  });
});
