/**
 * @jest-environment ./test/helpers/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import fc from 'fast-check';

import { countDaysBetween, getDayRange, getDayStart, HOUR_MS, setClockTime } from './dates';

const SPRING_FORWARD_NOON = Date.parse('2027-03-14T12:00:00-04:00');
const FALL_BACK_NOON = Date.parse('2027-11-07T12:00:00-05:00');
const timeIn2027 = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });

test.each([
  ['starts', SPRING_FORWARD_NOON, 23],
  ['ends', FALL_BACK_NOON, 25],
])('the day on which daylight saving %s has its real length', (_change, noon, expectedHours) => {
  const { start, end } = getDayRange(noon);
  expect((end - start) / HOUR_MS).toBe(expectedHours);
});

test('a clock time is local on the day that daylight saving starts', () => {
  expect(setClockTime(getDayStart(SPRING_FORWARD_NOON), 9, 0)).toBe(
    Date.parse('2027-03-14T09:00:00-04:00'),
  );
});

test('every time lies within its own day', () => {
  fc.assert(
    fc.property(timeIn2027, (time) => {
      const { start, end } = getDayRange(time);
      expect(start <= time && time < end).toBe(true);
    }),
    { seed: 1 },
  );
});

test('counting days undoes a day offset', () => {
  fc.assert(
    fc.property(timeIn2027, fc.integer({ min: 1, max: 400 }), (time, dayOffset) => {
      expect(countDaysBetween(time, getDayStart(time, dayOffset))).toBe(dayOffset);
    }),
    { seed: 2 },
  );
});
