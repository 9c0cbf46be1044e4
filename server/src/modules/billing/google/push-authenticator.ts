import { createRemoteJWKSet } from 'jose';
import { parseBearerToken } from '../../../http/bearer-token.js';
import {
  GOOGLE_ISSUERS,
  InvalidIdTokenError,
  verifyIdToken,
  type IdTokenClaims,
  type IdTokenRules,
} from '../../social-auth/id-token.js';
import { InvalidPurchaseError } from '../store-gateway.js';

export interface PushOptions {
  keysUrl: string;
  audience: string;
  serviceAccountEmail: string;
}

/** Checks the ID token that Pub/Sub attaches to each request of an authenticated push. */
export class PushAuthenticator {
  private readonly rules: IdTokenRules;

  constructor(private readonly options: PushOptions) {
    const keys = createRemoteJWKSet(new URL(options.keysUrl));
    this.rules = { keys, issuer: GOOGLE_ISSUERS, audience: options.audience };
  }

  async authenticate(authorizationHeader: string | undefined): Promise<void> {
    const idToken = parseBearerToken(authorizationHeader);
    if (!idToken) throw new InvalidPurchaseError('Authorization must hold a bearer token');
    const claims = await this.verifyToken(idToken);
    // Any Google Cloud customer can obtain a token for any audience.
    if (!claims.email_verified || claims.email !== this.options.serviceAccountEmail) {
      throw new InvalidPurchaseError(`email (${claims.email}) is not the push service account`);
    }
  }

  private async verifyToken(idToken: string): Promise<IdTokenClaims> {
    try {
      return await verifyIdToken(idToken, this.rules);
    } catch (error) {
      if (!(error instanceof InvalidIdTokenError)) throw error;
      throw new InvalidPurchaseError(error.message, { cause: error });
    }
  }
}
