import { interpolate, mapPlane } from '../../planes/plane.js';
import { findRegions } from '../../planes/regions.js';
import {
  computeDistance,
  computeMean,
  findBest,
  listRange,
  type Point,
  type Profile,
} from '../geometry.js';
import { createPatch, resampleByLength, smoothCurve, type Curve } from '../patch.js';
import { CORNER_SLOPE } from './hem.js';
import type { HalfSilhouette, PatternPiece } from './silhouette.js';

interface Armhole {
  shoulder: Point;
  armpit: Point;
}

/** Lengths are fractions of the torso's half width. */
const MIN_SLEEVE_WIDTH = 0.3;
const MIN_SLEEVE_AREA = 0.035;
/** The cuff is the fabric beyond this fraction of the sleeve's reach. */
const CUFF_START = 0.75;
/** A fraction of the sleeve's width, where the cutout may have kept floor beside the torso. */
const INNER_EDGE_INSET = 0.14;
const SMOOTHING_RADIUS = 4;

/** Coordinates along the sleeve (y) and across it, towards its outer edge (x). */
interface SleeveFrame {
  toLocal: (point: Point) => Point;
  toSilhouette: (point: Point) => Point;
}

/** Returns the fabric outside `sideSeam` that is attached to the armhole. */
function listSleevePoints(half: HalfSilhouette, sideSeam: Profile, armhole: Armhole): Point[] {
  const { width } = half.region;
  const toPoint = (index: number): Point => ({ x: index % width, y: Math.floor(index / width) });
  const outside = mapPlane(half.region, (value, index) => {
    const { x, y } = toPoint(index);
    return x >= Math.max(sideSeam[y], y <= armhole.armpit.y ? armhole.shoulder.x : 0) ? value : 0;
  });
  const sleeve = findRegions(outside, 1).find((indices) =>
    indices.some((index) => toPoint(index).y <= armhole.armpit.y),
  );
  return (sleeve ?? []).map(toPoint);
}

function createSleeveFrame(points: Point[], { shoulder, armpit }: Armhole): SleeveFrame {
  const origin = { x: shoulder.x * 0.85, y: (2 * shoulder.y + armpit.y) / 3 };
  const reach = Math.max(...points.map((point) => computeDistance(origin, point)));
  const cuff = points.filter((point) => computeDistance(origin, point) >= CUFF_START * reach);
  const angle = Math.atan2(
    computeMean(cuff.map(({ x }) => x)) - origin.x,
    computeMean(cuff.map(({ y }) => y)) - origin.y,
  );
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  return {
    toLocal: ({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }),
    toSilhouette: ({ x, y }) => ({ x: x * cosine + y * sine, y: y * cosine - x * sine }),
  };
}

/** Returns by local row the least and the greatest local x of `points`. */
function measureSlices(points: Point[]): Map<number, { min: number; max: number }> {
  const slices = new Map<number, { min: number; max: number }>();
  for (const { x, y } of points) {
    const { min, max } = slices.get(Math.round(y)) ?? { min: x, max: x };
    slices.set(Math.round(y), { min: Math.min(min, x), max: Math.max(max, x) });
  }
  return slices;
}

/** Returns the sleeve as a patch whose top is the armhole; null when there is too little fabric. */
export function findSleeve(
  half: HalfSilhouette,
  sideSeam: Profile,
  armhole: Armhole,
): PatternPiece | null {
  const torsoHalfWidth = armhole.armpit.x;
  const points = listSleevePoints(half, sideSeam, armhole);
  if (points.length <= MIN_SLEEVE_AREA * torsoHalfWidth ** 2) return null;

  const frame = createSleeveFrame(points, armhole);
  const localPoints = points.map(frame.toLocal);
  const slices = measureSlices(localPoints);
  const [shoulder, armpit] = [armhole.shoulder, armhole.armpit].map(frame.toLocal);
  const outerCorner = findBest(localPoints, ({ x, y }) => y + CORNER_SLOPE * x);
  const innerCorner = findBest(localPoints, ({ x, y }) => y - CORNER_SLOPE * x);

  const traceEdge = (
    start: Point,
    end: Point,
    getX: (min: number, max: number) => number,
  ): Curve => {
    const edge = listRange(start.y + 1, end.y + 1).flatMap((y) => {
      const slice = slices.get(y);
      return slice ? [{ x: getX(slice.min, slice.max), y }] : [];
    });
    return smoothCurve(
      resampleByLength([start, ...edge].map(frame.toSilhouette)),
      SMOOTHING_RADIUS,
    );
  };
  // Where the torso hides part of the sleeve, the adjoining fabric stands in for it.
  const minWidth = MIN_SLEEVE_WIDTH * torsoHalfWidth;
  const getInnerX = (min: number, max: number): number =>
    Math.min(interpolate(min, max, INNER_EDGE_INSET), max - minWidth);
  const inner = traceEdge(armpit, innerCorner, getInnerX);
  return {
    half,
    patch: createPatch(
      inner,
      traceEdge(shoulder, outerCorner, (_, max) => max),
    ),
  };
}
