import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AppState as NativeAppState, Linking, type AppStateStatus } from 'react-native';

import { createTimeOrderedUuid } from '../../domain/recordId';
import type {
  AppState,
  AppStateMonitor,
  Clipboard,
  DeviceLocale,
  Haptics,
  IdGenerator,
  LinkOpener,
  SplashScreen,
} from '../device';

export const idGenerator: IdGenerator = {
  createId: () => createTimeOrderedUuid(Date.now(), randomUUID()),
};

export const splashScreen: SplashScreen = { hide };

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  getRegionCode: () => getLocales()[0].regionCode,
};

function convertAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appStateMonitor: AppStateMonitor = {
  getState: () => convertAppState(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(convertAppState(status)),
    );
    return () => subscription.remove();
  },
};

export const haptics: Haptics = {
  playTick() {
    // The promise rejects on a device without a vibrator, where no tick is the right result.
    selectionAsync().catch(() => undefined);
  },
};

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};

export const linkOpener: LinkOpener = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
