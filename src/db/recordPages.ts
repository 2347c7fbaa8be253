import type { RecordType, VersionedRecord } from '../domain/records';
import type { Reader } from './database';
import { queryRecords } from './records';
import { JSON_LIST, queryOneRow } from './sql';
import { RECORD_TYPES, TABLES } from './tables';
import { queryTombstones } from './tombstones';

interface RecordSource {
  table: string;
  query(reader: Reader, clause: string, parameters: number[]): Promise<VersionedRecord[]>;
}

/** Orders precede their child records, as `applyChanges` needs for a restored order. */
const RECORD_SOURCES: RecordSource[] = [
  { table: 'order_tombstones', query: queryTombstones },
  ...RECORD_TYPES.map((type): RecordSource => ({
    table: TABLES[type].name,
    query: (reader, clause, parameters) => queryRecords(reader, type, clause, parameters),
  })),
];

/** Counts the records and tombstones that `visitRecordPages` visits. */
export async function countRecords(reader: Reader): Promise<number> {
  const counts = RECORD_SOURCES.map(({ table }) => `(SELECT count(*) FROM ${table})`);
  const { recordCount } = await queryOneRow<{ recordCount: number }>(
    reader,
    `SELECT ${counts.join(' + ')} AS recordCount`,
  );
  return recordCount;
}

/** Visits every record in insertion order, which breaks ties in lists, `pageSize` at most at a time. */
export async function visitRecordPages(
  reader: Reader,
  pageSize: number,
  visitPage: (records: VersionedRecord[]) => Promise<void>,
): Promise<void> {
  for (const source of RECORD_SOURCES) {
    const { lastRowId } = await queryOneRow<{ lastRowId: number }>(
      reader,
      `SELECT coalesce(max(rowid), 0) AS lastRowId FROM ${source.table}`,
    );
    for (let offset = 0; offset < lastRowId; offset += pageSize) {
      const clause = 'WHERE rowid > ? AND rowid <= ? ORDER BY rowid';
      const records = await source.query(reader, clause, [offset, offset + pageSize]);
      if (records.length > 0) await visitPage(records);
    }
  }
}

/** Returns the tombstone of a purged order, and nothing for its child records. */
export async function queryRecordsByKey(
  reader: Reader,
  keys: readonly { type: RecordType; id: string }[],
): Promise<VersionedRecord[]> {
  const clause = `WHERE id IN ${JSON_LIST} ORDER BY rowid`;
  const records: VersionedRecord[] = [];
  for (const type of RECORD_TYPES) {
    const ids = keys.filter((key) => key.type === type).map((key) => key.id);
    if (ids.length === 0) continue;
    const parameters = [JSON.stringify(ids)];
    records.push(...(await queryRecords(reader, type, clause, parameters)));
    if (type === 'order') records.push(...(await queryTombstones(reader, clause, parameters)));
  }
  return records;
}
