import type { Change, LocalChange, VersionedRecord } from './records';

/**
 * Merges `change` into `stored` field by field and returns `stored` itself when no field wins.
 * The merge is commutative, associative and idempotent, so replicas converge in any order.
 */
export function mergeChange(
  stored: VersionedRecord | undefined,
  change: Change,
  now: number,
): VersionedRecord {
  const incoming = 'versions' in change ? change : assignVersions(stored, change, now);
  if (!stored) return incoming;

  const winningFields = Object.keys(incoming.fields).filter((field) =>
    isNewerField(incoming, stored, field),
  );
  if (winningFields.length === 0) return stored;

  const merged = { ...stored, fields: { ...stored.fields }, versions: { ...stored.versions } };
  for (const field of winningFields) {
    merged.fields[field] = incoming.fields[field];
    merged.versions[field] = incoming.versions[field] ?? 0;
  }
  return merged;
}

/** A local edit outranks everything this device has seen, even when its clock is behind. */
function assignVersions(
  stored: VersionedRecord | undefined,
  change: LocalChange,
  now: number,
): VersionedRecord {
  const highestVersion = Math.max(0, ...Object.values(stored?.versions ?? {}));
  const version = Math.max(now, highestVersion + 1);
  const record: VersionedRecord = { type: change.type, id: change.id, fields: {}, versions: {} };
  for (const [field, value] of Object.entries(change.fields)) {
    if (value === undefined) continue;
    record.fields[field] = value;
    record.versions[field] = version;
  }
  return record;
}

function isNewerField(incoming: VersionedRecord, stored: VersionedRecord, field: string): boolean {
  const incomingVersion = incoming.versions[field] ?? 0;
  const storedVersion = stored.versions[field] ?? -1;
  if (incomingVersion !== storedVersion) return incomingVersion > storedVersion;
  return JSON.stringify(incoming.fields[field]) > JSON.stringify(stored.fields[field]);
}

/** Returns the properties of `edited` that differ from `original`: the fields a form must write. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
