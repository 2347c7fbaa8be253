import type { Services } from '../services';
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

export function createNativeServices(): Services {
  return {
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
  };
}
