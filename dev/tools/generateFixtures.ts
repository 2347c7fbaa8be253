import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { applyChanges } from '../../src/db/applyChanges';
import { deleteOrder } from '../../src/db/orderLifecycle';
import { purgeDeletedOrders } from '../../src/db/purge';
import { DAY_MS } from '../../src/domain/dates';
import { createBackup } from '../../src/sync/backup/createBackup';
import { enableSync } from '../../src/sync/icloud/membership';
import { runSync } from '../../src/sync/icloud/runSync';
import { FORMAT_VERSION } from '../../src/sync/recordFile';
import { createFakeCloudStorage } from '../../test/fakes/cloudStorage';
import { createFakeClock } from '../../test/fakes/device';
import { createNodeSqlDriver } from '../../test/fakes/nodeSqlDriver';
import { createJpegBytes } from '../../test/fakes/photos';
import { FIXTURE_BOOK, FIXTURE_TIME } from '../../test/compatibility/fixtureBook';
import { openSyncDevice, readAllRecords } from '../../test/simulation/syncDevice';
import { Random } from '../demo/random';

const OUTPUT_DIRECTORY = join(__dirname, `../../test/fixtures/format-${FORMAT_VERSION}`);

function writeFixture(path: string, content: string | Uint8Array): void {
  mkdirSync(dirname(join(OUTPUT_DIRECTORY, path)), { recursive: true });
  writeFileSync(join(OUTPUT_DIRECTORY, path), content);
}

/** Replaces the current format's fixtures. Once a release has shipped them, do not run it. */
async function main(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const random = new Random(1);
  const clock = createFakeClock(FIXTURE_TIME);
  const cloudStorage = createFakeCloudStorage();
  const sqlDriver = createNodeSqlDriver(join(OUTPUT_DIRECTORY, 'posybook.db'));
  const idGenerator = { createId: (): string => random.nextUuid() };
  const device = await openSyncDevice({ clock, sqlDriver, idGenerator }, cloudStorage);
  const { database, services } = device;

  await services.photoStorage.writeBytes('photo-1', createJpegBytes('photo-1'));
  await database.write(async (transaction) => {
    await applyChanges(transaction, FIXTURE_BOOK);
    await deleteOrder(transaction, 'order-2');
  });
  clock.advanceTime(31 * DAY_MS);
  await database.write((transaction) => purgeDeletedOrders(transaction, services.photoStorage));
  writeFixture('records.json', `${JSON.stringify(await readAllRecords(database), null, 2)}\n`);

  const { uri } = await createBackup(device, { hasPhotos: true });
  const backup = await services.documentStorage.openDocument(uri);
  writeFixture('backup.zip', await backup.readBytes(0, backup.byteCount));

  await enableSync(device);
  await runSync(device);
  cloudStorage.files.forEach((content, path) => writeFixture(join('icloud', path), content));
  await database.close();
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
