import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { countDaysBetween } from '../../domain/dates';
import type { Debt } from '../../domain/debts';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTodayStart } from '../../store/hooks';

export function DebtRow({ debt, onPress }: { debt: Debt; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isCompact = useIsCompact();
  const ageInDays = countDaysBetween(debt.oldestDueAt, useTodayStart());

  function describeAge(): string {
    if (ageInDays < 0) return t('invoice.debts.notDue');
    if (ageInDays === 0) return t('invoice.debts.dueToday');
    return t('invoice.debts.age', { duration: t('formats.days', { count: ageInDays }) });
  }

  return (
    <Card isPadded={false} className="mb-2.5">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-row items-center gap-3 p-3.5 active:bg-canvas"
      >
        <Avatar name={debt.customerName} />
        <View className="flex-1">
          <Text
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.5}
            className="text-base font-bold text-ink"
          >
            {debt.customerName}
          </Text>
          <View
            className={isCompact ? '' : 'flex-row flex-wrap items-baseline justify-between gap-x-2'}
          >
            <Text className="text-sm text-muted">
              {t('common.orderCount', { count: debt.orderCount })} · {describeAge()}
            </Text>
            <Text maxFontSizeMultiplier={1.4} className="text-base font-bold text-due">
              {formatMoney(debt.amount)}
            </Text>
          </View>
        </View>
      </Pressable>
    </Card>
  );
}
