import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import {
  getPeriod,
  PERIOD_UNITS,
  shiftPeriod,
  type Period,
  type PeriodUnit,
} from '../../domain/period';
import { computeReturningPercent, type Stats } from '../../domain/stats';
import { useFormatters } from '../../hooks/useFormatters';
import { useSkipWhenHidden } from '../../hooks/useSkipWhenHidden';
import { formatPeriod } from '../../i18n/formatPeriod';
import { useTodayStart } from '../../store/hooks';
import { useGetStatsQuery } from '../../store/stats';
import { StatsCharts } from './StatsCharts';
import { TotalCards } from './TotalCards';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayStart = useTodayStart();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  // Null follows the clock, so the screen moves on when a new period begins.
  const [steppedPeriod, setSteppedPeriod] = useState<Period | null>(null);
  const period = steppedPeriod ?? getPeriod(unit, todayStart);
  const query = useGetStatsQuery(period, useSkipWhenHidden());

  function changeUnit(newUnit: PeriodUnit): void {
    setUnit(newUnit);
    setSteppedPeriod(null);
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('stats.title')}
          subtitle={query.data && formatSubtitle(query.data, t)}
          actions={
            <IconButton
              icon="download-outline"
              variant="outlined"
              label={t('pro.features.export.title')}
              onPress={() => navigation.navigate('Export', { unit, start: period.start })}
            />
          }
        >
          <SegmentedControl
            options={PERIOD_UNITS.map((value) => ({ value, label: t(`stats.unit.${value}`) }))}
            value={unit}
            onChange={changeUnit}
          />
        </TabHeader>
      }
    >
      <View className="-my-3">
        <PeriodStepper period={period} onChange={setSteppedPeriod} />
      </View>
      <QueryBoundary query={query} isPadded={false}>
        {(stats) => <StatsContent stats={stats} />}
      </QueryBoundary>
    </Screen>
  );
}

const StatsContent = memo(function StatsContent({ stats }: { stats: Stats }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { period, totals, previousTotals } = stats;
  const isCompared = [totals, previousTotals].some(
    (periodTotals) => periodTotals.orderCount > 0 || periodTotals.collected !== 0,
  );
  return (
    <View className="grow gap-3">
      <TotalCards stats={stats} />
      {isCompared && (
        <Text className="text-center text-xs text-muted">
          {t('stats.comparedWith', {
            period: formatPeriod(shiftPeriod(period, -1), t, formatters),
          })}
        </Text>
      )}
      {/* The key clears the tapped columns when the period changes. */}
      <StatsCharts key={`${period.unit}:${period.start}`} stats={stats} />
    </View>
  );
});

function formatSubtitle(stats: Stats, t: TFunction): string {
  const percent = computeReturningPercent(stats);
  return percent === null
    ? t('common.orderCount', { count: 0 })
    : t('stats.returningShare', { percent });
}
