import type { TFunction } from 'i18next';

import type { Period } from '../domain/period';
import type { Formatters } from './formatters';

/** "11 Oct – 17 Oct 2027", "October 2027", "Q4 2027" or "2027". */
export function formatPeriod(period: Period, t: TFunction, formatters: Formatters): string {
  const startText = formatters.formatPattern(period.start, t(`stats.periodPattern.${period.unit}`));
  if (period.unit !== 'week') return startText;
  return `${startText} – ${formatters.formatDate(period.end - 1)}`;
}
