import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { OrderRowContent } from '../../components/OrderRowContent';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { countDaysBetween } from '../../domain/dates';
import type { DeletedOrder } from '../../domain/order';
import { DELETED_ORDER_RETENTION_DAYS } from '../../domain/tombstone';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { useTodayStart } from '../../store/hooks';
import { useRestoreOrderMutation } from '../../store/orders';
import { useGetDeletedOrdersInfiniteQuery } from '../../store/planning';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const deletedQuery = useGetDeletedOrdersInfiniteQuery({});
  return (
    <Screen layout="fill" header={<StackHeader title={t('search.deleted.title')} />}>
      <QueryBoundary query={deletedQuery}>
        {({ pages }) =>
          pages[0]?.length === 0 ? (
            <EmptyState
              icon="trash-outline"
              tone="neutral"
              title={t('search.deleted.emptyTitle')}
              message={t('search.deleted.emptyMessage', { dayCount: DELETED_ORDER_RETENTION_DAYS })}
            />
          ) : (
            <FlashList
              data={pages.flat()}
              keyExtractor={({ order }) => order.id}
              renderItem={({ item }) => <DeletedOrderCard {...item} />}
              onEndReached={deletedQuery.fetchNextPage}
              contentContainerStyle={{ padding: 16 }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function DeletedOrderCard({ order, deletedAt }: DeletedOrder): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const toast = useToast();
  const [restoreOrder] = useRestoreOrderMutation();
  const daysLeft = DELETED_ORDER_RETENTION_DAYS - countDaysBetween(deletedAt, useTodayStart());

  async function restoreAndConfirm(): Promise<void> {
    if (!(await toast.runOrShowError(() => restoreOrder(order.id).unwrap()))) return;
    toast.showMessage(t('search.deleted.restored', { number: order.displayNumber }));
  }

  return (
    <Card isPadded={false} className="mb-2.5 px-3.5">
      <View className="flex-row gap-3 pb-3 pt-3.5">
        <OrderRowContent
          order={order}
          detail={`${formatDate(order.dueAt)} · ${formatMoney(order.total)}`}
        />
      </View>
      <View className="flex-row items-center gap-3 border-t border-fill">
        <Text className="flex-1 text-sm text-muted">
          {t('search.deleted.daysLeft', { count: Math.max(1, daysLeft) })}
        </Text>
        <TextButton
          label={t('search.deleted.restore')}
          icon="arrow-undo-outline"
          onPress={restoreAndConfirm}
        />
      </View>
    </Card>
  );
}
