import fc from 'fast-check';

import { TEST_TIME } from '../../../test/fakes/createFakeServices';
import {
  buildOpenOrders,
  buildReminderOrder,
  createTimeSeries,
  getOctoberTime,
} from '../../../test/helpers/reminders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../dates';
import { computeReminderSchedule, type ReminderInput } from './computeReminderSchedule';
import {
  LEAD_MINUTE_OPTIONS,
  type OrderReminder,
  type Reminder,
  type ReminderType,
} from './reminder';

function computeSchedule(dueTimes: number[], overrides: Partial<ReminderInput> = {}): Reminder[] {
  return computeReminderSchedule({
    openOrders: buildOpenOrders(dueTimes),
    unpaidOrders: [],
    leadMinutes: 60,
    mutedTypes: [],
    now: TEST_TIME,
    ...overrides,
  });
}

function filterByType(schedule: Reminder[], type: ReminderType): OrderReminder[] {
  return schedule.filter((reminder): reminder is OrderReminder => reminder.type === type);
}

const peakDueTimes = fc.array(
  fc
    .integer({ min: 0, max: 13 * 60 })
    .map((minutes) => getOctoberTime(20, '07:00') + minutes * MINUTE_MS),
  { minLength: 150, maxLength: 150 },
);
const PEAK_EVE = getOctoberTime(19, '18:00');

test('an order gets a reminder at its lead time and another 15 minutes past due', () => {
  expect(computeSchedule([getOctoberTime(18, '14:00')])).toMatchObject([
    { type: 'before_delivery', fireAt: getOctoberTime(18, '13:00') },
    { type: 'late', fireAt: getOctoberTime(18, '14:15') },
  ]);
});

test('a reminder whose time has passed is left out', () => {
  expect(computeSchedule([TEST_TIME + 30 * MINUTE_MS])).toMatchObject([{ type: 'late' }]);
});

test('a muted type is left out', () => {
  const schedule = computeSchedule([TEST_TIME + DAY_MS], { mutedTypes: ['late'] });

  expect(schedule).toMatchObject([{ type: 'before_delivery' }]);
});

test.each(['00:05', '23:55'])(
  'an unpaid order delivered at %s is due a reminder at 09:00 next day',
  (time) => {
    const unpaidOrders = [{ ...buildReminderOrder(), deliveredAt: getOctoberTime(18, time) }];

    expect(computeSchedule([], { unpaidOrders })).toMatchObject([
      { type: 'unpaid', fireAt: getOctoberTime(19, '09:00') },
    ]);
  },
);

test('60 reminders are all kept apart', () => {
  expect(computeSchedule(createTimeSeries(TEST_TIME + DAY_MS, MINUTE_MS, 30))).toHaveLength(60);
});

test('past 60, reminders that fire together are merged', () => {
  const schedule = computeSchedule(createTimeSeries(getOctoberTime(19, '09:00'), 0, 31));

  expect(schedule).toMatchObject([
    { type: 'before_delivery', fireAt: getOctoberTime(19, '08:00'), orders: { length: 31 } },
    { type: 'late', fireAt: getOctoberTime(19, '09:15'), orders: { length: 31 } },
  ]);
});

test('when some do not fit, the 60th asks to open the app at the time of the first missing one', () => {
  const schedule = computeSchedule(createTimeSeries(TEST_TIME + DAY_MS, DAY_MS, 40));

  expect(schedule.slice(59)).toEqual([
    { type: 'refill', fireAt: TEST_TIME + 30 * DAY_MS + 15 * MINUTE_MS },
  ]);
});

test('orders beyond the row limit get a refill reminder at their lead time', () => {
  const openOrders = {
    ...buildOpenOrders([TEST_TIME + DAY_MS]),
    completeUntil: TEST_TIME + 2 * DAY_MS,
  };

  expect(computeSchedule([], { openOrders }).at(-1)).toEqual({
    type: 'refill',
    fireAt: TEST_TIME + 2 * DAY_MS - HOUR_MS,
  });
});

test('each of 150 orders on a peak day is covered no later than its lead time', () => {
  const leadTimes = fc.constantFrom(...LEAD_MINUTE_OPTIONS.filter((minutes) => minutes < 12 * 60));
  fc.assert(
    fc.property(peakDueTimes, leadTimes, (dueTimes, leadMinutes) => {
      const schedule = computeSchedule(dueTimes, { now: PEAK_EVE, leadMinutes });

      const earlinessValues = filterByType(schedule, 'before_delivery').flatMap(
        ({ fireAt, orders }) => orders.map(({ dueAt }) => dueAt - leadMinutes * MINUTE_MS - fireAt),
      );
      expect(earlinessValues).toHaveLength(150);
      expect(Math.min(...earlinessValues)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...earlinessValues)).toBeLessThan(30 * MINUTE_MS);
    }),
  );
});

test('a merged late reminder waits until all its orders are 15 minutes past due', () => {
  fc.assert(
    fc.property(peakDueTimes, (dueTimes) =>
      filterByType(computeSchedule(dueTimes, { now: PEAK_EVE }), 'late').every(
        ({ fireAt, orders }) => orders.every(({ dueAt }) => dueAt + 15 * MINUTE_MS <= fireAt),
      ),
    ),
  );
});

test('an order stays in a merged late reminder that is still pending', () => {
  const laterDueTimes = createTimeSeries(getOctoberTime(18, '15:00'), 0, 40);
  const dueTimes = [getOctoberTime(18, '09:25'), getOctoberTime(18, '09:28'), ...laterDueTimes];

  expect(computeSchedule(dueTimes)[0]).toMatchObject({
    fireAt: getOctoberTime(18, '09:43'),
    orders: [{ number: 1 }, { number: 2 }],
  });
});

test('the next two days always fit', () => {
  const schedule = computeSchedule(createTimeSeries(TEST_TIME, 10 * MINUTE_MS, 600));

  expect(schedule.length).toBeLessThanOrEqual(60);
  expect(schedule.at(-1)?.fireAt).toBeGreaterThan(TEST_TIME + 2 * DAY_MS);
});
