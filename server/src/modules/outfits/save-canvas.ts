import { FIELD_LIMITS } from '../../wardrobe/vocabulary.js';
import { assertCanCreate, assertCanEdit } from '../billing/plan-limits.js';
import type { MutationByType } from '../sync/mutation-handler.js';
import { isAlreadyCreated } from '../sync/row-checks.js';
import { recordChanges, type UserTransaction } from '../sync/user-transaction.js';
import { writeCanvas, type Canvas } from './outfit-canvas.js';
import { findOutfitIdByRevision, getOutfit } from './outfit.repository.js';
import { outfits, type OutfitRow } from './outfit.table.js';

const COPY_SUFFIX = ' (copy)';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function createCopyName(name: string): string {
  const prefix = name.slice(0, FIELD_LIMITS.nameLength - COPY_SUFFIX.length);
  return `${prefix.replace(TRAILING_HIGH_SURROGATE, '')}${COPY_SUFFIX}`;
}

/** The copy's id is its revision, so every replay of the mutation names the same copy. */
async function saveAsCopy(
  context: UserTransaction,
  original: OutfitRow,
  canvas: Canvas,
): Promise<void> {
  const id = canvas.canvasRevision;
  if (await isAlreadyCreated(context, 'outfit', outfits, id)) return;
  await assertCanCreate(context, 'outfit');
  await context.transaction.insert(outfits).values({
    ...original,
    id,
    name: createCopyName(original.name),
    thumbnailKey: null,
    thumbnailSignature: null,
    modelPreviewKey: null,
    modelPreviewItemIds: [],
    createdAt: context.now,
  });
  await writeCanvas(context, id, canvas);
  await recordChanges(context, 'outfit', [id]);
}

/**
 * Updates the outfit that is still at the base revision: the target, or the copy that an earlier
 * save from the same device became. Without one, another device has saved first, and both canvases
 * are kept.
 */
export async function saveCanvas(
  context: UserTransaction,
  { rowId, args }: MutationByType['outfit.saveCanvas'],
): Promise<void> {
  const outfitId = await findOutfitIdByRevision(context, args.baseCanvasRevision, rowId);
  if (outfitId) {
    await assertCanEdit(context, 'outfit', outfitId);
    await writeCanvas(context, outfitId, args);
    await recordChanges(context, 'outfit', [outfitId]);
    return;
  }
  const target = await getOutfit(context, rowId);
  if (target.canvasRevision !== args.canvasRevision) await saveAsCopy(context, target, args);
}
