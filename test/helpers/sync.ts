import type { Database } from '../../src/db/database';
import { mergeChange } from '../../src/domain/merge';
import type { Change, LocalChange, VersionedRecord } from '../../src/domain/records';
import { createBackup } from '../../src/sync/backup/createBackup';
import { discoverShop, enableSync } from '../../src/sync/icloud/membership';
import { runSync } from '../../src/sync/icloud/runSync';
import { openTestDatabase } from './database';
import { grantPro } from './pro';
import { buildCustomer, buildOrder, buildPayment, buildShop } from './records';

export type TestDevice = Awaited<ReturnType<typeof openTestDatabase>>;

export const PHOTO_ID = 'photo-1';

export function buildPhoto(id = PHOTO_ID): LocalChange {
  const fields = { remoteKey: null, takenBy: null, createdAt: 1, deletedAt: null };
  return { type: 'photo', id, fields: { ...fields, orderId: 'order-1', kind: 'finished' } };
}

/** One shop, customer, order, payment and photo record. */
export function buildBook(): LocalChange[] {
  const payment = buildPayment({ id: 'payment-1' });
  return [buildShop(), buildCustomer(), buildOrder(), payment, buildPhoto()];
}

/** Returns `change` as another device would send it, with `version` on every field. */
export function withVersion(change: LocalChange, version: number): VersionedRecord {
  return mergeChange(undefined, change, version);
}

export async function queryColumn(database: Database, statement: string): Promise<unknown[]> {
  const rows = await database.read((reader) => reader.query<object>(statement));
  return rows.map((row) => Object.values(row)[0]);
}

export async function readBackupBytes(device: TestDevice, hasPhotos = true): Promise<Uint8Array> {
  const { uri } = await createBackup(device, { hasPhotos });
  return device.services.documentStorage.files.get(uri)!;
}

/** Returns the URI that the document picker gives for `content`. */
export async function pickBytes(device: TestDevice, content: Uint8Array): Promise<string> {
  device.services.documentStorage.queueDocument(content);
  return (await device.services.documentStorage.pickDocument())!;
}

/** Opens a device with Pro, on the iCloud account of `other` when that is given. */
export async function openProDevice(
  changes: readonly Change[] = [],
  other?: TestDevice,
): Promise<TestDevice> {
  const device = await openTestDatabase(changes);
  await grantPro(device);
  if (other) device.services.cloudStorage.files = other.services.cloudStorage.files;
  return device;
}

/** Turns sync on, adopting any shop that is in iCloud, and runs it once. */
export async function joinSync(device: TestDevice): Promise<TestDevice> {
  await enableSync(device, await discoverShop(device));
  await runSync(device);
  return device;
}

/** Two devices that share the book of `buildBook`. */
export async function openSyncedPair(): Promise<[TestDevice, TestDevice]> {
  const first = await joinSync(await openProDevice(buildBook()));
  const second = await joinSync(await openProDevice([], first));
  await runSync(first);
  return [first, second];
}

export async function syncInTurn(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await runSync(device);
}
