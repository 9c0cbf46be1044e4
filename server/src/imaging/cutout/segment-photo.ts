import type { Perceptron } from '../network/perceptron.js';
import { resizePhoto, type Photo } from '../photo.js';
import { openPlane } from '../planes/filters.js';
import { mapPlane, resizePlane, sumPlane, type Plane } from '../planes/plane.js';
import { findRegions } from '../planes/regions.js';
import { cleanMask } from './clean-mask.js';
import { computeAmbiguity, computeIou } from './mask-metrics.js';
import { FEATURE_GRID } from './pixel-features.js';
import { EXTRA_VIEWS, FIRST_VIEW, MASK_GRID, type PredictMask } from './predict-mask.js';
import { refineEdges } from './refine-edges.js';
import { reviewMask } from './review-mask.js';
import type { Segmentation } from './segmenter.js';
import { averageCandidates, clearDisputedBackground, type Candidate } from './vote-on-mask.js';

const MAX_SINGLE_PASS_AMBIGUITY = 0.09;
// A disagreement with the review that is smaller than this share of the garment is a speck.
const MIN_DISAGREEMENT_SHARE = 0.008;

export interface SegmentationModels {
  predictMask: PredictMask;
  corrector: Perceptron;
}

/** Runs the network once, and on further views only when the first mask is uncertain. */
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
  if (isUncertain(candidates[0])) {
    for (const view of EXTRA_VIEWS) {
      candidates.push(createCandidate(await predictMask(coarsePhoto, view)));
    }
    const vote = averageCandidates(candidates, featurePhoto);
    probability = clearDisputedBackground(createCandidate(vote));
  }
  const coarseMask = cleanMask(coarsePhoto, probability);
  return {
    mask: refineEdges(photo, coarsePhoto, coarseMask),
    confidence: computeConfidence(coarseMask, candidates),
  };
}

function isUncertain({ probability, review }: Candidate): boolean {
  if (computeAmbiguity(probability) > MAX_SINGLE_PASS_AMBIGUITY) return true;
  const mask = resizePlane(probability, review);
  const disagreement = mapPlane(mask, (value, index) =>
    Number(value > 0.5 !== review.values[index] > 0.5),
  );
  // Opening removes the slivers along the outline.
  return findRegions(openPlane(disagreement, 1), 1).some(
    (region) => region.length >= MIN_DISAGREEMENT_SHARE * sumPlane(mask),
  );
}

/** Returns the mean IoU of the final mask and what the network predicted for each view. */
function computeConfidence(mask: Plane, candidates: readonly Candidate[]): number {
  const total = candidates.reduce((sum, { probability }) => sum + computeIou(mask, probability), 0);
  return total / candidates.length;
}
