import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/vi';

import { countDaysBetween, DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/dates';
import type { Language } from '../domain/language';
import { formatCompactMoney, formatMoney } from '../domain/money';
import type { Fulfilment } from '../domain/order';
import type { OrderStatus } from '../domain/status';

// Importing a locale makes it moment's default. Every call below names its own.
moment.locale('en');

/** Times are epoch milliseconds and are shown in the device's time zone. */
export interface Formatters {
  language: Language;
  /** "300,000 ₫" */
  formatMoney(minorUnits: number): string;
  /** "300k" */
  formatCompactMoney(minorUnits: number): string;
  /** "09:30" */
  formatTime(time: number): string;
  /** "Mon 18 Oct" */
  formatDay(time: number): string;
  /** "18 Oct 2027" */
  formatDate(time: number): string;
  /** "Mon 18 Oct 2027, 09:30" */
  formatDateTime(time: number): string;
  /** Formats with a moment pattern in the app's language. */
  formatPattern(time: number, pattern: string): string;
  /** "Today", "Tomorrow", "Yesterday", "Mon 18 Oct", or "18 Oct 2026" in another year. */
  formatRelativeDay(time: number, now: number): string;
  /** "41 min", "3 h" or "2 days", rounded down. */
  formatDuration(durationMs: number): string;
  formatStatus(status: OrderStatus, fulfilment: Fulfilment): string;
}

export function createFormatters(t: TFunction, language: Language, currency: string): Formatters {
  function formatPattern(time: number, pattern: string): string {
    return moment(time).locale(language).format(pattern);
  }

  return {
    language,
    formatPattern,
    formatMoney: (minorUnits) => formatMoney(minorUnits, currency, language),
    formatCompactMoney: (minorUnits) => formatCompactMoney(minorUnits, currency, language),
    formatTime: (time) => formatPattern(time, 'HH:mm'),
    formatDay: (time) => formatPattern(time, t('formats.day')),
    formatDate: (time) => formatPattern(time, t('formats.date')),
    formatDateTime: (time) => formatPattern(time, t('formats.dateTime')),
    formatRelativeDay(time, now) {
      const dayOffset = countDaysBetween(now, time);
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === 1) return t('common.tomorrow');
      if (dayOffset === -1) return t('common.yesterday');
      const isSameYear = moment(time).isSame(now, 'year');
      return formatPattern(time, t(isSameYear ? 'formats.day' : 'formats.date'));
    },
    formatDuration(durationMs) {
      if (durationMs >= DAY_MS)
        return t('formats.days', { count: Math.floor(durationMs / DAY_MS) });
      if (durationMs >= HOUR_MS)
        return t('formats.hours', { count: Math.floor(durationMs / HOUR_MS) });
      return t('formats.minutes', { count: Math.max(1, Math.floor(durationMs / MINUTE_MS)) });
    },
    formatStatus: (status, fulfilment) =>
      status === 'delivering' && fulfilment === 'pickup'
        ? t('status.readyForPickup')
        : t(`status.name.${status}`),
  };
}
