import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../test/helpers/database';
import { buildCustomer, buildOrder, buildPayment } from '../../test/helpers/records';
import { DAY_MS, getDayStart, HOUR_MS } from '../domain/dates';
import { DEFAULT_TODAY_FILTER } from '../domain/today';
import { queryToday } from './today';

async function readToday(changes, { now = TEST_TIME, ...filter } = {}) {
  const { database } = await openTestDatabase([buildCustomer(), ...changes]);
  return database.read((reader) =>
    queryToday(reader, { ...DEFAULT_TODAY_FILTER, ...filter, dayStart: getDayStart(now) }),
  );
}

function listIds(orders) {
  return orders.map((order) => order.id);
}

test('at 06:00 on 8 March in UTC+7, an order due at 06:30 is in Today', async () => {
  const today = await readToday([buildOrder({ dueAt: Date.parse('2027-03-08T06:30:00+07:00') })], {
    now: Date.parse('2027-03-08T06:00:00+07:00'),
  });
  expect(listIds(today.dayOrders)).toEqual(['order-1']);
});

test('an order due at midnight belongs to the next day', async () => {
  const today = await readToday([buildOrder({ dueAt: getDayStart(TEST_TIME, 1) })]);
  expect([listIds(today.dayOrders), listIds(today.upcomingOrders)]).toEqual([[], ['order-1']]);
});

test('the status counts cover today and the open orders of earlier days', async () => {
  const today = await readToday([
    buildOrder({ number: 1 }),
    buildOrder({ number: 2, status: 'delivered' }),
    buildOrder({ number: 3, status: 'delivering', dueAt: TEST_TIME - DAY_MS }),
    buildOrder({ number: 4, status: 'delivered', dueAt: TEST_TIME - DAY_MS }),
    buildOrder({ number: 5, dueAt: TEST_TIME + DAY_MS }),
    buildOrder({ number: 6, cancelledAt: TEST_TIME }),
    buildOrder({ number: 7, deletedAt: TEST_TIME }),
  ]);
  expect(today.statusCounts).toEqual({
    new: 1,
    in_progress: 0,
    awaiting_approval: 0,
    delivering: 1,
    delivered: 1,
  });
});

test('the unpaid list has delivered orders before open ones', async () => {
  const today = await readToday([
    buildOrder({ number: 1, dueAt: TEST_TIME - HOUR_MS }),
    buildOrder({ number: 2, status: 'delivered' }),
  ]);
  expect(listIds(today.unpaidOrders)).toEqual(['order-2', 'order-1']);
});

test('an overpayment does not hide another debt', async () => {
  const today = await readToday([
    buildOrder({ number: 1 }),
    buildOrder({ number: 2 }),
    buildPayment({ amount: 900_000 }),
  ]);
  expect(today.unpaidTotals).toEqual({ orderCount: 1, amount: 500_000 });
});

test('a page of overdue orders holds the most recent ones in time order', async () => {
  const orders = [1, 2, 3].map((number) =>
    buildOrder({ number, dueAt: TEST_TIME - number * DAY_MS }),
  );
  const today = await readToday(orders, { overdueLimit: 2 });
  expect([listIds(today.overdueOrders), today.overdueCount]).toEqual([['order-2', 'order-1'], 3]);
});
