import { clamp, interpolate } from '../../planes/plane.js';
import { findBest, listRange, sampleProfile, type Point, type Profile } from '../geometry.js';
import { createPatch, smoothCurve, traceRows, type Curve } from '../patch.js';
import { CORNER_SLOPE, findHemCorner, traceHem } from './hem.js';
import {
  getLongestRun,
  SILHOUETTE_HEIGHT,
  type HalfSilhouette,
  type PatternPiece,
  type Run,
} from './silhouette.js';
import { findHemRow } from './torso-outline.js';
import type { Waistband } from './waistband.js';

export interface LowerPattern {
  /** The left and the right half, from the waistband to the hem. */
  pieces: PatternPiece[];
  waistband: Waistband;
}

export interface TrouserPattern extends LowerPattern {
  crotchRow: number;
}

const SEAM_SMOOTHING_RADIUS = 3;
/** Relative to the hip's half width: the crotch's depth, and how far from the axis it may be. */
const RISE_RANGE = { min: 0.8, max: 1.45 };
const MAX_CROTCH_OFFSET = 0.25;
const MIN_INSEAM = 0.05 * SILHOUETTE_HEIGHT;
/** A leg that touches the other narrows to `ratio` of its thigh within `length` thigh widths. */
const TOUCHING_LEG_TAPER = { ratio: 0.7, length: 2 };

function findShorterLegEnd(halves: HalfSilhouette[]): number {
  return Math.min(...halves.map(({ bottomEdge }) => Math.max(...bottomEdge)));
}

/** True when both halves extend clearly below the fabric near the axis. */
export function hasLegGap(halves: HalfSilhouette[], { hipHalfWidth }: Waistband): boolean {
  const middleRows = halves.flatMap(({ bottomEdge }) =>
    bottomEdge.slice(0, MAX_CROTCH_OFFSET * hipHalfWidth + 1),
  );
  return findShorterLegEnd(halves) - Math.min(...middleRows) >= MIN_INSEAM;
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

function findCrotchRow(halves: HalfSilhouette[], { center, hipHalfWidth }: Waistband): number {
  const maxRow = Math.min(
    center.y + RISE_RANGE.max * hipHalfWidth,
    findShorterLegEnd(halves) - MIN_INSEAM,
  );
  const hasGap = (row: number): boolean =>
    halves.some((half) => getLongestRun(half.runsByRow[row]).start > 0);
  return listRange(center.y + RISE_RANGE.min * hipHalfWidth, maxRow).find(hasGap) ?? maxRow;
}

function traceInseam(runs: Run[], crotchRow: number, thighWidth: number): Profile {
  return runs.map(({ start, end }, row) => {
    if (row < crotchRow) return 0;
    if (start > 0) return start;
    // Without a gap the legs touch, or the cutout kept the floor between them.
    const progress = clamp((row - crotchRow) / (TOUCHING_LEG_TAPER.length * thighWidth), 0, 1);
    return Math.max(0, end - thighWidth * interpolate(1, TOUCHING_LEG_TAPER.ratio, progress));
  });
}

function createLeg(
  half: HalfSilhouette,
  center: Point,
  corner: Point,
  crotchRow: number,
): PatternPiece {
  const runs = half.runsByRow.map(getLongestRun);
  const outerEdge = runs.map(({ end }) => end);
  const thighWidth = sampleProfile(outerEdge, crotchRow);
  const coveredRows = listRange(0, runs.length).filter((row) => outerEdge[row] > 0);
  const hemRows = coveredRows.slice(-Math.ceil(thighWidth));
  const outerHemRow = findBest(hemRows, (row) => row + CORNER_SLOPE * runs[row].end);
  const innerHemRow = findBest(hemRows, (row) => row - CORNER_SLOPE * runs[row].start);
  const inner = traceSeam(traceInseam(runs, crotchRow, thighWidth), center.y, innerHemRow);
  return { half, patch: createPatch(inner, traceSeam(outerEdge, corner.y, outerHemRow)) };
}

export function createTrouserPattern(
  halves: HalfSilhouette[],
  waistband: Waistband,
): TrouserPattern {
  const crotchRow = findCrotchRow(halves, waistband);
  const pieces = halves.map((half, index) =>
    createLeg(half, waistband.center, waistband.corners[index], crotchRow),
  );
  return { pieces, waistband, crotchRow };
}
