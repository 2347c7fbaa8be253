import { createJpegBytes } from '../../test/fakes/photos';
import { writeChanges } from '../../test/helpers/database';
import { openSyncedPair, PHOTO_ID, queryColumn, type TestDevice } from '../../test/helpers/sync';
import { MINUTE_MS } from '../domain/dates';
import { runSync } from '../sync/icloud/runSync';
import { getCloudPhotoPath } from '../sync/icloud/syncFormat';
import { CHANGE_DELAY_MS, startCloudSync, TRANSFER_RETRY_MS } from './syncProcess';

let device: TestDevice;
let otherDevice: TestDevice;
let stopSync: () => void;

beforeEach(async () => {
  [device, otherDevice] = await openSyncedPair();
  jest.useFakeTimers();
  stopSync = startCloudSync(device);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

async function editNote({ database }: TestDevice, note: string): Promise<void> {
  await writeChanges(database, [{ type: 'order', id: 'order-1', fields: { note } }]);
}

async function readNotesAfter(durationMs: number): Promise<unknown[]> {
  await jest.advanceTimersByTimeAsync(durationMs);
  return queryColumn(device.database, 'SELECT note FROM orders');
}

test('sends a burst of edits in one file', async () => {
  const { files } = device.services.cloudStorage;
  const fileCount = files.size;

  await editNote(device, 'First');
  await editNote(device, 'Second');
  await jest.advanceTimersByTimeAsync(2 * CHANGE_DELAY_MS);

  expect(files.size).toBe(fileCount + 1);
});

test('imports on returning to the foreground', async () => {
  await editNote(otherDevice, 'Remote');
  await runSync(otherDevice);

  device.services.appStateMonitor.setState('active');

  expect(await readNotesAfter(0)).toEqual(['Remote']);
});

test('checks again for a file that is downloading', async () => {
  const { cloudStorage, clock } = device.services;
  await editNote(otherDevice, 'Remote');
  await runSync(otherDevice);
  cloudStorage.remotePaths = new Set(cloudStorage.files.keys());
  clock.advanceTime(MINUTE_MS);
  expect(await readNotesAfter(0)).toEqual([null]);

  cloudStorage.remotePaths.clear();

  expect(await readNotesAfter(TRANSFER_RETRY_MS)).toEqual(['Remote']);
});

test('downloads a requested photo once its file reaches iCloud', async () => {
  const { cloudStorage, photoStorage, clock } = device.services;
  photoStorage.requestPhoto(PHOTO_ID);
  await jest.advanceTimersByTimeAsync(0);

  cloudStorage.files.set(getCloudPhotoPath(PHOTO_ID), createJpegBytes(PHOTO_ID));
  clock.advanceTime(MINUTE_MS);
  await jest.advanceTimersByTimeAsync(0);

  expect(await photoStorage.listPhotoIds()).toEqual([PHOTO_ID]);
});
