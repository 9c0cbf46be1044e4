import type { Photo } from '../photo.js';
import { dilatePlane, erodePlane } from '../planes/filters.js';
import { binarizePlane, clamp, createPlane, mapPlane, type Plane } from '../planes/plane.js';
import { fillRegion, findRegions, getRegionBounds, type Region } from '../planes/regions.js';
import {
  computeColorBins,
  computeColorDensity,
  computeOpponentChannels,
} from './color-statistics.js';
import { removeHanger } from './remove-hanger.js';

// The second shoe of a pair is far above this share of the first, even when it is half hidden.
const MIN_PART_SHARE = 0.15;

/** Removes hangers and islands, and fills false holes. `photo` has the mask's size. */
export function cleanMask(photo: Photo, probability: Plane): Plane {
  const binary = binarizePlane(probability);
  const colorBins = computeColorBins(computeOpponentChannels(photo));
  removeHanger(binary, colorBins);
  removeIslands(binary);
  fillFalseHoles(binary, colorBins);
  // The probability locates the outline within a cell; everywhere else the decision is final.
  const lower = erodePlane(binary, 1).values;
  const upper = dilatePlane(binary, 1).values;
  return mapPlane(probability, (value, index) => {
    const isUnchanged = value > 0.5 === (binary.values[index] === 1);
    return isUnchanged ? clamp(value, lower[index], upper[index]) : binary.values[index];
  });
}

function removeIslands(binary: Plane): void {
  const [largest, ...others] = findRegions(binary, 1);
  for (const region of others) {
    if (region.length < MIN_PART_SHARE * largest.length) fillRegion(binary, region, 0);
  }
}

// A real gap shows the background's colors. A lining or a print does not.
function fillFalseHoles(binary: Plane, colorBins: Plane): void {
  const holes = findRegions(binary, 0).filter((region) => isEnclosed(region, binary));
  if (holes.length === 0) return;
  const outside = createPlane(binary, (index) => 1 - binary.values[index]);
  for (const hole of holes) fillRegion(outside, hole, 0);
  const garment = computeColorDensity(colorBins, binary).values;
  const background = computeColorDensity(colorBins, outside).values;
  for (const hole of holes) {
    const backgroundCount = hole.filter((index) => background[index] > garment[index]).length;
    if (backgroundCount < hole.length / 2) fillRegion(binary, hole, 1);
  }
}

function isEnclosed(region: Region, plane: Plane): boolean {
  const { left, top, width, height } = getRegionBounds(region, plane.width);
  return left > 0 && top > 0 && left + width < plane.width && top + height < plane.height;
}
