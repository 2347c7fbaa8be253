import type { TFunction } from 'i18next';

import type { CalendarDay } from '../../domain/calendar';

/** Returns the day's occasion and lunar date, as far as it has them. */
export function describeDay({ lunarDate, peakDay }: CalendarDay, t: TFunction): string[] {
  const notes: string[] = [];
  if (peakDay) {
    const occasion = t(`calendar.occasion.${peakDay.occasion}`);
    notes.push(
      peakDay.daysUntil === 0
        ? occasion
        : t('calendar.leadUp', { count: peakDay.daysUntil, occasion }),
    );
  }
  if (lunarDate) {
    const { day, month, isLeapMonth } = lunarDate;
    notes.push(t(isLeapMonth ? 'calendar.leapLunarDate' : 'calendar.lunarDate', { day, month }));
  }
  return notes;
}
