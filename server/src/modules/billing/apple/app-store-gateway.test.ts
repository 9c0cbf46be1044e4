import { describe, expect, it } from 'vitest';
import { LocalAppStore } from '../../../../test/local-app-store.js';
import { InvalidPurchaseError, type VerifiedPurchase } from '../store-gateway.js';

const appStore = await LocalAppStore.create();
const untrustedStore = await LocalAppStore.create();
const gateway = appStore.createGateway();

async function verifyNotification(data: Record<string, unknown>): Promise<VerifiedPurchase | null> {
  const body = await appStore.createNotificationBody(data);
  return gateway.verifyNotification({ body, authorizationHeader: undefined });
}

describe('AppStoreGateway.verifyPurchase', () => {
  it('reads the plan, the expiry and the account from the transaction', async () => {
    const proof = await appStore.signTransaction({
      productId: 'pleat.plus.yearly',
      expiresDate: Date.UTC(2030, 0, 1),
      appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
    });

    await expect(gateway.verifyPurchase(proof)).resolves.toMatchObject({
      plan: 'yearly',
      expiresAt: new Date('2030-01-01'),
      accountId: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
    });
  });

  it('grants no access for a refunded transaction', async () => {
    const proof = await appStore.signTransaction({ revocationDate: Date.now() });

    await expect(gateway.verifyPurchase(proof)).resolves.toMatchObject({ expiresAt: null });
  });

  it('accepts a Sandbox transaction when acceptsSandbox is set', async () => {
    const proof = await appStore.signTransaction({ environment: 'Sandbox' });
    const sandboxGateway = appStore.createGateway({ acceptsSandbox: true });

    await expect(sandboxGateway.verifyPurchase(proof)).resolves.toMatchObject({ plan: 'monthly' });
  });

  it.each([
    ['bundleId', 'com.example.other'],
    ['productId', 'other.product'],
    ['environment', 'Xcode'],
    ['environment', 'Sandbox'],
  ])('rejects a transaction whose %s is %s', async (field, value) => {
    const proof = await appStore.signTransaction({ [field]: value });

    await expect(gateway.verifyPurchase(proof)).rejects.toThrow(field);
  });
});

describe('AppStoreGateway.verifyNotification', () => {
  it('reads the grace period from the renewal info', async () => {
    const purchase = await verifyNotification({
      signedTransactionInfo: await appStore.signTransaction(),
      signedRenewalInfo: await appStore.signPayload({ gracePeriodExpiresDate: Date.UTC(2030, 0) }),
    });

    expect(purchase?.gracePeriod).toEqual({ endsAt: new Date('2030-01-01') });
  });

  it('returns null for a test notification, which has no transaction', async () => {
    await expect(verifyNotification({})).resolves.toBeNull();
  });

  it.each([
    ['bundleId', 'com.example.other'],
    ['appAppleId', 1],
  ])('rejects a notification whose %s is %s', async (field, value) => {
    await expect(verifyNotification({ [field]: value })).rejects.toThrow(field);
  });

  it('rejects forged renewal info inside a genuine notification', async () => {
    const data = {
      signedTransactionInfo: await appStore.signTransaction(),
      signedRenewalInfo: await untrustedStore.signPayload({}),
    };

    await expect(verifyNotification(data)).rejects.toThrow(InvalidPurchaseError);
  });
});
