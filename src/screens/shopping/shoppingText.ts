import type { TFunction } from 'i18next';

import { getDayStart, type TimeRange } from '../../domain/dates';
import { formatFlowerName } from '../../domain/flowers';
import type { Language } from '../../domain/language';
import { formatCount } from '../../domain/money';
import {
  countMissingStems,
  isRowBought,
  type ShoppingList,
  type ShoppingRow,
} from '../../domain/shopping';
import { capitalizeText } from '../../i18n/capitalizeText';
import type { Formatters } from '../../i18n/formatters';

/** "Red rose" */
export function formatRowTitle(row: ShoppingRow, language: Language): string {
  return capitalizeText(formatFlowerName(row.name, language));
}

/** "Tue 19 Oct", or "Mon 18 Oct – Sun 24 Oct" for several days. */
export function formatDayRange({ start, end }: TimeRange, { formatDay }: Formatters): string {
  const lastDayStart = getDayStart(end, -1);
  return lastDayStart === start
    ? formatDay(start)
    : `${formatDay(start)} – ${formatDay(lastDayStart)}`;
}

/** "54 stems" */
export function formatStems(stems: number, t: TFunction, language: Language): string {
  return t('shopping.stemCount', { count: stems, stems: formatCount(stems, language) });
}

/** The list as a chat message. A partly bought row asks only for its shortfall. */
export function createShareText(list: ShoppingList, t: TFunction, formatters: Formatters): string {
  const { language } = formatters;
  const missingLines = list.rows
    .filter((row) => !isRowBought(row))
    .map((row) => `• ${formatRowTitle(row, language)} ${countMissingStems(row)}`);
  const boughtLines = list.rows
    .filter(isRowBought)
    .map((row) => `✓ ${formatRowTitle(row, language)} ${row.stems}`);

  const paragraphs = [`${t('shopping.title')} · ${formatDayRange(list.range, formatters)}`];
  if (missingLines.length > 0) paragraphs.push([t('shopping.toBuy'), ...missingLines].join('\n'));
  if (boughtLines.length > 0) paragraphs.push([t('shopping.bought'), ...boughtLines].join('\n'));
  return paragraphs.join('\n\n');
}
