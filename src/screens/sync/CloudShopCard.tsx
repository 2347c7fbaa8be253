import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useDiscoverCloudShopQuery, useEnableSyncMutation } from '../../store/cloudSync';
import { StatusCard } from '../backup/StatusCard';

/** iCloud can take a while to list a new install's files. */
const DISCOVERY_INTERVAL_MS = 5000;

/** Offers the shop that another device keeps in iCloud during onboarding. Hidden until found. */
export function CloudShopCard(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { cloudStorage } = useServices();
  const [enableSync, { isLoading }] = useEnableSyncMutation();
  const { data: shop } = useDiscoverCloudShopQuery(undefined, {
    skip: !cloudStorage.isSupported,
    pollingInterval: DISCOVERY_INTERVAL_MS,
  });
  if (!shop) return null;
  return (
    <StatusCard
      icon="cloud-done-outline"
      tone="paid"
      title={String(shop.record.fields.name)}
      subtitle={t('sync.foundShop')}
    >
      <Button
        label={t('sync.adoptShop')}
        variant="dark"
        size="medium"
        isBusy={isLoading}
        onPress={() => toast.runOrShowError(() => enableSync(shop).unwrap(), t('sync.failed'))}
      />
    </StatusCard>
  );
}
