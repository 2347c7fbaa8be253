import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { colors } from '../../theme/colors';
import { ChartCard } from './ChartCard';
import { CARD_CONTENT_INSET, CHART_PADDING, CHART_THEME } from './chartStyle';
import { useMeasuredWidth } from './useMeasuredWidth';

export interface RankingItem {
  label: string;
  value: number;
  valueText: string;
}

const BAR_HEIGHT = 8;
/** A lone bar fills about 85% of its plot's height. */
const PLOT_HEIGHT = 10;
const BAR_THEME = { ...CHART_THEME, plotBackground: colors.fill };

/** Each item has a chart of its own, so its label is real text that wraps and scales. */
export function RankingChart({ title, items }: { title: string; items: RankingItem[] }): ReactNode {
  const [plotWidth, measureWidth] = useMeasuredWidth(CARD_CONTENT_INSET);
  const highestValue = Math.max(1, ...items.map((item) => item.value));
  return (
    <ChartCard title={title}>
      {items.map(({ label, value, valueText }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${valueText}`}
          className="gap-1"
        >
          <View className="flex-row justify-between gap-3">
            <Text numberOfLines={2} className="flex-1 text-sm text-ink">
              {label}
            </Text>
            <Text className="text-sm font-bold text-ink">{valueText}</Text>
          </View>
          <View
            aria-hidden
            onLayout={measureWidth}
            className="overflow-hidden rounded-full"
            style={{ height: BAR_HEIGHT }}
          >
            <View
              style={{
                marginLeft: -CHART_PADDING.left,
                marginTop: -CHART_PADDING.top - (PLOT_HEIGHT - BAR_HEIGHT) / 2,
              }}
            >
              <BarChart
                data={[{ label: '', value: Math.max(0, value) }]}
                xKey="label"
                yKey="value"
                orientation="horizontal"
                width={plotWidth + CHART_PADDING.left + CHART_PADDING.right}
                height={CHART_PADDING.top + PLOT_HEIGHT + CHART_PADDING.bottom}
                theme={BAR_THEME}
                yDomain={[0, highestValue]}
                barWidthRatio={1}
                formatXLabel={() => ''}
                showXAxisLabels={false}
                showYAxisLabels={false}
                showHorizontalGridLines={false}
              />
            </View>
          </View>
        </View>
      ))}
    </ChartCard>
  );
}
