import { and, desc, eq } from 'drizzle-orm';
import { matchRow } from '../../db/owned-rows.js';
import { rejectMissingRow } from '../sync/row-checks.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import { outfits, type OutfitRow } from './outfit.table.js';

/** Rejects the mutation when the outfit does not exist. */
export async function getOutfit(context: UserTransaction, id: string): Promise<OutfitRow> {
  const rows = await context.transaction
    .select()
    .from(outfits)
    .where(matchRow(outfits, context.userId, id));
  return rows.at(0) ?? rejectMissingRow(context, 'outfit', id);
}

/** Returns the id of the outfit at `canvasRevision`: `preferredId` if several are. */
export async function findOutfitIdByRevision(
  { transaction, userId }: UserTransaction,
  canvasRevision: string,
  preferredId: string,
): Promise<string | undefined> {
  const rows = await transaction
    .select({ id: outfits.id })
    .from(outfits)
    .where(and(eq(outfits.userId, userId), eq(outfits.canvasRevision, canvasRevision)))
    .orderBy(desc(eq(outfits.id, preferredId)))
    .limit(1);
  return rows.at(0)?.id;
}
