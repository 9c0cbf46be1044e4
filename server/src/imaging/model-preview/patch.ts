import { interpolate } from '../planes/plane.js';
import {
  computeDistance,
  interpolateStops,
  mixPoints,
  sampleProfile,
  smoothProfile,
  type Point,
  type Profile,
} from './geometry.js';

/** A polyline whose points are evenly spaced in the curve's parameter, which runs from 0 to 1. */
export type Curve = readonly Point[];

/**
 * A four-sided region on one side of an axis of symmetry; x is the distance from that axis.
 * `inner` and `outer` run downwards, `top` and `bottom` from the inner to the outer edge.
 */
export interface Patch {
  inner: Curve;
  outer: Curve;
  top: Curve;
  bottom: Curve;
}

const CURVE_POINT_COUNT = 65;

export function createCurve(getPoint: (parameter: number) => Point): Curve {
  return Array.from({ length: CURVE_POINT_COUNT }, (_, index) =>
    getPoint(index / (CURVE_POINT_COUNT - 1)),
  );
}

export function sampleCurve(curve: Curve, parameter: number): Point {
  const position = parameter * (curve.length - 1);
  return mixPoints(curve[Math.floor(position)], curve[Math.ceil(position)], position % 1);
}

export function getLastPoint(curve: Curve): Point {
  return curve[curve.length - 1];
}

/** Returns the curve whose x at each row from `firstRow` to `lastRow` is that row's `profile`. */
export function traceRows(profile: Profile, firstRow: number, lastRow: number): Curve {
  return createCurve((parameter) => {
    const y = interpolate(firstRow, lastRow, parameter);
    return { x: sampleProfile(profile, y), y };
  });
}

/** Returns a parabola from `from` to `to` whose middle is `sag` below the straight line. */
export function createArc(from: Point, to: Point, sag: number): Curve {
  return createCurve((parameter) => {
    const { x, y } = mixPoints(from, to, parameter);
    return { x, y: y + 4 * sag * parameter * (1 - parameter) };
  });
}

export function smoothCurve(curve: Curve, radius: number): Curve {
  const xs = smoothProfile(
    curve.map(({ x }) => x),
    radius,
  );
  const ys = smoothProfile(
    curve.map(({ y }) => y),
    radius,
  );
  return xs.map((x, index) => ({ x, y: ys[index] }));
}

function accumulateLengths(points: readonly Point[]): number[] {
  let length = 0;
  return points.map(
    (point, index) => (length += computeDistance(points[index - 1] ?? point, point)),
  );
}

export function computeLength(curve: Curve): number {
  return accumulateLengths(curve)[curve.length - 1];
}

/** Returns the curve through `points` whose parameter is proportional to arc length. */
export function resampleByLength(points: readonly Point[]): Curve {
  const stops = accumulateLengths(points).map((length, index) => [length, index] as const);
  const [totalLength] = stops[stops.length - 1];
  return createCurve((parameter) => {
    const index = interpolateStops(stops, parameter * totalLength);
    return sampleCurve(points, index / Math.max(1, points.length - 1));
  });
}

/** Returns the patch between two edges, with straight ends unless `ends` gives curves. */
export function createPatch(
  inner: Curve,
  outer: Curve,
  ends: Partial<Pick<Patch, 'top' | 'bottom'>> = {},
): Patch {
  const top = ends.top ?? [inner[0], outer[0]];
  const bottom = ends.bottom ?? [getLastPoint(inner), getLastPoint(outer)];
  return { inner, outer, top, bottom };
}

/** Returns the offset of `curve` at `parameter` from the straight line between its ends. */
function computeBulge(curve: Curve, parameter: number): Point {
  const point = sampleCurve(curve, parameter);
  const chord = mixPoints(curve[0], getLastPoint(curve), parameter);
  return { x: point.x - chord.x, y: point.y - chord.y };
}

/**
 * Returns the point at `across` (0 inner, 1 outer) and `along` (0 top, 1 bottom). This is a Coons
 * patch: it meets all four edges exactly, so the mapping between two patches has no gaps.
 */
export function samplePatch(patch: Patch, across: number, along: number): Point {
  const ruled = mixPoints(sampleCurve(patch.inner, along), sampleCurve(patch.outer, along), across);
  const bulge = mixPoints(
    computeBulge(patch.top, across),
    computeBulge(patch.bottom, across),
    along,
  );
  return { x: ruled.x + bulge.x, y: ruled.y + bulge.y };
}

export function measurePatchWidth(patch: Patch, along: number): number {
  return computeDistance(sampleCurve(patch.inner, along), sampleCurve(patch.outer, along));
}
