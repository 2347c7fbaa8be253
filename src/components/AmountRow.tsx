import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { colors, type ColorName } from '../theme/colors';

interface AmountRowProps {
  label: string;
  /** One line below the label. */
  detail?: string;
  amount: number;
  color?: ColorName;
  /** The closing row of a sum. */
  isEmphasized?: boolean;
}

export function AmountRow({
  label,
  detail,
  amount,
  color = 'ink',
  isEmphasized,
}: AmountRowProps): ReactNode {
  const { formatMoney } = useFormatters();
  const amountText = formatMoney(amount);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amountText}`}
      className="flex-row items-baseline justify-between gap-3"
    >
      <View className="flex-1">
        <Text
          maxFontSizeMultiplier={1.4}
          className={isEmphasized ? 'text-base font-bold text-ink' : 'text-sm text-ink-soft'}
        >
          {label}
        </Text>
        {detail ? (
          <Text numberOfLines={1} maxFontSizeMultiplier={1.4} className="text-xs text-muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text
        maxFontSizeMultiplier={1.4}
        className={isEmphasized ? 'text-xl font-bold' : 'text-sm font-semibold'}
        style={{ color: colors[color] }}
      >
        {amountText}
      </Text>
    </View>
  );
}
