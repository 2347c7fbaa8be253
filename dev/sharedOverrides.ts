import { createFakeNetworkMonitor } from '../test/fakes/device';
import { createDevBilling } from './devBilling';
import { createDevClock } from './devClock';
import { createDevServerConnection } from './devServerConnection';
import { createDevSqlDriver } from './devSqlDriver';

const clock = createDevClock();
const networkMonitor = createFakeNetworkMonitor();

/** Services that the dev entry point replaces on a phone and in the browser alike. */
export const sharedOverrides = {
  billing: createDevBilling(clock),
  clock,
  networkMonitor,
  serverConnection: createDevServerConnection(networkMonitor),
  sqlDriver: createDevSqlDriver(),
};
