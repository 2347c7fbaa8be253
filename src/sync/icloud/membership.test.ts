import { createFakeSecureStorage } from '../../../test/fakes/device';
import { writeChanges } from '../../../test/helpers/database';
import { revokePro } from '../../../test/helpers/pro';
import { buildOrder, buildShop } from '../../../test/helpers/records';
import {
  buildBook,
  joinSync,
  openProDevice,
  openSyncedPair,
  queryColumn,
  syncInTurn,
  type TestDevice,
} from '../../../test/helpers/sync';
import { readAllRecords } from '../../../test/simulation/syncDevice';
import { readSetting } from '../../db/deviceSettings';
import { ORDER_NUMBER_SUFFIX_SETTING } from '../../domain/deviceSetting';
import {
  combineWithCloudShop,
  disableSync,
  discoverShop,
  enableSync,
  removeCloudCopy,
} from './membership';
import { runSync } from './runSync';

const ORDER_IDS = 'SELECT id FROM orders ORDER BY id';

function readSuffixes(...devices: TestDevice[]): Promise<string[]> {
  return Promise.all(
    devices.map(({ database }) =>
      database.read((reader) => readSetting(reader, ORDER_NUMBER_SUFFIX_SETTING)),
    ),
  );
}

describe('order-number letters', () => {
  test('go to devices in the order in which they join', async () => {
    const [first, second] = await openSyncedPair();

    const third = await joinSync(await openProDevice([], first));

    expect(await readSuffixes(first, second, third)).toEqual(['', 'B', 'C']);
  });

  test('are taken before the first import', async () => {
    const [first] = await openSyncedPair();
    const third = await openProDevice([], first);

    await enableSync(third, await discoverShop(third));

    expect(await readSuffixes(third)).toEqual(['C']);
  });

  test('change for a database that was copied to a phone without the device id', async () => {
    const [, second] = await openSyncedPair();
    second.services.secureStorage = createFakeSecureStorage();

    await runSync(second);

    expect(await readSuffixes(second)).toEqual(['C']);
  });

  test('stay when sync is turned off and on again', async () => {
    const [first, second] = await openSyncedPair();

    await disableSync(first);
    await joinSync(first);

    expect(await readSuffixes(first, second)).toEqual(['', 'B']);
  });
});

test('a new phone gets the book back after the plan has ended', async () => {
  const first = await joinSync(await openProDevice(buildBook()));
  const second = await openProDevice([], first);
  await revokePro(second);

  await joinSync(second);

  expect(await queryColumn(second.database, ORDER_IDS)).toEqual(['order-1']);
});

test('changes made while sync was off are sent when it is on again', async () => {
  const [first, second] = await openSyncedPair();
  await disableSync(first);
  await writeChanges(first.database, [buildOrder({ number: 2 })]);

  await joinSync(first);
  await runSync(second);

  expect(await queryColumn(second.database, ORDER_IDS)).toEqual(['order-1', 'order-2']);
});

test('removing the iCloud copy empties iCloud', async () => {
  const [first] = await openSyncedPair();

  await removeCloudCopy(first);
  await runSync(first);

  expect(first.services.cloudStorage.files.size).toBe(0);
});

test('removing the iCloud copy keeps the local book', async () => {
  const [first] = await openSyncedPair();
  const records = await readAllRecords(first.database);

  await removeCloudCopy(first);
  await runSync(first);

  expect(await readAllRecords(first.database)).toEqual(records);
});

test('removing the iCloud copy deletes nothing from a changed account', async () => {
  const [first] = await openSyncedPair();
  first.services.cloudStorage.accountId = 'account-2';

  await expect(removeCloudCopy(first)).rejects.toMatchObject({ code: 'account_changed' });
  expect(first.services.cloudStorage.files.size).toBeGreaterThan(0);
});

test('discovery passes over a damaged file', async () => {
  const first = await joinSync(await openProDevice(buildBook()));
  const { cloudStorage } = first.services;
  const damagedPath = [...cloudStorage.files.keys()][0]!.replace('.json', '-damaged.json');
  cloudStorage.files = new Map([[damagedPath, new Uint8Array(1)], ...cloudStorage.files]);

  expect(await discoverShop(await openProDevice([], first))).toMatchObject({
    record: { id: 'shop-1' },
  });
});

test('sync cannot be turned on while signed out', async () => {
  const device = await openProDevice(buildBook());
  device.services.cloudStorage.accountId = null;

  await expect(enableSync(device)).rejects.toMatchObject({ code: 'signed_out' });
});

describe('two shops in one account', () => {
  async function openTwoShops(): Promise<[TestDevice, TestDevice]> {
    const first = await joinSync(await openProDevice(buildBook()));
    const otherBook = [buildShop({ id: 'shop-2', createdAt: 1 }), buildOrder({ number: 2 })];
    const second = await openProDevice(otherBook, first);
    return [first, second];
  }

  test('are not mixed without confirmation', async () => {
    const [, second] = await openTwoShops();
    await enableSync(second);

    expect(await runSync(second)).toBe('other_shop');
    expect(await queryColumn(second.database, ORDER_IDS)).toEqual(['order-2']);
  });

  test('become one on both devices after one owner confirms', async () => {
    const [first, second] = await openTwoShops();
    const shop = await discoverShop(second);
    await enableSync(second);
    await syncInTurn(second, first);

    await combineWithCloudShop(second, shop!);
    await syncInTurn(second, first, first);

    expect(await runSync(first)).toBe('synced');
    expect(await readAllRecords(second.database)).toEqual(await readAllRecords(first.database));
  });
});
