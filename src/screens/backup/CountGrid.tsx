import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import type { BookCounts } from '../../domain/backup';

const ROWS = [
  [
    { key: 'orderCount', label: 'backup.orders', icon: 'receipt-outline', tone: 'accent' },
    { key: 'customerCount', label: 'backup.customers', icon: 'people-outline', tone: 'approval' },
  ],
  [
    { key: 'paymentCount', label: 'backup.payments', icon: 'wallet-outline', tone: 'paid' },
    { key: 'photoCount', label: 'backup.photos', icon: 'images-outline', tone: 'due' },
  ],
] as const;

export function CountGrid({ counts }: { counts: BookCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-4">
      {ROWS.map((cells, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {cells.map(({ key, label, icon, tone }) => (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${t(label)}: ${counts[key]}`}
              className="flex-1 flex-row items-center gap-2.5"
            >
              <IconBadge icon={icon} tone={tone} />
              <View className="flex-1">
                <Text maxFontSizeMultiplier={1.4} className="text-lg font-bold text-ink">
                  {counts[key]}
                </Text>
                <Text maxFontSizeMultiplier={1.4} className="text-xs text-muted">
                  {t(label)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
