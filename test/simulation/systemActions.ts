import { purgeDeletedOrders } from '../../src/db/purge';
import { DAY_MS } from '../../src/domain/dates';
import { createBackup } from '../../src/sync/backup/createBackup';
import { restoreBackup } from '../../src/sync/backup/restoreBackup';
import { startFullExport } from '../../src/sync/icloud/exportChanges';
import { runSync } from '../../src/sync/icloud/runSync';
import type { Action } from './userActions';

/** Keeps a run shorter than the time for which iCloud retains a purged order's photos. */
const MAX_SKIPPED_MONTH_COUNT = 2;
const INTERRUPTION_MESSAGE = 'Simulated interruption.';

export const syncDevice: Action = async ({ random }, device) => {
  device.replica.transferFiles(random.pickItem([0, 0.5, 1]));
  await runSync(device);
  device.replica.transferFiles(random.pickItem([0, 0.5, 1]));
};

/** Fails one SQL statement of a run, which rolls back the same work as a killed process loses. */
export const interruptSync: Action = async (world, device) => {
  let remainingCount = world.random.nextInteger(1, 120);
  device.sqlDriver.onStatement = () => {
    remainingCount -= 1;
    if (remainingCount === 0) throw new Error(INTERRUPTION_MESSAGE);
  };
  try {
    await syncDevice(world, device);
  } catch (error) {
    if ((error as Error).message !== INTERRUPTION_MESSAGE) throw error;
  }
  device.sqlDriver.onStatement = undefined;
};

export const purgeOrders: Action = async (_world, { database, services }) => {
  await database.write((transaction) => purgeDeletedOrders(transaction, services.photoStorage));
};

export const skipMonth: Action = async (world, device) => {
  if (world.skippedMonthCount === MAX_SKIPPED_MONTH_COUNT) return;
  world.skippedMonthCount += 1;
  world.devices.forEach(({ clock }) => clock.advanceTime(31 * DAY_MS));
  await purgeOrders(world, device);
};

export const compactFiles: Action = (_world, device) => device.database.write(startFullExport);

export const duplicateFile: Action = async ({ drive }) => drive.duplicateFile();

export const saveBackup: Action = async ({ backups }, device) => {
  const { uri } = await createBackup(device, { hasPhotos: true });
  const content = device.services.documentStorage.files.get(uri);
  if (content) backups.push(content);
};

/** Restores any earlier backup of any device. */
export const restoreOldBackup: Action = async ({ backups, random }, device) => {
  if (backups.length === 0) return;
  const { documentStorage } = device.services;
  documentStorage.queueDocument(random.pickItem(backups));
  await restoreBackup(device, { uri: String(await documentStorage.pickDocument()) });
};
