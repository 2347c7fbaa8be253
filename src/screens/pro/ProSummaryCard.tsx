import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { listProFeatures } from '../../domain/entitlement';
import { useServices } from '../../services/useServices';
import { FEATURE_STYLES } from './featureStyles';

/** What Pro includes on this platform, under a blue heading. */
export function ProSummaryCard({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactNode {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  return (
    <Card isPadded={false}>
      <View className="flex-row items-center gap-3 bg-accent p-4">
        <BrandMark size={44} />
        <View className="flex-1">
          <Text role="heading" className="text-lg font-bold text-surface">
            {title}
          </Text>
          <Text className="text-sm text-surface">{subtitle}</Text>
        </View>
      </View>
      <View className="gap-2.5 px-4 py-3.5">
        {listProFeatures(appInfo.platform).map((feature) => (
          <View key={feature} className="flex-row items-center gap-3">
            <IconBadge {...FEATURE_STYLES[feature]} />
            <View className="flex-1">
              <Text className="text-sm font-semibold text-ink">
                {t(`pro.features.${feature}.title`)}
              </Text>
              <Text className="text-sm text-muted">{t(`pro.features.${feature}.summary`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
