import { isInCategory } from '../../wardrobe/garment-types.js';
import type { Category, GarmentType } from '../../wardrobe/vocabulary.js';
import { MutationRejection, type MutationByType } from '../sync/mutation-handler.js';
import type { ItemUpdate } from './item.repository.js';
import type { ItemRow } from './item.table.js';

export type ItemEdit = MutationByType['item.update']['args'];

export function assertGarmentTypeInCategory(
  garmentType: GarmentType | null,
  category: Category,
): void {
  if (garmentType && !isInCategory(garmentType, category)) {
    throw new MutationRejection(
      'invalid_mutation',
      `garmentType (${garmentType}) must belong to category (${category})`,
    );
  }
}

/** Returns `edit` with its consequences for the other fields of `item`. */
export function resolveItemEdit(item: ItemRow, edit: ItemEdit): ItemUpdate {
  const category = edit.category ?? item.category;
  const keptGarmentType =
    item.garmentType && isInCategory(item.garmentType, category) ? item.garmentType : null;
  const garmentType = edit.garmentType === undefined ? keptGarmentType : edit.garmentType;
  assertGarmentTypeInCategory(garmentType, category);
  const defaultFields = item.defaultFields.filter((field) => edit[field] === undefined);
  return { ...edit, garmentType, defaultFields };
}
