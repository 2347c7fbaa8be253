import { openTestDatabase, writeChanges } from '../../../test/helpers/database';
import { buildCustomer, buildOrder, buildShop } from '../../../test/helpers/records';
import { getOctoberTime } from '../../../test/helpers/reminders';
import { MINUTE_MS } from '../../domain/dates';
import { RECONCILE_DELAY_MS, startReminderUpdates } from './startReminderUpdates';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function waitForReconciliation(): Promise<void> {
  return jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);
}

async function startShop() {
  const context = await openTestDatabase([buildShop(), buildCustomer(), buildOrder()]);
  startReminderUpdates(context);
  await waitForReconciliation();
  return { ...context, scheduler: context.services.notificationScheduler };
}

test('the launch leaves the database to the screens at first', async () => {
  const context = await openTestDatabase([buildShop()]);
  const read = jest.spyOn(context.database, 'read');

  startReminderUpdates(context);
  await jest.advanceTimersByTimeAsync(0);

  expect(read).not.toHaveBeenCalled();
});

test('the launch asks for background runs', async () => {
  const { services } = await startShop();

  expect(services.backgroundTaskScheduler.isRegistered).toBe(true);
});

test('a new lead time reschedules', async () => {
  const { database, scheduler } = await startShop();

  await writeChanges(database, [buildShop({ reminderLeadMin: 30 })]);
  await waitForReconciliation();

  expect(scheduler.getScheduled()[0]?.fireAt).toBe(getOctoberTime(18, '11:11'));
});

test('leaving the app just after a save reconciles at once', async () => {
  const { database, scheduler, services } = await startShop();
  await writeChanges(database, [buildOrder({ number: 2 })]);

  services.appStateMonitor.setState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(scheduler.getScheduled()).toHaveLength(4);
});

test('returning to the app restores a reminder that the system lost', async () => {
  const { scheduler, services } = await startShop();
  await scheduler.cancel('reminder:late:order-1');

  services.appStateMonitor.setState('active');
  await waitForReconciliation();

  expect(scheduler.getScheduled()).toHaveLength(2);
});

test('a new language rewrites the reminders', async () => {
  const { i18n, scheduler } = await startShop();

  await i18n.changeLanguage('vi');
  await waitForReconciliation();

  expect(scheduler.getScheduled()[0]?.title).toBe('Giao đơn #1 lúc 11:41');
});

test('a new language renames the channels', async () => {
  const { i18n, scheduler } = await startShop();

  await i18n.changeLanguage('vi');
  await waitForReconciliation();

  expect(scheduler.channelNames?.delivering).toBe('Đơn đang giao');
});

test('a new UTC offset reschedules at the next minute', async () => {
  const { scheduler, services } = await startShop();
  const schedule = jest.spyOn(scheduler, 'schedule');

  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
  services.clock.advanceTime(MINUTE_MS);
  await waitForReconciliation();

  expect(schedule).toHaveBeenCalledTimes(2);
});

test('a failed run is repeated at the next minute', async () => {
  const { database, scheduler, services } = await startShop();
  scheduler.isFailing = true;
  await writeChanges(database, [buildOrder({ number: 2 })]);
  await waitForReconciliation();

  scheduler.isFailing = false;
  services.clock.advanceTime(MINUTE_MS);
  await waitForReconciliation();

  expect(scheduler.getScheduled()).toHaveLength(4);
});
