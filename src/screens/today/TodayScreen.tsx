import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { DEFAULT_TODAY_FILTER } from '../../domain/today';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrderSelection } from '../../hooks/useOrderSelection';
import { useShop } from '../../hooks/useShop';
import { useTodayStart } from '../../store/hooks';
import { useGetTodayQuery } from '../../store/orders';
import { SearchButton } from '../search/SearchButton';
import { SelectionActions } from '../selection/SelectionActions';
import { SelectionHeader } from '../selection/SelectionHeader';
import { ActivityButton } from '../staff/ActivityButton';
import { TodayBanners } from './TodayBanners';
import { TodayList } from './TodayList';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const shop = useShop();
  const dayStart = useTodayStart();
  const [filter, setFilter] = useState(DEFAULT_TODAY_FILTER);
  // Leaves out `isFetching`, which would render the list again before each refetch.
  const todayQuery = useGetTodayQuery(
    { ...filter, dayStart },
    { selectFromResult: ({ data, isError }) => ({ data, isError }) },
  );

  const { overdueOrders = [], dayOrders = [] } = todayQuery.data ?? {};
  const selection = useOrderSelection([...overdueOrders, ...dayOrders]);
  const isSelecting = selection.selectedIds !== null;

  const header = (
    <TabHeader
      title={t('today.title')}
      subtitle={`${formatDay(dayStart)} · ${shop.name}`}
      actions={
        <>
          <ActivityButton />
          <SearchButton />
          <IconButton
            icon="settings-outline"
            variant="outlined"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );

  return (
    <Screen
      layout="fill"
      header={isSelecting ? <SelectionHeader selection={selection} /> : header}
      footer={isSelecting && <SelectionActions selection={selection} />}
    >
      <QueryBoundary query={todayQuery}>
        {(today) =>
          today.hasOrders ? (
            <TodayList
              today={today}
              filter={filter}
              onChangeFilter={setFilter}
              selection={selection}
            />
          ) : (
            <ScrollView contentContainerClassName="grow gap-3 p-4 pb-16">
              <TodayBanners />
              <EmptyState title={t('today.emptyTitle')} message={t('today.emptyMessage')} />
            </ScrollView>
          )
        }
      </QueryBoundary>
      {!isSelecting && (
        <FloatingButton
          label={t('common.newOrder')}
          onPress={() => navigation.navigate('OrderWizard')}
        />
      )}
    </Screen>
  );
}
