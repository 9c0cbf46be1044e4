import { computeMean, findBest, listRange, type Point } from '../geometry.js';
import { containsPoint, type Region } from './regions.js';

export interface SymmetryAxis {
  origin: Point;
  /** Radians from the vertical; positive when the lower end points to the right. */
  angle: number;
  /** The fraction of the region that its mirror image covers. */
  overlap: number;
}

const SAMPLES_PER_EDGE = 48;
const MAX_ANGLE_DEGREES = 40;
/** Overlap that an axis must gain per radian of tilt; a square is symmetric about its diagonal. */
const TILT_PENALTY = 0.16;

/** Sleeves and legs lie at any angle, so the top of the garment counts for more. */
const SHOULDER_ZONE = 0.3;
const SHOULDER_WEIGHT = 4;

/** Returns the region's points on a regular grid. */
export function sampleRegion(region: Region): Point[] {
  const step = Math.max(region.width, region.height) / SAMPLES_PER_EDGE;
  // Irrational row offsets keep the grid from favoring exactly vertical axes.
  return listRange(0, region.height / step)
    .flatMap((row) =>
      listRange(0, region.width / step).map((column) => ({
        x: (column + ((row * Math.SQRT2) % 1)) * step,
        y: (row + 0.5) * step,
      })),
    )
    .filter(({ x, y }) => containsPoint(region, x, y));
}

function measureAxis(region: Region, points: Point[], origin: Point, angle: number): SymmetryAxis {
  const [normalX, normalY] = [Math.cos(angle), -Math.sin(angle)];
  let [coveredWeight, totalWeight] = [0, 0];
  for (const { x, y } of points) {
    const offset = 2 * ((x - origin.x) * normalX + (y - origin.y) * normalY);
    const weight = y < SHOULDER_ZONE * region.height ? SHOULDER_WEIGHT : 1;
    totalWeight += weight;
    if (containsPoint(region, x - offset * normalX, y - offset * normalY)) coveredWeight += weight;
  }
  return { origin, angle, overlap: coveredWeight / totalWeight };
}

/** Returns the near-vertical axis about which `points`, a sample of `region`, mirror best. */
export function findSymmetryAxis(region: Region, points: Point[]): SymmetryAxis {
  const centerX = computeMean(points.map(({ x }) => x));
  const centerY = computeMean(points.map(({ y }) => y));
  const origins = listRange(-4, 5).map((step) => ({
    x: centerX + (step * region.width) / 80,
    y: centerY,
  }));
  const candidates = listRange(-MAX_ANGLE_DEGREES, MAX_ANGLE_DEGREES + 1).flatMap((degrees) =>
    origins.map((origin) => measureAxis(region, points, origin, (degrees * Math.PI) / 180)),
  );
  return findBest(candidates, ({ overlap, angle }) => overlap - TILT_PENALTY * Math.abs(angle));
}
