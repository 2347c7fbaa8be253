import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppInfo, CrashMonitor } from '../diagnostics';

const LISTENER_TIMEOUT_MS = 1000;

export const appInfo: AppInfo = {
  version: Constants.expoConfig?.version ?? '0.0.0',
  platform: Platform.OS === 'android' ? 'android' : 'ios',
};

export const crashMonitor: CrashMonitor = {
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      const timeout = new Promise((resolve) => setTimeout(resolve, LISTENER_TIMEOUT_MS));
      void Promise.race([listener(error), timeout]).finally(() => defaultHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
