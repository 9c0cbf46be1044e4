import { createPlane, type Plane } from '../../planes/plane.js';
import { fillRegion, findRegions } from '../../planes/regions.js';
import { findBest, listRange, SIDES, type Point, type Profile, type Side } from '../geometry.js';
import type { Patch } from '../patch.js';
import { findSymmetryAxis, sampleGarment, type SymmetryAxis } from './symmetry.js';
import { hasFabricAt, type Texture } from './texture.js';

/** Every silhouette is scaled to about this many rows, so thresholds do not depend on the photo. */
export const SILHOUETTE_HEIGHT = 200;

/** Consecutive covered columns of a row; `end` is exclusive. */
export interface Run {
  start: number;
  end: number;
}

/** One side of a straightened garment; x is the distance from its axis of symmetry. */
export interface HalfSilhouette {
  side: Side;
  region: Plane;
  runsByRow: Run[][];
  /** By row: the end of the outermost run, or 0. */
  outerEdge: Profile;
  /** By column: the first row of fabric, or the region's height. */
  topEdge: Profile;
  /** By column: the row after the last covered one, or 0. */
  bottomEdge: Profile;
  toTexturePoint: (point: Point) => Point;
}

/** A region of a garment's photo. */
export interface PatternPiece {
  half: HalfSilhouette;
  patch: Patch;
}

export interface Silhouette {
  halves: HalfSilhouette[];
  /** The fraction of the garment that its mirror image covers. */
  symmetry: number;
}

/** The extent is measured on a sparse sample, which can miss this fraction of it. */
const EXTENT_MARGIN = 0.04;
const MAX_PINHOLE_AREA = 12;
const MAX_HANGER_THICKNESS = 7;

interface Extent {
  top: number;
  height: number;
  halfWidth: number;
}

function measureExtent(points: Point[], { origin, angle }: SymmetryAxis): Extent {
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  const alongs = points.map(({ x, y }) => (x - origin.x) * sine + (y - origin.y) * cosine);
  const acrosses = points.map(({ x, y }) => (x - origin.x) * cosine - (y - origin.y) * sine);
  const length = Math.max(...alongs) - Math.min(...alongs);
  const halfWidth = Math.max(...acrosses.map(Math.abs));
  const margin = EXTENT_MARGIN * Math.max(length, 2 * halfWidth);
  return {
    top: Math.min(...alongs) - margin,
    height: length + 2 * margin,
    halfWidth: halfWidth + margin,
  };
}

/** Returns the runs among `count` cells that start at `firstIndex` and are `stride` apart. */
function listRuns(values: Float32Array, firstIndex: number, stride: number, count: number): Run[] {
  const runs: Run[] = [];
  for (let position = 0; position < count; position++) {
    if (values[firstIndex + position * stride] === 0) continue;
    const lastRun = runs.at(-1);
    if (lastRun?.end === position) lastRun.end++;
    else runs.push({ start: position, end: position + 1 });
  }
  return runs;
}

/** Returns the start of the first run that is thick enough to be fabric. */
function findTopRow(runs: Run[], height: number): number {
  const fabric = runs.find(({ start, end }) => end - start > MAX_HANGER_THICKNESS);
  return (fabric ?? runs.at(0))?.start ?? height;
}

function fillPinholes(region: Plane): void {
  for (const hole of findRegions(region, 0)) {
    if (hole.length <= MAX_PINHOLE_AREA) fillRegion(region, hole, 1);
  }
}

function describeHalf(
  side: Side,
  region: Plane,
  toTexturePoint: HalfSilhouette['toTexturePoint'],
): HalfSilhouette {
  const { width, height, values } = region;
  const runsByRow = listRange(0, height).map((y) => listRuns(values, y * width, 1, width));
  const runsByColumn = listRange(0, width).map((x) => listRuns(values, x, width, height));
  return {
    side,
    region,
    runsByRow,
    outerEdge: runsByRow.map((runs) => runs.at(-1)?.end ?? 0),
    topEdge: runsByColumn.map((runs) => findTopRow(runs, height)),
    bottomEdge: runsByColumn.map((runs) => runs.at(-1)?.end ?? 0),
    toTexturePoint,
  };
}

function createHalf(
  texture: Texture,
  axis: SymmetryAxis,
  extent: Extent,
  side: Side,
): HalfSilhouette {
  const scale = extent.height / SILHOUETTE_HEIGHT;
  const [sine, cosine] = [Math.sin(axis.angle), Math.cos(axis.angle)];
  const toTexturePoint = ({ x, y }: Point): Point => {
    const [across, along] = [side * x * scale, extent.top + y * scale];
    return {
      x: axis.origin.x + across * cosine + along * sine,
      y: axis.origin.y - across * sine + along * cosine,
    };
  };
  const width = Math.ceil(extent.halfWidth / scale);
  const region = createPlane({ width, height: SILHOUETTE_HEIGHT }, (index) => {
    const { x, y } = toTexturePoint({
      x: (index % width) + 0.5,
      y: Math.floor(index / width) + 0.5,
    });
    return hasFabricAt(texture, x, y) ? 1 : 0;
  });
  fillPinholes(region);
  return describeHalf(side, region, toTexturePoint);
}

const MIN_SAMPLE_COUNT = 50;

/** Straightens the garment and splits it along its axis; null when it is too small to analyze. */
export function createSilhouette(texture: Texture): Silhouette | null {
  const points = sampleGarment(texture);
  if (points.length < MIN_SAMPLE_COUNT) return null;
  const axis = findSymmetryAxis(texture, points);
  const extent = measureExtent(points, axis);
  return {
    halves: SIDES.map((side) => createHalf(texture, axis, extent, side)),
    symmetry: axis.overlap,
  };
}

export function getLongestRun(runs: Run[]): Run {
  return runs.length === 0 ? { start: 0, end: 0 } : findBest(runs, ({ start, end }) => end - start);
}

/** Returns `half` with everything outside the rows from `firstRow` to `endRow` removed. */
export function cropRows(half: HalfSilhouette, firstRow: number, endRow: number): HalfSilhouette {
  const { width, values } = half.region;
  const cropped = values
    .slice()
    .fill(0, 0, firstRow * width)
    .fill(0, endRow * width);
  return describeHalf(half.side, { ...half.region, values: cropped }, half.toTexturePoint);
}
