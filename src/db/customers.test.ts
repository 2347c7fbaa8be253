import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase, writeChanges } from '../../test/helpers/database';
import { buildCustomer, buildOrder, buildPayment, CUSTOMER_ID } from '../../test/helpers/records';
import type { LocalChange } from '../domain/records';
import {
  countCustomers,
  deleteCustomer,
  mergeCustomers,
  queryCustomerDetail,
  queryCustomerOrders,
} from './customers';
import { searchCustomers } from './customerSearch';
import type { Database } from './database';
import { getEntity } from './records';

const TARGET_ID = 'customer-2';

async function openShop(changes: LocalChange[] = []) {
  return (await openTestDatabase([buildCustomer(), ...changes])).database;
}

function readDetail(database: Database, customerId = CUSTOMER_ID) {
  return database.read((reader) => queryCustomerDetail(reader, customerId));
}

function mergeIntoTarget(database: Database, targetId = TARGET_ID) {
  return database.write((transaction) =>
    mergeCustomers(transaction, { sourceId: CUSTOMER_ID, targetId }),
  );
}

function attemptDeletion(database: Database) {
  return database.write((transaction) => deleteCustomer(transaction, CUSTOMER_ID));
}

describe('customer detail', () => {
  it('leaves cancelled and deleted orders out of the lifetime spend', async () => {
    const database = await openShop([
      buildOrder(),
      buildOrder({ number: 2, cancelledAt: TEST_TIME }),
      buildOrder({ number: 3, deletedAt: TEST_TIME }),
    ]);
    expect(await readDetail(database)).toMatchObject({
      lifetimeSpend: 500_000,
      orderCount: 1,
      historyCount: 2,
    });
  });

  it('does not let an overpayment hide a debt', async () => {
    const database = await openShop([
      buildOrder(),
      buildPayment({ amount: 900_000 }),
      buildOrder({ number: 2 }),
    ]);
    expect(await readDetail(database)).toMatchObject({ outstandingAmount: 500_000 });
  });

  it('pages the history from the latest order', async () => {
    const database = await openShop(
      [1, 2, 3, 4].map((number) => buildOrder({ number, dueAt: TEST_TIME + number })),
    );
    const query = { customerId: CUSTOMER_ID, limit: 2, offset: 1 };
    const page = await database.read((reader) => queryCustomerOrders(reader, query));
    expect(page.map((order) => order.id)).toEqual(['order-3', 'order-2']);
  });
});

describe('deleteCustomer', () => {
  it('refuses while the customer has an order, even a cancelled one', async () => {
    const database = await openShop([buildOrder({ cancelledAt: TEST_TIME })]);
    expect(await attemptDeletion(database)).toBe(false);
    expect(await database.read(countCustomers)).toBe(1);
  });

  it('deletes a customer whose orders are all deleted', async () => {
    const database = await openShop([buildOrder({ deletedAt: TEST_TIME })]);
    expect(await attemptDeletion(database)).toBe(true);
    expect(await readDetail(database)).toBeNull();
  });
});

describe('mergeCustomers', () => {
  const target = buildCustomer({ id: TARGET_ID, name: 'Chị Lan', phone: '0915550142' });

  it('moves orders and their debt to the target', async () => {
    const database = await openShop([target, buildOrder(), buildPayment()]);
    await mergeIntoTarget(database);
    expect(await readDetail(database, TARGET_ID)).toMatchObject({
      orderCount: 1,
      outstandingAmount: 300_000,
    });
  });

  it('moves deleted orders too, so a restored one has a customer', async () => {
    const database = await openShop([target, buildOrder({ deletedAt: TEST_TIME })]);
    await mergeIntoTarget(database);
    const order = await database.read((reader) => getEntity(reader, 'order', 'order-1'));
    expect(order.customerId).toBe(TARGET_ID);
  });

  it('removes the source from search', async () => {
    const database = await openShop([target]);
    await mergeIntoTarget(database);
    const search = { prefixes: ['ha'], limit: 10, offset: 0 };
    expect(await database.read((reader) => searchCustomers(reader, search))).toEqual([]);
  });

  it('keeps the name and phone of the target', async () => {
    const database = await openShop([target]);
    await mergeIntoTarget(database);
    expect((await readDetail(database, TARGET_ID))?.customer).toMatchObject({
      name: 'Chị Lan',
      phone: '0915550142',
    });
  });

  it('gives a target without a phone that of the source', async () => {
    const database = await openShop([buildCustomer({ id: TARGET_ID, phone: null })]);
    await mergeIntoTarget(database);
    expect((await readDetail(database, TARGET_ID))?.customer.phone).toBe('0901234567');
  });

  it('keeps both notes once when it is repeated', async () => {
    const database = await openShop([
      buildCustomer({ note: 'No lilies' }),
      buildCustomer({ id: TARGET_ID, note: 'Pays cash' }),
    ]);
    await mergeIntoTarget(database);
    await mergeIntoTarget(database);
    expect((await readDetail(database, TARGET_ID))?.customer.note).toBe('Pays cash\nNo lilies');
  });

  it('moves an order that arrived after the first merge', async () => {
    const database = await openShop([target]);
    await mergeIntoTarget(database);
    await writeChanges(database, [buildOrder()]);
    await mergeIntoTarget(database);
    expect(await readDetail(database, TARGET_ID)).toMatchObject({ orderCount: 1 });
  });

  it('rejects a merge of a customer into itself', async () => {
    await expect(mergeIntoTarget(await openShop(), CUSTOMER_ID)).rejects.toThrow('targetId');
  });

  it('rejects a deleted target', async () => {
    const database = await openShop([buildCustomer({ id: TARGET_ID, deletedAt: TEST_TIME })]);
    await expect(mergeIntoTarget(database)).rejects.toThrow('targetId');
  });
});
