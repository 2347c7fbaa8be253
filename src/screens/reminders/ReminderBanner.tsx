import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { HAS_REMINDER_FAILURE_SETTING } from '../../domain/reminders/reminder';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useDeviceSetting } from '../../store/deviceSettings';
import {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../store/reminders/notificationPermission';
import { useGetHasOrdersQuery } from '../../store/shop';

/** Says why reminders will not arrive. It shows nothing while they will, or before the first order. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { runOrShowError } = useToast();
  const { data: hasOrders } = useGetHasOrdersQuery();
  const { data: permission, refetch } = useGetNotificationPermissionQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const [hasFailure] = useDeviceSetting(HAS_REMINDER_FAILURE_SETTING);

  async function showPrompt(): Promise<void> {
    await runOrShowError(() => requestPermission().unwrap());
    await refetch();
  }

  function openSettings(): Promise<boolean> {
    return runOrShowError(() => linkOpener.openAppSettings(), t('common.linkFailed'));
  }

  if (!hasOrders || permission === undefined) return null;
  if (permission === 'granted') {
    return hasFailure ? (
      <Banner icon="alert-circle-outline" message={t('reminders.failure')} />
    ) : null;
  }
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('reminders.blockedTitle')}
      message={t('reminders.blockedMessage')}
      action={
        permission === 'denied'
          ? { label: t('common.openSettings'), onPress: () => void openSettings() }
          : { label: t('reminders.allow'), onPress: () => void showPrompt() }
      }
    />
  );
}
