import { MODEL_TONE_COLORS, type ModelTone } from '../../../wardrobe/vocabulary.js';
import { FRAME_CENTER_X, FRAME_HEIGHT, NEUTRAL_SHADING } from '../figures.js';
import type { Mannequin } from '../mannequin.js';
import { blendPixel, createLayer, expandBounds, forEachPixel, type Layer } from './layer.js';

/** Exponents of the light per channel: shadows keep more red, as on a painted figure. */
const SHADOW_WARMTH = [0.85, 1, 1.08];
/** A faint reflection that lets dark tones show their form. */
const SHEEN = 150;

/** Returns the color of a surface for each of the 256 shading values, as RGB triples. */
export function createShadingTable(hexColor: string): Uint8ClampedArray {
  const channels = [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));
  return Uint8ClampedArray.from({ length: 256 * 3 }, (_, index) => {
    const [light, channel] = [Math.floor(index / 3) / NEUTRAL_SHADING, index % 3];
    const sheen = SHEEN * Math.max(0, light - 0.85) ** 1.5 * (1 - channels[channel] / 255);
    return channels[channel] * light ** SHADOW_WARMTH[channel] + sheen;
  });
}

export function drawBody(mannequin: Mannequin, tone: ModelTone): Layer {
  const layer = createLayer();
  const halfWidth = Math.max(...mannequin.arm.outer);
  layer.bounds = expandBounds(
    {
      left: FRAME_CENTER_X - halfWidth,
      top: 0,
      right: FRAME_CENTER_X + halfWidth,
      bottom: FRAME_HEIGHT,
    },
    4,
  );
  const colors = createShadingTable(MODEL_TONE_COLORS[tone]);
  forEachPixel(layer.bounds, (index) => {
    blendPixel(layer, index, colors, mannequin.shading[index] * 3, mannequin.coverage[index] / 255);
  });
  return layer;
}
