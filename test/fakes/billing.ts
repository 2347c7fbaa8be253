import moment from 'moment';

import type { Entitlement, PlanId } from '../../src/domain/entitlement';
import type { Billing, Plan, PurchaseOutcome } from '../../src/services/billing';
import type { Clock } from '../../src/services/device';
import { createEmitter } from './emitter';

export interface FakeBilling extends Billing {
  plans: Plan[];
  isReachable: boolean;
  purchaseOutcome: PurchaseOutcome | 'failed';
  /** A purchase on the account that this device learns of only through `restore`. */
  restorablePlanId: PlanId | null;
  managementOpenCount: number;
  /** Starts a plan now, or ends Pro with null, as a change outside the app does. */
  setPlan(planId: PlanId | null): void;
}

const SAMPLE_PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '99.000đ', price: 99_000 },
  { id: 'yearly', displayPrice: '799.000đ', price: 799_000 },
  { id: 'lifetime', displayPrice: '1.999.000đ', price: 1_999_000 },
];

function getExpiry(planId: PlanId, now: number): number | null {
  if (planId === 'lifetime') return null;
  return moment(now)
    .add(1, planId === 'monthly' ? 'month' : 'year')
    .valueOf();
}

/** Its subscriptions do not renew. Like StoreKit, it answers `entitlement` while unreachable. */
export function createFakeBilling(clock: Clock): FakeBilling {
  const changes = createEmitter();
  let current: Entitlement | null = null;

  function assertReachable(): void {
    if (!billing.isReachable) throw new Error('The store is unreachable.');
  }

  const billing: FakeBilling = {
    plans: SAMPLE_PLANS,
    isReachable: true,
    purchaseOutcome: 'purchased',
    restorablePlanId: null,
    managementOpenCount: 0,
    subscribe: changes.subscribe,
    setPlan(planId) {
      current = planId && { planId, expiresAt: getExpiry(planId, clock.getTime()) };
      changes.emit();
    },
    async getPlans() {
      assertReachable();
      return billing.plans;
    },
    async purchase(planId) {
      assertReachable();
      if (billing.purchaseOutcome === 'failed') throw new Error('The payment was declined.');
      if (billing.purchaseOutcome === 'purchased') billing.setPlan(planId);
      return billing.purchaseOutcome;
    },
    async restore() {
      assertReachable();
      if (billing.restorablePlanId) billing.setPlan(billing.restorablePlanId);
      return 'completed';
    },
    entitlement: async () => (clock.getTime() < (current?.expiresAt ?? Infinity) ? current : null),
    openSubscriptionManagement: async () => void billing.managementOpenCount++,
  };
  return billing;
}
