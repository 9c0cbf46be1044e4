import type { Photo } from '../photo.js';

const BLOCK_EDGE = 16;
// Weave and prints look like noise, so only the smoothest blocks are believed.
const BLOCK_QUANTILE = 0.2;
// Turns the mean absolute response of the kernel below into a Gaussian's standard deviation.
const DEVIATION_FACTOR = Math.sqrt(Math.PI / 2) / 6;

/** Returns the standard deviation of the green channel's noise in 8-bit levels (Immerkær). */
export function estimateNoise(photo: Photo): number {
  const deviations: number[] = [];
  for (let top = 1; top + BLOCK_EDGE < photo.height; top += 2 * BLOCK_EDGE) {
    for (let left = 1; left + BLOCK_EDGE < photo.width; left += 2 * BLOCK_EDGE) {
      deviations.push(estimateBlockNoise(photo, left, top));
    }
  }
  deviations.sort((first, second) => first - second);
  return deviations.at(Math.floor(deviations.length * BLOCK_QUANTILE)) ?? 0;
}

function estimateBlockNoise({ rgb, width }: Photo, left: number, top: number): number {
  const differentiateRow = (x: number, y: number): number => {
    const offset = (y * width + x) * 3 + 1;
    return rgb[offset - 3] - 2 * rgb[offset] + rgb[offset + 3];
  };
  let sum = 0;
  for (let y = top; y < top + BLOCK_EDGE; y++) {
    for (let x = left; x < left + BLOCK_EDGE; x++) {
      sum += Math.abs(
        differentiateRow(x, y - 1) - 2 * differentiateRow(x, y) + differentiateRow(x, y + 1),
      );
    }
  }
  return (DEVIATION_FACTOR * sum) / BLOCK_EDGE ** 2;
}
