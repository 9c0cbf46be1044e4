import { ApiError } from '../../http/api-error.js';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

export const PAID_PLANS = ['monthly', 'yearly'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

/** One billing period of a subscription, as the store reported it at `reportedAt`. */
export interface VerifiedPurchase {
  store: Store;
  /** Apple's originalTransactionId or Google's purchase token. */
  subscriptionId: string;
  plan: PaidPlan;
  periodStartedAt: Date;
  /** Null when the period gives no access: refunded, unpaid, paused or on hold. */
  expiresAt: Date | null;
  reportedAt: Date;
  /** Present when the report includes the renewal state. A null end means no grace period. */
  gracePeriod?: { endsAt: Date | null };
  /** The user id that the app passed to the store with the purchase. */
  accountId: string | null;
  /** The subscription that this one succeeds after a change of plan or a resubscription. */
  replacedSubscriptionId: string | null;
  needsAcknowledgement: boolean;
}

export interface StoreNotification {
  body: unknown;
  authorizationHeader: string | undefined;
}

export interface StoreGateway {
  /** Verifies what the app received from the store. Throws InvalidPurchaseError. */
  verifyPurchase(proof: string): Promise<VerifiedPurchase>;
  /**
   * Returns null for an authentic notification that concerns no subscription.
   * Throws InvalidPurchaseError when the notification is not from the store or not for this app.
   */
  verifyNotification(notification: StoreNotification): Promise<VerifiedPurchase | null>;
  acknowledgePurchase(purchase: VerifiedPurchase): Promise<void>;
}

/** A store that is not configured has no gateway. */
export type StoreGateways = Partial<Record<Store, StoreGateway>>;

/** The input is not authentic. A store that is unreachable throws any other error. */
export class InvalidPurchaseError extends ApiError {
  constructor(detail: string, options?: ErrorOptions) {
    super('invalid_purchase', detail, options);
  }
}
