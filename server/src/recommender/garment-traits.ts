import { FIELD_LIMITS, type Category, type GarmentType } from '../wardrobe/vocabulary.js';

export interface GarmentTraits {
  /** What a reason calls the garment. */
  noun: string;
  /** Thermal insulation in clo. */
  clo: number;
  /** The daytime temperatures at which the garment is comfortable in a complete outfit. */
  minC: number;
  maxC: number;
  /** 0 athletic, 1 casual, 2 smart casual, 3 business, 4 evening wear. */
  formality: number;
}

const { min: MIN_C, max: MAX_C } = FIELD_LIMITS.temperatureC;

export const TRAITS_BY_TYPE: Record<GarmentType, GarmentTraits> = {
  tShirt: { noun: 'T-shirt', clo: 0.08, minC: 10, maxC: MAX_C, formality: 1 },
  longSleeve: { noun: 'top', clo: 0.25, minC: MIN_C, maxC: 21, formality: 1.4 },
  shirt: { noun: 'shirt', clo: 0.22, minC: MIN_C, maxC: 31, formality: 2.6 },
  blouse: { noun: 'blouse', clo: 0.17, minC: 0, maxC: 35, formality: 2.7 },
  polo: { noun: 'polo', clo: 0.15, minC: 13, maxC: MAX_C, formality: 1.8 },
  tankTop: { noun: 'tank top', clo: 0.06, minC: 22, maxC: MAX_C, formality: 1 },
  sweater: { noun: 'sweater', clo: 0.36, minC: MIN_C, maxC: 17, formality: 2 },
  hoodie: { noun: 'hoodie', clo: 0.34, minC: MIN_C, maxC: 18, formality: 0.6 },
  sportsTop: { noun: 'sports top', clo: 0.08, minC: 10, maxC: MAX_C, formality: 0 },

  jeans: { noun: 'jeans', clo: 0.24, minC: MIN_C, maxC: 26, formality: 1.5 },
  trousers: { noun: 'trousers', clo: 0.2, minC: MIN_C, maxC: 31, formality: 2.6 },
  shorts: { noun: 'shorts', clo: 0.08, minC: 22, maxC: MAX_C, formality: 1 },
  skirt: { noun: 'skirt', clo: 0.15, minC: 11, maxC: MAX_C, formality: 2.3 },
  leggings: { noun: 'leggings', clo: 0.17, minC: MIN_C, maxC: 38, formality: 0.2 },
  joggers: { noun: 'joggers', clo: 0.28, minC: MIN_C, maxC: 22, formality: 0.2 },

  dress: { noun: 'dress', clo: 0.3, minC: 11, maxC: 33, formality: 2.5 },
  summerDress: { noun: 'dress', clo: 0.2, minC: 21, maxC: MAX_C, formality: 1.7 },
  knitDress: { noun: 'knit dress', clo: 0.52, minC: -3, maxC: 16, formality: 2.2 },
  eveningDress: { noun: 'evening dress', clo: 0.32, minC: 3, maxC: 36, formality: 4 },
  jumpsuit: { noun: 'jumpsuit', clo: 0.38, minC: 10, maxC: 28, formality: 2.2 },

  jacket: { noun: 'jacket', clo: 0.4, minC: 9, maxC: 19, formality: 1.6 },
  blazer: { noun: 'blazer', clo: 0.36, minC: MIN_C, maxC: 21, formality: 3.1 },
  cardigan: { noun: 'cardigan', clo: 0.3, minC: MIN_C, maxC: 19, formality: 1.8 },
  coat: { noun: 'coat', clo: 0.65, minC: MIN_C, maxC: 11, formality: 2.6 },
  puffer: { noun: 'puffer', clo: 0.8, minC: MIN_C, maxC: 7, formality: 1.2 },
  raincoat: { noun: 'raincoat', clo: 0.38, minC: 8, maxC: 18, formality: 1.4 },
  vest: { noun: 'vest', clo: 0.2, minC: 8, maxC: 18, formality: 1.5 },

  sneakers: { noun: 'sneakers', clo: 0.03, minC: 2, maxC: MAX_C, formality: 1.1 },
  boots: { noun: 'boots', clo: 0.1, minC: MIN_C, maxC: 17, formality: 2.1 },
  heels: { noun: 'heels', clo: 0.02, minC: 5, maxC: MAX_C, formality: 3.3 },
  flats: { noun: 'flats', clo: 0.02, minC: 12, maxC: MAX_C, formality: 2.2 },
  loafers: { noun: 'loafers', clo: 0.03, minC: 7, maxC: 34, formality: 2.5 },
  dressShoes: { noun: 'dress shoes', clo: 0.03, minC: -6, maxC: 36, formality: 3.4 },
  sandals: { noun: 'sandals', clo: 0.01, minC: 23, maxC: MAX_C, formality: 1.3 },

  handbag: { noun: 'bag', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 2.4 },
  tote: { noun: 'tote', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 1.8 },
  backpack: { noun: 'backpack', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 1 },
  clutch: { noun: 'clutch', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 3.8 },

  hat: { noun: 'hat', clo: 0, minC: 24, maxC: MAX_C, formality: 1 },
  beanie: { noun: 'beanie', clo: 0.04, minC: MIN_C, maxC: 3, formality: 1.2 },
  scarf: { noun: 'scarf', clo: 0.05, minC: MIN_C, maxC: 7, formality: 2.2 },
  gloves: { noun: 'gloves', clo: 0.04, minC: MIN_C, maxC: 0, formality: 2.2 },
  belt: { noun: 'belt', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 2.3 },
  tie: { noun: 'tie', clo: 0, minC: MIN_C, maxC: 30, formality: 3.8 },
  jewelry: { noun: 'jewelry', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 3 },
  sunglasses: { noun: 'sunglasses', clo: 0, minC: 22, maxC: MAX_C, formality: 1.6 },
  watch: { noun: 'watch', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 2.6 },

  swimwear: { noun: 'swimwear', clo: 0, minC: 24, maxC: MAX_C, formality: 0 },
  sleepwear: { noun: 'sleepwear', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 0 },
  underwear: { noun: 'underwear', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 2 },
  socks: { noun: 'socks', clo: 0.02, minC: MIN_C, maxC: MAX_C, formality: 2 },
};

/** For an item whose type is neither set nor named: middle values that exclude it from little. */
export const TRAITS_BY_CATEGORY: Record<Category, GarmentTraits> = {
  top: { noun: 'top', clo: 0.2, minC: 0, maxC: 30, formality: 1.8 },
  bottom: { noun: 'bottoms', clo: 0.2, minC: 0, maxC: 30, formality: 1.8 },
  dress: TRAITS_BY_TYPE.dress,
  outerwear: { noun: 'outer layer', clo: 0.5, minC: 0, maxC: 15, formality: 2 },
  shoes: { noun: 'shoes', clo: 0.03, minC: 0, maxC: 32, formality: 1.8 },
  bag: { ...TRAITS_BY_TYPE.handbag, formality: 2 },
  accessory: { noun: 'accessory', clo: 0, minC: 8, maxC: 22, formality: 2 },
  other: { noun: 'piece', clo: 0, minC: MIN_C, maxC: MAX_C, formality: 2 },
};
