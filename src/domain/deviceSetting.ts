import type { Language } from './language';

/** A JSON value that stays on this device. Backup and sync never carry it. */
export interface DeviceSetting<Value> {
  key: string;
  defaultValue: Value;
}

/** Null follows the device language. */
export const LANGUAGE_SETTING: DeviceSetting<Language | null> = {
  key: 'language',
  defaultValue: null,
};

export const ORDER_NUMBER_SUFFIX_SETTING: DeviceSetting<string> = {
  key: 'orderNumberSuffix',
  defaultValue: '',
};
