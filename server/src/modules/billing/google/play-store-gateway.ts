import { parseStorePayload } from '../parse-store-payload.js';
import {
  InvalidPurchaseError,
  PAID_PLANS,
  type StoreGateway,
  type StoreNotification,
  type VerifiedPurchase,
} from '../store-gateway.js';
import { PlayDeveloperClient, type PlayDeveloperOptions } from './play-developer-client.js';
import {
  developerNotificationSchema,
  pushBodySchema,
  type PlaySubscription,
} from './play-store.schemas.js';
import { PushAuthenticator, type PushOptions } from './push-authenticator.js';

/** One subscription product. Its base plan ids are the plan names. */
const PRODUCT_ID = 'pleat.plus';

// These give access until expiryTime, which Google extends during a grace period.
const ACCESS_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const PENDING_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

// A lookup always returns the current period, so the time of the lookup alone orders the reports.
const CONSTANT_PERIOD_START = new Date(0);

export interface PlayStoreOptions extends PlayDeveloperOptions {
  push: PushOptions;
}

export class PlayStoreGateway implements StoreGateway {
  private readonly client: PlayDeveloperClient;
  private readonly pushAuthenticator: PushAuthenticator;

  constructor(private readonly options: PlayStoreOptions) {
    this.client = new PlayDeveloperClient(options);
    this.pushAuthenticator = new PushAuthenticator(options.push);
  }

  async verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase> {
    const purchase = await this.findPurchase(purchaseToken);
    if (!purchase) throw new InvalidPurchaseError(`purchaseToken is not for ${PRODUCT_ID}`);
    return purchase;
  }

  // Delivery is unordered, so a notification only names the purchase to read again.
  async verifyNotification(push: StoreNotification): Promise<VerifiedPurchase | null> {
    await this.pushAuthenticator.authenticate(push.authorizationHeader);
    const { message } = parseStorePayload(pushBodySchema, push.body);
    const notification = parseStorePayload(
      developerNotificationSchema,
      decodePushData(message.data),
    );
    if (notification.packageName !== this.options.packageName) return null;
    const reference =
      notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return reference ? this.findPurchase(reference.purchaseToken) : null;
  }

  acknowledgePurchase(purchase: VerifiedPurchase): Promise<void> {
    return this.client.acknowledgeSubscription(PRODUCT_ID, purchase.subscriptionId);
  }

  private async findPurchase(purchaseToken: string): Promise<VerifiedPurchase | null> {
    const reportedAt = new Date();
    const subscription = await this.client.getSubscription(purchaseToken);
    return subscription && createVerifiedPurchase(purchaseToken, subscription, reportedAt);
  }
}

function decodePushData(base64Json: string): unknown {
  try {
    return JSON.parse(Buffer.from(base64Json, 'base64').toString());
  } catch (error) {
    throw new InvalidPurchaseError('message.data must be base64-encoded JSON', { cause: error });
  }
}

function createVerifiedPurchase(
  purchaseToken: string,
  subscription: PlaySubscription,
  reportedAt: Date,
): VerifiedPurchase | null {
  const lineItems = subscription.lineItems.filter(({ productId }) => productId === PRODUCT_ID);
  // During a deferred change of plan, the line item that has not started has no expiryTime.
  const lineItem = lineItems.find(({ expiryTime }) => expiryTime) ?? lineItems.at(0);
  const plan = PAID_PLANS.find((name) => name === lineItem?.offerDetails?.basePlanId);
  if (!lineItem || !plan) return null;

  const { subscriptionState, acknowledgementState, outOfAppPurchaseContext } = subscription;
  const hasAccess = ACCESS_STATES.includes(subscriptionState);
  const accountIdentifiers =
    subscription.externalAccountIdentifiers ??
    outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const previousToken =
    subscription.linkedPurchaseToken ?? outOfAppPurchaseContext?.expiredPurchaseToken ?? null;
  return {
    store: 'google',
    subscriptionId: purchaseToken,
    plan,
    periodStartedAt: CONSTANT_PERIOD_START,
    expiresAt: hasAccess ? (lineItem.expiryTime ?? null) : null,
    reportedAt,
    accountId: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedSubscriptionId: PENDING_STATES.includes(subscriptionState) ? null : previousToken,
    needsAcknowledgement: hasAccess && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
