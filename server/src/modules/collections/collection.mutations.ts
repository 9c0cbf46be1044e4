import { and, eq } from 'drizzle-orm';
import { matchRow } from '../../db/owned-rows.js';
import { items } from '../items/item.table.js';
import { outfits } from '../outfits/outfit.table.js';
import { MutationRejection, type MutationHandlers } from '../sync/mutation-handler.js';
import { isAlreadyCreated, isLiveReference, rejectMissingRow } from '../sync/row-checks.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import type { Collection } from './collection.schemas.js';
import {
  collectionOutfits,
  collections,
  packedItems,
  type CollectionRow,
} from './collection.table.js';

function assertDateRange({ startDate, endDate }: Pick<Collection, 'startDate' | 'endDate'>): void {
  if (startDate !== null && endDate !== null && endDate < startDate) {
    throw new MutationRejection(
      'invalid_mutation',
      `endDate (${endDate}) must be >= startDate (${startDate})`,
    );
  }
}

async function getCollection(context: UserTransaction, id: string): Promise<CollectionRow> {
  const rows = await context.transaction
    .select()
    .from(collections)
    .where(matchRow(collections, context.userId, id));
  return rows.at(0) ?? rejectMissingRow(context, 'collection', id);
}

export const collectionMutationHandlers: MutationHandlers<'collection'> = {
  async 'collection.create'(context, { rowId, args }) {
    if (await isAlreadyCreated(context, 'collection', collections, rowId)) return;
    assertDateRange(args);
    await context.transaction
      .insert(collections)
      .values({ ...args, userId: context.userId, id: rowId, createdAt: new Date(args.createdAt) });
  },

  async 'collection.update'(context, { rowId, args }) {
    const updatedCollection = { ...(await getCollection(context, rowId)), ...args };
    assertDateRange(updatedCollection);
    await context.transaction
      .update(collections)
      .set(updatedCollection)
      .where(matchRow(collections, context.userId, rowId));
  },

  async 'collection.addOutfit'(context, { rowId, args: { outfitId } }) {
    const { userId } = await getCollection(context, rowId);
    if (!(await isLiveReference(context, 'outfit', outfits, outfitId))) return;
    await context.transaction
      .insert(collectionOutfits)
      .values({ userId, collectionId: rowId, outfitId })
      .onConflictDoNothing();
  },

  async 'collection.removeOutfit'(context, { rowId, args: { outfitId } }) {
    const { userId } = await getCollection(context, rowId);
    if (!(await isLiveReference(context, 'outfit', outfits, outfitId))) return;
    await context.transaction
      .delete(collectionOutfits)
      .where(
        and(
          eq(collectionOutfits.userId, userId),
          eq(collectionOutfits.collectionId, rowId),
          eq(collectionOutfits.outfitId, outfitId),
        ),
      );
  },

  async 'collection.setPacked'(context, { rowId, args: { itemId, isPacked } }) {
    const { userId } = await getCollection(context, rowId);
    if (!(await isLiveReference(context, 'item', items, itemId))) return;
    if (isPacked) {
      await context.transaction
        .insert(packedItems)
        .values({ userId, collectionId: rowId, itemId })
        .onConflictDoNothing();
    } else {
      await context.transaction
        .delete(packedItems)
        .where(
          and(
            eq(packedItems.userId, userId),
            eq(packedItems.collectionId, rowId),
            eq(packedItems.itemId, itemId),
          ),
        );
    }
  },

  async 'collection.delete'({ transaction, userId }, { rowId }) {
    await transaction.delete(collections).where(matchRow(collections, userId, rowId));
  },
};
