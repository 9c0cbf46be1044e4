import { DEMO_ACCESSORIES } from './garments/accessories.js';
import { DEMO_BAGS } from './garments/bags.js';
import { DEMO_BOTTOMS } from './garments/bottoms.js';
import { DEMO_DRESSES } from './garments/dresses.js';
import { DEMO_OUTERWEAR } from './garments/outerwear.js';
import { DEMO_SHOES } from './garments/shoes.js';
import { DEMO_TOPS } from './garments/tops.js';

/** A wardrobe that covers every occasion from -10 to 35 °C. */
export const DEMO_GARMENTS = {
  ...DEMO_TOPS,
  ...DEMO_BOTTOMS,
  ...DEMO_DRESSES,
  ...DEMO_OUTERWEAR,
  ...DEMO_SHOES,
  ...DEMO_BAGS,
  ...DEMO_ACCESSORIES,
};

export type DemoGarmentKey = keyof typeof DEMO_GARMENTS;

// Object.keys widens the keys to string.
export const DEMO_GARMENT_KEYS = Object.keys(DEMO_GARMENTS) as DemoGarmentKey[];
