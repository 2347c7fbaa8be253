import { mergeDuplicateCustomers, repairCustomerReferences } from '../../db/customerRepair';
import type { Transaction } from '../../db/database';
import { applyIncomingRecords, queryShopRelation } from '../../db/incomingShop';
import { insertSyncPath } from '../../db/syncFiles';
import { assertSyncEnabled } from '../../db/syncStatus';
import type { CloudShop } from '../../domain/cloudSync';
import { isTombstoneRecord } from '../../domain/tombstone';
import type { AdvanceProgress } from '../progress';
import type { SyncContext } from '../syncContext';
import { readSyncFile, sortForImport, type ListedFile, type ReadFailure } from './cloudFiles';
import { recordSuffixClaim } from './suffixClaims';
import type { SyncFile } from './syncFormat';

export interface ImportResult {
  failures: Set<ReadFailure>;
  /** The shop of files that were left out because the owner has not agreed to combine it. */
  otherShop: CloudShop | null;
}

/** Imports each file in a transaction of its own. A file that is left out stays unrecorded. */
export async function importFiles(
  { database, services }: SyncContext,
  files: readonly ListedFile[],
  advanceProgress: AdvanceProgress,
): Promise<ImportResult> {
  const result: ImportResult = { failures: new Set(), otherShop: null };
  for (const file of sortForImport(files)) {
    const content = await readSyncFile(services.cloudStorage, file.path);
    if (typeof content === 'string') {
      result.failures.add(content);
      continue;
    }
    const otherShop = await database.write((transaction) => importFile(transaction, file, content));
    result.otherShop ??= otherShop;
    await advanceProgress(1);
  }
  // This runs even without new files, since an earlier run may have stopped before it.
  await database.write(async (transaction) => {
    await repairCustomerReferences(transaction);
    await mergeDuplicateCustomers(transaction);
  });
  return result;
}

/** Returns the file's shop, and writes nothing, when it is another shop or currency. */
async function importFile(
  transaction: Transaction,
  { path, deviceId }: ListedFile,
  { shop, numberSuffix, records }: SyncFile,
): Promise<CloudShop | null> {
  await assertSyncEnabled(transaction);
  const hasIncomingAmounts = records.some(
    (record) =>
      record.type === 'payment' || (record.type === 'order' && !isTombstoneRecord(record)),
  );
  const relation = await queryShopRelation(transaction, shop, { hasIncomingAmounts });
  if (relation !== 'same_shop') return { record: shop, relation };
  await applyIncomingRecords(transaction, shop, records, 'icloud');
  await recordSuffixClaim(transaction, { deviceId, suffix: numberSuffix });
  await insertSyncPath(transaction, path);
  return null;
}
