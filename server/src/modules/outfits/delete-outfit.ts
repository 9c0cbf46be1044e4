import { and, eq } from 'drizzle-orm';
import { matchRow } from '../../db/owned-rows.js';
import { planEntries } from '../calendar/calendar.table.js';
import { collectionOutfits } from '../collections/collection.table.js';
import { recordChanges, type UserTransaction } from '../sync/user-transaction.js';
import { outfits } from './outfit.table.js';

/** Removes the outfit's plan entries and collection memberships. Its wear records stay. */
export async function deleteOutfit(context: UserTransaction, id: string): Promise<void> {
  const { transaction, userId } = context;
  const entries = await transaction
    .delete(planEntries)
    .where(and(eq(planEntries.userId, userId), eq(planEntries.outfitId, id)))
    .returning();
  await recordChanges(
    context,
    'planEntry',
    entries.map((entry) => entry.date),
  );

  const memberships = await transaction
    .delete(collectionOutfits)
    .where(and(eq(collectionOutfits.userId, userId), eq(collectionOutfits.outfitId, id)))
    .returning();
  await recordChanges(
    context,
    'collection',
    memberships.map((membership) => membership.collectionId),
  );

  await transaction.delete(outfits).where(matchRow(outfits, userId, id));
}
