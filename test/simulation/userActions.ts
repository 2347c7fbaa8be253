import { applyChanges } from '../../src/db/applyChanges';
import { deleteCustomer, mergeCustomers } from '../../src/db/customers';
import { cancelOrder, deleteOrder, restoreOrder } from '../../src/db/orderLifecycle';
import { createOrder } from '../../src/db/orderWrites';
import { recordPayment } from '../../src/db/payments';
import { addPhoto } from '../../src/db/photos';
import { queryRecords } from '../../src/db/records';
import { IS_ACTIVE_CUSTOMER } from '../../src/db/sql';
import type { Pricing } from '../../src/domain/order';
import { createJpegBytes } from '../fakes/photos';
import { queryIds, type SimulatedDevice, type World } from './world';

export type Action = (world: World, device: SimulatedDevice) => Promise<void>;

const LIVE_ORDERS = 'orders WHERE deleted_at IS NULL';
const ACTIVE_CUSTOMERS = `customers WHERE ${IS_ACTIVE_CUSTOMER}`;
/** A few, so that devices often enter the same person. */
const CUSTOMERS = [
  { name: 'Nguyễn Thu Hà', phone: '0901234567' },
  { name: 'nguyen thu ha', phone: '0901234567' },
  { name: 'Trần Văn Dũng', phone: '0912345678' },
  { name: 'Cô Lan', phone: null },
];

/** Favours the smallest ids, so that devices often edit the same record. */
async function pickId(
  { random }: World,
  device: SimulatedDevice,
  clause: string,
): Promise<string | null> {
  const ids = await queryIds(device, `${clause} ORDER BY id`);
  return ids.length > 0 ? random.pickItem(ids, 2) : null;
}

function createPricing({ random }: World): Pricing {
  const unitPrice = random.nextInteger(1, 20) * 50_000;
  const lines = [{ description: 'Bó hồng đỏ', qty: 1, unitPrice, flowers: [] }];
  return { lines, deliveryFee: 0, adjustmentAmount: 0 };
}

export const addOrder: Action = async (world, device) => {
  const { random } = world;
  const id = random.nextBoolean(0.5) ? await pickId(world, device, ACTIVE_CUSTOMERS) : null;
  const displayNumber = await device.database.write((transaction) =>
    createOrder(transaction, {
      orderId: random.nextUuid(),
      customer: { id, ...random.pickItem(CUSTOMERS), isPhoneChanged: false },
      fields: {
        fulfilment: 'delivery',
        dueAt: transaction.now,
        recipientName: null,
        recipientPhone: null,
        address: null,
        cardMessage: null,
        note: null,
        pricing: createPricing(world),
        depositAmount: 0,
        isCollectedOnDelivery: false,
      },
      depositMethod: null,
      samplePhotoId: null,
    }),
  );
  world.displayNumbers.push(displayNumber);
};

export const editOrder: Action = async (world, device) => {
  const id = await pickId(world, device, LIVE_ORDERS);
  if (!id) return;
  const fields = world.random.pickItem([
    { address: `${world.random.nextInteger(1, 99)} Lê Lợi` },
    { dueAt: device.clock.getTime() + world.random.nextInteger(1, 99) },
    { pricing: createPricing(world) },
    null,
  ]);
  await device.database.write<unknown>((transaction) =>
    fields
      ? applyChanges(transaction, [{ type: 'order', id, fields }])
      : cancelOrder(transaction, id),
  );
};

export const addPayment: Action = async (world, device) => {
  const orderId = await pickId(world, device, LIVE_ORDERS);
  if (!orderId) return;
  const id = world.random.nextUuid();
  const payment = { id, orderId, amount: 100_000, kind: 'other', method: 'cash' } as const;
  await device.database.write((transaction) =>
    recordPayment(transaction, { ...payment, paidAt: transaction.now }),
  );
  world.childRecords.push({ id, orderId, creator: device });
};

export const takePhoto: Action = async (world, device) => {
  const orderId = await pickId(world, device, LIVE_ORDERS);
  if (!orderId) return;
  const photoId = world.random.nextUuid();
  await device.services.photoStorage.writeBytes(photoId, createJpegBytes(photoId));
  await device.database.write((transaction) =>
    addPhoto(transaction, { orderId, photoId, kind: 'finished' }),
  );
  world.childRecords.push({ id: photoId, orderId, creator: device });
};

function createDeletionAction(isDeleted: boolean): Action {
  return async (world, device) => {
    const clause = isDeleted ? LIVE_ORDERS : 'orders WHERE deleted_at IS NOT NULL';
    const orderId = await pickId(world, device, clause);
    if (!orderId) return;
    const [order] = await device.database.write(async (transaction) => {
      await (isDeleted ? deleteOrder : restoreOrder)(transaction, orderId);
      return queryRecords(transaction, 'order', 'WHERE id = ?', [orderId]);
    });
    world.deletionEdits.push({ orderId, isDeleted, version: Number(order?.versions.deletedAt) });
  };
}

export const deleteLiveOrder = createDeletionAction(true);
export const restoreDeletedOrder = createDeletionAction(false);

export const mergeOrDeleteCustomer: Action = async (world, device) => {
  const sourceId = await pickId(world, device, ACTIVE_CUSTOMERS);
  const targetId = await pickId(world, device, ACTIVE_CUSTOMERS);
  if (!sourceId || !targetId) return;
  await device.database.write<unknown>((transaction) =>
    sourceId === targetId
      ? deleteCustomer(transaction, sourceId)
      : mergeCustomers(transaction, { sourceId, targetId }),
  );
};
