import { randomUUID } from 'node:crypto';
import type { JWTPayload } from 'jose';
import type { Response } from 'supertest';
import { describe, expect } from 'vitest';
import { it as baseIt } from '../../../test/fixtures.js';
import { LocalAppStore } from '../../../test/local-app-store.js';
import type { TestServer } from '../../../test/test-server.js';
import type { TestUser } from '../../../test/test-user.js';
import { DAY_MS } from '../../units.js';

const appStore = await LocalAppStore.create();
const NOW = Date.now();

const it = baseIt.extend<{ server: TestServer }>({
  server: async ({ startServer }, use) =>
    use(
      await startServer({
        storeGateways: { apple: appStore.createGateway() },
        clock: { now: () => new Date(NOW) },
      }),
    ),
});

function buildTransaction(buyer: TestUser, fields: JWTPayload = {}): JWTPayload {
  return {
    originalTransactionId: randomUUID(),
    appAccountToken: buyer.id,
    purchaseDate: NOW - DAY_MS,
    signedDate: NOW - DAY_MS,
    ...fields,
  };
}

async function submitPurchase(user: TestUser, transaction: JWTPayload): Promise<Response> {
  const proof = await appStore.signTransaction(transaction);
  return user.post('/billing/purchases', { store: 'apple', proof });
}

async function sendNotification(
  server: TestServer,
  transaction: JWTPayload,
  renewalInfo: JWTPayload = {},
): Promise<void> {
  const body = await appStore.createNotificationBody({
    signedTransactionInfo: await appStore.signTransaction(transaction),
    signedRenewalInfo: await appStore.signPayload(renewalInfo),
  });
  await server.anonymous.post('/billing/notifications/apple').send(body).expect(204);
}

function buildRefund(transaction: JWTPayload): JWTPayload {
  return { ...transaction, revocationDate: NOW, signedDate: NOW };
}

async function isActive(user: TestUser): Promise<boolean> {
  return (await user.sync()).entitlement.active;
}

describe('POST /billing/purchases with an App Store transaction', () => {
  it('returns the entitlement that the transaction grants', async ({ user }) => {
    const response = await submitPurchase(
      user,
      buildTransaction(user, { productId: 'pleat.plus.yearly' }),
    );

    expect(response.body).toMatchObject({ plan: 'yearly', active: true });
  });

  it('records a renewal whose notification never arrived', async ({ user }) => {
    const expiredTransaction = buildTransaction(user, { expiresDate: NOW - 1 });
    await submitPurchase(user, expiredTransaction);

    await submitPurchase(user, {
      ...expiredTransaction,
      purchaseDate: NOW,
      expiresDate: NOW + DAY_MS,
    });

    expect(await isActive(user)).toBe(true);
  });

  it('grants nothing for a forged chain', async ({ user }) => {
    const proof = await (await LocalAppStore.create()).signTransaction(buildTransaction(user));

    const response = await user.post('/billing/purchases', { store: 'apple', proof });

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_purchase' });
    expect(await isActive(user)).toBe(false);
  });

  it("rejects another account's purchase", async ({ server, user }) => {
    const buyer = await server.createUser();

    const response = await submitPurchase(user, buildTransaction(buyer));

    expect(response.body).toMatchObject({ status: 409, code: 'purchase_in_use' });
    expect(await isActive(user)).toBe(false);
  });

  it('assigns an unowned purchase to one of several concurrent accounts', async ({
    server,
    user,
  }) => {
    const transaction = buildTransaction(user, { appAccountToken: undefined });
    const users = await Promise.all(Array.from({ length: 5 }, () => server.createUser()));

    const responses = await Promise.all(
      users.map((claimant) => submitPurchase(claimant, transaction)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  it("restores a deleted account's purchase on a new account", async ({ server, user }) => {
    const transaction = buildTransaction(user);
    await submitPurchase(user, transaction);
    await user.request('delete', '/account').expect(200);

    const response = await submitPurchase(await server.createUser(), transaction);

    expect(response.body).toMatchObject({ active: true });
  });

  it('does not undo a refund through a new account', async ({ server, user }) => {
    const transaction = buildTransaction(user);
    await sendNotification(server, buildRefund(transaction));
    await user.request('delete', '/account').expect(200);

    const response = await submitPurchase(await server.createUser(), transaction);

    expect(response.body).toMatchObject({ active: false });
  });

  it('moves a subscription to the account that bought its latest period', async ({
    server,
    user,
  }) => {
    const secondUser = await server.createUser();
    const transaction = buildTransaction(user);
    await submitPurchase(user, transaction);

    await submitPurchase(secondUser, {
      ...transaction,
      appAccountToken: secondUser.id,
      purchaseDate: NOW,
    });

    expect([await isActive(user), await isActive(secondUser)]).toEqual([false, true]);
  });
});

describe('POST /billing/notifications/apple', () => {
  it('grants a purchase that the app never sent', async ({ server, user }) => {
    await sendNotification(server, buildTransaction(user));

    expect(await isActive(user)).toBe(true);
  });

  it('keeps a refund when the older purchase notification arrives again', async ({
    server,
    user,
  }) => {
    const transaction = buildTransaction(user);
    await sendNotification(server, transaction);
    await sendNotification(server, buildRefund(transaction));

    await sendNotification(server, transaction);

    expect(await isActive(user)).toBe(false);
  });

  it('keeps access during a grace period', async ({ server, user }) => {
    const expiredTransaction = buildTransaction(user, { expiresDate: NOW - 1 });

    await sendNotification(server, expiredTransaction, { gracePeriodExpiresDate: NOW + DAY_MS });

    expect(await isActive(user)).toBe(true);
  });

  it('keeps the access of a second subscription when one is refunded', async ({ server, user }) => {
    await sendNotification(server, buildTransaction(user));

    await sendNotification(server, buildRefund(buildTransaction(user)));

    expect(await isActive(user)).toBe(true);
  });

  it('rejects an unsigned notification', async ({ server }) => {
    const response = await server.anonymous
      .post('/billing/notifications/apple')
      .send({ notificationType: 'SUBSCRIBED' });

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_purchase' });
  });
});
