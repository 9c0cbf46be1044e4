import { clamp } from '../../domain/clamp';
import type { PhotoEdits } from '../PhotoProcessor';

interface Size {
  width: number;
  height: number;
}

interface PixelRectangle extends Size {
  originX: number;
  originY: number;
}

/** Scales `size` down to a long edge of `maxEdgePx`, and never up. */
export function fitWithinEdge({ width, height }: Size, maxEdgePx: number): Size {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Converts fractions to pixels inside the image, because the native crop rejects any overflow. */
export function getCropRectangle(
  size: Size,
  crop: NonNullable<PhotoEdits['crop']>,
): PixelRectangle {
  const originX = clamp(Math.round(crop.x * size.width), 0, size.width - 1);
  const originY = clamp(Math.round(crop.y * size.height), 0, size.height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(crop.width * size.width), 1, size.width - originX),
    height: clamp(Math.round(crop.height * size.height), 1, size.height - originY),
  };
}
