import { APP_LOCK_SETTING } from '../domain/appLock';
import type { Reader, Transaction } from './database';
import { getSettingTopic, readSetting, writeSetting } from './deviceSettings';
import { readHasPro } from './entitlement';

export const APP_LOCK_TOPIC = getSettingTopic(APP_LOCK_SETTING);

/** Stays true after Pro lapses, until the owner has unlocked once more. */
export async function readIsAppLockOn(reader: Reader): Promise<boolean> {
  return (await readSetting(reader, APP_LOCK_SETTING)) === 'on';
}

/** Call after a successful unlock. Returns whether it paused the lock. */
export async function pauseAppLockIfLapsed(transaction: Transaction): Promise<boolean> {
  if (await readHasPro(transaction, transaction.now)) return false;
  await writeSetting(transaction, APP_LOCK_SETTING, 'paused');
  return true;
}
