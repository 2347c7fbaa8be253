import * as Notifications from 'expo-notifications';

import type { DeliveryContent } from '../widgetPublisher';
import { androidWidgets } from './androidWidgets';

jest.mock('expo-notifications', () => ({
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const DELIVERY: DeliveryContent = {
  orderId: 'order-12',
  number: '#12',
  statusLabel: 'Delivering',
  dueTime: '10:30',
  recipient: 'Cô Lan',
  address: '45 Lê Lợi',
};
const CONTENT = { title: 'Delivering #12 · 10:30', body: 'Cô Lan · 45 Lê Lợi' };

function setPresentedIds(identifiers: string[]): void {
  const notifications = identifiers.map((identifier) => ({
    request: { identifier, content: CONTENT },
  }));
  jest
    .mocked(Notifications.getPresentedNotificationsAsync)
    .mockResolvedValue(notifications as Notifications.Notification[]);
}

beforeEach(() => jest.clearAllMocks());

test('a delivery in progress gets a sticky notification', async () => {
  setPresentedIds([]);

  await androidWidgets.publishDeliveries([DELIVERY]);

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [
      {
        content: { ...CONTENT, sticky: true, autoDismiss: false },
        trigger: { channelId: 'delivering' },
      },
    ],
  ]);
});

test('an unchanged notification is not posted again', async () => {
  setPresentedIds(['delivering:order-12']);

  await androidWidgets.publishDeliveries([DELIVERY]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('an ended delivery dismisses only its own notification', async () => {
  setPresentedIds(['delivering:order-12', 'staff:event-1']);

  await androidWidgets.publishDeliveries([]);

  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([
    ['delivering:order-12'],
  ]);
});
