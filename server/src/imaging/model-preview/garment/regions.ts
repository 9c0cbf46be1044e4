import type { Size } from '../../photo.js';
import { listRange, type Bounds } from '../geometry.js';

/** One byte per pixel, row by row: 1 inside and 0 outside. */
export interface Region extends Size {
  cells: Uint8Array;
}

/**
 * Breadth-first search over 4-connected pixels from `seeds`. `enter` decides whether the search
 * continues into `index` from its neighbor `fromIndex`, and must accept each index at most once.
 */
export function floodPixels(
  { width, height }: Size,
  seeds: number[],
  enter: (index: number, fromIndex: number) => boolean,
): number[] {
  const queue = [...seeds];
  for (let position = 0; position < queue.length; position++) {
    const index = queue[position];
    const x = index % width;
    if (x > 0 && enter(index - 1, index)) queue.push(index - 1);
    if (x < width - 1 && enter(index + 1, index)) queue.push(index + 1);
    if (index >= width && enter(index - width, index)) queue.push(index - width);
    if (index < width * (height - 1) && enter(index + width, index)) queue.push(index + width);
  }
  return queue;
}

/** Returns the pixel indices of each connected component of `value`, largest first. */
export function listComponents(region: Region, value: 0 | 1): number[][] {
  const isVisited = new Uint8Array(region.cells.length);
  const enter = (index: number): boolean => {
    if (isVisited[index] === 1 || region.cells[index] !== value) return false;
    isVisited[index] = 1;
    return true;
  };
  const components: number[][] = [];
  for (let index = 0; index < region.cells.length; index++) {
    if (enter(index)) components.push(floodPixels(region, [index], enter));
  }
  return components.sort((a, b) => b.length - a.length);
}

/** Returns the region's bounding box; that of an empty region is the whole image. */
export function measureBounds({ width, height, cells }: Region): Bounds {
  const rows = listRange(0, height).map((row) => cells.subarray(row * width, (row + 1) * width));
  const coveredRows = rows.filter((row) => row.includes(1));
  if (coveredRows.length === 0) return { left: 0, top: 0, right: width, bottom: height };
  return {
    left: Math.min(...coveredRows.map((row) => row.indexOf(1))),
    top: Math.floor(cells.indexOf(1) / width),
    right: Math.max(...coveredRows.map((row) => row.lastIndexOf(1))) + 1,
    bottom: Math.floor(cells.lastIndexOf(1) / width) + 1,
  };
}

/** Removes the pixels that have a 4-connected neighbor outside the region. */
export function erodeRegion({ width, height, cells }: Region): Region {
  const eroded = new Uint8Array(cells.length);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const isRowFilled = cells[index - 1] & cells[index] & cells[index + 1];
      eroded[index] = isRowFilled & cells[index - width] & cells[index + width];
    }
  }
  return { width, height, cells: eroded };
}

export function containsPoint({ width, height, cells }: Region, x: number, y: number): boolean {
  const isInBounds = x >= 0 && x < width && y >= 0 && y < height;
  return isInBounds && cells[Math.floor(y) * width + Math.floor(x)] === 1;
}
