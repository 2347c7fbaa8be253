import { Platform } from 'react-native';

import { loadStoreKitModule } from '../../../modules/store-kit';
import type { Billing } from '../billing';
import { createStoreKitBilling } from './storeKitBilling';

function rejectUnsupportedCall(): Promise<never> {
  return Promise.reject(new Error(`Billing is not supported on ${Platform.OS}.`));
}

/** Google Play sells only through the Play Billing Library, which the app does not include. */
const UNSUPPORTED_BILLING: Billing = {
  getPlans: async () => [],
  entitlement: async () => null,
  purchase: rejectUnsupportedCall,
  restore: rejectUnsupportedCall,
  openSubscriptionManagement: rejectUnsupportedCall,
  subscribe: () => () => undefined,
};

export function createBilling(): Billing {
  return Platform.OS === 'ios' ? createStoreKitBilling(loadStoreKitModule()) : UNSUPPORTED_BILLING;
}
