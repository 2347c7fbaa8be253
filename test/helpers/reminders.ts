import { HOUR_MS } from '../../src/domain/dates';
import type { OpenOrders, ReminderOrder } from '../../src/domain/reminders/reminder';
import { TEST_TIME } from '../fakes/createFakeServices';

/** Returns a local time in October 2027. `TEST_TIME` is on the 18th, at 09:41. */
export function getOctoberTime(day: number, clockTime: string): number {
  return Date.parse(`2027-10-${day}T${clockTime}:00+07:00`);
}

export function buildReminderOrder({
  number = 1,
  ...overrides
}: Partial<ReminderOrder> = {}): ReminderOrder {
  return {
    id: `order-${number}`,
    number,
    numberSuffix: '',
    status: 'new',
    fulfilment: 'delivery',
    dueAt: TEST_TIME + 2 * HOUR_MS,
    customerName: 'Nguyễn Thu Hà',
    recipientName: null,
    address: '45 Lê Lợi',
    description: '20 red roses',
    dueAmount: 500_000,
    ...overrides,
  };
}

/** Numbers the orders from 1, in due order. */
export function buildOpenOrders(dueTimes: readonly number[]): OpenOrders {
  const orders = [...dueTimes]
    .sort((first, second) => first - second)
    .map((dueAt, index) => buildReminderOrder({ number: index + 1, dueAt }));
  return { orders, earlierCount: 0, completeUntil: Infinity };
}

export function createTimeSeries(start: number, intervalMs: number, length: number): number[] {
  return Array.from({ length }, (_, index) => start + index * intervalMs);
}
