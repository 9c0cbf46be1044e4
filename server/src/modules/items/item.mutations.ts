import { assertCanCreate, assertCanEdit } from '../billing/plan-limits.js';
import { resolveCatalogReferences } from '../catalog/catalog-references.js';
import { MutationRejection, type MutationHandlers } from '../sync/mutation-handler.js';
import { assertMediaExists, isAlreadyCreated, rejectMissingRow } from '../sync/row-checks.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import { deleteItem } from './delete-item.js';
import { retryItemProcessing, startItemProcessing } from './item-processing.js';
import { assertGarmentTypeInCategory, resolveItemEdit } from './item-rules.js';
import { findItem, updateItem, type ItemUpdate } from './item.repository.js';
import { items, type ItemRow } from './item.table.js';

const UNPROCESSED_PHOTO: ItemUpdate = {
  processedPhotoKey: null,
  processedAspectRatio: null,
  maskKey: null,
  detectedCutout: null,
  isBackgroundRemoved: false,
  isEnhanced: false,
  hasEnhancement: false,
  needsCutoutCheck: false,
};

async function getEditableItem(context: UserTransaction, id: string): Promise<ItemRow> {
  const item = await findItem(context.transaction, context.userId, id);
  if (!item) return rejectMissingRow(context, 'item', id);
  await assertCanEdit(context, 'item', id);
  return item;
}

export const itemMutationHandlers: MutationHandlers<'item'> = {
  async 'item.create'(context, { rowId, args }) {
    if (await isAlreadyCreated(context, 'item', items, rowId)) return;
    assertGarmentTypeInCategory(args.garmentType, args.category);
    await assertCanCreate(context, 'item');
    await assertMediaExists(context, [args.originalPhotoKey]);
    const item = {
      ...args,
      ...(await resolveCatalogReferences(context, args)),
      userId: context.userId,
      id: rowId,
      createdAt: new Date(args.createdAt),
      updatedAt: context.now,
    };
    await context.transaction.insert(items).values(item);
    await startItemProcessing(context, item, { kind: 'analyze', input: {} });
  },

  async 'item.update'(context, { rowId, args }) {
    const item = await getEditableItem(context, rowId);
    await updateItem(context, rowId, {
      ...resolveItemEdit(item, args),
      ...(await resolveCatalogReferences(context, args)),
    });
    if (args.colors?.length === 0)
      await startItemProcessing(context, item, { kind: 'analyze', input: {} });
  },

  async 'item.replacePhoto'(context, { rowId, args }) {
    const item = await getEditableItem(context, rowId);
    await assertMediaExists(context, [args.originalPhotoKey]);
    // The app sends the unchanged key to retry failed processing.
    if (args.originalPhotoKey === item.originalPhotoKey) return retryItemProcessing(context, item);
    await updateItem(context, rowId, { ...UNPROCESSED_PHOTO, ...args });
    await startItemProcessing(context, { ...item, ...args }, { kind: 'analyze', input: {} });
  },

  async 'item.setPhotoOptions'(context, { rowId, args }) {
    const item = await getEditableItem(context, rowId);
    const { isBackgroundRemoved, isEnhanced } = { ...item, ...args };
    // An option can be on only when its AI job has run for the current photo.
    await updateItem(context, rowId, {
      isBackgroundRemoved: isBackgroundRemoved && item.maskKey !== null,
      isEnhanced: isEnhanced && item.hasEnhancement,
    });
    await startItemProcessing(context, item, { kind: 'render', input: {} });
  },

  async 'item.repairCutout'(context, { rowId, args }) {
    const item = await getEditableItem(context, rowId);
    if (args.originalPhotoKey !== item.originalPhotoKey || item.maskKey === null) {
      throw new MutationRejection(
        'invalid_mutation',
        `item ${rowId} has no cutout of originalPhotoKey (${args.originalPhotoKey})`,
      );
    }
    await startItemProcessing(context, item, { kind: 'repair', input: { strokes: args.strokes } });
  },

  'item.delete': (context, { rowId }) => deleteItem(context, rowId),
};
