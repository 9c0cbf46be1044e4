import type { Photo } from '../photo.js';
import { blurPlane, dilatePlane, erodePlane } from '../planes/filters.js';
import { computeBarrierDistance, computeGeodesicDistance } from '../planes/path-distances.js';
import {
  binarizePlane,
  createPlane,
  invertPlane,
  mapPlane,
  mirrorPlane,
  multiplyPlanes,
  sumPlane,
  type Plane,
} from '../planes/plane.js';
import {
  computeColorBins,
  computeColorDensity,
  computeOpponentChannels,
} from './color-statistics.js';

export const FEATURE_GRID = { width: 64, height: 64 };

const BORDER_WIDTH = 2;
const NEAR_RADIUS = 1;
const FAR_RADIUS = 7;
const SURROUND_RADIUS = 4;
const SEED_PROBABILITY = 0.8;
const MIN_DENSITY = 1e-3;

/**
 * Describes how well each pixel agrees with a mask, through cues that the network's mask often
 * contradicts: color, connection to the photo's border, and position. Both arguments have the
 * size FEATURE_GRID. Changing a feature requires training the mask corrector again.
 */
export function computePixelFeatures(photo: Photo, probability: Plane): Plane[] {
  const channels = computeOpponentChannels(photo);
  const borderDistance = createPlane(photo, getBorderDistance);
  const background = invertPlane(probability);
  const border = mapPlane(background, (value, index) =>
    Number(value > 0.5 && borderDistance.values[index] < BORDER_WIDTH),
  );
  const areas = { probability, background, border, borderDistance };
  const [lightness] = channels;
  const borderLightness = computeWeightedMean(lightness, border);
  const smoothLightness = blurPlane(lightness, NEAR_RADIUS);
  const detail = mapPlane(lightness, (value, index) =>
    Math.abs(value - smoothLightness.values[index]),
  );
  const coverage = sumPlane(probability) / probability.values.length;

  return [
    probability,
    blurPlane(probability, FAR_RADIUS),
    mirrorPlane(blurPlane(probability, NEAR_RADIUS)),
    createPlane(photo, () => coverage),
    mapPlane(borderDistance, Math.sqrt),
    createPlane(photo, (index) => Math.floor(index / FEATURE_GRID.width)),
    mapPlane(lightness, (value) => value - borderLightness),
    mapPlane(blurPlane(detail, NEAR_RADIUS), Math.sqrt),
    ...computeEnclosure(probability),
    ...computeColorFeatures(channels, areas),
    ...computePathFeatures(channels, areas),
  ];
}

interface Areas {
  probability: Plane;
  background: Plane;
  border: Plane;
  borderDistance: Plane;
}

function computeColorFeatures(channels: readonly Plane[], areas: Areas): Plane[] {
  const bins = computeColorBins(channels);
  const center = mapPlane(areas.borderDistance, (distance) => distance ** 2);
  const garmentArea = binarizePlane(areas.probability);
  const surround = multiplyPlanes(
    dilatePlane(garmentArea, SURROUND_RADIUS),
    invertPlane(dilatePlane(garmentArea, NEAR_RADIUS)),
  );
  const densities = [areas.probability, areas.background, areas.border, surround, center].map(
    (weights) =>
      mapPlane(computeColorDensity(bins, weights), (density) => Math.log(density + MIN_DENSITY)),
  );
  const [garment, background, border] = densities;
  const ratios = [background, border].map(({ values }) =>
    blurPlane(
      mapPlane(garment, (density, index) => density - values[index]),
      NEAR_RADIUS,
    ),
  );
  return [...densities, ...ratios];
}

function computePathFeatures(channels: readonly Plane[], areas: Areas): Plane[] {
  const [first, second, third] = channels.map(
    (channel) => computeBarrierDistance(channel, areas.border).values,
  );
  const barrier = createPlane(areas.border, (index) => first[index] + second[index] + third[index]);
  const garmentBarrier = computeWeightedMean(barrier, areas.probability);
  const garmentCore = erodePlane(binarizePlane(areas.probability, SEED_PROBABILITY), NEAR_RADIUS);
  return [
    barrier,
    createPlane(barrier, () => garmentBarrier),
    computeGeodesicDistance(channels, areas.border),
    computeGeodesicDistance(channels, garmentCore),
  ].map((plane) => mapPlane(plane, Math.sqrt));
}

// The gap between two legs has garment to its left, to its right and above it, but not below it.
function computeEnclosure(probability: Plane): Plane[] {
  const { width, values } = probability;
  const [left, right, above, below] = [1, -1, width, -width].map((stride) => {
    const maxima = createPlane(probability, () => 0);
    for (let step = 0; step < values.length; step++) {
      const index = stride > 0 ? step : values.length - 1 - step;
      const isLineStart = Math.abs(stride) === 1 ? step % width === 0 : step < width;
      if (isLineStart) continue;
      maxima.values[index] = Math.max(maxima.values[index - stride], values[index - stride]);
    }
    return maxima;
  });
  return [multiplyPlanes(left, right), above, below];
}

function getBorderDistance(index: number): number {
  const { width, height } = FEATURE_GRID;
  const x = index % width;
  const y = Math.floor(index / width);
  return Math.min(x, y, width - 1 - x, height - 1 - y);
}

function computeWeightedMean(plane: Plane, weights: Plane): number {
  return sumPlane(multiplyPlanes(plane, weights)) / Math.max(1, sumPlane(weights));
}
