import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { OrderDetail } from '../../domain/orderDetail';
import { useGetOrderDetailQuery } from '../../store/orders';

interface OrderBoundaryProps {
  orderId: string;
  /** The header's title while there is no order to show. */
  title: string;
  /** Renders the whole screen. */
  children: (detail: OrderDetail) => ReactNode;
}

/** Loads one order for a screen, with that screen's loading, error and deleted states. */
export function OrderBoundary({ orderId, title, children }: OrderBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: detail, isError, refetch } = useGetOrderDetailQuery(orderId);
  if (detail && !isError) return <Fragment key={orderId}>{children(detail)}</Fragment>;
  return (
    <Screen layout="fill" header={<StackHeader title={title} />}>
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
