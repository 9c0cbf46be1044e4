import type { Category, GarmentType, Season } from '../../../src/wardrobe/vocabulary.js';

export interface DemoGarment {
  name: string;
  category: Category;
  garmentType: GarmentType;
  /** Hex values, the dominant color first. */
  colors: string[];
  seasons: Season[];
  brand: string;
  materials: string[];
  price: string;
  currency: string;
  purchasedDaysAgo: number;
  labels: string[];
}
