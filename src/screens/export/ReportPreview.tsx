import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Section } from '../../components/Section';
import type { PeriodTotals } from '../../domain/stats';
import { FEATURE_STYLES } from '../pro/featureStyles';

const SHEET_NAMES = ['summary', 'orders', 'lines', 'payments', 'customers'] as const;

export function ReportPreview({ totals }: { totals: PeriodTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-3 pb-1">
          <IconBadge {...FEATURE_STYLES.export} size={44} />
          <Text className="flex-1 text-lg font-bold text-ink">
            {t('common.orderCount', { count: totals.orderCount })}
          </Text>
        </View>
        <AmountRow label={t('stats.revenue')} amount={totals.revenue} />
        <AmountRow label={t('stats.collected')} amount={totals.collected} color="paid" />
        <AmountRow label={t('stats.outstanding')} amount={totals.outstanding} color="due" />
      </Card>
      <Section title={t('report.contents')}>
        <Card className="gap-3">
          {SHEET_NAMES.map((name) => (
            <View key={name} className="flex-row gap-3">
              <Icon name="checkmark-circle" color="paid" />
              <Text className="flex-1 text-sm text-ink-soft">
                <Text className="font-semibold text-ink">{t(`report.sheets.${name}`)}</Text>
                {` · ${t(`report.sheetHints.${name}`)}`}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
      <Text className="px-1 text-sm text-muted">{t('report.privacyNote')}</Text>
    </>
  );
}
