// Shops keep files in these formats for years. Every later release must pass these tests with the
// fixtures as they are.
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { restoreBackup } from '../../src/sync/backup/restoreBackup';
import { createJpegBytes } from '../fakes/photos';
import { createTemporaryDirectory, openTestDatabase } from '../helpers/database';
import { joinSync, openProDevice, pickBytes, type TestDevice } from '../helpers/sync';
import { readAllRecords } from '../simulation/syncDevice';

describe.each(['format-1'])('%s', (name) => {
  const directory = join(__dirname, '../fixtures', name);
  const readFixture = (path: string) => Uint8Array.from(readFileSync(join(directory, path)));
  const expectedRecords = JSON.parse(readFileSync(join(directory, 'records.json'), 'utf8'));

  async function restoreFixture(): Promise<TestDevice> {
    const device = await openTestDatabase();
    await restoreBackup(device, { uri: await pickBytes(device, readFixture('backup.zip')) });
    return device;
  }

  test('the database opens with its records', async () => {
    const databasePath = join(createTemporaryDirectory(), 'posybook.db');
    copyFileSync(join(directory, 'posybook.db'), databasePath);

    const { database } = await openTestDatabase([], { databasePath });

    expect(await readAllRecords(database)).toMatchObject(expectedRecords);
  });

  test('the backup restores its records', async () => {
    const { database } = await restoreFixture();

    expect(await readAllRecords(database)).toMatchObject(expectedRecords);
  });

  test('the backup restores its photo', async () => {
    const { services } = await restoreFixture();

    expect(await services.photoStorage.readBytes('photo-1')).toEqual(createJpegBytes('photo-1'));
  });

  test('the sync file imports its records', async () => {
    const device = await openProDevice();
    const paths = readdirSync(join(directory, 'icloud'), { recursive: true, encoding: 'utf8' });
    for (const path of paths.filter((path) => path.endsWith('.json'))) {
      device.services.cloudStorage.files.set(path, readFixture(join('icloud', path)));
    }

    await joinSync(device);

    expect(await readAllRecords(device.database)).toMatchObject(expectedRecords);
  });
});
