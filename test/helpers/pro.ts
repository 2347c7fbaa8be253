import type { Database } from '../../src/db/database';
import { writeSetting } from '../../src/db/deviceSettings';
import { saveEntitlement } from '../../src/db/entitlement';
import { APP_LOCK_SETTING } from '../../src/domain/appLock';
import type { PlanId } from '../../src/domain/entitlement';
import type { FakeBilling } from '../fakes/billing';

interface ProContext {
  database: Database;
  services: { billing: FakeBilling };
}

async function setPlan({ database, services }: ProContext, planId: PlanId | null): Promise<void> {
  services.billing.setPlan(planId);
  const entitlement = await services.billing.entitlement();
  await database.write((transaction) => saveEntitlement(transaction, entitlement));
}

/** Buys a plan in the fake store and stores the entitlement. Usable as `prepare`. */
export function grantPro(context: ProContext, planId: PlanId = 'yearly'): Promise<void> {
  return setPlan(context, planId);
}

export function revokePro(context: ProContext): Promise<void> {
  return setPlan(context, null);
}

/** Grants Pro and turns app lock on. Usable as `prepare`. */
export async function enableAppLock(context: ProContext): Promise<void> {
  await grantPro(context);
  await context.database.write((transaction) => writeSetting(transaction, APP_LOCK_SETTING, 'on'));
}
