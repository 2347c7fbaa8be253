import { Linking, Platform } from 'react-native';

import { parseWidgetLink } from '../../domain/reminders/widgetLink';
import type { WidgetPublisher } from '../widgetPublisher';
import { androidWidgets } from './androidWidgets';
import { iosWidgets } from './iosWidgets';

export function createWidgetPublisher(): WidgetPublisher {
  let hasReadLaunchLink = false;
  return {
    ...(Platform.OS === 'ios' ? iosWidgets : androidWidgets),
    subscribeToTaps(listener) {
      function reportLink(url: string | null): void {
        const target = url === null ? null : parseWidgetLink(url);
        if (target) listener(target);
      }
      const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
      if (!hasReadLaunchLink) void Linking.getInitialURL().then(reportLink);
      hasReadLaunchLink = true;
      return () => subscription.remove();
    },
  };
}
