import { interpolate } from '../../planes/plane.js';
import type { Size } from '../../photo.js';
import type { Texture } from '../garment/texture.js';
import type { Bounds, Point } from '../geometry.js';
import {
  blendPixel,
  createLayer,
  expandBounds,
  forEachPixel,
  includeBounds,
  type Layer,
} from './layer.js';
import { sampleTexture } from './sample-texture.js';

/** A sprite is much smaller than its photo, so each pixel averages a grid of samples. */
const SUBPIXEL_OFFSETS = [1 / 4, 3 / 4];

/** Draws `texture` into `target`. `locate` maps fractions of the target's size to the texture. */
export function drawSprite(
  layer: Layer,
  texture: Texture,
  target: Bounds,
  locate: (across: number, down: number) => Point,
): void {
  const [width, height] = [target.right - target.left, target.bottom - target.top];
  const sample = new Float32Array(4);
  const mean = new Float32Array(4);
  const bounds = expandBounds(target, 0);
  includeBounds(layer, bounds);
  forEachPixel(bounds, (index, x, y) => {
    mean.fill(0);
    for (const offsetY of SUBPIXEL_OFFSETS) {
      for (const offsetX of SUBPIXEL_OFFSETS) {
        const point = locate(
          (x + offsetX - target.left) / width,
          (y + offsetY - target.top) / height,
        );
        sampleTexture(texture, point.x, point.y, sample);
        for (let channel = 0; channel < 4; channel++)
          mean[channel] += sample[channel] / SUBPIXEL_OFFSETS.length ** 2;
      }
    }
    blendPixel(layer, index, mean, 0, mean[3] / 255);
  });
}

/** Returns a layer with the whole garment scaled into `target`. */
export function createSpriteLayer(texture: Texture, target: Bounds): Layer {
  const { left, top, right, bottom } = texture.bounds;
  const layer = createLayer();
  drawSprite(layer, texture, target, (across, down) => ({
    x: interpolate(left, right, across),
    y: interpolate(top, bottom, down),
  }));
  return layer;
}

/** Returns the largest size with the garment's proportions inside `maxWidth` by `maxHeight`. */
export function fitSpriteSize(texture: Texture, maxWidth: number, maxHeight: number): Size {
  const { left, top, right, bottom } = texture.bounds;
  const scale = Math.min(maxWidth / (right - left), maxHeight / (bottom - top));
  return { width: (right - left) * scale, height: (bottom - top) * scale };
}

/** Returns the bounds of `size` centered on column `centerX`, with their top at row `top`. */
export function centerBounds({ width, height }: Size, centerX: number, top: number): Bounds {
  return { left: centerX - width / 2, top, right: centerX + width / 2, bottom: top + height };
}
