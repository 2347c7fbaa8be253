import type { TFunction } from 'i18next';

import { getDayStart } from '../../domain/dates';
import { getPeriod } from '../../domain/period';
import { getBucketUnit, listChartHours, type Stats } from '../../domain/stats';
import { capitalizeText } from '../../i18n/capitalizeText';
import { formatPeriod } from '../../i18n/formatPeriod';
import type { Formatters } from '../../i18n/formatters';
import type { Column } from './ColumnChart';

export function listRevenueColumns(stats: Stats, t: TFunction, formatters: Formatters): Column[] {
  const { period } = stats;
  function formatBucket(start: number): string {
    switch (getBucketUnit(period)) {
      case 'day':
        return formatters.formatDay(start);
      case 'week':
        return t('stats.weekOf', { date: formatters.formatDate(start) });
      case 'month':
        return formatPeriod(getPeriod('month', start), t, formatters);
    }
  }
  return stats.revenueBuckets.map(({ start, revenue }) => ({
    value: revenue,
    axisLabel: formatters.formatPattern(start, t(`stats.axisPattern.${period.unit}`)),
    description: `${formatBucket(start)} · ${formatters.formatMoney(revenue)}`,
  }));
}

export function listWeekdayColumns(
  stats: Stats,
  t: TFunction,
  { formatPattern }: Formatters,
): Column[] {
  const monday = getPeriod('week', stats.period.start).start;
  return stats.weekdayCounts.map((count, weekdayIndex) => {
    const day = getDayStart(monday, weekdayIndex);
    return {
      value: count,
      axisLabel: formatPattern(day, 'ddd'),
      description: `${capitalizeText(formatPattern(day, 'dddd'))} · ${t('common.orderCount', { count })}`,
    };
  });
}

export function listHourColumns({ hourCounts }: Stats, t: TFunction): Column[] {
  return listChartHours(hourCounts).map((hour) => {
    const count = hourCounts[hour] ?? 0;
    const hourText = String(hour).padStart(2, '0');
    return {
      value: count,
      axisLabel: t('stats.hour', { hour }),
      description: `${hourText}:00–${hourText}:59 · ${t('common.orderCount', { count })}`,
    };
  });
}
