import type { i18n } from 'i18next';
import moment from 'moment';

import type { Database } from '../db/database';
import { queryReportRows } from '../db/report';
import { queryShop } from '../db/shop';
import { queryPeriodTotals } from '../db/stats';
import type { ProgressListener } from '../domain/backup';
import { DAY_MS } from '../domain/dates';
import type { Period } from '../domain/period';
import type { ReportRows } from '../domain/report';
import { getLanguage } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import { buildSheets } from './buildSheets';
import { writeWorkbook } from './writeWorkbook';

interface ReportFile {
  name: string;
  bytes: Uint8Array;
}

/** Each page is one database read, so the screens' queries can run between pages. */
const PAGE_DURATION_MS = 7 * DAY_MS;
/** Writing the file is one synchronous call, which takes the rest of the progress bar. */
const READ_FRACTION = 0.6;

export async function createReportFile(
  { database, i18n }: { database: Database; i18n: i18n },
  period: Period,
  onProgress?: ProgressListener,
): Promise<ReportFile> {
  const shop = await database.read(queryShop);
  if (!shop) throw new Error('createReportFile was called on a database without a shop.');

  const pages: ReportRows[] = [];
  for (let start = period.start; start < period.end; start += PAGE_DURATION_MS) {
    const end = Math.min(start + PAGE_DURATION_MS, period.end);
    pages.push(await database.read((reader) => queryReportRows(reader, { start, end })));
    await onProgress?.((READ_FRACTION * (end - period.start)) / (period.end - period.start));
  }
  const report = {
    shop,
    period,
    totals: await database.read((reader) => queryPeriodTotals(reader, period)),
    orders: pages.flatMap((page) => page.orders),
    lines: pages.flatMap((page) => page.lines),
    payments: pages.flatMap((page) => page.payments),
  };

  const formatters = createFormatters(i18n.t, getLanguage(i18n), shop.currency);
  const bytes = await writeWorkbook(buildSheets(report, i18n.t, formatters));
  await onProgress?.(1);
  const days = [period.start, period.end - 1].map((time) => moment(time).format('YYYY-MM-DD'));
  return { name: `Posybook_${days.join('_')}.xlsx`, bytes };
}
