import type { JWTPayload } from 'jose';
import type { Response } from 'supertest';
import { describe, expect } from 'vitest';
import { FakeIdentityProvider } from '../../../dev/fake-identity-provider.js';
import { it } from '../../../test/fixtures.js';
import { startTokenIssuer } from '../../../test/local-token-issuer.js';
import type { ServiceOverrides, TestServer } from '../../../test/test-server.js';
import { TestUser } from '../../../test/test-user.js';
import { MINUTE_MS } from '../../units.js';
import { newSessionSchema } from '../auth/auth.schemas.js';
import { GoogleIdentityProvider } from './google-identity-provider.js';

type StartServer = (overrides: ServiceOverrides) => Promise<TestServer>;

async function signInWithGoogle(startServer: StartServer, claims: JWTPayload): Promise<Response> {
  const issuer = await startTokenIssuer({
    iss: 'accounts.google.com',
    aud: 'web',
    sub: '42',
    email_verified: true,
  });
  const google = new GoogleIdentityProvider({ keysUrl: issuer.keysUrl, clientIds: ['web'] });
  const server = await startServer({ identityProviders: { google } });
  return server.anonymous.post('/auth/google').send({ idToken: await issuer.signIdToken(claims) });
}

async function requestNonce(server: TestServer): Promise<string> {
  return String((await server.anonymous.post('/auth/nonce')).body.nonce);
}

function postAppleToken(server: TestServer, nonce: string): Promise<Response> {
  const idToken = `email=user@icloud.com&nonce=${nonce}`;
  return server.anonymous.post('/auth/apple').send({ idToken, authorizationCode: 'code-1' });
}

async function signInWithApple(server: TestServer): Promise<TestUser> {
  const response = await postAppleToken(server, await requestNonce(server));
  return new TestUser(server.url, newSessionSchema.parse(response.body));
}

describe('POST /auth/google', () => {
  it('links to the account of an address that Google hosts', async ({ startServer, user }) => {
    const response = await signInWithGoogle(startServer, { email: user.email, hd: 'pleat.test' });

    expect(response.body).toMatchObject({ user: { id: user.id } });
  });

  it('keeps the account of a known subject whose address changed', async ({ startServer }) => {
    await signInWithGoogle(startServer, { email: 'old@gmail.com' });

    const response = await signInWithGoogle(startServer, { email: 'new@example.com' });

    expect(response.body).toMatchObject({ user: { email: 'old@gmail.com' } });
  });

  it('rejects an unverified address', async ({ startServer }) => {
    const response = await signInWithGoogle(startServer, {
      email: 'user@gmail.com',
      email_verified: false,
    });

    expect(response.body).toMatchObject({ status: 403, code: 'email_not_verified' });
  });

  it('does not link an address that Google does not host', async ({ startServer, user }) => {
    const response = await signInWithGoogle(startServer, { email: user.email });

    expect(response.body).toMatchObject({ code: 'email_not_verified' });
  });

  it('rejects a token for another audience', async ({ startServer }) => {
    const response = await signInWithGoogle(startServer, { email: 'user@gmail.com', aud: 'other' });

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_identity' });
  });
});

describe('POST /auth/apple', () => {
  it('issues a session that the API accepts', async ({ server }) => {
    const user = await signInWithApple(server);

    await user.get('/catalog').expect(200);
  });

  it('rejects a nonce that the server did not issue', async ({ server }) => {
    expect((await postAppleToken(server, 'abc')).body).toMatchObject({ code: 'invalid_identity' });
  });

  it('rejects a replayed token', async ({ server }) => {
    const nonce = await requestNonce(server);
    await postAppleToken(server, nonce);

    expect((await postAppleToken(server, nonce)).body).toMatchObject({ code: 'invalid_identity' });
  });

  it('rejects a nonce after 10 minutes', async ({ server }) => {
    const nonce = await requestNonce(server);
    server.services.clock.advance(10 * MINUTE_MS);

    expect((await postAppleToken(server, nonce)).body).toMatchObject({ code: 'invalid_identity' });
  });
});

describe('DELETE /account after Sign in with Apple', () => {
  it('revokes the refresh token', async ({ startServer }) => {
    const apple = new FakeIdentityProvider();
    const user = await signInWithApple(await startServer({ identityProviders: { apple } }));

    await user.request('delete', '/account').expect({ needsManualAppleRevocation: false });

    expect(apple.revokedTokens).toEqual(['refresh-code-1']);
  });

  for (const method of ['exchangeAuthorizationCode', 'revokeToken'] as const) {
    it(`deletes the account and reports needsManualAppleRevocation when ${method} fails`, async ({
      startServer,
    }) => {
      const apple = new FakeIdentityProvider();
      apple[method] = (): Promise<never> => Promise.reject(new Error('status 503'));
      const user = await signInWithApple(await startServer({ identityProviders: { apple } }));

      await user.request('delete', '/account').expect({ needsManualAppleRevocation: true });
    });
  }
});
