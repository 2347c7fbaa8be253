import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { getDayStart } from '../domain/dates';
import type { OrderSummary } from '../domain/order';
import { isLate } from '../domain/status';
import { useFormatters } from '../hooks/useFormatters';
import { useAppSelector, useTodayStart } from '../store/hooks';
import { Card } from './Card';
import { Icon } from './Icon';
import { StatusPill } from './StatusPill';

type CardOrder = Pick<
  OrderSummary,
  'displayNumber' | 'status' | 'fulfilment' | 'dueAt' | 'address' | 'description'
>;

interface OrderCardLayoutProps {
  order: CardOrder;
  title: string;
  thumbnail: ReactNode;
  /** Beside the status pill, such as the amount due. */
  note: ReactNode;
  /** At the end of the bottom row, such as the advance button. */
  action: ReactNode;
  /** Adds the day when it is not today, for lists that are not grouped by day. */
  isDayShown?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** The card that the owner's order lists and the staff's job list share. */
export function OrderCardLayout(props: OrderCardLayoutProps): ReactNode {
  const { order } = props;
  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        onPress={() => props.onPress()}
        onLongPress={props.onLongPress}
        className="flex-row gap-3 px-3.5 pb-3 pt-3.5 active:bg-canvas"
      >
        {props.thumbnail}
        <OrderLines order={order} title={props.title} isDayShown={props.isDayShown} />
      </Pressable>
      <View className="mx-3.5 min-h-14 flex-row items-center gap-2 border-t border-fill py-1.5">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StatusPill status={order.status} fulfilment={order.fulfilment} />
          {props.note}
        </View>
        {props.action}
      </View>
    </Card>
  );
}

/** Three lines, each with its own end note, so that a long note does not shorten the name. */
function OrderLines({
  order,
  title,
  isDayShown,
}: Pick<OrderCardLayoutProps, 'order' | 'title' | 'isDayShown'>): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDay, formatTime } = useFormatters();
  const todayStart = useTodayStart();
  // Only a late order selects a value that changes, so other cards skip the minute ticks.
  const delayMs = useAppSelector(({ clock }) =>
    isLate(order, clock.now) ? clock.now - order.dueAt : null,
  );
  const isOtherDay = isDayShown && getDayStart(order.dueAt) !== todayStart;
  const isPickup = order.fulfilment === 'pickup';

  return (
    <View className="flex-1 gap-px">
      <View className="flex-row items-center gap-2">
        {/* The given name comes last, so a long name is shortened in the middle. */}
        <Text
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-base font-bold text-ink"
        >
          {title}
        </Text>
        <Text
          maxFontSizeMultiplier={1.4}
          className={`text-base font-bold ${delayMs === null ? 'text-ink' : 'text-danger'}`}
        >
          {formatTime(order.dueAt)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-sm text-ink-soft"
        >
          {order.description}
        </Text>
        {delayMs !== null && (
          <Text maxFontSizeMultiplier={1.3} className="text-xs font-semibold text-danger">
            {t('common.late', { duration: formatDuration(delayMs) })}
          </Text>
        )}
        {delayMs === null && isOtherDay && (
          <Text maxFontSizeMultiplier={1.3} className="text-xs font-semibold text-ink-soft">
            {formatRelativeDay(order.dueAt, todayStart)}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-1">
        <Icon name={isPickup ? 'storefront-outline' : 'location-outline'} size={13} color="muted" />
        <Text numberOfLines={1} maxFontSizeMultiplier={1.5} className="flex-1 text-xs text-muted">
          {isPickup ? t('common.pickup') : (order.address ?? t('orderDetail.noAddress'))}
        </Text>
        <Text maxFontSizeMultiplier={1.3} className="pl-1 text-xs text-muted">
          #{order.displayNumber}
        </Text>
      </View>
    </View>
  );
}
