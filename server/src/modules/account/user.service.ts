import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { users, type User } from './user.table.js';

/** `email` must be in the form that `emailSchema` returns. */
export async function findOrCreateUser(executor: Executor, email: string): Promise<User> {
  const [user] = await executor
    .insert(users)
    .values({ email })
    // DO NOTHING would return no row for an existing account.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user;
}

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<User | undefined> {
  const rows = await executor.select().from(users).where(eq(users.email, email));
  return rows.at(0);
}

export async function findUserById(executor: Executor, id: string): Promise<User | undefined> {
  const rows = await executor.select().from(users).where(eq(users.id, id));
  return rows.at(0);
}

export async function setUserRole(
  executor: Executor,
  email: string,
  role: User['role'],
): Promise<void> {
  await executor
    .insert(users)
    .values({ email, role })
    .onConflictDoUpdate({ target: users.email, set: { role } });
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** Ignores a name that this runtime does not know. */
export async function updateTimeZone(
  executor: Executor,
  userId: string,
  timeZone: string,
): Promise<void> {
  if (!isKnownTimeZone(timeZone)) return;
  await executor
    .update(users)
    .set({ timeZone })
    .where(and(eq(users.id, userId), ne(users.timeZone, timeZone)));
}
