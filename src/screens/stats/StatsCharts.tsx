import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { formatCount } from '../../domain/money';
import { PAYMENT_METHODS } from '../../domain/payment';
import {
  computeReturningPercent,
  getBucketUnit,
  hasPayments,
  type Stats,
} from '../../domain/stats';
import { useFormatters } from '../../hooks/useFormatters';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';
import { RankingChart } from './RankingChart';
import { listHourColumns, listRevenueColumns, listWeekdayColumns } from './statsColumns';

export function StatsCharts({ stats }: { stats: Stats }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { totals } = stats;
  const methodItems = PAYMENT_METHODS.map((method) => ({
    label: t(`payments.method.${method}`),
    value: totals.collectedByMethod[method],
    valueText: formatMoney(totals.collectedByMethod[method]),
  }));
  return (
    <>
      {totals.orderCount > 0 && <OrderCharts stats={stats} />}
      {hasPayments(totals) && <RankingChart title={t('stats.byMethod')} items={methodItems} />}
      <ReturningCustomers stats={stats} />
      {totals.orderCount === 0 && (
        <EmptyState
          icon="stats-chart-outline"
          title={t('stats.emptyTitle')}
          message={t('stats.emptyMessage')}
        />
      )}
    </>
  );
}

function OrderCharts({ stats }: { stats: Stats }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const bestSellerItems = stats.bestSellers.map(({ description, quantity }) => ({
    label: description,
    value: quantity,
    valueText: formatCount(quantity, formatters.language),
  }));
  return (
    <>
      {stats.totals.revenue > 0 && (
        <ColumnChart
          title={t(`stats.revenueChart.${getBucketUnit(stats.period)}`)}
          columns={listRevenueColumns(stats, t, formatters)}
          formatAxisValue={formatters.formatCompactMoney}
        />
      )}
      {bestSellerItems.length > 0 && (
        <RankingChart title={t('stats.bestSellers')} items={bestSellerItems} />
      )}
      <ColumnChart
        title={t('stats.busiestDays')}
        columns={listWeekdayColumns(stats, t, formatters)}
      />
      <ColumnChart title={t('stats.busiestHours')} columns={listHourColumns(stats, t)} />
    </>
  );
}

function ReturningCustomers({ stats }: { stats: Stats }): ReactNode {
  const { t } = useTranslation();
  const percent = computeReturningPercent(stats);
  if (percent === null) return null;
  return (
    <ChartCard title={t('stats.returningTitle')}>
      <View className="flex-row items-center gap-3">
        <Text maxFontSizeMultiplier={1.4} className="text-3xl font-bold text-accent">
          {percent}%
        </Text>
        <Text className="flex-1 text-sm text-ink-soft">
          {t('stats.returningDetail', {
            returningCount: stats.returningCount,
            count: stats.customerCount,
          })}
        </Text>
      </View>
      <ProgressBar fraction={percent / 100} label={t('stats.returningTitle')} />
    </ChartCard>
  );
}
