import type { Category, ColorName, GarmentType, Occasion, Season } from '../wardrobe/vocabulary.js';

export interface ClosetItem {
  id: string;
  name: string;
  category: Category;
  garmentType: GarmentType | null;
  /** The dominant color is first. */
  colorNames: readonly ColorName[];
  /** Empty means all year. */
  seasons: readonly Season[];
  materialNames: readonly string[];
}

/** The items of one calendar date, worn or planned. */
export interface DatedOutfit {
  date: string;
  itemIds: readonly string[];
}

export interface Wardrobe {
  items: readonly ClosetItem[];
  /** The item ids of each saved outfit. */
  savedOutfits: readonly (readonly string[])[];
  wearDays: readonly DatedOutfit[];
}

/** The conditions that one outfit has to suit. */
export interface Day {
  date: string;
  occasion: Occasion;
  minC: number;
  maxC: number;
  isRainy: boolean;
  /** Selects the hemisphere. Null when the location is unknown. */
  latitude: number | null;
}

export type TemperatureUnit = 'C' | 'F';

export interface Suggestion {
  itemIds: string[];
  /** Text for the user. */
  reason: string;
}

export interface Range {
  min: number;
  max: number;
}
