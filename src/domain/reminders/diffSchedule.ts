import { MINUTE_MS } from '../dates';
import type { ScheduledNotification } from '../notification';

/** Marks the scheduled notifications that the reconciler owns. */
export const REMINDER_ID_PREFIX = 'reminder:';

/** Android can deliver an alarm some minutes after its time. Cancelling it then would lose it. */
const DELIVERY_GRACE_MS = 15 * MINUTE_MS;

export function findObsoleteIds(
  scheduled: readonly ScheduledNotification[],
  expected: readonly ScheduledNotification[],
  now: number,
): string[] {
  const expectedIds = new Set(expected.map(({ id }) => id));
  return scheduled
    .filter(({ id }) => id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id))
    .filter(({ fireAt }) => fireAt > now || fireAt <= now - DELIVERY_GRACE_MS)
    .map(({ id }) => id);
}

/** Returns the expected notifications that are missing, or scheduled with another time or text. */
export function findChangedNotifications(
  scheduled: readonly ScheduledNotification[],
  expected: readonly ScheduledNotification[],
): ScheduledNotification[] {
  const scheduledKeys = new Set(scheduled.map(getContentKey));
  return expected.filter((notification) => !scheduledKeys.has(getContentKey(notification)));
}

function getContentKey({ id, fireAt, title, body }: ScheduledNotification): string {
  return JSON.stringify([id, fireAt, title, body]);
}
