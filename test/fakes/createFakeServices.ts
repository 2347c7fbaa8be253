import { randomUUID } from 'node:crypto';

import type { Language } from '../../src/domain/language';
import type { Services } from '../../src/services/services';
import {
  createFakeAppStateMonitor,
  createFakeClipboard,
  createFakeClock,
  createFakeFileSharer,
  createFakeHaptics,
  createFakeLinkOpener,
  createFakeNetworkMonitor,
  createFakePrinter,
  createFakeSecureStorage,
} from './device';
import { createNodeServerConnection } from './nodeServerConnection';
import { createNodeSqlDriver } from './nodeSqlDriver';
import {
  createFakeFlowerRecognizer,
  createFakeImagePicker,
  createFakePhotoStorage,
  createFakeTextRecognizer,
} from './photos';
import { createFakeBackgroundTaskScheduler } from './backgroundTaskScheduler';
import { createFakeNotificationScheduler } from './notificationScheduler';
import { createFakeServerConnection } from './serverConnection';
import { createFakeDocumentStorage } from './documentStorage';
import { createFakeBilling } from './billing';
import { createFakeAppSwitcherGuard, createFakeBiometricAuthenticator } from './appLock';
import { createFakeAppInfo, createFakeCrashMonitor } from './diagnostics';
import { createSystemUiMonitor } from '../../src/services/systemUiMonitor';
import { createFakeWidgetPublisher } from './widgetPublisher';
import { createFakeCloudStorage } from './cloudStorage';

/** Monday 18 October 2027, 09:41 in Vietnam. */
export const TEST_TIME = Date.parse('2027-10-18T09:41:00+07:00');

export interface FakeServiceOptions {
  now?: number;
  language?: Language;
  /** In memory by default. */
  databasePath?: string;
  /** The staff server. Without it the app has no server address. */
  serverUrl?: string;
}

/** The return type is inferred, so tests can reach each fake's controls. */
export function createFakeServices({
  now = TEST_TIME,
  language = 'en',
  databasePath,
  serverUrl,
}: FakeServiceOptions = {}) {
  const clock = createFakeClock(now);
  const networkMonitor = createFakeNetworkMonitor();
  return {
    appStateMonitor: createFakeAppStateMonitor(),
    clipboard: createFakeClipboard(),
    clock,
    DateTimePicker: (() => null) as Services['DateTimePicker'],
    deviceLocale: { getLanguageCodes: () => [language], getRegionCode: () => 'VN' },
    fileSharer: createFakeFileSharer(),
    haptics: createFakeHaptics(),
    idGenerator: { createId: (): string => randomUUID() },
    linkOpener: createFakeLinkOpener(),
    networkMonitor,
    secureStorage: createFakeSecureStorage(),
    splashScreen: { hide: () => undefined },
    sqlDriver: createNodeSqlDriver(databasePath),
    viewCapturer: { capturePng: async () => 'file:///cache/capture.png' },
    flowerRecognizer: createFakeFlowerRecognizer(),
    textRecognizer: createFakeTextRecognizer(),
    imagePicker: createFakeImagePicker(),
    photoStorage: createFakePhotoStorage(),
    backgroundTaskScheduler: createFakeBackgroundTaskScheduler(),
    notificationScheduler: createFakeNotificationScheduler(clock),
    serverConnection: createFakeServerConnection(
      networkMonitor,
      createNodeServerConnection(serverUrl),
    ),
    documentStorage: createFakeDocumentStorage(),
    billing: createFakeBilling(clock),
    biometricAuthenticator: createFakeBiometricAuthenticator(),
    appSwitcherGuard: createFakeAppSwitcherGuard(),
    appInfo: createFakeAppInfo(),
    crashMonitor: createFakeCrashMonitor(),
    systemUiMonitor: createSystemUiMonitor(),
    widgetPublisher: createFakeWidgetPublisher(clock),
    printer: createFakePrinter(),
    cloudStorage: createFakeCloudStorage(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
