import { FIELD_LIMITS } from '../generated/vocabulary';
import type { Point, Size } from './canvas/geometry';
import { clamp } from './clamp';
import type { BrushStroke } from './entities';

// A stroke's points are fractions of the photo's width and height.

const COORDINATE_PRECISION = 10_000;

export function formatStrokePath(points: readonly Point[], photo: Size): string {
  'worklet';
  if (points.length === 0) return 'M0,0';
  // Repeating the first point makes a single tap a dot.
  const coordinates = [points[0], ...points].map(
    ({ x, y }) => `${x * photo.width},${y * photo.height}`,
  );
  return `M${coordinates.join('L')}`;
}

export function clampToPhoto({ x, y }: Point): Point {
  const roundFraction = (value: number): number =>
    Math.round(clamp(value, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return { x: roundFraction(x), y: roundFraction(y) };
}

/** Fits a drawn stroke to the API's limits. Returns null when it never touched the photo. */
export function normalizeStroke({ mode, radius, points }: BrushStroke): BrushStroke | null {
  if (!points.some(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1)) return null;
  const pointCount = Math.min(points.length, FIELD_LIMITS.strokePointCount);
  const step = (points.length - 1) / Math.max(1, pointCount - 1);
  return {
    mode,
    radius: Math.min(1, radius),
    points: Array.from({ length: pointCount }, (_, index) =>
      clampToPhoto(points[Math.round(index * step)]),
    ),
  };
}

/** Returns the strokes of each mutation. No strokes give one empty batch, which accepts the cutout. */
export function splitStrokes(strokes: readonly BrushStroke[]): BrushStroke[][] {
  const { strokeCount } = FIELD_LIMITS;
  const batchCount = Math.max(1, Math.ceil(strokes.length / strokeCount));
  return Array.from({ length: batchCount }, (_, index) =>
    strokes.slice(index * strokeCount, (index + 1) * strokeCount),
  );
}
