import { screen, waitFor } from '@testing-library/react-native';

import { clearDraft } from '../../src/db/orderDraft';
import { writeSetting } from '../../src/db/deviceSettings';
import { addPhoto } from '../../src/db/photos';
import { DRAFT_OWNER_KEY, OPEN_PICKER_SETTING } from '../../src/domain/photoCapture';
import { capturePhoto } from '../../src/store/photoFiles';
import { createJpegBytes, PICKED_IMAGE_URI } from '../fakes/photos';
import { findControl, tapControl, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp, type TestApp } from '../helpers/launchApp';
import { openScreen } from '../helpers/navigation';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';

const PHOTO_ID = 'photo-1';

async function openOrder(prepare?: (app: TestApp) => unknown): Promise<TestApp> {
  const app = await launchApp({ changes: [buildShop(), buildCustomer(), buildOrder()], prepare });
  await openScreen('OrderDetail', { orderId: 'order-1' });
  return app;
}

function addPhotoRecord({ database }: TestApp): Promise<void> {
  return database.write((transaction) =>
    addPhoto(transaction, { orderId: 'order-1', photoId: PHOTO_ID, kind: 'finished' }),
  );
}

async function addFinishedPhoto(app: TestApp): Promise<void> {
  await app.services.photoStorage.writeBytes(PHOTO_ID, createJpegBytes(PHOTO_ID));
  await addPhotoRecord(app);
}

async function takeFinishedPhoto(): Promise<void> {
  await tapControl('Add finished photo');
  await tapControl('Take a photo');
}

test('a photo from the camera fills its slot', async () => {
  await openOrder();
  await takeFinishedPhoto();
  expect(await findControl('View finished photo')).toBeOnTheScreen();
});

test('one tap opens the share sheet with the finished photo', async () => {
  const { services } = await openOrder(addFinishedPhoto);
  await tapControl('Send photo to customer');
  expect(services.fileSharer.sharedFiles).toEqual([
    {
      uri: services.photoStorage.getUri(PHOTO_ID, 'full'),
      mimeType: 'image/jpeg',
      title: 'Order #1',
    },
  ]);
});

test('replacing a photo leaves only the new file', async () => {
  const { services } = await openOrder(addFinishedPhoto);
  await tapControl('View finished photo');
  await tapControl('Replace');
  await tapControl('Choose from library');
  await waitUntilTextIsGone('Replace');
  expect(await services.photoStorage.listPhotoIds()).toEqual([expect.not.stringMatching(PHOTO_ID)]);
});

test('removing a photo asks first and empties the slot', async () => {
  await openOrder(addFinishedPhoto);
  await tapControl('View finished photo');
  await tapControl('Remove');
  await tapControl('Remove photo');
  expect(await findControl('Add finished photo')).toBeOnTheScreen();
});

test('denied camera access links to Settings', async () => {
  const { services } = await openOrder();
  services.imagePicker.result = { status: 'denied' };
  await takeFinishedPhoto();
  await screen.findByText('Camera access is off');
  await tapControl('Open Settings');
  await waitFor(() => expect(services.linkOpener.openedUrls).toEqual(['app-settings:']));
});

test.each([
  ['unreadable_image', /Couldn’t read that image/],
  ['storage_full', /The phone is out of space/],
] as const)('the failure %s is explained', async (failure, expectedMessage) => {
  const { services } = await openOrder();
  services.photoStorage.failure = failure;
  await takeFinishedPhoto();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a missing file is requested, and shows once it arrives', async () => {
  const { services } = await openOrder(addPhotoRecord);
  const listener = jest.fn();
  services.photoStorage.subscribe(listener);
  await tapControl('View finished photo');
  await screen.findByText(/isn’t on this phone/);
  await waitFor(() =>
    expect(listener).toHaveBeenCalledWith({ type: 'requested', photoId: PHOTO_ID }),
  );

  await services.photoStorage.writeBytes(PHOTO_ID, createJpegBytes(PHOTO_ID));
  expect(await screen.findByLabelText('Finished photo')).toBeOnTheScreen();
});

test('a photo taken while Android had ended the app reaches its slot', async () => {
  await openOrder(({ database, services }) => {
    services.imagePicker.pendingImageUri = PICKED_IMAGE_URI;
    return database.write((transaction) =>
      writeSetting(transaction, OPEN_PICKER_SETTING, { ownerKey: 'order-1', kind: 'delivery' }),
    );
  });
  expect(await findControl('View delivery photo')).toBeOnTheScreen();
});

test('a discarded draft leaves no files', async () => {
  const app = await openOrder();
  await capturePhoto(app, { source: 'camera', ownerKey: DRAFT_OWNER_KEY, kind: 'sample' });
  await app.database.write(clearDraft);
  await waitFor(async () => expect(await app.services.photoStorage.listPhotoIds()).toEqual([]));
});
