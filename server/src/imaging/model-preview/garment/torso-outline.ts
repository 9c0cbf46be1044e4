import { computeQuantile, listRange, type Point, type Profile } from '../geometry.js';
import type { HalfSilhouette } from './silhouette.js';

/** A run that starts farther out, relative to the widest row, is a sleeve and not the torso. */
const MAX_TORSO_START = 0.3;
/** The hem is read high in the spread of its rows, so that an open front does not shorten it. */
const HEM_QUANTILE = 0.7;
/** The shoulder tip lies beyond this fraction of the chest's half width. */
const MIN_SHOULDER_WIDTH = 0.7;
/** Rows per column; a steeper outline is the side of a hanging sleeve. */
const MAX_SHOULDER_SLOPE = 1.2;
/** A sleeveless armhole's least depth, relative to the garment's length and to its half width. */
const OPEN_ARMHOLE_DEPTH = { ofLength: 0.18, ofHalfWidth: 1.15 };
/** Rows from the top of a strap to the imaginary shoulder tip, relative to the half width. */
const STRAP_TO_SHOULDER = 0.25;
/** A hanger's hook lies within this fraction of the widest row. */
const HOOK_WIDTH = 0.15;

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
  return computeQuantile(rows, HEM_QUANTILE);
}

/** Returns the point of the outline where a sleeve is set in. */
export function findShoulder({ topEdge }: HalfSilhouette, chestHalfWidth: number): Point {
  const firstX = Math.floor(MIN_SHOULDER_WIDTH * chestHalfWidth);
  const isOnShoulder = (x: number): boolean =>
    topEdge[x] <= topEdge[firstX] + MAX_SHOULDER_SLOPE * (x + 2 - firstX);
  const x = listRange(firstX, chestHalfWidth).findLast(isOnShoulder) ?? firstX;
  return { x, y: topEdge[Math.min(x, topEdge.length - 1)] };
}

/** Returns the point above a sleeveless armhole where the shoulder tip would be. */
export function findOpenShoulder({ topEdge, outerEdge }: HalfSilhouette, hemRow: number): Point {
  const topRow = Math.min(...topEdge.slice(HOOK_WIDTH * Math.max(...outerEdge)));
  const { ofLength, ofHalfWidth } = OPEN_ARMHOLE_DEPTH;
  const isBelowArmhole = (row: number): boolean =>
    row - topRow >= Math.max(ofLength * hemRow, ofHalfWidth * outerEdge[row]);
  const armpitRow = listRange(topRow, hemRow).find(isBelowArmhole) ?? hemRow;
  const x = Math.max(...outerEdge.slice(0, armpitRow + 1)) - 1;
  return { x, y: topRow + STRAP_TO_SHOULDER * x };
}
