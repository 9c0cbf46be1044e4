import type { Photo } from '../photo.js';
import { dilatePlane, erodePlane, openPlane } from '../planes/filters.js';
import { binarizePlane, clamp, createPlane, mapPlane, type Plane } from '../planes/plane.js';
import {
  fillRegion,
  findBounds,
  findRegions,
  getRegionBounds,
  type Bounds,
  type Region,
} from '../planes/regions.js';
import {
  computeColorBins,
  computeColorDensity,
  computeOpponentChannels,
} from './color-statistics.js';

// The second shoe of a pair is far above this share of the first, even when it is half hidden.
const MIN_PART_SHARE = 0.15;
const HANGER_RADIUS = 4;
const MIN_HOOK_HEIGHT = 4;
// Shoulder straps are as thin as a hook, but they lie outside this central share of the width.
const HOOK_BAND_SHARE = 0.2;

/** Removes hanger hooks and islands, and fills false holes. `photo` has the mask's size. */
export function cleanMask(photo: Photo, probability: Plane): Plane {
  const binary = binarizePlane(probability);
  removeHanger(binary);
  removeIslands(binary);
  fillFalseHoles(binary, photo);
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

function removeHanger(binary: Plane): void {
  const body = openPlane(binary, HANGER_RADIUS);
  const bodyBounds = findBounds(body.values, body.width, 0);
  if (!bodyBounds) return;
  const thinParts = mapPlane(binary, (value, index) => value - body.values[index]);
  for (const region of findRegions(thinParts, 1)) {
    if (containsHook(region, bodyBounds, binary.width)) fillRegion(binary, region, 0);
  }
}

function containsHook(region: Region, body: Bounds, planeWidth: number): boolean {
  const centerX = body.left + body.width / 2;
  return region.some(
    (index) =>
      Math.floor(index / planeWidth) <= body.top - MIN_HOOK_HEIGHT &&
      Math.abs((index % planeWidth) - centerX) <= (HOOK_BAND_SHARE * body.width) / 2,
  );
}

// A real gap shows the background's colors. A lining or a print does not.
function fillFalseHoles(binary: Plane, photo: Photo): void {
  const holes = findRegions(binary, 0).filter((region) => isEnclosed(region, binary));
  if (holes.length === 0) return;
  const outside = createPlane(binary, (index) => 1 - binary.values[index]);
  for (const hole of holes) fillRegion(outside, hole, 0);
  const bins = computeColorBins(computeOpponentChannels(photo));
  const garment = computeColorDensity(bins, binary).values;
  const background = computeColorDensity(bins, outside).values;
  for (const hole of holes) {
    const backgroundCount = hole.filter((index) => background[index] > garment[index]).length;
    if (backgroundCount < hole.length / 2) fillRegion(binary, hole, 1);
  }
}

function isEnclosed(region: Region, plane: Plane): boolean {
  const { left, top, width, height } = getRegionBounds(region, plane.width);
  return left > 0 && top > 0 && left + width < plane.width && top + height < plane.height;
}
