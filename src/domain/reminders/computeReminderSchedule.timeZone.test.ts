/**
 * @jest-environment ./test/helpers/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { buildOpenOrders, buildReminderOrder } from '../../../test/helpers/reminders';
import { computeReminderSchedule } from './computeReminderSchedule';

test('the unpaid reminder fires at 09:00 local time when daylight saving ends overnight', () => {
  const deliveredAt = Date.parse('2027-11-06T17:00:00-04:00');

  const schedule = computeReminderSchedule({
    openOrders: buildOpenOrders([]),
    unpaidOrders: [{ ...buildReminderOrder(), deliveredAt }],
    leadMinutes: 60,
    mutedTypes: [],
    now: deliveredAt,
  });

  expect(schedule).toMatchObject([{ fireAt: Date.parse('2027-11-07T09:00:00-05:00') }]);
});
