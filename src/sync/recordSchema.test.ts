import { buildOrder, buildPayment, buildPricing } from '../../test/helpers/records';
import { buildPhoto, withVersion } from '../../test/helpers/sync';
import type { VersionedRecord } from '../domain/records';
import { recordSchema } from './recordSchema';

const ORDER = withVersion(buildOrder(), 1);

function setField(record: VersionedRecord, name: string, value: unknown): VersionedRecord {
  const versions = { ...record.versions, [name]: 1 };
  return { ...record, fields: { ...record.fields, [name]: value }, versions };
}

test('passes a field of a later release through', () => {
  const record = setField(ORDER, 'ribbon', { color: 'red' });

  expect(recordSchema.parse(record)).toEqual(record);
});

test.each<[string, unknown]>([
  ['a value that is not an object', 'order'],
  ['an unknown type', { ...ORDER, type: 'voucher' }],
  ['fields that are null', { ...ORDER, fields: null }],
  ['a missing field', { ...ORDER, fields: { pricing: buildPricing() }, versions: { pricing: 1 } }],
  ['a field without a version', { ...ORDER, versions: {} }],
  ['a version that cannot be outranked', withVersion(buildOrder(), Number.MAX_SAFE_INTEGER)],
  ['an unknown status', setField(ORDER, 'status', 'lost')],
  ['a time that is not a date', setField(ORDER, 'dueAt', 9e15)],
  ['pricing without lines', setField(ORDER, 'pricing', {})],
  ['a fractional amount', withVersion(buildPayment({ amount: 0.5 }), 1)],
  ['a field that would replace the id', setField(ORDER, 'id', 'order-2')],
  ['a field named after a built-in property', setField(ORDER, 'constructor', 1)],
  ['a photo id that is a path', withVersion(buildPhoto('../posybook'), 1)],
  [
    'a tombstone that is not deleted',
    { ...ORDER, fields: { number: 1, deletedAt: null }, versions: { number: 0, deletedAt: 1 } },
  ],
])('refuses %s', (_title, record) => {
  expect(recordSchema.safeParse(record).success).toBe(false);
});
