import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** One byte of coverage per pixel, row by row: 0 is background and 255 is garment. */
export interface Mask extends Size {
  alpha: Uint8Array;
}

/** Upright 8-bit sRGB pixels, interleaved. */
export interface Photo extends Size {
  rgb: Uint8Array;
  /** The file's own transparency, or null when the file is opaque. */
  ownMask: Mask | null;
}

export const OPAQUE = 255;
export const HALF_OPAQUE = 128;

// An opaque photo with rounded corners or a stray transparent row is not a cutout.
const MIN_TRANSPARENT_FRACTION = 0.02;

export async function decodePhoto(bytes: Uint8Array): Promise<Photo> {
  const image = sharp(bytes).autoOrient().toColourspace('srgb');
  const { hasAlpha } = await image.metadata();
  const { data, info } = await image
    .clone()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const mask = hasAlpha ? await readMask(image.extractChannel('alpha')) : null;
  const ownMask = mask && 1 - computeCoverage(mask) >= MIN_TRANSPARENT_FRACTION ? mask : null;
  return { width: info.width, height: info.height, rgb: data, ownMask };
}

export async function resizePhoto(photo: Photo, size: Size): Promise<Photo> {
  const { width, height } = size;
  const rgb = await openPixels(photo.rgb, photo, 3)
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const ownMask = photo.ownMask && (await resizeMask(photo.ownMask, size));
  return { width, height, rgb, ownMask };
}

function resizeMask(mask: Mask, { width, height }: Size): Promise<Mask> {
  const image = openPixels(mask.alpha, mask, 1);
  return readMask(image.resize(width, height, { fit: 'fill', kernel: 'linear' }).extractChannel(0));
}

/** Returns a greyscale PNG, the form in which a mask is stored. */
export function encodeMask(mask: Mask): Promise<Buffer> {
  return openPixels(mask.alpha, mask, 1).toColourspace('b-w').png().toBuffer();
}

export function decodeMask(bytes: Uint8Array): Promise<Mask> {
  return readMask(sharp(bytes).extractChannel(0));
}

/** Returns the fraction of pixels that are at least half opaque. */
export function computeCoverage({ alpha }: Mask): number {
  let coveredCount = 0;
  for (let index = 0; index < alpha.length; index++) {
    if (alpha[index] >= HALF_OPAQUE) coveredCount++;
  }
  return coveredCount / alpha.length;
}

export function openPixels(data: Uint8Array, { width, height }: Size, channels: 1 | 3 | 4): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

export async function readMask(image: Sharp): Promise<Mask> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, alpha: data };
}
