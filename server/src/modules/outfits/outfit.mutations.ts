import { matchRow } from '../../db/owned-rows.js';
import { assertCanCreate, assertCanEdit } from '../billing/plan-limits.js';
import { items } from '../items/item.table.js';
import { MutationRejection, type MutationHandlers } from '../sync/mutation-handler.js';
import {
  assertMediaExists,
  assertOwnedReferences,
  isAlreadyCreated,
  isRowDeleted,
} from '../sync/row-checks.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import { deleteOutfit } from './delete-outfit.js';
import { writeCanvas } from './outfit-canvas.js';
import { getOutfit } from './outfit.repository.js';
import type { Outfit } from './outfit.schemas.js';
import { outfits } from './outfit.table.js';
import { saveCanvas } from './save-canvas.js';

function assertTemperatureRange({
  tempMinC,
  tempMaxC,
}: Pick<Outfit, 'tempMinC' | 'tempMaxC'>): void {
  if (tempMinC !== null && tempMaxC !== null && tempMinC > tempMaxC) {
    throw new MutationRejection(
      'invalid_mutation',
      `tempMinC (${tempMinC}) must be <= tempMaxC (${tempMaxC})`,
    );
  }
}

async function assertValidReferences(
  context: UserTransaction,
  fields: Partial<Outfit>,
): Promise<void> {
  const { inspirationImages = [], modelPreviewKey, modelPreviewItemIds = [] } = fields;
  await assertMediaExists(context, [
    modelPreviewKey,
    ...inspirationImages.map((image) => image.photoKey),
  ]);
  // A deleted item stays in the list, because the preview still shows it.
  await assertOwnedReferences(context, 'item', items, modelPreviewItemIds);
}

export const outfitMutationHandlers: MutationHandlers<'outfit'> = {
  async 'outfit.create'(context, { rowId, args }) {
    if (await isAlreadyCreated(context, 'outfit', outfits, rowId)) return;
    assertTemperatureRange(args);
    await assertCanCreate(context, 'outfit');
    await assertValidReferences(context, args);
    await context.transaction
      .insert(outfits)
      .values({ ...args, userId: context.userId, id: rowId, createdAt: new Date(args.createdAt) });
    await writeCanvas(context, rowId, args);
  },

  async 'outfit.update'(context, { rowId, args }) {
    const updatedOutfit = { ...(await getOutfit(context, rowId)), ...args };
    await assertCanEdit(context, 'outfit', rowId);
    assertTemperatureRange(updatedOutfit);
    await assertValidReferences(context, args);
    await context.transaction
      .update(outfits)
      .set(updatedOutfit)
      .where(matchRow(outfits, context.userId, rowId));
  },

  'outfit.saveCanvas': saveCanvas,

  // A thumbnail is not an edit, so a read-only outfit accepts it.
  async 'outfit.setThumbnail'(context, { rowId, args }) {
    // The app renders thumbnails by itself, and the user could do nothing about a rejected one.
    if (await isRowDeleted(context, 'outfit', outfits, rowId)) return;
    await getOutfit(context, rowId);
    await assertMediaExists(context, [args.thumbnailKey]);
    await context.transaction
      .update(outfits)
      .set(args)
      .where(matchRow(outfits, context.userId, rowId));
  },

  'outfit.delete': (context, { rowId }) => deleteOutfit(context, rowId),
};
