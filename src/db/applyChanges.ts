import { mergeChange } from '../domain/merge';
import type { Change, RecordType, VersionedRecord } from '../domain/records';
import type { Transaction } from './database';
import { refreshDerivedData } from './derived/refreshDerivedData';
import type { RecordUpdate } from './derived/recordUpdate';
import { markPending, type ChangeSource } from './pendingChanges';
import { queryRecords, upsertRecords } from './records';
import { JSON_LIST } from './sql';
import { RECORD_TYPES } from './tables';

/**
 * The only write path for synced records, whether they come from a form, iCloud, the staff server
 * or a backup. It merges by field version, refreshes derived data and marks the changed records
 * as pending for the other transports. Returns the number of records that changed.
 */
export async function applyChanges(
  transaction: Transaction,
  changes: readonly Change[],
  source: ChangeSource = 'local',
): Promise<number> {
  const updates: RecordUpdate[] = [];
  for (const type of RECORD_TYPES) {
    const changesOfType = changes.filter((change) => change.type === type);
    if (changesOfType.length === 0) continue;
    const updatesOfType = await mergeWithStoredRecords(transaction, type, changesOfType);
    if (updatesOfType.length === 0) continue;

    const records = updatesOfType.map((update) => update.after);
    await upsertRecords(transaction, type, records);
    await markPending(transaction, type, records, source);
    transaction.markChanged(type);
    updates.push(...updatesOfType);
  }
  await refreshDerivedData(transaction, updates);
  return updates.length;
}

async function mergeWithStoredRecords(
  transaction: Transaction,
  type: RecordType,
  changes: readonly Change[],
): Promise<RecordUpdate[]> {
  const ids = JSON.stringify(changes.map((change) => change.id));
  const storedRecords = await queryRecords(transaction, type, `WHERE id IN ${JSON_LIST}`, [ids]);
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));

  const mergedById = new Map<string, VersionedRecord>(storedById);
  for (const change of changes) {
    mergedById.set(change.id, mergeChange(mergedById.get(change.id), change, transaction.now));
  }
  return [...mergedById.values()]
    .map((after) => ({ before: storedById.get(after.id), after }))
    .filter((update) => update.after !== update.before);
}
