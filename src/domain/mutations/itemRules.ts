import { COLOR_NAMES, COLOR_SWATCHES } from '../../generated/vocabulary';
import type { ColorName, Item } from '../entities';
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

/** The server names measured colors. The form adds only swatches, whose names are known. */
function getColorNames(colors: string[], previousItem: Item | null): ColorName[] {
  return colors.flatMap(
    (hex) =>
      COLOR_NAMES.find((name) => COLOR_SWATCHES[name] === hex) ??
      previousItem?.colorNames[previousItem.colors.indexOf(hex)] ??
      [],
  );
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
  getDisplayedMediaKeys: (item) => [getDisplayedPhoto(item).photoKey],
};
