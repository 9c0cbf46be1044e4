import { predictProbabilities, readPerceptron } from '../network/perceptron.js';
import { resizePhoto, type Photo } from '../photo.js';
import { computeLightingFeatures, LIGHTING_GRID } from './lighting-features.js';
import { convertToLinear, type LightingChange } from './lighting.js';

/** A perceptron that chooses among `levels`, in stops and ascending. */
export interface Estimator {
  url: URL;
  levels: readonly number[];
}

export const ESTIMATORS: Record<keyof LightingChange, Estimator> = {
  exposureStops: {
    url: new URL('../../../assets/models/exposure-estimator.bin', import.meta.url),
    levels: [-1.5, -1.25, -1, -0.75, -0.5, -0.25, 0],
  },
  warmthStops: {
    url: new URL('../../../assets/models/warmth-estimator.bin', import.meta.url),
    levels: [-0.8, -0.4, 0, 0.4, 0.6, 0.8, 1, 1.25],
  },
};

const MAX_DOMINANT_SHARE = 0.85;
const SAME_COLOR_TOLERANCE = 20;
const MIN_CORRECTED_HIGHLIGHT = 225;

/** Estimates how the light of `photo` differs from that of a well-lit photo. */
export async function estimateLighting(photo: Photo): Promise<LightingChange> {
  const sample = await resizePhoto(photo, LIGHTING_GRID);
  // Without a scene around it, a dark or orange garment cannot be told from dim or warm light.
  if (photo.ownMask || isSingleColored(sample)) return { exposureStops: 0, warmthStops: 0 };
  const features = computeLightingFeatures(sample);
  const exposureStops = await estimateLevel(ESTIMATORS.exposureStops, features);
  return {
    exposureStops: exposureStops < 0 ? Math.min(exposureStops, getHighlightDeficit(sample)) : 0,
    warmthStops: await estimateLevel(ESTIMATORS.warmthStops, features),
  };
}

// The median is exactly 0 unless a fault is more likely than not. The mean would alter every photo.
async function estimateLevel({ url, levels }: Estimator, features: Float32Array): Promise<number> {
  const probabilities = predictProbabilities(await readPerceptron(url), features);
  let cumulative = 0;
  return levels[probabilities.findIndex((probability) => (cumulative += probability) >= 0.5)];
}

// A dim photo of a white bed has the average level of a normal photo, so the estimator alone
// brightens it too little. The result is in stops, and negative when the highlights are too dark.
function getHighlightDeficit({ rgb }: Photo): number {
  const highlight = rgb.reduce((max, value) => Math.max(max, value));
  const stops = Math.log2(convertToLinear(highlight) / convertToLinear(MIN_CORRECTED_HIGHLIGHT));
  return Math.max(ESTIMATORS.exposureStops.levels[0], stops);
}

function isSingleColored({ rgb }: Photo): boolean {
  const pixelCount = rgb.length / 3;
  const medians = [0, 1, 2].map(
    (channel) =>
      rgb.filter((_, offset) => offset % 3 === channel).sort()[Math.floor(pixelCount / 2)],
  );
  let similarCount = 0;
  for (let offset = 0; offset < rgb.length; offset += 3) {
    const isSimilar = medians.every(
      (median, channel) => Math.abs(rgb[offset + channel] - median) <= SAME_COLOR_TOLERANCE,
    );
    if (isSimilar) similarCount++;
  }
  return similarCount > MAX_DOMINANT_SHARE * pixelCount;
}
