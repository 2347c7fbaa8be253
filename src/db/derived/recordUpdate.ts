import type { Entities, FieldsOf, RecordType, VersionedRecord } from '../../domain/records';

export interface RecordUpdate {
  /** Undefined for a new record. */
  before: VersionedRecord | undefined;
  after: VersionedRecord;
}

/** Returns the entities of `type` that are new or in which one of `fields` was written. */
export function listChangedEntities<Type extends RecordType>(
  updates: readonly RecordUpdate[],
  type: Type,
  fields: readonly (keyof FieldsOf<Type> & string)[],
): Entities[Type][] {
  return updates
    .filter(({ after }) => after.type === type)
    .filter(
      ({ before, after }) =>
        !before || fields.some((field) => before.fields[field] !== after.fields[field]),
    )
    .map(({ after }) => ({ id: after.id, ...after.fields }) as Entities[Type]);
}
