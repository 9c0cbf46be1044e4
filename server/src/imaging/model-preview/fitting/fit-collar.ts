import { interpolateStops, type Stops } from '../geometry.js';
import { createPatch, getLastPoint, type Curve, type Patch } from '../patch.js';
import type { Panel } from './panel.js';

/** The collar starts this many pixels below the shoulder line, so that no gap opens between them. */
const OVERLAP = 3;
const FULL_HEIGHT: Stops = [[0, 1]];
/** Height along the shoulder line: a hood gathers around the neck, and the shoulder stays smooth. */
const TAPERED_HEIGHT: Stops = [
  [0.5, 1],
  [0.75, 0.3],
  [1, 0],
];

/** Returns the band from `height` rows above `edge` to `overlap` rows below it. */
function createBand(edge: Curve, height: number, overlap: number, heightFactors: Stops): Patch {
  const top = edge.map(({ x, y }, index) => ({
    x,
    y: y - height * interpolateStops(heightFactors, index / (edge.length - 1)),
  }));
  const bottom = edge.map(({ x, y }) => ({ x, y: y + overlap }));
  const outer = [getLastPoint(top), getLastPoint(bottom)];
  return createPatch([top[0], bottom[0]], outer, { top, bottom });
}

/** Maps the `flatHeight` rows above the torso's shoulder line onto `height` rows of the figure. */
export function fitCollar(torso: Panel, flatHeight: number, height: number): Panel {
  const { half, patch } = torso.source;
  const flatOverlap = (OVERLAP * flatHeight) / height;
  return {
    ...torso,
    source: { half, patch: createBand(patch.top, flatHeight, flatOverlap, FULL_HEIGHT) },
    target: createBand(torso.target.top, height, OVERLAP, TAPERED_HEIGHT),
    getSolidity: () => 0,
  };
}
