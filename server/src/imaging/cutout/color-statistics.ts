import type { Photo } from '../photo.js';
import { createPlane, splitChannels, sumPlane, type Plane } from '../planes/plane.js';

const BINS_PER_AXIS = 16;
const AXIS_STRIDES = [BINS_PER_AXIS ** 2, BINS_PER_AXIS, 1];
const BIN_COUNT = BINS_PER_AXIS ** 3;
// Keeps the chromaticity of near-black pixels, which is mostly noise, near neutral.
const DARK_OFFSET = 0.16;
const CHROMATICITY_SCALE = 0.4;

/**
 * Returns lightness and two chromaticity planes, each from 0 to 1. Dividing by the lightness
 * gives a floor the same chromaticity in and out of the garment's shadow.
 */
export function computeOpponentChannels(photo: Photo): Plane[] {
  const [red, green, blue] = splitChannels(photo).map(({ values }) => values);
  const lightness = createPlane(photo, (index) => (red[index] + green[index] + blue[index]) / 3);
  const normalize = (difference: number, index: number): number =>
    0.5 +
    0.5 * Math.tanh(difference / (lightness.values[index] + DARK_OFFSET) / CHROMATICITY_SCALE);
  return [
    lightness,
    createPlane(photo, (index) => normalize(red[index] - green[index], index)),
    createPlane(photo, (index) => normalize(blue[index] - (red[index] + green[index]) / 2, index)),
  ];
}

/** Returns the index of each pixel's bin in a three-dimensional color histogram. */
export function computeColorBins([first, second, third]: readonly Plane[]): Plane {
  const quantize = (value: number): number =>
    Math.min(BINS_PER_AXIS - 1, Math.floor(value * BINS_PER_AXIS));
  return createPlane(
    first,
    (index) =>
      quantize(first.values[index]) * AXIS_STRIDES[0] +
      quantize(second.values[index]) * AXIS_STRIDES[1] +
      quantize(third.values[index]),
  );
}

/** Returns, per pixel, the share of `weights` that lies on pixels of a similar color. */
export function computeColorDensity(bins: Plane, weights: Plane): Plane {
  const total = Math.max(1, sumPlane(weights));
  const histogram = new Float32Array(BIN_COUNT);
  for (let index = 0; index < bins.values.length; index++) {
    histogram[bins.values[index]] += weights.values[index] / total;
  }
  const smoothed = AXIS_STRIDES.reduce(smoothAxis, histogram);
  return createPlane(bins, (index) => smoothed[bins.values[index]]);
}

function smoothAxis(histogram: Float32Array, stride: number): Float32Array {
  const smoothed = histogram.slice();
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    if (histogram[bin] === 0) continue;
    const position = Math.floor(bin / stride) % BINS_PER_AXIS;
    if (position > 0) smoothed[bin - stride] += histogram[bin] / 2;
    if (position < BINS_PER_AXIS - 1) smoothed[bin + stride] += histogram[bin] / 2;
  }
  return smoothed;
}
