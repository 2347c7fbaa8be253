import { TEST_TIME } from '../../../test/fakes/createFakeServices';
import { openTestDatabase, writeChanges } from '../../../test/helpers/database';
import { enableAppLock } from '../../../test/helpers/pro';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../../../test/helpers/records';
import { getOctoberTime } from '../../../test/helpers/reminders';
import { MINUTE_MS } from '../../domain/dates';
import type { Change } from '../../domain/records';
import { reconcileReminders } from './reconcileReminders';

const DELIVERED = { status: 'delivered', deliveredAt: TEST_TIME } as const;

async function openReconciledShop(changes: Change[]) {
  const context = await openTestDatabase([buildShop(), buildCustomer(), ...changes]);
  await reconcileReminders(context, 'all');
  return {
    context,
    scheduler: context.services.notificationScheduler,
    publisher: context.services.widgetPublisher,
    async saveChanges(...laterChanges: Change[]) {
      await writeChanges(context.database, laterChanges);
      await reconcileReminders(context, 'changes');
    },
  };
}

function buildOrders(
  length: number,
  overrides: (index: number) => Parameters<typeof buildOrder>[0],
) {
  return Array.from({ length }, (_, index) =>
    buildOrder({ number: index + 1, ...overrides(index) }),
  );
}

describe('reminders', () => {
  test('a reminder names the order and opens it', async () => {
    const { scheduler } = await openReconciledShop([buildOrder()]);

    expect(scheduler.getScheduled()[0]).toMatchObject({
      title: 'Deliver order #1 at 11:41',
      body: 'Nguyễn Thu Hà · 20 red roses · 45 Lê Lợi, Bến Thành',
      target: { type: 'order', orderId: 'order-1' },
    });
  });

  test('a reminder that fires the day before says "tomorrow"', async () => {
    const { scheduler } = await openReconciledShop([
      buildOrder({ dueAt: getOctoberTime(20, '00:30') }),
    ]);

    expect(scheduler.getScheduled()[0]?.title).toBe('Deliver order #1 at 00:30 tomorrow');
  });

  test('a merged reminder counts its orders and opens the list', async () => {
    const { scheduler } = await openReconciledShop(
      buildOrders(40, () => ({ dueAt: getOctoberTime(19, '09:00') })),
    );

    expect(scheduler.getScheduled()[0]).toMatchObject({
      title: '40 deliveries at 09:00',
      body: '#1, #2, #3, #4, #5, #6 and 34 more',
      target: { type: 'home' },
    });
  });

  test('delivery leaves only the unpaid reminder', async () => {
    const { scheduler, saveChanges } = await openReconciledShop([buildOrder(), buildPayment()]);

    await saveChanges(buildOrder(DELIVERED));

    expect(scheduler.getScheduled()).toMatchObject([
      { fireAt: getOctoberTime(19, '09:00'), body: 'Nguyễn Thu Hà · 300,000\u00a0₫ due' },
    ]);
  });

  test('payment in full clears the unpaid reminder', async () => {
    const { scheduler, saveChanges } = await openReconciledShop([buildOrder(DELIVERED)]);

    await saveChanges(buildPayment({ amount: 500_000 }));

    expect(scheduler.getScheduled()).toEqual([]);
  });

  test.each(['cancelledAt', 'deletedAt'])('setting %s clears the reminders', async (field) => {
    const { scheduler, saveChanges } = await openReconciledShop([buildOrder()]);

    await saveChanges(buildOrder({ [field]: TEST_TIME }));

    expect(scheduler.getScheduled()).toEqual([]);
  });

  test('a save schedules only the reminders that changed', async () => {
    const { scheduler, saveChanges } = await openReconciledShop(buildOrders(10, () => ({})));
    const schedule = jest.spyOn(scheduler, 'schedule');

    await saveChanges(buildOrder({ number: 11 }));

    expect(schedule).toHaveBeenCalledTimes(2);
  });

  test('a full run schedules listed reminders again, since their alarms can be gone', async () => {
    const { context, scheduler } = await openReconciledShop([buildOrder()]);
    const schedule = jest.spyOn(scheduler, 'schedule');

    await reconcileReminders(context, 'all');

    expect(schedule).toHaveBeenCalledTimes(2);
  });
});

describe('deliveries in progress', () => {
  const DELIVERING_ORDER = buildOrder({ status: 'delivering', recipientName: 'Cô Lan' });

  test('a delivery shows its recipient and address', async () => {
    const { publisher } = await openReconciledShop([DELIVERING_ORDER]);

    expect(publisher.deliveries).toMatchObject([
      { recipient: 'Cô Lan', address: '45 Lê Lợi, Bến Thành' },
    ]);
  });

  test('a pickup is not shown', async () => {
    const { publisher } = await openReconciledShop([
      buildOrder({ status: 'delivering', fulfilment: 'pickup' }),
    ]);

    expect(publisher.deliveries).toEqual([]);
  });

  test.each([
    ['delivery', DELIVERED],
    ['a step back', { status: 'awaiting_approval' }],
    ['cancellation', { cancelledAt: TEST_TIME }],
    ['deletion', { deletedAt: TEST_TIME }],
  ] as const)('%s ends it', async (_title, fields) => {
    const { publisher, saveChanges } = await openReconciledShop([DELIVERING_ORDER]);

    await saveChanges({ type: 'order', id: 'order-1', fields });

    expect(publisher.deliveries).toEqual([]);
  });

  test('of seven deliveries the five soonest are shown', async () => {
    const { publisher } = await openReconciledShop(
      buildOrders(7, (index) => ({ status: 'delivering', dueAt: TEST_TIME - index * MINUTE_MS })),
    );

    expect(publisher.deliveries.map(({ number }) => number)).toEqual([
      '#7',
      '#6',
      '#5',
      '#4',
      '#3',
    ]);
  });
});

describe('widgets', () => {
  test('an order for tomorrow becomes the order of today at midnight', async () => {
    const { context, publisher } = await openReconciledShop([
      buildOrder({ dueAt: getOctoberTime(19, '08:00') }),
    ]);
    expect(publisher.getContent()).toMatchObject({ count: '', nextTime: 'Tomorrow 08:00' });

    context.services.clock.setTime(getOctoberTime(19, '00:00'));

    expect(publisher.getContent()).toMatchObject({
      count: '1',
      countLabel: 'order to go',
      nextTime: 'Next 08:00',
    });
  });

  test('an empty book has an empty state', async () => {
    const { publisher } = await openReconciledShop([]);

    expect(publisher.getContent()).toMatchObject({
      countLabel: 'No orders to go',
      nextOrder: 'No upcoming orders',
    });
  });
});

test.each([1, 40])(
  'with app lock on, nothing shows a name, address or amount (%i orders)',
  async (length) => {
    const { context, scheduler, publisher } = await openReconciledShop([
      ...buildOrders(length, () => ({ status: 'delivering', recipientName: 'Cô Lan' })),
      buildOrder({ number: 98, ...DELIVERED }),
      buildOrder({ number: 99, ...DELIVERED }),
    ]);

    await enableAppLock(context);
    await reconcileReminders(context, 'changes');

    const output = JSON.stringify([
      scheduler.getScheduled(),
      publisher.timeline,
      publisher.deliveries,
    ]);
    expect(output).not.toMatch(/Thu Hà|Cô Lan|Lê Lợi|₫/);
  },
);

describe('faults', () => {
  test('a widget failure does not stop the reminders', async () => {
    const { scheduler, publisher, saveChanges } = await openReconciledShop([]);
    publisher.isFailing = true;

    await saveChanges(buildOrder());

    expect(scheduler.getScheduled()).toHaveLength(2);
  });

  test('a scheduling failure does not stop the widgets', async () => {
    const { scheduler, publisher, saveChanges } = await openReconciledShop([]);
    scheduler.isFailing = true;

    await expect(saveChanges(buildOrder())).rejects.toThrow('Simulated failure');

    expect(publisher.getContent()?.count).toBe('1');
  });
});
