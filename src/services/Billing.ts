import type { components } from '../generated/api';

export type PaidPlan = 'monthly' | 'yearly';

export interface StorePlan {
  plan: PaidPlan;
  /** In the store's currency and format. */
  displayPrice: string;
  /** In the store's currency. Only for comparing the plans. */
  price: number;
}

/** Evidence of a purchase. It grants nothing until the server has verified it. */
export type StorePurchase = components['schemas']['PurchaseProof'] & { id: string };

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'cancelled' }
  /** The payment awaits approval. It arrives through `onEntitlementChange`. */
  | { status: 'pending' };

/** The App Store or Google Play. */
export interface Billing {
  /** As in "Billed through …". */
  storeName: string;
  /** Empty when this device cannot buy. */
  getPlans(): Promise<StorePlan[]>;
  /** Buys `plan`, or changes to it. The store records `accountId` with the purchase. */
  purchase(plan: PaidPlan, accountId: string): Promise<PurchaseResult>;
  /** Returns the store account's subscriptions. It may ask the user to sign in to the store. */
  restore(): Promise<StorePurchase[]>;
  /** Tells the store that the server has recorded `purchase`. */
  finish(purchase: StorePurchase): Promise<void>;
  /**
   * Reports renewals, approved payments and purchases that were interrupted before `finish`.
   * A purchase may be reported more than once. Returns the function that unsubscribes.
   */
  onEntitlementChange(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionPage(): Promise<void>;
}
