import { extractColors } from '../colors/extract-colors.js';
import { openPixels, type Mask, type Photo } from '../photo.js';
import { clamp, interpolate } from '../planes/plane.js';
import { estimateLighting } from './estimate-lighting.js';
import { estimateNoise } from './estimate-noise.js';
import { limitToKeepBlack } from './keep-black.js';
import { computeChannelGains, mapLinearLight } from './lighting.js';

// In linear light: from the lightest black fabric to middle grey.
const SHADOW_RAMP = { start: 0.05, end: 0.18 };
const SHOULDER_START = 0.7;
const MAX_UNFILTERED_NOISE = 2.5;
const MEDIAN_WINDOW = 3;
// m1 applies to flat areas, so that remaining noise is barely sharpened. y2 and y3 limit halos.
const SHARPENING = { sigma: 1, m1: 0.2, m2: 1.2, y2: 5, y3: 7 };

/**
 * Corrects exposure, color cast, noise and sharpness. The same photo gives the same result.
 * `mask` locates the garment; without it, the garment is taken to be at the center.
 */
export async function enhancePhoto(photo: Photo, mask: Mask | null = null): Promise<Photo> {
  const relit = await correctLighting(photo, mask);
  const image = openPixels(relit.rgb, relit, 3);
  if (estimateNoise(relit) > MAX_UNFILTERED_NOISE) image.median(MEDIAN_WINDOW);
  return { ...photo, rgb: await image.sharpen(SHARPENING).raw().toBuffer() };
}

async function correctLighting(photo: Photo, mask: Mask | null): Promise<Photo> {
  const fault = await estimateLighting(photo);
  const [garmentHex] = extractColors(photo, mask);
  const shadowGains = computeChannelGains(limitToKeepBlack(fault, garmentHex));
  const faultGains = computeChannelGains(fault);
  return mapLinearLight(photo, (value, channel) => {
    const ramp = clamp((value - SHADOW_RAMP.start) / (SHADOW_RAMP.end - SHADOW_RAMP.start), 0, 1);
    return amplify(value, interpolate(1 / shadowGains[channel], 1 / faultGains[channel], ramp));
  });
}

// Above the shoulder the curve flattens and reaches white only for white, so highlights keep detail.
function amplify(value: number, gain: number): number {
  const amplified = value * gain;
  if (gain <= 1 || amplified <= SHOULDER_START) return amplified;
  const excess = amplified - SHOULDER_START;
  const curvature = 1 / (1 - SHOULDER_START) - 1 / (gain - SHOULDER_START);
  return SHOULDER_START + excess / (1 + curvature * excess);
}
