import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LocalAppStore } from '../test/local-app-store.js';
import { createPlatformServices } from './platform-services.js';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_ENVIRONMENT = {
  APPLE_BUNDLE_ID: 'com.example.pleat',
  APPLE_APP_ID: '1234567890',
  APPLE_ACCEPT_SANDBOX: 'false',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: privateKey
    .export({ type: 'pkcs8', format: 'pem' })
    .toString()
    .replaceAll('\n', '\\n'),
};

describe('createPlatformServices', () => {
  it('turns off a platform that has no variable', () => {
    const { storeGateways, identityProviders } = createPlatformServices(APPLE_ENVIRONMENT);

    expect([storeGateways.google, identityProviders.google]).toEqual([undefined, undefined]);
  });

  it('names the missing variable of a partly configured platform', () => {
    expect(() => createPlatformServices({ GOOGLE_PACKAGE_NAME: 'app.pleat' })).toThrow(
      'GOOGLE_CLIENT_IDS is not set',
    );
  });

  it('has no default for APPLE_ACCEPT_SANDBOX', () => {
    const environment = { ...APPLE_ENVIRONMENT, APPLE_ACCEPT_SANDBOX: undefined };

    expect(() => createPlatformServices(environment)).toThrow('APPLE_ACCEPT_SANDBOX is not set');
  });

  it("trusts only Apple's root certificate", async () => {
    const { storeGateways } = createPlatformServices(APPLE_ENVIRONMENT);
    const proof = await (await LocalAppStore.create()).signTransaction();

    await expect(storeGateways.apple?.verifyPurchase(proof)).rejects.toThrow('Apple Root CA - G3');
  });
});
