import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createTemporaryDirectory, writeChanges } from '../../test/helpers/database';
import { buildShop } from '../../test/helpers/records';
import { openDatabase } from './database';
import { NewerDatabaseError, SCHEMA_VERSION } from './migrateDatabase';
import { queryShop } from './shop';

function createFileServices() {
  const databasePath = join(createTemporaryDirectory(), 'posybook.db');
  return { databasePath, services: createFakeServices({ databasePath }) };
}

test('records survive closing and opening the database', async () => {
  const { services } = createFileServices();
  const database = await openDatabase(services);
  await writeChanges(database, [buildShop()]);
  await database.close();

  const shop = await (await openDatabase(services)).read(queryShop);

  expect(shop?.name).toBe('Tiệm Hoa Mộc Lan');
});

test('a database from a newer app version is refused with its bytes unchanged', async () => {
  const { services, databasePath } = createFileServices();
  const connection = await services.sqlDriver.open();
  await connection.execute(`CREATE TABLE future (id); PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await connection.close();
  const originalBytes = readFileSync(databasePath);

  await expect(openDatabase(services)).rejects.toThrow(NewerDatabaseError);

  expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
});

test('a corrupt file is refused and kept', async () => {
  const { services, databasePath } = createFileServices();
  const contents = 'not a database'.repeat(100);
  writeFileSync(databasePath, contents);

  await expect(openDatabase(services)).rejects.toThrow('not a database');

  expect(readFileSync(databasePath, 'utf8')).toBe(contents);
});

test('a migration that fails to commit runs again at the next opening', async () => {
  const { services } = createFileServices();
  services.sqlDriver.onStatement = (statement) => {
    if (statement === 'COMMIT') throw new Error('disk full');
  };
  await expect(openDatabase(services)).rejects.toThrow('disk full');
  services.sqlDriver.onStatement = undefined;

  const database = await openDatabase(services);

  expect(await database.read((reader) => reader.query('PRAGMA user_version'))).toEqual([
    { user_version: SCHEMA_VERSION },
  ]);
});
