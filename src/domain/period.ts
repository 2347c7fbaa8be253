import moment from 'moment';

import type { TimeRange } from './dates';

export const PERIOD_UNITS = ['week', 'month', 'quarter', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A calendar week, month, quarter or year in the device's time zone. Weeks start on Monday. */
export interface Period extends TimeRange {
  unit: PeriodUnit;
}

/** Returns the period that contains `time`, or the one `periodOffset` periods after it. */
export function getPeriod(unit: PeriodUnit, time: number, periodOffset = 0): Period {
  function getStart(offset: number): number {
    return moment(time)
      .add(offset, unit)
      .startOf(unit === 'week' ? 'isoWeek' : unit)
      .valueOf();
  }
  return { unit, start: getStart(periodOffset), end: getStart(periodOffset + 1) };
}

/** Returns the period `periodOffset` periods after `period`: -1 for the previous one. */
export function shiftPeriod(period: Period, periodOffset: number): Period {
  return getPeriod(period.unit, period.start, periodOffset);
}
