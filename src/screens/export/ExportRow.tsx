import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { FEATURE_STYLES } from '../pro/featureStyles';
import { ProBadge } from '../pro/ProBadge';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...FEATURE_STYLES.export}
      title={t('pro.features.export.title')}
      trailing={<ProBadge />}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
