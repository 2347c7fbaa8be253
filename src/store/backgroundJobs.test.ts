import { openTestDatabase } from '../../test/helpers/database';
import { buildCustomer, buildOrder, buildShop } from '../../test/helpers/records';
import { defineBackgroundTask, runBackgroundJobs } from './backgroundJobs';

test('a failing job does not stop the next one', async () => {
  const context = await openTestDatabase();
  const nextJob = jest.fn(async () => undefined);

  const run = runBackgroundJobs(context, [() => Promise.reject(new Error('timeout')), nextJob]);

  await expect(run).rejects.toThrow('1 of 2 background jobs failed.');
  expect(nextJob).toHaveBeenCalledTimes(1);
});

test('a background run schedules reminders without any screen', async () => {
  const { services } = await openTestDatabase([buildShop(), buildCustomer(), buildOrder()]);
  defineBackgroundTask(services);

  await services.backgroundTaskScheduler.runTask();

  expect(services.notificationScheduler.getScheduled()).toHaveLength(2);
});

test('a widget refresh publishes content without any screen', async () => {
  const { services } = await openTestDatabase([buildShop(), buildCustomer(), buildOrder()]);
  defineBackgroundTask(services);

  await services.widgetPublisher.runRefreshTask();

  expect(services.widgetPublisher.getContent()?.count).toBe('1');
});
