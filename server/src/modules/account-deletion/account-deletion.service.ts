import { eq } from 'drizzle-orm';
import type { ApiServices } from '../../services.js';
import { recordUserDeletion } from '../account/lost-user.service.js';
import { users } from '../account/user.table.js';
import { signInCodes } from '../auth/auth.table.js';
import { revokeAppleAccess } from '../social-auth/social-auth.service.js';
import { withUserLock } from '../sync/user-transaction.js';
import { scheduleMediaPurge } from './media-purge.js';

export interface DeletionResult {
  needsManualAppleRevocation: boolean;
}

/** Deletes the account's rows, jobs and media. Its sessions get `account_deleted` from then on. */
export async function deleteAccount(
  services: ApiServices,
  userId: string,
): Promise<DeletionResult> {
  const isAppleAccessRevoked = await revokeAppleAccess(services, userId);

  await withUserLock(services, userId, async (context) => {
    const { transaction } = context;
    // The foreign keys of the other tables cascade.
    const [{ email }] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    await recordUserDeletion(transaction, userId);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await scheduleMediaPurge(context);
  });

  await services.mediaStore.deleteDirectory(userId).catch((error: unknown) => {
    services.logger.error({ error }, 'media deletion failed; the scheduled purge repeats it');
  });
  return { needsManualAppleRevocation: !isAppleAccessRevoked };
}
