import { openTestDatabase, writeChanges } from '../../test/helpers/database';
import { buildOrder, buildShop } from '../../test/helpers/records';
import {
  joinSync,
  openProDevice,
  pickBytes,
  queryColumn,
  readBackupBytes,
  syncInTurn,
  type TestDevice,
} from '../../test/helpers/sync';
import { queryShop, updateShop } from '../db/shop';
import { MINUTE_MS } from '../domain/dates';
import { inspectBackup, restoreBackup } from './backup/restoreBackup';
import { runSync } from './icloud/runSync';

const ORDER_IDS = 'SELECT id FROM orders ORDER BY id';

async function switchToDollars({ database, services }: TestDevice): Promise<void> {
  services.clock.advanceTime(MINUTE_MS);
  await database.write((transaction) => updateShop(transaction, { currency: 'USD' }));
}

async function readCurrency({ database }: TestDevice): Promise<string | undefined> {
  return (await database.read(queryShop))?.currency;
}

async function pickBackup(target: TestDevice, source: TestDevice): Promise<{ uri: string }> {
  return { uri: await pickBytes(target, await readBackupBytes(source)) };
}

describe('two phones of one shop, one with an order in dong and one switched to dollars', () => {
  let dongDevice: TestDevice;
  let dollarDevice: TestDevice;

  beforeEach(async () => {
    dongDevice = await joinSync(await openProDevice([buildShop()]));
    dollarDevice = await joinSync(await openProDevice([], dongDevice));
    await writeChanges(dongDevice.database, [buildOrder()]);
    await switchToDollars(dollarDevice);
  });

  test('restoring the order brings its currency with it', async () => {
    await restoreBackup(dollarDevice, await pickBackup(dollarDevice, dongDevice));
    expect(await readCurrency(dollarDevice)).toBe('VND');
  });

  test('restoring the switch leaves the currency of the order', async () => {
    await restoreBackup(dongDevice, await pickBackup(dongDevice, dollarDevice));
    expect(await readCurrency(dongDevice)).toBe('VND');
  });

  test('sync leaves both in the currency of the order', async () => {
    await syncInTurn(dollarDevice, dongDevice, dollarDevice, dongDevice);
    expect([await readCurrency(dongDevice), await readCurrency(dollarDevice)]).toEqual([
      'VND',
      'VND',
    ]);
  });

  describe('once the second has an order in dollars', () => {
    beforeEach(() => writeChanges(dollarDevice.database, [buildOrder({ number: 2 })]));

    test('a backup is previewed as another currency', async () => {
      const preview = await inspectBackup(dollarDevice, await pickBackup(dollarDevice, dongDevice));
      expect(preview.shopRelation).toBe('other_currency');
    });

    test('a restore is refused', async () => {
      const backup = await pickBackup(dollarDevice, dongDevice);
      await expect(restoreBackup(dollarDevice, backup)).rejects.toThrow('currency');
    });

    test('sync imports no order of the other currency', async () => {
      await syncInTurn(dollarDevice, dongDevice);
      expect(await queryColumn(dongDevice.database, ORDER_IDS)).toEqual(['order-1']);
    });
  });
});

test('a file from before a change of currency does not stop sync', async () => {
  const first = await joinSync(await openProDevice([buildShop()]));
  await switchToDollars(first);
  await writeChanges(first.database, [buildOrder()]);
  await runSync(first);

  const second = await joinSync(await openProDevice([], first));

  expect([await runSync(second), await readCurrency(second)]).toEqual(['synced', 'USD']);
});

test('a backup from before a change of currency leaves the currency of the orders', async () => {
  const device = await openTestDatabase([buildShop()]);
  const backup = await pickBackup(device, device);
  await switchToDollars(device);
  await writeChanges(device.database, [buildOrder()]);

  await restoreBackup(device, backup);

  expect(await readCurrency(device)).toBe('USD');
});
