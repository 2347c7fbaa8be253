import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { MUTED_REMINDERS_SETTING } from '../../domain/reminders/reminder';
import { useDeviceSetting } from '../../store/deviceSettings';
import { useLeadTimeLabel } from './useLeadTimeLabel';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mutedTypes] = useDeviceSetting(MUTED_REMINDERS_SETTING);
  const leadTimeLabel = useLeadTimeLabel();
  return (
    <ListRow
      icon="notifications-outline"
      tone="warning"
      title={t('reminders.title')}
      subtitle={mutedTypes?.includes('before_delivery') ? t('reminders.off') : leadTimeLabel}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
