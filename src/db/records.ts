import type { Entities, FieldsOf, RecordType, VersionedRecord } from '../domain/records';
import type { SqlValue } from '../services/sqlDriver';
import type { Reader, Transaction } from './database';
import { insertRows } from './sql';
import { TABLES, type Encoding } from './tables';

type Row = Record<string, SqlValue>;

interface VersionColumns {
  id: string;
  versions: string;
  unknown_fields: string | null;
}

interface Column {
  name: string;
  field: string;
  encoding: Encoding;
}

/** Reads entities. `clause` is the SQL after the table name, such as `WHERE order_id = ?`. */
export async function queryEntities<Type extends RecordType>(
  reader: Reader,
  type: Type,
  clause: string,
  parameters: readonly SqlValue[] = [],
): Promise<Entities[Type][]> {
  const columns = listColumns(type);
  const rows = await reader.query<Row>(
    `SELECT id, ${joinNames(columns)} FROM ${TABLES[type].name} ${clause}`,
    parameters,
  );
  return rows.map((row) => ({ id: row.id, ...decodeFields(columns, row) }) as Entities[Type]);
}

export async function findEntity<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<Entities[Type] | null> {
  const [entity] = await queryEntities(reader, type, 'WHERE id = ?', [id]);
  return entity ?? null;
}

export async function getEntity<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<Entities[Type]> {
  const entity = await findEntity(reader, type, id);
  if (!entity) throw new Error(`No ${type} record has id ${id}.`);
  return entity;
}

/** Reads whole records with their field versions. `clause` is as in `queryEntities`. */
export async function queryRecords(
  reader: Reader,
  type: RecordType,
  clause: string,
  parameters: readonly SqlValue[] = [],
): Promise<VersionedRecord[]> {
  const columns = listColumns(type);
  const rows = await reader.query<Row & VersionColumns>(
    `SELECT id, versions, unknown_fields, ${joinNames(columns)} FROM ${TABLES[type].name} ${clause}`,
    parameters,
  );
  return rows.map((row) => ({
    type,
    id: row.id,
    fields: { ...decodeFields(columns, row), ...JSON.parse(row.unknown_fields ?? '{}') },
    versions: JSON.parse(row.versions),
  }));
}

/** Inserts or replaces whole records. Only `applyChanges` calls this. */
export async function upsertRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly VersionedRecord[],
): Promise<void> {
  const table = TABLES[type];
  const columns = listColumns(type);
  const derivedColumns = Object.entries(table.derivedColumns ?? {});
  const updatedNames = [
    'versions',
    'unknown_fields',
    ...columns.map((column) => column.name),
    ...derivedColumns.map(([name]) => name),
  ];
  const rows = records.map((record) => [
    record.id,
    record.versions,
    pickUnknownFields(record),
    ...columns.map((column) => record.fields[column.field]),
    ...derivedColumns.map(([, computeValue]) => computeValue(record.fields as FieldsOf<Type>)),
  ]);
  const assignments = updatedNames.map((name) => `${name} = excluded.${name}`).join(', ');
  await insertRows(
    transaction,
    table.name,
    ['id', ...updatedNames],
    rows,
    `ON CONFLICT (id) DO UPDATE SET ${assignments}`,
  );
}

function listColumns(type: RecordType): Column[] {
  return Object.entries<Encoding>(TABLES[type].fields).map(([field, encoding]) => ({
    name: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    field,
    encoding,
  }));
}

function joinNames(columns: readonly Column[]): string {
  return columns.map((column) => column.name).join(', ');
}

function decodeFields(columns: readonly Column[], row: Row): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  for (const { name, field, encoding } of columns) {
    fields[field] = decodeValue(row[name] ?? null, encoding);
  }
  return fields;
}

function decodeValue(value: SqlValue, encoding: Encoding): unknown {
  if (value === null || encoding === 'plain') return value;
  return encoding === 'boolean' ? value === 1 : JSON.parse(String(value));
}

function pickUnknownFields(record: VersionedRecord): Record<string, unknown> | null {
  const knownFields = TABLES[record.type].fields;
  const unknownNames = Object.keys(record.fields).filter((field) => !(field in knownFields));
  if (unknownNames.length === 0) return null;
  return Object.fromEntries(unknownNames.map((field) => [field, record.fields[field]]));
}
