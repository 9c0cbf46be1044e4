import { loadU2netp, type NetworkOptions } from '../network/u2netp.js';
import { HALF_OPAQUE, openPixels, readMask, type Mask, type Photo } from '../photo.js';
import { convertMaskToPlane, createPlane, type Plane } from '../planes/plane.js';
import { findBounds } from '../planes/regions.js';

const CROP_SIZE = { width: 160, height: 160 };
// The outputs of the encoder's stages 4 and 5, which separate categories best.
const ENCODER_OUTPUT_NAMES = ['1235', '1264'];
const ACTIVATION_CELL_COUNT = 5;
const SILHOUETTE_CELL_COUNT = 10;
const GRADIENT_CELL_COUNT = 10;
const ORIENTATION_COUNT = 8;

/** A garment stretched to a square, which removes its position and scale. */
export interface GarmentCrop {
  aspectRatio: number;
  silhouette: Plane;
  brightness: Plane;
  activations: Plane[];
}

export type CropGarment = (photo: Photo, mask: Mask) => Promise<GarmentCrop>;

export async function loadGarmentCropper(options: NetworkOptions): Promise<CropGarment> {
  const runEncoder = await loadU2netp(ENCODER_OUTPUT_NAMES, options);
  return async (photo, mask) => {
    const { width, height } = mask;
    const bounds = findBounds(mask.alpha, width, HALF_OPAQUE) ?? { left: 0, top: 0, width, height };
    const stretch = { ...CROP_SIZE, fit: 'fill' } as const;
    const [rgb, croppedMask] = await Promise.all([
      openPixels(photo.rgb, photo, 3).extract(bounds).resize(stretch).raw().toBuffer(),
      readMask(openPixels(mask.alpha, mask, 1).extract(bounds).resize(stretch).extractChannel(0)),
    ]);
    const activations = (await runEncoder({ ...CROP_SIZE, rgb, ownMask: null })).flat();
    return {
      aspectRatio: bounds.width / bounds.height,
      silhouette: convertMaskToPlane(croppedMask),
      // The root brings out seams and lapels on dark fabric.
      brightness: createPlane(CROP_SIZE, (index) =>
        Math.sqrt((rgb[index * 3] + rgb[index * 3 + 1] + rgb[index * 3 + 2]) / (3 * 255)),
      ),
      activations,
    };
  };
}

/** Changing a feature requires training the classifier again. */
export function computeGarmentFeatures(crop: GarmentCrop): Float32Array {
  const { aspectRatio, silhouette, brightness, activations } = crop;
  const features = [
    [Math.log(aspectRatio)],
    poolCells(silhouette, SILHOUETTE_CELL_COUNT),
    computeOrientationHistograms(silhouette, silhouette),
    computeOrientationHistograms(brightness, silhouette),
    ...activations.map((plane) =>
      poolCells(plane, ACTIVATION_CELL_COUNT).map((mean) => Math.sqrt(Math.max(0, mean))),
    ),
  ];
  return Float32Array.from(features.flat());
}

function getCellIndex(x: number, y: number, edge: number, cellCount: number): number {
  return Math.floor((y * cellCount) / edge) * cellCount + Math.floor((x * cellCount) / edge);
}

function poolCells({ width: edge, values }: Plane, cellCount: number): number[] {
  const means = new Array<number>(cellCount ** 2).fill(0);
  const cellArea = (edge / cellCount) ** 2;
  for (let y = 0; y < edge; y++) {
    for (let x = 0; x < edge; x++) {
      means[getCellIndex(x, y, edge, cellCount)] += values[y * edge + x] / cellArea;
    }
  }
  return means;
}

/** Returns a histogram of oriented gradients per cell, counting each pixel by its weight. */
function computeOrientationHistograms({ width: edge, values }: Plane, weights: Plane): number[] {
  const histograms = Array.from({ length: GRADIENT_CELL_COUNT ** 2 }, () =>
    new Array<number>(ORIENTATION_COUNT).fill(0),
  );
  for (let y = 1; y < edge - 1; y++) {
    for (let x = 1; x < edge - 1; x++) {
      const index = y * edge + x;
      const deltaX = values[index + 1] - values[index - 1];
      const deltaY = values[index + edge] - values[index - edge];
      const magnitude = Math.sqrt(deltaX ** 2 + deltaY ** 2) * weights.values[index];
      if (magnitude === 0) continue;
      const position = (Math.atan2(deltaY, deltaX) / Math.PI + 1) * ORIENTATION_COUNT;
      const bin = Math.floor(position);
      const histogram = histograms[getCellIndex(x, y, edge, GRADIENT_CELL_COUNT)];
      histogram[bin % ORIENTATION_COUNT] += magnitude * (bin + 1 - position);
      histogram[(bin + 1) % ORIENTATION_COUNT] += magnitude * (position - bin);
    }
  }
  return normalizeHistograms(histograms);
}

// Adding half of the mean cell keeps a plain cell from amplifying its noise.
function normalizeHistograms(histograms: readonly number[][]): number[] {
  const sums = histograms.map((histogram) => histogram.reduce((sum, count) => sum + count));
  const offset = sums.reduce((total, sum) => total + sum) / sums.length / 2 + Number.EPSILON;
  return histograms.flatMap((histogram, cell) =>
    histogram.map((count) => Math.sqrt(count / (sums[cell] + offset))),
  );
}
