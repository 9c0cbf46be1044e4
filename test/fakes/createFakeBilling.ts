import type { Billing, PurchaseResult, StorePurchase } from '../../src/services/Billing';

export const STORE_PURCHASE: StorePurchase = { id: '1', store: 'apple', proof: 'signed-proof' };

/** A store in which every purchase succeeds and nothing was bought before. */
export function createFakeBilling() {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const billing = {
    storeName: 'the App Store',
    getPlans: jest.fn<ReturnType<Billing['getPlans']>, []>(async () => [
      { plan: 'monthly', displayPrice: '€5.99', price: 5.99 },
      { plan: 'yearly', displayPrice: '€39.99', price: 39.99 },
    ]),
    purchase: jest.fn(async (): Promise<PurchaseResult> => ({
      status: 'purchased',
      purchase: STORE_PURCHASE,
    })),
    restore: jest.fn(async (): Promise<StorePurchase[]> => []),
    finish: jest.fn(async () => undefined),
    openSubscriptionPage: jest.fn(async () => undefined),
    onEntitlementChange(listener: (purchase: StorePurchase) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  } satisfies Billing;
  const reportPurchase = () => listeners.forEach((listener) => listener(STORE_PURCHASE));
  return { ...billing, reportPurchase };
}
