import { FRAME_WIDTH } from '../figures.js';
import { drawLayer, expandBounds, forEachPixel, lightPixel, type Layer } from './layer.js';

const BLUR_RADIUS = 5;
const DROP = 4;
const STRENGTH = 0.4;

/** Box blur of `count` values that are `stride` apart, from `source` into `output`. */
function blurLine(
  source: Float32Array,
  output: Float32Array,
  start: number,
  stride: number,
  count: number,
): void {
  let sum = 0;
  for (let position = -BLUR_RADIUS; position < count; position++) {
    const [entering, leaving] = [position + BLUR_RADIUS, position - BLUR_RADIUS - 1];
    if (entering < count) sum += source[start + entering * stride];
    if (leaving >= 0) sum -= source[start + leaving * stride];
    if (position >= 0) output[start + position * stride] = sum / (2 * BLUR_RADIUS + 1);
  }
}

/** Draws `source` over `destination` with a contact shadow on what is already there. */
export function drawLayerWithShadow(destination: Layer, source: Layer): void {
  const bounds = expandBounds(source.bounds, BLUR_RADIUS + DROP);
  const [width, height] = [bounds.right - bounds.left, bounds.bottom - bounds.top];
  if (width <= 0 || height <= 0) return;
  const toLocalIndex = (x: number, y: number): number => (y - bounds.top) * width + x - bounds.left;
  const shadow = new Float32Array(width * height);
  const scratch = new Float32Array(width * height);
  forEachPixel({ ...bounds, top: bounds.top + DROP }, (index, x, y) => {
    shadow[toLocalIndex(x, y)] = source.rgba[(index - DROP * FRAME_WIDTH) * 4 + 3] / 255;
  });
  for (let row = 0; row < height; row++) blurLine(shadow, scratch, row * width, 1, width);
  for (let column = 0; column < width; column++) blurLine(scratch, shadow, column, width, height);
  forEachPixel(bounds, (index, x, y) => {
    const isVisible = destination.rgba[index * 4 + 3] > 0 && source.rgba[index * 4 + 3] < 255;
    if (isVisible) lightPixel(destination, index, 1 - STRENGTH * shadow[toLocalIndex(x, y)] ** 1.5);
  });
  drawLayer(destination, source);
}
