import {
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { createElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { LocalNotification } from '../../domain/notification';
import { TodayWidget } from '../../widgets/android/TodayWidget';
import { createWidgetProps } from '../../widgets/widgetProps';
import type { DeliveryContent, WidgetPublisher } from '../widgetPublisher';
import { createNotificationContent } from './notificationPayload';

/** Matches the widget's entry in app.config.ts. */
const WIDGET_NAME = 'TodayWidget';
const DELIVERY_ID_PREFIX = 'delivering:';

export const androidWidgets: Omit<WidgetPublisher, 'subscribeToTaps'> = {
  // Android has no timeline. It runs the refresh task every 30 minutes instead.
  async publishTimeline([currentEntry]) {
    if (!currentEntry) return;
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: () => createElement(TodayWidget, createWidgetProps(currentEntry.content)),
    });
  },

  async publishDeliveries(deliveries) {
    const notifications = deliveries.map(createDeliveryNotification);
    const shownRequests = (await getPresentedNotificationsAsync())
      .map(({ request }) => request)
      .filter(({ identifier }) => identifier.startsWith(DELIVERY_ID_PREFIX));

    for (const { identifier } of shownRequests) {
      if (!notifications.some(({ id }) => id === identifier))
        await dismissNotificationAsync(identifier);
    }
    for (const notification of notifications) {
      const shownContent = shownRequests.find(
        ({ identifier }) => identifier === notification.id,
      )?.content;
      if (shownContent?.title === notification.title && shownContent.body === notification.body)
        continue;
      await presentStickyNotification(notification);
    }
  },

  defineRefreshTask(runTask) {
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction !== 'WIDGET_DELETED') await runTask();
    });
  },
};

function createDeliveryNotification(delivery: DeliveryContent): LocalNotification {
  return {
    id: `${DELIVERY_ID_PREFIX}${delivery.orderId}`,
    channel: 'delivering',
    title: `${delivery.statusLabel} ${delivery.number} · ${delivery.dueTime}`,
    body: [delivery.recipient, delivery.address].filter(Boolean).join(' · '),
    target: { type: 'order', orderId: delivery.orderId },
  };
}

async function presentStickyNotification(notification: LocalNotification): Promise<void> {
  await scheduleNotificationAsync({
    identifier: notification.id,
    content: {
      ...createNotificationContent(notification),
      sound: false,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: notification.channel },
  });
}
