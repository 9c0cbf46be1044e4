import { addMonths } from 'date-fns/addMonths';

import type {
  Billing,
  PaidPlan,
  PurchaseResult,
  StorePlan,
  StorePurchase,
} from '../src/services/Billing';
import type { Services } from '../src/services/Services';

const SUBSCRIPTION_KEY = 'pleat.fakeStore.subscription';
const MONTH_COUNTS: Record<PaidPlan, number> = { monthly: 1, yearly: 12 };

type FakeStoreServices = Pick<Services, 'clock' | 'cryptography' | 'dialogs' | 'secureStore'>;

/** The proof is a query string that only the dev server accepts. */
function toPurchase(subscription: URLSearchParams): StorePurchase {
  return { id: 'fake', store: 'apple', proof: subscription.toString() };
}

/** A store account on this device. Its subscription page expires the subscription. */
export class FakeBilling implements Billing {
  readonly storeName = 'the test store';
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  constructor(private readonly services: FakeStoreServices) {}

  async getPlans(): Promise<StorePlan[]> {
    return [
      { plan: 'monthly', displayPrice: '€5.99', price: 5.99 },
      { plan: 'yearly', displayPrice: '€39.99', price: 39.99 },
    ];
  }

  async purchase(plan: PaidPlan, accountId: string): Promise<PurchaseResult> {
    const { clock, cryptography, dialogs } = this.services;
    const isConfirmed = await dialogs.confirm({
      title: 'Test store',
      message: `Buy the ${plan} plan? Nothing is charged.`,
      confirmLabel: 'Buy',
    });
    if (!isConfirmed) return { status: 'cancelled' };

    const previous = await this.readSubscription();
    const subscription = new URLSearchParams({
      subscriptionId: previous?.get('subscriptionId') ?? cryptography.createUuid(),
      accountId,
      plan,
      periodStartedAt: clock.now().toISOString(),
      expiresAt: addMonths(clock.now(), MONTH_COUNTS[plan]).toISOString(),
    });
    await this.saveSubscription(subscription);
    return { status: 'purchased', purchase: toPurchase(subscription) };
  }

  async restore(): Promise<StorePurchase[]> {
    const subscription = await this.readSubscription();
    return subscription ? [toPurchase(subscription)] : [];
  }

  async finish(): Promise<void> {}

  onEntitlementChange(listener: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSubscriptionPage(): Promise<void> {
    const subscription = await this.readSubscription();
    const isConfirmed = await this.services.dialogs.confirm({
      title: 'Test store',
      message: subscription ? 'Expire the subscription now?' : 'Nothing was bought on this device.',
      confirmLabel: subscription ? 'Expire' : 'OK',
    });
    if (!subscription || !isConfirmed) return;

    subscription.set('expiresAt', subscription.get('periodStartedAt') ?? '');
    await this.saveSubscription(subscription);
    this.listeners.forEach((listener) => listener(toPurchase(subscription)));
  }

  private async readSubscription(): Promise<URLSearchParams | null> {
    const storedSubscription = await this.services.secureStore.get(SUBSCRIPTION_KEY);
    return storedSubscription ? new URLSearchParams(storedSubscription) : null;
  }

  private saveSubscription(subscription: URLSearchParams): Promise<void> {
    return this.services.secureStore.set(SUBSCRIPTION_KEY, subscription.toString());
  }
}
