import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import type { InboxNotification } from '../../api/notifications/notifications.types';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge, type BadgeTone } from '../../components/IconBadge';
import type { NotificationTemplate } from '../../domain/staffNotifications';
import { useFormatters } from '../../hooks/useFormatters';
import { useTodayStart } from '../../store/hooks';

interface Badge {
  icon: IconName;
  tone: BadgeTone;
}

const PHOTO_BADGE: Badge = { icon: 'camera-outline', tone: 'approval' };
/** For a template that a later server release added. */
const DEFAULT_BADGE: Badge = { icon: 'notifications-outline', tone: 'neutral' };

const BADGES: Partial<Record<string, Badge>> = {
  status_changed: { icon: 'arrow-forward', tone: 'transit' },
  sample_photo_added: PHOTO_BADGE,
  finished_photo_added: PHOTO_BADGE,
  delivery_photo_added: PHOTO_BADGE,
  invoice_sent: { icon: 'qr-code-outline', tone: 'paid' },
  job_assigned: { icon: 'flower-outline', tone: 'accent' },
  job_unassigned: { icon: 'swap-horizontal', tone: 'neutral' },
  job_updated: { icon: 'create-outline', tone: 'warning' },
  amount_changed: { icon: 'cash-outline', tone: 'due' },
  job_cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  job_reopened: { icon: 'refresh', tone: 'accent' },
  staff_joined: { icon: 'person-add-outline', tone: 'paid' },
  staff_left: { icon: 'person-remove-outline', tone: 'neutral' },
} satisfies Record<NotificationTemplate, Badge>;

interface ActivityRowProps {
  notification: InboxNotification;
  isRead: boolean;
  onPress: () => void;
}

export function ActivityRow({ notification, isRead, onPress }: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const todayStart = useTodayStart();
  const { template, text, createdAt } = notification;
  return (
    <View className="pb-2.5">
      <Card isPadded={false}>
        <Pressable
          role="button"
          onPress={() => onPress()}
          className="flex-row items-center gap-3 p-3.5 active:bg-canvas"
        >
          <IconBadge {...(BADGES[template] ?? DEFAULT_BADGE)} size={40} />
          <View className="flex-1 gap-0.5">
            <Text className={`text-sm text-ink ${isRead ? 'font-normal' : 'font-semibold'}`}>
              {text}
            </Text>
            <Text className="text-xs text-muted">
              {formatRelativeDay(createdAt, todayStart)} · {formatTime(createdAt)}
            </Text>
          </View>
          {!isRead && (
            <View
              role="img"
              aria-label={t('staff.activity.new')}
              className="h-2.5 w-2.5 rounded-full bg-accent"
            />
          )}
        </Pressable>
      </Card>
    </View>
  );
}
