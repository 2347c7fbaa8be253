import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { formatCount } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useCountCustomersQuery } from '../../store/customers';
import { CustomerList } from './CustomerList';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { data: count } = useCountCustomersQuery();
  const openCustomer = useCallback(
    ({ id }: { id: string }) => navigation.navigate('CustomerDetail', { customerId: id }),
    [navigation],
  );
  const subtitle =
    count === undefined
      ? undefined
      : t('customers.count', { count, total: formatCount(count, language) });

  return (
    <Screen
      layout="fill"
      header={
        <TabHeader title={t('customers.title')} subtitle={subtitle}>
          <SearchField
            label={t('customers.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </TabHeader>
      }
    >
      <CustomerList
        searchText={searchText}
        onSelect={openCustomer}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('customers.emptyTitle')}
            message={t('customers.emptyMessage')}
            action={{
              label: t('common.newOrder'),
              onPress: () => navigation.navigate('OrderWizard'),
            }}
          />
        }
      />
    </Screen>
  );
}
