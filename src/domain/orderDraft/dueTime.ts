import moment from 'moment';

import { getDayStart, HOUR_MS, setClockTime, type TimeRange } from '../dates';

const PREPARATION_TIME_MS = 2 * HOUR_MS;
const FIRST_SUGGESTED_HOUR = 9;
const LAST_SUGGESTED_HOUR = 20;
const COMMON_HOURS = [7, 8, 9, 10, 11, 14, 15, 16, 17, 18, 19, 20];

/** Returns the first full hour that leaves time to arrange the flowers, within opening hours. */
export function suggestDueTime(now: number): number {
  const earliestTime = getHourRange(now + PREPARATION_TIME_MS - 1).end;
  if (earliestTime > setClockTime(now, LAST_SUGGESTED_HOUR, 0)) {
    return setClockTime(getDayStart(now, 1), FIRST_SUGGESTED_HOUR, 0);
  }
  return Math.max(earliestTime, setClockTime(now, FIRST_SUGGESTED_HOUR, 0));
}

/** Returns a due time on the day that starts at `dayStart`. */
export function suggestDueTimeOnDay(dayStart: number, now: number): number {
  if (dayStart !== getDayStart(now)) return setClockTime(dayStart, FIRST_SUGGESTED_HOUR, 0);
  const suggestedTime = suggestDueTime(now);
  if (getDayStart(suggestedTime) === dayStart) return suggestedTime;
  return Math.min(getHourRange(now).end, setClockTime(now, 23, 59));
}

/** Returns the clock time of `time` on the day of `day`. */
export function moveToDay(time: number, day: number): number {
  const clockTime = moment(time);
  return setClockTime(day, clockTime.hour(), clockTime.minute());
}

/** Returns the usual delivery times on the day of `day` that have not passed. */
export function listCommonTimes(day: number, now: number): number[] {
  return COMMON_HOURS.map((hour) => setClockTime(day, hour, 0)).filter((time) => time >= now);
}

export function getHourRange(time: number): TimeRange {
  const start = moment(time).startOf('hour').valueOf();
  return { start, end: start + HOUR_MS };
}
