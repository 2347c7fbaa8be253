import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import type { CustomerSummary } from '../../domain/customer';
import { formatPhone } from '../../domain/phone';
import { useFormatters } from '../../hooks/useFormatters';

interface CustomerRowProps {
  customer: CustomerSummary;
  isFirst: boolean;
  isLast: boolean;
  onPress: (customer: CustomerSummary) => void;
}

/** The rows of a virtualised list cannot share a `Card`, so each draws its part of one. */
export const CustomerRow = memo(function CustomerRow({
  customer,
  isFirst,
  isLast,
  onPress,
}: CustomerRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const orderCountText = t('common.orderCount', { count: customer.orderCount });
  return (
    <Pressable
      role="button"
      onPress={() => onPress(customer)}
      className={`flex-row items-center gap-3 border-x border-t border-fill bg-surface px-4 py-3 active:bg-canvas ${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl border-b' : ''}`}
    >
      <Avatar name={customer.name} />
      <View className="flex-1">
        <Text
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.5}
          className="text-base font-bold text-ink"
        >
          {customer.name}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text className="text-sm text-muted">
            {customer.phone ? `${formatPhone(customer.phone)} · ${orderCountText}` : orderCountText}
          </Text>
          {customer.outstandingAmount > 0 && (
            <Text maxFontSizeMultiplier={1.4} className="text-sm font-semibold text-due">
              {t('common.owes', { amount: formatMoney(customer.outstandingAmount) })}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
});
