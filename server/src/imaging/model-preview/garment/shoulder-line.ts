import {
  computeMean,
  computeUpperHull,
  findBest,
  listRange,
  sampleProfile,
  smoothProfile,
  type Point,
  type Profile,
} from '../geometry.js';
import { createCurve, type Curve } from '../patch.js';
import type { HalfSilhouette } from './silhouette.js';

export interface ShoulderLine {
  /** From the axis, straight across the neck opening, to the tip of the shoulder. */
  curve: Curve;
  /** Where the neck opening ends, as a parameter of `curve`. */
  neckWidth: number;
  /** Rows of collar or hood above the line. */
  collarHeight: number;
}

/** Fractions of the shoulder's distance from the axis. */
const NECK_WIDTH_RANGE = { min: 0.4, max: 0.8 };
const HANGER_HOOK_WIDTH = 0.22;
const MIN_HOOD_HEIGHT = 0.25;
/** Rows per column; whatever rises more steeply is a collar or a hood. */
const MAX_SLOPE = 0.6;
const SLOPE_UNDER_HOOD = 0.35;

function limitSlope(half: HalfSilhouette, shoulder: Point, maxSlope: number): Profile {
  return listRange(0, shoulder.x + 1).map((x) =>
    Math.max(half.topEdge[x], shoulder.y - maxSlope * (shoulder.x - x)),
  );
}

function findNeckColumn(rows: Profile): number {
  const { min, max } = NECK_WIDTH_RANGE;
  return findBest(listRange(min * rows.length, max * rows.length), (x) => -rows[x] - x / 10);
}

function measureCollarHeight(half: HalfSilhouette, shoulder: Point, neckRow: number): number {
  return neckRow - Math.min(...half.topEdge.slice(HANGER_HOOK_WIDTH * shoulder.x, shoulder.x));
}

function traceHalf(half: HalfSilhouette, shoulder: Point, hasSleeves: boolean): ShoulderLine {
  const steepRows = limitSlope(half, shoulder, MAX_SLOPE);
  const excess = measureCollarHeight(half, shoulder, steepRows[findNeckColumn(steepRows)]);
  const hasHood = excess > MIN_HOOD_HEIGHT * shoulder.x;
  const rows = hasHood ? limitSlope(half, shoulder, SLOPE_UNDER_HOOD) : steepRows;
  const neckColumn = findNeckColumn(rows);
  const neckRow = rows[neckColumn];
  // Without sleeves the edge falls into the armhole, and the line continues above it.
  const getMaxRow = (x: number): number =>
    hasSleeves ? Infinity : neckRow + SLOPE_UNDER_HOOD * (x - neckColumn);
  const line = rows.map((row, x) => (x <= neckColumn ? neckRow : Math.min(row, getMaxRow(x))));
  const smoothLine = hasSleeves
    ? smoothProfile(line, 2)
    : computeUpperHull(line.map((row) => -row)).map((height) => -height);
  return {
    curve: createCurve((parameter) => ({
      x: parameter * shoulder.x,
      y: sampleProfile(smoothLine, parameter * (line.length - 1)),
    })),
    neckWidth: neckColumn / shoulder.x,
    collarHeight: Math.max(0, measureCollarHeight(half, shoulder, neckRow)),
  };
}

/** Traces the top of each half up to its shoulder; the lines meet on the axis. */
export function traceShoulderLines(
  outlines: { half: HalfSilhouette; shoulder: Point }[],
  hasSleeves: boolean,
): ShoulderLine[] {
  const lines = outlines.map(({ half, shoulder }) => traceHalf(half, shoulder, hasSleeves));
  const axisRow = computeMean(lines.map(({ curve }) => curve[0].y));
  return lines.map((line) => ({
    ...line,
    curve: line.curve.map(({ x, y }, index) => {
      const weight = Math.max(0, 1 - index / (line.curve.length * line.neckWidth));
      return { x, y: y + weight * (axisRow - line.curve[0].y) };
    }),
  }));
}
