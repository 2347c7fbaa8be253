import fc from 'fast-check';

import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../test/helpers/database';
import { buildCustomer, buildOrder, buildPricing } from '../../test/helpers/records';
import { getDayStart } from '../domain/dates';
import { DEFAULT_TODAY_FILTER } from '../domain/today';
import { applyChanges } from './applyChanges';
import { queryDebts, queryStatement, settleDebts } from './debts';
import { queryOrderDetail } from './orderDetail';
import { cancelOrder, deleteOrder, reopenOrder, restoreOrder } from './orderLifecycle';
import { cancelAndRefundOrder, recordPayment, recordRefund, voidPayment } from './payments';
import { queryToday } from './today';

const CUSTOMER_IDS = ['an', 'binh'];
const ORDER_COUNT = 5;

/** The reference: plain objects, oldest order first. */
function createLedger() {
  return Array.from({ length: ORDER_COUNT }, (_item, index) => ({
    id: `order-${index + 1}`,
    customerId: CUSTOMER_IDS[index % 2],
    total: 500_000,
    paid: 0,
    isCancelled: false,
    isDeleted: false,
  }));
}

function computeDue(order) {
  return order.isCancelled ? 0 : order.total - order.paid;
}

function listUnpaid(ledger, customerId) {
  return ledger.filter(
    (order) =>
      !order.isDeleted &&
      computeDue(order) > 0 &&
      order.customerId === (customerId ?? order.customerId),
  );
}

function sumDue(orders) {
  return orders.reduce((sum, order) => sum + computeDue(order), 0);
}

function createEntry(transaction, amount) {
  return { id: transaction.createId(), amount, method: 'cash', paidAt: TEST_TIME };
}

/** Each action changes the ledger and the database, where the screens would offer it. */
const ACTIONS = {
  async edit(transaction, order, amount) {
    order.total = amount;
    await applyChanges(transaction, [
      { type: 'order', id: order.id, fields: { pricing: buildPricing(amount) } },
    ]);
  },
  async pay(transaction, order, amount) {
    if (order.isCancelled) return;
    order.paid += amount;
    await recordPayment(transaction, { ...createEntry(transaction, amount), orderId: order.id });
  },
  async refund(transaction, order, maximumAmount) {
    const amount = Math.min(
      maximumAmount,
      order.isCancelled ? order.paid : order.paid - order.total,
    );
    if (amount <= 0) return;
    order.paid -= amount;
    await recordRefund(transaction, { ...createEntry(transaction, amount), orderId: order.id });
  },
  async void(transaction, order, seed) {
    const { payments } = await queryOrderDetail(transaction, order.id);
    const payment = payments[seed % payments.length];
    if (!payment || payment.voidedAt !== null || payment.amount > order.paid) return;
    order.paid -= payment.amount;
    await voidPayment(transaction, payment.id);
  },
  async cancel(transaction, order) {
    order.isCancelled = true;
    await cancelOrder(transaction, order.id);
  },
  async cancelAndRefund(transaction, order) {
    if (!order.isCancelled) Object.assign(order, { isCancelled: true, paid: 0 });
    await cancelAndRefundOrder(transaction, order.id);
  },
  async reopen(transaction, order) {
    order.isCancelled = false;
    await reopenOrder(transaction, order.id);
  },
  async delete(transaction, order) {
    order.isDeleted = true;
    await deleteOrder(transaction, order.id);
  },
  async settle(transaction, { customerId }, amount, ledger) {
    const unpaidOrders = listUnpaid(ledger, customerId);
    if (unpaidOrders.length === 0) return;
    let remainingAmount = amount;
    for (const order of unpaidOrders) {
      const share = Math.min(remainingAmount, computeDue(order));
      order.paid += share;
      remainingAmount -= share;
    }
    unpaidOrders.at(-1).paid += remainingAmount;
    await settleDebts(transaction, { ...createEntry(transaction, amount), customerId });
  },
};

async function runStep(transaction, ledger, { action, orderIndex, amount }) {
  const order = ledger[orderIndex];
  if (!order.isDeleted) return ACTIONS[action](transaction, order, amount, ledger);
  order.isDeleted = false;
  await restoreOrder(transaction, order.id);
}

async function expectFiguresToMatch(reader, ledger) {
  for (const order of ledger) {
    const detail = await queryOrderDetail(reader, order.id);
    expect(detail && [detail.paidAmount, detail.dueAmount]).toEqual(
      order.isDeleted ? null : [order.paid, computeDue(order)],
    );
  }
  const debts = await queryDebts(reader, { limit: 10, offset: 0 });
  for (const customerId of CUSTOMER_IDS) {
    const unpaidOrders = listUnpaid(ledger, customerId);
    const statement = await queryStatement(reader, customerId);
    expect(statement.orders.map(({ id, dueAmount }) => [id, dueAmount])).toEqual(
      unpaidOrders.map((order) => [order.id, computeDue(order)]),
    );
    expect(statement.customer.outstandingAmount).toBe(sumDue(unpaidOrders));
    expect(debts.find((debt) => debt.customerId === customerId)?.amount ?? 0).toBe(
      sumDue(unpaidOrders),
    );
  }
  const today = await queryToday(reader, {
    ...DEFAULT_TODAY_FILTER,
    dayStart: getDayStart(TEST_TIME),
  });
  expect(today.unpaidTotals).toEqual({
    orderCount: listUnpaid(ledger).length,
    amount: sumDue(listUnpaid(ledger)),
  });
}

test('order, customer, Today and statement figures always agree with a reference ledger', async () => {
  const steps = fc.array(
    fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      orderIndex: fc.nat(ORDER_COUNT - 1),
      amount: fc.oneof(fc.integer({ min: 1, max: 1_200_000 }), fc.constant(500_000)),
    }),
    { minLength: 20, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const ledger = createLedger();
      const { database } = await openTestDatabase([
        ...CUSTOMER_IDS.map((id) => buildCustomer({ id })),
        ...ledger.map(({ customerId }, index) => buildOrder({ number: index + 1, customerId })),
      ]);
      for (const step of sequence) {
        await database.write((transaction) => runStep(transaction, ledger, step));
        await database.read((reader) => expectFiguresToMatch(reader, ledger));
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});
