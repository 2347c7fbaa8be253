import type { DeviceSetting } from './deviceSetting';
import type { ShopRelation } from './incomingShop';
import type { SuffixClaims } from './numberSuffix';
import type { VersionedRecord } from './records';

/** This device's part in iCloud sync. It outlives turning sync off. */
export interface SyncMembership {
  deviceId: string;
  accountId: string;
  claims: SuffixClaims;
  /** The order-number suffix in this device's latest file. Null before its first file. */
  announcedSuffix: string | null;
  /** The number of files that this device's latest full export needed. */
  fullExportFileCount: number;
}

/** A shop that another device has put in iCloud. */
export interface CloudShop {
  record: VersionedRecord;
  relation: ShopRelation;
}

/** How the latest sync run ended. */
export type SyncOutcome =
  | 'synced'
  | 'downloading'
  | 'uploading'
  | 'unreadable_file'
  | 'newer_format'
  | 'other_shop'
  | 'storage_full'
  | 'signed_out'
  | 'account_changed'
  | 'failed';

export interface SyncReport {
  /** Null until a run has ended. */
  outcome: SyncOutcome | null;
  lastSyncedAt: number | null;
  /** From 0 to 1 while many files are being transferred. */
  progress: number | null;
  otherShop: CloudShop | null;
}

export const SYNC_MEMBERSHIP_SETTING: DeviceSetting<SyncMembership | null> = {
  key: 'icloudMembership',
  defaultValue: null,
};

export const SYNC_REPORT_SETTING: DeviceSetting<SyncReport> = {
  key: 'icloudReport',
  defaultValue: { outcome: null, lastSyncedAt: null, progress: null, otherShop: null },
};

export type SyncState = SyncOutcome | 'off' | 'plan_lapsed' | 'first_sync' | 'syncing';

export interface SyncStatus extends Omit<SyncReport, 'outcome'> {
  state: SyncState;
  pendingCount: number;
  numberSuffix: string;
  /** Whether this device has written or read files that may still be in iCloud. */
  hasCloudCopy: boolean;
}

interface SyncFacts {
  isEnabled: boolean;
  hasPro: boolean;
  pendingCount: number;
  report: SyncReport;
}

const WORKING_STATES: readonly SyncState[] = [
  'synced',
  'syncing',
  'first_sync',
  'downloading',
  'uploading',
];

/** A first sync always finishes, so a new phone gets the book back even after the plan ended. */
export function isPausedByPlan({ hasPro, report }: Pick<SyncFacts, 'hasPro' | 'report'>): boolean {
  return !hasPro && report.lastSyncedAt !== null;
}

export function getSyncState(facts: SyncFacts): SyncState {
  const { outcome, lastSyncedAt, progress } = facts.report;
  if (!facts.isEnabled) return 'off';
  if (isPausedByPlan(facts)) return 'plan_lapsed';
  if (outcome !== null && !isSyncWorking(outcome)) return outcome;
  if (lastSyncedAt === null) return 'first_sync';
  if (outcome === null || progress !== null || facts.pendingCount > 0) return 'syncing';
  return outcome;
}

/** False when sync is off, paused or needs the owner's attention. */
export function isSyncWorking(state: SyncState): boolean {
  return WORKING_STATES.includes(state);
}
