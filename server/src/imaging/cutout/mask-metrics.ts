import type { Plane } from '../planes/plane.js';

const UNDECIDED_RANGE = { min: 0.1, max: 0.9 };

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
