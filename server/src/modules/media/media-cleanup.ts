import { and, eq, inArray, isNotNull, isNull, lt, notInArray, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/transaction.js';
import type { CoreServices } from '../../services.js';
import { DAY_MS } from '../../units.js';
import { items } from '../items/item.table.js';
import { outfits } from '../outfits/outfit.table.js';
import { getMediaDirectory } from './media.service.js';
import { media } from './media.table.js';

// Covers an upload whose mutation comes much later, and the restore of an older database backup.
export const MEDIA_GRACE_PERIOD_MS = 30 * DAY_MS;

type CleanupServices = Pick<CoreServices, 'database' | 'mediaStore' | 'clock'>;

async function markUnreferencedMedia(
  { database, clock }: CleanupServices,
  userId: string,
): Promise<void> {
  // Searching the whole row means that a new photo column cannot be forgotten here.
  const referencedKeys = sql`(
    select (regexp_matches(content, '[0-9a-f]{64}', 'g'))[1]
    from (
      select ${items}::text as content from ${items} where ${items.userId} = ${userId}
      union all
      select ${outfits}::text from ${outfits} where ${outfits.userId} = ${userId}
    ) as owned_rows
  )`;
  await database
    .update(media)
    .set({ unreferencedSince: null })
    .where(
      and(
        eq(media.userId, userId),
        isNotNull(media.unreferencedSince),
        inArray(media.key, referencedKeys),
      ),
    );
  await database
    .update(media)
    .set({ unreferencedSince: clock.now() })
    .where(
      and(
        eq(media.userId, userId),
        isNull(media.unreferencedSince),
        notInArray(media.key, referencedKeys),
      ),
    );
}

/** Deletes the user's images that no row has named for the whole grace period. */
export async function removeUnreferencedMedia(
  services: CleanupServices,
  userId: string,
): Promise<void> {
  const { database, mediaStore, clock } = services;
  await markUnreferencedMedia(services, userId);

  const cutoff = new Date(clock.now().getTime() - MEDIA_GRACE_PERIOD_MS);
  const isExpired = and(eq(media.userId, userId), lt(media.unreferencedSince, cutoff));
  for (const { key } of await database.select({ key: media.key }).from(media).where(isExpired)) {
    // The row stays locked until its files are gone, so an upload of the same key waits and then
    // stores them anew. The condition is checked again in case the key was used meanwhile.
    await runTransaction(database, async (transaction) => {
      const deletion = await transaction.delete(media).where(and(isExpired, eq(media.key, key)));
      if (deletion.rowCount === 1) await mediaStore.deleteDirectory(getMediaDirectory(userId, key));
    });
  }
}
