import { NewerDatabaseError } from '../db/migrateDatabase';
import type { Services } from '../services/services';
import { loadAppContext, type AppContext } from './appContext';
import { appLockApi } from './appLock';
import { createStore, type AppStore } from './createStore';
import { shopApi } from './shop';
import { staffSessionApi } from './staffAccount';

export type StartupFailure = 'newer_database' | 'open_failed';

export type StartupResult = { context: AppContext; store: AppStore } | { failure: StartupFailure };

/** Opens the database and reads what decides the first screen after the splash. */
export async function startApp(services: Services): Promise<StartupResult> {
  try {
    const context = await loadAppContext(services);
    const store = createStore(context);
    await store.dispatch(shopApi.endpoints.getShop.initiate()).unwrap();
    await store.dispatch(appLockApi.endpoints.getIsAppLockOn.initiate()).unwrap();
    await store.dispatch(staffSessionApi.endpoints.getStaffSession.initiate()).unwrap();
    return { context, store };
  } catch (error) {
    return { failure: error instanceof NewerDatabaseError ? 'newer_database' : 'open_failed' };
  }
}
