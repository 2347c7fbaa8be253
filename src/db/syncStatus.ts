import {
  getSyncState,
  SYNC_MEMBERSHIP_SETTING,
  SYNC_REPORT_SETTING,
  type SyncMembership,
  type SyncReport,
  type SyncStatus,
} from '../domain/cloudSync';
import { ORDER_NUMBER_SUFFIX_SETTING } from '../domain/deviceSetting';
import type { Reader, Transaction } from './database';
import { readSetting, writeSetting } from './deviceSettings';
import { countPendingChanges, isTransportEnabled } from './pendingChanges';

export async function querySyncStatus(reader: Reader, hasPro: boolean): Promise<SyncStatus> {
  const isEnabled = await isTransportEnabled(reader, 'icloud');
  const pendingCount = await countPendingChanges(reader, 'icloud');
  const report = await readSetting(reader, SYNC_REPORT_SETTING);
  const { outcome, ...details } = report;
  return {
    ...details,
    state: getSyncState({ isEnabled, hasPro, pendingCount, report }),
    pendingCount,
    numberSuffix: await readSetting(reader, ORDER_NUMBER_SUFFIX_SETTING),
    hasCloudCopy: (await reader.query('SELECT 1 FROM sync_files LIMIT 1')).length > 0,
  };
}

export async function updateSyncReport(
  transaction: Transaction,
  update: Partial<SyncReport>,
): Promise<void> {
  const report = await readSetting(transaction, SYNC_REPORT_SETTING);
  await writeSetting(transaction, SYNC_REPORT_SETTING, { ...report, ...update });
}

/** Stops a sync run that is in progress when the owner turns sync off. */
export async function assertSyncEnabled(reader: Reader): Promise<void> {
  if (!(await isTransportEnabled(reader, 'icloud'))) throw new Error('iCloud sync is disabled.');
}

export async function getMembership(reader: Reader): Promise<SyncMembership> {
  const membership = await readSetting(reader, SYNC_MEMBERSHIP_SETTING);
  if (!membership) throw new Error('getMembership was called before sync was first enabled.');
  return membership;
}

export async function updateMembership(
  transaction: Transaction,
  update: Partial<SyncMembership>,
): Promise<void> {
  const membership = await getMembership(transaction);
  await writeSetting(transaction, SYNC_MEMBERSHIP_SETTING, { ...membership, ...update });
}
