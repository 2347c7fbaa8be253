import { mergeChange } from '../domain/merge';
import type { Change, RecordType, VersionedRecord } from '../domain/records';
import { isTombstoneRecord } from '../domain/tombstone';
import type { Transaction } from './database';
import { refreshDerivedData } from './derived/refreshDerivedData';
import type { RecordUpdate } from './derived/recordUpdate';
import { markPending, type ChangeSource } from './pendingChanges';
import { queryRecords, upsertRecords } from './records';
import { markRestoredOrdersPending } from './restoredOrders';
import { JSON_LIST } from './sql';
import { ORDER_CHILD_TYPES, RECORD_TYPES } from './tables';
import { deleteTombstones, queryTombstones, replaceWithTombstones } from './tombstones';

const BY_ID = `WHERE id IN ${JSON_LIST}`;

/**
 * The only write path for synced records, whether they come from a form, iCloud, the staff server
 * or a backup. It merges by field version, refreshes derived data and marks the changed records
 * as pending for the other transports. Returns the number of records that changed.
 *
 * Changes to a purged order and its child records are discarded, unless they restore the order.
 */
export async function applyChanges(
  transaction: Transaction,
  changes: readonly Change[],
  source: ChangeSource = 'local',
): Promise<number> {
  const updates: RecordUpdate[] = [];
  // Orders precede their child types, so a restored order accepts the children that come with it.
  for (const type of RECORD_TYPES) {
    const changesOfType = changes.filter((change) => change.type === type);
    if (changesOfType.length === 0) continue;
    const updatesOfType =
      type === 'order'
        ? await mergeOrders(transaction, changesOfType, source)
        : await mergeRecords(transaction, type, changesOfType);
    if (updatesOfType.length === 0) continue;

    const records = updatesOfType.map((update) => update.after);
    await upsertRecords(transaction, type, records);
    await markPending(transaction, type, records, source);
    transaction.markChanged(type);
    updates.push(...updatesOfType);
  }
  await refreshDerivedData(transaction, updates);
  await markRestoredOrdersPending(
    transaction,
    updates.map((update) => update.after),
  );
  return updates.length;
}

async function mergeRecords(
  transaction: Transaction,
  type: RecordType,
  changes: readonly Change[],
): Promise<RecordUpdate[]> {
  const storedRecords = await queryRecords(transaction, type, BY_ID, [serializeIds(changes)]);
  const updates = computeUpdates(storedRecords, changes, transaction.now);
  if (!ORDER_CHILD_TYPES.includes(type) || updates.length === 0) return updates;

  const orderIds = JSON.stringify(updates.map(({ after }) => after.fields.orderId));
  const tombstones = await queryTombstones(transaction, BY_ID, [orderIds]);
  const purgedIds = new Set<unknown>(tombstones.map((tombstone) => tombstone.id));
  // A local edit of a purged child has no `orderId`, since its row is gone.
  return updates.filter(
    ({ after }) => after.fields.orderId && !purgedIds.has(after.fields.orderId),
  );
}

/** Also updates the tombstones, and returns only the orders that have a row afterwards. */
async function mergeOrders(
  transaction: Transaction,
  changes: readonly Change[],
  source: ChangeSource,
): Promise<RecordUpdate[]> {
  const ids = serializeIds(changes);
  const storedOrders = await queryRecords(transaction, 'order', BY_ID, [ids]);
  const tombstones = await queryTombstones(transaction, BY_ID, [ids]);
  const purgedIds = new Set(tombstones.map((tombstone) => tombstone.id));
  // Only a whole record from elsewhere can bring a purged order back.
  const mergeableChanges = changes.filter(
    (change) => 'versions' in change || !purgedIds.has(change.id),
  );

  const updates: RecordUpdate[] = [];
  const purgedOrders: VersionedRecord[] = [];
  const restoredIds: string[] = [];
  const storedRecords = [...storedOrders, ...tombstones];
  for (const { before, after } of computeUpdates(
    storedRecords,
    mergeableChanges,
    transaction.now,
  )) {
    const isPurged = purgedIds.has(after.id) || isTombstoneRecord(after);
    if (!isPurged) {
      updates.push({ before, after });
    } else if (after.fields.deletedAt === null) {
      restoredIds.push(after.id);
      updates.push({ before: undefined, after });
    } else if (hasDeletionChanged({ before, after })) {
      purgedOrders.push(after);
    }
  }
  await deleteTombstones(transaction, restoredIds);
  await replaceWithTombstones(transaction, purgedOrders);
  if (purgedOrders.length > 0) await markPending(transaction, 'order', purgedOrders, source);
  return updates;
}

function hasDeletionChanged({ before, after }: RecordUpdate): boolean {
  return (
    before?.fields.deletedAt !== after.fields.deletedAt ||
    before?.versions.deletedAt !== after.versions.deletedAt
  );
}

function computeUpdates(
  storedRecords: readonly VersionedRecord[],
  changes: readonly Change[],
  now: number,
): RecordUpdate[] {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const mergedById = new Map(storedById);
  for (const change of changes) {
    mergedById.set(change.id, mergeChange(mergedById.get(change.id), change, now));
  }
  return [...mergedById.values()]
    .map((after) => ({ before: storedById.get(after.id), after }))
    .filter((update) => update.after !== update.before);
}

function serializeIds(changes: readonly Change[]): string {
  return JSON.stringify(changes.map((change) => change.id));
}
