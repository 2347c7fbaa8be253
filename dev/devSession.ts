import { Platform } from 'react-native';

import { applyChanges } from '../src/db/applyChanges';
import { writeSetting } from '../src/db/deviceSettings';
import { LAST_BACKUP_SETTING } from '../src/domain/backup';
import { DAY_MS } from '../src/domain/dates';
import { getLanguage } from '../src/i18n/createI18n';
import type { Services } from '../src/services/services';
import { loadAppContext, type AppContext } from '../src/store/appContext';
import { defineBackgroundTask } from '../src/store/backgroundJobs';
import { createEmitter } from '../test/fakes/emitter';
import { browserServices } from './browser/browserServices';
import { createDemoShop, type DemoScenario } from './demo';
import { sharedOverrides } from './sharedOverrides';

const changes = createEmitter();
let baseServices: Services | null = null;
let runningServices: Services | null = null;

async function createBaseServices(): Promise<Services> {
  if (Platform.OS === 'web') return browserServices;
  // Several native packages throw when a browser imports them.
  const { createNativeServices } = await import('../src/services/native/createNativeServices');
  return { ...createNativeServices(), ...sharedOverrides };
}

function setRunningServices(services: Services | null): void {
  runningServices = services;
  changes.emit();
}

/** Stops the app, runs `prepare` on its new services, and starts it again. */
async function restartApp(prepare?: (services: Services) => Promise<void>): Promise<void> {
  setRunningServices(null);
  await sharedOverrides.sqlDriver.closeConnection();
  baseServices ??= await createBaseServices();
  // A new object makes `loadAppContext` open the database again.
  const services = { ...baseServices };
  defineBackgroundTask(services);
  await prepare?.(services);
  setRunningServices(services);
}

function resetData(): Promise<void> {
  return restartApp(() => sharedOverrides.sqlDriver.deleteDatabase());
}

function loadDemoShop(scenario: DemoScenario): Promise<void> {
  return restartApp(async (services) => {
    await sharedOverrides.sqlDriver.deleteDatabase();
    const { database, i18n } = await loadAppContext(services);
    const records = createDemoShop({
      scenario,
      now: services.clock.getTime(),
      language: getLanguage(i18n),
    });
    await database.write(async (transaction) => {
      await applyChanges(transaction, records);
      await writeSetting(transaction, LAST_BACKUP_SETTING, transaction.now - 3 * DAY_MS);
    });
  });
}

function getContext(): Promise<AppContext> {
  if (!runningServices) throw new Error('getContext was called while the app was restarting.');
  return loadAppContext(runningServices);
}

export const devSession = {
  subscribe: changes.subscribe,
  getServices: (): Services | null => runningServices,
  getContext,
  restartApp,
  resetData,
  loadDemoShop,
};
