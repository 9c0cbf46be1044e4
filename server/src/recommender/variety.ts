import type { Category } from '../wardrobe/vocabulary.js';
import type { Candidates } from './candidates.js';
import type { Garment } from './garment.js';
import { computeSum } from './math.js';
import { scoreOutfit, type ScoringContext } from './score.js';
import { findBestOutfit, getOutfitKey, type Outfit, type Penalties } from './search.js';

/** The cost of each repetition of a garment. A repeated top is more obvious than repeated shoes. */
const REPETITION_PENALTIES: Record<Category, number> = {
  top: 0.5,
  dress: 0.9,
  bottom: 0.3,
  outerwear: 0.15,
  shoes: 0.12,
  bag: 0.05,
  accessory: 0.05,
  other: 0,
};
const REPEATED_BASE_PENALTY = 1;

/** A further outfit is dropped when it scores this much less than the first. */
const MAX_SCORE_GAP = 1.5;
const ATTEMPTS_PER_OUTFIT = 2;

/** Identifies the top and bottom, or the dress. */
export function getBaseKey(outfit: Outfit): string {
  return getOutfitKey(outfit.filter(({ slot }) => ['top', 'bottom', 'dress'].includes(slot)));
}

/** Adds the cost of resembling `outfits`, scaled by `weight`, and excludes their repetition. */
export function penalizeRepetition(
  penalties: Penalties,
  outfits: readonly Outfit[],
  weight: number,
): Penalties {
  const useCounts = new Map<Garment, number>();
  for (const garment of outfits.flat()) useCounts.set(garment, (useCounts.get(garment) ?? 0) + 1);
  const baseKeys = outfits.map(getBaseKey);
  return {
    getGarmentPenalty: (garment) =>
      penalties.getGarmentPenalty(garment) +
      weight * REPETITION_PENALTIES[garment.category] * (useCounts.get(garment) ?? 0),
    getCombinationPenalty: (garments) => {
      const baseKey = getBaseKey(garments);
      const repeatCount = computeSum(baseKeys, (key) => Number(key === baseKey));
      return penalties.getCombinationPenalty(garments) + REPEATED_BASE_PENALTY * repeatCount;
    },
    excludedKeys: new Set([...penalties.excludedKeys, ...outfits.map(getOutfitKey)]),
  };
}

/** Extends `firstOutfit` to at most `outfitCount` outfits that differ from each other. */
export function addAlternatives(
  firstOutfit: Outfit,
  outfitCount: number,
  search: { candidates: Candidates; context: ScoringContext; penalties: Penalties },
): Outfit[] {
  const { candidates, context, penalties } = search;
  const minScore = scoreOutfit(firstOutfit, context) - MAX_SCORE_GAP;
  const outfits = [firstOutfit];
  const isAcceptable = (outfit: Outfit): boolean => scoreOutfit(outfit, context) >= minScore;
  // A dropped outfit still counts as a repetition, so that the next attempt finds another one.
  for (let attempt = 1; attempt < ATTEMPTS_PER_OUTFIT * outfitCount; attempt += 1) {
    const outfit = findBestOutfit(candidates, context, penalizeRepetition(penalties, outfits, 1));
    if (!outfit) break;
    outfits.push(outfit);
    if (outfits.filter(isAcceptable).length === outfitCount) break;
  }
  return outfits.filter(isAcceptable);
}
