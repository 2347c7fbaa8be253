import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createServerConnection } from '../src/services/native/serverConnection';
import type { FakeNetworkMonitor } from '../test/fakes/device';
import {
  createBlobPart,
  createFakeServerConnection,
  type FakeServerConnection,
} from '../test/fakes/serverConnection';

const DEV_SERVER_PORT = 8787;

/** Without EXPO_PUBLIC_SERVER_URL, it reaches the development server on the machine that runs Metro. */
export function createDevServerConnection(
  networkMonitor: FakeNetworkMonitor,
): FakeServerConnection {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const connection = createServerConnection(
    process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${host}:${DEV_SERVER_PORT}`,
  );
  return createFakeServerConnection(
    networkMonitor,
    Platform.OS === 'web' ? { ...connection, createFilePart: createBlobPart } : connection,
  );
}
