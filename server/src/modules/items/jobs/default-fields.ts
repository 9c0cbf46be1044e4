import type { Classification } from '../../../imaging/classifier/classifier.js';
import { getColorName } from '../../../imaging/colors/color-name.js';
import type { Category } from '../../../wardrobe/vocabulary.js';
import type { ItemUpdate } from '../item.repository.js';
import type { ItemRow } from '../item.table.js';

type DescribedItem = Pick<ItemRow, 'category' | 'garmentType' | 'colors' | 'defaultFields'>;

const CATEGORY_NOUNS: Record<Category, string> = {
  top: 'top',
  bottom: 'bottoms',
  dress: 'dress',
  outerwear: 'jacket',
  shoes: 'shoes',
  bag: 'bag',
  accessory: 'accessory',
  other: 'item',
};

export function needsColors(item: DescribedItem): boolean {
  return item.colors.length === 0 || item.defaultFields.includes('colors');
}

export function fillColors(item: DescribedItem, colors: string[]): ItemUpdate {
  if (!needsColors(item)) return {};
  return { colors, defaultFields: [...new Set([...item.defaultFields, 'colors' as const])] };
}

/** Fills the category, type and name that the user has not set, never against one that they have. */
export function fillGarmentFields(item: DescribedItem, classification: Classification): ItemUpdate {
  const { garmentClass, isCategoryCertain, isClassCertain } = classification;
  const { category } = garmentClass;
  const chosenType = item.defaultFields.includes('garmentType') ? null : item.garmentType;
  const isCategoryOpen = item.defaultFields.includes('category') && chosenType === null;
  if (!isCategoryCertain || (!isCategoryOpen && item.category !== category)) return {};

  const update: ItemUpdate = { category };
  if (item.defaultFields.includes('garmentType')) {
    update.garmentType = isClassCertain ? garmentClass.garmentType : null;
  }
  if (item.defaultFields.includes('name')) {
    const fitsClass = isClassCertain && [null, garmentClass.garmentType].includes(chosenType);
    update.name = formatName(
      item.colors[0],
      fitsClass ? garmentClass.noun : CATEGORY_NOUNS[category],
    );
  }
  return update;
}

function formatName(hex: string, noun: string): string {
  const colorName = getColorName(hex);
  return `${colorName[0].toUpperCase()}${colorName.slice(1)} ${noun}`;
}
