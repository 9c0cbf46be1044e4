import type { Plane } from './plane.js';

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The pixel indexes of one connected component. */
export type Region = number[];

/** Returns the 4-connected components of the pixels that equal `value`, the largest first. */
export function findRegions({ width, values }: Plane, value: 0 | 1): Region[] {
  const isVisited = new Uint8Array(values.length);
  const regions: Region[] = [];
  const visit = (region: Region, index: number): void => {
    if (isVisited[index] || values[index] !== value) return;
    isVisited[index] = 1;
    region.push(index);
  };
  for (let seed = 0; seed < values.length; seed++) {
    if (isVisited[seed] || values[seed] !== value) continue;
    const region: Region = [];
    visit(region, seed);
    // The region grows while it is iterated, so it serves as the queue of the search.
    for (const index of region) {
      if (index % width > 0) visit(region, index - 1);
      if (index % width < width - 1) visit(region, index + 1);
      if (index >= width) visit(region, index - width);
      if (index < values.length - width) visit(region, index + width);
    }
    regions.push(region);
  }
  return regions.sort((first, second) => second.length - first.length);
}

export function getRegionBounds(region: Region, planeWidth: number): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const index of region) {
    const x = index % planeWidth;
    const y = Math.floor(index / planeWidth);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Returns the bounds of the values above `threshold`, or null when there is none. */
export function findBounds(
  values: ArrayLike<number>,
  width: number,
  threshold: number,
): Bounds | null {
  const rowEnds: Region = [];
  for (let rowStart = 0; rowStart < values.length; rowStart += width) {
    let first = rowStart;
    let last = rowStart + width - 1;
    while (first <= last && values[first] <= threshold) first++;
    while (first < last && values[last] <= threshold) last--;
    if (first <= last) rowEnds.push(first, last);
  }
  return rowEnds.length > 0 ? getRegionBounds(rowEnds, width) : null;
}

export function fillRegion({ values }: Plane, region: Region, value: number): void {
  for (const index of region) values[index] = value;
}
