import { interpolate } from '../../planes/plane.js';
import { computeMean, findBest, listRange, type Point } from '../geometry.js';
import { hasFabricAt, type Texture } from './texture.js';

export interface SymmetryAxis {
  origin: Point;
  /** Radians from the vertical; positive when the lower end points to the right. */
  angle: number;
  /** The fraction of the garment that its mirror image covers. */
  overlap: number;
}

const SAMPLES_PER_EDGE = 48;
/** Each stage tries `count` steps to either side of the previous stage's best axis. */
const SEARCH_STAGES = [
  { degrees: { step: 5, count: 8 }, widths: { step: 0.03, count: 1 } },
  { degrees: { step: 1, count: 4 }, widths: { step: 0.008, count: 3 } },
];
/** Overlap that an axis must gain per radian of tilt; a square is symmetric about its diagonal. */
const TILT_PENALTY = 0.16;
/** Sleeves and legs lie at any angle, so the top of the garment counts for more. */
const SHOULDER_ZONE = 0.3;
const SHOULDER_WEIGHT = 4;

/** Returns the garment's points on a regular grid. */
export function sampleGarment(texture: Texture): Point[] {
  const { left, top, right, bottom } = texture.bounds;
  const step = Math.max(right - left, bottom - top) / SAMPLES_PER_EDGE;
  // Irrational row offsets keep the grid from favoring exactly vertical axes.
  return listRange(0, (bottom - top) / step)
    .flatMap((row) =>
      listRange(0, (right - left) / step).map((column) => ({
        x: left + (column + ((row * Math.SQRT2) % 1)) * step,
        y: top + (row + 0.5) * step,
      })),
    )
    .filter(({ x, y }) => hasFabricAt(texture, x, y));
}

function measureAxis(
  texture: Texture,
  points: Point[],
  origin: Point,
  angle: number,
): SymmetryAxis {
  const normal = { x: Math.cos(angle), y: -Math.sin(angle) };
  const shoulderRow = interpolate(texture.bounds.top, texture.bounds.bottom, SHOULDER_ZONE);
  let coveredWeight = 0;
  let totalWeight = 0;
  for (const { x, y } of points) {
    const offset = 2 * ((x - origin.x) * normal.x + (y - origin.y) * normal.y);
    const weight = y < shoulderRow ? SHOULDER_WEIGHT : 1;
    totalWeight += weight;
    if (hasFabricAt(texture, x - offset * normal.x, y - offset * normal.y)) coveredWeight += weight;
  }
  return { origin, angle, overlap: coveredWeight / totalWeight };
}

function listOffsets({ step, count }: { step: number; count: number }): number[] {
  return listRange(-count, count + 1).map((index) => index * step);
}

/** Returns the near-vertical axis about which `points`, a sample of the garment, mirror best. */
export function findSymmetryAxis(texture: Texture, points: Point[]): SymmetryAxis {
  const width = texture.bounds.right - texture.bounds.left;
  const center = {
    x: computeMean(points.map(({ x }) => x)),
    y: computeMean(points.map(({ y }) => y)),
  };
  let best = measureAxis(texture, points, center, 0);
  for (const stage of SEARCH_STAGES) {
    const origins = listOffsets(stage.widths).map((offset) => ({
      x: best.origin.x + offset * width,
      y: center.y,
    }));
    const angles = listOffsets(stage.degrees).map(
      (offset) => best.angle + (offset * Math.PI) / 180,
    );
    const candidates = angles.flatMap((angle) =>
      origins.map((origin) => measureAxis(texture, points, origin, angle)),
    );
    best = findBest(candidates, ({ overlap, angle }) => overlap - TILT_PENALTY * Math.abs(angle));
  }
  return best;
}
