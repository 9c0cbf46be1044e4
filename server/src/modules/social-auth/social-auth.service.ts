import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { ApiServices } from '../../services.js';
import { findOrCreateUser } from '../account/user.service.js';
import { users } from '../account/user.table.js';
import type { NewSession } from '../auth/auth.schemas.js';
import { createSession, type SessionServices } from '../auth/session.service.js';
import type { Identity } from './identity-provider.js';
import { consumeNonce } from './nonce.service.js';
import { identities, type ProviderName } from './social-auth.table.js';

type SocialServices = SessionServices & Pick<ApiServices, 'logger' | 'identityProviders'>;

function requireProvider<Provider>(provider: Provider | undefined, name: ProviderName): Provider {
  if (!provider) throw new ApiError('service_unavailable', `provider ${name} is not configured`);
  return provider;
}

function matchIdentity(provider: ProviderName, subject: string): SQL | undefined {
  return and(eq(identities.provider, provider), eq(identities.subject, subject));
}

/** A known identity keeps its account even after its address changes at the provider. */
async function findOrLinkUser(
  executor: Executor,
  provider: ProviderName,
  { subject, email, isEmailTrusted }: Identity,
): Promise<NewSession['user']> {
  const linkedUsers = await executor
    .select({ id: users.id, email: users.email })
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(matchIdentity(provider, subject));
  const linkedUser = linkedUsers.at(0);
  if (linkedUser) return linkedUser;

  if (!email || !isEmailTrusted) {
    throw new ApiError(
      'email_not_verified',
      `provider ${provider} has not verified the e-mail address`,
    );
  }
  const user = await findOrCreateUser(executor, email);
  await executor
    .insert(identities)
    .values({ provider, subject, userId: user.id })
    .onConflictDoNothing();
  return user;
}

/** The app's Google library cannot pass a nonce, so none is checked. */
export async function signInWithGoogle(
  services: SocialServices,
  idToken: string,
): Promise<NewSession> {
  const google = requireProvider(services.identityProviders.google, 'google');
  const identity = await google.verifyIdentity(idToken);
  return createSession(services, await findOrLinkUser(services.database, 'google', identity));
}

export async function signInWithApple(
  services: SocialServices,
  idToken: string,
  authorizationCode: string,
): Promise<NewSession> {
  const { database, logger } = services;
  const apple = requireProvider(services.identityProviders.apple, 'apple');
  const identity = await apple.verifyIdentity(idToken);
  await consumeNonce(services, identity.nonce);
  const user = await findOrLinkUser(database, 'apple', identity);
  try {
    const refreshToken = await apple.exchangeAuthorizationCode(authorizationCode);
    await database
      .update(identities)
      .set({ refreshToken })
      .where(matchIdentity('apple', identity.subject));
  } catch (error) {
    // The identity is proven without it. Account deletion then asks the user to revoke access.
    logger.warn({ error, userId: user.id }, 'Apple authorization code exchange failed');
  }
  return createSession(services, user);
}

/** Returns false when the user must remove the app from their Apple Account manually. */
export async function revokeAppleAccess(
  { database, logger, identityProviders: { apple } }: SocialServices,
  userId: string,
): Promise<boolean> {
  const appleIdentities = await database
    .select()
    .from(identities)
    .where(and(eq(identities.userId, userId), eq(identities.provider, 'apple')));
  try {
    for (const { refreshToken } of appleIdentities) {
      if (!apple || !refreshToken) return false;
      await apple.revokeToken(refreshToken);
    }
    return true;
  } catch (error) {
    logger.warn({ error }, 'Apple token revocation failed');
    return false;
  }
}
