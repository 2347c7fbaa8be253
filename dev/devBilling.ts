import { Platform } from 'react-native';

import { PLAN_IDS } from '../src/domain/entitlement';
import type { Clock } from '../src/services/device';
import { createFakeBilling, type FakeBilling } from '../test/fakes/billing';

const PLAN_STORAGE_KEY = 'posybook.dev.planId';

/** In the browser the plan survives a reload, which would otherwise end Pro. */
export function createDevBilling(clock: Clock): FakeBilling {
  const billing = createFakeBilling(clock);
  if (Platform.OS !== 'web') return billing;

  const storedPlanId = localStorage.getItem(PLAN_STORAGE_KEY);
  billing.setPlan(PLAN_IDS.find((planId) => planId === storedPlanId) ?? null);
  billing.subscribe(async () => {
    const entitlement = await billing.entitlement();
    localStorage.setItem(PLAN_STORAGE_KEY, entitlement?.planId ?? '');
  });
  return billing;
}
