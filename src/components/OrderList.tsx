import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { OrderSummary } from '../domain/order';
import { isOpenStatus } from '../domain/status';
import type { OrderSelection } from '../hooks/useOrderSelection';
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
  /** Its open orders take part in the list's `selection`, which hides all other orders. */
  isSelectable?: boolean;
}

type Item = { key: string; section: OrderSection } & (
  { type: 'label' | 'empty' } | { type: 'order'; order: OrderSummary }
);

interface OrderListProps {
  sections: readonly OrderSection[];
  header?: ReactElement;
  selection?: OrderSelection;
  /** The list returns to its top when this changes. */
  queryKey?: string;
  onEndReached?: () => void;
}

/** A virtualised list of order cards that open on a tap and advance with one. */
export function OrderList({
  sections,
  header,
  selection,
  queryKey,
  onEndReached,
}: OrderListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const { advanceOrder } = useStatusActions();
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );
  const selectedIds = selection?.selectedIds;

  useEffect(() => listRef.current?.scrollToTop(), [queryKey]);

  function getSectionAction(section: OrderSection): LabelledAction | undefined {
    const canSelect = selection && !selectedIds && listSelectableOrders(section).length > 0;
    if (section.action || !canSelect) return section.action;
    return { label: t('peakDay.select'), onPress: () => selection.selectOrders([]) };
  }

  function renderItem({ item }: { item: Item }): ReactElement {
    const { section } = item;
    if (item.type === 'label')
      return <SectionLabel title={section.title} action={getSectionAction(section)} />;
    return (
      <View className="pb-2.5">
        {item.type === 'order' ? (
          <OrderCard
            order={item.order}
            isDayShown={section.isDayShown}
            isSelected={selectedIds?.has(item.order.id)}
            onOpen={openOrder}
            onAdvance={advanceOrder}
            onToggle={
              section.isSelectable && isOpenStatus(item.order.status)
                ? selection?.toggleOrder
                : undefined
            }
          />
        ) : (
          <Card>
            <Text className="text-center text-sm text-muted">{section.emptyMessage}</Text>
          </Card>
        )}
      </View>
    );
  }

  const shownSections = selectedIds
    ? sections.map((section) => ({ ...section, orders: listSelectableOrders(section) }))
    : sections;

  return (
    <FlashList
      ref={listRef}
      data={shownSections.flatMap(listItems)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      // Otherwise the list would scroll after a delivered order as it moves to a later section.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
    />
  );
}

function listSelectableOrders(section: OrderSection): OrderSummary[] {
  return section.isSelectable ? section.orders.filter((order) => isOpenStatus(order.status)) : [];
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
