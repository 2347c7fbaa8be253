import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { StoreOutcome } from './usePurchaseActions';

const OUTCOME_STYLES: Record<StoreOutcome, Pick<ComponentProps<typeof Banner>, 'icon' | 'tone'>> = {
  purchased: { icon: 'checkmark-circle-outline', tone: 'info' },
  restored: { icon: 'checkmark-circle-outline', tone: 'info' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  cancelled: { icon: 'information-circle-outline', tone: 'info' },
  nothingToRestore: { icon: 'information-circle-outline', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  restoreFailed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function OutcomeBanner({ outcome }: { outcome: StoreOutcome }): ReactNode {
  const { t } = useTranslation();
  return <Banner {...OUTCOME_STYLES[outcome]} message={t(`pro.outcomes.${outcome}`)} />;
}
