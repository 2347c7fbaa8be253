import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { OrderSummary } from '../domain/order';
import { useStatusActions } from '../hooks/useStatusActions';
import { Card } from './Card';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { OrderCard } from './OrderCard';
import { SectionLabel, type LabelledAction } from './Section';

export interface OrderSection {
  key: string;
  title: string;
  action?: LabelledAction;
  orders: readonly OrderSummary[];
  /** Shown when `orders` is empty. Without it an empty section is left out. */
  emptyMessage?: string;
  /** Adds the day to each card, for a section that spans several days. */
  isDayShown?: boolean;
}

type Item = { key: string; section: OrderSection } & (
  { type: 'label' | 'empty' } | { type: 'order'; order: OrderSummary }
);

interface OrderListProps {
  sections: readonly OrderSection[];
  header?: ReactElement;
  /** Shown when no section has anything to show. */
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list of order cards that open on a tap and advance with one. */
export function OrderList({
  sections,
  header,
  emptyState,
  onEndReached,
}: OrderListProps): ReactNode {
  const navigation = useNavigation();
  const { advanceOrder } = useStatusActions();
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    const { section } = item;
    if (item.type === 'label')
      return <SectionLabel title={section.title} action={section.action} />;
    return (
      <View className="pb-2.5">
        {item.type === 'order' ? (
          <OrderCard
            order={item.order}
            isDayShown={section.isDayShown}
            onOpen={openOrder}
            onAdvance={advanceOrder}
          />
        ) : (
          <Card>
            <Text className="text-center text-sm text-muted">{section.emptyMessage}</Text>
          </Card>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={sections.flatMap(listItems)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      // Otherwise the list would scroll after a delivered order as it moves to a later section.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
    />
  );
}

function listItems(section: OrderSection): Item[] {
  const label: Item = { type: 'label', key: section.key, section };
  if (section.orders.length === 0) {
    return section.emptyMessage
      ? [label, { type: 'empty', key: `${section.key}:empty`, section }]
      : [];
  }
  const cards = section.orders.map((order): Item => ({
    type: 'order',
    key: `${section.key}:${order.id}`,
    section,
    order,
  }));
  return [label, ...cards];
}
