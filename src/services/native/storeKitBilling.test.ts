import type { StoreKitModule } from '../../../modules/store-kit';
import type { Billing } from '../billing';
import { createStoreKitBilling } from './storeKitBilling';

function createBilling(overrides: Partial<StoreKitModule>): Billing {
  return createStoreKitBilling({
    getProducts: async () => [],
    purchaseProduct: async () => 'cancelled',
    syncPurchases: async () => 'completed',
    getCurrentTransactions: async () => [],
    showManageSubscriptions: async () => undefined,
    addListener: () => ({ remove: () => undefined }),
    ...overrides,
  });
}

test('lists the plans on sale from shortest to longest, at the prices of the store', async () => {
  const billing = createBilling({
    getProducts: async () => [
      { productId: 'app.posybook.pro.lifetime', displayPrice: '$79.99', price: 79.99 },
      { productId: 'app.posybook.pro.monthly', displayPrice: '$3.99', price: 3.99 },
    ],
  });
  expect(await billing.getPlans()).toEqual([
    { id: 'monthly', displayPrice: '$3.99', price: 3.99 },
    { id: 'lifetime', displayPrice: '$79.99', price: 79.99 },
  ]);
});

test('prefers the lifetime plan to a running subscription', async () => {
  const billing = createBilling({
    getCurrentTransactions: async () => [
      { productId: 'app.posybook.pro.lifetime' },
      { productId: 'app.posybook.pro.yearly', expiresAt: 2_000_000_000_000 },
    ],
  });
  expect(await billing.entitlement()).toEqual({ planId: 'lifetime', expiresAt: null });
});

test('grants nothing for an unknown product', async () => {
  const billing = createBilling({
    getCurrentTransactions: async () => [{ productId: 'app.posybook.tip' }],
  });
  expect(await billing.entitlement()).toBeNull();
});
