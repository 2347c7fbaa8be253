import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useServices } from '../../services/useServices';
import { ProBadge } from '../pro/ProBadge';
import { STATE_STYLES } from './stateStyles';
import { useStatusDetail } from './useStatusDetail';
import { useSyncStatus } from './useSyncStatus';

/** A row of Settings. It renders nothing on Android. */
export function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus().data;
  const detail = useStatusDetail(status);
  if (!useServices().cloudStorage.isSupported) return null;

  const state = status?.state ?? 'off';
  const isDetailEnough = state === 'synced' || state === 'syncing';
  return (
    <ListRow
      {...STATE_STYLES[state]}
      title={t('sync.title')}
      subtitle={isDetailEnough ? detail : status && t(`sync.state.${state}.title`)}
      trailing={<ProBadge />}
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}
