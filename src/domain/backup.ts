import { DAY_MS } from './dates';
import type { DeviceSetting } from './deviceSetting';
import type { ShopRelation } from './incomingShop';

export const PROMPT_MIN_ORDER_COUNT = 20;
const RECENT_BACKUP_AGE_MS = 14 * DAY_MS;
const PROMPT_SNOOZE_MS = 7 * DAY_MS;

/** Below the 4 GiB and 65,535 entries that a zip file without Zip64 can hold. */
export const MAX_BACKUP_GIGABYTES = 3;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1e9;
export const MAX_BACKUP_ENTRY_COUNT = 65_000;

export const LAST_BACKUP_SETTING: DeviceSetting<number | null> = {
  key: 'lastBackupAt',
  defaultValue: null,
};

export const PROMPT_DISMISSED_SETTING: DeviceSetting<number | null> = {
  key: 'backupPromptDismissedAt',
  defaultValue: null,
};

export const BACKUP_ERROR_CODES = [
  'not_a_backup',
  'truncated',
  'corrupt',
  'newer_format',
  'too_large',
  'unsafe_path',
] as const;

export type BackupErrorCode = (typeof BACKUP_ERROR_CODES)[number];

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}

/** Deleted records and voided payments are not counted. */
export interface BookCounts {
  orderCount: number;
  customerCount: number;
  paymentCount: number;
  photoCount: number;
}

export interface BackupPreview extends BookCounts {
  shopName: string;
  currency: string;
  createdAt: number;
  shopRelation: ShopRelation;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export interface PromptFacts {
  orderCount: number;
  isSyncWorking: boolean;
  lastBackupAt: number | null;
  dismissedAt: number | null;
}

export function isBackupRecent(lastBackupAt: number | null, now: number): boolean {
  return isWithinDuration(lastBackupAt, now, RECENT_BACKUP_AGE_MS);
}

export function isBackupPromptDue(facts: PromptFacts, now: number): boolean {
  return (
    facts.orderCount >= PROMPT_MIN_ORDER_COUNT &&
    !facts.isSyncWorking &&
    !isBackupRecent(facts.lastBackupAt, now) &&
    !isWithinDuration(facts.dismissedAt, now, PROMPT_SNOOZE_MS)
  );
}

/** A time far in the future came from a wrong clock, and must not silence the prompt. */
function isWithinDuration(time: number | null, now: number, durationMs: number): boolean {
  return time !== null && Math.abs(now - time) < durationMs;
}
