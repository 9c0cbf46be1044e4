import { generateKeyPairSync } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTokenIssuer, type LocalTokenIssuer } from '../../../test/local-token-issuer.js';
import { GoogleIdentityProvider } from './google-identity-provider.js';
import { InvalidIdTokenError } from './id-token.js';

let issuer: LocalTokenIssuer;
let provider: GoogleIdentityProvider;

beforeEach(async () => {
  issuer = await startTokenIssuer({ iss: 'accounts.google.com', aud: 'web-client', sub: '42' });
  provider = new GoogleIdentityProvider({ keysUrl: issuer.keysUrl, clientIds: ['web-client'] });
});

describe('GoogleIdentityProvider.verifyIdentity', () => {
  it.each([
    [{ email: 'User@Gmail.com', email_verified: true }, true],
    [{ email: 'user@example.com', email_verified: true, hd: 'example.com' }, true],
    [{ email: 'user@example.com', email_verified: true }, false],
    [{ email: 'user@gmail.com', email_verified: false }, false],
    [{ email: 'user@notgmail.com', email_verified: true }, false],
  ])('maps the claims %j to isEmailTrusted %s', async (claims, isEmailTrusted) => {
    const identity = await provider.verifyIdentity(await issuer.signIdToken(claims));

    expect(identity).toMatchObject({ subject: '42', isEmailTrusted });
  });

  it.each([
    ['aud', 'other-client'],
    ['iss', 'https://other.example'],
    ['exp', 1],
    ['exp', undefined],
    ['sub', undefined],
  ])('rejects a token whose %s is %s', async (claim, value) => {
    const idToken = await issuer.signIdToken({ [claim]: value });

    await expect(provider.verifyIdentity(idToken)).rejects.toThrow(InvalidIdTokenError);
  });

  it('rejects a token that another key signed', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const idToken = await new SignJWT(decodeJwt(await issuer.signIdToken({})))
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);

    await expect(provider.verifyIdentity(idToken)).rejects.toThrow(InvalidIdTokenError);
  });

  it('does not report an unavailable key set as an invalid token', async () => {
    const keysUrl = `${issuer.url}/missing`;
    const providerWithoutKeys = new GoogleIdentityProvider({ keysUrl, clientIds: ['web-client'] });

    const result = providerWithoutKeys.verifyIdentity(await issuer.signIdToken({}));

    await expect(result).rejects.not.toBeInstanceOf(InvalidIdTokenError);
  });
});
