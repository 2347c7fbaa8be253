import { useTranslation } from 'react-i18next';

import { ENTITLEMENT_SETTING, type PlanId } from '../../domain/entitlement';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasPro } from '../../hooks/useHasPro';
import { useDeviceSetting } from '../../store/deviceSettings';
import { useNow } from '../../store/hooks';

interface PlanStatus {
  planId: PlanId;
  description: string;
}

/** Null without Pro, and undefined until the stored entitlement has been read. */
export function usePlanStatus(): PlanStatus | null | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const hasPro = useHasPro();
  const [entitlement] = useDeviceSetting(ENTITLEMENT_SETTING);
  if (hasPro === undefined) return undefined;
  if (!hasPro || !entitlement) return null;

  const { planId, expiresAt } = entitlement;
  if (expiresAt === null) return { planId, description: t('pro.lifetimeActive') };
  const plan = t(`pro.plans.${planId}.name`);
  const description =
    now < expiresAt
      ? t('pro.paidUntil', { plan, date: formatDate(expiresAt) })
      : t('pro.renewalUnconfirmed', { plan });
  return { planId, description };
}
