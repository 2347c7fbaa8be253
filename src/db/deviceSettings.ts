import type { DeviceSetting } from '../domain/deviceSetting';
import type { Reader, Topic, Transaction } from './database';

export function getSettingTopic(setting: DeviceSetting<unknown>): Topic {
  return `setting:${setting.key}`;
}

export async function readSetting<Value>(
  reader: Reader,
  setting: DeviceSetting<Value>,
): Promise<Value> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM device_settings WHERE key = ?',
    [setting.key],
  );
  return row ? JSON.parse(row.value) : setting.defaultValue;
}

export async function writeSetting<Value>(
  transaction: Transaction,
  setting: DeviceSetting<Value>,
  value: Value,
): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO device_settings (key, value) VALUES (?, ?)', [
    setting.key,
    JSON.stringify(value),
  ]);
  transaction.markChanged(getSettingTopic(setting));
}
