import { findBest, listRange, SIDES, type Point, type Profile, type Side } from '../geometry.js';
import { containsPoint, listComponents, type Region } from './regions.js';
import { findSymmetryAxis, sampleRegion, type SymmetryAxis } from './symmetry.js';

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
  region: Region;
  runsByRow: Run[][];
  /** By row: the end of the outermost run, or 0. */
  outerEdge: Profile;
  /** By column: the first covered row, or the region's height. */
  topEdge: Profile;
  /** By column: the row after the last covered one, or 0. */
  bottomEdge: Profile;
  toTexturePoint: (point: Point) => Point;
}

export interface Silhouette {
  halves: HalfSilhouette[];
  /** The fraction of the garment that its mirror image covers. */
  symmetry: number;
}

/** The extent is measured on a sparse sample, which can miss this fraction of it. */
const EXTENT_MARGIN = 0.04;
const MAX_PINHOLE_AREA = 12;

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

function listRuns({ width, cells }: Region, row: number): Run[] {
  const runs: Run[] = [];
  for (let x = 0; x < width; x++) {
    if (cells[row * width + x] === 0) continue;
    const lastRun = runs.at(-1);
    if (lastRun?.end === x) lastRun.end++;
    else runs.push({ start: x, end: x + 1 });
  }
  return runs;
}

function fillPinholes(region: Region): void {
  for (const hole of listComponents(region, 0)) {
    if (hole.length > MAX_PINHOLE_AREA) continue;
    for (const index of hole) region.cells[index] = 1;
  }
}

function describeHalf(
  side: Side,
  region: Region,
  toTexturePoint: HalfSilhouette['toTexturePoint'],
): HalfSilhouette {
  const rows = listRange(0, region.height);
  const columns = listRange(0, region.width);
  const runsByRow = rows.map((row) => listRuns(region, row));
  return {
    side,
    region,
    runsByRow,
    outerEdge: runsByRow.map((runs) => runs.at(-1)?.end ?? 0),
    topEdge: columns.map((x) => rows.find((y) => containsPoint(region, x, y)) ?? region.height),
    bottomEdge: columns.map((x) => rows.findLastIndex((y) => containsPoint(region, x, y)) + 1),
    toTexturePoint,
  };
}

function createHalf(
  source: Region,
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
  const cells = new Uint8Array(width * SILHOUETTE_HEIGHT).map((_, index) => {
    const { x, y } = toTexturePoint({
      x: (index % width) + 0.5,
      y: Math.floor(index / width) + 0.5,
    });
    return containsPoint(source, x, y) ? 1 : 0;
  });
  const region = { width, height: SILHOUETTE_HEIGHT, cells };
  fillPinholes(region);
  return describeHalf(side, region, toTexturePoint);
}

const MIN_SAMPLE_COUNT = 50;

/** Straightens `region` and splits it along its axis; null when it is too small to analyze. */
export function createSilhouette(region: Region): Silhouette | null {
  const points = sampleRegion(region);
  if (points.length < MIN_SAMPLE_COUNT) return null;
  const axis = findSymmetryAxis(region, points);
  const extent = measureExtent(points, axis);
  return {
    halves: SIDES.map((side) => createHalf(region, axis, extent, side)),
    symmetry: axis.overlap,
  };
}

export function getLongestRun(runs: Run[]): Run {
  return runs.length === 0 ? { start: 0, end: 0 } : findBest(runs, ({ start, end }) => end - start);
}

/** Returns `half` with everything outside the rows from `firstRow` to `endRow` removed. */
export function cropRows(half: HalfSilhouette, firstRow: number, endRow: number): HalfSilhouette {
  const { width, cells } = half.region;
  const cropped = cells
    .slice()
    .fill(0, 0, firstRow * width)
    .fill(0, endRow * width);
  return describeHalf(half.side, { ...half.region, cells: cropped }, half.toTexturePoint);
}
