export interface Identity {
  /** The provider's permanent id of the person. */
  subject: string;
  email: string | null;
  /** The provider has verified that the person controls `email` now. */
  isEmailTrusted: boolean;
  nonce: string | null;
}

export interface IdentityProvider {
  /** Throws InvalidIdTokenError. */
  verifyIdentity(idToken: string): Promise<Identity>;
}

export interface RevocableIdentityProvider extends IdentityProvider {
  /** Returns the refresh token, which is needed only for `revokeToken`. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

/** A provider that is not configured is absent. */
export interface IdentityProviders {
  apple?: RevocableIdentityProvider;
  google?: IdentityProvider;
}
