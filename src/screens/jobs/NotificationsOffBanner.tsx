import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../store/reminders/notificationPermission';

export function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const toast = useToast();
  const { data: permission, refetch } = useGetNotificationPermissionQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  async function enableNotifications(): Promise<void> {
    if (permission === 'denied')
      await toast.runOrShowError(() => linkOpener.openAppSettings(), t('common.linkFailed'));
    else await requestPermission();
    await refetch();
  }

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      message={t('staff.jobs.notificationsOff')}
      action={{ label: t('staff.jobs.turnOn'), onPress: enableNotifications }}
    />
  );
}
