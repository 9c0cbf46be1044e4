import { X509Certificate } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LocalAppStore } from '../../../../test/local-app-store.js';
import { DAY_MS } from '../../../units.js';
import { InvalidPurchaseError } from '../store-gateway.js';
import { APPLE_ROOT_CERTIFICATE } from './root-certificate.js';
import { verifySignedData } from './signed-data.js';

const appStore = await LocalAppStore.create();
const untrustedStore = await LocalAppStore.create();
const root = new X509Certificate(appStore.rootCertificatePem);

async function verifyOwnChain(store: LocalAppStore): Promise<unknown> {
  return verifySignedData(
    await store.signPayload({}),
    new X509Certificate(store.rootCertificatePem),
  );
}

describe('APPLE_ROOT_CERTIFICATE', () => {
  it('has the published SHA-256 fingerprint of Apple Root CA - G3', () => {
    const { fingerprint256 } = new X509Certificate(APPLE_ROOT_CERTIFICATE);

    expect(fingerprint256.replaceAll(':', '').toLowerCase()).toBe(
      '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
    );
  });
});

describe('verifySignedData', () => {
  it('returns the payload of a chain that leads to the pinned root', async () => {
    const jws = await appStore.signPayload({ productId: 'a' });

    await expect(verifySignedData(jws, root)).resolves.toMatchObject({ productId: 'a' });
  });

  it.each([
    ['its own root', untrustedStore.x5c],
    ['the pinned root appended', [...untrustedStore.x5c.slice(0, 2), ...appStore.x5c.slice(2)]],
    [
      'the genuine intermediate appended',
      [...untrustedStore.x5c.slice(0, 1), ...appStore.x5c.slice(1)],
    ],
  ])('rejects a forged chain with %s', async (_description, x5c) => {
    const jws = await untrustedStore.signPayload({}, x5c);

    await expect(verifySignedData(jws, root)).rejects.toThrow('is not issued by');
  });

  it('rejects a genuine chain on a payload that another key signed', async () => {
    const jws = await untrustedStore.signPayload({}, appStore.x5c);

    await expect(verifySignedData(jws, root)).rejects.toThrow('signature verification failed');
  });

  it.each(['leafOid', 'intermediateOid'])('rejects a chain with another %s', async (option) => {
    const store = await LocalAppStore.create({ [option]: '1.2.3.4' });

    await expect(verifyOwnChain(store)).rejects.toThrow('lacks extension');
  });

  it('rejects an intermediate that is not a certificate authority', async () => {
    const store = await LocalAppStore.create({ isIntermediateAuthority: false });

    await expect(verifyOwnChain(store)).rejects.toThrow('is not issued by');
  });

  it('rejects a signedDate after the certificates expired', async () => {
    const jws = await appStore.signPayload({ signedDate: Date.now() + 400 * DAY_MS });

    await expect(verifySignedData(jws, root)).rejects.toThrow('is not valid at signedDate');
  });

  it('rejects a string that is not a JWS', async () => {
    await expect(verifySignedData('yearly', root)).rejects.toThrow(InvalidPurchaseError);
  });
});
