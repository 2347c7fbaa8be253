import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetStaffNotificationsQuery,
  useGetStaffSessionQuery,
  useMarkNotificationsReadMutation,
} from '../../store/staffAccount';
import { ActivityRow } from './ActivityRow';

/** Who did what on which order, for the owner and for staff. */
export function ActivityScreen({ navigation }: ScreenProps<'StaffActivity'>): ReactNode {
  const { t } = useTranslation();
  const notificationsQuery = useGetStaffNotificationsQuery();
  const isStaff = useGetStaffSessionQuery().data?.role === 'staff';
  const [markRead] = useMarkNotificationsReadMutation();

  // New entries stay marked for as long as the list is open.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void markRead()),
    [markRead, navigation],
  );

  function openOrder(orderId: string | null): void {
    if (orderId === null) navigation.navigate(isStaff ? 'Jobs' : 'Staff', undefined, { pop: true });
    else if (isStaff) navigation.navigate('JobDetail', { jobId: orderId });
    else navigation.navigate('OrderDetail', { orderId });
  }

  return (
    <Screen layout="fill" header={<StackHeader title={t('staff.activity.title')} />}>
      <QueryBoundary query={notificationsQuery}>
        {(notifications) =>
          notifications.length === 0 ? (
            <ScrollView contentContainerClassName="grow">
              <EmptyState
                icon="notifications-outline"
                title={t('staff.activity.emptyTitle')}
                message={t(isStaff ? 'staff.activity.emptyStaff' : 'staff.activity.emptyOwner')}
              />
            </ScrollView>
          ) : (
            <FlashList
              data={notifications}
              keyExtractor={(notification) => notification.id}
              renderItem={({ item }) => (
                <ActivityRow
                  notification={item}
                  isRead={item.isRead}
                  onPress={() => openOrder(item.orderId)}
                />
              )}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{ padding: 16 }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
