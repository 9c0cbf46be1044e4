import { blurPlane } from '../../planes/filters.js';
import { FRAME_WIDTH } from '../figures.js';
import { drawLayer, expandBounds, forEachPixel, lightPixel, type Layer } from './layer.js';

const BLUR_RADIUS = 5;
const DROP = 4;
const STRENGTH = 0.4;

/** Draws `source` over `destination` with a contact shadow on what is already there. */
export function drawLayerWithShadow(destination: Layer, source: Layer): void {
  const bounds = expandBounds(source.bounds, BLUR_RADIUS + DROP);
  const [width, height] = [bounds.right - bounds.left, bounds.bottom - bounds.top];
  if (width <= 0 || height <= 0) return;
  const toLocalIndex = (x: number, y: number): number => (y - bounds.top) * width + x - bounds.left;
  const coverage = new Float32Array(width * height);
  forEachPixel({ ...bounds, top: bounds.top + DROP }, (index, x, y) => {
    coverage[toLocalIndex(x, y)] = source.rgba[(index - DROP * FRAME_WIDTH) * 4 + 3] / 255;
  });
  const { values: shadow } = blurPlane({ width, height, values: coverage }, BLUR_RADIUS);
  forEachPixel(bounds, (index, x, y) => {
    const isVisible = destination.rgba[index * 4 + 3] > 0 && source.rgba[index * 4 + 3] < 255;
    if (isVisible) lightPixel(destination, index, 1 - STRENGTH * shadow[toLocalIndex(x, y)] ** 2);
  });
  drawLayer(destination, source);
}
