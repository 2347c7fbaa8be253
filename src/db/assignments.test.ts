import { openTestDatabase } from '../../test/helpers/database';
import { buildOrder } from '../../test/helpers/records';
import { assignOrders, queryOpenJobs } from './assignments';
import { queryEntities } from './records';

const LINH = { id: 'member-1', displayName: 'Linh' };

test('only the open orders of a selection are assigned', async () => {
  const { database } = await openTestDatabase([
    buildOrder(),
    buildOrder({ number: 2, status: 'delivered' }),
    buildOrder({ number: 3, cancelledAt: 1 }),
  ]);

  const assignedCount = await database.write((transaction) =>
    assignOrders(transaction, { orderIds: ['order-1', 'order-2', 'order-3'], assignee: LINH }),
  );

  expect(assignedCount).toBe(1);
  expect(await database.read((reader) => queryOpenJobs(reader, LINH.id))).toEqual([
    { id: 'order-1' },
  ]);
});

test('an assignment is logged only for an order whose assignee changes', async () => {
  const { database } = await openTestDatabase([
    buildOrder(),
    buildOrder({ number: 2, assigneeId: LINH.id }),
  ]);

  await database.write((transaction) =>
    assignOrders(transaction, { orderIds: ['order-1', 'order-2'], assignee: LINH }),
  );

  expect(await database.read((reader) => queryEntities(reader, 'activityEvent', ''))).toMatchObject(
    [{ orderId: 'order-1', activity: { action: 'assigned', assigneeName: 'Linh' } }],
  );
});
