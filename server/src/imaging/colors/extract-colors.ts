import { FIELD_LIMITS } from '../../wardrobe/vocabulary.js';
import { HALF_OPAQUE, type Mask, type Photo } from '../photo.js';
import { clusterColors, computeDyeDistance, type ColorCluster } from './cluster-colors.js';
import { getColorName } from './color-name.js';
import { computeMeanLab, formatLabAsHex, readLab, type Lab } from './lab.js';

const GRID_POINT_COUNT = 4000;
const CLUSTER_COUNT = 6;
const MAX_SAME_DYE_DISTANCE = 17;
const MIN_SECONDARY_SHARE = 0.12;

/**
 * Returns 1 to 3 hex colors with distinct palette names, the dominant one first. Without a mask,
 * or with an empty one, it reads the center of the photo.
 */
export function extractColors(photo: Photo, mask: Mask | null): string[] {
  const garmentColors = mask ? sampleColors(photo, (x, y) => isCovered(mask, x, y)) : [];
  const colors =
    garmentColors.length > 0
      ? garmentColors
      : sampleColors(photo, (x, y) => isCentral(x, photo.width) && isCentral(y, photo.height));
  return mergeClusters(clusterColors(colors, CLUSTER_COUNT))
    .filter(
      ({ members }, rank) => rank === 0 || members.length >= MIN_SECONDARY_SHARE * colors.length,
    )
    .slice(0, FIELD_LIMITS.colorCount)
    .map(({ center }) => formatLabAsHex(center));
}

function isCovered(mask: Mask, x: number, y: number): boolean {
  return mask.alpha[y * mask.width + x] >= HALF_OPAQUE;
}

function isCentral(coordinate: number, length: number): boolean {
  return Math.abs(coordinate + 0.5 - length / 2) <= length / 4;
}

// Point samples keep thin stripes apart, which a downscaled copy would blend into a third color.
function sampleColors(photo: Photo, isIncluded: (x: number, y: number) => boolean): Lab[] {
  const step = Math.max(1, Math.floor(Math.sqrt((photo.width * photo.height) / GRID_POINT_COUNT)));
  const colors: Lab[] = [];
  for (let y = Math.floor(photo.height / 2) % step; y < photo.height; y += step) {
    for (let x = Math.floor(photo.width / 2) % step; x < photo.width; x += step) {
      if (isIncluded(x, y)) colors.push(readLab(photo.rgb, y * photo.width + x));
    }
  }
  return colors;
}

function mergeClusters(clusters: readonly ColorCluster[]): ColorCluster[] {
  for (const [index, first] of clusters.entries()) {
    const second = clusters.slice(index + 1).find((other) => isSameDye(first.center, other.center));
    if (!second) continue;
    const members = [...first.members, ...second.members];
    const others = clusters.filter((cluster) => cluster !== first && cluster !== second);
    return mergeClusters(sortBySize([{ center: computeMeanLab(members), members }, ...others]));
  }
  return sortBySize(clusters);
}

function sortBySize(clusters: readonly ColorCluster[]): ColorCluster[] {
  return clusters.toSorted((first, second) => second.members.length - first.members.length);
}

function isSameDye(first: Lab, second: Lab): boolean {
  return (
    computeDyeDistance(first, second) < MAX_SAME_DYE_DISTANCE ||
    getColorName(formatLabAsHex(first)) === getColorName(formatLabAsHex(second))
  );
}
