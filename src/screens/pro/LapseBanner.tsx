import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { LAPSE_NOTICE_SETTING } from '../../domain/entitlement';
import { useToast } from '../../hooks/useToast';
import { useDeviceSetting } from '../../store/deviceSettings';

export function LapseBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [isDue, setIsDue] = useDeviceSetting(LAPSE_NOTICE_SETTING);
  if (!isDue) return null;
  return (
    <Banner
      icon="pause-circle-outline"
      title={t('pro.lapse.title')}
      message={t('pro.lapse.message')}
      action={{ label: t('pro.lapse.action'), onPress: () => navigation.navigate('Plans') }}
      onDismiss={() => toast.runOrShowError(() => setIsDue(false))}
    />
  );
}
