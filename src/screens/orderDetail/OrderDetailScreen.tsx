import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useGetOrderDetailQuery } from '../../store/orders';
import { OrderDetailView } from './OrderDetailView';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const { currentData: detail, isError, refetch } = useGetOrderDetailQuery(route.params.orderId);
  if (detail && !isError) return <OrderDetailView key={detail.order.id} detail={detail} />;
  return (
    <Screen layout="fill" header={<StackHeader title={t('orderDetail.fallbackTitle')} />}>
      <QueryBoundary query={{ data: detail, isError, refetch }}>
        {() => (
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title={t('orderDetail.missingTitle')}
            message={t('orderDetail.missingMessage')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
