import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { OrdersByDayList } from '../../components/OrdersByDayList';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useTodayStart } from '../../store/hooks';
import { useGetUpcomingOrdersInfiniteQuery } from '../../store/planning';

export function UpcomingList(): ReactNode {
  const { t } = useTranslation();
  const upcomingQuery = useGetUpcomingOrdersInfiniteQuery({ start: useTodayStart() });
  return (
    <QueryBoundary query={upcomingQuery}>
      {({ pages }) => (
        <OrdersByDayList
          orders={pages.flat()}
          onEndReached={upcomingQuery.fetchNextPage}
          emptyState={
            <EmptyState
              title={t('calendar.noUpcomingTitle')}
              message={t('calendar.noUpcomingMessage')}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
