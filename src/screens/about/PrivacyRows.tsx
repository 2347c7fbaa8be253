import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../hooks/useToast';
import { useGetIsAnalyticsOnQuery, useSwitchAnalyticsMutation } from '../../store/telemetry';

export function AnalyticsRow(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { data: isOn = false } = useGetIsAnalyticsOnQuery();
  const [switchAnalytics] = useSwitchAnalyticsMutation();
  return (
    <SwitchRow
      icon="pulse-outline"
      tone="due"
      title={t('about.analytics')}
      subtitle={t('about.analyticsHint')}
      isOn={isOn}
      onChange={(shouldBeOn) => toast.runOrShowError(() => switchAnalytics(shouldBeOn).unwrap())}
    />
  );
}

export function AboutRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      tone="neutral"
      title={t('about.title')}
      onPress={() => navigation.navigate('About')}
    />
  );
}
