import type { Entitlement, PlanId } from '../domain/entitlement';
import type { Unsubscribe } from './device';

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the currency of the buyer's account. */
  displayPrice: string;
  /** The same price in major units, for comparing plans. */
  price: number;
}

/** `pending` awaits an approval or a bank's confirmation, and `subscribe` reports its result. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The app store. Each method rejects when the store fails or is unreachable. */
export interface Billing {
  /** Returns an empty list where Pro is not on sale. */
  getPlans(): Promise<Plan[]>;
  purchase(id: PlanId): Promise<PurchaseOutcome>;
  /** Loads the account's purchases again. The store may ask the user to sign in. */
  restore(): Promise<'completed' | 'cancelled'>;
  /** Reads the store's record on the device, which is out of date while the device is offline. */
  entitlement(): Promise<Entitlement | null>;
  openSubscriptionManagement(): Promise<void>;
  /** Calls `listener` after a renewal, a refund or a purchase that completes outside the app. */
  subscribe(listener: () => void): Unsubscribe;
}
