import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PeriodStepper } from '../../components/PeriodStepper';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { getPeriod, PERIOD_UNITS } from '../../domain/period';
import { isReportEmpty } from '../../domain/report';
import { useHasPro } from '../../hooks/useHasPro';
import type { ScreenProps } from '../../navigation/types';
import { useTodayStart } from '../../store/hooks';
import { useGetPeriodTotalsQuery } from '../../store/report';
import { ProGate } from '../pro/ProGate';
import { ReportPreview } from './ReportPreview';
import { useReportExport } from './useReportExport';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const todayStart = useTodayStart();
  const [period, setPeriod] = useState(() =>
    getPeriod(route.params?.unit ?? 'month', route.params?.start ?? todayStart),
  );
  const {
    currentData: totals,
    isError,
    refetch,
  } = useGetPeriodTotalsQuery(period, { skip: !hasPro });
  const { progress, startExport } = useReportExport();

  const header = (
    <StackHeader title={t('pro.features.export.title')}>
      {hasPro && (
        <SegmentedControl
          options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`stats.unit.${unit}`) }))}
          value={period.unit}
          onChange={(unit) => setPeriod(getPeriod(unit, todayStart))}
        />
      )}
    </StackHeader>
  );
  const footer = hasPro && (
    <View className="flex-1 gap-3">
      {progress !== null && (
        <View className="gap-2">
          <Text className="text-sm text-ink-soft">{t('report.progress')}</Text>
          <ProgressBar fraction={progress} label={t('report.progress')} />
        </View>
      )}
      <Button
        label={t('report.export')}
        icon="share-outline"
        isBusy={progress !== null}
        isDisabled={!totals || isReportEmpty(totals)}
        onPress={() => startExport(period)}
      />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <ProGate feature="export">
        <View className="-m-2">
          <PeriodStepper period={period} onChange={setPeriod} />
        </View>
        <QueryBoundary query={{ data: totals, isError, refetch }}>
          {(data) =>
            isReportEmpty(data) ? (
              <EmptyState
                icon="document-outline"
                tone="neutral"
                title={t('report.emptyTitle')}
                message={t('report.emptyMessage')}
              />
            ) : (
              <ReportPreview totals={data} />
            )
          }
        </QueryBoundary>
      </ProGate>
    </Screen>
  );
}
