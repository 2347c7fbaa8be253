import fc from 'fast-check';
import { join } from 'node:path';

import { createFakeServices, TEST_TIME } from '../../../test/fakes/createFakeServices';
import { createTemporaryDirectory, writeChanges } from '../../../test/helpers/database';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../../../test/helpers/records';
import { MINUTE_MS } from '../../domain/dates';
import type { ScheduledNotification } from '../../domain/notification';
import type { Change } from '../../domain/records';
import { LEAD_MINUTE_OPTIONS } from '../../domain/reminders/reminder';
import { PROGRESS_STATUSES } from '../../domain/status';
import { loadAppContext } from '../appContext';
import { computeExpectedOutput, reconcileReminders } from './reconcileReminders';

type Step = { changes: Change[] } | { elapsedMinutes: number } | 'restart';

const orderNumber = fc.integer({ min: 1, max: 120 });
const optionalTime = fc.oneof(
  { arbitrary: fc.constant(null), weight: 9 },
  { arbitrary: fc.constant(TEST_TIME), weight: 1 },
);

const orderChange = fc
  .record({
    number: orderNumber,
    dueAt: fc.integer({ min: -10, max: 1000 }).map((index) => TEST_TIME + index * 10 * MINUTE_MS),
    status: fc.constantFrom(...PROGRESS_STATUSES),
    cancelledAt: optionalTime,
    deletedAt: optionalTime,
  })
  .map((fields) =>
    buildOrder({ ...fields, deliveredAt: fields.status === 'delivered' ? TEST_TIME : null }),
  );

const otherChange = fc.oneof(
  orderNumber.map((number) => buildPayment({ orderId: `order-${number}`, amount: 250_000 })),
  fc.constantFrom(...LEAD_MINUTE_OPTIONS).map((reminderLeadMin) => buildShop({ reminderLeadMin })),
);

const step: fc.Arbitrary<Step> = fc.oneof(
  fc.record({ changes: fc.array(orderChange, { maxLength: 80, size: 'max' }) }),
  fc.record({ changes: fc.array(otherChange, { maxLength: 10 }) }),
  fc.record({ elapsedMinutes: fc.integer({ min: 1, max: 600 }) }),
  fc.constant('restart' as const),
);

function sortById(notifications: ScheduledNotification[]): ScheduledNotification[] {
  return [...notifications].sort((first, second) => first.id.localeCompare(second.id));
}

test('after any changes and restarts, the scheduled set is the computed one and has at most 60', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      const services = createFakeServices({
        databasePath: join(createTemporaryDirectory(), 'posybook.db'),
      });
      let context = await loadAppContext(services);
      await writeChanges(context.database, [buildShop(), buildCustomer()]);

      for (const currentStep of steps) {
        if (currentStep === 'restart') {
          await context.database.close();
          context = await loadAppContext({ ...services });
        } else if ('changes' in currentStep) {
          await writeChanges(context.database, currentStep.changes);
        } else {
          services.clock.advanceTime(currentStep.elapsedMinutes * MINUTE_MS);
        }
        await reconcileReminders(context, currentStep === 'restart' ? 'all' : 'changes');

        const scheduled = services.notificationScheduler.getScheduled();
        const { notifications } = await computeExpectedOutput(context, services.clock.getTime());
        expect(sortById(scheduled)).toEqual(sortById(notifications));
        expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
        expect(scheduled.length).toBeLessThanOrEqual(60);
      }
      await context.database.close();
    }),
    { numRuns: 40 },
  );
});
