import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/types';
import { OrderBoundary } from './OrderBoundary';
import { OrderDetailView } from './OrderDetailView';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OrderBoundary orderId={route.params.orderId} title={t('orderDetail.fallbackTitle')}>
      {(detail) => <OrderDetailView detail={detail} />}
    </OrderBoundary>
  );
}
