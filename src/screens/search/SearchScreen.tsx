import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OrdersByDayList } from '../../components/OrdersByDayList';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { PROGRESS_STATUSES, type OrderStatus } from '../../domain/status';
import { useInputContext } from '../../hooks/useInputContext';
import type { ScreenProps } from '../../navigation/types';
import { useSearchOrdersInfiniteQuery } from '../../store/planning';

const STATUS_FILTERS: OrderStatus[] = [...PROGRESS_STATUSES, 'cancelled'];

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const { region } = useInputContext();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<OrderStatus | null>(null);
  const [isUnpaidOnly, setIsUnpaidOnly] = useState(false);
  const search = { text: useDeferredValue(text), region, status, isUnpaidOnly };
  const searchQuery = useSearchOrdersInfiniteQuery(search);

  const header = (
    <View className="gap-2 px-4 pb-3 pt-1.5">
      <View className="-ml-2 flex-row items-center gap-1">
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        <View className="flex-1">
          <SearchField
            label={t('search.placeholder')}
            value={text}
            onChangeText={setText}
            autoFocus
          />
        </View>
      </View>
      <ChipScroller>
        <Chip
          label={t('search.unpaid')}
          isSelected={isUnpaidOnly}
          onPress={() => setIsUnpaidOnly(!isUnpaidOnly)}
        />
        {STATUS_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`status.name.${filter}`)}
            isSelected={filter === status}
            onPress={() => setStatus(filter === status ? null : filter)}
          />
        ))}
      </ChipScroller>
    </View>
  );

  return (
    <Screen layout="fill" header={header}>
      <QueryBoundary query={searchQuery}>
        {({ pages }) => (
          <OrdersByDayList
            queryKey={JSON.stringify(search)}
            orders={pages.flat()}
            onEndReached={searchQuery.fetchNextPage}
            emptyState={
              // At the top, where the keyboard does not cover it.
              <ScrollView keyboardDismissMode="on-drag">
                <EmptyState
                  icon="search-outline"
                  tone="neutral"
                  title={t('search.noMatchTitle')}
                  message={t('search.noMatchMessage')}
                />
              </ScrollView>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
