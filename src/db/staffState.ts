import type { JobList } from '../api/jobs/jobs.types';
import type { ShopRegistration, StaffList } from '../api/staff/staff.types';
import type { DeviceSetting } from '../domain/deviceSetting';
import type { Language } from '../domain/language';
import { SERVER_REACHABILITY_SETTING } from '../domain/staffSession';
import type { Transaction } from './database';
import { writeSetting } from './deviceSettings';
import { disableTransport } from './pendingChanges';

/** The server's last job list, plus the outcomes that arrived since. `revision` counts those. */
export const JOB_LIST_SETTING: DeviceSetting<(JobList & { revision: number }) | null> = {
  key: 'staffJobList',
  defaultValue: null,
};

export const STAFF_LIST_SETTING: DeviceSetting<StaffList | null> = {
  key: 'staffList',
  defaultValue: null,
};

export const EVENT_CURSOR_SETTING: DeviceSetting<number> = {
  key: 'staffEventCursor',
  defaultValue: 0,
};

/** Null until the backlog from before the sign-in has been fetched. */
export const NOTIFICATION_CURSOR_SETTING: DeviceSetting<number | null> = {
  key: 'staffNotificationCursor',
  defaultValue: null,
};

export const REGISTERED_SHOP_SETTING: DeviceSetting<ShopRegistration | null> = {
  key: 'staffRegisteredShop',
  defaultValue: null,
};

export const REGISTERED_LANGUAGE_SETTING: DeviceSetting<Language | null> = {
  key: 'staffRegisteredLanguage',
  defaultValue: null,
};

const SETTINGS: DeviceSetting<unknown>[] = [
  JOB_LIST_SETTING,
  STAFF_LIST_SETTING,
  EVENT_CURSOR_SETTING,
  NOTIFICATION_CURSOR_SETTING,
  REGISTERED_SHOP_SETTING,
  REGISTERED_LANGUAGE_SETTING,
  SERVER_REACHABILITY_SETTING,
];

const TABLE_NAMES = [
  'staff_outbox',
  'published_jobs',
  'deferred_staff_events',
  'staff_photo_downloads',
  'staff_notifications',
];

/** Deletes all that this device holds from or for the staff server, apart from the session. */
export async function clearStaffState(transaction: Transaction): Promise<void> {
  for (const setting of SETTINGS) await writeSetting(transaction, setting, setting.defaultValue);
  for (const tableName of TABLE_NAMES) await transaction.run(`DELETE FROM ${tableName}`);
  await disableTransport(transaction, 'staff');
  transaction.markChanged('staff');
}
