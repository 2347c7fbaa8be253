import { openTestDatabase, writeChanges } from '../../test/helpers/database';
import { buildOrder, buildPayment } from '../../test/helpers/records';
import { queryColumn } from '../../test/helpers/sync';
import { applyChanges } from './applyChanges';
import type { Database } from './database';
import { restoreOrder } from './orderLifecycle';
import {
  clearPending,
  disableTransport,
  enableTransport,
  queryPendingChanges,
} from './pendingChanges';

async function enableICloud(database: Database): Promise<void> {
  await database.write((transaction) => enableTransport(transaction, 'icloud'));
}

function listMarks(database: Database): Promise<unknown[]> {
  return queryColumn(database, `SELECT transport || ' ' || record_type FROM pending_changes`);
}

test('marks a change for every enabled transport except its source', async () => {
  const { database } = await openTestDatabase();
  await enableICloud(database);

  await database.write(async (transaction) => {
    await enableTransport(transaction, 'staff');
    await applyChanges(transaction, [buildOrder()], 'icloud');
  });

  expect(await listMarks(database)).toEqual(['staff order']);
});

test('keeps a record pending that changed while it was being sent', async () => {
  const { database } = await openTestDatabase();
  await enableICloud(database);
  await writeChanges(database, [buildOrder()]);
  const sentChanges = await database.read((reader) => queryPendingChanges(reader, 'icloud', 10));

  await writeChanges(database, [{ type: 'order', id: 'order-1', fields: { note: 'Later' } }]);
  await database.write((transaction) => clearPending(transaction, sentChanges));

  expect(await listMarks(database)).toEqual(['icloud order']);
});

test('disabling a transport discards its marks', async () => {
  const { database } = await openTestDatabase();
  await enableICloud(database);
  await writeChanges(database, [buildOrder()]);

  await database.write((transaction) => disableTransport(transaction, 'icloud'));

  expect(await listMarks(database)).toEqual([]);
});

test('restoring an order marks its child records too', async () => {
  const { database } = await openTestDatabase([buildOrder({ deletedAt: 1 }), buildPayment()]);
  await enableICloud(database);

  await database.write((transaction) => restoreOrder(transaction, 'order-1'));

  expect(await listMarks(database)).toContain('icloud payment');
});
