import { computeMean, computeQuantile, findBest, listRange, type Profile } from '../geometry.js';
import { SILHOUETTE_HEIGHT, type HalfSilhouette } from './silhouette.js';
import { measureCoreEdge } from './torso-outline.js';

/** Where a sleeve leaves the side of the torso: the armpit, or lower when they touch. */
export interface Notch {
  row: number;
  halfWidth: number;
  /** The sleeve ends here, so everything below is torso. */
  isCuff: boolean;
}

/** What the garment's category and type say about its shape. */
export interface UpperHints {
  sleeves: 'long' | 'short' | 'none' | 'unknown';
  isDress: boolean;
}

const STEP = {
  firstRow: 0.17 * SILHOUETTE_HEIGHT,
  /** The outline narrows by `minDepth` of its width within `rowSpan` rows. */
  rowSpan: 5,
  minDepth: 0.11,
  /** Below a notch the torso keeps this fraction of its width; below a rounded hem it does not. */
  minPersistence: 0.9,
  /** Least width over the widest row, and over the rows below; the base of a hood is narrower. */
  minWidthRatio: 0.25,
  minChestRatio: { top: 0.66, dress: 0.42 },
  /** The shoulder above a notch is within this fraction of the garment's length from its top. */
  maxShoulderRow: { top: 0.6, dress: 0.3 },
  /** How far a sleeve extends beyond the torso, over its half width; a bodice extends less. */
  minOverhang: { top: 0, dress: 0.22, spreadSleeve: 0.7 },
  /** In this upper fraction of a long-sleeved garment, a small step is the end of a hanger. */
  hangerZone: 0.3,
};
const TAPER = {
  /** Fractions of the garment's length. */
  maxTipRow: 0.22,
  maxLength: 0.22,
  minDepth: { top: 0.08, dress: 0.14 },
  /** Relative to the half width; a bulge that starts lower is the bust below an armhole. */
  maxShoulderDrop: 0.5,
  /** Columns per row; the taper ends where the outline is straighter than this. */
  endSlope: 0.2,
};
/** For sleeves that the outline does not show: the torso's share of the width, and their end. */
const INFERRED_SLEEVE = { long: { torsoShare: 0.74 }, short: { torsoShare: 0.85, endRow: 0.3 } };
/** Length over width; a squarer top without a notch has sleeves that lie against it. */
const MIN_SLEEVELESS_ASPECT = 1.2;
/** The narrower of the two notches is reliable above this ratio to the wider. */
const MIN_NOTCH_AGREEMENT = 0.8;
/** Columns per row; a larger step outwards is a cuff that touches the torso. */
const MAX_SEAM_STEP = 5;

function isInwardStep(core: Profile, row: number): boolean {
  const widthAbove = Math.max(...core.slice(row - STEP.rowSpan, row));
  const isNarrower = core[row] < (1 - STEP.minDepth) * widthAbove;
  const hasLevelled = core[row] - core[row + 2] <= 1;
  return isNarrower && hasLevelled && core[row + STEP.rowSpan] >= STEP.minPersistence * core[row];
}

/** Finds the first step inwards in the outline below which the torso continues. */
function findStep(half: HalfSilhouette, hemRow: number, hints: UpperHints): Notch | null {
  const kind = hints.isDress ? 'dress' : 'top';
  const core = measureCoreEdge(half);
  const isTorso = (row: number): boolean =>
    core[row] >= STEP.minWidthRatio * Math.max(...half.outerEdge) &&
    core[row] >= STEP.minChestRatio[kind] * computeQuantile(core.slice(row, hemRow), 0.5) &&
    half.topEdge[core[row] - 1] <= STEP.maxShoulderRow[kind] * hemRow;
  const isSleeve = (row: number): boolean => {
    const overhang = Math.max(...half.outerEdge.slice(0, row)) / core[row] - 1;
    const mustBeSpread = hints.sleeves === 'long' && row < STEP.hangerZone * hemRow;
    return overhang >= STEP.minOverhang[mustBeSpread ? 'spreadSleeve' : kind];
  };
  const rows = listRange(STEP.firstRow, hemRow - STEP.rowSpan);
  const row = rows.find((y) => isInwardStep(core, y) && isTorso(y) && isSleeve(y));
  if (row === undefined) return null;
  return { row, halfWidth: core[row], isCuff: half.outerEdge[row] === core[row] };
}

/** A cap or dolman sleeve has no step: the outline narrows gradually below its widest point. */
function findTaper(half: HalfSilhouette, hemRow: number, kind: 'top' | 'dress'): Notch | null {
  const core = measureCoreEdge(half);
  const tipRow = findBest(listRange(0, TAPER.maxTipRow * hemRow + 1), (row) => core[row]);
  const rows = listRange(tipRow, tipRow + TAPER.maxLength * hemRow + 1);
  const row = findBest(rows, (y) => -core[y] - TAPER.endSlope * y);
  const halfWidth = core[row];
  const isTapered = halfWidth < (1 - TAPER.minDepth[kind]) * core[tipRow];
  const shoulderDrop = half.topEdge[halfWidth + 1] - Math.min(...half.topEdge.slice(halfWidth / 3));
  const isSleeve = isTapered && shoulderDrop < TAPER.maxShoulderDrop * halfWidth;
  return isSleeve ? { row, halfWidth, isCuff: true } : null;
}

function inferNotch(halves: HalfSilhouette[], hemRow: number, hints: UpperHints): Notch | null {
  const measureHalfWidth = (row: number): number =>
    computeMean(halves.map(({ outerEdge }) => outerEdge[row]));
  const { long, short } = INFERRED_SLEEVE;
  if (hints.sleeves === 'short') {
    const row = Math.round(short.endRow * hemRow);
    return { row, halfWidth: Math.round(short.torsoShare * measureHalfWidth(row)), isCuff: true };
  }
  const halfWidth = computeQuantile(listRange(hemRow / 3, hemRow).map(measureHalfWidth), 0.5);
  const isSlender = hints.isDress || hemRow / (2 * halfWidth) >= MIN_SLEEVELESS_ASPECT;
  if (hints.sleeves === 'unknown' && isSlender) return null;
  return { row: hemRow, halfWidth: Math.round(long.torsoShare * halfWidth), isCuff: false };
}

/** Gives both halves the wider of their notches when the other is missing or much narrower. */
function pairNotches(notches: (Notch | null)[]): Notch[] | null {
  const found = notches.filter((notch) => notch !== null);
  if (found.length === 0) return null;
  const widest = findBest(found, ({ halfWidth }) => halfWidth);
  return notches.map((notch) =>
    notch && notch.halfWidth >= MIN_NOTCH_AGREEMENT * widest.halfWidth ? notch : widest,
  );
}

/** Returns a notch for each half, or null for a sleeveless garment. */
export function findNotches(
  halves: HalfSilhouette[],
  hemRow: number,
  hints: UpperHints,
): Notch[] | null {
  if (hints.sleeves === 'none') return null;
  const steps = pairNotches(halves.map((half) => findStep(half, hemRow, hints)));
  if (steps !== null) return steps;
  const tapers = halves.map((half) => findTaper(half, hemRow, hints.isDress ? 'dress' : 'top'));
  if (hints.sleeves !== 'long' && !tapers.includes(null)) return pairNotches(tapers);
  const inferred = inferNotch(halves, hemRow, hints);
  return inferred && halves.map(() => inferred);
}

/** Returns by row the side seam of a torso with sleeves, which hide it above the notch. */
export function traceSideSeam(half: HalfSilhouette, notch: Notch): Profile {
  let lastSeam = notch.halfWidth;
  return measureCoreEdge(half).map((end, row) => {
    if (row <= notch.row) return Math.min(notch.halfWidth, half.outerEdge[row]);
    const seam = !notch.isCuff && end - lastSeam > MAX_SEAM_STEP ? lastSeam : end;
    lastSeam = Math.max(seam, lastSeam - 1);
    return seam;
  });
}
