import type { Services } from '../services';
import { trackSystemUi } from '../trackSystemUi';
import { clock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import {
  appStateMonitor,
  clipboard,
  deviceLocale,
  haptics,
  idGenerator,
  linkOpener,
  splashScreen,
} from './device';
import { fileSharer } from './fileSharer';
import { createNetworkMonitor } from './networkMonitor';
import { secureStorage } from './secureStorage';
import { sqlDriver } from './sqlDriver';
import { viewCapturer } from './viewCapturer';
import { flowerRecognizer, textRecognizer } from './recognizers';
import { imagePicker } from './imagePicker';
import { photoStorage } from './photoStorage';
import { backgroundTaskScheduler } from './backgroundTaskScheduler';
import { createNotificationScheduler } from './notificationScheduler';
import { createServerConnection } from './serverConnection';
import { documentStorage } from './documentStorage';
import { createBilling } from './billing';
import { appSwitcherGuard, biometricAuthenticator } from './appLock';
import { appInfo, crashMonitor } from './diagnostics';
import { createSystemUiMonitor } from '../systemUiMonitor';
import { createWidgetPublisher } from './widgetPublisher';
import { printer } from './printer';
import { cloudStorage } from './cloudStorage';

export function createNativeServices(): Services {
  return trackSystemUi({
    appStateMonitor,
    clipboard,
    clock,
    DateTimePicker,
    deviceLocale,
    fileSharer,
    haptics,
    idGenerator,
    linkOpener,
    networkMonitor: createNetworkMonitor(),
    secureStorage,
    splashScreen,
    sqlDriver,
    viewCapturer,
    flowerRecognizer,
    textRecognizer,
    imagePicker,
    photoStorage,
    backgroundTaskScheduler,
    notificationScheduler: createNotificationScheduler(),
    serverConnection: createServerConnection(process.env.EXPO_PUBLIC_SERVER_URL),
    documentStorage,
    billing: createBilling(),
    biometricAuthenticator,
    appSwitcherGuard,
    appInfo,
    crashMonitor,
    systemUiMonitor: createSystemUiMonitor(),
    widgetPublisher: createWidgetPublisher(),
    printer,
    cloudStorage,
  });
}
