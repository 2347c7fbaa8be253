import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconBadge, type BadgeTone } from '../../components/IconBadge';
import { formatCount } from '../../domain/money';
import { computePercentChange, type Stats } from '../../domain/stats';
import { useFormatters } from '../../hooks/useFormatters';
import type { Formatters } from '../../i18n/formatters';
import { colors } from '../../theme/colors';
import { useMeasuredWidth } from './useMeasuredWidth';

interface Total {
  label: string;
  icon: IconName;
  tone: BadgeTone;
  value: number;
  previousValue: number;
  isMoney: boolean;
  /** True for a figure whose increase is bad news. */
  isLiability?: boolean;
}

const MAX_FONT_SCALE = 1.4;
/** An average character of a bold 18 pt amount. */
const CHARACTER_WIDTH = 10.3;
const SCREEN_PADDING = 16;
/** The gap, and both cards' borders and padding. */
const TWO_COLUMN_SPACING = 12 + 4 * 13;

export function TotalCards({ stats: { totals, previousTotals } }: { stats: Stats }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [rowWidth, measureWidth] = useMeasuredWidth(SCREEN_PADDING);
  const cards: Total[] = [
    {
      label: t('stats.revenue'),
      icon: 'trending-up',
      tone: 'accent',
      value: totals.revenue,
      previousValue: previousTotals.revenue,
      isMoney: true,
    },
    {
      label: t('stats.orders'),
      icon: 'receipt-outline',
      tone: 'approval',
      value: totals.orderCount,
      previousValue: previousTotals.orderCount,
      isMoney: false,
    },
    {
      label: t('stats.collected'),
      icon: 'wallet-outline',
      tone: 'paid',
      value: totals.collected,
      previousValue: previousTotals.collected,
      isMoney: true,
    },
    {
      label: t('stats.outstanding'),
      icon: 'time-outline',
      tone: 'due',
      value: totals.outstanding,
      previousValue: previousTotals.outstanding,
      isMoney: true,
      isLiability: true,
    },
  ];
  // An amount is never cut off or wrapped: the cards stack when the longest one does not fit.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const maxLength = Math.max(
    ...cards.map((card) => formatValue(card, card.value, formatters).length),
  );
  const columnWidth = (rowWidth - TWO_COLUMN_SPACING) / 2;
  const isStacked = maxLength * CHARACTER_WIDTH * fontScale > columnWidth;

  return (
    <View className="flex-row flex-wrap gap-3" onLayout={measureWidth}>
      {cards.map((card) => (
        <View key={card.label} className={isStacked ? 'w-full' : 'grow basis-2/5'}>
          <TotalCard total={card} isWide={isStacked} />
        </View>
      ))}
    </View>
  );
}

function TotalCard({ total, isWide }: { total: Total; isWide: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const valueText = formatValue(total, total.value, formatters);
  const previous = formatValue(total, total.previousValue, formatters);
  const percent = computePercentChange(total.value, total.previousValue);
  const comparison = percent
    ? t(percent > 0 ? 'stats.increase' : 'stats.decrease', { percent: Math.abs(percent), previous })
    : t('stats.previousValue', { previous });
  const valueLine = (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-lg font-bold text-ink">
      {valueText}
    </Text>
  );
  const label = <Text className="shrink text-sm text-muted">{total.label}</Text>;
  const badge = <IconBadge icon={total.icon} tone={total.tone} />;
  return (
    <Card isPadded={false} className="grow">
      <View
        accessible
        role="group"
        aria-label={`${total.label} ${valueText}. ${comparison}`}
        className="gap-2 p-3"
      >
        {isWide ? (
          <View className="flex-row items-center gap-3">
            {badge}
            <View className="flex-1">
              {valueLine}
              <View className="flex-row items-center justify-between gap-3">
                {label}
                <ChangeLabel total={total} />
              </View>
            </View>
          </View>
        ) : (
          <>
            <View className="flex-row items-center justify-between gap-3">
              {badge}
              <ChangeLabel total={total} />
            </View>
            <View>
              {valueLine}
              {label}
            </View>
          </>
        )}
      </View>
    </Card>
  );
}

/** Shows the percentage, or the difference itself when the previous value is no base for one. */
function ChangeLabel({ total }: { total: Total }): ReactNode {
  const { formatCompactMoney, language } = useFormatters();
  const { value, previousValue, isMoney, isLiability } = total;
  const difference = value - previousValue;
  const percent = computePercentChange(value, previousValue);
  if (percent === null && difference === 0) return null;

  const differenceText = isMoney
    ? formatCompactMoney(Math.abs(difference))
    : formatCount(Math.abs(difference), language);
  const isFavorable = isLiability ? difference < 0 : difference > 0;
  // Red is kept for late and destructive.
  const color = isFavorable ? 'paid' : 'ink-soft';
  return (
    <View className="flex-row items-center gap-0.5">
      {difference !== 0 && (
        <Icon name={difference > 0 ? 'caret-up' : 'caret-down'} size={14} color={color} />
      )}
      <Text
        maxFontSizeMultiplier={1.3}
        className="text-xs font-bold"
        style={{ color: colors[color] }}
      >
        {percent === null ? differenceText : `${formatCount(Math.abs(percent), language)}%`}
      </Text>
    </View>
  );
}

function formatValue({ isMoney }: Total, value: number, formatters: Formatters): string {
  return isMoney ? formatters.formatMoney(value) : formatCount(value, formatters.language);
}
