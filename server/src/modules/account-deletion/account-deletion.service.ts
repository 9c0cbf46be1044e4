import { eq, lte } from 'drizzle-orm';
import type { ApiServices, CoreServices } from '../../services.js';
import { MINUTE_MS } from '../../units.js';
import { recordUserDeletion } from '../account/lost-user.service.js';
import { users } from '../account/user.table.js';
import { signInCodes } from '../auth/auth.table.js';
import { revokeAppleAccess } from '../social-auth/social-auth.service.js';
import { withUserLock } from '../sync/user-transaction.js';
import { mediaPurges } from './media-purge.table.js';

// Longer than a job or an upload can run. One that is in progress may still write a file.
export const MEDIA_PURGE_DELAY_MS = 15 * MINUTE_MS;

export interface DeletionResult {
  needsManualAppleRevocation: boolean;
}

/** Deletes the account's rows, jobs and media. Its sessions answer `account_deleted` from then on. */
export async function deleteAccount(
  services: ApiServices,
  userId: string,
): Promise<DeletionResult> {
  const isAppleAccessRevoked = await revokeAppleAccess(services, userId);

  await withUserLock(services, userId, async ({ transaction, now }) => {
    // The foreign keys of the other tables cascade.
    const [{ email }] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    await recordUserDeletion(transaction, userId);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    const dueAt = new Date(now.getTime() + MEDIA_PURGE_DELAY_MS);
    await transaction.insert(mediaPurges).values({ directory: userId, dueAt });
  });

  await services.mediaStore.deleteDirectory(userId).catch((error: unknown) => {
    services.logger.error({ error }, 'media deletion failed; the scheduled purge repeats it');
  });
  return { needsManualAppleRevocation: !isAppleAccessRevoked };
}

export async function purgeDeletedMedia({
  database,
  mediaStore,
  clock,
  logger,
}: CoreServices): Promise<void> {
  const duePurges = await database
    .select()
    .from(mediaPurges)
    .where(lte(mediaPurges.dueAt, clock.now()));
  for (const { directory } of duePurges) {
    try {
      await mediaStore.deleteDirectory(directory);
      await database.delete(mediaPurges).where(eq(mediaPurges.directory, directory));
    } catch (error) {
      // One directory that cannot be deleted must not block the purges after it.
      logger.error({ error, directory }, 'media purge failed; the next run repeats it');
    }
  }
}
