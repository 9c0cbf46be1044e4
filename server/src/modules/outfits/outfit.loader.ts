import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { groupByParentId } from '../../db/group-rows.js';
import { omitOwner } from '../../db/omit-owner.js';
import { matchRows } from '../../db/owned-rows.js';
import type { Outfit } from './outfit.schemas.js';
import { canvasPieces, outfits } from './outfit.table.js';

export async function loadOutfits(
  executor: Executor,
  userId: string,
  ids: string[],
): Promise<Map<string, Outfit>> {
  const rows = await executor
    .select()
    .from(outfits)
    .where(matchRows(outfits, userId, ids));
  const { itemId, x, y, scale, rotation, z } = canvasPieces;
  const piecesByOutfitId = groupByParentId(
    await executor
      .select({ parentId: canvasPieces.outfitId, value: { itemId, x, y, scale, rotation, z } })
      .from(canvasPieces)
      .where(and(eq(canvasPieces.userId, userId), inArray(canvasPieces.outfitId, ids)))
      .orderBy(canvasPieces.insertionOrder),
  );
  return new Map(
    rows.map((row) => [
      row.id,
      {
        ...omitOwner(row),
        pieces: piecesByOutfitId.get(row.id) ?? [],
        createdAt: row.createdAt.toISOString(),
      },
    ]),
  );
}
