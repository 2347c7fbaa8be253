import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { usePlanStatus } from './usePlanStatus';

export function PlanRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = usePlanStatus();
  return (
    <ListRow
      icon="sparkles-outline"
      tone="warning"
      title={t('pro.name')}
      subtitle={status === null ? t('pro.freePlan') : status?.description}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
