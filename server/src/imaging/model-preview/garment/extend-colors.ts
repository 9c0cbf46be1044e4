import type { Mask } from '../../photo.js';

/** This many outermost pixels of a cutout mix fabric with background. */
const FRINGE_WIDTH = 2;
const UNREACHED = 0xfff0;

/** Returns 0 for the pixels inside the fringe, and UNREACHED for all others. */
function markInterior({ width, height, alpha }: Mask): Uint16Array {
  const distances = new Uint16Array(alpha.length).fill(UNREACHED);
  const rowOffset = FRINGE_WIDTH * width;
  for (let y = FRINGE_WIDTH; y < height - FRINGE_WIDTH; y++) {
    for (let x = FRINGE_WIDTH; x < width - FRINGE_WIDTH; x++) {
      const index = y * width + x;
      const isRowCovered =
        alpha[index] && alpha[index - FRINGE_WIDTH] && alpha[index + FRINGE_WIDTH];
      if (isRowCovered && alpha[index - rowOffset] && alpha[index + rowOffset])
        distances[index] = 0;
    }
  }
  return distances;
}

/** One pass of a city-block distance transform that carries the colors along. */
function sweep(
  pixels: Uint32Array,
  distances: Uint16Array,
  { width, height }: Mask,
  direction: 1 | -1,
): void {
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const position = row * width + column;
      const index = direction === 1 ? position : pixels.length - 1 - position;
      const beside = column > 0 ? index - direction : index;
      const above = row > 0 ? index - direction * width : index;
      const nearest = distances[beside] < distances[above] ? beside : above;
      if (distances[nearest] + 1 >= distances[index]) continue;
      distances[index] = distances[nearest] + 1;
      pixels[index] = pixels[nearest];
    }
  }
}

/** Returns `rgba` with the alpha of `mask`, and the nearest fabric's color outside the garment. */
export function extendColors(rgba: Uint8Array, mask: Mask): Uint8Array {
  const extended = new Uint8Array(rgba);
  const pixels = new Uint32Array(extended.buffer);
  const distances = markInterior(mask);
  sweep(pixels, distances, mask, 1);
  sweep(pixels, distances, mask, -1);
  for (let index = 0; index < pixels.length; index++) extended[index * 4 + 3] = mask.alpha[index];
  return extended;
}
