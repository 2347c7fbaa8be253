import {
  appStateMonitor,
  clipboard,
  deviceLocale,
  idGenerator,
  splashScreen,
} from '../../src/services/native/device';
import type { Services } from '../../src/services/services';
import { createFakeHaptics, createFakeLinkOpener } from '../../test/fakes/device';
import { TypedDateTimePicker } from '../../test/fakes/TypedDateTimePicker';
import { sharedOverrides } from '../sharedOverrides';
import { captureServices } from './captureServices';
import { createBrowserFileSharer } from './fileSharer';
import { browserSecureStorage } from './secureStorage';
import { browserViewCapturer } from './viewCapturer';
import { createFakeBackgroundTaskScheduler } from '../../test/fakes/backgroundTaskScheduler';
import { createFakeNotificationScheduler } from '../../test/fakes/notificationScheduler';
import { createBrowserDocumentStorage } from './documentStorage';
import {
  createFakeAppSwitcherGuard,
  createFakeBiometricAuthenticator,
} from '../../test/fakes/appLock';
import { createFakeAppInfo, createFakeCrashMonitor } from '../../test/fakes/diagnostics';
import { createSystemUiMonitor } from '../../src/services/systemUiMonitor';
import { createFakeWidgetPublisher } from '../../test/fakes/widgetPublisher';
import { browserPrinter } from './printer';
import { createBrowserCloudStorage } from './cloudStorage';

/** The browser preview's services. The type is inferred, so the panel can reach their controls. */
export const browserServices = {
  ...sharedOverrides,
  ...captureServices,
  appStateMonitor,
  clipboard,
  DateTimePicker: TypedDateTimePicker,
  deviceLocale,
  fileSharer: createBrowserFileSharer(),
  haptics: createFakeHaptics(),
  idGenerator,
  linkOpener: createFakeLinkOpener(),
  secureStorage: browserSecureStorage,
  splashScreen,
  viewCapturer: browserViewCapturer,
  backgroundTaskScheduler: createFakeBackgroundTaskScheduler(),
  notificationScheduler: createFakeNotificationScheduler(sharedOverrides.clock),
  documentStorage: createBrowserDocumentStorage(),
  biometricAuthenticator: createFakeBiometricAuthenticator(),
  appSwitcherGuard: createFakeAppSwitcherGuard(),
  appInfo: createFakeAppInfo(),
  crashMonitor: createFakeCrashMonitor(),
  systemUiMonitor: createSystemUiMonitor(),
  widgetPublisher: createFakeWidgetPublisher(sharedOverrides.clock),
  printer: browserPrinter,
  cloudStorage: createBrowserCloudStorage(),
} satisfies Services;
