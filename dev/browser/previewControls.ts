import { applyChanges } from '../../src/db/applyChanges';
import { writeSetting } from '../../src/db/deviceSettings';
import type { LocalChange } from '../../src/domain/records';
import { navigationRef } from '../../src/navigation/stack';
import type { SqlValue } from '../../src/services/sqlDriver';
import { devSession } from '../devSession';
import { browserServices } from './browserServices';
import { importDatabase } from './importDatabase';

/** What Chromium tests and screenshot scenes reach as `window.posybook`. */
export const previewControls = {
  ...devSession,
  services: browserServices,
  navigation: navigationRef,
  importDatabase,

  async queryRows<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const { database } = await devSession.getContext();
    return database.read((reader) => reader.query<Row>(statement, parameters));
  },

  async writeChanges(changes: LocalChange[]): Promise<void> {
    const { database } = await devSession.getContext();
    await database.write((transaction) => applyChanges(transaction, changes));
  },

  async writeSetting(key: string, value: unknown): Promise<void> {
    const { database } = await devSession.getContext();
    await database.write((transaction) =>
      writeSetting(transaction, { key, defaultValue: value }, value),
    );
  },
};

declare global {
  interface Window {
    posybook: typeof previewControls;
  }
}
