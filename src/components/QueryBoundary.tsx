import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

interface QueryBoundaryProps<Data> {
  query: { data?: Data; isError: boolean; refetch: () => unknown };
  /** False inside a parent that has its own padding. */
  isPadded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton until `query` has data, and an error with a retry when it fails. */
export function QueryBoundary<Data>({
  query,
  isPadded,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <Skeleton isPadded={isPadded} /> : children(query.data);
}

export function Skeleton({ isPadded = true }: { isPadded?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={isPadded ? 'gap-3 p-4' : 'gap-3'}
    >
      {[0, 1, 2].map((index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="h-14 w-14 rounded-xl bg-fill" />
          <View className="flex-1 gap-2.5">
            <View className="h-3.5 w-3/5 rounded-full bg-fill" />
            <View className="h-3 w-2/5 rounded-full bg-fill" />
          </View>
        </Card>
      ))}
    </View>
  );
}
