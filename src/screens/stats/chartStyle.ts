import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { colors } from '../../theme/colors';

/** The screen's padding, and the card's border and padding. */
export const CARD_CONTENT_INSET = 16 + 1 + 16;

/** The space that a bar chart leaves around its plot when the y axis has no labels. */
export const CHART_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };

export const CHART_THEME: CartesianChartTheme = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.fill,
  text: colors.ink,
  mutedText: colors.muted,
  series: [colors.accent],
  typography: { axisLabelSize: 11 },
};
