import { getDayRange } from '../../src/domain/dates';
import { computeTotal } from '../../src/domain/order';
import { normalizePhone } from '../../src/domain/phone';
import { getOrderStatus, isLate } from '../../src/domain/status';
import { createDemoShop, generateShopHistory } from './index';

const NOW = new Date(2027, 9, 18, 9, 41).getTime();
const OPTIONS = { now: NOW, scenario: 'normalDay', language: 'en' };

function listRecords(changes, type) {
  return changes
    .filter((change) => change.type === type)
    .map(({ id, fields }) => ({ id, ...fields }));
}

function listDebts(changes) {
  const paidAmounts = new Map();
  for (const { orderId, amount } of listRecords(changes, 'payment')) {
    paidAmounts.set(orderId, (paidAmounts.get(orderId) ?? 0) + amount);
  }
  return listRecords(changes, 'order').filter(
    (order) =>
      order.status === 'delivered' &&
      computeTotal(order.pricing) > (paidAmounts.get(order.id) ?? 0),
  );
}

describe.each([0, 6, 9, 15, 20, 23])('the demo shop at %d:20', (hour) => {
  const now = new Date(2027, 9, 18, hour, 20).getTime();

  test.each([
    ['normalDay', 15],
    ['peakDay', 150],
  ])('has a %s of %d orders', (scenario, expected) => {
    const { start, end } = getDayRange(now);
    const orders = listRecords(createDemoShop({ ...OPTIONS, now, scenario }), 'order');
    expect(orders.filter(({ dueAt }) => dueAt >= start && dueAt < end)).toHaveLength(expected);
  });

  test('has one late order', () => {
    const lateOrders = listRecords(createDemoShop({ ...OPTIONS, now }), 'order').filter(
      (order) => !order.deletedAt && isLate({ ...order, status: getOrderStatus(order) }, now),
    );
    expect(lateOrders).toHaveLength(1);
  });

  test('has no activity in the future', () => {
    const events = listRecords(createDemoShop({ ...OPTIONS, now }), 'activityEvent');
    expect(events.filter((event) => event.at > now)).toEqual([]);
  });
});

describe('createDemoShop', () => {
  const changes = createDemoShop(OPTIONS);
  const customers = listRecords(changes, 'customer');

  test('is deterministic', () => {
    expect(createDemoShop(OPTIONS)).toEqual(changes);
  });

  test('has a company with ten unpaid delivered orders', () => {
    const company = customers.find((customer) => customer.name === 'Công ty An Phú');
    expect(listDebts(changes).filter((order) => order.customerId === company.id)).toHaveLength(10);
  });

  test('has only valid phone numbers', () => {
    const phones = customers.flatMap((customer) => customer.phone ?? []);
    expect(phones.map((phone) => normalizePhone(phone, 'VN'))).toEqual(
      phones.map((phone) => ({ phone })),
    );
  });
});

describe('generateShopHistory', () => {
  const changes = [...generateShopHistory({ seed: 1, orderCount: 5000, now: NOW })].flat();

  test('yields exactly orderCount orders', () => {
    expect(listRecords(changes, 'order')).toHaveLength(5000);
  });

  test('gives every record its own id', () => {
    expect(new Set(changes.map((change) => change.id)).size).toBe(changes.length);
  });

  test('yields a record after the one that it refers to', () => {
    const indexes = new Map(changes.map((change, index) => [change.id, index]));
    const isOrdered = changes.every(({ fields }, index) => {
      const parentId = fields.orderId ?? fields.customerId;
      return parentId === undefined || indexes.get(parentId) < index;
    });
    expect(isOrdered).toBe(true);
  });

  test('leaves about 2% of orders unpaid', () => {
    expect(listDebts(changes).length / 5000).toBeCloseTo(0.02, 2);
  });
});
