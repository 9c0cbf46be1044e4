import { createRemoteJWKSet } from 'jose';
import { GOOGLE_ISSUERS, verifyIdToken, type IdTokenRules } from './id-token.js';
import type { Identity, IdentityProvider } from './identity-provider.js';

export interface GoogleIdentityOptions {
  keysUrl: string;
  clientIds: string[];
}

export class GoogleIdentityProvider implements IdentityProvider {
  private readonly rules: IdTokenRules;

  constructor({ keysUrl, clientIds }: GoogleIdentityOptions) {
    const keys = createRemoteJWKSet(new URL(keysUrl));
    this.rules = { keys, issuer: GOOGLE_ISSUERS, audience: clientIds };
  }

  async verifyIdentity(idToken: string): Promise<Identity> {
    const claims = await verifyIdToken(idToken, this.rules);
    // Google checked any other address only when the account was created, and it may have a new
    // owner. The hd claim marks a Google Workspace domain.
    const isHostedByGoogle = claims.email?.endsWith('@gmail.com') || claims.hd !== undefined;
    return {
      subject: claims.sub,
      email: claims.email ?? null,
      isEmailTrusted: claims.email_verified && isHostedByGoogle,
      nonce: claims.nonce ?? null,
    };
  }
}
