import { PICKED_IMAGE_URI } from '../../test/fakes/photos';
import { openTestDatabase, writeChanges } from '../../test/helpers/database';
import { buildCustomer, buildOrder, buildShop } from '../../test/helpers/records';
import { writeSetting } from '../db/deviceSettings';
import { storeDraft } from '../db/orderDraft';
import { addPhoto, claimRecoveredPhoto } from '../db/photos';
import { createBlankDraft } from '../domain/orderDraft/draft';
import { DRAFT_OWNER_KEY, OPEN_PICKER_SETTING } from '../domain/photoCapture';
import { capturePhoto, removePhoto, runLaunchMaintenance } from './photoFiles';

async function openShop() {
  const context = await openTestDatabase([buildShop(), buildCustomer(), buildOrder()]);
  async function takePhoto(ownerKey: string): Promise<string> {
    const result = await capturePhoto(context, { source: 'camera', ownerKey, kind: 'sample' });
    if (result.status !== 'stored') throw new Error(`Unexpected status: ${result.status}.`);
    return result.photoId;
  }
  const attachPhoto = (photoId: string) =>
    context.database.write((transaction) =>
      addPhoto(transaction, { orderId: 'order-1', photoId, kind: 'sample' }),
    );
  return {
    ...context,
    takePhoto,
    attachPhoto,
    listFiles: context.services.photoStorage.listPhotoIds,
  };
}

test("the picker's cache file is deleted after the import", async () => {
  const shop = await openShop();
  await shop.takePhoto('order-1');
  expect(shop.services.imagePicker.discardedUris).toEqual([PICKED_IMAGE_URI]);
});

test('removing a photo deletes its files', async () => {
  const shop = await openShop();
  const photoId = await shop.takePhoto('order-1');
  await shop.attachPhoto(photoId);
  await removePhoto(shop, photoId);
  expect(await shop.listFiles()).toEqual([]);
});

test('a launch deletes the files of a photo that another device removed', async () => {
  const shop = await openShop();
  const id = await shop.takePhoto('order-1');
  await shop.attachPhoto(id);
  await writeChanges(shop.database, [
    { type: 'photo', id, fields: { deletedAt: shop.services.clock.getTime() } },
  ]);
  await runLaunchMaintenance(shop);
  expect(await shop.listFiles()).toEqual([]);
});

test("a launch keeps the draft's photo and deletes the one that it replaced", async () => {
  const shop = await openShop();
  await shop.takePhoto(DRAFT_OWNER_KEY);
  const samplePhotoId = await shop.takePhoto(DRAFT_OWNER_KEY);
  const draft = { ...createBlankDraft('order-2', shop.services.clock.getTime()), samplePhotoId };
  await shop.database.write((transaction) => storeDraft(transaction, draft));
  await runLaunchMaintenance(shop);
  expect(await shop.listFiles()).toEqual([samplePhotoId]);
});

test('a draft photo that an order took is kept', async () => {
  const shop = await openShop();
  const photoId = await shop.takePhoto(DRAFT_OWNER_KEY);
  await shop.attachPhoto(photoId);
  await runLaunchMaintenance(shop);
  expect(await shop.listFiles()).toEqual([photoId]);
});

test('files of a staff job, which have no photo record, are kept', async () => {
  const shop = await openShop();
  const photoId = await shop.takePhoto('job-1');
  await runLaunchMaintenance(shop);
  expect(await shop.listFiles()).toEqual([photoId]);
});

test('a photo picked while the app was ended goes to its own order, once', async () => {
  const shop = await openShop();
  await shop.database.write((transaction) =>
    writeSetting(transaction, OPEN_PICKER_SETTING, { ownerKey: 'order-1', kind: 'finished' }),
  );
  shop.services.imagePicker.pendingImageUri = PICKED_IMAGE_URI;
  await runLaunchMaintenance(shop);

  const kinds = [];
  for (const ownerKey of ['order-2', 'order-1', 'order-1']) {
    const photo = await shop.database.write((transaction) =>
      claimRecoveredPhoto(transaction, ownerKey),
    );
    kinds.push(photo?.kind);
  }
  expect(kinds).toEqual([undefined, 'finished', undefined]);
});
