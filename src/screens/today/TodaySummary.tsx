import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PROGRESS_STATUSES, type ProgressStatus } from '../../domain/status';
import { countOpenOrders, type TodayData } from '../../domain/today';
import { useFormatters } from '../../hooks/useFormatters';

interface TodaySummaryProps {
  today: TodayData;
  selectedStatus: ProgressStatus | null;
  onSelectStatus: (status: ProgressStatus | null) => void;
  onOpenDebts: () => void;
}

export function TodaySummary({
  today,
  selectedStatus,
  onSelectStatus,
  onOpenDebts,
}: TodaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { statusCounts, unpaidTotals } = today;
  return (
    <View className="overflow-hidden rounded-2xl bg-accent">
      <View className="absolute -right-10 -top-20 h-44 w-44 rounded-full bg-accent-strong" />
      <View className="flex-row justify-between gap-2 px-4 pb-2.5 pt-3.5">
        <View className="shrink">
          <Text maxFontSizeMultiplier={1.3} className="text-xs font-medium text-surface">
            {t('today.toDeliver')}
          </Text>
          <Text maxFontSizeMultiplier={1.2} className="text-3xl font-bold text-surface">
            {countOpenOrders(statusCounts)}
          </Text>
        </View>
        <Pressable
          role="button"
          onPress={() => onOpenDebts()}
          className="items-end active:opacity-70"
        >
          <View className="flex-row items-center gap-0.5">
            <Text maxFontSizeMultiplier={1.3} className="text-xs font-medium text-surface">
              {t('today.stillOwed', { count: unpaidTotals.orderCount })}
            </Text>
            <Icon name="chevron-forward" size={12} color="surface" />
          </View>
          <Text maxFontSizeMultiplier={1.2} className="text-xl font-bold leading-9 text-surface">
            {formatMoney(unpaidTotals.amount)}
          </Text>
        </Pressable>
      </View>
      <View className="mx-4 h-px bg-surface/20" />
      <View className="flex-row p-1.5">
        {PROGRESS_STATUSES.map((status) => {
          const isSelected = status === selectedStatus;
          const colorClassName = isSelected ? 'text-accent-strong' : 'text-surface';
          return (
            <Pressable
              key={status}
              role="checkbox"
              aria-label={`${t(`status.name.${status}`)}: ${statusCounts[status]}`}
              aria-checked={isSelected}
              onPress={() => onSelectStatus(isSelected ? null : status)}
              className={`min-w-11 shrink grow items-center rounded-xl py-1.5 active:opacity-70 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
            >
              <Text maxFontSizeMultiplier={1.3} className={`text-lg font-bold ${colorClassName}`}>
                {statusCounts[status]}
              </Text>
              <Text
                maxFontSizeMultiplier={1.2}
                className={`text-center text-[11px] font-medium ${colorClassName}`}
              >
                {t(`status.shortName.${status}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
