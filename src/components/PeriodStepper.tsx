import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { shiftPeriod, type Period } from '../domain/period';
import { useFormatters } from '../hooks/useFormatters';
import { formatPeriod } from '../i18n/formatPeriod';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodStepper({ period, onChange }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t(`stats.previous.${period.unit}`)}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Text
        role="heading"
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        className="flex-1 text-center text-base font-bold text-ink"
      >
        {formatPeriod(period, t, formatters)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t(`stats.next.${period.unit}`)}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}
