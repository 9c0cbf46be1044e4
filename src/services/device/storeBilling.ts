import { requireNativeModule } from 'expo';
import { AppState, Linking, Platform } from 'react-native';

import type { Billing, StorePurchase } from '../Billing';

/** Implemented in modules/billing. */
export interface BillingModule extends Pick<Billing, 'getPlans' | 'purchase' | 'restore'> {
  /** Like `restore`, but never asks the user to sign in. */
  getPurchases(): Promise<StorePurchase[]>;
  finish(purchaseId: string): Promise<void>;
  addListener(
    event: 'onPurchaseUpdated',
    listener: (purchase: StorePurchase) => void,
  ): { remove(): void };
}

const STORE =
  Platform.OS === 'ios'
    ? { name: 'the App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' }
    : {
        name: 'Google Play',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      };

export function createStoreBilling(
  nativeModule: BillingModule = requireNativeModule('Billing'),
): Billing {
  return {
    storeName: STORE.name,
    getPlans: () => nativeModule.getPlans(),
    purchase: (plan, accountId) => nativeModule.purchase(plan, accountId),
    restore: () => nativeModule.restore(),
    finish: (purchase) => nativeModule.finish(purchase.id),
    onEntitlementChange: (listener) => subscribeToPurchases(nativeModule, listener),
    openSubscriptionPage: () => Linking.openURL(STORE.subscriptionsUrl),
  };
}

// The stores send no event for a purchase that completed while the app was not running.
function subscribeToPurchases(
  nativeModule: BillingModule,
  listener: (purchase: StorePurchase) => void,
): () => void {
  let isSubscribed = true;

  async function reportPurchases(): Promise<void> {
    // An unreachable store is asked again the next time the app becomes active.
    const purchases = await nativeModule.getPurchases().catch(() => []);
    if (isSubscribed) purchases.forEach((purchase) => listener(purchase));
  }

  const updates = nativeModule.addListener('onPurchaseUpdated', listener);
  const appStateChanges = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void reportPurchases();
  });
  void reportPurchases();

  return () => {
    isSubscribed = false;
    updates.remove();
    appStateChanges.remove();
  };
}
