import { openTestDatabase, writeChanges } from '../../test/helpers/database';
import { buildCustomer, buildOrder, buildPayment } from '../../test/helpers/records';
import { queryColumn, withVersion } from '../../test/helpers/sync';
import { createTombstoneRecord } from '../domain/tombstone';
import { applyChanges } from './applyChanges';
import { findEntity, queryRecords } from './records';

const TOMBSTONE = createTombstoneRecord({
  id: 'order-1',
  number: 1,
  deletedAt: 50,
  deletedAtVersion: 50,
});

test('stores a record and reads the same values back', async () => {
  const order = buildOrder({ isCollectedOnDelivery: true, note: 'Gọi "trước" 🌹\n15 phút' });
  const { database } = await openTestDatabase([order]);

  expect(await database.read((reader) => findEntity(reader, 'order', order.id))).toEqual({
    id: order.id,
    ...order.fields,
  });
});

test('counts no change for a record that is already stored', async () => {
  const record = withVersion(buildOrder(), 10);
  const { database } = await openTestDatabase([record]);

  expect(await writeChanges(database, [record])).toBe(0);
});

test('keeps a field of a later release through a local edit', async () => {
  const record = withVersion(buildOrder(), 10);
  record.fields.ribbon = { color: 'red' };
  record.versions.ribbon = 10;
  const { database } = await openTestDatabase([record]);

  await writeChanges(database, [{ type: 'order', id: record.id, fields: { note: 'Edited' } }]);

  const [stored] = await database.read((reader) => queryRecords(reader, 'order', ''));
  expect(stored?.fields).toMatchObject({ note: 'Edited', ribbon: { color: 'red' } });
});

test('counts a payment that arrived before its order', async () => {
  const { database } = await openTestDatabase([buildPayment({ amount: 200_000 })]);

  await writeChanges(database, [buildOrder()]);

  expect(await queryColumn(database, 'SELECT paid_amount FROM orders')).toEqual([200_000]);
});

test('writes nothing when a later change in the transaction fails', async () => {
  const { database } = await openTestDatabase();

  const write = database.write((transaction) =>
    applyChanges(transaction, [
      buildCustomer(),
      { type: 'customer', id: 'partial', fields: { name: 'A' } },
    ]),
  );

  await expect(write).rejects.toThrow('NOT NULL');
  expect(await queryColumn(database, 'SELECT id FROM customers')).toEqual([]);
});

describe('with a tombstone', () => {
  test('discards an older copy of the order and its payment', async () => {
    const { database } = await openTestDatabase([TOMBSTONE]);

    await writeChanges(database, [withVersion(buildOrder(), 10), withVersion(buildPayment(), 10)]);

    const statement = 'SELECT id FROM orders UNION SELECT id FROM payments';
    expect(await queryColumn(database, statement)).toEqual([]);
  });

  test('discards a local edit', async () => {
    const { database } = await openTestDatabase([TOMBSTONE]);

    const edit = { type: 'order', id: 'order-1', fields: { deletedAt: null } } as const;

    expect(await writeChanges(database, [edit])).toBe(0);
  });

  test('accepts a later restore together with its payment', async () => {
    const { database } = await openTestDatabase([TOMBSTONE]);

    await writeChanges(database, [withVersion(buildPayment(), 10), withVersion(buildOrder(), 60)]);

    expect(await queryColumn(database, 'SELECT paid_amount FROM orders')).toEqual([200_000]);
    expect(await queryColumn(database, 'SELECT id FROM order_tombstones')).toEqual([]);
  });

  test('lets a later deletion outrank an earlier restore', async () => {
    const { database } = await openTestDatabase([TOMBSTONE]);

    await writeChanges(database, [withVersion(buildOrder({ deletedAt: 70 }), 70)]);
    await writeChanges(database, [withVersion(buildOrder(), 60)]);

    expect(await queryColumn(database, 'SELECT id FROM orders')).toEqual([]);
  });
});

test('an incoming tombstone moves a stored order to Recently deleted', async () => {
  const { database } = await openTestDatabase([withVersion(buildOrder(), 10)]);

  await writeChanges(database, [TOMBSTONE]);

  expect(await queryColumn(database, 'SELECT deleted_at FROM orders')).toEqual([50]);
});

test('an incoming tombstone deletes a payment that arrived without its order', async () => {
  const { database } = await openTestDatabase([buildPayment()]);

  await writeChanges(database, [TOMBSTONE]);

  expect(await queryColumn(database, 'SELECT id FROM payments')).toEqual([]);
});
