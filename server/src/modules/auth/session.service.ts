import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { ApiSettings, CoreServices } from '../../services.js';
import { AccountDeletedError } from '../account/account-deleted-error.js';
import { recreateLostUser } from '../account/lost-user.service.js';
import type { NewSession } from './auth.schemas.js';
import { sessions } from './auth.table.js';
import { createSessionToken, readTokenUser } from './session-token.js';

export interface SessionServices extends Pick<CoreServices, 'database' | 'clock'> {
  settings: Pick<ApiSettings, 'secretKey'>;
}

type Session = typeof sessions.$inferSelect;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** A session does not expire, because the app works offline for any length of time. */
export async function createSession(
  { database, clock, settings }: SessionServices,
  { id, email }: NewSession['user'],
): Promise<NewSession> {
  const token = await createSessionToken(settings.secretKey, { id, email });
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: id, createdAt: clock.now() });
  return { token, user: { id, email } };
}

export async function findSession(executor: Executor, token: string): Promise<Session | undefined> {
  const rows = await executor
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, hashToken(token)));
  return rows.at(0);
}

/**
 * Returns the id of the token's user. An unknown token is refused, but first recreates its account
 * if a restore has lost it, so that the device's next sign-in returns the same user id.
 */
export async function authenticateToken(
  { database, settings }: SessionServices,
  token: string,
): Promise<string> {
  const session = await findSession(database, token);
  if (!session) {
    const tokenUser = await readTokenUser(settings.secretKey, token);
    if (tokenUser) await recreateLostUser(database, tokenUser);
    throw new ApiError('unauthorized', 'session token is missing, unknown or revoked');
  }
  if (!session.userId) throw new AccountDeletedError();
  return session.userId;
}

export async function revokeSession(executor: Executor, token: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
