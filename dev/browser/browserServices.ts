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
import { createBrowserFileSharer } from './fileSharer';
import { browserSecureStorage } from './secureStorage';

/** The browser preview's services. The type is inferred, so the panel can reach their controls. */
export const browserServices = {
  ...sharedOverrides,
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
} satisfies Services;
