import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider';
import type { CloudShop } from '../../domain/cloudSync';
import { useToast } from '../../hooks/useToast';
import {
  useCombineWithCloudShopMutation,
  useDisableSyncMutation,
  useEnableSyncMutation,
  useLazyDiscoverCloudShopQuery,
  useRemoveCloudCopyMutation,
} from '../../store/cloudSync';
import { useCombineConfirmation } from '../backup/useCombineConfirmation';

export interface SyncActions {
  isBusy: boolean;
  /** Why the last action did not go through. */
  errorMessage: string | null;
  /** Whether turning sync on found another shop, which the owner may want to remove. */
  hasFoundOtherShop: boolean;
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  combineShops(shop: CloudShop): Promise<void>;
  removeCopy(): Promise<void>;
}

export function useSyncActions(): SyncActions {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const confirmCombining = useCombineConfirmation();
  const [discoverShop] = useLazyDiscoverCloudShopQuery();
  const [enableSync] = useEnableSyncMutation();
  const [disableSync] = useDisableSyncMutation();
  const [combineWithCloudShop] = useCombineWithCloudShopMutation();
  const [removeCloudCopy] = useRemoveCloudCopyMutation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [hasFoundOtherShop, setHasFoundOtherShop] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      const { code } = error as { code?: string };
      if (code === 'signed_out') setErrorMessage(t('sync.state.signed_out.message'));
      else
        setErrorMessage(t(code === 'account_changed' ? 'sync.removeNeedsAccount' : 'sync.failed'));
    }
    setIsBusy(false);
  }

  async function acceptShop({ record, relation }: CloudShop): Promise<boolean> {
    if (relation === 'same_shop') return true;
    setHasFoundOtherShop(true);
    const name = String(record.fields.name);
    if (relation === 'other_shop') return confirmCombining(name);
    const currency = String(record.fields.currency);
    setErrorMessage(t('backup.otherShop.currencyMessage', { name, currency }));
    return false;
  }

  async function turnOn(): Promise<void> {
    const shop = await discoverShop().unwrap();
    if (!shop || (await acceptShop(shop))) await enableSync(shop).unwrap();
  }

  async function combineShops(shop: CloudShop): Promise<void> {
    if (await acceptShop(shop)) await combineWithCloudShop(shop).unwrap();
  }

  async function removeCopy(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('sync.removeTitle'),
      message: t('sync.removeMessage'),
      confirmLabel: t('sync.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await removeCloudCopy().unwrap();
      setHasFoundOtherShop(false);
      toast.showMessage(t('sync.removed'));
    });
  }

  return {
    isBusy,
    errorMessage,
    hasFoundOtherShop,
    turnOn: () => runAction(turnOn),
    turnOff: () => runAction(() => disableSync().unwrap()),
    combineShops: (shop) => runAction(() => combineShops(shop)),
    removeCopy,
  };
}
