import { beforeEach, describe, expect, it } from 'vitest';
import { LocalPlayStore, PLAY_EXPIRY_TIME } from '../../../../test/local-play-store.js';
import { InvalidPurchaseError, type VerifiedPurchase } from '../store-gateway.js';

let playStore: LocalPlayStore;

beforeEach(async () => {
  playStore = await LocalPlayStore.start();
});

function verifySubscription(fields: object = {}): Promise<VerifiedPurchase> {
  return playStore.gateway.verifyPurchase(playStore.createSubscription(fields));
}

async function verifyPush(
  notification: object,
  claims: Record<string, unknown> = {},
): Promise<VerifiedPurchase | null> {
  return playStore.gateway.verifyNotification({
    body: playStore.createPushBody(notification),
    authorizationHeader: await playStore.createPushAuthorization(claims),
  });
}

describe('PlayStoreGateway.verifyPurchase', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'grants access until expiryTime in state %s',
    async (state) => {
      const purchase = await verifySubscription({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      expect(purchase.expiresAt).toEqual(new Date(PLAY_EXPIRY_TIME));
    },
  );

  it.each(['PENDING', 'PENDING_PURCHASE_CANCELED', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
    'grants no access and needs no acknowledgement in state %s',
    async (state) => {
      const purchase = await verifySubscription({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      expect(purchase).toMatchObject({ expiresAt: null, needsAcknowledgement: false });
    },
  );

  it('identifies the account of a resubscription made in the Play Store', async () => {
    const purchase = await verifySubscription({
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'user-1' },
      },
    });

    expect(purchase.accountId).toBe('user-1');
  });

  it('does not replace the linked subscription while the payment is pending', async () => {
    const purchase = await verifySubscription({
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      linkedPurchaseToken: 'old-token',
    });

    expect(purchase.replacedSubscriptionId).toBeNull();
  });

  it('rejects a subscription to another product', async () => {
    const lineItems = [{ productId: 'other', offerDetails: { basePlanId: 'monthly' } }];

    await expect(verifySubscription({ lineItems })).rejects.toThrow(InvalidPurchaseError);
  });

  it.each([400, 404, 410])('rejects a token for which Google returns %i', async (status) => {
    playStore.errorStatus = status;

    await expect(verifySubscription()).rejects.toThrow(InvalidPurchaseError);
  });

  it('does not report an outage as an invalid purchase', async () => {
    playStore.errorStatus = 503;

    await expect(verifySubscription()).rejects.toThrow('returned status 503');
  });

  it('reuses the access token', async () => {
    await verifySubscription();
    await verifySubscription();

    expect(playStore.tokenRequestCount).toBe(1);
  });
});

describe('PlayStoreGateway.verifyNotification', () => {
  it.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
    'reads the subscription that a %s names',
    async (kind) => {
      const purchaseToken = playStore.createSubscription();

      const purchase = await verifyPush({ [kind]: { purchaseToken } });

      expect(purchase?.subscriptionId).toBe(purchaseToken);
    },
  );

  it('rejects message data that is not JSON', async () => {
    const verification = playStore.gateway.verifyNotification({
      body: { message: { data: Buffer.from('hello').toString('base64') } },
      authorizationHeader: await playStore.createPushAuthorization(),
    });

    await expect(verification).rejects.toThrow(InvalidPurchaseError);
  });

  it('returns null for a test notification', async () => {
    await expect(verifyPush({ testNotification: { version: '1.0' } })).resolves.toBeNull();
  });

  it("returns null for another package's notification", async () => {
    const subscriptionNotification = { purchaseToken: playStore.createSubscription() };

    await expect(
      verifyPush({ packageName: 'other', subscriptionNotification }),
    ).resolves.toBeNull();
  });

  it.each([
    ['aud', 'https://other.example'],
    ['email', 'other@example.com'],
    ['email_verified', false],
  ])('rejects a push token whose %s is %s', async (claim, value) => {
    await expect(verifyPush({}, { [claim]: value })).rejects.toThrow(InvalidPurchaseError);
  });
});
