import { APP_LOCK_SETTING } from '../domain/appLock';
import {
  ENTITLEMENT_SETTING,
  hasPro,
  LAPSE_NOTICE_SETTING,
  type Entitlement,
} from '../domain/entitlement';
import type { Reader, Transaction } from './database';
import { getSettingTopic, readSetting, writeSetting } from './deviceSettings';

export const ENTITLEMENT_TOPIC = getSettingTopic(ENTITLEMENT_SETTING);

export async function readHasPro(reader: Reader, now: number): Promise<boolean> {
  return hasPro(await readSetting(reader, ENTITLEMENT_SETTING), now);
}

/** Stores `entitlement`, or null once it has run out, and applies a lapse or a return of Pro. */
export async function saveEntitlement(
  transaction: Transaction,
  entitlement: Entitlement | null,
): Promise<void> {
  const previous = await readSetting(transaction, ENTITLEMENT_SETTING);
  const current = hasPro(entitlement, transaction.now) ? entitlement : null;
  if (previous?.planId === current?.planId && previous?.expiresAt === current?.expiresAt) return;

  await writeSetting(transaction, ENTITLEMENT_SETTING, current);
  await writeSetting(transaction, LAPSE_NOTICE_SETTING, current === null);
  if (current && (await readSetting(transaction, APP_LOCK_SETTING)) === 'paused') {
    await writeSetting(transaction, APP_LOCK_SETTING, 'on');
  }
}
