import {
  computeUpperHull,
  findBest,
  listRange,
  sampleProfile,
  type Point,
  type Profile,
} from '../geometry.js';
import { createCurve, type Curve } from '../patch.js';
import type { HalfSilhouette } from './silhouette.js';

/** Weight of the distance from the axis against the row when a corner is located. */
export const CORNER_SLOPE = 0.9;

/** Returns where the side seam `sideEdge` meets the hem, searching the rows down to `hemRow`. */
export function findHemCorner(sideEdge: Profile, topRow: number, hemRow: number): Point {
  const rows = listRange(Math.min((topRow + hemRow) / 2, hemRow - 1), hemRow);
  const y = findBest(rows, (row) => row + CORNER_SLOPE * sideEdge[row]);
  return { x: sideEdge[y], y };
}

/** Returns the convex outline of the hem from the axis to `corner`. */
export function traceHem(half: HalfSilhouette, hemRow: number, corner: Point): Curve {
  const rows = half.bottomEdge.slice(1, corner.x).map((row) => Math.min(row, hemRow + 2));
  const hull = computeUpperHull([hemRow, ...rows, corner.y]);
  return createCurve((parameter) => ({
    x: parameter * corner.x,
    y: sampleProfile(hull, parameter * (hull.length - 1)),
  }));
}
