import { sumPlane } from '../../planes/plane.js';
import { SILHOUETTE_HEIGHT, type HalfSilhouette, type Silhouette } from '../garment/silhouette.js';
import { findHemRow } from '../garment/torso-outline.js';
import { listRange } from '../geometry.js';
import { samplePatch } from '../patch.js';
import type { FittedGarment, Panel } from './panel.js';

/** A less symmetric garment is crumpled, folded or badly cut out. */
const MIN_SYMMETRY = 0.8;
/** The share of a half's bounding box that is fabric; less is only a fragment. */
const MIN_FILL = 0.25;
/** Rows that the garment extends near its axis. */
const MIN_MIDDLE_LENGTH = 0.1 * SILHOUETTE_HEIGHT;
const MIN_HALF_WIDTH = 0.06 * SILHOUETTE_HEIGHT;
const SAMPLE_POSITIONS = listRange(0, 12).map((index) => (index + 0.5) / 12);
const MIN_FABRIC_FRACTION = 0.85;

export function isPlausibleSilhouette({ halves, symmetry }: Silhouette): boolean {
  const isSolid = ({ region, outerEdge }: HalfSilhouette): boolean => {
    const halfWidth = Math.max(...outerEdge);
    const height = outerEdge.filter((end) => end > 0).length;
    return halfWidth >= MIN_HALF_WIDTH && sumPlane(region) >= MIN_FILL * halfWidth * height;
  };
  return (
    symmetry >= MIN_SYMMETRY && halves.every(isSolid) && findHemRow(halves) >= MIN_MIDDLE_LENGTH
  );
}

/** For each sample of the panel's opaque area: whether the photo has fabric there. */
function sampleFabric({ source, getSolidity }: Panel): boolean[] {
  return SAMPLE_POSITIONS.flatMap((along) =>
    SAMPLE_POSITIONS.filter((across) => getSolidity(across, along) > 0).map((across) => {
      const { x, y } = samplePatch(source.patch, across, along);
      return (
        source.half.runsByRow[Math.floor(y)]?.some(({ start, end }) => x >= start && x < end) ??
        false
      );
    }),
  );
}

/** A degenerate silhouette, such as one with an empty half, yields landmarks that are NaN. */
function isFinitePanel({ source, target }: Panel): boolean {
  const points = [source.patch, target].flatMap(({ inner, outer, top, bottom }) =>
    [inner, outer, top, bottom].flat(),
  );
  return points.every(({ x, y }) => Number.isFinite(x) && Number.isFinite(y));
}

/** False when the landmarks missed the garment, so that much of it would be smeared edge color. */
export function isPlausibleFit({ bodyPanels, sleevePanels }: FittedGarment): boolean {
  if (![...bodyPanels, ...sleevePanels].every(isFinitePanel)) return false;
  const samples = bodyPanels.flatMap(sampleFabric);
  return (
    samples.length > 0 && samples.filter(Boolean).length >= MIN_FABRIC_FRACTION * samples.length
  );
}
