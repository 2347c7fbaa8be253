import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { OrderList } from '../../components/OrderList';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useGetCustomerOrdersInfiniteQuery } from '../../store/customers';
import { CustomerActions } from './CustomerActions';
import { CustomerBoundary } from './CustomerBoundary';
import { CustomerOverview } from './CustomerOverview';

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const ordersQuery = useGetCustomerOrdersInfiniteQuery({ customerId });
  const title = t('customers.detailTitle');

  return (
    <CustomerBoundary customerId={customerId} title={title}>
      {(detail) => (
        <Screen
          layout="fill"
          header={<StackHeader title={title} actions={<CustomerActions detail={detail} />} />}
          footer={
            <Button
              label={t('common.newOrder')}
              icon="add"
              className="flex-1"
              onPress={() => navigation.navigate('OrderWizard', { customerId })}
            />
          }
        >
          <QueryBoundary query={ordersQuery}>
            {({ pages }) => (
              <OrderList
                header={<CustomerOverview detail={detail} />}
                sections={[
                  {
                    key: 'history',
                    title: t('customers.history', { count: detail.historyCount }),
                    orders: pages.flat(),
                    emptyMessage: t('customers.noOrders'),
                    isDayShown: true,
                  },
                ]}
                onEndReached={ordersQuery.hasNextPage ? ordersQuery.fetchNextPage : undefined}
              />
            )}
          </QueryBoundary>
        </Screen>
      )}
    </CustomerBoundary>
  );
}
