import { openPixels, type Photo } from '../photo.js';
import { estimateLighting } from './estimate-lighting.js';
import { estimateNoise } from './estimate-noise.js';
import { computeChannelGains, mapLinearLight } from './lighting.js';

const SHOULDER_START = 0.7;
const MAX_UNFILTERED_NOISE = 2.5;
const MEDIAN_WINDOW = 3;
// m1 applies to flat areas, so that remaining noise is barely sharpened. y2 and y3 limit halos.
const SHARPENING = { sigma: 1, m1: 0.2, m2: 1.2, y2: 5, y3: 7 };

/** Corrects exposure, color cast, noise and sharpness. The same photo gives the same result. */
export async function enhancePhoto(photo: Photo): Promise<Photo> {
  const faultGains = computeChannelGains(await estimateLighting(photo));
  const relit = mapLinearLight(photo, (value, channel) => amplify(value, 1 / faultGains[channel]));
  const image = openPixels(relit.rgb, relit, 3);
  if (estimateNoise(relit) > MAX_UNFILTERED_NOISE) image.median(MEDIAN_WINDOW);
  return { ...photo, rgb: await image.sharpen(SHARPENING).raw().toBuffer() };
}

// Above the shoulder the curve flattens and reaches white only for white, so highlights keep detail.
function amplify(value: number, gain: number): number {
  const amplified = value * gain;
  if (gain <= 1 || amplified <= SHOULDER_START) return amplified;
  const excess = amplified - SHOULDER_START;
  const curvature = 1 / (1 - SHOULDER_START) - 1 / (gain - SHOULDER_START);
  return SHOULDER_START + excess / (1 + curvature * excess);
}
