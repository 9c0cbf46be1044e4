import { eq, lte } from 'drizzle-orm';
import type { CoreServices } from '../../services.js';
import { MINUTE_MS } from '../../units.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import { mediaPurges } from './media-purge.table.js';

// Longer than a job or an upload can run. One that is in progress may still write a file.
export const MEDIA_PURGE_DELAY_MS = 15 * MINUTE_MS;

export async function scheduleMediaPurge({
  transaction,
  userId,
  now,
}: UserTransaction): Promise<void> {
  const dueAt = new Date(now.getTime() + MEDIA_PURGE_DELAY_MS);
  await transaction.insert(mediaPurges).values({ directory: userId, dueAt });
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
