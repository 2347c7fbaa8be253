import { DAY_MS } from './dates';
import { findLunarDate } from './lunar';

// Keys are "day/month". The occasions are general knowledge, not sales data.
const SOLAR_OCCASIONS = {
  '14/2': 'valentine',
  '27/2': 'doctorsDay',
  '8/3': 'womensDay',
  '21/6': 'pressDay',
  '5/9': 'schoolOpening',
  '13/10': 'entrepreneursDay',
  '20/10': 'vietnameseWomensDay',
  '20/11': 'teachersDay',
  '24/12': 'christmas',
} as const;

const LUNAR_OCCASIONS = {
  '1/1': 'tet',
  '10/1': 'godOfWealth',
  '15/1': 'firstFullMoon',
  '15/4': 'vesak',
  '15/7': 'vuLan',
  '23/12': 'kitchenGods',
} as const;

type Occasion =
  | (typeof SOLAR_OCCASIONS)[keyof typeof SOLAR_OCCASIONS]
  | (typeof LUNAR_OCCASIONS)[keyof typeof LUNAR_OCCASIONS]
  | 'mothersDay';

export interface PeakDay {
  occasion: Occasion;
  /** 0 on the day itself, and above 0 in its lead-up. */
  daysUntil: number;
}

/** The days of work before the busiest occasions. Tết's run from the Kitchen Gods' day. */
const LEAD_UP_DAY_COUNTS: Partial<Record<Occasion, number>> = {
  valentine: 2,
  womensDay: 2,
  vietnameseWomensDay: 2,
  teachersDay: 2,
  godOfWealth: 1,
  firstFullMoon: 1,
  vuLan: 1,
  tet: 7,
};
const MAX_LEAD_UP_DAY_COUNT = Math.max(...Object.values(LEAD_UP_DAY_COUNTS));

/** `dayNumber` counts days from 1 January 1970. */
export function findPeakDay(dayNumber: number): PeakDay | null {
  for (let daysUntil = 0; daysUntil <= MAX_LEAD_UP_DAY_COUNT; daysUntil++) {
    const occasion = findOccasion(dayNumber + daysUntil);
    if (occasion && daysUntil <= (LEAD_UP_DAY_COUNTS[occasion] ?? 0))
      return { occasion, daysUntil };
  }
  return null;
}

function findOccasion(dayNumber: number): Occasion | undefined {
  const date = new Date(dayNumber * DAY_MS);
  const [day, month] = [date.getUTCDate(), date.getUTCMonth() + 1];
  const isSecondSundayOfMay = month === 5 && date.getUTCDay() === 0 && day >= 8 && day <= 14;
  if (isSecondSundayOfMay) return 'mothersDay';

  const solarOccasion = lookUpOccasion(SOLAR_OCCASIONS, { day, month });
  const lunarDate = findLunarDate(dayNumber);
  // Annual festivals fall in the regular month, not in its leap month.
  if (solarOccasion || !lunarDate || lunarDate.isLeapMonth) return solarOccasion;
  return lookUpOccasion(LUNAR_OCCASIONS, lunarDate);
}

function lookUpOccasion(
  occasions: Record<string, Occasion>,
  date: { day: number; month: number },
): Occasion | undefined {
  return occasions[`${date.day}/${date.month}`];
}
