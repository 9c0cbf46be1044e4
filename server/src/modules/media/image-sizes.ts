import sharp, { type Sharp } from 'sharp';
import type { MediaSize } from './media.schemas.js';

export const MAX_EDGE_BY_SIZE: Record<MediaSize, number> = {
  thumbnail: 400,
  canvas: 1024,
  full: 1600,
};

export const DERIVED_CONTENT_TYPE = 'image/webp';

/** Turns the image upright and scales it down, never up, to fit `size`. */
export function resizeImage(bytes: Buffer, size: MediaSize): Sharp {
  const maxEdge = MAX_EDGE_BY_SIZE[size];
  return sharp(bytes)
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });
}

/** Returns a WebP that keeps the image's transparency. */
export function deriveImage(bytes: Buffer, size: Exclude<MediaSize, 'full'>): Promise<Buffer> {
  return resizeImage(bytes, size).webp().toBuffer();
}
