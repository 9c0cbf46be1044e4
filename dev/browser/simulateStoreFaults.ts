import type { Billing } from '../../src/services/Billing';
import { PREVIEW_SETTINGS } from './previewSettings';

export type StoreFault = 'loading' | 'unavailable' | 'pending' | 'declined';

function hasFault(fault: StoreFault): boolean {
  return localStorage.getItem(PREVIEW_SETTINGS.storeFault) === fault;
}

/** Makes `billing` follow the preview's `storeFault` setting. */
export function simulateStoreFaults(billing: Billing): Billing {
  return {
    storeName: billing.storeName,
    async getPlans() {
      if (hasFault('loading')) return new Promise(() => undefined);
      return hasFault('unavailable') ? [] : billing.getPlans();
    },
    async purchase(plan, accountId) {
      if (hasFault('declined')) throw new Error('The test store declined the payment');
      return hasFault('pending') ? { status: 'pending' } : billing.purchase(plan, accountId);
    },
    restore: () => billing.restore(),
    finish: (purchase) => billing.finish(purchase),
    onEntitlementChange: (listener) => billing.onEntitlementChange(listener),
    openSubscriptionPage: () => billing.openSubscriptionPage(),
  };
}
