import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { groupByParentId } from '../../db/group-rows.js';
import { omitOwner } from '../../db/omit-owner.js';
import { matchRows } from '../../db/owned-rows.js';
import type { Collection } from './collection.schemas.js';
import { collectionOutfits, collections, packedItems } from './collection.table.js';

export async function loadCollections(
  executor: Executor,
  userId: string,
  ids: string[],
): Promise<Map<string, Collection>> {
  const rows = await executor
    .select()
    .from(collections)
    .where(matchRows(collections, userId, ids));
  const outfitIds = groupByParentId(
    await executor
      .select({ parentId: collectionOutfits.collectionId, value: collectionOutfits.outfitId })
      .from(collectionOutfits)
      .where(
        and(eq(collectionOutfits.userId, userId), inArray(collectionOutfits.collectionId, ids)),
      )
      .orderBy(collectionOutfits.insertionOrder),
  );
  const packedItemIds = groupByParentId(
    await executor
      .select({ parentId: packedItems.collectionId, value: packedItems.itemId })
      .from(packedItems)
      .where(and(eq(packedItems.userId, userId), inArray(packedItems.collectionId, ids)))
      .orderBy(packedItems.insertionOrder),
  );
  return new Map(
    rows.map((row) => [
      row.id,
      {
        ...omitOwner(row),
        outfitIds: outfitIds.get(row.id) ?? [],
        packedItemIds: packedItemIds.get(row.id) ?? [],
        createdAt: row.createdAt.toISOString(),
      },
    ]),
  );
}
