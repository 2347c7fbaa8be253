import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';

export function PercentBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar fraction={fraction} label={label} />
      </View>
      <Text aria-hidden className="min-w-10 text-right text-sm font-semibold text-ink-soft">
        {Math.round(fraction * 100)}%
      </Text>
    </View>
  );
}
