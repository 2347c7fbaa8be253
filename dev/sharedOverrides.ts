import { createServerConnection } from '../src/services/native/serverConnection';
import { createFakeBilling } from '../test/fakes/billing';
import { createFakeNetworkMonitor } from '../test/fakes/device';
import { createFakeServerConnection } from '../test/fakes/serverConnection';
import { createDevClock } from './devClock';
import { createDevSqlDriver } from './devSqlDriver';

const clock = createDevClock();
const networkMonitor = createFakeNetworkMonitor();

/** Services that the dev entry point replaces on a phone and in the browser alike. */
export const sharedOverrides = {
  billing: createFakeBilling(clock),
  clock,
  networkMonitor,
  serverConnection: createFakeServerConnection(
    networkMonitor,
    createServerConnection(process.env.EXPO_PUBLIC_SERVER_URL),
  ),
  sqlDriver: createDevSqlDriver(),
};
