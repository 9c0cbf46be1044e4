import { createPrivateKey, type KeyObject } from 'node:crypto';
import { createRemoteJWKSet, SignJWT } from 'jose';
import { z } from 'zod';
import { postForm } from '../../http/post-form.js';
import { verifyIdToken, type IdTokenRules } from './id-token.js';
import type { Identity, RevocableIdentityProvider } from './identity-provider.js';

/** Both the issuer of Apple's ID tokens and the origin of its endpoints. */
export const APPLE_ID_URL = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleIdentityOptions {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The content of the Sign in with Apple key's .p8 file. */
  privateKeyPem: string;
}

export class AppleIdentityProvider implements RevocableIdentityProvider {
  private readonly rules: IdTokenRules;
  private readonly privateKey: KeyObject;

  constructor(private readonly options: AppleIdentityOptions) {
    const keys = createRemoteJWKSet(new URL(`${options.baseUrl}/auth/keys`));
    this.rules = { keys, issuer: APPLE_ID_URL, audience: options.bundleId };
    this.privateKey = createPrivateKey(options.privateKeyPem);
  }

  async verifyIdentity(idToken: string): Promise<Identity> {
    const claims = await verifyIdToken(idToken, this.rules);
    return {
      subject: claims.sub,
      email: claims.email ?? null,
      isEmailTrusted: claims.email_verified,
      nonce: claims.nonce ?? null,
    };
  }

  async exchangeAuthorizationCode(authorizationCode: string): Promise<string> {
    const response = await this.postAsClient('/auth/token', {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    return tokenResponseSchema.parse(await response.json()).refresh_token;
  }

  async revokeToken(refreshToken: string): Promise<void> {
    await this.postAsClient('/auth/revoke', {
      token: refreshToken,
      token_type_hint: 'refresh_token',
    });
  }

  private async postAsClient(path: string, fields: Record<string, string>): Promise<Response> {
    const { baseUrl, bundleId, teamId, keyId } = this.options;
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ID_URL)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(this.privateKey);
    return postForm(`${baseUrl}${path}`, {
      client_id: bundleId,
      client_secret: clientSecret,
      ...fields,
    });
  }
}
