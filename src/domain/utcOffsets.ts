import { DAY_MS, MINUTE_MS, type TimeRange } from './dates';

/** A range in which local time is UTC plus `utcOffsetMs`. */
export interface OffsetRange extends TimeRange {
  utcOffsetMs: number;
}

/** Every zone changes its offset on a quarter hour. */
const TRANSITION_STEP_MS = 15 * MINUTE_MS;

/**
 * Splits `range`, which starts at a local midnight, at each daylight-saving change. Within a part,
 * SQL finds the local day and hour of a time by integer arithmetic.
 */
export function splitByUtcOffset(range: TimeRange): OffsetRange[] {
  const parts: OffsetRange[] = [];
  let start = range.start;
  while (start < range.end) {
    const utcOffsetMs = getUtcOffsetMs(start);
    let end = start;
    for (const stepMs of [7 * DAY_MS, TRANSITION_STEP_MS]) {
      while (end < range.end && getUtcOffsetMs(end + stepMs) === utcOffsetMs) end += stepMs;
    }
    end = Math.min(end + TRANSITION_STEP_MS, range.end);
    parts.push({ start, end, utcOffsetMs });
    start = end;
  }
  return parts;
}

/** Returns the number of days from 1 January 1970 to the local date of `time`. */
export function getLocalDayNumber(time: number): number {
  return Math.floor((time + getUtcOffsetMs(time)) / DAY_MS);
}

export function getUtcOffsetMs(time: number): number {
  return 0 - new Date(time).getTimezoneOffset() * MINUTE_MS;
}
