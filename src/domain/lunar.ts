import { DAY_MS } from './dates';

export interface LunarDate {
  day: number;
  month: number;
  isLeapMonth: boolean;
}

interface LunarYear {
  tetDate: string;
  /** One digit per month from Tết, the leap month in sequence: 1 for 30 days, 0 for 29. */
  monthLengths: string;
  /** The month that the leap month repeats. */
  leapMonth?: number;
}

// Computed for UTC+7. Chinese calendars, `Intl` included, differ in some months, such as Tết 2027.
// The table ends with lunar year 2035 and must be extended before then.
const LUNAR_YEARS: LunarYear[] = [
  { tetDate: '2024-02-10', monthLengths: '010010110110' },
  { tetDate: '2025-01-29', monthLengths: '1010010101110', leapMonth: 6 },
  { tetDate: '2026-02-17', monthLengths: '101001001110' },
  { tetDate: '2027-02-06', monthLengths: '110100100110' },
  { tetDate: '2028-01-26', monthLengths: '1110100100110', leapMonth: 5 },
  { tetDate: '2029-02-13', monthLengths: '110101010010' },
  { tetDate: '2030-02-02', monthLengths: '110110101010' },
  { tetDate: '2031-01-23', monthLengths: '0101101101010', leapMonth: 3 },
  { tetDate: '2032-02-11', monthLengths: '010101101101' },
  { tetDate: '2033-01-31', monthLengths: '0100101011101', leapMonth: 11 },
  { tetDate: '2034-02-19', monthLengths: '010010011101' },
  { tetDate: '2035-02-08', monthLengths: '101001001101' },
];

/** `dayNumber` counts days from 1 January 1970. Returns null outside the table. */
export function findLunarDate(dayNumber: number): LunarDate | null {
  const year = LUNAR_YEARS.filter((entry) => getTetDayNumber(entry) <= dayNumber).at(-1);
  if (!year) return null;

  const { leapMonth = Infinity } = year;
  let dayIndex = dayNumber - getTetDayNumber(year);
  for (const [monthIndex, digit] of [...year.monthLengths].entries()) {
    const dayCount = digit === '1' ? 30 : 29;
    if (dayIndex < dayCount) {
      const month = monthIndex < leapMonth ? monthIndex + 1 : monthIndex;
      return { day: dayIndex + 1, month, isLeapMonth: monthIndex === leapMonth };
    }
    dayIndex -= dayCount;
  }
  return null;
}

/** The 1st and the 15th, when households buy altar flowers. */
export function isAltarDay({ day }: LunarDate): boolean {
  return day === 1 || day === 15;
}

function getTetDayNumber(year: LunarYear): number {
  return Date.parse(year.tetDate) / DAY_MS;
}
