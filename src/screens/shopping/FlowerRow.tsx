import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { formatFlowerName } from '../../domain/flowers';
import { formatCount } from '../../domain/money';
import { countMissingStems, isRowBought, type ShoppingRow } from '../../domain/shopping';
import { useFormatters } from '../../hooks/useFormatters';
import { getFlowerSwatch } from '../../theme/flowerColors';
import { formatRowTitle } from './shoppingText';

interface FlowerRowProps {
  row: ShoppingRow;
  onToggle: (row: ShoppingRow) => void;
  onShowOrders: (row: ShoppingRow) => void;
}

export function FlowerRow({ row, onToggle, onShowOrders }: FlowerRowProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const name = formatFlowerName(row.name, language);
  const isBought = isRowBought(row);
  const hasShortfall = !isBought && row.boughtStems > 0;
  const detail = hasShortfall
    ? t('shopping.shortfall', {
        boughtStems: formatCount(row.boughtStems, language),
        missingStems: formatCount(countMissingStems(row), language),
      })
    : t('common.orderCount', { count: Object.keys(row.stemsByOrderId).length });

  return (
    <View className="flex-row border-t border-fill">
      <Pressable
        role="checkbox"
        aria-checked={isBought}
        aria-label={`${name} ${row.stems}`}
        accessibilityHint={detail}
        onPress={() => onToggle(row)}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-4 active:opacity-60"
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-lg border-[1.5px] ${isBought ? 'border-accent bg-accent' : 'border-muted bg-surface'}`}
        >
          {isBought && <Icon name="checkmark" size={16} color="surface" />}
        </View>
        <View
          className="h-3 w-3 rounded-full"
          style={{ backgroundColor: getFlowerSwatch(row.name) }}
        />
        <View className="flex-1">
          <Text
            className={`text-base font-semibold ${isBought ? 'text-muted line-through' : 'text-ink'}`}
          >
            {formatRowTitle(row, language)}
          </Text>
          <Text className={`text-xs ${hasShortfall ? 'font-semibold text-due' : 'text-muted'}`}>
            {detail}
          </Text>
        </View>
        <Text
          maxFontSizeMultiplier={1.5}
          className={`text-lg font-bold ${isBought ? 'text-muted' : 'text-ink'}`}
        >
          {formatCount(row.stems, language)}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('shopping.showOrders', { name })}
        onPress={() => onShowOrders(row)}
        className="w-11 items-center justify-center active:opacity-50"
      >
        <Icon name="chevron-forward" size={18} color="muted" />
      </Pressable>
    </View>
  );
}
