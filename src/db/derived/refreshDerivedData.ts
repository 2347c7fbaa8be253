import type { Transaction } from '../database';
import { refreshCustomerTerms } from './customerTerms';
import { refreshOrderLines } from './orderLines';
import { refreshOrderSearchText } from './orderSearchText';
import { refreshPaidAmounts } from './paidAmounts';
import type { RecordUpdate } from './recordUpdate';

/** Updates the unsynced columns and tables that depend on more than one record's own row. */
export async function refreshDerivedData(
  transaction: Transaction,
  updates: readonly RecordUpdate[],
): Promise<void> {
  await refreshPaidAmounts(transaction, updates);
  await refreshOrderLines(transaction, updates);
  await refreshCustomerTerms(transaction, updates);
  await refreshOrderSearchText(transaction, updates);
}
