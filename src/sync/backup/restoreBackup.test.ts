import { unzipSync, zipSync } from 'fflate';

import { createDemoShop } from '../../../dev/demo';
import { TEST_TIME } from '../../../test/fakes/createFakeServices';
import { createJpegBytes } from '../../../test/fakes/photos';
import { openTestDatabase, writeChanges } from '../../../test/helpers/database';
import { buildOrder, buildShop } from '../../../test/helpers/records';
import {
  buildBook,
  PHOTO_ID,
  pickBytes,
  queryColumn,
  readBackupBytes,
  type TestDevice,
} from '../../../test/helpers/sync';
import { readAllRecords } from '../../../test/simulation/syncDevice';
import { deleteOrder } from '../../db/orderLifecycle';
import { purgeDeletedOrders } from '../../db/purge';
import { queryShop } from '../../db/shop';
import { queryPeriodTotals } from '../../db/stats';
import { DAY_MS } from '../../domain/dates';
import { getPeriod } from '../../domain/period';
import { createBackup } from './createBackup';
import { inspectBackup, restoreBackup } from './restoreBackup';

// These bytes include a zip signature, which a reader that scans for signatures would trip over.
const PHOTO_BYTES = createJpegBytes('PK\x07\x08PK\x03\x04');

async function openShopWithPhoto(): Promise<TestDevice> {
  const device = await openTestDatabase(buildBook());
  await device.services.photoStorage.writeBytes(PHOTO_ID, PHOTO_BYTES);
  return device;
}

async function restoreBytes(device: TestDevice, bytes: Uint8Array): Promise<number> {
  return restoreBackup(device, { uri: await pickBytes(device, bytes) });
}

describe('a restore on a fresh install', () => {
  let source: TestDevice;
  let target: TestDevice;

  beforeAll(async () => {
    source = await openTestDatabase(
      createDemoShop({ scenario: 'normalDay', now: TEST_TIME, language: 'vi' }),
    );
    target = await openTestDatabase();
    await restoreBytes(target, await readBackupBytes(source));
  });

  test('gives identical records and versions', async () => {
    expect(await readAllRecords(target.database)).toEqual(await readAllRecords(source.database));
  });

  test('gives identical stats', async () => {
    const year = getPeriod('year', TEST_TIME, 0);
    const [expected, actual] = await Promise.all(
      [source, target].map(({ database }) =>
        database.read((reader) => queryPeriodTotals(reader, year)),
      ),
    );

    expect(expected?.revenue).toBeGreaterThan(0);
    expect(actual).toEqual(expected);
  });
});

test('restores photos byte for byte', async () => {
  const target = await openTestDatabase();

  await restoreBytes(target, await readBackupBytes(await openShopWithPhoto()));

  expect(await target.services.photoStorage.readBytes(PHOTO_ID)).toEqual(PHOTO_BYTES);
});

test('leaves the photos out on request', async () => {
  const bytes = await readBackupBytes(await openShopWithPhoto(), false);

  expect(Object.keys(unzipSync(bytes))).not.toContain(`photos/${PHOTO_ID}.jpg`);
});

test('reports progress up to the end of a backup', async () => {
  const onProgress = jest.fn();

  await createBackup(await openShopWithPhoto(), { hasPhotos: true, onProgress });

  expect(onProgress.mock.calls.length).toBeGreaterThan(1);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('previews the shop name, date and counts', async () => {
  const target = await openTestDatabase();
  const uri = await pickBytes(target, await readBackupBytes(await openShopWithPhoto()));

  expect(await inspectBackup(target, { uri })).toEqual({
    shopName: 'Tiệm Hoa Mộc Lan',
    currency: 'VND',
    createdAt: TEST_TIME,
    orderCount: 1,
    customerCount: 1,
    paymentCount: 1,
    photoCount: 1,
    shopRelation: 'no_local_shop',
  });
});

test('restores a backup that another tool has zipped again', async () => {
  const bytes = zipSync(unzipSync(await readBackupBytes(await openShopWithPhoto())));
  const target = await openTestDatabase();

  await restoreBytes(target, bytes);

  expect(await queryColumn(target.database, 'SELECT id FROM orders')).toEqual(['order-1']);
});

test('changes nothing the second time', async () => {
  const bytes = await readBackupBytes(await openShopWithPhoto());
  const target = await openTestDatabase();
  await restoreBytes(target, bytes);

  expect(await restoreBytes(target, bytes)).toBe(0);
});

test('keeps an edit that is newer than the backup', async () => {
  const device = await openShopWithPhoto();
  const bytes = await readBackupBytes(device);
  await writeChanges(device.database, [
    { type: 'order', id: 'order-1', fields: { note: 'Newer' } },
  ]);

  await restoreBytes(device, bytes);

  expect(await queryColumn(device.database, 'SELECT note FROM orders')).toEqual(['Newer']);
});

test('brings back neither a purged order nor its photo', async () => {
  const device = await openShopWithPhoto();
  const { database, services } = device;
  const bytes = await readBackupBytes(device);
  await database.write((transaction) => deleteOrder(transaction, 'order-1'));
  services.clock.advanceTime(30 * DAY_MS);
  await database.write((transaction) => purgeDeletedOrders(transaction, services.photoStorage));

  expect(await restoreBytes(device, bytes)).toBe(0);
});

test('changes no record when the phone runs out of space for photos', async () => {
  const bytes = await readBackupBytes(await openShopWithPhoto());
  const target = await openTestDatabase();
  target.services.photoStorage.failure = 'storage_full';

  await expect(restoreBytes(target, bytes)).rejects.toThrow('storage_full');
  expect(await readAllRecords(target.database)).toEqual([]);
});

describe('a backup of another shop', () => {
  async function openOtherShop(currency: string, hasOrder: boolean): Promise<[TestDevice, string]> {
    const shop = buildShop({ id: 'shop-2', name: 'Hoa Mai', currency, createdAt: 1 });
    const device = await openTestDatabase([shop, ...(hasOrder ? [buildOrder({ number: 2 })] : [])]);
    return [device, await pickBytes(device, await readBackupBytes(await openShopWithPhoto()))];
  }

  test('is refused without confirmation', async () => {
    const [device, uri] = await openOtherShop('VND', true);

    await expect(restoreBackup(device, { uri })).rejects.toThrow('another shop');
  });

  test('keeps the orders of both shops once confirmed', async () => {
    const [device, uri] = await openOtherShop('VND', true);

    await restoreBackup(device, { uri, isCombiningConfirmed: true });

    expect(await queryColumn(device.database, 'SELECT count(*) FROM orders')).toEqual([2]);
  });

  test('replaces the profile and currency of a shop without orders', async () => {
    const [device, uri] = await openOtherShop('USD', false);

    await restoreBackup(device, { uri, isCombiningConfirmed: true });

    expect(await device.database.read(queryShop)).toMatchObject({ id: 'shop-1', currency: 'VND' });
  });

  test('is refused when stored orders are in another currency', async () => {
    const [device, uri] = await openOtherShop('USD', true);

    await expect(restoreBackup(device, { uri, isCombiningConfirmed: true })).rejects.toThrow(
      'currency',
    );
  });
});
