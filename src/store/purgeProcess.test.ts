import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../test/helpers/database';
import { buildOrder } from '../../test/helpers/records';
import { queryColumn } from '../../test/helpers/sync';
import { DAY_MS } from '../domain/dates';
import { startOrderPurge } from './purgeProcess';

test('purges an order that expired while the app was in the background', async () => {
  const context = await openTestDatabase([buildOrder({ deletedAt: TEST_TIME })]);
  const stopPurging = startOrderPurge(context);
  expect(await queryColumn(context.database, 'SELECT id FROM orders')).toEqual(['order-1']);

  context.services.clock.advanceTime(30 * DAY_MS);
  context.services.appStateMonitor.setState('active');

  expect(await queryColumn(context.database, 'SELECT id FROM orders')).toEqual([]);
  stopPurging();
});
