import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTokenIssuer, type LocalTokenIssuer } from '../../../test/local-token-issuer.js';
import { APPLE_ID_URL, AppleIdentityProvider } from './apple-identity-provider.js';
import { InvalidIdTokenError } from './id-token.js';

const BUNDLE_ID = 'com.example.pleat';
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let issuer: LocalTokenIssuer;
let provider: AppleIdentityProvider;

beforeEach(async () => {
  issuer = await startTokenIssuer({ iss: APPLE_ID_URL, aud: BUNDLE_ID, sub: '001.abc' });
  provider = new AppleIdentityProvider({
    baseUrl: issuer.url,
    bundleId: BUNDLE_ID,
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKeyPem: clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
});

function recordForms(path: string, status: number, body: object = {}): Record<string, string>[] {
  const forms: Record<string, string>[] = [];
  issuer.app.post(path, (request, response) => {
    forms.push(request.body);
    response.status(status).json(body);
  });
  return forms;
}

describe('AppleIdentityProvider', () => {
  it.each([
    [true, true],
    ['true', true],
    ['false', false],
    [undefined, false],
  ])('maps email_verified %j to isEmailTrusted %s', async (claim, isEmailTrusted) => {
    const idToken = await issuer.signIdToken({ email: 'user@example.com', email_verified: claim });

    await expect(provider.verifyIdentity(idToken)).resolves.toMatchObject({ isEmailTrusted });
  });

  it("rejects a token for another app's bundle id", async () => {
    const idToken = await issuer.signIdToken({ aud: 'com.example.other' });

    await expect(provider.verifyIdentity(idToken)).rejects.toThrow(InvalidIdTokenError);
  });

  it('exchanges an authorization code for a refresh token', async () => {
    const forms = recordForms('/auth/token', 200, { refresh_token: 'refresh-1' });

    await expect(provider.exchangeAuthorizationCode('code-1')).resolves.toBe('refresh-1');
    expect(forms).toMatchObject([
      { client_id: BUNDLE_ID, grant_type: 'authorization_code', code: 'code-1' },
    ]);
  });

  it('throws when Apple rejects the authorization code', async () => {
    recordForms('/auth/token', 400, { error: 'invalid_grant' });

    await expect(provider.exchangeAuthorizationCode('code-1')).rejects.toThrow('invalid_grant');
  });

  it('revokes a refresh token', async () => {
    const forms = recordForms('/auth/revoke', 200);

    await provider.revokeToken('refresh-1');

    expect(forms).toMatchObject([{ token: 'refresh-1', token_type_hint: 'refresh_token' }]);
  });

  it('authenticates with an ES256 client secret that names the team and the app', async () => {
    const forms = recordForms('/auth/revoke', 200);

    await provider.revokeToken('refresh-1');

    await expect(jwtVerify(forms[0].client_secret, clientKeys.publicKey)).resolves.toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: BUNDLE_ID, aud: APPLE_ID_URL },
    });
  });
});
