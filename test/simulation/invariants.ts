import assert from 'node:assert/strict';

import { IS_ACTIVE_CUSTOMER } from '../../src/db/sql';
import type { VersionedRecord } from '../../src/domain/records';
import { downloadPhoto } from '../../src/sync/icloud/cloudPhotos';
import { createJpegBytes } from '../fakes/photos';
import { readAllRecords } from './syncDevice';
import { queryIds, type SimulatedDevice, type World } from './world';

const LIVE_ORDER_IDS = '(SELECT id FROM orders WHERE deleted_at IS NULL)';

/** Returns the payments and photos of the orders that have a row on `device`. */
export async function queryChildIds(device: SimulatedDevice): Promise<string[]> {
  const condition = 'WHERE order_id IN (SELECT id FROM orders)';
  return queryIds(device, `payments ${condition} UNION SELECT id FROM photos ${condition}`);
}

export async function assertConverged(
  { devices }: World,
  isCompared: (record: VersionedRecord) => boolean = () => true,
): Promise<void> {
  const books = await Promise.all(devices.map((device) => readAllRecords(device.database)));
  const [firstBook, ...otherBooks] = books.map((records) => records.filter(isCompared));
  for (const book of otherBooks) assert.deepEqual(book, firstBook);
}

/** Devices purge by their own clocks, so deleted orders are left out until all have purged. */
export async function assertLiveRecordsConverged(world: World): Promise<void> {
  const idLists = await Promise.all(
    world.devices.map((device) => queryIds(device, 'orders WHERE deleted_at IS NULL')),
  );
  const liveIds = new Set<unknown>(idLists.flat());
  await assertConverged(
    world,
    ({ type, id, fields }) =>
      type === 'shop' || type === 'customer' || liveIds.has(type === 'order' ? id : fields.orderId),
  );
}

/**
 * A payment or photo of a live order may be missing only when its creator purged the order and no
 * other device still held it (`heldIds`) when the users stopped.
 */
export async function assertNoChildIsLost(
  world: World,
  device: SimulatedDevice,
  heldIds: ReadonlySet<string>,
): Promise<void> {
  const liveIds = new Set(await queryIds(device, 'orders WHERE deleted_at IS NULL'));
  const storedIds = new Set(await queryChildIds(device));
  for (const { id, orderId, creator } of world.childRecords) {
    const isPurged = creator.purgedOrderIds.has(orderId) && !heldIds.has(id);
    if (liveIds.has(orderId) && !isPurged) assert.ok(storedIds.has(id), `Record ${id} is lost.`);
  }
}

export async function assertPhotosAreReadable(device: SimulatedDevice): Promise<void> {
  const { photoStorage } = device.services;
  for (const photoId of await queryIds(device, `photos WHERE order_id IN ${LIVE_ORDER_IDS}`)) {
    if (!photoStorage.getUri(photoId, 'full')) await downloadPhoto(device, photoId);
    assert.deepEqual(await photoStorage.readBytes(photoId), createJpegBytes(photoId));
  }
}

/** An order is live exactly when a user's restore outranks, or ties with, every deletion. */
export async function assertDeletionsHold(world: World, device: SimulatedDevice): Promise<void> {
  const liveIds = new Set(await queryIds(device, 'orders WHERE deleted_at IS NULL'));
  const edits = [...world.deletionEdits].sort(
    (a, b) => a.version - b.version || Number(b.isDeleted) - Number(a.isDeleted),
  );
  for (const [orderId, { isDeleted }] of new Map(edits.map((edit) => [edit.orderId, edit]))) {
    assert.equal(
      !liveIds.has(orderId),
      isDeleted,
      `Order ${orderId} has the wrong deletion state.`,
    );
  }
}

export function assertNumbersAreUnique({ displayNumbers }: World): void {
  assert.deepEqual([...new Set(displayNumbers)], displayNumbers);
}

export async function assertOrdersAreConsistent(device: SimulatedDevice): Promise<void> {
  const inconsistentIds = await queryIds(
    device,
    `orders WHERE deleted_at IS NULL AND (
       customer_id NOT IN (SELECT id FROM customers WHERE ${IS_ACTIVE_CUSTOMER})
       OR paid_amount <> (SELECT total(amount) FROM payments WHERE order_id = orders.id)
     )`,
  );
  assert.equal(inconsistentIds.length, 0, `Inconsistent orders: ${inconsistentIds.join(', ')}.`);
}
