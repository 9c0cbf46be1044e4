import { openPlane } from '../planes/filters.js';
import { mapPlane, type Plane } from '../planes/plane.js';
import {
  fillRegion,
  findBounds,
  findRegions,
  getRegionBounds,
  type Bounds,
  type Region,
} from '../planes/regions.js';
import { computeColorDensity } from './color-statistics.js';

// Lengths are in cells of the coarse mask.
const HANGER_RADIUS = 4;
const MIN_HOOK_HEIGHT = 4;
// Shoulder straps are as thin as a hook, but they lie outside this central share of the width.
const HOOK_BAND_SHARE = 0.2;
const BAR_ZONE_SHARE = 0.1;
// The slivers that opening takes off a garment's own outline are smaller.
const MIN_BAR_AREA = 60;
const MIN_BAR_THICKNESS = 2.5;
// A color that is rarer than this in the garment does not belong to it.
const MAX_FOREIGN_DENSITY = 0.01;

/** Erases from `binary` a hanger's hook, and the bar of a clip hanger. */
export function removeHanger(binary: Plane, colorBins: Plane): void {
  const { width } = binary;
  const body = openPlane(binary, HANGER_RADIUS);
  const bodyBounds = findBounds(body.values, width, 0);
  if (!bodyBounds) return;
  const densities = computeColorDensity(colorBins, body).values;
  const hasForeignColor = (region: Region): boolean =>
    region.filter((index) => densities[index] < MAX_FOREIGN_DENSITY).length > region.length / 2;

  const thinParts = mapPlane(binary, (value, index) => value - body.values[index]);
  for (const region of findRegions(thinParts, 1)) {
    const isBar = hasBarShape(region, bodyBounds, width) && hasForeignColor(region);
    if (isBar || containsHook(region, bodyBounds, width)) fillRegion(binary, region, 0);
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

function hasBarShape(region: Region, body: Bounds, planeWidth: number): boolean {
  if (region.length < MIN_BAR_AREA) return false;
  const { top, width, height } = getRegionBounds(region, planeWidth);
  const isAtTop = top + height <= body.top + BAR_ZONE_SHARE * body.height;
  return isAtTop && width >= height && region.length >= MIN_BAR_THICKNESS * width;
}
