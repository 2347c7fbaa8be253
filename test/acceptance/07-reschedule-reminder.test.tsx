import { waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/dates';
import { TEST_TIME } from '../fakes/createFakeServices';
import { typeText } from '../helpers/gestures';
import { launchApp, type TestApp } from '../helpers/launchApp';
import { buildCustomer, buildOrder, buildShop } from '../helpers/records';
import { getOctoberTime } from '../helpers/reminders';
import { openOrder, tapControls } from '../helpers/wizardSteps';

function launchWithOrderDueInTwoHours(): Promise<TestApp> {
  return launchApp({
    changes: [
      buildShop({ reminderLeadMin: 60 }),
      buildCustomer(),
      buildOrder({ dueAt: TEST_TIME + 2 * HOUR_MS }),
    ],
  });
}

function waitForDeliveryReminder(app: TestApp, expectedTime: number): Promise<void> {
  return waitFor(() => {
    const reminders = app.services.notificationScheduler
      .getScheduled()
      .filter(({ title }) => title.startsWith('Deliver order #1'));
    expect(reminders).toMatchObject([{ fireAt: expectedTime }]);
  });
}

test('an order due in 2 h with a 60 min lead has a reminder 1 h before', async () => {
  const app = await launchWithOrderDueInTwoHours();

  await waitForDeliveryReminder(app, TEST_TIME + HOUR_MS);
});

test('changing the due time reschedules the reminder', async () => {
  const app = await launchWithOrderDueInTwoHours();
  await waitForDeliveryReminder(app, TEST_TIME + HOUR_MS);

  await openOrder(/Nguyễn Thu Hà/);
  await tapControls(['Edit order', 'Delivery', /^Time:/]);
  await typeText('HH:mm', '16:30');
  await tapControls(['Done', 'Save changes']);

  await waitForDeliveryReminder(app, getOctoberTime(18, '15:30'));
});
