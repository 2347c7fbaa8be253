import type { DeviceSetting } from './deviceSetting';

/** After Pro lapses, `on` becomes `paused` at the next unlock, and `on` again when Pro returns. */
export type AppLockMode = 'off' | 'on' | 'paused';

export const APP_LOCK_SETTING: DeviceSetting<AppLockMode> = { key: 'appLock', defaultValue: 'off' };
