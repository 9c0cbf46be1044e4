import {
  computeMean,
  computeQuantile,
  findBest,
  listRange,
  sampleProfile,
  type Point,
} from '../geometry.js';
import { getLongestRun, SILHOUETTE_HEIGHT, type HalfSilhouette } from './silhouette.js';

/** The top of trousers, shorts or a skirt. */
export interface Waistband {
  center: Point;
  /** The left and the right end. */
  corners: Point[];
  hipHalfWidth: number;
  /** The garment's length over its hip width. */
  aspect: number;
}

/** Columns per row; a flared skirt widens more slowly than this below its corner. */
const CORNER_SLOPE = 1.3;
/** The center is read low in the spread of the top edge, below a hanger's hook and clips. */
const CENTER_QUANTILE = 0.7;
/** Relative to the waistband's half width. */
const CENTER_WIDTH = 0.6;
const HIP_DEPTH = 0.8;

function findCorner({ runsByRow }: HalfSilhouette): Point {
  const edge = runsByRow.map((runs) => getLongestRun(runs).end);
  const y = findBest(listRange(0, SILHOUETTE_HEIGHT / 3), (row) =>
    edge[row] === 0 ? -Infinity : edge[row] - CORNER_SLOPE * row,
  );
  return { x: edge[y], y };
}

export function findWaistband(halves: HalfSilhouette[]): Waistband {
  const corners = halves.map(findCorner);
  const halfWidth = computeMean(corners.map(({ x }) => x));
  const topRows = halves.flatMap(({ topEdge }) => topEdge.slice(0, CENTER_WIDTH * halfWidth + 1));
  const center = { x: 0, y: computeQuantile(topRows, CENTER_QUANTILE) };
  const length = Math.max(...halves.flatMap(({ bottomEdge }) => bottomEdge)) - center.y;
  const hipRow = center.y + Math.min(HIP_DEPTH * halfWidth, length / 2);
  const hipHalfWidth = computeMean(halves.map(({ outerEdge }) => sampleProfile(outerEdge, hipRow)));
  return { center, corners, hipHalfWidth, aspect: length / (2 * hipHalfWidth) };
}
