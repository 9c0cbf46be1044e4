import { computeMeanLab, type Lab } from './lab.js';

export interface ColorCluster {
  center: Lab;
  members: Lab[];
}

const ITERATION_COUNT = 8;
// Folds and shadows spread one dye along the lightness axis.
const LIGHTNESS_WEIGHT = 0.5;

export function computeDyeDistance(first: Lab, second: Lab): number {
  const lightness = (first[0] - second[0]) * LIGHTNESS_WEIGHT;
  return Math.sqrt(lightness ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2);
}

/** Runs k-means from farthest-point seeds, which is deterministic. The largest cluster is first. */
export function clusterColors(colors: readonly Lab[], clusterCount: number): ColorCluster[] {
  let clusters = assignColors(colors, chooseSeeds(colors, clusterCount));
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration++) {
    clusters = assignColors(
      colors,
      clusters.map(({ center }) => center),
    );
  }
  return clusters.sort((first, second) => second.members.length - first.members.length);
}

function chooseSeeds(colors: readonly Lab[], seedCount: number): Lab[] {
  const seeds = [computeMeanLab(colors)];
  while (seeds.length < seedCount) {
    const distances = colors.map((color) =>
      computeDyeDistance(color, seeds[findNearestIndex(color, seeds)]),
    );
    seeds.push(colors[distances.indexOf(Math.max(...distances))]);
  }
  return seeds;
}

function assignColors(colors: readonly Lab[], centers: readonly Lab[]): ColorCluster[] {
  const groups = centers.map((): Lab[] => []);
  for (const color of colors) groups[findNearestIndex(color, centers)].push(color);
  return groups
    .filter((members) => members.length > 0)
    .map((members) => ({ center: computeMeanLab(members), members }));
}

function findNearestIndex(color: Lab, centers: readonly Lab[]): number {
  const distances = centers.map((center) => computeDyeDistance(color, center));
  return distances.indexOf(Math.min(...distances));
}
