import type { VersionedRecord } from './records';

export const DELETED_ORDER_RETENTION_DAYS = 30;

/** What remains of a purged order, so that an old copy of it cannot bring it back. */
export interface Tombstone {
  id: string;
  number: number;
  deletedAt: number;
  deletedAtVersion: number;
}

/** A tombstone merges and travels as an order record that has only these two fields. */
export function createTombstoneRecord(tombstone: Tombstone): VersionedRecord {
  return {
    type: 'order',
    id: tombstone.id,
    fields: { number: tombstone.number, deletedAt: tombstone.deletedAt },
    versions: { number: 0, deletedAt: tombstone.deletedAtVersion },
  };
}

export function isTombstoneRecord(record: Pick<VersionedRecord, 'type' | 'fields'>): boolean {
  return record.type === 'order' && !('pricing' in record.fields);
}
