import { DAY_MS } from './dates';
import type { DeviceSetting } from './deviceSetting';

export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

/** Every plan unlocks all of these. Everything else, backup included, is free. */
const PRO_FEATURES = ['staff', 'sync', 'appLock', 'export'] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export interface Entitlement {
  planId: PlanId;
  /** The end of the paid period, in epoch milliseconds. Null for the lifetime plan. */
  expiresAt: number | null;
}

/** The store's last answer. */
export const ENTITLEMENT_SETTING: DeviceSetting<Entitlement | null> = {
  key: 'entitlement',
  defaultValue: null,
};

/** True from the moment that Pro lapses until the owner dismisses the notice. */
export const LAPSE_NOTICE_SETTING: DeviceSetting<boolean> = {
  key: 'isLapseNoticeDue',
  defaultValue: false,
};

/**
 * How long a subscription outlasts `expiresAt` while the store cannot confirm its renewal. It equals
 * the App Store's longest billing grace period, during which `expiresAt` is in the past too.
 */
export const RENEWAL_GRACE_MS = 28 * DAY_MS;

/** The only rule that unlocks `PRO_FEATURES`. */
export function hasPro(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement) return false;
  return entitlement.expiresAt === null || now < entitlement.expiresAt + RENEWAL_GRACE_MS;
}

/** Rounds down, so the claim is never too high. Returns null when the yearly plan saves nothing. */
export function computeYearlySavingPercent(
  plans: readonly { id: PlanId; price: number }[],
): number | null {
  const monthly = plans.find((plan) => plan.id === 'monthly');
  const yearly = plans.find((plan) => plan.id === 'yearly');
  if (!monthly || !yearly) return null;
  const percent = Math.floor(100 - (100 * yearly.price) / (12 * monthly.price));
  return percent > 0 ? percent : null;
}

export function listProFeatures(platform: 'ios' | 'android'): ProFeature[] {
  return PRO_FEATURES.filter((feature) => feature !== 'sync' || platform === 'ios');
}
