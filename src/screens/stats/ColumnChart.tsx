import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { colors } from '../../theme/colors';
import { ChartCard } from './ChartCard';
import { CARD_CONTENT_INSET, CHART_PADDING, CHART_THEME } from './chartStyle';
import { useMeasuredWidth } from './useMeasuredWidth';

export type Column = {
  value: number;
  /** The label below the bar: "Sat". */
  axisLabel: string;
  /** The column in words: "Saturday · 28 orders". */
  description: string;
};

interface ColumnChartProps {
  title: string;
  columns: Column[];
  /** Labels a y axis. Without it each bar shows its own value, which suits short numbers. */
  formatAxisValue?: (value: number) => string;
}

/** The caption describes the highlighted column: the highest one, until another is tapped. */
export function ColumnChart({ title, columns, formatAxisValue }: ColumnChartProps): ReactNode {
  const [plotWidth, measureWidth] = useMeasuredWidth(CARD_CONTENT_INSET);
  const values = columns.map((column) => column.value);
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const highlightedIndex = tappedIndex ?? values.indexOf(Math.max(...values));
  const hasAxis = formatAxisValue !== undefined;
  const descriptions = columns
    .filter(({ value }) => value !== 0)
    .map(({ description }) => description);

  function renderBar({ bar, radius }: BarChartRenderBarProps): ReactNode {
    const isHighlighted = bar.dataIndex === highlightedIndex;
    const fill = isHighlighted ? colors.accent : colors['accent-light'];
    return (
      <G>
        <Rect x={bar.x} y={bar.y} width={bar.width} height={bar.height} rx={radius} fill={fill} />
        {!hasAxis && bar.value > 0 && (isHighlighted || canValuesFit(values, bar.width)) && (
          <SvgText
            x={bar.x + bar.width / 2}
            y={bar.y - 5}
            textAnchor="middle"
            fontSize={11}
            fontWeight={isHighlighted ? '700' : '400'}
            fill={isHighlighted ? colors.ink : colors.muted}
          >
            {bar.value}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <ChartCard title={title} caption={columns[highlightedIndex]?.description}>
      <View className="-mb-3 -mt-2" onLayout={measureWidth}>
        <View style={{ marginLeft: -CHART_PADDING.left }}>
          <BarChart
            data={columns.map(({ value }, index) => ({ index, value }))}
            xKey="index"
            yKey="value"
            width={plotWidth + CHART_PADDING.left + CHART_PADDING.right}
            height={hasAxis ? 180 : 140}
            theme={CHART_THEME}
            yDomain={{ includeZero: true, nice: hasAxis }}
            yTickCount={4}
            barRadius={6}
            barWidthRatio={0.9}
            showYAxisLabels={hasAxis}
            showHorizontalGridLines={hasAxis}
            formatXLabel={(_value, index) => columns[index]?.axisLabel ?? ''}
            formatYLabel={formatAxisValue ?? (() => '')}
            renderBar={renderBar}
            selectionAnimation={false}
            interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setTappedIndex(dataIndex) }}
            accessibilityLabel={[title, ...descriptions].join('. ')}
          />
        </View>
      </View>
    </ChartCard>
  );
}

/** A value may overhang its bar by the gap between two bars. */
function canValuesFit(values: number[], barWidth: number): boolean {
  const digitWidth = 6.5;
  return String(Math.max(...values)).length * digitWidth <= barWidth * 1.15;
}
