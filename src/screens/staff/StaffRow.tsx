import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ProBadge } from '../pro/ProBadge';

/** The Settings row that opens Staff. */
export function StaffRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="people-outline"
      tone="approval"
      title={t('staff.title')}
      subtitle={t('staff.rowSubtitle')}
      trailing={<ProBadge />}
      onPress={() => navigation.navigate('Staff')}
    />
  );
}
