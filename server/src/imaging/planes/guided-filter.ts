import type { Photo } from '../photo.js';
import { blurPlane } from './filters.js';
import type { Plane } from './plane.js';

/** At each pixel, the filtered value is `offset + red * R + green * G + blue * B`. */
export interface LinearColorModel {
  red: Plane;
  green: Plane;
  blue: Plane;
  offset: Plane;
}

export interface GuidedFilterOptions {
  radius: number;
  /** Color variance below this value does not count as an edge. */
  regularization: number;
}

// Red, green, blue and the input.
const VARIABLE_COUNT = 4;
const INPUT_INDEX = 3;
const CONSTANT_TOLERANCE = 1e-4;

/**
 * Fits the mask `input` in each window as a linear function of the colors of `guide`, from 0 to 1
 * (the guided filter of He, Sun and Tang). The coefficients are smooth, so they also apply to a
 * larger copy of the guide.
 */
export function fitGuidedFilter(
  guide: Photo,
  input: Plane,
  options: GuidedFilterOptions,
): LinearColorModel {
  const offset = blurPlane(input, options.radius);
  const slopes = [0, 1, 2].map(() => ({ ...input, values: new Float32Array(input.values.length) }));
  for (let index = 0; index < offset.values.length; index++) {
    // In a window that is all 0 or all 1, which is nearly every one, the fit is that constant.
    const mean = offset.values[index];
    if (mean < CONSTANT_TOLERANCE || mean > 1 - CONSTANT_TOLERANCE) continue;
    const moments = computeWindowMoments(guide, input, index, options.radius);
    solveSlopes(moments, options.regularization).forEach((slope, channel) => {
      slopes[channel].values[index] = slope;
      offset.values[index] -= slope * moments.means[channel];
    });
  }
  const [red, green, blue] = slopes.map((slope) => blurPlane(slope, options.radius));
  return { red, green, blue, offset: blurPlane(offset, options.radius) };
}

interface Moments {
  means: number[];
  /** The mean product of each pair of variables, as an upper triangular matrix, row by row. */
  products: number[];
}

function computeWindowMoments(
  { rgb }: Photo,
  { width, height, values }: Plane,
  centerIndex: number,
  radius: number,
): Moments {
  const [centerX, centerY] = [centerIndex % width, Math.floor(centerIndex / width)];
  const [left, right] = [Math.max(0, centerX - radius), Math.min(width - 1, centerX + radius)];
  const [top, bottom] = [Math.max(0, centerY - radius), Math.min(height - 1, centerY + radius)];
  const share = 1 / ((right - left + 1) * (bottom - top + 1));
  const means = new Array<number>(VARIABLE_COUNT).fill(0);
  const products = new Array<number>(VARIABLE_COUNT ** 2).fill(0);
  for (let y = top; y <= bottom; y++) {
    for (let index = y * width + left; index <= y * width + right; index++) {
      const offset = index * 3;
      const sample = [
        rgb[offset] / 255,
        rgb[offset + 1] / 255,
        rgb[offset + 2] / 255,
        values[index],
      ];
      for (let row = 0; row < VARIABLE_COUNT; row++) {
        means[row] += share * sample[row];
        for (let column = row; column < VARIABLE_COUNT; column++) {
          products[row * VARIABLE_COUNT + column] += share * sample[row] * sample[column];
        }
      }
    }
  }
  return { means, products };
}

// Cramer's rule on the 3 x 3 normal equations.
function solveSlopes({ means, products }: Moments, regularization: number): number[] {
  const getCovariance = (row: number, column: number): number =>
    products[row * VARIABLE_COUNT + column] - means[row] * means[column];
  const [rg, rb, gb] = [getCovariance(0, 1), getCovariance(0, 2), getCovariance(1, 2)];
  const red = [getCovariance(0, 0) + regularization, rg, rb];
  const green = [rg, getCovariance(1, 1) + regularization, gb];
  const blue = [rb, gb, getCovariance(2, 2) + regularization];
  const target = [0, 1, 2].map((channel) => getCovariance(channel, INPUT_INDEX));
  const determinant = computeDeterminant(red, green, blue);
  return [
    computeDeterminant(target, green, blue) / determinant,
    computeDeterminant(red, target, blue) / determinant,
    computeDeterminant(red, green, target) / determinant,
  ];
}

function computeDeterminant(a: number[], b: number[], c: number[]): number {
  return (
    a[0] * (b[1] * c[2] - b[2] * c[1]) -
    a[1] * (b[0] * c[2] - b[2] * c[0]) +
    a[2] * (b[0] * c[1] - b[1] * c[0])
  );
}
