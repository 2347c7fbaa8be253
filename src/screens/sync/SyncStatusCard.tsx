import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { LabelledAction } from '../../components/Section';
import type { SyncStatus } from '../../domain/cloudSync';
import { useHasPro } from '../../hooks/useHasPro';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useRunSyncMutation } from '../../store/cloudSync';
import { PercentBar } from '../backup/PercentBar';
import { StatusCard } from '../backup/StatusCard';
import { STATE_STYLES } from './stateStyles';
import { useStatusDetail } from './useStatusDetail';
import type { SyncActions } from './useSyncActions';

interface SyncStatusCardProps {
  status: SyncStatus;
  actions: SyncActions;
}

export function SyncStatusCard({ status, actions }: SyncStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { linkOpener } = useServices();
  const hasPro = useHasPro();
  const [runSync, { isLoading: isRunning }] = useRunSyncMutation();
  const { state, progress, otherShop } = status;
  const title = t(`sync.state.${state}.title`);

  function getAction(): LabelledAction | null {
    if (!hasPro) return { label: t('pro.seePlans'), onPress: () => navigation.navigate('Plans') };
    if (state === 'off') return null;
    if (state === 'account_changed')
      return { label: t('sync.useAccount'), onPress: actions.turnOn };
    if (state === 'other_shop' && otherShop) {
      const onPress = (): Promise<void> => actions.combineShops(otherShop);
      return { label: t('backup.otherShop.combine'), onPress };
    }
    if (state === 'signed_out' || state === 'storage_full') {
      const onPress = (): Promise<boolean> =>
        toast.runOrShowError(linkOpener.openAppSettings, t('common.linkFailed'));
      return { label: t('common.openSettings'), onPress };
    }
    return { label: t('sync.syncNow'), onPress: () => runSync() };
  }

  const action = getAction();
  return (
    <StatusCard
      {...STATE_STYLES[state]}
      title={title}
      subtitle={useStatusDetail(status)}
      message={t(`sync.state.${state}.message`)}
    >
      {state !== 'off' && progress !== null && <PercentBar fraction={progress} label={title} />}
      {action && (
        <Button {...action} variant="tinted" size="medium" isBusy={isRunning || actions.isBusy} />
      )}
    </StatusCard>
  );
}
