import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import type { CustomerSummary } from '../../domain/customer';
import { parseCustomerQuery } from '../../domain/customerSearch';
import { useInputContext } from '../../hooks/useInputContext';
import { useSearchCustomersInfiniteQuery } from '../../store/customers';
import { CustomerRow } from './CustomerRow';

interface CustomerListProps {
  searchText: string;
  excludedId?: string;
  /** Shown when there is no search text and no customer. */
  emptyState: ReactElement;
  onSelect: (customer: CustomerSummary) => void;
}

/** The customers that match `searchText`, in name order, read a page at a time. */
export function CustomerList({
  searchText,
  excludedId,
  emptyState,
  onSelect,
}: CustomerListProps): ReactNode {
  const { t } = useTranslation();
  const prefixes = parseCustomerQuery(searchText, useInputContext().region);
  const query = useSearchCustomersInfiniteQuery({ prefixes });
  const noMatchState = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('customers.noMatchTitle')}
      message={t('customers.noMatchMessage')}
    />
  );

  return (
    <QueryBoundary query={query}>
      {({ pages }) => {
        const customers = pages.flat().filter((customer) => customer.id !== excludedId);
        return (
          <FlashList
            // A new search starts at the top.
            key={prefixes.join(' ')}
            data={customers}
            keyExtractor={(customer) => customer.id}
            renderItem={({ item, index }) => (
              <CustomerRow
                customer={item}
                isFirst={index === 0}
                isLast={index === customers.length - 1}
                onPress={onSelect}
              />
            )}
            ListEmptyComponent={prefixes.length > 0 ? noMatchState : emptyState}
            onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: 16 }}
          />
        );
      }}
    </QueryBoundary>
  );
}
