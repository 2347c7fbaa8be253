import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useGetDebtsInfiniteQuery, useGetUnpaidTotalsQuery } from '../../store/payments';
import { DebtRow } from './DebtRow';

export function DebtsScreen({ navigation }: ScreenProps<'Debts'>): ReactNode {
  const { t } = useTranslation();
  // Read with the list, so that the header does not appear later and push the rows down.
  const { data: totals } = useGetUnpaidTotalsQuery();
  const debtsQuery = useGetDebtsInfiniteQuery({});
  return (
    <Screen layout="fill" header={<StackHeader title={t('invoice.debts.title')} />}>
      <QueryBoundary query={debtsQuery}>
        {({ pages }) =>
          pages[0]?.length === 0 ? (
            <EmptyState
              icon="checkmark-done"
              tone="paid"
              title={t('invoice.debts.emptyTitle')}
              message={t('invoice.debts.emptyMessage')}
            />
          ) : (
            <FlashList
              data={pages.flat()}
              keyExtractor={(debt) => debt.customerId}
              renderItem={({ item }) => (
                <DebtRow
                  debt={item}
                  onPress={() => navigation.navigate('Statement', { customerId: item.customerId })}
                />
              )}
              ListHeaderComponent={totals && <DebtTotal {...totals} />}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={debtsQuery.fetchNextPage}
              contentContainerStyle={{ padding: 16 }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function DebtTotal({ orderCount, amount }: { orderCount: number; amount: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View className="mb-4 rounded-2xl bg-accent p-4">
      <Text className="text-xs font-medium text-surface">
        {t('invoice.debts.total')} · {t('common.orderCount', { count: orderCount })}
      </Text>
      <Text maxFontSizeMultiplier={1.2} className="text-3xl font-bold text-surface">
        {formatMoney(amount)}
      </Text>
    </View>
  );
}
