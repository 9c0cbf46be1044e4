import type { Plane } from '../planes/plane.js';

const UNDECIDED_RANGE = { min: 0.1, max: 0.9 };
const BORDER_WIDTH = 3;
// The color step of noise and weave.
const CONTRAST_OFFSET = 0.02;

/** Returns the number of undecided pixels relative to the number of garment pixels. */
export function computeAmbiguity({ values }: Plane): number {
  let undecidedCount = 0;
  let garmentCount = 0;
  for (const value of values) {
    if (value > UNDECIDED_RANGE.min && value < UNDECIDED_RANGE.max) undecidedCount++;
    if (value > 0.5) garmentCount++;
  }
  return garmentCount > 0 ? undecidedCount / garmentCount : Infinity;
}

/** Returns the intersection over the union of the pixels above 0.5; 0 when both are empty. */
export function computeIou(first: Plane, second: Plane): number {
  let intersectionCount = 0;
  let unionCount = 0;
  for (let index = 0; index < first.values.length; index++) {
    const isInFirst = first.values[index] > 0.5;
    const isInSecond = second.values[index] > 0.5;
    if (isInFirst && isInSecond) intersectionCount++;
    if (isInFirst || isInSecond) unionCount++;
  }
  return intersectionCount / Math.max(1, unionCount);
}

/** Returns the share of the frame's outermost pixels that `binary` covers. */
export function computeBorderContact({ width, height, values }: Plane): number {
  const borderValues = values.filter((_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    return Math.min(x, y, width - 1 - x, height - 1 - y) < BORDER_WIDTH;
  });
  return borderValues.reduce((sum, value) => sum + value) / borderValues.length;
}

/** Returns the geometric mean of the color step of `channels` along the outline of `binary`. */
export function computeOutlineContrast(binary: Plane, channels: readonly Plane[]): number {
  const { width, height } = binary;
  const getGradient = ({ values }: Plane, index: number): number =>
    Math.hypot(
      values[index + 1] - values[index - 1],
      values[index + width] - values[index - width],
    );
  let logSum = 0;
  let outlineLength = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const length = getGradient(binary, index);
      if (length === 0) continue;
      const step = Math.hypot(...channels.map((channel) => getGradient(channel, index)));
      logSum += length * Math.log(step + CONTRAST_OFFSET);
      outlineLength += length;
    }
  }
  return outlineLength > 0 ? Math.exp(logSum / outlineLength) : CONTRAST_OFFSET;
}
