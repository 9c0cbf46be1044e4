import { resizePhoto, type Photo } from '../photo.js';
import { blurPlane, dilatePlane, openPlane } from '../planes/filters.js';
import { findMinimumCut } from '../planes/minimum-cut.js';
import {
  interpolate,
  mapPlane,
  resizePlane,
  splitChannels,
  sumPlane,
  type Plane,
} from '../planes/plane.js';
import { fillRegion, findRegions } from '../planes/regions.js';

const CUT_GRID = { width: 128, height: 128 };
// The review overrules the network only where the network's own views disagree.
const REVIEW_SHARE = { unanimous: 0.3, disputed: 0.7 };
const FULL_DISPUTE_SPREAD = 0.4;
const SMOOTHNESS = 5;
const MIN_CHANGE_SHARE = 0.008;
const CHANGE_MARGIN = 2;

interface MaskEvidence {
  probability: Plane;
  review: Plane;
  /** The range of the probabilities that the views gave. */
  spread: Plane;
}

/**
 * Restores lost parts and clears kept background where `review` contradicts `probability`. The
 * new outline follows the photo's edges. The result has the size of `probability`.
 */
export async function correctMask(
  photo: Photo,
  { probability, review, spread }: MaskEvidence,
): Promise<Plane> {
  const coarse = resizePlane(probability, CUT_GRID);
  const spreads = resizePlane(spread, CUT_GRID).values;
  const evidence = mapPlane(resizePlane(review, CUT_GRID), (value, index) => {
    const dispute = Math.min(1, spreads[index] / FULL_DISPUTE_SPREAD);
    const share = interpolate(REVIEW_SHARE.unanimous, REVIEW_SHARE.disputed, dispute);
    return 2 * interpolate(coarse.values[index], value, share) - 1;
  });
  const cut = findMinimumCut(
    evidence,
    splitChannels(await resizePhoto(photo, CUT_GRID)),
    SMOOTHNESS,
  );
  // The network's outline is finer than the cut's, so it stays wherever the two nearly agree.
  const changes = resizePlane(
    dilatePlane(findLargeChanges(coarse, cut), CHANGE_MARGIN),
    probability,
  );
  const { values } = blurPlane(resizePlane(cut, probability), 1);
  return mapPlane(probability, (value, index) =>
    changes.values[index] > 0.5 ? values[index] : value,
  );
}

/** Returns the regions in which two masks of one size differ by more than a sliver or a speck. */
export function findLargeChanges(first: Plane, second: Plane): Plane {
  const disagreement = mapPlane(first, (value, index) =>
    Number(value > 0.5 !== second.values[index] > 0.5),
  );
  const changes = openPlane(disagreement, 1);
  const minArea = MIN_CHANGE_SHARE * sumPlane(first);
  for (const region of findRegions(changes, 1)) {
    if (region.length < minArea) fillRegion(changes, region, 0);
  }
  return changes;
}
