import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../test/helpers/database';
import { buildCustomer, buildOrder, buildPayment, CUSTOMER_ID } from '../../test/helpers/records';
import { DAY_MS } from '../domain/dates';
import { queryStatement, settleDebts } from './debts';
import { queryOrderDetail } from './orderDetail';
import { cancelOrder } from './orderLifecycle';
import { recordPayment, recordRefund, voidPayment } from './payments';
import { queryUnpaidTotals } from './today';

const ENTRY = { id: 'entry-1', method: 'cash', paidAt: TEST_TIME };

function openShop(...changes) {
  return openTestDatabase([buildCustomer(), buildOrder(), ...changes]);
}

function readOrder(database) {
  return database.read((reader) => queryOrderDetail(reader, 'order-1'));
}

test('a payment that is submitted twice is written once', async () => {
  const { database } = await openShop();
  const payment = { ...ENTRY, orderId: 'order-1', amount: 100_000 };

  await Promise.all(
    [1, 2].map(() => database.write((transaction) => recordPayment(transaction, payment))),
  );

  expect((await readOrder(database)).paidAmount).toBe(100_000);
});

test('a cancelled order leaves the unpaid list', async () => {
  const { database } = await openShop(buildPayment());

  await database.write((transaction) => cancelOrder(transaction, 'order-1'));

  expect(await database.read(queryUnpaidTotals)).toEqual({ orderCount: 0, amount: 0 });
});

test('a cancelled order keeps its payment', async () => {
  const { database } = await openShop(buildPayment());

  await database.write((transaction) => cancelOrder(transaction, 'order-1'));

  expect((await readOrder(database)).payments).toMatchObject([{ amount: 200_000, voidedAt: null }]);
});

test('a refund cannot exceed the overpayment', async () => {
  const { database } = await openShop(buildPayment({ amount: 600_000 }));
  const refund = { ...ENTRY, orderId: 'order-1', amount: 100_001 };

  await expect(database.write((transaction) => recordRefund(transaction, refund))).rejects.toThrow(
    'exceeds the refundable 100000',
  );
});

test('a refunded payment cannot be voided', async () => {
  const { database } = await openShop(
    buildPayment({ id: 'deposit' }),
    buildPayment({ amount: -200_000, kind: 'refund' }),
  );

  await expect(
    database.write((transaction) => voidPayment(transaction, 'deposit')),
  ).rejects.toThrow('exceeds');
});

describe('one payment for several orders', () => {
  const olderOrder = buildOrder({ number: 2, dueAt: TEST_TIME - DAY_MS });
  const settlement = { ...ENTRY, customerId: CUSTOMER_ID, amount: 700_000 };

  test('pays the oldest order first', async () => {
    const { database } = await openShop(olderOrder);

    await database.write((transaction) => settleDebts(transaction, settlement));

    const { orders } = await database.read((reader) => queryStatement(reader, CUSTOMER_ID));
    expect(orders).toMatchObject([{ id: 'order-1', dueAmount: 300_000 }]);
  });

  test('pays nothing when a statement fails part way', async () => {
    const { database, services } = await openShop(olderOrder);
    services.sqlDriver.onStatement = (statement) => {
      if (statement.includes('INSERT INTO activity_events')) throw new Error('disk full');
    };

    await expect(
      database.write((transaction) => settleDebts(transaction, settlement)),
    ).rejects.toThrow('disk full');

    expect(await database.read((reader) => reader.query('SELECT id FROM payments'))).toEqual([]);
  });
});
