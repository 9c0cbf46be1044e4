import { GARMENT_TYPES_BY_CATEGORY, type Category, type GarmentType } from './vocabulary.js';

export function isInCategory(garmentType: GarmentType, category: Category): boolean {
  const garmentTypes: readonly GarmentType[] = GARMENT_TYPES_BY_CATEGORY[category];
  return garmentTypes.includes(garmentType);
}
