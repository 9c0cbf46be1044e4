import { isInCategory } from '../wardrobe/garment-types.js';
import type { Category, ColorName, GarmentType, Season } from '../wardrobe/vocabulary.js';
import { TRAITS_BY_CATEGORY, TRAITS_BY_TYPE, type GarmentTraits } from './garment-traits.js';
import { createKeywordPattern, inferGarmentType, normalizeText } from './infer-garment-type.js';
import type { ClosetItem } from './types.js';

/** A mid layer is worn alone or under a coat; a shell is always outermost. */
export type Slot = Exclude<Category, 'outerwear'> | 'midLayer' | 'shell';

/** An item with the properties that rules and scores read. */
export interface Garment extends GarmentTraits {
  id: string;
  name: string;
  category: Category;
  slot: Slot;
  type: GarmentType | null;
  /** The dominant color. Null for a piece that is too small to affect the outfit's palette. */
  color: ColorName | null;
  seasons: readonly Season[];
  /** The normalized name and materials. */
  text: string;
  isPatterned: boolean;
  isSportswear: boolean;
}

const MID_LAYER_TYPES: readonly (GarmentType | null)[] = ['blazer', 'cardigan', 'hoodie', 'vest'];
const SPORTSWEAR_TYPES: readonly (GarmentType | null)[] = ['sportsTop', 'leggings', 'joggers'];
const SMALL_TYPES: readonly (GarmentType | null)[] = ['jewelry', 'watch', 'sunglasses'];
const CLOTHING_CATEGORIES: readonly Category[] = ['top', 'bottom', 'dress', 'outerwear'];

const PATTERNED = createKeywordPattern(
  'stripe|striped|breton|floral|plaid|check|checked|tartan|gingham|polka|print|printed|leopard|paisley',
);
const SPORTSWEAR = createKeywordPattern(
  'sport(?!s? coat)|running|runner|gym|training|workout|yoga|athletic|track',
);
const WARM_FABRIC = createKeywordPattern('wool|cashmere|fleece|flannel|corduroy|tweed|thermal');
const LIGHT_FABRIC = createKeywordPattern('linen|chiffon|seersucker|sleeveless|short sleeved?');
const FORMAL_STYLE = createKeywordPattern(
  'silk|satin|velvet|tailored|suit|tuxedo|pencil|formal|trench|dress shirt|briefcase',
);
const RELAXED_STYLE = createKeywordPattern('linen|chino|corduroy|plaid|canvas');
const CASUAL_STYLE = createKeywordPattern(
  'denim (jacket|shirt|skirt|dress)|flannel|cargo|ripped|distressed|graphic|hiking|snow|rubber',
);

const FABRIC_CLO_CHANGE = 0.2;
const WARM_FABRIC_MAX_C = 21;
const LIGHT_FABRIC_MIN_C = 18;
const LIGHT_FABRIC_MAX_C_INCREASE = 6;
const STYLE_FORMALITY_CHANGE = 0.7;
const CASUAL_FORMALITY = 1;
const MAX_FORMALITY = 4;

function applyFabric(traits: GarmentTraits, text: string): GarmentTraits {
  if (WARM_FABRIC.test(text)) {
    const clo = traits.clo * (1 + FABRIC_CLO_CHANGE);
    return { ...traits, clo, maxC: Math.min(traits.maxC, WARM_FABRIC_MAX_C) };
  }
  if (!LIGHT_FABRIC.test(text)) return traits;
  const maxC = traits.maxC + LIGHT_FABRIC_MAX_C_INCREASE;
  const minC = Math.min(maxC, Math.max(traits.minC, LIGHT_FABRIC_MIN_C));
  return { ...traits, clo: traits.clo * (1 - FABRIC_CLO_CHANGE), minC, maxC };
}

function adjustFormality(formality: number, text: string): number {
  if (FORMAL_STYLE.test(text)) return Math.min(MAX_FORMALITY, formality + STYLE_FORMALITY_CHANGE);
  if (CASUAL_STYLE.test(text)) return Math.min(formality, CASUAL_FORMALITY);
  if (!RELAXED_STYLE.test(text) || formality <= CASUAL_FORMALITY) return formality;
  return Math.max(CASUAL_FORMALITY, formality - STYLE_FORMALITY_CHANGE);
}

function resolveType({ garmentType, category, name }: ClosetItem): GarmentType | null {
  // Two devices can change the category and the type concurrently, so they may disagree.
  return garmentType && isInCategory(garmentType, category)
    ? garmentType
    : inferGarmentType(name, category);
}

function getSlot(category: Category, type: GarmentType | null): Slot {
  if (category !== 'outerwear') return category;
  return MID_LAYER_TYPES.includes(type) ? 'midLayer' : 'shell';
}

export function createGarment(item: ClosetItem): Garment {
  const { id, name, category, seasons } = item;
  const type = resolveType(item);
  const text = normalizeText([name, ...item.materialNames].join(' '));
  const baseTraits = type ? TRAITS_BY_TYPE[type] : TRAITS_BY_CATEGORY[category];
  const traits = CLOTHING_CATEGORIES.includes(category)
    ? applyFabric(baseTraits, text)
    : baseTraits;
  const isSportswear = SPORTSWEAR_TYPES.includes(type) || SPORTSWEAR.test(text);
  return {
    id,
    name,
    category,
    slot: getSlot(category, type),
    type,
    color: SMALL_TYPES.includes(type) ? null : (item.colorNames.at(0) ?? null),
    seasons,
    text,
    noun: traits.noun,
    clo: traits.clo,
    minC: traits.minC,
    maxC: traits.maxC,
    formality: isSportswear ? 0 : adjustFormality(traits.formality, text),
    isPatterned: PATTERNED.test(text),
    isSportswear,
  };
}

export function hasType(garment: Garment, types: readonly GarmentType[]): boolean {
  return garment.type !== null && types.includes(garment.type);
}

export function isClothing(garment: Garment): boolean {
  return CLOTHING_CATEGORIES.includes(garment.category);
}

/** Clothing and shoes. Two outfits with the same main pieces are the same outfit. */
export function isMainPiece(garment: Garment): boolean {
  return isClothing(garment) || garment.category === 'shoes';
}

export function coversTorso(garment: Garment): boolean {
  return garment.slot === 'top' || garment.slot === 'dress';
}

/** For example "navy coat". */
export function formatColorAndType({ color, noun }: Garment): string {
  return color ? `${color} ${noun}` : noun;
}
