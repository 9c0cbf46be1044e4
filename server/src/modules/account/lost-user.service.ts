import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { findUserById } from './user.service.js';
import { deletedUsers, users, type User } from './user.table.js';

function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('hex');
}

/** Call it in the transaction that deletes the user. `recreateLostUser` then ignores `userId`. */
export async function recordUserDeletion(transaction: Executor, userId: string): Promise<void> {
  await transaction.insert(deletedUsers).values({ idHash: hashUserId(userId) });
}

/**
 * Inserts a user who was created after the restored backup, under the original id: a device keeps
 * one database per user id and replays only that one. Does nothing when the user exists or was
 * deleted, or when `email` has another account.
 */
export async function recreateLostUser(
  executor: Executor,
  { id, email }: Pick<User, 'id' | 'email'>,
): Promise<void> {
  // In this order, a concurrent deletion is visible to one of the two queries.
  if (await findUserById(executor, id)) return;
  if ((await executor.$count(deletedUsers, eq(deletedUsers.idHash, hashUserId(id)))) > 0) return;
  await executor.insert(users).values({ id, email }).onConflictDoNothing();
}
