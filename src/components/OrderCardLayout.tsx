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
  const { t } = useTranslation();
  const location = order.fulfilment === 'pickup' ? t('common.pickup') : order.address;
  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        onPress={() => props.onPress()}
        onLongPress={props.onLongPress}
        className="flex-row gap-3 px-3.5 pb-3 pt-3.5 active:bg-canvas"
      >
        {props.thumbnail}
        <View className="flex-1 gap-px">
          <Text numberOfLines={1} className="text-base font-bold text-ink">
            {props.title}
          </Text>
          <Text numberOfLines={1} className="text-sm text-ink-soft">
            {order.description}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon
              name={order.fulfilment === 'pickup' ? 'storefront-outline' : 'location-outline'}
              size={13}
              color="muted"
            />
            <Text numberOfLines={1} className="flex-1 text-xs text-muted">
              {location ?? t('common.delivery')}
            </Text>
          </View>
        </View>
        <DueTime order={order} isDayShown={props.isDayShown} />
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

function DueTime({
  order,
  isDayShown,
}: Pick<OrderCardLayoutProps, 'order' | 'isDayShown'>): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDay, formatTime } = useFormatters();
  const todayStart = useTodayStart();
  // Only a late order selects a value that changes, so other cards skip the minute ticks.
  const delayMs = useAppSelector(({ clock }) =>
    isLate(order, clock.now) ? clock.now - order.dueAt : null,
  );
  const isOtherDay = isDayShown && getDayStart(order.dueAt) !== todayStart;
  return (
    <View className="items-end gap-px">
      <Text
        maxFontSizeMultiplier={1.4}
        className={`text-base font-bold ${delayMs === null ? 'text-ink' : 'text-danger'}`}
      >
        {formatTime(order.dueAt)}
      </Text>
      {delayMs !== null && (
        <Text maxFontSizeMultiplier={1.3} className="text-xs font-semibold leading-5 text-danger">
          {t('common.late', { duration: formatDuration(delayMs) })}
        </Text>
      )}
      {delayMs === null && isOtherDay && (
        <Text maxFontSizeMultiplier={1.3} className="text-xs font-semibold leading-5 text-ink-soft">
          {formatRelativeDay(order.dueAt, todayStart)}
        </Text>
      )}
      <Text maxFontSizeMultiplier={1.3} className="text-xs text-muted">
        #{order.displayNumber}
      </Text>
    </View>
  );
}
