import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import type { SyncStatus } from '../../domain/cloudSync';
import { useHasPro } from '../../hooks/useHasPro';
import { Footnote } from '../backup/Footnote';
import { ProGate } from '../pro/ProGate';
import { SyncStatusCard } from './SyncStatusCard';
import { useSyncActions } from './useSyncActions';
import { useSyncStatus } from './useSyncStatus';

export function CloudSyncScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('sync.title')} />}>
      <QueryBoundary query={useSyncStatus()}>
        {(status) => <SyncSettings status={status} />}
      </QueryBoundary>
    </Screen>
  );
}

function SyncSettings({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const actions = useSyncActions();
  const isOn = status.state !== 'off';
  const hasCloudCopy = status.hasCloudCopy || actions.hasFoundOtherShop;
  const isAccountReachable = status.state !== 'signed_out' && status.state !== 'account_changed';

  const settings = (
    <>
      {actions.errorMessage && (
        <Banner icon="alert-circle-outline" tone="danger" message={actions.errorMessage} />
      )}
      <SyncStatusCard status={status} actions={actions} />
      <RowGroup>
        <SwitchRow
          icon="cloud-outline"
          title={t('sync.toggle')}
          isOn={isOn}
          isDisabled={actions.isBusy || (!isOn && !hasPro)}
          onChange={(isTurnedOn) => (isTurnedOn ? actions.turnOn() : actions.turnOff())}
        />
        {hasCloudCopy && isAccountReachable && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('sync.remove')}
            trailing={null}
            onPress={actions.removeCopy}
          />
        )}
      </RowGroup>
      {status.numberSuffix !== '' && (
        <Footnote
          icon="pricetag-outline"
          text={t('sync.suffixNote', { suffix: status.numberSuffix })}
        />
      )}
      <Footnote icon="lock-closed-outline" text={t('sync.privacy')} />
    </>
  );
  // After a lapse the owner can still turn sync off and remove the iCloud copy.
  return isOn || hasCloudCopy ? settings : <ProGate feature="sync">{settings}</ProGate>;
}
