import fc from 'fast-check';

import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase, writeChanges } from '../../test/helpers/database';
import { buildCustomer, buildOrder, buildPayment } from '../../test/helpers/records';
import { HOUR_MS } from '../domain/dates';
import { searchOrders } from './orderSearch';

function buildDescribedPricing(description) {
  return {
    lines: [{ description, qty: 1, unitPrice: 100_000, flowers: [] }],
    deliveryFee: 0,
    adjustmentAmount: 0,
  };
}

const RECORDS = [
  buildCustomer({ id: 'diep', name: 'Đỗ Thị Điệp', phone: '0901234567' }),
  buildCustomer({ id: 'nfd', name: 'Đỗ Thị Điệp'.normalize('NFD'), phone: null }),
  buildCustomer({ id: 'vy', name: '\u00d0ặng Vy', phone: '0381111042' }),
  buildOrder({
    number: 1042,
    customerId: 'diep',
    address: '45 Lê Lợi',
    pricing: buildDescribedPricing('Giỏ lan 🌸'),
  }),
  buildOrder({
    number: 2,
    customerId: 'nfd',
    address: null,
    cancelledAt: 1,
    pricing: buildDescribedPricing('Bó "VIP" giảm 10%'),
  }),
  buildOrder({
    number: 3,
    customerId: 'vy',
    dueAt: TEST_TIME + 5 * HOUR_MS,
    status: 'delivered',
    recipientName: 'Cô Hương',
    recipientPhone: '0915550142',
    address: null,
    pricing: buildDescribedPricing('Kệ khai trương'),
  }),
  buildOrder({ number: 4, customerId: 'diep', deletedAt: 1 }),
  buildPayment({ orderId: 'order-3', amount: 100_000 }),
];

async function findNumbers(database, text, options = {}) {
  const search = {
    text,
    region: 'VN',
    status: null,
    isUnpaidOnly: false,
    limit: 30,
    offset: 0,
    ...options,
  };
  const orders = await database.read((reader) => searchOrders(reader, search));
  return orders.map((order) => Number(order.displayNumber));
}

test.each([
  ['do', [1042, 2]],
  ['dang', [3]],
  ['ĐIỆP đỗ', [1042, 2]],
  ['huong', [3]],
  ['4567', [1042]],
  ['0142', [3]],
  ['+84 90 123', [1042]],
  ['45 le loi', [1042]],
  ['khai tr', [3]],
  ['1042', [1042, 3]],
  ['#1042', [1042]],
  ['DH1042', [1042]],
  ['DH104', []],
  ['%', [2]],
  ['_', []],
  ['*', []],
  ['[', []],
  ['"', [2]],
  ["' OR 1=1 --", []],
  ['🌸', [1042]],
  ['', [3, 1042, 2]],
])('%j finds orders %j', async (text, expectedNumbers) => {
  const { database } = await openTestDatabase(RECORDS);
  expect(await findNumbers(database, text)).toEqual(expectedNumbers);
});

test.each([
  [{ status: 'new' }, [1042]],
  [{ status: 'cancelled' }, [2]],
  [{ isUnpaidOnly: true }, [1042]],
  [{ limit: 1, offset: 1 }, [1042]],
])('%j gives orders %j', async (options, expectedNumbers) => {
  const { database } = await openTestDatabase(RECORDS);
  expect(await findNumbers(database, '', options)).toEqual(expectedNumbers);
});

test('an order with the words side by side comes before a later one that has them apart', async () => {
  const { database } = await openTestDatabase([
    buildCustomer({ name: 'Nguyễn Thu Hà' }),
    buildCustomer({ id: 'linh', name: 'Dương Thùy Linh' }),
    buildOrder({ number: 1 }),
    buildOrder({ number: 2, customerId: 'linh', address: '5 Hai Bà Trưng' }),
  ]);
  expect(await findNumbers(database, 'thu ha')).toEqual([1, 2]);
});

test('a renamed customer’s orders are found by the new name', async () => {
  const { database } = await openTestDatabase(RECORDS);
  await writeChanges(database, [{ type: 'customer', id: 'vy', fields: { name: 'Mai Chi' } }]);
  expect(await findNumbers(database, 'mai')).toEqual([3]);
});

test('an order is found by its own address, whatever characters it has', async () => {
  const { database } = await openTestDatabase([buildCustomer(), buildOrder()]);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 12 }), async (text) => {
      const address = `Hẻm ${text}`;
      await writeChanges(database, [{ type: 'order', id: 'order-1', fields: { address } }]);
      expect(await findNumbers(database, address)).toEqual([1]);
    }),
    { seed: 6 },
  );
});
