import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { OrderSummary } from '../domain/order';
import { useFormatters } from '../hooks/useFormatters';
import { colors } from '../theme/colors';
import { STATUS_COLORS } from '../theme/statusStyles';

export function StatusPill({
  status,
  fulfilment,
}: Pick<OrderSummary, 'status' | 'fulfilment'>): ReactNode {
  const { formatStatus } = useFormatters();
  const { background, text } = STATUS_COLORS[status];
  return (
    <View className="rounded-full px-2.5 py-1" style={{ backgroundColor: colors[background] }}>
      <Text
        maxFontSizeMultiplier={1.5}
        className="text-xs font-bold"
        style={{ color: colors[text] }}
      >
        {formatStatus(status, fulfilment)}
      </Text>
    </View>
  );
}
