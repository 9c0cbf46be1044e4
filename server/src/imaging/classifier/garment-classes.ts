import type { Category, GarmentType } from '../../wardrobe/vocabulary.js';

export interface GarmentClass {
  /** The `garment_type` of the training data. */
  label: string;
  category: Category;
  /** Null where the label is broader than every garment type. */
  garmentType: GarmentType | null;
  /** Follows the color in a default name. */
  noun: string;
}

/** The classifier's outputs, in order. One further output stands for anything else. */
export const GARMENT_CLASSES: readonly GarmentClass[] = [
  { label: 't-shirt', category: 'top', garmentType: 'tShirt', noun: 'T-shirt' },
  { label: 'longsleeve', category: 'top', garmentType: 'longSleeve', noun: 'long-sleeve top' },
  { label: 'shirt', category: 'top', garmentType: 'shirt', noun: 'shirt' },
  { label: 'blouse', category: 'top', garmentType: 'blouse', noun: 'blouse' },
  { label: 'polo', category: 'top', garmentType: 'polo', noun: 'polo shirt' },
  { label: 'undershirt', category: 'top', garmentType: 'tankTop', noun: 'tank top' },
  { label: 'top', category: 'top', garmentType: null, noun: 'top' },
  { label: 'pants', category: 'bottom', garmentType: 'trousers', noun: 'trousers' },
  { label: 'shorts', category: 'bottom', garmentType: 'shorts', noun: 'shorts' },
  { label: 'skirt', category: 'bottom', garmentType: 'skirt', noun: 'skirt' },
  { label: 'dress', category: 'dress', garmentType: 'dress', noun: 'dress' },
  { label: 'outwear', category: 'outerwear', garmentType: 'jacket', noun: 'jacket' },
  { label: 'blazer', category: 'outerwear', garmentType: 'blazer', noun: 'blazer' },
  { label: 'hoodie', category: 'outerwear', garmentType: 'hoodie', noun: 'hoodie' },
  { label: 'shoes', category: 'shoes', garmentType: null, noun: 'shoes' },
  { label: 'hat', category: 'accessory', garmentType: 'hat', noun: 'hat' },
];

export const UNKNOWN_CLASS_INDEX = GARMENT_CLASSES.length;
