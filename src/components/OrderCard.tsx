import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { OrderSummary } from '../domain/order';
import { useFormatters } from '../hooks/useFormatters';
import { useIsCompact } from '../hooks/useIsCompact';
import { colors, type ColorName } from '../theme/colors';
import { AdvanceButton } from './AdvanceButton';
import { Icon } from './Icon';
import { OrderCardLayout } from './OrderCardLayout';
import { OrderThumbnail } from './OrderThumbnail';

interface OrderCardProps {
  order: OrderSummary;
  isDayShown?: boolean;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onOpen: (orderId: string) => void;
  onAdvance: (order: OrderSummary) => void;
  /** Set when the order can be selected, which a long press starts. */
  onToggle?: (orderId: string) => void;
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
  isSelected,
  onOpen,
  onAdvance,
  onToggle,
}: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const toggleOrder = onToggle && (() => onToggle(order.id));
  const isSelecting = isSelected !== undefined && toggleOrder !== undefined;
  return (
    <OrderCardLayout
      order={order}
      title={order.customerName}
      isDayShown={isDayShown}
      thumbnail={
        <OrderThumbnail
          photoId={order.photoId}
          firstFlowerName={order.firstFlowerName}
          size={isCompact ? 48 : 60}
        />
      }
      note={<BalanceLabel order={order} />}
      action={
        isSelecting ? (
          <Pressable
            role="checkbox"
            aria-label={t('peakDay.selectOrder', { number: order.displayNumber })}
            aria-checked={isSelected}
            onPress={toggleOrder}
            className="h-11 w-14 items-end justify-center active:opacity-70"
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={30}
              color={isSelected ? 'accent' : 'muted'}
            />
          </Pressable>
        ) : (
          <AdvanceButton order={order} onPress={() => onAdvance(order)} />
        )
      }
      onPress={isSelecting ? toggleOrder : () => onOpen(order.id)}
      onLongPress={toggleOrder}
    />
  );
}, arePropsEqual);

function BalanceLabel({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (order.status === 'cancelled') return null;

  const amount = formatMoney(Math.abs(order.dueAmount));
  if (order.dueAmount > 0) return <BalanceText color="due" text={t('common.due', { amount })} />;
  if (order.dueAmount === 0) return <BalanceText color="paid" text={t('common.paid')} />;
  return <BalanceText color="approval" text={t('common.overpaid', { amount })} />;
}

function BalanceText({ color, text }: { color: ColorName; text: string }): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={1.4}
      className="text-sm font-semibold"
      style={{ color: colors[color] }}
    >
      {text}
    </Text>
  );
}
