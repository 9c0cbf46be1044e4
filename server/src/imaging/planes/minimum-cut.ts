import { clamp, createPlane, mapPlane, sumPlane, type Plane } from './plane.js';

const ITERATION_COUNT = 250;
// The iteration converges when the product of the two steps is at most 1/8.
const PRIMAL_STEP = 1 / 12;
const DUAL_STEP = 1.5;
// Even along the strongest edge, a shorter outline is cheaper than a longer one.
const MIN_CUT_COST = 0.02;

interface Links {
  /** The index distance between the two pixels of a link. */
  stride: number;
  capacities: Float32Array;
  flows: Float32Array;
}

/**
 * Labels each pixel near 0 or 1 so as to follow `evidence`, which is positive for 1, with an
 * outline that runs along the edges of `channels`. A pixel of outline that crosses a plain area
 * costs `smoothness`. Solves the graph cut of GrabCut by Chambolle and Pock's primal-dual method.
 */
export function findMinimumCut(
  evidence: Plane,
  channels: readonly Plane[],
  smoothness: number,
): Plane {
  const allLinks = [1, evidence.width].map((stride) => createLinks(channels, stride, smoothness));
  const labels = mapPlane(evidence, (value) => Number(value > 0));
  const extrapolated = labels.values.slice();
  const forces = new Float32Array(extrapolated.length);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    forces.set(evidence.values);
    for (const links of allLinks) updateFlows(links, extrapolated, forces);
    for (let index = 0; index < forces.length; index++) {
      const previous = labels.values[index];
      labels.values[index] = clamp(previous + PRIMAL_STEP * forces[index], 0, 1);
      extrapolated[index] = 2 * labels.values[index] - previous;
    }
  }
  return labels;
}

function createLinks(channels: readonly Plane[], stride: number, smoothness: number): Links {
  const [{ width, height }] = channels;
  const hasNeighbor = (index: number): boolean =>
    stride === 1 ? index % width < width - 1 : index < width * (height - 1);
  const contrast = createPlane({ width, height }, (index) =>
    hasNeighbor(index)
      ? Math.hypot(...channels.map(({ values }) => values[index + stride] - values[index]))
      : 0,
  );
  const meanContrast = sumPlane(contrast) / (width * height) + Number.EPSILON;
  const { values: capacities } = mapPlane(contrast, (value, index) =>
    hasNeighbor(index) ? smoothness * (MIN_CUT_COST + Math.exp(-value / meanContrast / 1.5)) : 0,
  );
  return { stride, capacities, flows: new Float32Array(capacities.length) };
}

function updateFlows(
  { stride, capacities, flows }: Links,
  labels: Float32Array,
  forces: Float32Array,
): void {
  for (let index = 0; index < labels.length - stride; index++) {
    const flow = flows[index] + DUAL_STEP * (labels[index + stride] - labels[index]);
    flows[index] = clamp(flow, -capacities[index], capacities[index]);
    forces[index] += flows[index];
    forces[index + stride] -= flows[index];
  }
}
