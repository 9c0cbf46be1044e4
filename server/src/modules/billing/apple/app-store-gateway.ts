import { X509Certificate } from 'node:crypto';
import type { z } from 'zod';
import { parseStorePayload } from '../parse-store-payload.js';
import {
  InvalidPurchaseError,
  type PaidPlan,
  type StoreGateway,
  type StoreNotification,
  type VerifiedPurchase,
} from '../store-gateway.js';
import {
  notificationBodySchema,
  notificationSchema,
  renewalInfoSchema,
  transactionSchema,
} from './app-store.schemas.js';
import { verifySignedData } from './signed-data.js';

const PLANS_BY_PRODUCT_ID = new Map<string, PaidPlan>([
  ['pleat.plus.monthly', 'monthly'],
  ['pleat.plus.yearly', 'yearly'],
]);

export interface AppStoreOptions {
  bundleId: string;
  /** The app's numeric Apple ID in App Store Connect. */
  appAppleId: number;
  rootCertificatePem: string;
  /** Sandbox purchases cost nothing. App Review and TestFlight make them in the release app. */
  acceptsSandbox: boolean;
}

export class AppStoreGateway implements StoreGateway {
  private readonly root: X509Certificate;

  constructor(private readonly options: AppStoreOptions) {
    this.root = new X509Certificate(options.rootCertificatePem);
  }

  async verifyPurchase(signedTransaction: string): Promise<VerifiedPurchase> {
    const transaction = await this.decode(transactionSchema, signedTransaction);
    this.assertBundleId(transaction.bundleId);
    if (transaction.environment === 'Sandbox' && !this.options.acceptsSandbox) {
      throw new InvalidPurchaseError('environment (Sandbox) must be Production');
    }
    const plan = PLANS_BY_PRODUCT_ID.get(transaction.productId);
    if (!plan) throw new InvalidPurchaseError(`productId ${transaction.productId} is unknown`);
    return {
      store: 'apple',
      subscriptionId: transaction.originalTransactionId,
      plan,
      periodStartedAt: transaction.purchaseDate,
      expiresAt: transaction.revocationDate ? null : transaction.expiresDate,
      reportedAt: transaction.signedDate,
      accountId: transaction.appAccountToken ?? null,
      replacedSubscriptionId: null,
      needsAcknowledgement: false,
    };
  }

  // The signed transaction and renewal info hold the whole state, so notificationType is not read.
  async verifyNotification({ body }: StoreNotification): Promise<VerifiedPurchase | null> {
    const { signedPayload } = parseStorePayload(notificationBodySchema, body);
    const { data } = await this.decode(notificationSchema, signedPayload);
    if (!data) return null;
    this.assertBundleId(data.bundleId);
    if (data.environment === 'Production' && data.appAppleId !== this.options.appAppleId) {
      throw new InvalidPurchaseError(
        `appAppleId (${data.appAppleId}) must be ${this.options.appAppleId}`,
      );
    }
    if (!data.signedTransactionInfo) return null;

    const purchase = await this.verifyPurchase(data.signedTransactionInfo);
    if (!data.signedRenewalInfo) return purchase;
    const renewalInfo = await this.decode(renewalInfoSchema, data.signedRenewalInfo);
    return { ...purchase, gracePeriod: { endsAt: renewalInfo.gracePeriodExpiresDate ?? null } };
  }

  /** The App Store has no acknowledgement on the server: the app finishes the transaction. */
  async acknowledgePurchase(): Promise<void> {}

  private async decode<Schema extends z.ZodType>(
    schema: Schema,
    jws: string,
  ): Promise<z.output<Schema>> {
    return parseStorePayload(schema, await verifySignedData(jws, this.root));
  }

  private assertBundleId(bundleId: string): void {
    if (bundleId !== this.options.bundleId) {
      throw new InvalidPurchaseError(`bundleId (${bundleId}) must be ${this.options.bundleId}`);
    }
  }
}
