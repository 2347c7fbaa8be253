import { readSetting } from '../db/deviceSettings';
import { readHasPro, saveEntitlement } from '../db/entitlement';
import { ENTITLEMENT_SETTING, type Entitlement, type PlanId } from '../domain/entitlement';
import type { Billing, PurchaseOutcome } from '../services/billing';
import type { Unsubscribe } from '../services/device';
import { defineServiceMutation, defineServiceQuery, serviceApi } from './api';
import type { AppContext } from './appContext';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled';

export const {
  useGetPlansQuery,
  usePurchasePlanMutation,
  useRestorePurchasesMutation,
  useManageSubscriptionMutation,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPlans: defineServiceQuery(build, ({ services }) => services.billing.getPlans()),
    purchasePlan: defineServiceMutation(build, purchasePlan),
    restorePurchases: defineServiceMutation(build, restorePurchases),
    manageSubscription: defineServiceMutation(build, async (context) => {
      await context.services.billing.openSubscriptionManagement();
      await refreshEntitlement(context);
    }),
  }),
});

/** Stores the store's answer. Without one, the last known entitlement lasts until it runs out. */
export async function refreshEntitlement({ database, services }: AppContext): Promise<void> {
  const stored = await database.read((reader) => readSetting(reader, ENTITLEMENT_SETTING));
  const answer = await fetchEntitlement(services.billing, stored).catch(() => undefined);
  await database.write(async (transaction) => {
    const latest = await readSetting(transaction, ENTITLEMENT_SETTING);
    // A purchase can complete while a slow check is still waiting for the store.
    const isOutdated = latest?.planId !== stored?.planId || latest?.expiresAt !== stored?.expiresAt;
    await saveEntitlement(
      transaction,
      answer === undefined || (isOutdated && !answer) ? latest : answer,
    );
  });
}

/** Refreshes at launch, on each return to the foreground and after each change in the store. */
export function startEntitlementUpdates(context: AppContext): Unsubscribe {
  const { appStateMonitor, billing } = context.services;
  function requestRefresh(): void {
    // A failed write leaves the stored entitlement as it was, and the next refresh repeats it.
    refreshEntitlement(context).catch(() => undefined);
  }
  requestRefresh();
  const stopBillingUpdates = billing.subscribe(requestRefresh);
  const stopAppStateUpdates = appStateMonitor.subscribe((state) => {
    if (state === 'active') requestRefresh();
  });
  return () => {
    stopBillingUpdates();
    stopAppStateUpdates();
  };
}

async function fetchEntitlement(
  billing: Billing,
  stored: Entitlement | null,
): Promise<Entitlement | null> {
  const current = await billing.entitlement();
  // An offline device has not seen the renewal, so a lapse counts only if the store is reachable.
  if (stored && !current) await billing.getPlans();
  return current;
}

async function refreshHasPro(context: AppContext): Promise<boolean> {
  await refreshEntitlement(context);
  return context.database.read((reader) => readHasPro(reader, context.services.clock.getTime()));
}

async function purchasePlan(context: AppContext, planId: PlanId): Promise<PurchaseOutcome> {
  const outcome = await context.services.billing.purchase(planId);
  if (outcome !== 'purchased') return outcome;
  return (await refreshHasPro(context)) ? 'purchased' : 'pending';
}

async function restorePurchases(context: AppContext): Promise<RestoreOutcome> {
  if ((await context.services.billing.restore()) === 'cancelled') return 'cancelled';
  return (await refreshHasPro(context)) ? 'restored' : 'nothingToRestore';
}
