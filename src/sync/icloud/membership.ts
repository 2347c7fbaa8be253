import type { Transaction } from '../../db/database';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { adoptShop, queryShopRelation } from '../../db/incomingShop';
import { disableTransport, enableTransport } from '../../db/pendingChanges';
import { deleteSyncPathsByPrefix } from '../../db/syncFiles';
import { updateSyncReport } from '../../db/syncStatus';
import {
  SYNC_MEMBERSHIP_SETTING,
  SYNC_REPORT_SETTING,
  type CloudShop,
  type SyncMembership,
} from '../../domain/cloudSync';
import type { VersionedRecord } from '../../domain/records';
import type { CloudStorage } from '../../services/cloudStorage';
import type { SyncContext } from '../syncContext';
import { listSyncFiles, readSyncFile, type ListedFile } from './cloudFiles';
import { startFullExport } from './exportChanges';
import { recordSuffixClaim, type SuffixClaim } from './suffixClaims';
import { PHOTOS_DIRECTORY, RECORDS_DIRECTORY, type SyncFile } from './syncFormat';
import { runWithSyncLock } from './syncLock';

const DEVICE_ID_KEY = 'icloudDeviceId';
const DISCOVERY_TIMEOUT_MS = 10_000;

class AccountError extends Error {
  constructor(readonly code: 'signed_out' | 'account_changed') {
    super(`The iCloud account cannot be used: ${code}.`);
    this.name = 'AccountError';
  }
}

export interface DiscoveredShop extends CloudShop {
  claims: SuffixClaim[];
}

/** Reads one file of each device. Returns null when iCloud holds no readable shop. */
export async function discoverShop(context: SyncContext): Promise<DiscoveredShop | null> {
  const { cloudStorage } = context.services;
  if ((await cloudStorage.getAccountId()) === null) return null;
  const files = await listSyncFiles(cloudStorage);

  const shops: VersionedRecord[] = [];
  const claims: SuffixClaim[] = [];
  for (const deviceId of new Set(files.map((file) => file.deviceId))) {
    const deviceFiles = files.filter((file) => file.deviceId === deviceId);
    const content = await readFirstIntactFile(cloudStorage, deviceFiles);
    if (!content) continue;
    shops.push(content.shop);
    claims.push({ deviceId, suffix: content.numberSuffix });
  }
  const [record] = shops.sort((a, b) => Number(a.fields.createdAt) - Number(b.fields.createdAt));
  if (!record) return null;
  const relation = await context.database.read((reader) => queryShopRelation(reader, record));
  return { record, relation, claims };
}

/** Waits for one download at most, and after that takes only a file that is already here. */
async function readFirstIntactFile(
  cloudStorage: CloudStorage,
  files: readonly ListedFile[],
): Promise<SyncFile | null> {
  let timeoutMs = DISCOVERY_TIMEOUT_MS;
  for (const { path } of files) {
    const content = await readSyncFile(cloudStorage, path, timeoutMs);
    if (content === 'downloading') timeoutMs = 0;
    if (typeof content !== 'string') return content;
  }
  return null;
}

/** Turns sync on for the signed-in account, and adopts `shop` unless it is this device's already. */
export function enableSync(
  context: SyncContext,
  shop: DiscoveredShop | null = null,
): Promise<void> {
  return runWithSyncLock(context.database, async () => {
    const accountId = await getSignedInAccountId(context);
    const membership = await loadMembership(context, accountId);
    await context.database.write(async (transaction) => {
      if (shop && shop.relation !== 'same_shop')
        await adoptShop(transaction, shop.record, 'icloud');
      await writeSetting(transaction, SYNC_REPORT_SETTING, SYNC_REPORT_SETTING.defaultValue);
      await joinAccount(transaction, membership);
      for (const claim of shop?.claims ?? []) {
        if (claim.deviceId !== membership.deviceId) await recordSuffixClaim(transaction, claim);
      }
      transaction.markChanged('sync');
    });
  });
}

/** Accepts the other shop that a sync run has reported. */
export function combineWithCloudShop({ database }: SyncContext, shop: CloudShop): Promise<void> {
  return runWithSyncLock(database, () =>
    database.write(async (transaction) => {
      await adoptShop(transaction, shop.record, 'icloud');
      await updateSyncReport(transaction, { outcome: null, otherShop: null });
      transaction.markChanged('sync');
    }),
  );
}

/** Keeps this device's records, its suffix and the iCloud copy. A run stops at its next file. */
export function disableSync({ database }: SyncContext): Promise<void> {
  return database.write(async (transaction) => {
    await disableTransport(transaction, 'icloud');
    await updateSyncReport(transaction, { outcome: null, progress: null, otherShop: null });
  });
}

/** Turns sync off and deletes every device's files. A device that still syncs exports again. */
export async function removeCloudCopy(context: SyncContext): Promise<void> {
  const { database, services } = context;
  const accountId = await getSignedInAccountId(context);
  const membership = await database.read((reader) => readSetting(reader, SYNC_MEMBERSHIP_SETTING));
  // The files of another account may be somebody else's shop.
  if (membership && membership.accountId !== accountId) throw new AccountError('account_changed');
  await disableSync(context);
  await runWithSyncLock(database, async () => {
    await services.cloudStorage.deletePath(RECORDS_DIRECTORY);
    await services.cloudStorage.deletePath(PHOTOS_DIRECTORY);
    await database.write(async (transaction) => {
      await deleteSyncPathsByPrefix(transaction, '');
      await updateSyncReport(transaction, { lastSyncedAt: null });
    });
  });
}

/**
 * Returns the stored membership, or a new one for a first use, another account or a database that
 * a system backup copied here. Such a copy lacks the device id, which is in device-only storage.
 */
export async function loadMembership(
  { database, services }: SyncContext,
  accountId: string,
): Promise<SyncMembership> {
  const stored = await database.read((reader) => readSetting(reader, SYNC_MEMBERSHIP_SETTING));
  const storedDeviceId = await services.secureStorage.getItem(DEVICE_ID_KEY);
  if (stored?.deviceId === storedDeviceId && stored.accountId === accountId) return stored;

  const deviceId = services.idGenerator.createId();
  await services.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return { deviceId, accountId, claims: {}, announcedSuffix: null, fullExportFileCount: 0 };
}

/** Stores `membership` and exports everything, since changes are not tracked while sync is off. */
export async function joinAccount(
  transaction: Transaction,
  membership: SyncMembership,
): Promise<void> {
  const previous = await readSetting(transaction, SYNC_MEMBERSHIP_SETTING);
  // A new device id reads every file again, to learn which suffixes are taken.
  if (previous?.deviceId !== membership.deviceId) await deleteSyncPathsByPrefix(transaction, '');
  await writeSetting(transaction, SYNC_MEMBERSHIP_SETTING, membership);
  await enableTransport(transaction, 'icloud');
  await startFullExport(transaction);
}

async function getSignedInAccountId({ services }: SyncContext): Promise<string> {
  const accountId = await services.cloudStorage.getAccountId();
  if (accountId === null) throw new AccountError('signed_out');
  return accountId;
}
