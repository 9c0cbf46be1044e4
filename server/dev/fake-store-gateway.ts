import { z } from 'zod';
import { parseStorePayload } from '../src/modules/billing/parse-store-payload.js';
import {
  InvalidPurchaseError,
  PAID_PLANS,
  type Store,
  type StoreGateway,
  type VerifiedPurchase,
} from '../src/modules/billing/store-gateway.js';

const fakeProofSchema = z.object({
  subscriptionId: z.string(),
  accountId: z.string(),
  plan: z.enum(PAID_PLANS),
  periodStartedAt: z.coerce.date(),
  expiresAt: z.coerce.date(),
});

/** Accepts the proofs of the app's fake store, which are unsigned query strings. */
export class FakeStoreGateway implements StoreGateway {
  constructor(private readonly store: Store) {}

  verifyPurchase(proof: string): Promise<VerifiedPurchase> {
    return Promise.resolve({
      ...parseStorePayload(fakeProofSchema, Object.fromEntries(new URLSearchParams(proof))),
      store: this.store,
      reportedAt: new Date(),
      replacedSubscriptionId: null,
      needsAcknowledgement: false,
    });
  }

  verifyNotification(): Promise<never> {
    return Promise.reject(new InvalidPurchaseError('the fake store sends no notifications'));
  }

  async acknowledgePurchase(): Promise<void> {}
}
