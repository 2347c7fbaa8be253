import type { Order } from '../../src/domain/order';
import type { PeriodUnit } from '../../src/domain/period';
import type { PeriodTotals, Stats } from '../../src/domain/stats';
import type { RandomShop } from './randomShop';

// The specification's rules, with `Date` and array filters. It shares no code with the app.

/** Returns the start of the period `offset` periods after the one that contains `time`. */
function getStart(unit: PeriodUnit, time: number, offset: number): number {
  const date = new Date(time);
  const [year, month] = [date.getFullYear(), date.getMonth()];
  if (unit === 'week') {
    return new Date(year, month, date.getDate() - getWeekdayIndex(time) + 7 * offset).getTime();
  }
  const monthCount = { month: 1, quarter: 3, year: 12 }[unit];
  return new Date(year, month - (month % monthCount) + monthCount * offset).getTime();
}

function getWeekdayIndex(time: number): number {
  return (new Date(time).getDay() + 6) % 7;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getTotal({ pricing }: Order): number {
  const lineAmounts = pricing.lines.map((line) => line.qty * line.unitPrice);
  return sumValues([...lineAmounts, pricing.deliveryFee, pricing.adjustmentAmount]);
}

function listOrders(shop: RandomShop, start = -Infinity, end = Infinity): Order[] {
  return shop.orders
    .filter((order) => order.cancelledAt === null && order.deletedAt === null)
    .filter((order) => order.dueAt >= start && order.dueAt < end);
}

function computeTotals(shop: RandomShop, start: number, end: number): PeriodTotals {
  const orders = listOrders(shop, start, end);
  const payments = shop.payments.filter((payment) => payment.voidedAt === null);
  const collectedPayments = payments
    .filter((payment) => payment.paidAt >= start && payment.paidAt < end)
    .filter(({ orderId }) => shop.orders.find(({ id }) => id === orderId)?.deletedAt === null);

  function sumMethod(method: string): number {
    return sumValues(
      collectedPayments.map((payment) => (payment.method === method ? payment.amount : 0)),
    );
  }
  function getDue(order: Order): number {
    const orderPayments = payments.filter((payment) => payment.orderId === order.id);
    return getTotal(order) - sumValues(orderPayments.map((payment) => payment.amount));
  }
  return {
    revenue: sumValues(orders.map(getTotal)),
    orderCount: orders.length,
    collected: sumValues(collectedPayments.map((payment) => payment.amount)),
    collectedByMethod: {
      transfer: sumMethod('transfer'),
      cash: sumMethod('cash'),
      card: sumMethod('card'),
    },
    outstanding: sumValues(orders.map(getDue).filter((due) => due > 0)),
  };
}

function listBucketStarts(unit: PeriodUnit, start: number, end: number): number[] {
  const starts = [];
  for (const day = new Date(start); day.getTime() < end; day.setDate(day.getDate() + 1)) {
    const isInsideWeek = unit === 'quarter' && day.getDay() !== 1 && day.getTime() !== start;
    const isInsideMonth = unit === 'year' && day.getDate() !== 1;
    if (!isInsideWeek && !isInsideMonth) starts.push(day.getTime());
  }
  return starts;
}

export function computeReferenceStats(
  shop: RandomShop,
  unit: PeriodUnit,
  time: number,
): Omit<Stats, 'period'> {
  const [start, end] = [getStart(unit, time, 0), getStart(unit, time, 1)];
  const orders = listOrders(shop, start, end);
  const lines = orders.flatMap((order) => order.pricing.lines);
  const customerIds = [...new Set(orders.map((order) => order.customerId))];
  const allOrders = listOrders(shop);

  function countByIndex(length: number, getIndex: (dueAt: number) => number): number[] {
    return Array.from(
      { length },
      (_, index) => orders.filter(({ dueAt }) => getIndex(dueAt) === index).length,
    );
  }
  return {
    totals: computeTotals(shop, start, end),
    previousTotals: computeTotals(shop, getStart(unit, time, -1), start),
    revenueBuckets: listBucketStarts(unit, start, end).map((bucketStart, index, starts) => ({
      start: bucketStart,
      revenue: sumValues(listOrders(shop, bucketStart, starts[index + 1] ?? end).map(getTotal)),
    })),
    bestSellers: [...new Set(lines.map((line) => line.description))]
      .sort()
      .map((description) => ({
        description,
        quantity: sumValues(lines.map((line) => (line.description === description ? line.qty : 0))),
      }))
      .sort((first, second) => second.quantity - first.quantity)
      .slice(0, 5),
    weekdayCounts: countByIndex(7, getWeekdayIndex),
    hourCounts: countByIndex(24, (dueAt) => new Date(dueAt).getHours()),
    customerCount: customerIds.length,
    returningCount: customerIds.filter(
      (id) => allOrders.filter((order) => order.customerId === id).length >= 2,
    ).length,
  };
}
