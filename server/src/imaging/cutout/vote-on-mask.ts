import type { Photo } from '../photo.js';
import {
  binarizePlane,
  createPlane,
  mapPlane,
  multiplyPlanes,
  resizePlane,
  sumPlane,
  type Plane,
} from '../planes/plane.js';
import { computeOpponentChannels } from './color-statistics.js';
import { computeAmbiguity, computeBorderContact, computeOutlineContrast } from './mask-metrics.js';

// A view's weight is the product of these measures of its mask, each raised to its exponent.
const EXPONENTS = {
  /** The share of the mask that its review accepts. */
  precision: 20,
  /** The share of the review that the mask covers. */
  recall: 8,
  ambiguity: -2,
  /** A mask that spills onto the bedding ends where the photo has no edge. */
  outlineContrast: 6,
  borderClearance: 6,
  /** A print alone scores well on every other measure. */
  completeness: 7,
};
const AMBIGUITY_OFFSET = 0.1;
// A mask with this share of the largest one's area counts as complete.
const COMPLETE_AREA_SHARE = 0.5;

/** The network's mask for one view, and the corrector's opinion of it. */
export interface Candidate {
  probability: Plane;
  review: Plane;
}

/** Returns the mean of the masks, weighted by their plausibility. `photo` has the reviews' size. */
export function averageCandidates(candidates: readonly Candidate[], photo: Photo): Plane {
  const weights = computeVoteWeights(candidates, photo);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, Number.MIN_VALUE);
  const mean = createPlane(candidates[0].probability, () => 0);
  for (const [candidateIndex, { probability }] of candidates.entries()) {
    const share = weights[candidateIndex] / totalWeight;
    for (let index = 0; index < mean.values.length; index++) {
      mean.values[index] += share * probability.values[index];
    }
  }
  return mean;
}

/**
 * Lowers `probability` where the vote is close and `review` finds background. It never raises it,
 * because the review mistakes a floor of the garment's color for a lost part.
 */
export function clearDisputedBackground({ probability, review }: Candidate): Plane {
  const reviews = resizePlane(review, probability).values;
  return mapPlane(probability, (value, index) => {
    const dispute = 4 * value * (1 - value);
    return value - dispute * Math.max(0, value - reviews[index]);
  });
}

function computeVoteWeights(candidates: readonly Candidate[], photo: Photo): number[] {
  const channels = computeOpponentChannels(photo);
  const masks = candidates.map(({ probability }) => binarizePlane(resizePlane(probability, photo)));
  const completeArea = COMPLETE_AREA_SHARE * Math.max(...masks.map(sumPlane));
  return candidates.map(({ probability, review }, index) => {
    const mask = masks[index];
    const accepted = binarizePlane(review);
    const sharedArea = sumPlane(multiplyPlanes(mask, accepted));
    if (sharedArea === 0) return 0;
    return (
      (sharedArea / sumPlane(mask)) ** EXPONENTS.precision *
      (sharedArea / sumPlane(accepted)) ** EXPONENTS.recall *
      (computeAmbiguity(probability) + AMBIGUITY_OFFSET) ** EXPONENTS.ambiguity *
      computeOutlineContrast(mask, channels) ** EXPONENTS.outlineContrast *
      (1 - computeBorderContact(mask)) ** EXPONENTS.borderClearance *
      Math.min(1, sumPlane(mask) / completeArea) ** EXPONENTS.completeness
    );
  });
}
