import { createHash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CoreServices } from '../../services.js';
import type { User } from '../account/user.table.js';
import type { NewSession } from './auth.schemas.js';
import { sessions } from './auth.table.js';

const TOKEN_BYTE_COUNT = 32;

type Session = typeof sessions.$inferSelect;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** A session does not expire, because the app works offline for any length of time. */
export async function createSession(
  { database, clock }: Pick<CoreServices, 'database' | 'clock'>,
  { id, email }: Pick<User, 'id' | 'email'>,
): Promise<NewSession> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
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

/** Returns the id of the token's user. */
export async function authenticateToken(executor: Executor, token: string): Promise<string> {
  const session = await findSession(executor, token);
  if (!session) throw new ApiError('unauthorized', 'session token is missing, unknown or revoked');
  if (!session.userId) throw new ApiError('account_deleted', "the session's account was deleted");
  return session.userId;
}

export async function revokeSession(executor: Executor, token: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
