import type { Perceptron } from '../network/perceptron.js';
import { resizePhoto, type Photo } from '../photo.js';
import { createPlane, resizePlane, sumPlane, type Plane } from '../planes/plane.js';
import { cleanMask } from './clean-mask.js';
import { correctMask, findLargeChanges } from './correct-mask.js';
import { computeAmbiguity, computeIou } from './mask-metrics.js';
import { FEATURE_GRID } from './pixel-features.js';
import { EXTRA_VIEWS, FIRST_VIEW, MASK_GRID, type PredictMask } from './predict-mask.js';
import { refineEdges } from './refine-edges.js';
import { reviewMask } from './review-mask.js';
import type { Segmentation } from './segmenter.js';

const MAX_SINGLE_PASS_AMBIGUITY = 0.09;
// Sharpens the vote: a view whose agreement is 0.8 weighs a quarter of one that agrees fully.
const AGREEMENT_EXPONENT = 6;
const AMBIGUITY_OFFSET = 0.1;
// A second round sees the colors of the parts that the first one restored.
const CORRECTION_ROUND_COUNT = 2;

export interface SegmentationModels {
  predictMask: PredictMask;
  corrector: Perceptron;
}

interface Candidate {
  probability: Plane;
  review: Plane;
}

/** Runs the network once, and on further views only when the first mask is in doubt. */
export async function segmentPhoto(
  { predictMask, corrector }: SegmentationModels,
  photo: Photo,
): Promise<Segmentation> {
  const coarsePhoto = await resizePhoto(photo, MASK_GRID);
  const featurePhoto = await resizePhoto(coarsePhoto, FEATURE_GRID);
  const createCandidate = (probability: Plane): Candidate => ({
    probability,
    review: reviewMask(corrector, featurePhoto, probability),
  });

  const candidates = [createCandidate(await predictMask(coarsePhoto, FIRST_VIEW))];
  let [{ probability }] = candidates;
  if (isInDoubt(candidates[0])) {
    for (const view of EXTRA_VIEWS)
      candidates.push(createCandidate(await predictMask(photo, view)));
    const spread = computeSpread(candidates);
    probability = averageCandidates(candidates);
    for (let round = 0; round < CORRECTION_ROUND_COUNT; round++) {
      probability = await correctMask(coarsePhoto, { ...createCandidate(probability), spread });
    }
  }
  const coarseMask = cleanMask(coarsePhoto, probability);
  return {
    mask: refineEdges(photo, coarsePhoto, coarseMask),
    confidence: computeConfidence(coarseMask, candidates),
  };
}

function isInDoubt({ probability, review }: Candidate): boolean {
  if (computeAmbiguity(probability) > MAX_SINGLE_PASS_AMBIGUITY) return true;
  return sumPlane(findLargeChanges(resizePlane(probability, review), review)) > 0;
}

function computeVoteWeight({ probability, review }: Candidate): number {
  const agreement = computeIou(resizePlane(probability, review), review);
  return agreement ** AGREEMENT_EXPONENT / (computeAmbiguity(probability) + AMBIGUITY_OFFSET);
}

function averageCandidates(candidates: readonly Candidate[]): Plane {
  const weights = candidates.map(computeVoteWeight);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, Number.EPSILON);
  return createPlane(MASK_GRID, (index) =>
    candidates.reduce(
      (sum, { probability }, rank) =>
        sum + (probability.values[index] * weights[rank]) / totalWeight,
      0,
    ),
  );
}

function computeSpread(candidates: readonly Candidate[]): Plane {
  return createPlane(MASK_GRID, (index) => {
    const values = candidates.map(({ probability }) => probability.values[index]);
    return Math.max(...values) - Math.min(...values);
  });
}

/** Returns the mean IoU of the final mask and what the network predicted for each view. */
function computeConfidence(mask: Plane, candidates: readonly Candidate[]): number {
  const total = candidates.reduce((sum, { probability }) => sum + computeIou(mask, probability), 0);
  return total / candidates.length;
}
