import { createJpegBytes } from '../../../test/fakes/photos';
import {
  buildBook,
  joinSync,
  openProDevice,
  PHOTO_ID,
  queryColumn,
  syncInTurn,
  type TestDevice,
} from '../../../test/helpers/sync';
import { deleteOrder, restoreOrder } from '../../db/orderLifecycle';
import { markPhotoDeleted } from '../../db/photos';
import { purgeDeletedOrders } from '../../db/purge';
import { DAY_MS } from '../../domain/dates';
import { CLOUD_PHOTO_RETENTION_MS, downloadPhoto } from './cloudPhotos';
import { runSync } from './runSync';
import { getCloudPhotoPath } from './syncFormat';

const PHOTO_BYTES = createJpegBytes(PHOTO_ID);

async function openPairWithPhoto(): Promise<[TestDevice, TestDevice]> {
  const first = await openProDevice(buildBook());
  await first.services.photoStorage.writeBytes(PHOTO_ID, PHOTO_BYTES);
  return [await joinSync(first), await joinSync(await openProDevice([], first))];
}

/** Both devices see the deletion, and only `first` purges. */
async function purgeOnFirst(first: TestDevice, second: TestDevice): Promise<void> {
  const { database, services } = first;
  await database.write((transaction) => deleteOrder(transaction, 'order-1'));
  await syncInTurn(first, second);
  services.clock.advanceTime(30 * DAY_MS);
  await database.write((transaction) => purgeDeletedOrders(transaction, services.photoStorage));
  await runSync(first);
}

async function hasCloudPhotoAfterRetention(device: TestDevice): Promise<boolean> {
  device.services.clock.advanceTime(CLOUD_PHOTO_RETENTION_MS + 1);
  await runSync(device);
  return device.services.cloudStorage.hasFile(getCloudPhotoPath(PHOTO_ID));
}

test('a photo downloads only on demand', async () => {
  const [, second] = await openPairWithPhoto();
  expect(await second.services.photoStorage.listPhotoIds()).toEqual([]);

  await downloadPhoto(second, PHOTO_ID);

  expect(await second.services.photoStorage.readBytes(PHOTO_ID)).toEqual(PHOTO_BYTES);
});

test('a restore on another device brings a purged order back with its payment and photo', async () => {
  const [first, second] = await openPairWithPhoto();
  await purgeOnFirst(first, second);

  await second.database.write((transaction) => restoreOrder(transaction, 'order-1'));
  await syncInTurn(second, first);

  expect(await queryColumn(first.database, 'SELECT paid_amount FROM orders')).toEqual([200_000]);
  expect(await hasCloudPhotoAfterRetention(first)).toBe(true);
});

test('the photo of a purged order leaves iCloud after the retention', async () => {
  const [first, second] = await openPairWithPhoto();

  await purgeOnFirst(first, second);

  expect(await hasCloudPhotoAfterRetention(first)).toBe(false);
});

test('a deleted photo leaves iCloud after the retention', async () => {
  const [first] = await openPairWithPhoto();

  await first.database.write((transaction) => markPhotoDeleted(transaction, PHOTO_ID));
  await runSync(first);

  expect(await hasCloudPhotoAfterRetention(first)).toBe(false);
});
