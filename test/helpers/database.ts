import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { applyChanges } from '../../src/db/applyChanges';
import type { Database } from '../../src/db/database';
import type { Change } from '../../src/domain/records';
import { loadAppContext } from '../../src/store/appContext';
import { createFakeServices, type FakeServiceOptions } from '../fakes/createFakeServices';

const temporaryDirectories: string[] = [];

afterAll(() => {
  temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true, force: true }));
});

/** The directory is removed when the test file ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'posybook-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function writeChanges(database: Database, changes: readonly Change[]): Promise<number> {
  return database.write((transaction) => applyChanges(transaction, changes));
}

/** Returns an `AppContext` on real SQLite with fake services, holding `changes`. */
export async function openTestDatabase(
  changes: readonly Change[] = [],
  options?: FakeServiceOptions,
) {
  const services = createFakeServices(options);
  const context = await loadAppContext(services);
  await writeChanges(context.database, changes);
  return { ...context, services };
}
