import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderList, type OrderSection } from '../../components/OrderList';
import {
  DAY_PAGE_SIZE,
  groupTodayOrders,
  OVERDUE_PAGE_SIZE,
  type TodayData,
  type TodayFilter,
} from '../../domain/today';
import type { OrderSelection } from '../../hooks/useOrderSelection';
import { useNow } from '../../store/hooks';
import { TodayBanners } from './TodayBanners';
import { TodaySummary } from './TodaySummary';

interface TodayListProps {
  today: TodayData;
  filter: TodayFilter;
  onChangeFilter: (filter: TodayFilter) => void;
  selection: OrderSelection;
}

export function TodayList({ today, filter, onChangeFilter, selection }: TodayListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = groupTodayOrders(today, useNow());
  const hasEarlierOrders = today.overdueOrders.length < today.overdueCount;
  const isDayEmpty =
    groups.lateCount === 0 && (filter.status !== 'delivered' || today.dayCount === 0);
  const emptyMessage = t(filter.status ? 'today.nothingInStatus' : 'today.nothingToday');

  function openDebts(): void {
    navigation.navigate('Debts');
  }

  function loadEarlierOrders(): void {
    onChangeFilter({ ...filter, overdueLimit: filter.overdueLimit + OVERDUE_PAGE_SIZE });
  }

  function loadLaterOrders(): void {
    if (today.dayOrders.length < filter.dayLimit) return;
    onChangeFilter({ ...filter, dayLimit: filter.dayLimit + DAY_PAGE_SIZE });
  }

  const daySections: OrderSection[] = [
    {
      key: 'late',
      title: t('today.lateSection', { count: groups.lateCount }),
      action: hasEarlierOrders
        ? { label: t('today.showEarlier'), onPress: loadEarlierOrders }
        : undefined,
      orders: groups.lateOrders,
      isSelectable: true,
    },
    {
      key: 'pending',
      title: t('today.daySection', { count: groups.pendingOrders.length }),
      orders: groups.pendingOrders,
      isSelectable: true,
      emptyMessage: isDayEmpty ? emptyMessage : undefined,
    },
    {
      key: 'delivered',
      title: t('today.deliveredSection', { count: groups.deliveredOrders.length }),
      orders: groups.deliveredOrders,
    },
  ];
  const otherSections: OrderSection[] = [
    {
      key: 'unpaid',
      title: t('today.unpaidSection', { count: today.unpaidTotals.orderCount }),
      action: { label: t('today.showAll'), onPress: openDebts },
      orders: today.unpaidOrders,
      isDayShown: true,
    },
    {
      key: 'upcoming',
      title: t('today.upcomingSection'),
      orders: today.upcomingOrders,
      isDayShown: true,
    },
  ];

  return (
    <OrderList
      sections={filter.status ? daySections : [...daySections, ...otherSections]}
      selection={selection}
      onEndReached={loadLaterOrders}
      header={
        selection.selectedIds ? undefined : (
          <View className="gap-3 pb-1 pt-4">
            <TodayBanners />
            <TodaySummary
              today={today}
              selectedStatus={filter.status}
              onSelectStatus={(status) => onChangeFilter({ ...filter, status })}
              onOpenDebts={openDebts}
            />
          </View>
        )
      }
    />
  );
}
