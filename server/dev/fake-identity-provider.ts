import { InvalidIdTokenError } from '../src/modules/social-auth/id-token.js';
import type {
  Identity,
  RevocableIdentityProvider,
} from '../src/modules/social-auth/identity-provider.js';

/** Accepts the tokens of the app's fake sign-in, which are query strings: `email=…&nonce=…`. */
export class FakeIdentityProvider implements RevocableIdentityProvider {
  readonly revokedTokens: string[] = [];

  verifyIdentity(idToken: string): Promise<Identity> {
    const claims = new URLSearchParams(idToken);
    const email = claims.get('email');
    if (!email) throw new InvalidIdTokenError('idToken must have an email parameter');
    return Promise.resolve({
      subject: email,
      email,
      isEmailTrusted: true,
      nonce: claims.get('nonce'),
    });
  }

  exchangeAuthorizationCode(authorizationCode: string): Promise<string> {
    return Promise.resolve(`refresh-${authorizationCode}`);
  }

  revokeToken(refreshToken: string): Promise<void> {
    this.revokedTokens.push(refreshToken);
    return Promise.resolve();
  }
}
