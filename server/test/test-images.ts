import sharp from 'sharp';
import { decodePhoto, type Mask, type Photo, type Size } from '../src/imaging/photo.js';
import { convertMaskToPlane, type Plane } from '../src/imaging/planes/plane.js';

const DEFAULT_SIZE = { width: 256, height: 256 };

/** Renders SVG elements in a 100 x 100 coordinate system. */
export function drawImage(elements: string, { width, height }: Size = DEFAULT_SIZE) {
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">${elements}</svg>`;
  return sharp(Buffer.from(svg));
}

export async function drawPhoto(background: string, elements = '', size?: Size): Promise<Photo> {
  return decodePhoto(await drawImage(elements, size).flatten({ background }).png().toBuffer());
}

export async function drawMask(elements: string, size: Size = DEFAULT_SIZE): Promise<Mask> {
  return {
    ...size,
    alpha: await drawImage(elements, size).extractChannel('alpha').raw().toBuffer(),
  };
}

export async function drawPlane(elements: string): Promise<Plane> {
  return convertMaskToPlane(await drawMask(elements));
}

export function drawRectangle(x: number, y: number, width: number, height: number, fill = 'black') {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

/** `x` and `y` are in the coordinate system of `drawImage`. */
export function getPixelIndex({ width, height }: Size, x: number, y: number): number {
  return Math.floor((y * height) / 100) * width + Math.floor((x * width) / 100);
}

export function getRgb(photo: Photo, x: number, y: number): number[] {
  const offset = getPixelIndex(photo, x, y) * 3;
  return [...photo.rgb.subarray(offset, offset + 3)];
}
