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
  createFakeSecureStorage,
} from './device';
import { createNodeSqlDriver } from './nodeSqlDriver';

/** Monday 18 October 2027, 09:41 in Vietnam. */
export const TEST_TIME = Date.parse('2027-10-18T09:41:00+07:00');

export interface FakeServiceOptions {
  now?: number;
  language?: Language;
  /** In memory by default. */
  databasePath?: string;
}

/** The return type is inferred, so tests can reach each fake's controls. */
export function createFakeServices({
  now = TEST_TIME,
  language = 'en',
  databasePath,
}: FakeServiceOptions = {}) {
  return {
    appStateMonitor: createFakeAppStateMonitor(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(now),
    DateTimePicker: (() => null) as Services['DateTimePicker'],
    deviceLocale: { getLanguageCodes: () => [language], getRegionCode: () => 'VN' },
    fileSharer: createFakeFileSharer(),
    haptics: createFakeHaptics(),
    idGenerator: { createId: (): string => randomUUID() },
    linkOpener: createFakeLinkOpener(),
    networkMonitor: createFakeNetworkMonitor(),
    secureStorage: createFakeSecureStorage(),
    splashScreen: { hide: () => undefined },
    sqlDriver: createNodeSqlDriver(databasePath),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
