import { TEST_TIME } from '../../../test/fakes/createFakeServices';
import { buildOpenOrders, createTimeSeries, getOctoberTime } from '../../../test/helpers/reminders';
import { MINUTE_MS } from '../dates';
import { computeWidgetTimeline, MAX_TIMELINE_ENTRIES } from './computeWidgetTimeline';
import type { OpenOrders } from './reminder';

const OPEN_ORDERS = buildOpenOrders([
  getOctoberTime(18, '11:00'),
  getOctoberTime(18, '15:00'),
  getOctoberTime(19, '08:00'),
]);

function getSummaryAt(openOrders: OpenOrders, time: number) {
  const entries = computeWidgetTimeline(openOrders, TEST_TIME);
  return entries.filter(({ startsAt }) => startsAt <= time).at(-1)?.summary;
}

test('the first entry counts the orders of today and names the next', () => {
  expect(getSummaryAt(OPEN_ORDERS, TEST_TIME)).toMatchObject({
    todayCount: 2,
    lateCount: 0,
    nextOrder: { number: 1 },
  });
});

test('at a due time the order becomes late and the following one is next', () => {
  expect(getSummaryAt(OPEN_ORDERS, getOctoberTime(18, '11:00'))).toMatchObject({
    todayCount: 2,
    lateCount: 1,
    nextOrder: { number: 2 },
  });
});

test('at midnight the count is that of the new day', () => {
  expect(getSummaryAt(OPEN_ORDERS, getOctoberTime(19, '00:00'))).toMatchObject({
    todayCount: 1,
    nextOrder: { number: 3 },
  });
});

test('open orders of earlier days count as late', () => {
  expect(getSummaryAt({ ...OPEN_ORDERS, earlierCount: 4 }, TEST_TIME)?.lateCount).toBe(4);
});

test('without orders there is one empty entry', () => {
  expect(computeWidgetTimeline(buildOpenOrders([]), TEST_TIME)).toEqual([
    { startsAt: TEST_TIME, summary: { todayCount: 0, lateCount: 0, nextOrder: null } },
  ]);
});

test('after a week the timeline stops giving counts', () => {
  const entries = computeWidgetTimeline(buildOpenOrders([getOctoberTime(30, '10:00')]), TEST_TIME);

  expect(entries.at(-1)).toEqual({ startsAt: getOctoberTime(25, '00:00'), summary: null });
});

test('a day whose orders were not all read gives no count', () => {
  const openOrders = { ...OPEN_ORDERS, completeUntil: getOctoberTime(19, '09:00') };

  expect(getSummaryAt(openOrders, getOctoberTime(19, '00:00'))).toBeNull();
});

test('the number of entries is limited', () => {
  const openOrders = buildOpenOrders(createTimeSeries(TEST_TIME, 5 * MINUTE_MS, 500));

  expect(computeWidgetTimeline(openOrders, TEST_TIME)).toHaveLength(MAX_TIMELINE_ENTRIES);
});
