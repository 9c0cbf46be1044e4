import { mapPlane, type Plane } from './plane.js';

const SWEEP_COUNT = 3;
// Finite, so that a plane without seeds still gives usable numbers.
const UNREACHED_DISTANCE = 4;
// Steps below this are noise, weave or shading, and crossing them is free.
const FREE_COLOR_STEP = 0.02;

/** Returns, per pixel, the smallest sum of color steps along a path from any seed. */
export function computeGeodesicDistance(channels: readonly Plane[], seeds: Plane): Plane {
  const [first, second, third] = channels.map(({ values }) => values);
  const distances = mapPlane(seeds, (isSeed) => (isSeed ? 0 : UNREACHED_DISTANCE));
  const { values } = distances;
  sweepNeighbors(seeds, (index, neighbor) => {
    const step =
      Math.abs(first[index] - first[neighbor]) +
      Math.abs(second[index] - second[neighbor]) +
      Math.abs(third[index] - third[neighbor]);
    const distance = values[neighbor] + Math.max(0, step - FREE_COLOR_STEP);
    if (distance < values[index]) values[index] = distance;
  });
  return distances;
}

/**
 * Returns, per pixel, the smallest range of `channel` along a path from any seed: the minimum
 * barrier distance. Unlike a sum of steps, it does not grow across a patterned floor.
 */
export function computeBarrierDistance(channel: Plane, seeds: Plane): Plane {
  const distances = mapPlane(seeds, (isSeed) => (isSeed ? 0 : UNREACHED_DISTANCE));
  const { values } = distances;
  const maxima = channel.values.slice();
  const minima = channel.values.slice();
  sweepNeighbors(seeds, (index, neighbor) => {
    if (values[neighbor] === UNREACHED_DISTANCE) return;
    const max = Math.max(maxima[neighbor], channel.values[index]);
    const min = Math.min(minima[neighbor], channel.values[index]);
    if (max - min >= values[index]) return;
    values[index] = max - min;
    maxima[index] = max;
    minima[index] = min;
  });
  return distances;
}

// Alternating raster scans approximate Dijkstra's algorithm without a priority queue.
function sweepNeighbors(
  { width, height }: Plane,
  relax: (index: number, neighbor: number) => void,
): void {
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    const step = sweep % 2 === 0 ? 1 : -1;
    let index = step === 1 ? 0 : width * height - 1;
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++, index += step) {
        if (column > 0) relax(index, index - step);
        if (row > 0) relax(index, index - step * width);
      }
    }
  }
}
