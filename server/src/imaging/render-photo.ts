import { applyMask } from './cutout/apply-mask.js';
import { enhancePhoto } from './enhance/enhance-photo.js';
import { openPixels, type Mask, type Photo, type Size } from './photo.js';
import { findBounds } from './planes/regions.js';

const JPEG_QUALITY = 88;
// On photos, higher levels take several times as long and save a few percent.
const PNG_OPTIONS = { compressionLevel: 2, adaptiveFiltering: true };

export interface RenderOptions {
  /** Null keeps the background. */
  mask: Mask | null;
  isEnhanced?: boolean;
}

export interface RenderedPhoto extends Size {
  bytes: Buffer;
  contentType: 'image/png' | 'image/jpeg';
}

/** Returns a PNG with 8-bit alpha that is trimmed to the mask or, for an opaque result, a JPEG. */
export async function renderPhoto(original: Photo, options: RenderOptions): Promise<RenderedPhoto> {
  const photo = options.isEnhanced ? await enhancePhoto(original, options.mask) : original;
  const { width, height } = photo;
  const mask = options.mask ?? photo.ownMask;
  if (!mask) {
    const bytes = await openPixels(photo.rgb, photo, 3).jpeg({ quality: JPEG_QUALITY }).toBuffer();
    return { bytes, contentType: 'image/jpeg', width, height };
  }
  const bounds = findBounds(mask.alpha, width, 0) ?? { left: 0, top: 0, width, height };
  const image = openPixels(applyMask(photo, mask), photo, 4).extract(bounds);
  const bytes = await image.png(PNG_OPTIONS).toBuffer();
  return { bytes, contentType: 'image/png', width: bounds.width, height: bounds.height };
}
