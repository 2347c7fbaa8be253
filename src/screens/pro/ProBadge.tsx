import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useHasPro } from '../../hooks/useHasPro';

/** The `trailing` part of a row that opens a Pro feature: a chevron, after a label while locked. */
export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {useHasPro() === false && (
        <View className="rounded-full bg-accent-soft px-2.5 py-1">
          <Text maxFontSizeMultiplier={1.4} className="text-xs font-bold text-accent-strong">
            {t('pro.badge')}
          </Text>
        </View>
      )}
      <Icon name="chevron-forward" size={18} color="muted" />
    </>
  );
}
