import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { CustomerDetail } from '../../domain/customerDetail';
import { useGetCustomerDetailQuery } from '../../store/customers';

interface CustomerBoundaryProps {
  customerId: string;
  title: string;
  /** Returns the whole screen. */
  children: (detail: CustomerDetail) => ReactNode;
}

/** Shows a screen of its own while the customer loads, fails to load or no longer exists. */
export function CustomerBoundary({
  customerId,
  title,
  children,
}: CustomerBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetCustomerDetailQuery(customerId);
  if (query.data && !query.isError) return children(query.data);
  return (
    <Screen layout="fill" header={<StackHeader title={title} />}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="person-outline"
            tone="neutral"
            title={t('customers.missingTitle')}
            message={t('customers.missingMessage')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
