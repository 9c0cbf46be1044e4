import { and, eq } from 'drizzle-orm';
import { matchRow } from '../../db/owned-rows.js';
import { items } from '../items/item.table.js';
import { MutationRejection } from '../sync/mutation-handler.js';
import { assertMediaExists, filterLiveReferences } from '../sync/row-checks.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import type { Outfit } from './outfit.schemas.js';
import { canvasPieces, outfits } from './outfit.table.js';

export type Canvas = Pick<Outfit, 'canvasRevision' | 'background' | 'pieces'>;

/** Replaces the canvas of an existing outfit. A piece whose item was deleted counts as missing. */
export async function writeCanvas(
  context: UserTransaction,
  outfitId: string,
  { canvasRevision, background, pieces }: Canvas,
): Promise<void> {
  const { transaction, userId } = context;
  const itemIds = pieces.map((piece) => piece.itemId);
  if (new Set(itemIds).size < itemIds.length) {
    throw new MutationRejection('invalid_mutation', 'pieces must not repeat an itemId');
  }
  if (background.type === 'image') await assertMediaExists(context, [background.value]);
  const liveItemIds = await filterLiveReferences(context, 'item', items, itemIds);
  const livePieces = pieces.filter((piece) => liveItemIds.includes(piece.itemId));

  await transaction
    .update(outfits)
    .set({ canvasRevision, background, missingPieceCount: pieces.length - livePieces.length })
    .where(matchRow(outfits, userId, outfitId));
  await transaction
    .delete(canvasPieces)
    .where(and(eq(canvasPieces.userId, userId), eq(canvasPieces.outfitId, outfitId)));
  if (livePieces.length > 0) {
    await transaction
      .insert(canvasPieces)
      .values(livePieces.map((piece) => ({ ...piece, userId, outfitId })));
  }
}
