import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { createJpegBytes } from '../../test/fakes/photos';
import { openTestDatabase } from '../../test/helpers/database';
import { buildOrder, buildPayment } from '../../test/helpers/records';
import { buildPhoto, PHOTO_ID, queryColumn, type TestDevice } from '../../test/helpers/sync';
import { DAY_MS } from '../domain/dates';
import { purgeDeletedOrders } from './purge';

async function purgeAfter(durationMs: number): Promise<TestDevice> {
  const deletedOrder = buildOrder({ deletedAt: TEST_TIME - durationMs });
  const liveOrder = buildOrder({ number: 2 });
  const device = await openTestDatabase([deletedOrder, liveOrder, buildPayment(), buildPhoto()]);
  const { photoStorage } = device.services;
  await photoStorage.writeBytes(PHOTO_ID, createJpegBytes(PHOTO_ID));
  await device.database.write((transaction) => purgeDeletedOrders(transaction, photoStorage));
  return device;
}

test('keeps an order until its 30 days are over', async () => {
  const { database } = await purgeAfter(30 * DAY_MS - 1);

  expect(await queryColumn(database, 'SELECT count(*) FROM orders')).toEqual([2]);
});

test('removes an expired order with its child records, and no other order', async () => {
  const { database } = await purgeAfter(30 * DAY_MS);

  const statement =
    'SELECT id FROM orders UNION SELECT id FROM payments UNION SELECT id FROM photos';
  expect(await queryColumn(database, statement)).toEqual(['order-2']);
});

test('removes the photo files of an expired order', async () => {
  const { services } = await purgeAfter(30 * DAY_MS);

  expect(await services.photoStorage.listPhotoIds()).toEqual([]);
});

test('keeps the number of an expired order in a tombstone', async () => {
  const { database } = await purgeAfter(30 * DAY_MS);

  expect(await queryColumn(database, 'SELECT number FROM order_tombstones')).toEqual([1]);
});
