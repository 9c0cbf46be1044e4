import { computeMean, computeQuantile, findBest, listRange, type Profile } from '../geometry.js';
import { SILHOUETTE_HEIGHT, type HalfSilhouette } from './silhouette.js';

/** Where a sleeve leaves the side of the torso: the armpit, or lower when they touch. */
export interface Notch {
  row: number;
  halfWidth: number;
}

const NOTCH_ROW_SPAN = 5;
/** A notch narrows the garment by this fraction within NOTCH_ROW_SPAN rows. */
const MIN_NOTCH_DEPTH = 0.11;
/** Below a notch the torso keeps this fraction of its width; below a rounded hem it does not. */
const MIN_PERSISTENCE = 0.9;
const FIRST_NOTCH_ROW = 0.17 * SILHOUETTE_HEIGHT;
/** Fractions of the garment's length. */
const MAX_CAP_ROW = 0.22;
const MAX_TAPER_LENGTH = 0.22;
const MIN_TAPER_DEPTH = 0.08;
/** Relative to the half width; a bulge that starts lower is the bust below an armhole. */
const MAX_SHOULDER_DROP = 0.5;
/** Columns per row; the taper ends where the outline is straighter than this. */
const TAPER_END_SLOPE = 0.2;
/** Least width at a notch, over the widest row and over the rows below; a hood's base is narrower. */
const MIN_TORSO_RATIO = 0.25;
const MIN_CHEST_RATIO = { top: 0.66, dress: 0.42 };
/** Columns per row; a larger step outwards is a cuff that touches the torso. */
const MAX_SEAM_STEP = 5;
/** A run that starts farther out, relative to the widest row, is a sleeve and not the torso. */
const MAX_TORSO_START = 0.3;

/** Returns by row the end of the fabric that is connected to the garment's middle. */
export function measureCoreEdge(half: HalfSilhouette): Profile {
  const maxStart = MAX_TORSO_START * Math.max(...half.outerEdge);
  return half.runsByRow.map((runs) => runs.findLast(({ start }) => start <= maxStart)?.end ?? 0);
}

/** Returns the row of the hem near the axis, where no sleeve hangs. */
export function findHemRow(halves: HalfSilhouette[]): number {
  const rows = halves.flatMap((half) =>
    half.bottomEdge.slice(0, Math.ceil(MAX_TORSO_START * Math.max(...half.outerEdge))),
  );
  return computeQuantile(rows, 0.7);
}

export function findNotch(half: HalfSilhouette, hemRow: number, isDress: boolean): Notch | null {
  const core = measureCoreEdge(half);
  const minRatio = isDress ? MIN_CHEST_RATIO.dress : MIN_CHEST_RATIO.top;
  const row = listRange(FIRST_NOTCH_ROW, hemRow - NOTCH_ROW_SPAN).find((y) => {
    const widthAbove = Math.max(...core.slice(y - NOTCH_ROW_SPAN, y));
    const isNarrower = core[y] < (1 - MIN_NOTCH_DEPTH) * widthAbove;
    const hasLevelled = core[y] - core[y + 2] <= 1;
    const persists = core[y + NOTCH_ROW_SPAN] >= MIN_PERSISTENCE * core[y];
    if (!isNarrower || !hasLevelled || !persists) return false;
    const isTorso = core[y] >= MIN_TORSO_RATIO * Math.max(...half.outerEdge);
    return isTorso && core[y] >= minRatio * computeQuantile(core.slice(y, hemRow), 0.5);
  });
  return row === undefined ? null : { row, halfWidth: core[row] };
}

/** A cap or dolman sleeve has no notch: the outline narrows gradually below its widest point. */
export function findTaper(half: HalfSilhouette, hemRow: number): Notch | null {
  const core = measureCoreEdge(half);
  const tipRow = findBest(listRange(0, MAX_CAP_ROW * hemRow), (row) => core[row]);
  const rows = listRange(tipRow, tipRow + MAX_TAPER_LENGTH * hemRow);
  const row = findBest(rows, (y) => -core[y] - TAPER_END_SLOPE * y);
  const isTapered = core[row] < (1 - MIN_TAPER_DEPTH) * core[tipRow];
  const startsAtShoulder =
    half.topEdge[core[row] + 1] - Math.min(...half.topEdge.slice(core[row] / 3)) <
    MAX_SHOULDER_DROP * core[row];
  return isTapered && startsAtShoulder ? { row, halfWidth: core[row] } : null;
}

/** Returns the typical half width of the garment's lower part, sleeves included. */
export function measureOverallHalfWidth(halves: HalfSilhouette[], hemRow: number): number {
  return computeMean(
    halves.map((half) => computeQuantile(half.outerEdge.slice(0.35 * hemRow, 0.85 * hemRow), 0.5)),
  );
}

/** Returns by row the side seam of a torso with sleeves, which hide it above the notch. */
export function traceSideSeam(half: HalfSilhouette, notch: Notch): Profile {
  let lastSeam = notch.halfWidth;
  return measureCoreEdge(half).map((end, row) => {
    if (row <= notch.row) return Math.min(notch.halfWidth, half.outerEdge[row]);
    const seam = end - lastSeam > MAX_SEAM_STEP ? lastSeam : end;
    lastSeam = Math.max(seam, lastSeam - 1);
    return seam;
  });
}
