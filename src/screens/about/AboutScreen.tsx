import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge, type BadgeTone } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import type { about } from '../../i18n/messages/about';
import type { AppInfo } from '../../services/diagnostics';
import { useServices } from '../../services/useServices';
import { FEATURE_STYLES } from '../pro/featureStyles';

interface PrivacyTopic {
  name: keyof typeof about.en.topics;
  icon: IconName;
  tone: BadgeTone;
  /** Absent for a topic that applies to both platforms. */
  platform?: AppInfo['platform'];
}

const TOPICS: PrivacyTopic[] = [
  { name: 'sharing', icon: 'share-outline', tone: 'accent' },
  { name: 'staff', ...FEATURE_STYLES.staff },
  { name: 'sync', ...FEATURE_STYLES.sync, platform: 'ios' },
  { name: 'analytics', icon: 'pulse-outline', tone: 'due' },
  { name: 'recognition', icon: 'scan-outline', tone: 'paid' },
  { name: 'purchases', icon: 'card-outline', tone: 'warning', platform: 'ios' },
  { name: 'iosBackup', icon: 'phone-portrait-outline', tone: 'neutral', platform: 'ios' },
  { name: 'androidBackup', icon: 'phone-portrait-outline', tone: 'neutral', platform: 'android' },
];

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const topics = TOPICS.filter(({ platform }) => !platform || platform === appInfo.platform);
  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3.5">
          <View className="h-14 w-14 items-center justify-center rounded-2xl bg-accent">
            <BrandMark size={38} />
          </View>
          <View className="flex-1">
            <Text className="text-lg font-bold text-ink">{t('about.appName')}</Text>
            <Text className="text-sm text-muted">
              {t('about.version', { version: appInfo.version })}
            </Text>
          </View>
        </View>
        <Text className="text-base text-ink-soft">{t('about.introduction')}</Text>
      </Card>
      <Section title={t('about.topicsTitle')}>
        <View className="gap-3">
          {topics.map(({ name, icon, tone }) => (
            <Card key={name} className="gap-3">
              <View className="flex-row items-center gap-3">
                <IconBadge icon={icon} tone={tone} />
                <View className="flex-1">
                  <Text role="heading" className="text-base font-bold text-ink">
                    {t(`about.topics.${name}.title`)}
                  </Text>
                  <Text className="text-sm text-muted">{t(`about.topics.${name}.condition`)}</Text>
                </View>
              </View>
              <Text className="text-sm text-ink-soft">{t(`about.topics.${name}.text`)}</Text>
            </Card>
          ))}
        </View>
      </Section>
    </Screen>
  );
}
