import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '../../domain/entitlement';
import { useToast } from '../../hooks/useToast';
import type { PurchaseOutcome } from '../../services/billing';
import {
  useManageSubscriptionMutation,
  usePurchasePlanMutation,
  useRestorePurchasesMutation,
  type RestoreOutcome,
} from '../../store/billing';

export type StoreOutcome = PurchaseOutcome | RestoreOutcome | 'failed' | 'restoreFailed';

export interface PurchaseActions {
  /** The result of the last purchase or restore. */
  outcome: StoreOutcome | null;
  requestedPlanId: PlanId | undefined;
  isPurchasing: boolean;
  isRestoring: boolean;
  purchasePlan(planId: PlanId): Promise<void>;
  restorePurchases(): Promise<void>;
  manageSubscription(): void;
}

export function usePurchaseActions(): PurchaseActions {
  const { t } = useTranslation();
  const toast = useToast();
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const [purchase, { isLoading: isPurchasing, originalArgs: requestedPlanId }] =
    usePurchasePlanMutation();
  const [restore, { isLoading: isRestoring }] = useRestorePurchasesMutation();
  const [manage] = useManageSubscriptionMutation();
  const isBusy = isPurchasing || isRestoring;

  return {
    outcome,
    requestedPlanId,
    isPurchasing,
    isRestoring,
    async purchasePlan(planId) {
      if (isBusy) return;
      setOutcome(null);
      const { data } = await purchase(planId);
      setOutcome(data ?? 'failed');
    },
    async restorePurchases() {
      if (isBusy) return;
      setOutcome(null);
      const { data } = await restore();
      if (data !== 'cancelled') setOutcome(data ?? 'restoreFailed');
    },
    manageSubscription: () => toast.runOrShowError(() => manage().unwrap(), t('pro.manageFailed')),
  };
}
