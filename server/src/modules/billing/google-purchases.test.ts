import type { Test } from 'supertest';
import { describe, expect } from 'vitest';
import { it as baseIt } from '../../../test/fixtures.js';
import { LocalPlayStore } from '../../../test/local-play-store.js';
import type { TestServer } from '../../../test/test-server.js';
import type { TestUser } from '../../../test/test-user.js';

let playStore: LocalPlayStore;

const it = baseIt.extend<{ server: TestServer }>({
  server: async ({ startServer }, use) => {
    playStore = await LocalPlayStore.start();
    await use(await startServer({ storeGateways: { google: playStore.gateway } }));
  },
});

function buySubscription(buyer: TestUser): string {
  return playStore.createSubscription({
    externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.id },
  });
}

function submitPurchase(user: TestUser, purchaseToken: string): Test {
  return user.post('/billing/purchases', { store: 'google', proof: purchaseToken });
}

function createPush(server: TestServer, purchaseToken: string): Test {
  return server.anonymous
    .post('/billing/notifications/google')
    .send(playStore.createPushBody({ subscriptionNotification: { purchaseToken } }));
}

async function sendNotification(server: TestServer, purchaseToken: string): Promise<number> {
  const authorization = await playStore.createPushAuthorization();
  return (await createPush(server, purchaseToken).set('Authorization', authorization)).status;
}

describe('POST /billing/purchases with a Google Play token', () => {
  it('returns the entitlement that Google reports', async ({ user }) => {
    const response = await submitPurchase(user, buySubscription(user));

    expect(response.body).toMatchObject({ plan: 'monthly', active: true });
  });

  it('records a recovered payment whose notification never arrived', async ({ user }) => {
    const purchaseToken = playStore.createSubscription({
      subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD',
    });
    await submitPurchase(user, purchaseToken);
    playStore.updateSubscription(purchaseToken, { subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE' });

    const response = await submitPurchase(user, purchaseToken);

    expect(response.body).toMatchObject({ active: true });
  });

  it('acknowledges a purchase once', async ({ user }) => {
    const purchaseToken = buySubscription(user);

    await submitPurchase(user, purchaseToken);
    await submitPurchase(user, purchaseToken);

    expect(playStore.acknowledgedTokens).toEqual([purchaseToken]);
  });

  it("rejects another account's purchase", async ({ server, user }) => {
    const response = await submitPurchase(user, buySubscription(await server.createUser()));

    expect(response.body).toMatchObject({ code: 'purchase_in_use' });
  });

  it('rejects a token that Google does not know', async ({ user }) => {
    const response = await submitPurchase(user, 'yearly');

    expect(response.body).toMatchObject({ code: 'invalid_purchase' });
  });

  it('returns 400 for a token with an unpaired surrogate', async ({ user }) => {
    await submitPurchase(user, '\ud800').expect(400);
  });

  it('returns 503 for a store that is not configured', async ({ user }) => {
    await user.post('/billing/purchases', { store: 'apple', proof: 'a' }).expect(503);
  });
});

describe('POST /billing/notifications/google', () => {
  it('ends access when the subscription is revoked', async ({ server, user }) => {
    const purchaseToken = buySubscription(user);
    await submitPurchase(user, purchaseToken);
    playStore.updateSubscription(purchaseToken, {
      subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
    });

    await sendNotification(server, purchaseToken);

    expect((await user.sync()).entitlement.active).toBe(false);
  });

  it('replaces the linked subscription at a change of plan', async ({ server, user }) => {
    const linkedPurchaseToken = buySubscription(user);
    await submitPurchase(user, linkedPurchaseToken);
    const expiryTime = '2090-01-01T00:00:00.000Z';
    const lineItems = [
      { productId: 'pleat.plus', expiryTime, offerDetails: { basePlanId: 'yearly' } },
    ];

    await sendNotification(
      server,
      playStore.createSubscription({ linkedPurchaseToken, lineItems }),
    );

    expect((await user.sync()).entitlement).toMatchObject({
      plan: 'yearly',
      expiresAt: expiryTime,
    });
  });

  it('does not acknowledge a purchase that has no account', async ({ server }) => {
    await sendNotification(server, playStore.createSubscription());

    expect(playStore.acknowledgedTokens).toEqual([]);
  });

  it('rejects an unauthenticated notification', async ({ server, user }) => {
    await createPush(server, buySubscription(user)).expect(400);

    expect((await user.sync()).entitlement.active).toBe(false);
  });

  it('requests redelivery when the lookup fails', async ({ server, user }) => {
    playStore.errorStatus = 503;

    expect(await sendNotification(server, buySubscription(user))).toBeGreaterThanOrEqual(500);
  });
});
