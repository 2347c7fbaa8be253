/**
 * @jest-environment ./test/helpers/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { openTestDatabase } from '../../test/helpers/database';
import { buildCustomer, buildOrder } from '../../test/helpers/records';
import { listMonthWeeks } from '../domain/calendar';
import { DAY_MS, getDayStart } from '../domain/dates';
import { getPeriod } from '../domain/period';
import { DEFAULT_TODAY_FILTER } from '../domain/today';
import { queryDayCounts } from './calendar';
import { queryToday } from './today';

// Daylight saving ends on 7 November 2027, so that day has 25 hours.
const DUE_TIMES = [
  '2027-11-07T00:00:00-04:00',
  '2027-11-07T23:59:00-05:00',
  '2027-11-08T00:00:00-05:00',
].map(Date.parse);
const NOVEMBER = getPeriod('month', DUE_TIMES[0]);

function openShop() {
  const orders = DUE_TIMES.map((dueAt, index) => buildOrder({ number: index + 1, dueAt }));
  return openTestDatabase([
    buildCustomer(),
    ...orders,
    buildOrder({ number: 9, dueAt: DUE_TIMES[0], cancelledAt: 1 }),
  ]);
}

test('the calendar counts by local day across a daylight-saving change', async () => {
  const { database } = await openShop();
  expect(await database.read((reader) => queryDayCounts(reader, NOVEMBER))).toEqual({
    [Date.parse('2027-11-07') / DAY_MS]: 2,
    [Date.parse('2027-11-08') / DAY_MS]: 1,
  });
});

test('Today covers all 25 hours of the day that daylight saving ends', async () => {
  const { database } = await openShop();
  const query = { ...DEFAULT_TODAY_FILTER, dayStart: getDayStart(DUE_TIMES[0]) };
  const { dayOrders } = await database.read((reader) => queryToday(reader, query));
  expect(dayOrders.map((order) => order.id)).toEqual(['order-1', 'order-2']);
});

test('the month grid starts its weeks on Monday', () => {
  const [firstWeek] = listMonthWeeks(getPeriod('month', Date.parse('2027-10-15')), 'USD');
  expect(firstWeek.map((day) => day && new Date(day.dayStart).getDate())).toEqual([
    null,
    null,
    null,
    null,
    1,
    2,
    3,
  ]);
});

test('a shop in another currency gets no lunar dates or peak days', () => {
  const days = listMonthWeeks(NOVEMBER, 'USD').flat();
  expect(days.filter((day) => day?.lunarDate || day?.peakDay)).toEqual([]);
});
