import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { OrderSummary } from '../domain/order';
import { useFormatters } from '../hooks/useFormatters';
import { AdvanceButton } from './AdvanceButton';
import { OrderCardLayout } from './OrderCardLayout';
import { OrderThumbnail } from './OrderThumbnail';

interface OrderCardProps {
  order: OrderSummary;
  isDayShown?: boolean;
  onOpen: (orderId: string) => void;
  onAdvance: (order: OrderSummary) => void;
}

/** Compares `order` by value, since a refetch replaces the row objects of orders that moved. */
function arePropsEqual(
  { order: previousOrder, ...previousProps }: OrderCardProps,
  { order: nextOrder, ...nextProps }: OrderCardProps,
): boolean {
  return shallowEqual(previousOrder, nextOrder) && shallowEqual(previousProps, nextProps);
}

export const OrderCard = memo(function OrderCard({
  order,
  isDayShown,
  onOpen,
  onAdvance,
}: OrderCardProps): ReactNode {
  return (
    <OrderCardLayout
      order={order}
      title={order.customerName}
      isDayShown={isDayShown}
      thumbnail={
        <OrderThumbnail photoId={order.photoId} firstFlowerName={order.firstFlowerName} size={60} />
      }
      note={<BalanceLabel order={order} />}
      action={<AdvanceButton order={order} onPress={() => onAdvance(order)} />}
      onPress={() => onOpen(order.id)}
    />
  );
}, arePropsEqual);

function BalanceLabel({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (order.status === 'cancelled') return null;
  if (order.dueAmount === 0) {
    return <Text className="text-sm font-semibold text-paid">{t('common.paid')}</Text>;
  }
  const amount = formatMoney(Math.abs(order.dueAmount));
  return order.dueAmount > 0 ? (
    <Text className="text-sm font-semibold text-due">{t('common.due', { amount })}</Text>
  ) : (
    <Text className="text-sm font-semibold text-approval">{t('common.overpaid', { amount })}</Text>
  );
}
