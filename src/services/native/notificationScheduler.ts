import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  NOTIFICATION_CHANNELS,
  type NavigationTarget,
  type NotificationChannel,
  type ScheduledNotification,
} from '../../domain/notification';
import type { Unsubscribe } from '../device';
import type { NotificationPermission, NotificationScheduler } from '../notificationScheduler';
import { createNotificationContent, parseNotificationPayload } from './notificationPayload';

const ANDROID_12_API_LEVEL = 31;

const CHANNEL_IMPORTANCE: Record<NotificationChannel, Notifications.AndroidImportance> = {
  orders: Notifications.AndroidImportance.HIGH,
  payments: Notifications.AndroidImportance.DEFAULT,
  staff: Notifications.AndroidImportance.HIGH,
  delivering: Notifications.AndroidImportance.LOW,
};

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    configureChannels,
    async schedule(notification) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: createNotificationContent(notification),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.fireAt,
          channelId: notification.channel,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listScheduled,
    async present(notification) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: createNotificationContent(notification),
        trigger: { channelId: notification.channel },
      });
    },
    subscribeToTaps,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}

async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isAlert = parseNotificationPayload(request.content)?.channel !== 'delivering';
  return {
    shouldShowBanner: isAlert,
    shouldPlaySound: isAlert,
    shouldShowList: true,
    shouldSetBadge: false,
  };
}

/** Android reports the status `denied` before its first prompt too, so `canAskAgain` decides. */
function convertPermission(
  permission: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (permission.status === 'granted') return 'granted';
  return permission.canAskAgain ? 'requestable' : 'denied';
}

async function configureChannels(names: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channel of NOTIFICATION_CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: names[channel],
      importance: CHANNEL_IMPORTANCE[channel],
    });
  }
}

async function listScheduled(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => {
    const payload = parseNotificationPayload(content);
    // An unreadable entry is still listed, so that the owner of its id can replace or cancel it.
    return {
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      channel: payload?.channel ?? 'orders',
      target: payload?.target ?? { type: 'home' },
      fireAt: payload?.fireAt ?? 0,
    };
  });
}

function subscribeToTaps(listener: (target: NavigationTarget) => void): Unsubscribe {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(parseNotificationPayload(notification.request.content)?.target ?? { type: 'home' });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
