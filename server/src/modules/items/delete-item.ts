import { and, eq, sql } from 'drizzle-orm';
import { matchRow, matchRows } from '../../db/owned-rows.js';
import { wearRecords } from '../calendar/calendar.table.js';
import { packedItems } from '../collections/collection.table.js';
import { canvasPieces, outfits } from '../outfits/outfit.table.js';
import { recordChanges, type UserTransaction } from '../sync/user-transaction.js';
import { items } from './item.table.js';

async function removeFromOutfits(context: UserTransaction, itemId: string): Promise<void> {
  const { transaction, userId } = context;
  const pieces = await transaction
    .delete(canvasPieces)
    .where(and(eq(canvasPieces.userId, userId), eq(canvasPieces.itemId, itemId)))
    .returning();
  const outfitIds = pieces.map((piece) => piece.outfitId);
  await transaction
    .update(outfits)
    .set({ missingPieceCount: sql`${outfits.missingPieceCount} + 1` })
    .where(matchRows(outfits, userId, outfitIds));
  await recordChanges(context, 'outfit', outfitIds);
}

async function removeFromWearDays(context: UserTransaction, itemId: string): Promise<void> {
  const records = await context.transaction
    .delete(wearRecords)
    .where(and(eq(wearRecords.userId, context.userId), eq(wearRecords.itemId, itemId)))
    .returning();
  await recordChanges(
    context,
    'wearDay',
    records.map((record) => record.date),
  );
}

async function removeFromPackingLists(context: UserTransaction, itemId: string): Promise<void> {
  const marks = await context.transaction
    .delete(packedItems)
    .where(and(eq(packedItems.userId, context.userId), eq(packedItems.itemId, itemId)))
    .returning();
  await recordChanges(
    context,
    'collection',
    marks.map((mark) => mark.collectionId),
  );
}

/** Removes the references itself, because a database cascade would not record their changes. */
export async function deleteItem(context: UserTransaction, itemId: string): Promise<void> {
  await removeFromOutfits(context, itemId);
  await removeFromWearDays(context, itemId);
  await removeFromPackingLists(context, itemId);
  await context.transaction.delete(items).where(matchRow(items, context.userId, itemId));
}
