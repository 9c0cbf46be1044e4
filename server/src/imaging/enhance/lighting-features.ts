import type { Photo } from '../photo.js';
import { clamp } from '../planes/plane.js';
import { convertToLinear } from './lighting.js';

export const LIGHTING_GRID = { width: 96, height: 96 };

const LEVEL_BIN_COUNT = 16;
const WARMTH_BIN_COUNT = 20;
const WARMTH_RANGE = { min: -1.75, max: 3.25 };
const BORDER_SHARE = 0.15;
// A pixel that is this many stops greener or more magenta than grey says little about the light.
const TINT_TOLERANCE = 0.2;
const LOG_OFFSET = 0.004;
const HIGHLIGHT_EXPONENT = 8;
// Flattens the histograms, so that a few white pixels count beside a large floor.
const COMPRESSION_EXPONENT = 0.3;

const LOG_LINEAR = Array.from({ length: 256 }, (_, value) =>
  Math.log2(convertToLinear(value) + LOG_OFFSET),
);

/**
 * Summarizes the levels of each channel and the warmth of near-neutral pixels. The border is
 * counted separately because it shows the room and not the garment. `photo` has the size
 * LIGHTING_GRID. Changing a feature requires training the lighting estimators again.
 */
export function computeLightingFeatures({ rgb }: Photo): Float32Array {
  const createHistograms = (count: number, binCount: number): Float64Array[] =>
    Array.from({ length: count }, () => new Float64Array(binCount));
  const levels = createHistograms(4, LEVEL_BIN_COUNT);
  const [centerWarmth, borderWarmth, highlightWarmth] = createHistograms(3, WARMTH_BIN_COUNT);
  const brightestGreen = rgb.reduce(
    (max, value, offset) => (offset % 3 === 1 ? Math.max(max, value) : max),
    1,
  );

  for (let index = 0; index < rgb.length / 3; index++) {
    const [red, green, blue] = [rgb[index * 3], rgb[index * 3 + 1], rgb[index * 3 + 2]];
    const isBorder = isInBorder(index);
    levels[0][getLevelBin(red)]++;
    levels[1][getLevelBin(green)]++;
    levels[2][getLevelBin(blue)]++;
    if (isBorder) levels[3][getLevelBin(green)]++;

    const tint = LOG_LINEAR[green] - 0.6 * LOG_LINEAR[red] - 0.4 * LOG_LINEAR[blue];
    const neutrality = 1 / (1 + (tint / TINT_TOLERANCE) ** 2);
    const bin = getWarmthBin(LOG_LINEAR[red] - LOG_LINEAR[blue]);
    (isBorder ? borderWarmth : centerWarmth)[bin] += neutrality;
    highlightWarmth[bin] += (green / brightestGreen) ** HIGHLIGHT_EXPONENT;
  }

  const warmths = [centerWarmth, borderWarmth, highlightWarmth];
  const shares = [
    ...levels.flatMap((histogram) => accumulate(normalize(histogram).reverse())),
    ...warmths.flatMap((histogram) => [
      ...normalize(histogram),
      ...accumulate(normalize(histogram)),
    ]),
  ];
  return Float32Array.from(shares, (share) => share ** COMPRESSION_EXPONENT);
}

function isInBorder(index: number): boolean {
  const { width, height } = LIGHTING_GRID;
  const x = (index % width) / width;
  const y = Math.floor(index / width) / height;
  return Math.min(x, y, 1 - x, 1 - y) < BORDER_SHARE;
}

function getLevelBin(value: number): number {
  return Math.floor((value / 256) * LEVEL_BIN_COUNT);
}

function getWarmthBin(warmthStops: number): number {
  const fraction = (warmthStops - WARMTH_RANGE.min) / (WARMTH_RANGE.max - WARMTH_RANGE.min);
  return clamp(Math.floor(fraction * WARMTH_BIN_COUNT), 0, WARMTH_BIN_COUNT - 1);
}

function normalize(histogram: Float64Array): number[] {
  const total = histogram.reduce((sum, count) => sum + count, Number.EPSILON);
  return Array.from(histogram, (count) => count / total);
}

function accumulate(shares: readonly number[]): number[] {
  let sum = 0;
  return shares.map((share) => (sum += share));
}
