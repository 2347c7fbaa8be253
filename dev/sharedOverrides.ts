import { createFakeNetworkMonitor } from '../test/fakes/device';
import { createDevClock } from './devClock';
import { createDevSqlDriver } from './devSqlDriver';

/** Services that the dev entry point replaces on a phone and in the browser alike. */
export const sharedOverrides = {
  clock: createDevClock(),
  networkMonitor: createFakeNetworkMonitor(),
  sqlDriver: createDevSqlDriver(),
};
