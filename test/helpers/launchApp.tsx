import { render, screen } from '@testing-library/react-native';
import { join } from 'node:path';

import { App } from '../../App';
import type { Change } from '../../src/domain/records';
import { loadAppContext, type AppContext } from '../../src/store/appContext';
import {
  createFakeServices,
  type FakeServiceOptions,
  type FakeServices,
} from '../fakes/createFakeServices';
import { TypedDateTimePicker } from '../fakes/TypedDateTimePicker';
import { createTemporaryDirectory, writeChanges } from './database';

export interface TestApp extends AppContext {
  services: FakeServices;
}

interface LaunchOptions extends FakeServiceOptions {
  /** Records that exist before the launch. Without a shop, the app opens on onboarding. */
  changes?: readonly Change[];
  /** Runs before the first render, to set up fakes or device settings. */
  prepare?: (app: TestApp) => unknown;
}

export function createScreenServices(options: FakeServiceOptions = {}): FakeServices {
  const databasePath = options.databasePath ?? join(createTemporaryDirectory(), 'posybook.db');
  return {
    ...createFakeServices({ ...options, databasePath }),
    DateTimePicker: TypedDateTimePicker,
  };
}

/** Renders the whole app on a real SQLite file with fake device services. */
export async function launchApp({
  changes = [],
  prepare,
  ...options
}: LaunchOptions = {}): Promise<TestApp> {
  return renderApp(createScreenServices(options), async (app) => {
    await writeChanges(app.database, changes);
    await prepare?.(app);
  });
}

/** Ends the app as the system would, then starts it on the same database file and fakes. */
export async function relaunchApp(
  app: TestApp,
  prepare?: LaunchOptions['prepare'],
): Promise<TestApp> {
  screen.unmount();
  return renderApp({ ...app.services }, prepare);
}

async function renderApp(
  services: FakeServices,
  prepare: LaunchOptions['prepare'],
): Promise<TestApp> {
  const app = { ...(await loadAppContext(services)), services };
  await prepare?.(app);
  render(<App services={services} />);
  return app;
}
