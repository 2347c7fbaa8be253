import { readHasPro } from '../db/entitlement';
import { queryPeriodTotals } from '../db/stats';
import type { Period } from '../domain/period';
import { createReportFile } from '../report/createReportFile';
import { databaseApi, defineQuery, defineServiceMutation, serviceApi } from './api';
import type { AppContext } from './appContext';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface ExportRequest {
  period: Period;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
  /** Once aborted, the export stops at the next page and shares nothing. */
  signal: AbortSignal;
}

export const { useGetPeriodTotalsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getPeriodTotals: defineQuery(build, queryPeriodTotals, ['order', 'payment']),
  }),
});

export const { useExportReportMutation } = serviceApi.injectEndpoints({
  endpoints: (build) => ({ exportReport: defineServiceMutation(build, exportReport) }),
});

async function exportReport(
  context: AppContext,
  { period, onProgress, signal }: ExportRequest,
): Promise<void> {
  const { clock, documentStorage, fileSharer } = context.services;
  if (!(await context.database.read((reader) => readHasPro(reader, clock.getTime())))) {
    throw new Error('exportReport was called without a Pro entitlement.');
  }
  const { name, bytes } = await createReportFile(context, period, async (fraction) => {
    onProgress(fraction);
    // Yields to the event loop, so the progress bar renders before more synchronous work.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) throw new Error('The export was aborted.');
  });
  const uri = await documentStorage.writeTemporaryFile(name, (writeChunk) => writeChunk(bytes));
  await fileSharer.shareFile({ uri, mimeType: XLSX_MIME_TYPE, title: name });
}
