import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** For durations only. A local day has 23 or 25 hours when daylight saving changes. */
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds, `start` inclusive and `end` exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

/** Returns local midnight of the day that is `dayOffset` days after `time`. */
export function getDayStart(time: number, dayOffset = 0): number {
  return moment(time).add(dayOffset, 'days').startOf('day').valueOf();
}

export function getDayRange(time: number, dayCount = 1): TimeRange {
  return { start: getDayStart(time), end: getDayStart(time, dayCount) };
}

/** Counts local midnights from `fromTime` to `toTime`: 1 for tomorrow, -1 for yesterday. */
export function countDaysBetween(fromTime: number, toTime: number): number {
  return Math.round((getDayStart(toTime) - getDayStart(fromTime)) / DAY_MS);
}

/** Returns the given local clock time on the day of `time`. */
export function setClockTime(time: number, hour: number, minute: number): number {
  return moment(time).set({ hour, minute, second: 0, millisecond: 0 }).valueOf();
}
