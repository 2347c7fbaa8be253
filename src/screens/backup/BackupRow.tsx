import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useLastBackup } from './useLastBackup';

/** A row of Settings. */
export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="archive-outline"
      tone="transit"
      title={t('backup.title')}
      subtitle={useLastBackup()?.ageText}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
