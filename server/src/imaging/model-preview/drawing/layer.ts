import { FRAME_HEIGHT, FRAME_WIDTH } from '../figures.js';
import type { Bounds } from '../geometry.js';

/** A transparent image at the frame's size, with straight alpha. */
export interface Layer {
  rgba: Uint8ClampedArray;
  /** Contains every pixel that was drawn. */
  bounds: Bounds;
}

export function createLayer(): Layer {
  return {
    rgba: new Uint8ClampedArray(FRAME_WIDTH * FRAME_HEIGHT * 4),
    bounds: { left: FRAME_WIDTH, top: FRAME_HEIGHT, right: 0, bottom: 0 },
  };
}

/** Grows `bounds` by `margin` and rounds it outwards to whole pixels of the frame. */
export function expandBounds({ left, top, right, bottom }: Bounds, margin: number): Bounds {
  return {
    left: Math.max(0, Math.floor(left - margin)),
    top: Math.max(0, Math.floor(top - margin)),
    right: Math.min(FRAME_WIDTH, Math.ceil(right + margin)),
    bottom: Math.min(FRAME_HEIGHT, Math.ceil(bottom + margin)),
  };
}

export function includeBounds(layer: Layer, { left, top, right, bottom }: Bounds): void {
  layer.bounds = {
    left: Math.min(layer.bounds.left, left),
    top: Math.min(layer.bounds.top, top),
    right: Math.max(layer.bounds.right, right),
    bottom: Math.max(layer.bounds.bottom, bottom),
  };
}

export function forEachPixel(
  { left, top, right, bottom }: Bounds,
  visit: (index: number, x: number, y: number) => void,
): void {
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) visit(y * FRAME_WIDTH + x, x, y);
  }
}

/** Draws the color at `offset` of `colors` over pixel `index`, with `alpha` from 0 to 1. */
export function blendPixel(
  { rgba }: Layer,
  index: number,
  colors: ArrayLike<number>,
  offset: number,
  alpha: number,
): void {
  if (alpha <= 0) return;
  const totalAlpha = alpha + (rgba[index * 4 + 3] / 255) * (1 - alpha);
  const weight = alpha / totalAlpha;
  for (let channel = 0; channel < 3; channel++) {
    const below = rgba[index * 4 + channel];
    rgba[index * 4 + channel] = below + (colors[offset + channel] - below) * weight;
  }
  rgba[index * 4 + 3] = totalAlpha * 255;
}

export function drawLayer(destination: Layer, { rgba, bounds }: Layer): void {
  includeBounds(destination, bounds);
  // The largest loop of a preview, so it avoids the callback of forEachPixel.
  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (
      let index = y * FRAME_WIDTH + bounds.left;
      index < y * FRAME_WIDTH + bounds.right;
      index++
    ) {
      blendPixel(destination, index, rgba, index * 4, rgba[index * 4 + 3] / 255);
    }
  }
}

/** Multiplies the alpha of each pixel in `bounds` by `getVisibility`, which is from 0 to 1. */
export function maskLayer(
  { rgba }: Layer,
  bounds: Bounds,
  getVisibility: (index: number, x: number, y: number) => number,
): void {
  forEachPixel(bounds, (index, x, y) => {
    if (rgba[index * 4 + 3] > 0) rgba[index * 4 + 3] *= getVisibility(index, x, y);
  });
}

/** Light also adds or removes this much, so that black fabric shows its form too. */
const SHEEN = 22;

export function lightPixel({ rgba }: Layer, index: number, light: number): void {
  for (let offset = index * 4; offset < index * 4 + 3; offset++) {
    rgba[offset] = rgba[offset] * light + SHEEN * (light - 1);
  }
}
