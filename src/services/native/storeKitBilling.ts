import type { StoreKitModule } from '../../../modules/store-kit';
import { PLAN_IDS, type Entitlement, type PlanId } from '../../domain/entitlement';
import type { Billing } from '../billing';

/** As registered in App Store Connect. The two subscriptions share one subscription group. */
const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.posybook.pro.monthly',
  yearly: 'app.posybook.pro.yearly',
  lifetime: 'app.posybook.pro.lifetime',
};

export function createStoreKitBilling(storeKit: StoreKitModule): Billing {
  return {
    async getPlans() {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return PLAN_IDS.flatMap((id) => {
        const product = products.find(({ productId }) => productId === PRODUCT_IDS[id]);
        return product ? { id, displayPrice: product.displayPrice, price: product.price } : [];
      });
    },
    purchase: (id) => storeKit.purchaseProduct(PRODUCT_IDS[id]),
    restore: () => storeKit.syncPurchases(),
    async entitlement() {
      let longest: Entitlement | null = null;
      for (const { productId, expiresAt = null } of await storeKit.getCurrentTransactions()) {
        const planId = PLAN_IDS.find((id) => PRODUCT_IDS[id] === productId);
        const isLonger = !longest || (expiresAt ?? Infinity) > (longest.expiresAt ?? Infinity);
        if (planId && isLonger) longest = { planId, expiresAt };
      }
      return longest;
    },
    openSubscriptionManagement: () => storeKit.showManageSubscriptions(),
    subscribe(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
