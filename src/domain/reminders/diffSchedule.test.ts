import { MINUTE_MS } from '../dates';
import type { ScheduledNotification } from '../notification';
import { findObsoleteIds } from './diffSchedule';

const NOW = 1_000 * MINUTE_MS;

function buildNotification(id: string, fireAt: number): ScheduledNotification {
  return { id, fireAt, channel: 'orders', title: '', body: '', target: { type: 'home' } };
}

test.each([
  ['cancels a future reminder that is no longer expected', 'reminder:1', 5, ['reminder:1']],
  ['keeps an alarm that the system is about to deliver', 'reminder:1', -1, []],
  ['cancels an alarm that is long overdue', 'reminder:1', -60, ['reminder:1']],
  ['keeps a notification of another feature', 'staff:1', 5, []],
])('the reconciler %s', (_title, id, offsetMinutes, expectedIds) => {
  const scheduled = [buildNotification(id, NOW + offsetMinutes * MINUTE_MS)];

  expect(findObsoleteIds(scheduled, [], NOW)).toEqual(expectedIds);
});
