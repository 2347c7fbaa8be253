import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { OrderDetail } from '../../domain/orderDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { useTodayStart } from '../../store/hooks';
import { describeActivity, describeEdit } from './describeActivity';

export function ActivityLog({ detail: { events, order } }: { detail: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const todayStart = useTodayStart();
  if (events.length === 0) return null;

  return (
    <Section title={t('orderDetail.activitySection')}>
      <Card>
        {events.map(({ id, activity, actorName, at }, index) => {
          const isLast = index === events.length - 1;
          const edits = activity.action === 'edited' ? activity.edits : [];
          return (
            <View key={id} className="flex-row gap-3">
              <View className="items-center pt-1.5">
                <View
                  className={`h-2.5 w-2.5 rounded-full ${index === 0 ? 'bg-accent' : 'bg-outline'}`}
                />
                {!isLast && <View className="mt-1.5 w-px flex-1 bg-line" />}
              </View>
              <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>
                <Text className="text-sm font-medium text-ink">
                  {describeActivity(activity, order.fulfilment, t, formatters)}
                </Text>
                {edits.map((edit) => (
                  <Text key={edit.field} className="text-sm text-ink-soft">
                    {describeEdit(edit, t, formatters)}
                  </Text>
                ))}
                <Text className="text-xs text-muted">
                  {actorName ?? t('orderDetail.owner')} ·{' '}
                  {formatters.formatRelativeDay(at, todayStart)} · {formatters.formatTime(at)}
                </Text>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
