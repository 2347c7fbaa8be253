import fc from 'fast-check';

import { mergeChange, pickChangedFields } from './merge';
import type { VersionedRecord } from './records';

const PROPERTY_OPTIONS = { seed: 20271018, numRuns: 500 };

// Few versions and values, so that ties are common.
const versionedField = fc.tuple(
  fc.oneof(fc.constant(null), fc.nat(3), fc.constantFrom('a', 'b'), fc.record({ qty: fc.nat(2) })),
  fc.nat(3),
);
const anyRecord = fc
  .dictionary(fc.constantFrom('address', 'dueAt', 'pricing', 'laterField'), versionedField)
  .map(buildRecord);

function buildRecord(fields: Record<string, [unknown, number]>): VersionedRecord {
  const entries = Object.entries(fields);
  return {
    type: 'order',
    id: 'order-1',
    fields: Object.fromEntries(entries.map(([name, [value]]) => [name, value])),
    versions: Object.fromEntries(entries.map(([name, [, version]]) => [name, version])),
  };
}

function mergeRecords(first: VersionedRecord, second: VersionedRecord): VersionedRecord {
  return mergeChange(first, second, 0);
}

describe('mergeChange', () => {
  test('is commutative', () => {
    fc.assert(
      fc.property(anyRecord, anyRecord, (a, b) => {
        expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is associative', () => {
    fc.assert(
      fc.property(anyRecord, anyRecord, anyRecord, (a, b, c) => {
        expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns the stored record itself for a change that it already holds', () => {
    fc.assert(
      fc.property(anyRecord, anyRecord, (a, b) => {
        const merged = mergeRecords(a, b);
        expect(mergeRecords(merged, b)).toBe(merged);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('lets a local edit outrank what the device has seen, whatever its clock', () => {
    fc.assert(
      fc.property(anyRecord, fc.integer({ min: -9, max: 9 }), (stored, now) => {
        const edit = { type: 'order', id: stored.id, fields: { address: 'edited' } } as const;
        const edited = mergeChange(stored, edit, now);
        expect(mergeRecords(stored, edited).fields.address).toBe('edited');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('takes each field from the record with the higher version', () => {
    const first = buildRecord({ address: ['new', 2], dueAt: [10, 1] });
    const second = buildRecord({ address: ['old', 1], dueAt: [20, 2] });

    expect(mergeRecords(first, second).fields).toEqual({ address: 'new', dueAt: 20 });
  });

  test('gives a version only to the fields of a local edit', () => {
    const stored = buildRecord({ address: ['old', 1], dueAt: [10, 1] });
    const edit = { type: 'order', id: stored.id, fields: { dueAt: 20 } } as const;

    expect(mergeChange(stored, edit, 500).versions).toEqual({ address: 1, dueAt: 500 });
  });
});

test('pickChangedFields compares by value', () => {
  const original = { note: 'old', lines: [{ qty: 1 }] };

  expect(pickChangedFields(original, { note: 'new', lines: [{ qty: 1 }] })).toEqual({
    note: 'new',
  });
});
