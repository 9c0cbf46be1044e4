import { getColorName } from '../../src/imaging/colors/color-name.js';
import type { Wardrobe } from '../../src/recommender/types.js';
import { DEMO_GARMENTS } from './demo-garments.js';

/** The demo closet as the recommender's input, with each garment's key as its id. */
export const DEMO_WARDROBE: Wardrobe = {
  items: Object.entries(DEMO_GARMENTS).map(([id, garment]) => ({
    id,
    name: garment.name,
    category: garment.category,
    garmentType: garment.garmentType,
    colorNames: garment.colors.map(getColorName),
    seasons: garment.seasons,
    materialNames: garment.materials,
  })),
  savedOutfits: [],
  wearDays: [],
};
