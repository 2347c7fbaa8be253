import type { LocalChange } from '../../src/domain/records';
import { TEST_TIME } from '../fakes/createFakeServices';
import { buildCustomer, buildOrder, buildPayment, buildShop } from '../helpers/records';

export const FIXTURE_TIME = TEST_TIME;

const orderId = 'order-1';

/** One record of every type, and a second order that the generator purges. */
export const FIXTURE_BOOK: LocalChange[] = [
  buildShop(),
  buildCustomer(),
  buildOrder({ cardMessage: 'Chúc mừng sinh nhật 🌹', isCollectedOnDelivery: true }),
  buildOrder({ number: 2 }),
  buildPayment({ id: 'payment-1' }),
  {
    type: 'photo',
    id: 'photo-1',
    fields: {
      orderId,
      kind: 'finished',
      remoteKey: null,
      takenBy: null,
      createdAt: FIXTURE_TIME,
      deletedAt: null,
    },
  },
  {
    type: 'activityEvent',
    id: 'event-1',
    fields: {
      orderId,
      actorId: null,
      actorName: null,
      activity: { action: 'payment_recorded', amount: 200_000, method: 'transfer' },
      at: FIXTURE_TIME,
    },
  },
  {
    type: 'shoppingCheck',
    id: `${orderId}:rose:red`,
    fields: { orderId, flowerKey: 'rose:red', boughtStems: 20 },
  },
];
