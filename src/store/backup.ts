import { countOrdersUpTo, queryBookCounts } from '../db/bookCounts';
import { writeSetting } from '../db/deviceSettings';
import { LAST_BACKUP_SETTING } from '../domain/backup';
import { createBackup, type BackupOptions } from '../sync/backup/createBackup';
import { inspectBackup, restoreBackup } from '../sync/backup/restoreBackup';
import { databaseApi, defineQuery, defineServiceMutation, serviceApi } from './api';
import type { AppContext } from './appContext';

/** The share sheet does not report a cancellation, so closing it counts as a backup. */
async function shareBackup(context: AppContext, options: BackupOptions): Promise<void> {
  const { database, services } = context;
  const { uri, name } = await createBackup(context, options);
  await services.fileSharer.shareFile({ uri, mimeType: 'application/zip', title: name });
  await database.write((transaction) =>
    writeSetting(transaction, LAST_BACKUP_SETTING, transaction.now),
  );
}

export const { useGetBookCountsQuery, useCountOrdersUpToQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getBookCounts: defineQuery(build, queryBookCounts, ['order', 'customer', 'payment', 'photo']),
    countOrdersUpTo: defineQuery(build, countOrdersUpTo, ['order']),
  }),
});

export const { useShareBackupMutation, useInspectBackupMutation, useRestoreBackupMutation } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      shareBackup: defineServiceMutation(build, shareBackup),
      inspectBackup: defineServiceMutation(build, inspectBackup),
      restoreBackup: defineServiceMutation(build, restoreBackup),
    }),
  });
