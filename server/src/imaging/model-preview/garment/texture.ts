import sharp from 'sharp';
import { OPAQUE, type Size } from '../../photo.js';
import { clamp, createPlane } from '../../planes/plane.js';
import { fillRegion, findBounds, findRegions } from '../../planes/regions.js';
import type { Bounds } from '../geometry.js';
import { extendColors } from './extend-colors.js';

/** A cutout's pixels, prepared for sampling. */
export interface Texture extends Size {
  /** Straight alpha. Transparent pixels hold the color of the nearest part of the garment. */
  rgba: Uint8Array;
  /** The garment's bounding box; the whole image when nothing is opaque. */
  bounds: Bounds;
}

/** A garment covers at most about 900 rows of the frame, and most cover half of that. */
const MAX_EDGE = 640;
/** Connected components are found on a grid with cells of this many pixels. */
const CELL_SIZE = 3;
/** Smaller components, relative to the largest, are specks of the photo's background. */
const MIN_COMPONENT_RATIO = 0.2;
/** Alpha below `min` is a haze of background; alpha above `max` is solid fabric. */
const ALPHA_RANGE = { min: 110, max: 200 };

const SHARPENED_ALPHA = Uint8Array.from({ length: OPAQUE + 1 }, (_, alpha) => {
  return OPAQUE * clamp((alpha - ALPHA_RANGE.min) / (ALPHA_RANGE.max - ALPHA_RANGE.min), 0, 1);
});

/** Returns the alpha channel without haze and without specks. */
function cleanAlpha(rgba: Uint8Array, { width, height }: Size): Uint8Array {
  const alpha = new Uint8Array(width * height);
  const grid = createPlane(
    { width: Math.ceil(width / CELL_SIZE), height: Math.ceil(height / CELL_SIZE) },
    () => 0,
  );
  const getCell = (x: number, y: number): number =>
    Math.floor(y / CELL_SIZE) * grid.width + Math.floor(x / CELL_SIZE);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (rgba[(y * width + x) * 4 + 3] > ALPHA_RANGE.min) grid.values[getCell(x, y)] = 1;
    }
  }
  const components = findRegions(grid, 1);
  for (const component of components) {
    if (component.length < MIN_COMPONENT_RATIO * components[0].length)
      fillRegion(grid, component, 0);
  }
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      if (grid.values[getCell(x, y)] === 1) alpha[index] = SHARPENED_ALPHA[rgba[index * 4 + 3]];
    }
  }
  return alpha;
}

export async function decodeTexture(cutout: Uint8Array): Promise<Texture> {
  const { data, info } = await sharp(cutout)
    .resize(MAX_EDGE, MAX_EDGE, { fit: 'inside', withoutEnlargement: true, kernel: 'cubic' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  const alpha = cleanAlpha(data, size);
  const { left, top, width, height } = findBounds(alpha, size.width, 0) ?? {
    left: 0,
    top: 0,
    ...size,
  };
  const bounds = { left, top, right: left + width, bottom: top + height };
  return { ...size, rgba: extendColors(data, { ...size, alpha }), bounds };
}

export function hasFabricAt({ width, height, rgba }: Texture, x: number, y: number): boolean {
  const isInBounds = x >= 0 && x < width && y >= 0 && y < height;
  return isInBounds && rgba[(Math.floor(y) * width + Math.floor(x)) * 4 + 3] > 0;
}
