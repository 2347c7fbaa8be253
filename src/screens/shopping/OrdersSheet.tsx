import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ROW_CLASS_NAME } from '../../components/ListRow';
import { OrderRowContent } from '../../components/OrderRowContent';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import type { OrderSummary } from '../../domain/order';
import { useFormatters } from '../../hooks/useFormatters';
import { useTodayStart } from '../../store/hooks';
import { useGetShoppingOrdersInfiniteQuery } from '../../store/shopping';
import { formatStems } from './shoppingText';

export interface OrderGroup {
  title: string;
  orderIds: string[];
  stemsByOrderId?: Record<string, number>;
}

interface OrdersSheetProps {
  group: OrderGroup;
  isVisible: boolean;
  onClose: () => void;
}

/** The orders behind a row or the notice. A tap opens the order once the sheet has closed. */
export function OrdersSheet({ group, isVisible, onClose }: OrdersSheetProps): ReactNode {
  const navigation = useNavigation();
  const pressedOrderIdRef = useRef<string | null>(null);

  function closeForOrder(orderId: string): void {
    pressedOrderIdRef.current = orderId;
    onClose();
  }

  function openPressedOrder(): void {
    const orderId = pressedOrderIdRef.current;
    pressedOrderIdRef.current = null;
    if (orderId !== null) navigation.navigate('OrderDetail', { orderId });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={group.title}
      onClose={onClose}
      onHidden={openPressedOrder}
    >
      <OrderRows group={group} onPress={closeForOrder} />
    </BottomSheet>
  );
}

interface OrderRowsProps {
  group: OrderGroup;
  onPress: (orderId: string) => void;
}

function OrderRows({ group, onPress }: OrderRowsProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetShoppingOrdersInfiniteQuery({ orderIds: group.orderIds });
  return (
    <QueryBoundary query={query} isPadded={false}>
      {({ pages }) => (
        <>
          <RowGroup>
            {pages.flat().map((order) => (
              <OrderRow
                key={order.id}
                order={order}
                stems={group.stemsByOrderId?.[order.id]}
                onPress={() => onPress(order.id)}
              />
            ))}
          </RowGroup>
          {pages.flat().length < group.orderIds.length && query.hasNextPage && (
            <TextButton label={t('common.showMore')} onPress={query.fetchNextPage} />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

interface OrderRowProps {
  order: OrderSummary;
  stems: number | undefined;
  onPress: () => void;
}

function OrderRow({ order, stems, onPress }: OrderRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime, language } = useFormatters();
  const todayStart = useTodayStart();
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASS_NAME} active:bg-canvas`}>
      <OrderRowContent
        order={order}
        detail={`${formatRelativeDay(order.dueAt, todayStart)} ${formatTime(order.dueAt)}`}
      />
      {stems !== undefined && (
        <Text maxFontSizeMultiplier={1.4} className="text-sm font-bold text-ink">
          {formatStems(stems, t, language)}
        </Text>
      )}
    </Pressable>
  );
}
