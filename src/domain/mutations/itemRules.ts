import type { ColorName, Item } from '../entities';
import { getColorName } from '../itemColors';
import { getDisplayedPhoto } from '../itemPhoto';
import type { EntityMutations, EntityRules } from './mutation';

const UNPROCESSED_PHOTO = {
  processedPhotoKey: null,
  processedAspectRatio: null,
  maskKey: null,
  isBackgroundRemoved: false,
  isEnhanced: false,
  hasEnhancement: false,
  needsCutoutCheck: false,
  processingState: 'processing',
  processingError: null,
} satisfies Partial<Item>;

function getColorNames(colors: string[], previousItem: Item | null): ColorName[] {
  return colors.flatMap((hex) => getColorName(hex, previousItem) ?? []);
}

function updateFields(item: Item, fields: Partial<Item>): Item {
  return {
    ...item,
    ...fields,
    colorNames: fields.colors ? getColorNames(fields.colors, item) : item.colorNames,
    defaultFields: item.defaultFields.filter((field) => !(field in fields)),
  };
}

/** Returning to the original photo is immediate. Any other combination is rendered by the server. */
function setPhotoOptions(item: Item, options: Partial<Item>): Item {
  const updatedItem = { ...item, ...options };
  return updatedItem.isBackgroundRemoved || updatedItem.isEnhanced
    ? { ...updatedItem, processingState: 'processing' }
    : { ...updatedItem, processedPhotoKey: null, processedAspectRatio: null };
}

function applyMutation(item: Item | null, mutation: EntityMutations['item']): Item | null {
  switch (mutation.type) {
    case 'item.create':
      return (
        item ?? {
          id: mutation.rowId,
          ...mutation.args,
          ...UNPROCESSED_PHOTO,
          colorNames: getColorNames(mutation.args.colors, null),
          updatedAt: mutation.args.createdAt,
        }
      );
    case 'item.update':
      return item && updateFields(item, mutation.args);
    case 'item.replacePhoto':
      return item && { ...item, ...mutation.args, ...UNPROCESSED_PHOTO };
    case 'item.setPhotoOptions':
      return item && setPhotoOptions(item, mutation.args);
    case 'item.repairCutout':
      return item && { ...item, needsCutoutCheck: false, processingState: 'processing' };
    case 'item.delete':
      return null;
  }
}

export const itemRules: EntityRules<'item'> = {
  applyMutation,
  getReferencedIds: (item) =>
    item.brandId ? [item.brandId, ...item.materialIds] : item.materialIds,
  getMediaKeys: (item) => [item.originalPhotoKey],
  // The mask lets the device that took the photo repair its cutout offline.
  getDisplayedMediaKeys: (item) =>
    [getDisplayedPhoto(item).photoKey, item.maskKey].filter((key) => key !== null),
};
