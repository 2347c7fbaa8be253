import type { Activity, ActivityEvent } from '../domain/activity';
import type { LocalChange } from '../domain/records';
import type { Transaction } from './database';

/** Overrides for an event that a staff member caused. */
type ActivityOrigin = Pick<ActivityEvent, 'id' | 'actorId' | 'actorName' | 'at'>;

/** Returns the change that logs `activity` on an order, by the owner and now unless `origin` is set. */
export function createActivityChange(
  transaction: Transaction,
  orderId: string,
  activity: Activity,
  origin?: ActivityOrigin,
): LocalChange {
  const { id, ...fields } = origin ?? {
    id: transaction.createId(),
    actorId: null,
    actorName: null,
    at: transaction.now,
  };
  return { type: 'activityEvent', id, fields: { ...fields, orderId, activity } };
}
