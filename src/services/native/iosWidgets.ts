import { AppState } from 'react-native';

import { reconcileLiveActivities } from '../../widgets/ios/reconcileLiveActivities';
import { createDeliveryProps, createWidgetProps } from '../../widgets/widgetProps';
import type { WidgetPublisher } from '../widgetPublisher';

// The layouts are imported on demand, because @expo/ui/swift-ui throws on import outside iOS.
export const iosWidgets: Omit<WidgetPublisher, 'subscribeToTaps'> = {
  async publishTimeline(entries) {
    const { todayWidget } = await import('../../widgets/ios/TodayWidget');
    const { nextOrderWidget } = await import('../../widgets/ios/NextOrderWidget');
    const timeline = entries.map(({ startsAt, content }) => ({
      date: new Date(startsAt),
      props: createWidgetProps(content),
    }));
    todayWidget.updateTimeline(timeline);
    nextOrderWidget.updateTimeline(timeline);
  },

  async publishDeliveries(deliveries) {
    const { deliveryActivity } = await import('../../widgets/ios/DeliveryActivity');
    await reconcileLiveActivities(
      deliveryActivity,
      deliveries.map(createDeliveryProps),
      AppState.currentState === 'active',
    );
  },

  // WidgetKit follows the published timeline and never calls the app.
  defineRefreshTask: () => undefined,
};
