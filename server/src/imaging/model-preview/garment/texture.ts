import sharp from 'sharp';
import { HALF_OPAQUE, OPAQUE, type Size } from '../../photo.js';
import { clamp, type Bounds } from '../geometry.js';
import { erodeRegion, floodPixels, listComponents, measureBounds, type Region } from './regions.js';

/** A cutout's pixels, prepared for sampling. */
export interface Texture extends Size {
  /** Straight alpha. Transparent pixels hold the color of the nearest part of the garment. */
  rgba: Uint8Array;
  region: Region;
  /** The region's bounding box. */
  bounds: Bounds;
}

/** A garment covers at most about 700 rows of the frame. */
const MAX_EDGE = 640;
/** Smaller components, relative to the largest, are specks of the photo's background. */
const MIN_COMPONENT_RATIO = 0.2;
/** Alpha below `min` is a haze of background; alpha above `max` is solid fabric. */
const ALPHA_RANGE = { min: 110, max: 200 };

function findGarmentRegion(rgba: Uint8Array, size: Size): Region {
  const cells = new Uint8Array(size.width * size.height);
  for (let index = 0; index < cells.length; index++) {
    cells[index] = rgba[index * 4 + 3] >= HALF_OPAQUE ? 1 : 0;
  }
  const components = listComponents({ ...size, cells }, 1);
  for (const component of components) {
    if (component.length >= components[0].length * MIN_COMPONENT_RATIO) continue;
    for (const index of component) cells[index] = 0;
  }
  return { ...size, cells };
}

function sharpenAlpha(rgba: Uint8Array, { cells }: Region): void {
  for (let index = 0; index < cells.length; index++) {
    const alpha = (rgba[index * 4 + 3] - ALPHA_RANGE.min) / (ALPHA_RANGE.max - ALPHA_RANGE.min);
    rgba[index * 4 + 3] = cells[index] * clamp(alpha, 0, 1) * OPAQUE;
  }
}

/** The outermost pixels of a cutout mix fabric with background, so they are replaced too. */
function extendColors(rgba: Uint8Array, region: Region): void {
  const interior = erodeRegion(erodeRegion(region));
  const { cells: isColored } = interior;
  const { cells: isDeep } = erodeRegion(interior);
  const seeds: number[] = [];
  for (let index = 0; index < isColored.length; index++) {
    if (isColored[index] > isDeep[index]) seeds.push(index);
  }
  floodPixels(region, seeds, (index, fromIndex) => {
    if (isColored[index] === 1) return false;
    isColored[index] = 1;
    for (let channel = 0; channel < 3; channel++) {
      rgba[index * 4 + channel] = rgba[fromIndex * 4 + channel];
    }
    return true;
  });
}

export async function decodeTexture(cutout: Uint8Array): Promise<Texture> {
  const { data: rgba, info } = await sharp(cutout)
    .resize(MAX_EDGE, MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  const region = findGarmentRegion(rgba, size);
  sharpenAlpha(rgba, region);
  extendColors(rgba, region);
  return { ...size, rgba, region, bounds: measureBounds(region) };
}
