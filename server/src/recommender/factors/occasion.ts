import type { GarmentType, Occasion } from '../../wardrobe/vocabulary.js';
import { hasType, isMainPiece, type Garment } from '../garment.js';
import { computeMean, getDistanceToRange } from '../math.js';
import type { Range } from '../types.js';

interface DressCode {
  formality: Range;
  preferredTypes: readonly GarmentType[];
  avoidedTypes: readonly GarmentType[];
}

const DRESS_CODES: Record<Occasion, DressCode> = {
  casual: {
    formality: { min: 0.9, max: 2.1 },
    preferredTypes: ['tShirt', 'jeans', 'shorts', 'summerDress', 'sweater', 'sneakers', 'sandals'],
    avoidedTypes: [],
  },
  work: {
    formality: { min: 2, max: 3.2 },
    preferredTypes: ['shirt', 'blouse', 'trousers', 'blazer', 'loafers', 'tote'],
    avoidedTypes: ['shorts', 'tankTop', 'hoodie', 'sandals', 'eveningDress', 'clutch'],
  },
  formal: {
    formality: { min: 3, max: 5 },
    preferredTypes: ['eveningDress', 'blazer', 'dressShoes', 'heels', 'clutch', 'tie'],
    avoidedTypes: ['jeans', 'shorts', 'tShirt', 'hoodie', 'cardigan', 'sneakers', 'backpack'],
  },
  sport: {
    formality: { min: 0, max: 0.6 },
    preferredTypes: ['sportsTop', 'leggings', 'joggers'],
    avoidedTypes: ['jeans', 'sandals', 'jacket', 'tote'],
  },
  party: {
    formality: { min: 2, max: 4 },
    preferredTypes: ['dress', 'eveningDress', 'jumpsuit', 'blouse', 'skirt', 'heels', 'clutch'],
    avoidedTypes: ['backpack', 'tote'],
  },
  travel: {
    formality: { min: 0.6, max: 2.1 },
    preferredTypes: ['tShirt', 'longSleeve', 'hoodie', 'cardigan', 'sneakers', 'backpack'],
    avoidedTypes: ['heels'],
  },
  other: { formality: { min: 1, max: 2.8 }, preferredTypes: [], avoidedTypes: [] },
};

/** A garment this far outside the dress code is used only if the closet has no better one. */
const FORMALITY_TOLERANCE = 0.85;
/** A larger difference between two pieces, such as heels with a hoodie, looks unintended. */
const MAX_COHERENT_FORMALITY_SPREAD = 1.3;
const SPREAD_PENALTY = 0.4;
const PREFERRED_TYPE_SCORE = 0.25;
const AVOIDED_TYPE_SCORE = -1;
const NON_SPORT_FABRIC = /\b(denim|leather|linen|silk|wool)\b/;

export function getFormalityError(garment: Garment, occasion: Occasion): number {
  return getDistanceToRange(garment.formality, DRESS_CODES[occasion].formality);
}

function isAvoided(garment: Garment, occasion: Occasion): boolean {
  if (garment.isSportswear) return occasion !== 'sport' && occasion !== 'travel';
  if (garment.text.includes('briefcase')) return occasion !== 'work';
  if (occasion === 'sport' && NON_SPORT_FABRIC.test(garment.text)) return true;
  return hasType(garment, DRESS_CODES[occasion].avoidedTypes);
}

export function suitsOccasion(garment: Garment, occasion: Occasion): boolean {
  return (
    !isAvoided(garment, occasion) && getFormalityError(garment, occasion) < FORMALITY_TOLERANCE
  );
}

export function isPreferred(garment: Garment, occasion: Occasion): boolean {
  if (occasion === 'sport' && garment.isSportswear) return true;
  return hasType(garment, DRESS_CODES[occasion].preferredTypes) && suitsOccasion(garment, occasion);
}

function scoreGarment(garment: Garment, occasion: Occasion): number {
  const preferenceScore = isPreferred(garment, occasion) ? PREFERRED_TYPE_SCORE : 0;
  const avoidanceScore = isAvoided(garment, occasion) ? AVOIDED_TYPE_SCORE : 0;
  return preferenceScore + avoidanceScore - getFormalityError(garment, occasion);
}

export function scoreOccasion(garments: readonly Garment[], occasion: Occasion): number {
  const formalities = garments.filter(isMainPiece).map(({ formality }) => formality);
  const spread = Math.max(...formalities) - Math.min(...formalities);
  const excessSpread = Math.max(0, spread - MAX_COHERENT_FORMALITY_SPREAD);
  const meanScore = computeMean(garments, (garment) => scoreGarment(garment, occasion));
  return meanScore - SPREAD_PENALTY * excessSpread;
}
