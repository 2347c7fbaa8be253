import { strFromU8, strToU8 } from 'fflate';

import { writeChanges } from '../../../test/helpers/database';
import { grantPro, revokePro } from '../../../test/helpers/pro';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../../../test/helpers/records';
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
import { insertSyncPath } from '../../db/syncFiles';
import { getMembership, querySyncStatus } from '../../db/syncStatus';
import type { SyncStatus } from '../../domain/cloudSync';
import { DAY_MS } from '../../domain/dates';
import type { FieldsOf } from '../../domain/records';
import { startFullExport } from './exportChanges';
import { disableSync, enableSync } from './membership';
import { MIN_COMPACTION_FILE_COUNT } from './ownFiles';
import { runSync } from './runSync';
import { getSyncFilePath } from './syncFormat';

async function editOrder(device: TestDevice, fields: Partial<FieldsOf<'order'>>): Promise<void> {
  await writeChanges(device.database, [{ type: 'order', id: 'order-1', fields }]);
}

function listPaths(device: TestDevice): string[] {
  return [...device.services.cloudStorage.files.keys()];
}

/** Returns the path of the file that carries the edit. */
async function syncEdit(device: TestDevice, note: string): Promise<string> {
  await editOrder(device, { note });
  await runSync(device);
  return listPaths(device).at(-1)!;
}

function readNotes(device: TestDevice): Promise<unknown[]> {
  return queryColumn(device.database, 'SELECT note FROM orders');
}

function readStatus(device: TestDevice): Promise<SyncStatus> {
  return device.database.read((reader) => querySyncStatus(reader, true));
}

test('a second device gets identical records', async () => {
  const [first, second] = await openSyncedPair();

  expect(await readAllRecords(second.database)).toEqual(await readAllRecords(first.database));
});

test('an edit to the address on one device and to the time on another both survive', async () => {
  const [first, second] = await openSyncedPair();
  await editOrder(first, { address: '7 Võ Văn Tần' });
  await editOrder(second, { dueAt: 12345 });

  await syncInTurn(first, second, first);

  for (const { database } of [first, second]) {
    expect(await queryColumn(database, `SELECT address || ' ' || due_at FROM orders`)).toEqual([
      '7 Võ Văn Tần 12345',
    ]);
  }
});

test('a later edit wins over one from a clock that is a year ahead', async () => {
  const [first, second] = await openSyncedPair();
  first.services.clock.advanceTime(365 * DAY_MS);
  await syncEdit(first, 'Earlier');
  await runSync(second);

  await syncEdit(second, 'Later');
  await runSync(first);

  expect(await readNotes(first)).toEqual(['Later']);
});

test('one edit writes one file with one record', async () => {
  const [first] = await openSyncedPair();
  const fileCount = listPaths(first).length;

  const path = await syncEdit(first, 'Edited');

  expect(listPaths(first)).toHaveLength(fileCount + 1);
  const { records } = JSON.parse(strFromU8(first.services.cloudStorage.files.get(path)!));
  expect(records).toHaveLength(1);
});

test('an imported change is not exported again', async () => {
  const [first, second] = await openSyncedPair();
  await syncEdit(first, 'Edited');
  const paths = listPaths(first);

  await runSync(second);

  expect(listPaths(first)).toEqual(paths);
});

test('an order taken for a customer whom another device merged goes to the remaining one', async () => {
  const [first, second] = await openSyncedPair();
  await writeChanges(first.database, [
    buildCustomer({ id: 'customer-2', name: 'Chị Hà' }),
    { type: 'customer', id: 'customer-1', fields: { mergedIntoId: 'customer-2' } },
  ]);
  await writeChanges(second.database, [buildOrder({ number: 2 })]);

  await syncInTurn(second, first, second);

  const statement = 'SELECT DISTINCT customer_id FROM orders';
  expect(await queryColumn(second.database, statement)).toEqual(['customer-2']);
});

describe('a file that cannot be read yet', () => {
  test('is retried after a partial download', async () => {
    const [first, second] = await openSyncedPair();
    const { files } = first.services.cloudStorage;
    const path = await syncEdit(first, 'Edited');
    const content = files.get(path)!;

    files.set(path, content.subarray(0, 100));
    expect(await runSync(second)).toBe('unreadable_file');
    files.set(path, content);
    await runSync(second);

    expect(await readNotes(second)).toEqual(['Edited']);
  });

  test('does not hold up other files', async () => {
    const [first, second] = await openSyncedPair();
    second.services.cloudStorage.remotePaths.add(await syncEdit(first, 'Delayed'));
    await syncEdit(first, 'Delivered');

    expect(await runSync(second)).toBe('downloading');
    expect(await readNotes(second)).toEqual(['Delivered']);
  });

  test('asks for an update when it has a newer format', async () => {
    const [, second] = await openSyncedPair();
    second.services.cloudStorage.files.set('records/other/a.json', strToU8('{"formatVersion":2}'));

    expect(await runSync(second)).toBe('newer_format');
  });
});

describe('an emptied iCloud directory', () => {
  test('deletes nothing', async () => {
    const [first, second] = await openSyncedPair();
    const records = await readAllRecords(second.database);

    first.services.cloudStorage.files.clear();
    await runSync(second);

    expect(await readAllRecords(second.database)).toEqual(records);
  });

  test('is filled again with the whole book', async () => {
    const [first, second] = await openSyncedPair();

    first.services.cloudStorage.files.clear();
    await runSync(second);
    const third = await joinSync(await openProDevice([], first));

    expect(await readAllRecords(third.database)).toEqual(await readAllRecords(first.database));
  });
});

describe('compaction', () => {
  test('keeps the older files until the upload is confirmed', async () => {
    const device = await joinSync(await openProDevice(buildBook()));
    const oldPath = await syncEdit(device, 'Edited');
    await device.database.write(startFullExport);

    device.services.cloudStorage.uploadState = 'waiting';
    await runSync(device);
    expect(listPaths(device)).toContain(oldPath);
    device.services.cloudStorage.uploadState = 'uploaded';
    await runSync(device);

    expect(listPaths(device)).not.toContain(oldPath);
  });

  test('starts once a device has written many small files', async () => {
    const device = await joinSync(await openProDevice(buildBook()));
    const { deviceId } = await device.database.read(getMembership);
    await device.database.write(async (transaction) => {
      for (let index = 0; index < MIN_COMPACTION_FILE_COUNT; index += 1) {
        const path = getSyncFilePath(deviceId, `small-${index}`);
        device.services.cloudStorage.files.set(path, new Uint8Array());
        await insertSyncPath(transaction, path);
      }
    });

    await runSync(device);

    expect(listPaths(device)).toHaveLength(1);
  });
});

describe('the status', () => {
  test('counts pending changes while signed out', async () => {
    const [first] = await openSyncedPair();
    first.services.cloudStorage.accountId = null;

    await syncEdit(first, 'Edited');

    expect(await readStatus(first)).toMatchObject({ state: 'signed_out', pendingCount: 1 });
  });

  test('reports a full iCloud account', async () => {
    const [first] = await openSyncedPair();
    first.services.cloudStorage.uploadState = 'storage_full';

    expect(await runSync(first)).toBe('storage_full');
  });

  test('has no last sync time until iCloud confirms the upload', async () => {
    const device = await openProDevice(buildBook());
    device.services.cloudStorage.uploadState = 'waiting';

    await joinSync(device);

    expect(await readStatus(device)).toMatchObject({ state: 'first_sync', lastSyncedAt: null });
  });

  test('shows the progress of a first sync that waits for downloads', async () => {
    const payments = Array.from({ length: 2000 }, () => buildPayment());
    const first = await joinSync(await openProDevice([buildShop(), ...payments]));
    const second = await openProDevice([], first);
    second.services.cloudStorage.remotePaths = new Set(listPaths(first).slice(0, 3));

    await joinSync(second);

    expect(await readStatus(second)).toMatchObject({ state: 'first_sync', progress: 0.5 });
  });

  test('reports a failure of iCloud', async () => {
    const [first] = await openSyncedPair();
    first.services.cloudStorage.listFiles = () => Promise.reject(new Error('Unavailable.'));

    await expect(runSync(first)).rejects.toThrow('Unavailable.');
    expect(await readStatus(first)).toMatchObject({ state: 'failed' });
  });
});

test('a changed account receives nothing', async () => {
  const [first] = await openSyncedPair();
  Object.assign(first.services.cloudStorage, { accountId: 'account-2', files: new Map() });
  await editOrder(first, { note: 'Private' });

  expect(await runSync(first)).toBe('account_changed');
  expect(listPaths(first)).toEqual([]);
});

test('a lapsed plan holds changes back until it is renewed', async () => {
  const [first, second] = await openSyncedPair();
  await revokePro(first);
  await syncEdit(first, 'Edited');
  await runSync(second);
  expect(await readNotes(second)).toEqual([null]);

  await grantPro(first);
  await syncInTurn(first, second);

  expect(await readNotes(second)).toEqual(['Edited']);
});

test('turning sync off during a compaction keeps the older files', async () => {
  const device = await openProDevice(buildBook());
  const oldPaths = listPaths(await joinSync(device));
  await enableSync(device);
  const { cloudStorage } = device.services;
  const { writeFile } = cloudStorage;
  cloudStorage.writeFile = (path, content) =>
    disableSync(device).then(() => writeFile(path, content));

  expect(await runSync(device)).toBeNull();
  expect(listPaths(device)).toEqual(expect.arrayContaining(oldPaths));
});
