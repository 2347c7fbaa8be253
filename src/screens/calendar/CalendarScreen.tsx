import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { OrderList } from '../../components/OrderList';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { getPeriod } from '../../domain/period';
import { DAY_PAGE_SIZE } from '../../domain/today';
import { getLocalDayNumber } from '../../domain/utcOffsets';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrderSelection } from '../../hooks/useOrderSelection';
import { useSkipWhenHidden } from '../../hooks/useSkipWhenHidden';
import { useTodayStart } from '../../store/hooks';
import { useGetDayCountsQuery, useGetDayOrdersQuery } from '../../store/planning';
import { SearchButton } from '../search/SearchButton';
import { SelectionActions } from '../selection/SelectionActions';
import { SelectionHeader } from '../selection/SelectionHeader';
import { MonthGrid } from './MonthGrid';
import { UpcomingList } from './UpcomingList';

const VIEWS = ['month', 'upcoming'] as const;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatPattern } = useFormatters();
  const todayStart = useTodayStart();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const [limit, setLimit] = useState(DAY_PAGE_SIZE);

  const dayStart = chosenDay ?? todayStart;
  const queryOptions = useSkipWhenHidden();
  const countsQuery = useGetDayCountsQuery(getPeriod('month', dayStart), queryOptions);
  const ordersQuery = useGetDayOrdersQuery({ dayStart, limit }, queryOptions);
  const selection = useOrderSelection(ordersQuery.data ?? []);

  const counts = countsQuery.data ?? {};
  const monthCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const dayCount = counts[getLocalDayNumber(dayStart)] ?? 0;
  const isSelecting = selection.selectedIds !== null;

  const header = (
    <TabHeader
      title={t('calendar.title')}
      subtitle={
        countsQuery.data &&
        t('calendar.monthCount', {
          count: monthCount,
          month: formatPattern(dayStart, 'MMMM'),
        })
      }
      actions={
        <>
          {dayStart !== todayStart && (
            <IconButton
              icon="today-outline"
              variant="outlined"
              label={t('calendar.backToToday')}
              onPress={() => setChosenDay(null)}
            />
          )}
          <SearchButton />
        </>
      }
    >
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </TabHeader>
  );

  const monthQuery = {
    data: countsQuery.data && ordersQuery.data,
    isError: countsQuery.isError || ordersQuery.isError,
    refetch: () => Promise.all([countsQuery.refetch(), ordersQuery.refetch()]),
  };
  const monthView = (
    <QueryBoundary query={monthQuery}>
      {(orders) => (
        <OrderList
          header={
            isSelecting ? undefined : (
              <View className="pb-1 pt-4">
                <MonthGrid selectedDay={dayStart} counts={counts} onSelectDay={setChosenDay} />
              </View>
            )
          }
          sections={[
            {
              key: 'day',
              title: `${formatDay(dayStart)} · ${dayCount}`,
              orders,
              emptyMessage: t('calendar.emptyDay'),
              isSelectable: true,
            },
          ]}
          selection={selection}
          onEndReached={() => orders.length === limit && setLimit(limit + DAY_PAGE_SIZE)}
        />
      )}
    </QueryBoundary>
  );

  return (
    <Screen
      layout="fill"
      header={isSelecting ? <SelectionHeader selection={selection} /> : header}
      footer={isSelecting && <SelectionActions selection={selection} />}
    >
      {view === 'month' ? monthView : <UpcomingList />}
      {!isSelecting && (
        <FloatingButton
          label={t('common.newOrder')}
          onPress={() =>
            navigation.navigate('OrderWizard', view === 'month' ? { dayStart } : undefined)
          }
        />
      )}
    </Screen>
  );
}
