import { OPAQUE, type Mask, type Photo, type Size } from '../photo.js';

/** One number per pixel, row by row. A binary plane holds only 0 and 1. */
export interface Plane extends Size {
  values: Float32Array;
}

export function createPlane({ width, height }: Size, getValue: (index: number) => number): Plane {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) values[index] = getValue(index);
  return { width, height, values };
}

export function mapPlane(plane: Plane, getValue: (value: number, index: number) => number): Plane {
  const values = plane.values.slice();
  for (let index = 0; index < values.length; index++)
    values[index] = getValue(values[index], index);
  return { width: plane.width, height: plane.height, values };
}

export function binarizePlane(plane: Plane, threshold = 0.5): Plane {
  const values = plane.values.slice();
  for (let index = 0; index < values.length; index++)
    values[index] = values[index] > threshold ? 1 : 0;
  return { width: plane.width, height: plane.height, values };
}

export function multiplyPlanes(first: Plane, second: Plane): Plane {
  const values = first.values.slice();
  for (let index = 0; index < values.length; index++) values[index] *= second.values[index];
  return { width: first.width, height: first.height, values };
}

export function invertPlane(plane: Plane): Plane {
  return mapPlane(plane, (value) => 1 - value);
}

export function mirrorPlane(plane: Plane): Plane {
  const { width, values } = plane;
  return createPlane(plane, (index) => values[index + width - 1 - 2 * (index % width)]);
}

export function sumPlane({ values }: Plane): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

/** Returns the red, green and blue planes, from 0 to 1. */
export function splitChannels({ width, height, rgb }: Photo): Plane[] {
  return [0, 1, 2].map((channel) => {
    const values = new Float32Array(width * height);
    for (let index = 0; index < values.length; index++)
      values[index] = rgb[index * 3 + channel] / 255;
    return { width, height, values };
  });
}

export function convertMaskToPlane(mask: Mask): Plane {
  return createPlane(mask, (index) => mask.alpha[index] / OPAQUE);
}

export function convertPlaneToMask({ width, height, values }: Plane): Mask {
  const alpha = new Uint8Array(values.length);
  for (let index = 0; index < alpha.length; index++) {
    alpha[index] = Math.round(clamp(values[index], 0, 1) * OPAQUE);
  }
  return { width, height, alpha };
}

/** Interpolates bilinearly. `x` and `y` are in pixels, with 0 at the first pixel's center. */
export function samplePlane({ width, height, values }: Plane, x: number, y: number): number {
  const left = clamp(Math.floor(x), 0, width - 2);
  const top = clamp(Math.floor(y), 0, height - 2);
  const rightShare = clamp(x - left, 0, 1);
  const index = top * width + left;
  const upper = interpolate(values[index], values[index + 1], rightShare);
  const lower = interpolate(values[index + width], values[index + width + 1], rightShare);
  return interpolate(upper, lower, clamp(y - top, 0, 1));
}

/** Resamples bilinearly, which suits enlarging, and shrinking by up to a half. */
export function resizePlane(plane: Plane, size: Size): Plane {
  const scaleX = plane.width / size.width;
  const scaleY = plane.height / size.height;
  return createPlane(size, (index) => {
    const x = ((index % size.width) + 0.5) * scaleX - 0.5;
    const y = (Math.floor(index / size.width) + 0.5) * scaleY - 0.5;
    return samplePlane(plane, x, y);
  });
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}
