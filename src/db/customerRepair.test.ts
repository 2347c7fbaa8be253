import { openTestDatabase } from '../../test/helpers/database';
import { buildCustomer, buildOrder } from '../../test/helpers/records';
import { queryColumn } from '../../test/helpers/sync';
import { mergeDuplicateCustomers, repairCustomerReferences } from './customerRepair';
import { IS_ACTIVE_CUSTOMER } from './sql';

const ORDER_CUSTOMERS = 'SELECT customer_id FROM orders';
const ACTIVE_CUSTOMERS = `SELECT id FROM customers WHERE ${IS_ACTIVE_CUSTOMER} ORDER BY id`;

test('moves an order along a chain of merged customers', async () => {
  const { database } = await openTestDatabase([
    buildCustomer({ id: 'a', mergedIntoId: 'b' }),
    buildCustomer({ id: 'b', mergedIntoId: 'c' }),
    buildCustomer({ id: 'c' }),
    buildOrder({ customerId: 'a' }),
  ]);

  await database.write(repairCustomerReferences);

  expect(await queryColumn(database, ORDER_CUSTOMERS)).toEqual(['c']);
});

test('keeps the smaller id of two customers that were merged into each other', async () => {
  const { database } = await openTestDatabase([
    buildCustomer({ id: 'b', mergedIntoId: 'a' }),
    buildCustomer({ id: 'a', mergedIntoId: 'b' }),
    buildOrder({ customerId: 'b' }),
  ]);

  await database.write(repairCustomerReferences);

  expect(await queryColumn(database, ACTIVE_CUSTOMERS)).toEqual(['a']);
  expect(await queryColumn(database, ORDER_CUSTOMERS)).toEqual(['a']);
});

test('brings back a deleted customer only for an order that is not deleted', async () => {
  const { database } = await openTestDatabase([
    buildCustomer({ id: 'a', deletedAt: 1 }),
    buildCustomer({ id: 'b', deletedAt: 1 }),
    buildOrder({ number: 1, customerId: 'a' }),
    buildOrder({ number: 2, customerId: 'b', deletedAt: 1 }),
  ]);

  await database.write(repairCustomerReferences);

  expect(await queryColumn(database, ACTIVE_CUSTOMERS)).toEqual(['a']);
});

test('merges customers with the same phone and folded name into the smaller id', async () => {
  const { database } = await openTestDatabase([
    buildCustomer({ id: 'b', name: 'Nguyễn Thu Hà' }),
    buildCustomer({ id: 'a', name: 'nguyen thu ha' }),
    buildOrder({ customerId: 'b' }),
  ]);

  await database.write(mergeDuplicateCustomers);

  expect(await queryColumn(database, ORDER_CUSTOMERS)).toEqual(['a']);
});

test('keeps customers apart who share only a phone or only a name', async () => {
  const { database } = await openTestDatabase([
    buildCustomer({ id: 'a', name: 'Hà' }),
    buildCustomer({ id: 'b', name: 'Dũng' }),
    buildCustomer({ id: 'c', name: 'Lan', phone: null }),
    buildCustomer({ id: 'd', name: 'Lan', phone: null }),
  ]);

  await database.write(mergeDuplicateCustomers);

  expect(await queryColumn(database, ACTIVE_CUSTOMERS)).toEqual(['a', 'b', 'c', 'd']);
});
