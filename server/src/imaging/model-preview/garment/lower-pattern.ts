import {
  computeMean,
  computeQuantile,
  findBest,
  interpolateStops,
  listRange,
  sampleProfile,
  type Point,
  type Profile,
} from '../geometry.js';
import { createPatch, smoothCurve, traceRows, type Curve } from '../patch.js';
import { findHemCorner, traceHem } from './hem.js';
import { getLongestRun, SILHOUETTE_HEIGHT, type HalfSilhouette } from './silhouette.js';
import { findHemRow } from './torso-outline.js';
import type { PatternPiece } from './upper-pattern.js';

export interface Waistband {
  center: Point;
  /** The left and the right end. */
  corners: Point[];
  hipHalfWidth: number;
}

export interface LowerPattern {
  /** The left and the right half, from the waistband to the hem. */
  pieces: PatternPiece[];
  waistband: Waistband;
}

export interface TrouserPattern extends LowerPattern {
  crotchRow: number;
}

const SEAM_SMOOTHING_RADIUS = 3;
/** Relative to the hip's half width. */
const RISE_RANGE = { min: 0.8, max: 1.45 };
/** The width of a leg that touches the other one, relative to its width at the crotch. */
const TOUCHING_LEG_TAPER = 0.7;

export function findWaistband(halves: HalfSilhouette[]): Waistband {
  const corners = halves.map((half) => {
    const edge = half.runsByRow.map((runs) => getLongestRun(runs).end);
    const y = findBest(listRange(0, SILHOUETTE_HEIGHT / 3), (row) =>
      edge[row] === 0 ? -Infinity : edge[row] - 1.3 * row,
    );
    return { x: edge[y], y };
  });
  const halfWidth = computeMean(corners.map(({ x }) => x));
  const topRows = halves.flatMap((half) => half.topEdge.slice(0, Math.ceil(0.6 * halfWidth)));
  const center = { x: 0, y: computeQuantile(topRows, 0.7) };
  const hipRow = Math.min(center.y + 0.8 * halfWidth, (center.y + SILHOUETTE_HEIGHT) / 2);
  const hipHalfWidth = computeMean(halves.map((half) => sampleProfile(half.outerEdge, hipRow)));
  return { center, corners, hipHalfWidth };
}

/** Returns how many rows the legs extend below the fabric on the axis; about 0 for a skirt. */
export function measureInseam(halves: HalfSilhouette[], { hipHalfWidth }: Waistband): number {
  const crotchRow = Math.min(
    ...halves.flatMap((half) => half.bottomEdge.slice(0, Math.ceil(0.25 * hipHalfWidth))),
  );
  return Math.min(...halves.map((half) => Math.max(...half.bottomEdge))) - crotchRow;
}

function traceSeam(edge: Profile, firstRow: number, lastRow: number): Curve {
  return smoothCurve(traceRows(edge, firstRow, lastRow), SEAM_SMOOTHING_RADIUS);
}

export function createSkirtPattern(halves: HalfSilhouette[], waistband: Waistband): LowerPattern {
  const hemRow = findHemRow(halves);
  const pieces = halves.map((half, index) => {
    const corner = findHemCorner(half.outerEdge, 0, hemRow);
    const outer = traceSeam(half.outerEdge, waistband.corners[index].y, corner.y);
    const inner = [waistband.center, { x: 0, y: hemRow }];
    return { half, patch: createPatch(inner, outer, { bottom: traceHem(half, hemRow, corner) }) };
  });
  return { pieces, waistband };
}

function findCrotchRow(halves: HalfSilhouette[], waistband: Waistband): number {
  const { center, hipHalfWidth } = waistband;
  const lastRow = Math.min(...halves.map((half) => Math.max(...half.bottomEdge)));
  const maxRow = Math.min(center.y + RISE_RANGE.max * hipHalfWidth, 0.92 * lastRow);
  const hasGap = (row: number): boolean =>
    halves.some((half) => getLongestRun(half.runsByRow[row]).start > 0);
  return listRange(center.y + RISE_RANGE.min * hipHalfWidth, maxRow).find(hasGap) ?? maxRow;
}

function createLeg(half: HalfSilhouette, top: [Point, Point], crotchRow: number): PatternPiece {
  const runs = half.runsByRow.map(getLongestRun);
  const outerEdge = runs.map(({ end }) => end);
  const thighWidth = sampleProfile(outerEdge, crotchRow);
  const innerEdge = runs.map(({ start, end }, row) => {
    if (row < crotchRow) return 0;
    if (start > 0) return start + 0.5;
    // Without a gap the legs touch, or the cutout kept the floor between them.
    const taper = interpolateStops(
      [
        [crotchRow, 1],
        [crotchRow + 2 * thighWidth, TOUCHING_LEG_TAPER],
      ],
      row,
    );
    return Math.max(0, end - taper * thighWidth);
  });
  const lastRow = Math.max(...half.bottomEdge);
  const hemRows = listRange(lastRow - thighWidth, lastRow).filter((row) => outerEdge[row] > 0);
  const outerHemRow = findBest(hemRows, (row) => row + 0.9 * outerEdge[row]);
  const innerHemRow = findBest(hemRows, (row) => row - 0.9 * runs[row].start);
  const inner = traceSeam(innerEdge, top[0].y, innerHemRow);
  return { half, patch: createPatch(inner, traceSeam(outerEdge, top[1].y, outerHemRow)) };
}

export function createTrouserPattern(
  halves: HalfSilhouette[],
  waistband: Waistband,
): TrouserPattern {
  const crotchRow = findCrotchRow(halves, waistband);
  const pieces = halves.map((half, index) =>
    createLeg(half, [waistband.center, waistband.corners[index]], crotchRow),
  );
  return { pieces, waistband, crotchRow };
}
