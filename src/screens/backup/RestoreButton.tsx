import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/TextButton';

/** The way into Restore from onboarding. */
export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      icon="archive-outline"
      label={t('backup.restore.entry')}
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
